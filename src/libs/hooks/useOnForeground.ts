import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(listener: () => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        hear();
      }
    });
    return () => subscription.remove();
  }, []);
}

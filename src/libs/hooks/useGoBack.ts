import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen; for the Map when nothing lies behind it. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }, [navigation]);
}

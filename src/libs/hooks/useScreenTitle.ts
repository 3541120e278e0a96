import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the screen in a browser's tab and history, and to its screen reader. */
export function useScreenTitle(title: string) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabRoutes } from '../../types/navigation.types';

/** Shows a tab, closing whatever screens lie over the tabs. */
export function useGoToTab() {
  const navigation = useNavigation();
  return useCallback(
    (screen: keyof TabRoutes) =>
      navigation.navigate('Tabs', { screen }, { pop: true }),
    [navigation],
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '../../types/navigation.types';

/** Returns to where an edit began, or shows the post if only the tabs lie behind. */
export function useLeaveEdit() {
  const navigation = useNavigation();
  return <Detail extends 'SaleDetail' | 'ItemDetail'>(
    detail: Detail,
    params: StackRoutes[Detail],
  ) => {
    const behind = navigation.getState()?.routes.slice(0, -1);
    if (behind?.some(({ name }) => name !== 'Tabs')) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace(detail, params));
    }
  };
}

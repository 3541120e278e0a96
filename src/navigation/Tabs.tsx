import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '../types/navigation.types';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={SCREENS.Map} />
      <Tab.Screen name="Listings" component={SCREENS.Listings} />
      <Tab.Screen name="Post" component={SCREENS.Post} />
      <Tab.Screen name="Saved" component={SCREENS.Saved} />
      <Tab.Screen name="Inbox" component={SCREENS.Inbox} />
    </Tab.Navigator>
  );
}

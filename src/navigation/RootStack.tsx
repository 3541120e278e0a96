import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '../types/navigation.types';
import { SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Onboarding" component={SCREENS.Onboarding} />
      <Stack.Screen name="SignIn" component={SCREENS.SignIn} />
      <Stack.Screen name="ResetPassword" component={SCREENS.ResetPassword} />
      <Stack.Screen name="SaleDetail" component={SCREENS.SaleDetail} />
      <Stack.Screen name="SaleForm" component={SCREENS.SaleForm} />
      <Stack.Screen name="ItemDetail" component={SCREENS.ItemDetail} />
      <Stack.Screen name="ItemForm" component={SCREENS.ItemForm} />
      <Stack.Screen name="PlanRoute" component={SCREENS.PlanRoute} />
      <Stack.Screen name="Thread" component={SCREENS.Thread} />
      <Stack.Screen name="Notifications" component={SCREENS.Notifications} />
      <Stack.Screen name="Profile" component={SCREENS.Profile} />
      <Stack.Screen name="EditProfile" component={SCREENS.EditProfile} />
      <Stack.Screen name="ChangePassword" component={SCREENS.ChangePassword} />
      <Stack.Screen name="MyPosts" component={SCREENS.MyPosts} />
      <Stack.Screen name="BlockedUsers" component={SCREENS.BlockedUsers} />
      <Stack.Screen name="SellerProfile" component={SCREENS.SellerProfile} />
      <Stack.Screen name="Report" component={SCREENS.Report} />
      <Stack.Screen name="Moderation" component={SCREENS.Moderation} />
      <Stack.Screen name="Privacy" component={SCREENS.Privacy} />
    </Stack.Navigator>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Map: undefined;
  Listings: undefined;
  Post: undefined;
  Saved: undefined;
  Inbox: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
  SignIn: undefined;
  ResetPassword: { token?: string } | undefined;
  SaleDetail: { saleId: string; justPublished?: boolean };
  SaleForm: { saleId?: string; copyOf?: string; draftId?: string } | undefined;
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; saleId?: string; draftId?: string } | undefined;
  PlanRoute: undefined;
  Thread: { threadId: string };
  Notifications: undefined;
  Profile: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  MyPosts: undefined;
  BlockedUsers: undefined;
  SellerProfile: { sellerId: string };
  Report: {
    targetType: 'user' | 'sale' | 'item' | 'message';
    targetId: string;
  };
  Moderation: undefined;
  Privacy: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

import type { LinkingOptions } from '@react-navigation/native';
import { settings } from '../services/settings.service';
import type { StackRoutes } from '../types/navigation.types';

export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: ['yardsale://', settings.serverUrl],
  config: {
    // The Map lies behind every linked screen, so Back leads there.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: 'map',
          Listings: 'listings',
          Post: 'post',
          Saved: 'saved',
          Inbox: 'inbox',
        },
      },
      Onboarding: 'welcome',
      SignIn: 'sign-in',
      ResetPassword: 'reset-password',
      SaleDetail: {
        path: 'sale/:saleId',
        parse: { justPublished: value => value === 'true' },
      },
      SaleForm: 'post/sale',
      ItemDetail: 'item/:itemId',
      ItemForm: 'post/item',
      PlanRoute: 'saved/route',
      Thread: 'thread/:threadId',
      Notifications: 'inbox/notifications',
      Profile: 'profile',
      EditProfile: 'profile/edit',
      ChangePassword: 'profile/password',
      MyPosts: 'profile/posts',
      BlockedUsers: 'profile/blocked',
      SellerProfile: 'seller/:sellerId',
      Report: 'report/:targetType/:targetId',
      Moderation: 'admin',
      Privacy: 'privacy',
    },
  },
};

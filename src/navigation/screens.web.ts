import { onDemand } from '../components/on-demand.web';

/** A browser fetches the screen that it opens on first, and the others later. */
export const SCREENS = {
  BlockedUsers: onDemand(
    async () =>
      (await import('../screens/BlockedUsers/BlockedUsers')).BlockedUsersScreen,
  ),
  ChangePassword: onDemand(
    async () =>
      (await import('../screens/ChangePassword/ChangePassword'))
        .ChangePasswordScreen,
  ),
  EditProfile: onDemand(
    async () =>
      (await import('../screens/EditProfile/EditProfile')).EditProfileScreen,
  ),
  Inbox: onDemand(
    async () => (await import('../screens/Inbox/Inbox')).InboxScreen,
  ),
  ItemDetail: onDemand(
    async () =>
      (await import('../screens/ItemDetail/ItemDetail')).ItemDetailScreen,
  ),
  ItemForm: onDemand(
    async () => (await import('../screens/ItemForm/ItemForm')).ItemFormScreen,
  ),
  Listings: onDemand(
    async () => (await import('../screens/Listings/Listings')).ListingsScreen,
  ),
  Map: onDemand(async () => (await import('../screens/Map/Map')).MapScreen),
  Moderation: onDemand(
    async () =>
      (await import('../screens/Moderation/Moderation')).ModerationScreen,
  ),
  MyPosts: onDemand(
    async () => (await import('../screens/MyPosts/MyPosts')).MyPostsScreen,
  ),
  Notifications: onDemand(
    async () =>
      (await import('../screens/Notifications/Notifications'))
        .NotificationsScreen,
  ),
  Onboarding: onDemand(
    async () =>
      (await import('../screens/Onboarding/Onboarding')).OnboardingScreen,
  ),
  PlanRoute: onDemand(
    async () =>
      (await import('../screens/PlanRoute/PlanRoute')).PlanRouteScreen,
  ),
  Post: onDemand(async () => (await import('../screens/Post/Post')).PostScreen),
  Privacy: onDemand(
    async () => (await import('../screens/Privacy/Privacy')).PrivacyScreen,
  ),
  Profile: onDemand(
    async () => (await import('../screens/Profile/Profile')).ProfileScreen,
  ),
  Report: onDemand(
    async () => (await import('../screens/Report/Report')).ReportScreen,
  ),
  ResetPassword: onDemand(
    async () =>
      (await import('../screens/ResetPassword/ResetPassword'))
        .ResetPasswordScreen,
  ),
  SaleDetail: onDemand(
    async () =>
      (await import('../screens/SaleDetail/SaleDetail')).SaleDetailScreen,
  ),
  SaleForm: onDemand(
    async () => (await import('../screens/SaleForm/SaleForm')).SaleFormScreen,
  ),
  Saved: onDemand(
    async () => (await import('../screens/Saved/Saved')).SavedScreen,
  ),
  SellerProfile: onDemand(
    async () =>
      (await import('../screens/SellerProfile/SellerProfile'))
        .SellerProfileScreen,
  ),
  SignIn: onDemand(
    async () => (await import('../screens/SignIn/SignIn')).SignInScreen,
  ),
  Thread: onDemand(
    async () => (await import('../screens/Thread/Thread')).ThreadScreen,
  ),
};

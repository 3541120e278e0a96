import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsers';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePassword';
import { EditProfileScreen } from '../screens/EditProfile/EditProfile';
import { InboxScreen } from '../screens/Inbox/Inbox';
import { ItemDetailScreen } from '../screens/ItemDetail/ItemDetail';
import { ItemFormScreen } from '../screens/ItemForm/ItemForm';
import { ListingsScreen } from '../screens/Listings/Listings';
import { MapScreen } from '../screens/Map/Map';
import { ModerationScreen } from '../screens/Moderation/Moderation';
import { MyPostsScreen } from '../screens/MyPosts/MyPosts';
import { NotificationsScreen } from '../screens/Notifications/Notifications';
import { OnboardingScreen } from '../screens/Onboarding/Onboarding';
import { PlanRouteScreen } from '../screens/PlanRoute/PlanRoute';
import { PostScreen } from '../screens/Post/Post';
import { PrivacyScreen } from '../screens/Privacy/Privacy';
import { ProfileScreen } from '../screens/Profile/Profile';
import { ReportScreen } from '../screens/Report/Report';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPassword';
import { SaleDetailScreen } from '../screens/SaleDetail/SaleDetail';
import { SaleFormScreen } from '../screens/SaleForm/SaleForm';
import { SavedScreen } from '../screens/Saved/Saved';
import { SellerProfileScreen } from '../screens/SellerProfile/SellerProfile';
import { SignInScreen } from '../screens/SignIn/SignIn';
import { ThreadScreen } from '../screens/Thread/Thread';

export const SCREENS = {
  BlockedUsers: BlockedUsersScreen,
  ChangePassword: ChangePasswordScreen,
  EditProfile: EditProfileScreen,
  Inbox: InboxScreen,
  ItemDetail: ItemDetailScreen,
  ItemForm: ItemFormScreen,
  Listings: ListingsScreen,
  Map: MapScreen,
  Moderation: ModerationScreen,
  MyPosts: MyPostsScreen,
  Notifications: NotificationsScreen,
  Onboarding: OnboardingScreen,
  PlanRoute: PlanRouteScreen,
  Post: PostScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  Report: ReportScreen,
  ResetPassword: ResetPasswordScreen,
  SaleDetail: SaleDetailScreen,
  SaleForm: SaleFormScreen,
  Saved: SavedScreen,
  SellerProfile: SellerProfileScreen,
  SignIn: SignInScreen,
  Thread: ThreadScreen,
};

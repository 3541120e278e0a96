import { RNCDatePicker, RNCTimePicker } from './date-dialogs';
import { ReactNativeFs } from './files';
import { RNGoogleSignin } from './google';
import { Networking } from './http';
import { RNFusedLocation } from './location';
import { RNCNetInfo } from './network';
import { NotifeeApiModule } from './notifications';
import {
  ActionSheetManager,
  LinkingManager,
  RNCClipboard,
  ShareModule,
} from './other-apps';
import { RNPermissions } from './permissions';
import { ImagePicker, ImageResizer } from './photos';
import { BlobModule, WebSocketModule } from './sockets';
import { RNKeychainManager } from './storage';
import { systemModules } from './system';

/** Under the names that the libraries look them up by. */
export const nativeModules = {
  ...systemModules,
  ActionSheetManager,
  BlobModule,
  ImagePicker,
  ImageResizer,
  IntentAndroid: LinkingManager,
  LinkingManager,
  Networking,
  NotifeeApiModule,
  ReactNativeFs,
  RNCClipboard,
  RNCDatePicker,
  RNCMaterialDatePicker: RNCDatePicker,
  RNCMaterialTimePicker: RNCTimePicker,
  RNCNetInfo,
  RNCTimePicker,
  RNFusedLocation,
  RNGoogleSignin,
  RNKeychainManager,
  RNPermissions,
  ShareModule,
  WebSocketModule,
};

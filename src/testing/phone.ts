import { dateDialog } from './native/date-dialogs';
import { disk } from './native/files';
import { google } from './native/google';
import { location } from './native/location';
import { network } from './native/network';
import { notifications } from './native/notifications';
import { otherApps } from './native/other-apps';
import { permissions } from './native/permissions';
import { photos } from './native/photos';
import { asyncStorage, keychain } from './native/storage';
import { system } from './native/system';

/** The phone that a test holds: all that lies outside the app's own screens. */
export const phone = {
  dateDialog,
  google,
  location,
  network,
  notifications,
  otherApps,
  permissions,
  photos,
  system,
};

/** Each test starts with a new phone. */
export async function resetPhone() {
  Object.values(phone).forEach(part => part.reset());
  keychain.clear();
  disk.erase();
  await asyncStorage.default.clear();
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'session';

/** The iOS keychain outlives an uninstall. This mark does not. */
const SAVED_BY_THIS_INSTALL = 'token-saved';

export async function loadToken(): Promise<string | undefined> {
  if (!(await AsyncStorage.getItem(SAVED_BY_THIS_INSTALL))) {
    await clearToken();
    return undefined;
  }
  // Android can lose the key to its own keystore; signing in again mends that.
  const entry = await getGenericPassword({ service }).catch(() => undefined);
  return entry ? entry.password : undefined;
}

export async function saveToken(token: string): Promise<void> {
  await setGenericPassword('token', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await AsyncStorage.setItem(SAVED_BY_THIS_INSTALL, 'yes');
}

export async function clearToken(): Promise<void> {
  await resetGenericPassword({ service });
}

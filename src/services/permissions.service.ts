import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Ability, Permission } from '../types/permissions.types';

/** Any one of an ability's permissions is enough. */
const SYSTEM_PERMISSIONS =
  Platform.OS === 'ios'
    ? {
        location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
        camera: [PERMISSIONS.IOS.CAMERA],
      }
    : {
        location: [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
        // The phone's own camera app takes the picture, under its own permission.
        camera: [],
      };

function bestOf(statuses: PermissionStatus[]): Permission {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'askable' : 'blocked';
}

async function consult(
  ability: keyof typeof SYSTEM_PERMISSIONS,
  system: typeof checkMultiple,
): Promise<Permission> {
  const needed = SYSTEM_PERMISSIONS[ability];
  if (needed.length === 0) {
    return 'granted';
  }
  return bestOf(Object.values(await system(needed)));
}

/** Never prompts. Android admits to `blocked` only in answer to a request. */
export async function checkPermission(ability: Ability): Promise<Permission> {
  if (ability === 'notifications') {
    const { status } = await checkNotifications();
    return bestOf([status]);
  }
  return consult(ability, checkMultiple);
}

export async function requestPermission(ability: Ability): Promise<Permission> {
  // Asking again would nag someone who chose a rough location for a precise one.
  const current = await checkPermission(ability);
  if (current !== 'askable') {
    return current;
  }
  if (ability === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return bestOf([status]);
  }
  return consult(ability, requestMultiple);
}

/** Undefined in a browser, which cannot open its own settings. */
export const openSystemSettings: (() => void) | undefined = () => {
  void openSettings();
};

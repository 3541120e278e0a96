import type { Ability, Permission } from '../types/permissions.types';

const PERMISSION_BY_STATE = {
  granted: 'granted',
  prompt: 'askable',
  default: 'askable',
  denied: 'blocked',
} as const;

export async function checkPermission(ability: Ability): Promise<Permission> {
  switch (ability) {
    case 'camera':
      // A file input reaches the camera without any permission.
      return 'granted';
    case 'location': {
      const name = 'geolocation';
      const { state } = await navigator.permissions.query({ name });
      return PERMISSION_BY_STATE[state];
    }
    case 'notifications':
      // Safari on an iPhone has none.
      return 'Notification' in window
        ? PERMISSION_BY_STATE[Notification.permission]
        : 'blocked';
  }
}

/** A browser prompts only when it is asked for a position. */
function promptForLocation(): Promise<Permission> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      ({ code, PERMISSION_DENIED }) =>
        resolve(code === PERMISSION_DENIED ? 'blocked' : 'granted'),
      { maximumAge: Infinity, timeout: 1000 },
    );
  });
}

export async function requestPermission(ability: Ability): Promise<Permission> {
  const current = await checkPermission(ability);
  if (current !== 'askable') {
    return current;
  }
  return ability === 'location'
    ? promptForLocation()
    : PERMISSION_BY_STATE[await Notification.requestPermission()];
}

export const openSystemSettings: (() => void) | undefined = undefined;

import type { Ability } from '../../types/permissions.types';
import { isAndroid } from './bridge';

const abilityOf = (permission: string) =>
  permission.match(/LOCATION|CAMERA|NOTIFICATIONS/)[0].toLowerCase();

const refused = new Set();
const settled = new Set();

/** Nothing has been asked yet, and the person allows whatever is asked. */
export const permissions = {
  /** The system prompts that were shown. */
  prompts: [] as Ability[],
  /** As if allowed on an earlier day. */
  grant(ability: Ability) {
    refused.delete(ability);
    settled.add(ability);
  },
  /** The person will say no when asked. */
  refuse(ability: Ability) {
    refused.add(ability);
  },
  isGranted: (ability: Ability) =>
    settled.has(ability) && !refused.has(ability),
  reset() {
    permissions.prompts = [];
    refused.clear();
    settled.clear();
  },
};

function check(ability) {
  if (permissions.isGranted(ability)) {
    return 'granted';
  }
  return settled.has(ability) && !isAndroid() ? 'blocked' : 'denied';
}

function request(ability) {
  if (!settled.has(ability)) {
    permissions.prompts.push(ability);
    settled.add(ability);
  }
  return refused.has(ability) ? 'blocked' : 'granted';
}

const forEach = consult => async names =>
  Object.fromEntries(names.map(name => [name, consult(abilityOf(name))]));
const forNotifications = consult => async () => ({
  status: consult('notifications'),
  settings: {},
});

export const RNPermissions = {
  check: async name => check(abilityOf(name)),
  request: async name => request(abilityOf(name)),
  checkMultiple: forEach(check),
  requestMultiple: forEach(request),
  checkNotifications: forNotifications(check),
  requestNotifications: forNotifications(request),
  openSettings: () => require('react-native').Linking.openURL('app-settings:'),
};

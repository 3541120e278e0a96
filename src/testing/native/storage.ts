import * as asyncStorage from '@react-native-async-storage/async-storage/jest';

export { asyncStorage };

export const keychain = new Map();

export const RNKeychainManager = {
  async setGenericPasswordForOptions({ service }, username, password) {
    const entry = { service, storage: 'keychain' };
    keychain.set(service, { ...entry, username, password });
    return entry;
  },
  getGenericPasswordForOptions: async ({ service }) =>
    keychain.get(service) ?? false,
  async resetGenericPasswordForOptions({ service }) {
    keychain.delete(service);
    return true;
  },
};

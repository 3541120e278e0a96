import { resetPhone } from '../phone';
import { stopTimers, installPhoneGlobals, trackTimers } from '../runtime';
import { disk } from '../native/files';
import { nativeModules as mockNativeModules } from '../native/modules';
import { network } from '../native/network';
import { asyncStorage as mockAsyncStorage } from '../native/storage';

// The libraries' own JavaScript runs, over doubles of their native modules.
// The doubles outlive `jest.resetModules`, as a phone outlives an app.
jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules')
      .default,
    ...mockNativeModules,
  },
}));
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

// These are native views, or too large to load for every test.
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('@sentry/react-native', () => require('../native/sentry'));
jest.mock('react-native-maps', () => require('../native/maps'));
jest.mock('react-native-pager-view', () => require('../native/pager'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's own records every call, and React makes millions.
performance.now = () => Date.now();

trackTimers();
installPhoneGlobals();

beforeEach(resetPhone);

afterAll(() => {
  network.hangUp();
  stopTimers();
  disk.erase();
});

import { randomBytes } from 'node:crypto';
import { emit, eventSource } from './bridge';
import { SERVER_URL } from './network';

const BUILD_SETTINGS = {
  SERVER_URL,
  STAGE: 'staging',
  GOOGLE_MAPS_ANDROID_KEY: 'sample-maps-key',
};
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

const startingState = () => ({
  /** Read at the next launch. */
  buildSettings: { ...BUILD_SETTINGS },
  uses24HourClock: false,
  splashVisible: true,
  /** Whether Android's Back button has left the app. */
  leftByBack: false,
});

const enter = state => emit('appStateDidChange', { app_state: state });

export const system = {
  ...startingState(),
  pressBack: () => emit('hardwareBackPress'),
  sendToBackground: () => enter('background'),
  bringToFront: () => enter('active'),
  reset: () => Object.assign(system, startingState()),
};

export const systemModules = {
  AppState: {
    ...eventSource,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: answer => answer({ app_state: 'active' }),
  },
  DeviceEventManager: {
    invokeDefaultBackPressHandler() {
      system.leftByBack = true;
    },
  },
  DeviceInfo: {
    getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  },
  PlatformConstants: {
    getConstants: () => ({
      isTesting: true,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      osVersion: '26.0',
      Version: 36,
    }),
  },
  RNBootSplash: {
    async hide() {
      system.splashVisible = false;
    },
  },
  RNCConfigModule: { getConfig: () => ({ config: system.buildSettings }) },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNLocalize: { uses24HourClock: () => system.uses24HourClock },
};

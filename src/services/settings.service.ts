import Config from 'react-native-config';
import { version } from '../../package.json';
import type { Settings } from '../types/settings.types';

/** Only a debug build gets this far without an address. */
const DEVELOPMENT_SERVER = 'http://localhost:3000';

export const settings: Settings = {
  serverUrl: (Config.SERVER_URL || DEVELOPMENT_SERVER).replace(/\/+$/, ''),
  stage: Config.STAGE === 'production' ? 'production' : 'staging',
  version,
  googleMapsKey: Config.GOOGLE_MAPS_ANDROID_KEY || undefined,
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID || undefined,
  sentryDsn: Config.SENTRY_DSN || undefined,
};

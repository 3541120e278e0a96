import Config from 'react-native-config';
import { version } from '../../package.json';
import type { Settings } from '../types/settings.types';

/** The native build has checked these: see scripts/phone/settings.js. */
export const settings: Settings = {
  serverUrl: Config.SERVER_URL ?? '',
  stage: Config.STAGE === 'production' ? 'production' : 'staging',
  version,
  googleMapsKey: Config.GOOGLE_MAPS_ANDROID_KEY || undefined,
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID || undefined,
  sentryDsn: Config.SENTRY_DSN || undefined,
};

import { version } from '../../package.json';
import type { Settings } from '../types/settings.types';

export const settings: Settings = {
  serverUrl: window.location.origin,
  stage: import.meta.env.PROD ? 'production' : 'staging',
  version,
  sentryDsn: import.meta.env.VITE_SENTRY_DSN || undefined,
};

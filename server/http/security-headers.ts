import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../platform/settings';

const SELF = "'self'";
const NONE = "'none'";
const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';

const originOf = (url?: string) => (url ? [new URL(url).origin] : []);

/** A page may reach only this server and the hosts that the settings name. */
export function securityHeaders(settings: Settings): RequestHandler {
  const { GOOGLE_CLIENT_IDS, MAP_STYLE_URL, PUBLIC_URL } = settings;
  const google = GOOGLE_CLIENT_IDS.length > 0 ? [GOOGLE_SIGN_IN] : [];
  const mapHost = originOf(MAP_STYLE_URL);
  const crashReportHost = originOf(settings.VITE_SENTRY_DSN);

  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF, ...google],
        // react-native-web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'", ...google],
        imgSrc: [SELF, 'data:', 'blob:', ...mapHost],
        connectSrc: [SELF, 'blob:', ...google, ...mapHost, ...crashReportHost],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ?? false,
    // Google's sign-in window checks the origin and answers its opener.
    referrerPolicy: { policy: 'strict-origin' },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
}

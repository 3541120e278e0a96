/** What is fixed when the app is built. A setting left blank is undefined. */
export interface Settings {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  stage: 'staging' | 'production';
  /** The version in package.json, which the native builds carry too. */
  version: string;
  /** Android's map crashes without it. iOS and browsers need none. */
  googleMapsKey?: string;
  googleIosClientId?: string;
  sentryDsn?: string;
}

import type { Settings } from '../../platform/settings';

/** Android's list of the same paths is in its manifest. */
const APP_PATHS = ['/sale/*', '/item/*', '/seller/*'];

export function describeAppleLinks({ IOS_APP_IDS }: Settings) {
  const components = APP_PATHS.map(path => ({ '/': path }));
  const details = IOS_APP_IDS.map(id => ({ appIDs: [id], components }));
  return { applinks: { details } };
}

export function describeAndroidLinks(settings: Settings) {
  return settings.ANDROID_APP_IDS.map(id => ({
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: id,
      sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS.map(
        fingerprint => fingerprint.toUpperCase(),
      ),
    },
  }));
}

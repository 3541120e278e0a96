import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'dotenv';
import { z } from 'zod';

export const STAGES = ['staging', 'production'];
const DEVELOPMENT_SERVER = 'http://localhost:3000';

export class SettingsError extends Error {}

// Values are pasted into Java, Objective-C and xcconfig files, so each pattern
// also keeps out quotes, spaces and dollar signs.
const like = (pattern, example) =>
  z.string().regex(pattern, `should look like ${example}`).default('');

const fileSchema = z.strictObject({
  SERVER_URL: like(/^https?:\/\/[\w.-]+(:\d+)?\/?$/i, 'https://example.com'),
  GOOGLE_MAPS_ANDROID_KEY: like(/^[\w-]+$/, 'AIza…'),
  GOOGLE_IOS_CLIENT_ID: like(
    /^[\w-]+\.apps\.googleusercontent\.com$/,
    '123-abc.apps.googleusercontent.com',
  ),
  SENTRY_DSN: like(/^https?:\/\/\w+@[\w.:/-]+$/, 'https://key@example.com/1'),
  APPLE_TEAM_ID: like(/^[A-Z\d]{10}$/, 'A1B2C3D4E5'),
  BUILD_NUMBER: like(/^[1-9]\d{0,8}$/, '12').default('1'),
});

function readFile(root, name) {
  const path = join(root, name);
  const entries = Object.entries(
    existsSync(path) ? parse(readFileSync(path)) : {},
  );
  const filledIn = Object.fromEntries(entries.filter(([, value]) => value));
  const { data, error } = fileSchema.safeParse(filledIn);
  if (error) {
    const faults = error.issues.map(issue =>
      [...issue.path, issue.message].join(' '),
    );
    throw new SettingsError(`In ${name}: ${faults.join('; ')}`);
  }
  return data;
}

/** One stage's settings, checked, and with all that follows from them. */
export function readSettings(root, stage, { release = false } = {}) {
  const name = `.env.${stage}`;
  const file = readFile(root, name);
  const server = new URL(file.SERVER_URL || DEVELOPMENT_SERVER);
  const secure = server.protocol === 'https:';
  if (release && !secure) {
    throw new SettingsError(
      `A release build needs your server's https address: set SERVER_URL in ${name}`,
    );
  }
  const readJson = path => JSON.parse(readFileSync(join(root, path), 'utf8'));
  const { displayName } = readJson('app.json');
  return {
    ...file,
    SERVER_URL: server.origin,
    STAGE: stage,
    APP_NAME: stage === 'production' ? displayName : `${displayName} Staging`,
    APP_VERSION: readJson('package.json').version,
    // Phones hand a web link to an app only for an https site.
    LINK_HOST: secure ? server.hostname : '',
  };
}

/** What react-native-config reads on iOS. */
export const toEnvFile = settings => toLines(settings, '=');

/** What Info.plist, the entitlements and code signing read. */
export function toXcconfig(settings) {
  const googleScheme = settings.GOOGLE_IOS_CLIENT_ID.split('.')
    .reverse()
    .join('.');
  const values = {
    APP_NAME: settings.APP_NAME,
    MARKETING_VERSION: settings.APP_VERSION,
    CURRENT_PROJECT_VERSION: settings.BUILD_NUMBER,
    DEVELOPMENT_TEAM: settings.APPLE_TEAM_ID,
    // The App Store refuses an empty scheme.
    GOOGLE_URL_SCHEME: googleScheme || '$(PRODUCT_BUNDLE_IDENTIFIER)',
    LINK_HOST: settings.LINK_HOST,
    CODE_SIGN_ENTITLEMENTS:
      settings.LINK_HOST && 'YardSale/YardSale.entitlements',
  };
  return toLines(values, ' = ');
}

function toLines(values, separator) {
  return Object.entries(values)
    .map(pair => `${pair.join(separator)}\n`)
    .join('');
}

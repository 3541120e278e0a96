import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

let project;

beforeEach(() => {
  project = mkdtempSync(join(tmpdir(), 'yard-sale-settings-'));
  cpSync('app.json', join(project, 'app.json'));
  write('package.json', '{"version": "1.2.3"}');
});
afterEach(() => rmSync(project, { recursive: true }));

const write = (name, text) => writeFileSync(join(project, name), text);
const read = name => readFileSync(join(project, name), 'utf8');

function run(...args) {
  const script = resolve('scripts/phone/settings-cli.js');
  return spawnSync(process.execPath, [script, ...args], {
    cwd: project,
    encoding: 'utf8',
  });
}

test('the example file gives a debug build for a server on this computer', () => {
  cpSync('.env.phone.example', join(project, '.env.staging'));
  expect(JSON.parse(run('gradle', 'staging').stdout)).toEqual({
    SERVER_URL: 'http://localhost:3000',
    STAGE: 'staging',
    APP_NAME: 'Yard Sale Staging',
    APP_VERSION: '1.2.3',
    BUILD_NUMBER: '1',
    APPLE_TEAM_ID: '',
    GOOGLE_IOS_CLIENT_ID: '',
    GOOGLE_MAPS_ANDROID_KEY: '',
    LINK_HOST: '',
    SENTRY_DSN: '',
  });
});

test.each(['', 'SERVER_URL=http://192.168.1.5:3000'])(
  'a release with "%s" fails, and says what to set and where',
  line => {
    write('.env.production', line);
    const failure = {
      status: 1,
      stderr: expect.stringMatching(
        /^error: .*set SERVER_URL in .env.production/,
      ),
    };
    expect(run('check-release', 'production')).toMatchObject(failure);
    expect(run('check-xcode', 'production', 'Release')).toMatchObject(failure);
  },
);

test.each([
  ['SERVER_URL=sales.example.com', 'SERVER_URL should look like'],
  ['GOOGLE_MAPS_ANDROID_KEY=a"b', 'GOOGLE_MAPS_ANDROID_KEY should look like'],
  ['S3_SECRET_ACCESS_KEY=sample', 'Unrecognized key: "S3_SECRET_ACCESS_KEY"'],
])('%s is refused by name', (line, complaint) => {
  write('.env.staging', line);
  expect(run('gradle', 'staging').stderr).toContain(complaint);
});

describe('for Xcode', () => {
  test("the server's own settings stay out of the app", () => {
    write('.env', 'SERVER_URL=https://secret.example.com');
    run('xcode');
    expect(read('ios/settings/production.env')).not.toContain('secret');
  });

  test('links and Google sign-in follow from the settings', () => {
    write(
      '.env.production',
      `SERVER_URL = "https://Sales.Example.com/"
       GOOGLE_IOS_CLIENT_ID=1-a.apps.googleusercontent.com`,
    );
    run('xcode');
    expect(read('ios/settings/production.env')).toContain(
      'SERVER_URL=https://sales.example.com\n',
    );
    expect(read('ios/settings/production.xcconfig').split('\n')).toEqual(
      expect.arrayContaining([
        'GOOGLE_URL_SCHEME = com.googleusercontent.apps.1-a',
        'LINK_HOST = sales.example.com',
        'CODE_SIGN_ENTITLEMENTS = YardSale/YardSale.entitlements',
      ]),
    );
    // A free Apple account cannot sign an app that claims a domain.
    expect(read('ios/settings/staging.xcconfig')).not.toContain(
      '.entitlements',
    );
  });

  test('a build that began with outdated settings fails once', () => {
    run('xcode');
    write('.env.staging', 'BUILD_NUMBER=2');
    expect(run('check-xcode', 'staging', 'Debug').stderr).toContain(
      'Build again',
    );
    expect(run('check-xcode', 'staging', 'Debug').status).toBe(0);
  });
});

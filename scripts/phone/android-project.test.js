import { readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { readSettings } from './settings.js';
import { app, found, linkScheme, read } from './testing/project-files.js';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const rootGradle = read('android/build.gradle');
const manifestText = read(`${MAIN}/AndroidManifest.xml`);
const resourceFiles = readdirSync(`${MAIN}/res`, { recursive: true });
const resourceTexts = resourceFiles
  .filter(path => path.endsWith('.xml'))
  .map(path => read(`${MAIN}/res/${path}`));

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parseStrictly = text => parser.parse(text, true);
const { manifest } = parseStrictly(manifestText);

describe('the manifest', () => {
  test('asks for the network, location and notifications, and nothing else', () => {
    const asked = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));
    const service = read('src/services/permissions.service.ts');
    const used = found(service, /PERMISSIONS\.ANDROID\.(\w+)/g);
    // Declaring CAMERA would make the image picker fail until it was granted.
    expect(asked.sort()).toEqual(
      [...used, 'INTERNET', 'POST_NOTIFICATIONS'].sort(),
    );
  });

  test("sends the app's links to the one running activity", () => {
    const { activity } = manifest.application;
    expect(activity.launchMode).toBe('singleTask');
    expect(activity['intent-filter'].flatMap(filter => filter.data)).toEqual(
      expect.arrayContaining([
        { scheme: linkScheme },
        { pathPrefix: '/sale/' },
        { pathPrefix: '/item/' },
      ]),
    );
  });

  test('has each of its placeholders filled in by Gradle', () => {
    const ours = found(gradle, /^ +(\w+): values\./gm);
    expect(found(manifestText, /\$\{(\w+)\}/g).sort()).toEqual(
      [...ours, 'usesCleartextTraffic'].sort(),
    );
  });
});

test('every resource that is named exists', () => {
  const push = read('src/services/push.service.ts');
  const text = manifestText + resourceTexts.join();
  const named = [
    ...found(text, /@((?:color|drawable|mipmap|style)\/(?!abc_)\w+)/g),
    ...found(push, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ];
  const files = resourceFiles.map(path =>
    path.replace(/(-.*)?[/\\](\w+)\.\w+$/, '/$2'),
  );
  const values = [...text.matchAll(/<(color|style) name="(\w+)"/g)].map(
    ([, kind, name]) => `${kind}/${name}`,
  );
  expect(() => resourceTexts.forEach(parseStrictly)).not.toThrow();
  expect([...files, ...values]).toEqual(expect.arrayContaining(named));
});

test('the activity readies the screens and the splash before it is created', () => {
  const activity = read(`${MAIN}/java/app/yardsale/MainActivity.kt`);
  expect(activity).toMatch(
    /RNScreensFragmentFactory\(\).*RNBootSplash\.init.*super\.onCreate/s,
  );
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
});

describe('Gradle', () => {
  const rootSetting = name =>
    found(rootGradle, new RegExp(` ${name} = "(.+)"`, 'g'))[0];
  const libraryGradle = (name, file = 'build') =>
    read(`node_modules/${name}/android/${file}.gradle`);

  test('gives the map and the location library one version of Play services', () => {
    const [mapsVersion] = found(
      libraryGradle('react-native-maps'),
      /'googlePlayServicesLocationVersion', '(.+)'/g,
    );
    expect(libraryGradle('react-native-geolocation-service')).toContain(
      "'playServicesLocationVersion'",
    );
    expect(rootSetting('googlePlayServicesLocationVersion')).toBe(mapsVersion);
    expect(rootSetting('playServicesLocationVersion')).toBe(mapsVersion);
  });

  test('uses a Kotlin for which AsyncStorage knows a symbol processor', () => {
    expect(
      libraryGradle('@react-native-async-storage/async-storage', 'config'),
    ).toContain(`"${rootSetting('kotlinVersion')}-`);
  });

  test("hands over each setting that the app reads, and never the server's", () => {
    const service = read('src/services/settings.service.ts');
    expect(Object.keys(readSettings('.', 'staging'))).toEqual(
      expect.arrayContaining(found(service, /Config\.(\w+)/g)),
    );
    expect(gradle).not.toContain('dotenv.gradle');
  });

  test('gives the app the id that it has on iOS', () => {
    const [id] = found(gradle, /applicationId "(.+)"/g);
    const [suffix] = found(gradle, /applicationIdSuffix "(.+)"/g);
    expect(read('ios/YardSale/Production.xcconfig')).toContain(`= ${id}\n`);
    expect(read('ios/YardSale/Staging.xcconfig')).toContain(
      `= ${id}${suffix}\n`,
    );
  });
});

import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { readSettings, toXcconfig } from './settings.js';
import { app, found, linkScheme, read } from './testing/project-files.js';

const source = name => read(`ios/YardSale/${name}`);
const info = plist.parse(source('Info.plist'));
const podfile = read('ios/Podfile');
const project = xcode
  .project('ios/YardSale.xcodeproj/project.pbxproj')
  .parseSync();

function objectsOf(kind) {
  const section = project.hash.project.objects[kind];
  return Object.values(section).filter(object => object.isa);
}
const namesOf = references => references.map(({ comment }) => comment);

describe('the Xcode project', () => {
  test('names only files that exist', () => {
    const paths = objectsOf('PBXFileReference').map(({ path }) => path);
    const ours = paths.filter(path => path.startsWith('YardSale/'));
    expect(ours.sort()).toEqual(
      readdirSync('ios/YardSale')
        .filter(name => !name.startsWith('.'))
        .map(name => `YardSale/${name}`)
        .sort(),
    );
  });

  test('compiles both delegates and ships the privacy manifest', () => {
    expect(namesOf(objectsOf('PBXSourcesBuildPhase')[0].files).sort()).toEqual([
      'AppDelegate.swift in Sources',
      'SceneDelegate.swift in Sources',
    ]);
    expect(namesOf(objectsOf('PBXResourcesBuildPhase')[0].files)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  test('checks the settings before it compiles', () => {
    const phases = namesOf(objectsOf('PBXNativeTarget')[0].buildPhases);
    expect(phases.slice(0, phases.indexOf('Sources'))).toContain(
      'Check settings',
    );
  });

  test.each([
    ['Debug', 'Staging'],
    ['Staging', 'Staging'],
    ['Release', 'Production'],
  ])('%s uses the %s settings, in the app and in its pods', (name, stage) => {
    const bases = objectsOf('XCBuildConfiguration')
      .filter(configuration => configuration.name === name)
      .map(configuration => configuration.baseConfigurationReference_comment);
    expect(bases).toHaveLength(2);
    expect(bases).toContain(`${stage}.xcconfig`);
    expect(bases).toContain(`Pods-YardSale.${name.toLowerCase()}.xcconfig`);
    expect(podfile).toContain(`'${name}' => '${stage.toLowerCase()}'`);
  });
});

describe('Info.plist', () => {
  test('uses only build settings that something defines', () => {
    const fromXcode = [
      'EXECUTABLE_NAME',
      'PRODUCT_MODULE_NAME',
      'PRODUCT_NAME',
    ];
    const ours =
      source('Staging.xcconfig') + toXcconfig(readSettings('.', 'staging'));
    const used = source('Info.plist') + source('YardSale.entitlements');
    expect([...fromXcode, ...found(ours, /^(\w+) =/gm)]).toEqual(
      expect.arrayContaining(found(used, /\$\((\w+)\)/g)),
    );
  });

  test('starts a scene, without which a build from Xcode 27 crashes', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const delegate = scene.UISceneDelegateClassName.split('.')[1];
    expect(source(`${delegate}.swift`)).toContain(
      `withModuleName: "${app.name}"`,
    );
  });

  test("claims the app's links, and allows plain HTTP only nearby", () => {
    const schemes = info.CFBundleURLTypes.flatMap(
      type => type.CFBundleURLSchemes,
    );
    expect(schemes).toEqual([linkScheme, '$(GOOGLE_URL_SCHEME)']);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test('each permission that the app asks for is built in and explained', () => {
  const service = read('src/services/permissions.service.ts');
  const asked = found(service, /PERMISSIONS\.IOS\.(\w+)/g).map(name =>
    name
      .toLowerCase()
      .replace(/(?:^|_)(.)/g, (_, first) => first.toUpperCase()),
  );
  const [handlers] = found(podfile, /^setup_permissions\((.*)\)/gm);
  expect(found(handlers, /'(\w+)'/g)).toEqual(
    [...asked, 'Notifications'].sort(),
  );
  // The App Store also wants a reason for the Photos framework being linked.
  for (const name of [...asked, 'PhotoLibrary']) {
    expect(info[`NS${name}UsageDescription`]).toMatch(/^.{40,}\.$/);
  }
});

test('the privacy manifest owns up to location, contact details and crashes', () => {
  const manifest = plist.parse(source('PrivacyInfo.xcprivacy'));
  expect(manifest.NSPrivacyTracking).toBe(false);
  for (const kind of ['PreciseLocation', 'EmailAddress', 'CrashData']) {
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
      }),
    );
  }
});

test('the icon is opaque and 1024 px, as the App Store demands', async () => {
  const icon = 'ios/YardSale/Images.xcassets/AppIcon.appiconset/AppIcon.png';
  expect(await sharp(icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the splash is the launch screen, and has its picture and colour', () => {
  const name = info.UILaunchStoryboardName;
  const storyboard = source(`${name}.storyboard`);
  const [image] = found(storyboard, /<image name="(\w+)"/g);
  const [colour] = found(storyboard, /<namedColor name="(\w+)"/g);
  expect(source('AppDelegate.swift')).toContain(`initWithStoryboard("${name}"`);
  for (const asset of [`${image}.imageset`, `${colour}.colorset`]) {
    expect(existsSync(`ios/YardSale/Images.xcassets/${asset}`)).toBe(true);
  }
});

describe('once patched', () => {
  const resizer = 'node_modules/@bam.tech/react-native-image-resizer';
  const maps = 'node_modules/react-native-maps';
  let copy;
  const patched = (library, file) => read(join(copy, library, file));

  beforeAll(() => {
    copy = mkdtempSync(join(tmpdir(), 'yard-sale-patch-'));
    for (const path of [resizer, maps, 'patches', 'package.json']) {
      cpSync(path, join(copy, path), { recursive: true });
    }
    const patcher = resolve('node_modules/patch-package/index.js');
    execFileSync(process.execPath, [patcher, '--error-on-fail'], { cwd: copy });
    return () => rmSync(copy, { recursive: true });
  });

  test.each(['react-native-image-resizer.podspec', 'ios/ImageResizer.mm'])(
    '%s needs no pod or framework that has been withdrawn',
    file => {
      expect(patched(resizer, file)).not.toMatch(
        /RCT-Folly|React-Codegen|AssetsLibrary/,
      );
    },
  );

  test('a marker loads its image without the bridge, which is always nil', () => {
    expect(patched(maps, 'ios/AirMaps/AIRMapMarker.m')).not.toContain(
      'currentBridge',
    );
  });

  test('gliding to a region does not silence the map', () => {
    expect(patched(maps, 'ios/AirMaps/RNMapsMapView.mm')).not.toContain(
      'ignoreRegionChanges = animated',
    );
  });
});

import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { LANGUAGES, SSO_CLIENT } from '@callmark/contract';
import { parse, parseOpenStep } from 'plist';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { name, version } from '../../app.json';
import { PRECISE_LOCATION_PURPOSE } from '../../src/device/native/logic/native-names';
import { read } from './project-files';

const APP = 'ios/Callmark';
const info = parse(read(`${APP}/Info.plist`));
const { objects } = parseOpenStep(read(`${APP}.xcodeproj/project.pbxproj`));
const target = Object.values(objects).find(
  ({ isa }) => isa === 'PBXNativeTarget',
);
const [debug, release] = objects[
  target.buildConfigurationList
].buildConfigurations.map(id => objects[id].buildSettings);

it('builds every source and resource in the folder, and none that is missing', () => {
  const built = target.buildPhases
    .map(id => objects[id])
    .filter(({ isa }) => /Sources|Resources/.test(isa))
    .flatMap(phase => phase.files.map(id => objects[objects[id].fileRef]))
    .flatMap(file => file.children?.map(id => objects[id]) ?? file)
    .map(({ path }) => `ios/${path}`);
  const named = [
    release.INFOPLIST_FILE,
    release.SWIFT_OBJC_BRIDGING_HEADER,
  ].map(path => `ios/${path}`);
  const present = readdirSync(APP)
    .filter(file => !file.startsWith('.'))
    .map(file => `${APP}/${file.replace(/lproj$/, '$&/InfoPlist.strings')}`);

  expect([...built, ...named].sort()).toEqual(present.sort());
});

it("carries the app's id and version", () => {
  const identity = {
    PRODUCT_BUNDLE_IDENTIFIER: 'app.callmark',
    MARKETING_VERSION: version,
  };
  expect([debug, release]).toMatchObject([identity, identity]);
});

it('loads the phone entry in debug builds only', () => {
  const [, entry] = read(`${APP}/ReactNativeDelegate.swift`).match(
    /forBundleRoot: "(.+)"/,
  );
  expect(debug.ENTRY_FILE).toBe(`${entry}.js`);
  expect(existsSync(debug.ENTRY_FILE)).toBe(true);
  expect(release.ENTRY_FILE).toBeUndefined();
});

it('launches the registered component in a scene, behind the splash', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.split('.').pop();
  expect(read(`${APP}/${delegate}.swift`)).toContain(
    `withModuleName: "${name}"`,
  );
  expect(existsSync(`${APP}/${info.UILaunchStoryboardName}.storyboard`)).toBe(
    true,
  );
});

it('asks for background fetch and no other background mode', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

it('takes its own links and the sign-in redirect, and no plain HTTP from afar', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'callmark',
    SSO_CLIENT.redirectUri.split(':')[0],
  ]);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it.each(LANGUAGES)('says why it asks for each permission, in %s', language => {
  const reasons = parseOpenStep(
    `{${read(`${APP}/${language}.lproj/InfoPlist.strings`)}}`,
  );
  const english = {
    ...info,
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };

  expect(info.CFBundleLocalizations).toContain(language);
  expect(Object.keys(reasons)).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
    PRECISE_LOCATION_PURPOSE,
  ]);
  for (const [key, reason] of Object.entries(reasons)) {
    expect(reason === english[key]).toBe(language === 'en');
  }
});

it('declares the position and photos it collects, and no tracking', () => {
  const privacy = parse(read(`${APP}/PrivacyInfo.xcprivacy`));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(
    privacy.NSPrivacyCollectedDataTypes.map(
      each => each.NSPrivacyCollectedDataType,
    ),
  ).toEqual(
    expect.arrayContaining([
      'NSPrivacyCollectedDataTypePreciseLocation',
      'NSPrivacyCollectedDataTypePhotosorVideos',
    ]),
  );
});

it('has an icon that the App Store takes', async () => {
  const icon = sharp(`${APP}/Images.xcassets/AppIcon.appiconset/icon.png`);
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

it.each([
  ['Release', 'API_URL="https://example.com"', 0],
  ['Release', 'API_URL=http://example.com', 1],
  ['Release', '# API_URL=https://example.com', 1],
  ['Debug', 'API_URL=', 0],
])(
  'ends a %s build given %s with status %i',
  (CONFIGURATION, setting, status) => {
    const root = mkdtempSync(`${tmpdir()}/callmark-ios-`);
    onTestFinished(() => rmSync(root, { recursive: true }));
    mkdirSync(`${root}/ios`);
    writeFileSync(`${root}/.env`, setting);

    const env = {
      PATH: process.env.PATH,
      SRCROOT: `${root}/ios`,
      CONFIGURATION,
    };
    expect(
      spawnSync('sh', ['ios/check-release-settings.sh'], { env }).status,
    ).toBe(status);
  },
);

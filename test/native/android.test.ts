import { existsSync, readdirSync } from 'node:fs';
import { SSO_CLIENT } from '@callmark/contract';
import { XMLParser } from 'fast-xml-parser';
import { expect, it } from 'vitest';
import { name } from '../../app.json';
import { NOTIFICATION_ICON } from '../../src/device/native/logic/native-names';
import { autolinked, read } from './project-files';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parse = path => parser.parse(read(path), true);
const all = node => [node ?? []].flat();

const { manifest } = parse(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');

it("asks for no permission that the app does not use, its libraries' included", () => {
  const merged = new Map(
    Object.values(autolinked())
      .map(
        ({ platforms }) =>
          `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`,
      )
      .filter(existsSync)
      .map(path => parse(path).manifest)
      .concat(manifest)
      .flatMap(each => all(each['uses-permission']))
      .map(permission => [permission.name.split('.').pop(), permission]),
  );
  const asked = [...merged]
    .filter(([, { node }]) => node !== 'remove')
    .map(([id, { maxSdkVersion }]) =>
      maxSdkVersion ? `${id} to ${maxSdkVersion}` : id,
    );

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE to 29',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE to 29',
  ]);
});

it('defines every resource that the manifest, a resource or an adapter names', () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true }).filter(path =>
    path.includes('.'),
  );
  const xml = files
    .filter(path => path.endsWith('.xml'))
    .map(path => `${MAIN}/res/${path}`);
  const defined = [
    ...files.map(path => path.replace(/^(\w+).*\/(\w+)\..*/, '@$1/$2')),
    ...xml.flatMap(path =>
      Object.entries(parse(path).resources ?? {}).flatMap(([kind, entries]) =>
        all(entries).map(entry => `@${kind}/${entry.name}`),
      ),
    ),
  ];
  const named = [`${MAIN}/AndroidManifest.xml`, ...xml]
    // Those named abc_ come with AppCompat.
    .flatMap(path => read(path).match(/@\w+\/(?!abc_)\w+/g) ?? [])
    .concat(`@drawable/${NOTIFICATION_ICON}`);

  expect(defined).toEqual(expect.arrayContaining(named));
});

it('opens its own links, and leaves the sign-in redirect to AppAuth', () => {
  const filters = manifest.application.activity['intent-filter'];
  expect(filters.flatMap(({ data }) => all(data))).toEqual([
    { scheme: 'callmark' },
  ]);
  const [scheme] = SSO_CLIENT.redirectUri.split(':');
  expect(gradle).toContain(`appAuthRedirectScheme: "${scheme}"`);
});

it('allows no backup, and leaves plain HTTP to debug builds', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
});

it('gives geolocation the Play services version that maps brings', () => {
  const [, version] = read(
    'node_modules/react-native-maps/android/build.gradle',
  ).match(/'googlePlayServicesLocationVersion', '([\d.]+)'/);
  expect(
    read('android/build.gradle').match(/(?<=LocationVersion = ")[\d.]+/g),
  ).toEqual([version, version]);
});

it('starts the registered component, from an entry that exists', () => {
  const source = `${MAIN}/java/app/callmark`;
  expect(read(`${source}/MainActivity.kt`)).toContain(`String = "${name}"`);
  const [, entry] = read(`${source}/MainApplication.kt`).match(
    /jsMainModulePath = "(.+)"/,
  );
  expect(existsSync(`${entry}.js`)).toBe(true);
});

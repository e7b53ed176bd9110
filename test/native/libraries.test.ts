import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, it, onTestFinished } from 'vitest';
import { ENV_NAMES } from '../../src/device/native/logic/native-names';
import { autolinked, reactNative, read } from './project-files';

const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
  .filter(name => existsSync(`node_modules/${name}/android`))
  .map(name => JSON.parse(read(`node_modules/${name}/package.json`)));

it('links every native library into both apps', () => {
  const linked = Object.values(autolinked())
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);
  expect(linked).toContain('react-native-keychain');
  expect(linked.sort()).toEqual(libraries.map(({ name }) => name).sort());
});

it.each([
  ['android', 'android/app/build/generated/source/codegen/jni', '.h'],
  ['ios', 'build/generated/ios/ReactCodegen', 'JSI.h'],
])("generates the libraries' bindings for %s", (platform, folder, suffix) => {
  const output = mkdtempSync(`${tmpdir()}/callmark-codegen-`);
  onTestFinished(() => rmSync(output, { recursive: true }));

  reactNative('codegen', '--platform', platform, '--outputPath', output);

  const headers = libraries
    .filter(
      ({ codegenConfig }) =>
        codegenConfig && !codegenConfig.includesGeneratedCode,
    )
    .map(({ codegenConfig }) => codegenConfig.name + suffix);
  expect(readdirSync(`${output}/${folder}`)).toEqual(
    expect.arrayContaining(headers),
  );
});

it('lists every build setting in .env.example, empty', () => {
  const used = Object.values(ENV_NAMES);
  expect(read('.env.example').match(/^\w+(?==$)/gm)).toEqual(used);
});

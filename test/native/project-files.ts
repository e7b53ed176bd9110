import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export function read(path: string): string {
  return readFileSync(path, 'utf8');
}

export function reactNative(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });
}

/** What Gradle and CocoaPods are told to link, by package name. */
export function autolinked() {
  return JSON.parse(reactNative('config')).dependencies;
}

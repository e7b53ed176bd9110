import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig, type Project } from '@playwright/test';

function findChromium(): string {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(folder, name),
      ),
    )
    .find(path => existsSync(path));
  if (!found) {
    throw new Error(
      'Put Chromium on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
  ],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  locale: 'en-GB',
  // A phone in another zone than the agency's.
  timezoneId: 'America/Los_Angeles',
} as const;

const deskOptions = { viewport: { width: 1440, height: 900 } };

/** Each interface is built only if one of its own tests is to run. */
export function projectsFor(testMatch: string): Project[] {
  return [
    { name: 'phone build', testMatch: 'support/build-preview.setup.ts' },
    { name: 'console build', testMatch: 'console/support/build.setup.ts' },
    {
      name: 'phone',
      testMatch,
      testIgnore: 'e2e/console/**',
      dependencies: ['phone build'],
    },
    {
      name: 'console',
      testMatch,
      testDir: 'e2e/console',
      dependencies: ['console build'],
      use: deskOptions,
    },
  ];
}

export default defineConfig({
  testDir: 'e2e',
  projects: projectsFor('*.spec.ts'),
  workers: 2,
  // A journey that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    // A click can miss its button while a sheet is sliding in.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});

import { expect, type Page, test as base } from '@playwright/test';
import type { World } from '../../dev/browser/world-state';
import {
  type LocalProvider,
  startLocalProvider,
} from '../../dev/sign-in/provider';
import { setSsoProvider } from '../../server/src/features/sso/providers';
import type { TestAgency, TestTalent } from '../../server/test/actors';
import { collectConsoleProblems } from './console';
import { type Environment, startEnvironment } from './environment';
import { holdPhone, type Phone } from './phone';

interface Fixtures {
  /** How the phone differs from the usual one. Set it with `test.use`. */
  world: Partial<World>;
  server: Environment['server'];
  mail: Environment['mail'];
  agency: TestAgency;
  talent: TestTalent;
  /** The local OpenID provider, set up for `agency`. */
  provider: LocalProvider;
  phone: Phone;
  /** Signs `talent` in, and opens a link's path. Call it once the test's records exist. */
  openApp: (path?: string) => Promise<Page>;
  /** Console errors and warnings. A test that causes one takes it out. */
  consoleProblems: string[];
}

/** One server a worker; a new agency, person and phone for each test. */
export const test = base.extend<Fixtures, { environment: Environment }>({
  environment: [
    async ({}, provide) => {
      const environment = await startEnvironment();
      await provide(environment);
      await environment.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ environment }, provide) => provide(environment.url),
  server: ({ environment }, provide) => provide(environment.server),
  mail: ({ environment }, provide) => provide(environment.mail),
  agency: async ({ server }, provide) => provide(await server.addAgency()),
  talent: async ({ agency }, provide) => provide(await agency.addTalent()),
  provider: async ({ server, agency }, provide) => {
    const provider = await startLocalProvider(server.url);
    await setSsoProvider(server.context, agency.id, provider);
    await provide(provider);
    await provider.close();
  },

  world: [{}, { option: true }],
  phone: async ({ page, world }, provide) =>
    provide(await holdPhone(page, world)),
  openApp: ({ page, phone, talent }, provide) =>
    provide(async path => {
      await phone.launchAs(talent, path);
      return page;
    }),

  consoleProblems: [
    async ({ context }, provide) => {
      const consoleProblems = collectConsoleProblems(context);
      await provide(consoleProblems);
      expect(consoleProblems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

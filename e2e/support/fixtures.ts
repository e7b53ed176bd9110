import { test as base, expect, type Page } from '@playwright/test';
import type { World } from '../../dev/browser/world-state';
import {
  type LocalProvider,
  startLocalProvider,
} from '../../dev/sign-in/provider';
import { setSsoProvider } from '../../server/src/sso/providers';
import type { TestAgency, TestTalent } from '../../server/test/actors';
import { gatherComplaints } from './console';
import { holdPhone, type Phone } from './phone';
import { type Stage, startStage } from './stage';

interface Fixtures {
  /** How the phone differs from the usual one. Set it with `test.use`. */
  world: Partial<World>;
  server: Stage['server'];
  mail: Stage['mail'];
  agency: TestAgency;
  talent: TestTalent;
  /** The local OpenID provider, set up for `agency`. */
  provider: LocalProvider;
  phone: Phone;
  /** Signs `talent` in, and opens a link's path. Call it once the test's records exist. */
  openApp: (path?: string) => Promise<Page>;
  /** Console errors and warnings. A test that causes one takes it out. */
  complaints: string[];
}

/** One server a worker; a new agency, person and phone for each test. */
export const test = base.extend<Fixtures, { stage: Stage }>({
  stage: [
    async ({}, provide) => {
      const stage = await startStage();
      await provide(stage);
      await stage.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stage }, provide) => provide(stage.url),
  server: ({ stage }, provide) => provide(stage.server),
  mail: ({ stage }, provide) => provide(stage.mail),
  agency: async ({ server }, provide) => provide(await server.addAgency()),
  talent: async ({ agency }, provide) => provide(await agency.addTalent()),
  provider: async ({ server, agency }, provide) => {
    const provider = await startLocalProvider(server.url);
    await setSsoProvider(server.context.db, agency.id, provider);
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

  complaints: [
    async ({ context }, provide) => {
      const complaints = gatherComplaints(context);
      await provide(complaints);
      expect(complaints, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

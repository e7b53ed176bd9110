import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { agencyClient } from '@callmark/contract/client';
import type { Language, StaffRole } from '@callmark/contract';
import type { Page } from '@playwright/test';
import { actAsAgency, type TestAgency } from '../../../server/test/actors';
import type { TestServer } from '../../../server/test/harness';
import { addSample } from '../../support/sample';
import { expect, test as base, type TestStaff } from './fixtures';

interface Stage {
  page: Page;
  server: TestServer;
  agency: TestAgency;
  staff: TestStaff;
  /** For a feature's words, as `useT.in(language)`. */
  language: Language;
  /** Lengthens a name when the run asks for long ones. */
  named: (name: string) => string;
  breakServer: (path?: RegExp) => Promise<() => Promise<void>>;
  startMailless: () => Promise<string>;
}

/** The default export of a file in `tours/`. */
export interface Tour {
  role?: StaffRole;
  /** On the sample agency of `npm run dev`, which tours share, in place of a new and empty one. */
  sample?: boolean;
  /** Walks it at a phone's size. */
  onPhone?: boolean;
  /** Each starts where the last one ended, and is looked at once nothing is loading. */
  scenes: Record<string, (stage: Stage) => Promise<unknown>>;
}

const FOLDER = new URL('../tours/', import.meta.url);

export const TOURS: [string, Tour][] = await Promise.all(
  (await readdir(FOLDER)).map(async file => [
    basename(file, '.ts'),
    (await import(FOLDER + file)).default,
  ]),
);

type Walk = (
  tour: Tour,
  look: (scene: string) => Promise<void>,
) => Promise<void>;

export const test = base.extend<
  { walk: Walk },
  { longNames: boolean; sampleAgency: () => Promise<TestAgency> }
>({
  longNames: [false, { scope: 'worker', option: true }],
  sampleAgency: [
    async ({ server, mail, longNames }, provide) => {
      async function prepare() {
        const { apiKey, lengthenNames } = await addSample(server);
        if (longNames) {
          await lengthenNames();
        }
        const agency = await agencyClient(server.url, apiKey).getAgency({});
        return actAsAgency(server.url, { agency, apiKey }, mail.takeCode);
      }
      let prepared: Promise<TestAgency>;
      await provide(() => (prepared ??= prepare()));
    },
    { scope: 'worker' },
  ],
  walk: (
    {
      page,
      server,
      sampleAgency,
      signIn,
      breakServer,
      startMailless,
      longNames,
    },
    provide,
  ) =>
    provide(async ({ role, sample, onPhone, scenes }, look) => {
      test.setTimeout(180_000 + Object.keys(scenes).length * 30_000);
      const named = (name: string) =>
        longNames
          ? `${name} Featherstonehaugh-Villanueva de la Concepción`
          : name;
      const agency = await (sample
        ? sampleAgency()
        : server.addAgency({ name: named('Northlight Events') }));
      const staff = await signIn(
        role,
        { name: named('Dana Whitlock') },
        agency,
      );
      const { language } = staff.account.staff;
      if (onPhone) {
        await page.setViewportSize({ width: 320, height: 568 });
      }

      for (const [scene, arrange] of Object.entries(scenes)) {
        await test.step(scene, async () => {
          await arrange({
            page,
            server,
            agency,
            staff,
            language,
            named,
            breakServer,
            startMailless,
          });
          await expect(page.locator('h1')).toBeVisible();
          await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
          await look(scene);
        });
      }
    }),
});

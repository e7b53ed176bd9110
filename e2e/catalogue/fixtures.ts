import type { Language } from '@callmark/contract';
import { expect, type Page } from '@playwright/test';
import { BODY_TO_COME, PREVIEW_PATHS } from '../../dev/browser/addresses';
import { AGENCY, PASSWORD } from '../../dev/sample/people';
import { test as base } from '../support/fixtures';
import { translatorFor } from './app-source';
import { prepareSample, type Sample } from './sample';
import type { Tour } from './steps';

const SCENE_TIMEOUT_MS = 45_000;

/** Sets the phone's clock, and dates the server's replies to agree with it. */
async function travelTo(page: Page, moment: number) {
  const ahead = moment - Date.now();
  await page.clock.setSystemTime(moment);
  await page.route(`${PREVIEW_PATHS.api}/**`, async route => {
    const response = await route.fetch();
    const date = new Date(Date.now() + ahead).toUTCString();
    await route.fulfill({ response, headers: { ...response.headers(), date } });
  });
}

const bodyDrawn = (page: Page) =>
  expect(page.locator(BODY_TO_COME)).toHaveCount(0);

type Walk = (
  tour: Tour,
  look: (scene: string) => Promise<void>,
) => Promise<void>;

/** The phone is in the agency's zone, shortly before tomorrow's booked shift. */
export const test = base.extend<
  { walk: Walk },
  { longNames: boolean; sample: Sample }
>({
  timezoneId: AGENCY.timezone,
  agency: async ({ server }, provide) =>
    provide(await server.addAgency({ name: 'Marquee Crew' })),
  longNames: [false, { scope: 'worker', option: true }],
  sample: [
    async ({ environment, longNames }, provide) =>
      provide(await prepareSample(environment.server, longNames)),
    { scope: 'worker', timeout: 180_000 },
  ],
  // Naming `provider` gives the tour's own agency single sign-on.
  walk: (
    {
      page,
      phone,
      sample,
      agency,
      talent,
      provider: _,
      consoleProblems,
      locale,
    },
    provide,
  ) =>
    provide(async ({ person, prepare, scenes, ...tour }, look) => {
      test.setTimeout(Object.keys(scenes).length * SCENE_TIMEOUT_MS);
      const t = translatorFor(locale!.slice(0, 2) as Language);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      const ids = (await prepare?.({ agency, talent })) ?? { ...sample.ids };
      const hand = {
        page,
        phone,
        sample,
        agency,
        talent,
        ids,
        consoleProblems,
        t,
      };
      if (!prepare) {
        await travelTo(page, sample.now);
      }
      if (person) {
        await phone.launchAs({
          login: {
            email: person.email,
            agency: tour.agency,
            password: PASSWORD,
          },
        });
        await expect(page.getByRole('tablist').first()).toBeVisible();
        await bodyDrawn(page);
      }
      for (const [scene, steps] of Object.entries(scenes)) {
        await test.step(
          scene,
          async () => {
            for (const step of steps) {
              await step(hand);
              await bodyDrawn(page);
            }
            await look(scene);
          },
          { timeout: SCENE_TIMEOUT_MS },
        );
      }
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }),
});

import { endpoints, HOUR_MS } from '@callmark/contract';
import { expect, type Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import type { World } from '../../dev/browser/world-state';
import { inDays } from '../../dev/sample/actors';
import { PASSWORD } from '../../dev/sample/people';
import type { TestAgency, TestTalent } from '../../server/test/actors';
import type { Phone } from '../support/phone';
import { linking } from './app-source';
import type { Sample } from './sample';

/** An agency and a person that no other tour sees. */
export interface Own {
  agency: TestAgency;
  talent: TestTalent;
}

interface StepContext extends Own {
  page: Page;
  phone: Phone;
  sample: Sample;
  /** The records that the scenes open, by name. */
  ids: Record<string, string>;
  consoleProblems: string[];
  t: TFunction;
}

/** Something done on the way to a scene. `route` is where it leads. */
export type Step = ((hand: StepContext) => Promise<unknown>) & {
  route?: string;
};

export interface Tour {
  /** Who is signed in at the start. */
  person?: { email: string };
  agency?: string;
  /** In place of the sample: fills the tour's own agency, and answers with its ids. The phone then keeps the real time. */
  prepare?: (own: Own) => Promise<Record<string, string>>;
  /** Each goes on from the one before. */
  scenes: Record<string, Step[]>;
}

const { Home, ...stacked } = linking.config.screens;
const PATHS: Record<string, string> = { ...Home.screens, ...stacked };

export const leadingTo = (route: string, step: Step): Step =>
  Object.assign(step, { route });

/** Follows a link to a route, in the running app. A parameter may name one of the tour's ids. */
export const open = (route: string, params: Record<string, string> = {}) =>
  leadingTo(route, async ({ page, ids }) => {
    const path = PATHS[route].replace(
      /:(\w+)/g,
      (_, name) => ids[params[name]] ?? params[name],
    );
    const headings = () => page.getByRole('heading').allTextContents();
    const before = await headings();
    await page.evaluate(link => {
      history.pushState(null, '', link);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, `/${path}`);
    await expect.poll(headings).not.toEqual(before);
  });

/** A sentence of the app, whatever values fill it. */
function sentence(t: TFunction, key: ParseKeys) {
  const words = t(key, { skipInterpolation: true }).replace(/[.?+()]/g, '\\$&');
  return new RegExp(`^${words.replace(/\{\{\w+\}\}/g, '.+')}`);
}

export const press =
  (
    key: ParseKeys,
    role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' = 'button',
  ): Step =>
  ({ page, t }) =>
    page
      .getByRole(role, { name: sentence(t, key) })
      .last()
      .click();

export const back = press('common.back');
export const close = press('common.close');
export const checkIn = leadingTo('Clock', press('attendance.button.in'));

export const fill =
  (key: ParseKeys, text: string): Step =>
  ({ page, t }) =>
    page.getByLabel(t(key), { exact: true }).last().fill(text);

export const see =
  (key: ParseKeys): Step =>
  ({ page, t }) =>
    expect(
      page.getByText(sentence(t, key)).filter({ visible: true }).last(),
    ).toBeVisible();

export const set =
  (world: Partial<World>): Step =>
  ({ phone }) =>
    phone.set(world);

export const answer =
  (name: string): Step =>
  ({ phone }) =>
    phone.answer(name);

export const relaunch: Step = ({ phone }) => phone.launch();

export const launchSignedIn: Step = ({ phone, talent }) =>
  phone.launchAs(talent);

export const seeAlert: Step = ({ page }) =>
  expect(page.getByRole('alert').last()).toBeVisible();

export const pickDate = (field: ParseKeys, daysAhead: number): Step[] => [
  press(field),
  ({ phone }) => phone.pickDate(inDays(daysAhead)),
];

export const choosePdf =
  (content: string): Step =>
  ({ page, phone, t }) =>
    phone.pickFile(page.getByRole('button', { name: t('common.file.pdf') }), {
      name: 'SIA licence.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(content),
    });

export const signIn = ({ email }: { email: string }, password = PASSWORD) => [
  fill('auth.email', email),
  fill('auth.password', password),
  press('auth.signIn.submit'),
];

const isSync = ({ pathname }: URL) => pathname.endsWith(endpoints.sync.path);

export const stallSync: Step = ({ page }) => page.route(isSync, () => {});

export const refuseSync: Step = ({ page }) =>
  page.route(isSync, route =>
    route.fulfill({ status: 400, json: { code: 'invalid', reason: '' } }),
  );

export const loseAnHour: Step = async ({ page }) =>
  page.clock.setSystemTime((await page.evaluate(() => Date.now())) - HOUR_MS);

export const moveVenue: Step = async ({ page, sample }) => {
  await sample.agency.editShift({
    params: { id: sample.ids.laterShift },
    body: { venueName: 'Alexandra Palace, West Hall' },
  });
  await expect(page.getByRole('alert')).toBeVisible();
};

/** Brings a heading of a long list to its top. The list draws it only once it is near. */
export const scrollTo =
  (name: string): Step =>
  async ({ page }) => {
    const heading = page.getByRole('heading', { name }).first();
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, -100_000);
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(heading).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    // The list ends at the last row that it has drawn, so one scroll may fall short.
    await expect
      .poll(() =>
        heading.evaluate(element => {
          element.style.scrollMarginTop = '40px';
          element.scrollIntoView();
          return element.getBoundingClientRect().top / innerHeight;
        }),
      )
      .toBeLessThan(0.45);
  };

/** The agency changes a shift just as an application for it is on its way. */
export const changeUnderApplicant: Step = ({ page, sample }) =>
  page.route(
    `**${endpoints.apply.path}`,
    async route => {
      await sample.agency.editShift({
        params: { id: sample.ids.licensedShift },
        body: { payRate: '17.00', breakMin: 45, venueName: 'Mile End Park' },
      });
      await route.fallback();
    },
    { times: 1 },
  );

/** A shift's screen asks the phone for its zone as it draws. */
export const crash: Step = async hand => {
  await hand.page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error('A staged crash');
    };
  });
  await open('Shift', { id: 'dueShift' })(hand);
  await see('auth.recovery.message')(hand);
  const others = hand.consoleProblems.filter(
    text => !text.includes('A staged crash'),
  );
  hand.consoleProblems.splice(0, Infinity, ...others);
};

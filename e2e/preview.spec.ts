import type { Locator, Page } from '@playwright/test';
import { STAFF } from '../dev/sample/people';
import { test } from './support/dev-command';
import { expect } from './support/fixtures';
import { expectAccessible } from './support/looks';

test.slow();
test.use({ viewport: { width: 1280, height: 720 } });

/** Vite compiles each interface as it is first asked for. */
const COMPILED = { timeout: 90_000 };

async function openPreview(page: Page) {
  await page.goto('/');
  const app = page.frameLocator('[title=Phone]');
  const panel = page.getByRole('region', { name: 'Panel' });
  await expect(app.getByText('Welcome to Callmark')).toBeVisible(COMPILED);
  return {
    app,
    panel,
    tap: (name: string | RegExp) =>
      app.getByRole('button', { name, exact: true }).click(),
    press: (name: string) =>
      panel.getByRole('button', { name, exact: true }).first().click(),
  };
}

async function follow(page: Page, link: Locator) {
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    link.click(),
  ]);
  await expect(tab.getByRole('heading', { level: 1 })).toBeVisible(COMPILED);
  return tab;
}

test('a newcomer signs in, applies, is booked, checks in offline, reconnects and checks out', async ({
  page,
}) => {
  const { app, panel, tap, press } = await openPreview(page);
  const stepsDone = panel.getByRole('img', { name: 'Done' });

  await press('Sign in as Maya');
  await tap('Not now');
  await app.getByRole('tab', { name: 'Open' }).click();
  await tap('Apply for Last-minute set-up');
  await press('Book Maya');
  await expect(
    app.getByRole('button', { name: 'Check in to Last-minute set-up' }),
  ).toBeVisible();

  await press('Go offline');
  await tap('Check in to Last-minute set-up');
  for (const permission of ['location', 'camera']) {
    await tap('Continue');
    await expect(
      app.getByRole('dialog', { name: 'Permission prompt' }),
    ).toContainText(permission);
    await tap('Allow');
  }
  await expect(app.getByText('24 m', { exact: true })).toBeVisible();
  await tap('Take photo and check in');
  await expect(app.getByText('Waiting to sync').last()).toBeVisible();
  await expect(stepsDone).toHaveCount(4);

  await press('Reconnect');
  await expect(stepsDone).toHaveCount(5);
  await tap('Check out');
  await tap('Check out');
  await tap('Check out now');
  await expect(stepsDone).toHaveCount(6);

  const office = await follow(
    page,
    panel.getByRole('link', { name: 'Open the console' }),
  );
  await office.getByRole('searchbox').fill('Maya');
  await expect(
    office.getByRole('row', { name: /Maya Okafor.*24\sm/ }),
  ).toBeVisible();
});

test('the panel answers the phone, which hears of each answer, and opens the console in each role', async ({
  page,
}) => {
  const { app, panel, tap, press } = await openPreview(page);
  await press('Sign in as Maya');
  await tap('Not now');
  await expect(
    app.getByRole('button', { name: /^Check in to/ }).first(),
  ).toBeVisible();

  // News of the sample's shifts could take the place of an answer's banner.
  await app.getByRole('tab', { name: 'Profile' }).click();
  await app.getByRole('switch', { name: 'New shift alerts' }).click();

  await press('Requests');
  for (const [group, action, news] of [
    ['Expenses', 'Approve', /£18\.40/],
    ['Documents', 'Reject', /all four corners/],
    ['Time off', 'Approve', /Time off approved/],
  ] as const) {
    await panel
      .getByRole('region', { name: group })
      .getByRole('button', { name: action })
      .first()
      .click();
    await expect(
      app.getByRole('alert').filter({ hasText: news }),
    ).toBeVisible();
  }

  await press('Logins');
  for (const { email, name } of Object.values(STAFF)) {
    const office = await follow(
      page,
      panel.getByRole('listitem').filter({ hasText: email }).getByRole('link'),
    );
    await office.getByRole('button', { name }).waitFor();
    await office.close();
  }
});

test('a narrow window is all app, single sign-on included, with the panel a tap away', async ({
  page,
}) => {
  const window = { width: 390, height: 844 };
  await page.setViewportSize(window);
  const { app, panel, press, tap } = await openPreview(page);
  await expect(panel).toBeHidden();
  expect(await page.getByTitle('Phone').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...window,
  });

  await tap('Use agency single sign-on');
  await app.getByLabel('Agency short name').fill('northlight');
  await page.keyboard.press('Enter');
  await app
    .frameLocator('iframe')
    .getByRole('button', { name: 'Priya' })
    .click();
  await tap('Not now');
  await expect(app.getByText('No booked shifts')).toBeVisible();

  await page.getByRole('button', { name: 'Panel' }).click();
  await press('Requests');
  await expect(panel.getByText('Cab home after the last train')).toBeVisible();
  await expectAccessible(page);
});

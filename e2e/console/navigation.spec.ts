import type { Page } from '@playwright/test';
import { addDocument } from '../../server/test/to-do';
import { expect, test } from './support/fixtures';

/** Keeps the matching requests waiting until the result is called. */
async function hold(page: Page, address: RegExp) {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(address, route => released.then(() => route.continue()));
  return release;
}

const link = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name });

test('pointing at a link fetches what its page shows', async ({
  page,
  signIn,
  agency,
}) => {
  await addDocument(await agency.addTalent());
  await signIn();
  await page.goto('settings/account');

  for (const [name, address] of Object.entries({
    'Audit trail': /agency\/audit\?/,
    'To do': /agency\/to-do\?/,
    Schedule: /agency\/schedule\/week\?/,
    Live: /agency\/roster\?/,
    People: /agency\/people\?/,
    Timesheets: /agency\/timesheets\/overview\?/,
    Payroll: /agency\/payroll\/preview\?/,
  })) {
    const answered = page.waitForResponse(address);
    await link(page, name).hover();
    await answered;
    const release = await hold(page, address);
    await link(page, name).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    release();
  }
});

test('To do lets go of someone who leaves before its list has come', async ({
  page,
  signIn,
  agency,
}) => {
  await addDocument(await agency.addTalent());
  await signIn();
  const sendList = await hold(page, /agency\/to-do\?/);
  const sendNextPage = await hold(page, /SchedulePage.*\.js/);
  await page.goto('to-do');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('To do');

  await link(page, 'Schedule').click();
  sendList();
  await expect(page.getByRole('table', { name: 'To do' })).toBeVisible();
  sendNextPage();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Schedule');
});

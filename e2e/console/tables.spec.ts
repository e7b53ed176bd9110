import { agencyEndpoints as api, clockOf, dayOf } from '@callmark/contract';
import { readSheet } from 'read-excel-file/node';
import { shiftFields } from '../../server/test/actors';
import { expect, test } from './support/fixtures';

async function exported(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  return readSheet(await (await download).path());
}

test('sorts, filters and opens rows by keyboard, keeping the place in the address', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn();
  for (const name of ['Hall 10', '=1+1', 'Hall 9', 'Café Royal']) {
    await agency.call(api.createVenue, {
      body: { name, address: '007', lat: 51.5, lng: -0.12 },
    });
  }
  const names = page.locator('tbody td:first-child');
  await page.goto('settings/venues?sort=nonsense');
  await page.getByRole('button', { name: 'Name' }).click();
  await expect(names).toHaveText(['=1+1', 'Café Royal', 'Hall 9', 'Hall 10']);
  expect((await exported(page))[1]).toEqual([
    '=1+1',
    '007',
    '51.5, -0.12',
    300,
  ]);

  await page.getByRole('searchbox').fill('CAFE');
  await expect(names).toHaveText(['Café Royal']);
  await page.getByRole('searchbox').fill('hall');
  await page.getByRole('button', { name: 'Name' }).click();
  await expect(names).toHaveText(['Hall 10', 'Hall 9']);

  await page.getByRole('button', { name: 'Radius' }).press('Tab');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Hall 9',
  );
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(names).toHaveText(['Hall 10', 'Hall 9']);
});

test("reads a long list as it scrolls, and exports all of it in the agency's time", async ({
  page,
  agency,
  signIn,
}) => {
  await signIn();
  const shifts = Array.from({ length: 620 }, () => shiftFields());
  await agency.call(api.publishShifts, { body: { shifts } });
  await page.goto('settings/audit?kind=shift&from=never');
  await expect(page.getByText('First 50 rows')).toBeVisible();

  const [{ createdAt }] = (await agency.call(api.listAudit)).items;
  const rows = await exported(page);
  expect(rows).toHaveLength(621);
  const wallTime = Date.parse(
    `${dayOf(createdAt, agency.timezone)}T${clockOf(createdAt, agency.timezone)}Z`,
  );
  expect(rows[1][2].getTime()).toBeCloseTo(wallTime, -2);

  await page.getByRole('row').nth(1).press('End');
  await expect(page.getByText('First 550 rows')).toBeVisible();
  await expect(page.locator('[aria-rowindex="51"]')).toBeFocused();
  await page.keyboard.press('End');
  await expect(page.getByText('620 rows')).toBeVisible();
  await expect(page.locator('[aria-rowindex="551"]')).toBeFocused();
  await page.keyboard.press('End');
  const last = page.locator('[aria-rowindex="621"]');
  await expect(last).toBeFocused();
  await expect(last).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(60);

  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(last).toBeFocused();
  await page.getByRole('link', { name: 'API key' }).click();
  await expect(page.getByRole('heading', { name: 'Your key' })).toBeVisible();
  await page.goBack();
  await expect(page.locator('[aria-rowindex="615"]')).toBeInViewport();
});

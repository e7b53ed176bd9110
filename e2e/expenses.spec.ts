import { agencyEndpoints, wordRefusal } from '@callmark/contract';
import type { Route } from '@playwright/test';
import { jpeg, type TestAgency } from '../server/test/actors';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

const expensesAt = async (agency: TestAgency) =>
  (await agency.call(agencyEndpoints.listExpenses, {})).items;

test('an expense of 0 is refused, one of 12.50 is submitted, and deleting it removes it', async ({
  page,
  agency,
  openApp,
}) => {
  await openApp('/expenses');
  await page.getByRole('button', { name: 'New expense' }).click();
  await page.getByLabel('Amount').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter an amount above 0.')).toBeVisible();

  await page.getByLabel('Amount').fill('12.50');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'full size' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /£12.50.*Submitted/ }).click();
  expect(await expensesAt(agency)).toMatchObject([
    { amount: '12.50', status: 'submitted' },
  ]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete expense' }).click();
  await expect(page.getByText('No expenses yet')).toBeVisible();
  expect(await expensesAt(agency)).toEqual([]);
});

test('an expense made offline outlasts a reload and four failed uploads, and arrives once with its receipt', async ({
  page,
  agency,
  phone,
  openApp,
}) => {
  await openApp('/expenses/claim');
  await phone.set({ signal: 'offline' });
  await phone.pickFile(page.getByRole('button', { name: 'Choose photo' }), {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg(3200, 2400),
  });
  await page.getByLabel('Amount').fill('80,60');
  await expect(page.getByRole('button', { name: 'remove' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await phone.set({ signal: 'online', uploadsToFail: 100 });
  const retry = page.getByRole('button', {
    name: 'Upload failed — tap to retry',
  });
  await expect(retry).toBeVisible({ timeout: 60_000 });
  expect((await phone.world()).uploadsToFail).toBeLessThanOrEqual(96);
  expect(await expensesAt(agency)).toEqual([]);
  await expectAccessible(page);
  // One more failure, in case the app tries by itself before the tap.
  await phone.set({ uploadsToFail: 1 });
  await retry.click();

  await page.getByRole('button', { name: /£80.60.*Submitted/ }).click();
  expect(await expensesAt(agency)).toMatchObject([{ amount: '80.60' }]);
  await page.getByRole('button', { name: 'full size' }).click();
  const fromServer = page.getByRole('dialog').locator('img[src^="data:"]');
  await expect(fromServer).toHaveJSProperty('naturalWidth', 1600);
});

test('a waiting expense is corrected offline, and again as the signal returns under the form', async ({
  page,
  agency,
  phone,
  openApp,
}) => {
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  await openApp('/expenses/claim');
  await phone.set({ signal: 'offline' });
  await press('Take photo');
  await page.getByLabel('Amount').fill('125');
  await expect(page.getByRole('button', { name: 'remove' })).toBeVisible();
  await press('Save');
  await press(/£125.00/);
  await press('Edit');
  await page.getByLabel('Amount').fill('12.50');
  await press('Save');
  await expect(page.getByRole('heading', { name: '£12.50' })).toBeVisible();

  await press('Edit');
  await page.getByLabel('Amount').fill('12.80');
  await phone.set({ signal: 'online' });
  const receipt = page.getByRole('button', { name: 'full size' });
  await expect(receipt.locator('img[src^="data:"]')).toBeAttached();
  await press('Save');
  await expect(page.getByRole('heading', { name: '£12.80' })).toBeVisible();
  expect(await expensesAt(agency)).toMatchObject([{ amount: '12.80' }]);
});

test('editing an expense changes its amount and its receipt', async ({
  page,
  agency,
  talent,
  openApp,
}) => {
  const expense = await talent.addExpense();
  await openApp(`/expenses/${expense.id}`);
  for (const name of ['Edit', 'Receipt: remove', 'Take photo']) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByRole('button', { name: 'remove' })).toBeVisible();
  await page.getByLabel('Amount').fill('£14');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: '£14.00' })).toBeVisible();
  await expect(page.getByText('Submitted').last()).toBeVisible();
  const [edited] = await expensesAt(agency);
  expect(edited).toMatchObject({ id: expense.id, amount: '14.00' });
  expect(edited?.receiptKey).not.toBe(expense.receiptKey);
});

test('going back during a slow save asks first, so an edit that then fails is kept', async ({
  page,
  talent,
  openApp,
}) => {
  const { id } = await talent.addExpense();
  await openApp(`/expenses/${id}`);
  const saving = new Promise<Route>(held =>
    page.route(`**/expenses/${id}`, held),
  );
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Amount').fill('14');
  await page.getByRole('button', { name: 'Save' }).click();
  const request = await saving;
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await request.fulfill({
    status: 409,
    json: wordRefusal('expense_reviewed', 'en'),
  });
  await expect(page.getByText(/has been reviewed/).first()).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue('14');
});

test("a rejection's notification opens the expense, which is copied with its receipt", async ({
  page,
  agency,
  talent,
  openApp,
}) => {
  const { id, receiptKey } = await talent.addExpense();
  await openApp();
  await agency.call(agencyEndpoints.reviewExpense, {
    params: { id },
    body: { status: 'rejected', reviewerNote: 'Fares are capped at £10.' },
  });
  await page.getByRole('button', { name: 'Expense rejected' }).click();
  await expect(
    page.getByText('Fares are capped at £10.', { exact: true }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Copy into a new expense' }).click();
  await page.getByLabel('Amount').fill('10');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: /£10.00.*Submitted/ }),
  ).toBeVisible();
  expect(await expensesAt(agency)).toMatchObject([
    { receiptKey },
    { receiptKey },
  ]);
});

test('a distance is claimed offline, and the same expense again is questioned and then refused', async ({
  page,
  agency,
  phone,
  openApp,
}) => {
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name }).last().click();
  await agency.call(agencyEndpoints.setPayRules, {
    body: {
      effectiveFrom: '2021-01-01',
      mileage: { rate: '0.45', unit: 'mi' },
    },
  });
  async function claim() {
    await press('New expense');
    await page.getByRole('radio', { name: 'Distance' }).click();
    await page.getByLabel('Distance in miles').fill('42,5');
    await press('Take photo');
    await expect(page.getByRole('button', { name: 'remove' })).toBeVisible();
    await press('Save');
  }
  await openApp('/expenses');
  await phone.set({ signal: 'offline' });
  await claim();
  await claim();
  await expectAccessible(page);
  await press('Save as a separate expense');
  await expect(page.getByText('Waiting to sync')).toHaveCount(2);

  await phone.set({ signal: 'online' });
  await press(/This receipt has already been claimed/);
  await expect(
    page.getByRole('heading', { name: 'Your first expense' }),
  ).toBeVisible();
  expect(await expensesAt(agency)).toMatchObject([
    { distance: '42.50', amount: '19.13' },
  ]);
});

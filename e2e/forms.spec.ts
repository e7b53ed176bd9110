import { agencyEndpoints } from '@callmark/contract';
import type { Page } from '@playwright/test';
import { SHIFT_REPORT } from '../dev/sample/forms';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

test.beforeEach(async ({ page, agency, talent, openApp }) => {
  const form = await agency.call(agencyEndpoints.createForm, {
    body: SHIFT_REPORT,
  });
  const { shift } = await agency.addBooking(talent, { formIds: [form.id] });
  await openApp(`/shifts/${shift.id}`);
  await page.getByRole('button', { name: /report.*To do/ }).click();
});

async function answerAllButThePhoto(page: Page) {
  await page.getByRole('radio', { name: 'Floor' }).click();
  await page.getByLabel(/how many guests/).fill('1 200');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
}

test('a form is blocked without its required photo, then submits and becomes read-only', async ({
  page,
  agency,
}) => {
  const submit = page.getByRole('button', { name: 'Submit', exact: true });
  await answerAllButThePhoto(page);
  await submit.click();
  await expect(page.getByText('Add a photo.')).toBeInViewport();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('Add a photo.')).toBeHidden();
  await submit.click();
  await page.getByRole('button', { name: /report.*Submitted/ }).click();
  await expect(page.getByText('1,200')).toBeVisible();
  await expect(page.getByRole('button', { name: 'full size' })).toBeVisible();
  await expect(page.getByRole('textbox').or(submit)).toHaveCount(0);
  await expectAccessible(page);

  const { items } = await agency.call(agencyEndpoints.listFormResponses, {});
  expect(items).toMatchObject([
    { answers: { station: 'Floor', guests: 1200, incidents: false } },
  ]);
});

test('a draft and its photo survive a restart with no signal', async ({
  page,
  phone,
}) => {
  const photo = page.getByRole('button', { name: 'full size' });
  await phone.set({ signal: 'offline' });
  await answerAllButThePhoto(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(photo).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /report.*Draft/ }).click();

  await page.reload();
  await expect(page.getByLabel(/how many guests/)).toHaveValue('1 200');
  await expect(page.getByRole('radio', { name: 'Floor' })).toBeChecked();
  await expect(photo).toBeVisible();
});

test('each try at submitting scrolls to the first fault', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const first = page.getByText('Where did you work?');
  for (let tries = 0; tries < 2; tries++) {
    await expect(async () => {
      await page.getByText(/cannot be changed once/).scrollIntoViewIfNeeded();
      await expect(first).not.toBeInViewport({ timeout: 1000 });
    }).toPass();
    await page.getByRole('button', { name: 'Submit' }).click();
    await expect(first).toBeInViewport();
  }
});

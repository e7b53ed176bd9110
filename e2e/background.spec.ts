import { agencyEndpoints } from '@callmark/contract';
import { expect, test } from './support/fixtures';

test('a full phone keeps what was typed, and a closed app sends it and announces a booking', async ({
  page,
  agency,
  talent,
  phone,
  openApp,
}) => {
  const press = (name: string) => page.getByRole('button', { name }).click();
  await openApp('/expenses/claim');
  await phone.set({ signal: 'offline', storageFull: true });
  await press('Take photo');
  await page.getByLabel('Amount').fill('12.50');
  await expect(page.getByRole('button', { name: 'remove' })).toBeVisible();
  await press('Save');
  await expect(page.getByText(/^Your draft could not be saved/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Free some space');

  await phone.set({ storageFull: false });
  await press('Save');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  const { shift } = await agency.addBooking(talent);
  await phone.runClosed({ signal: 'online' });
  expect(
    (await agency.call(agencyEndpoints.listExpenses, {})).items,
  ).toMatchObject([{ amount: '12.50' }]);
  const { news } = await phone.world();
  expect(news).toMatchObject([{ shiftId: shift.id }]);

  await phone.set({ lifecycle: 'foreground', tapped: news[0] });
  await expect(page).toHaveURL(`/shifts/${shift.id}`);
});

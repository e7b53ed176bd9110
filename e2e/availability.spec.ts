import { addDays, agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { byId, reviewOf, shiftOn } from '../server/test/paperwork';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

test('hours that end before they start are split at midnight', async ({
  talent,
  phone,
  openApp,
}) => {
  const page = await openApp('/availability');
  await page.getByRole('button', { name: 'Add hours' }).click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('button', { name: 'From' }).click();
  await phone.pickTime('22:00');
  await page.getByRole('button', { name: 'Until' }).click();
  await phone.pickTime('04:00');
  await expect(page.getByRole('alert')).toContainText(
    'The end must be after the start.',
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Split at midnight' }).click();
  await expect(
    page.getByRole('button', { name: 'Sunday 00:00–04:00' }),
  ).toBeVisible();
  const { items } = await talent.call(endpoints.listAvailability);
  expect(items.sort((a, b) => b.weekday - a.weekday)).toMatchObject([
    { weekday: 6, start: '22:00', end: '24:00' },
    { weekday: 0, start: '00:00', end: '04:00' },
  ]);
  await expectAccessible(page);
});

test('time off, once approved, blocks applying until it is taken back', async ({
  agency,
  phone,
  openApp,
}) => {
  const day = addDays(dayOf(Date.now(), agency.timezone), 7);
  await agency.addShift(shiftOn(day));
  const page = await openApp('/time-off');
  await page.getByRole('button', { name: 'Request time off' }).click();
  await page.getByRole('button', { name: 'Start date' }).click();
  await phone.pickDate(day);
  await page.getByLabel('Reason').fill('Exams');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  await expectAccessible(page);

  const { items } = await agency.call(agencyEndpoints.listTimeOff);
  await reviewOf('TimeOff')(agency, items[0]);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();

  await phone.launch('/open');
  await page.getByRole('button', { name: /^Apply for/ }).click();
  await expect(
    page.getByText('This shift overlaps approved time off.'),
  ).toBeVisible();

  await phone.launch('/time-off');
  await page.getByRole('button', { name: 'Ask to take it back' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('You asked to take this back')).toBeVisible();
  await agency.call(agencyEndpoints.answerTakeBack, {
    ...byId(items[0]),
    body: { status: 'approved' },
  });
  await expect(page.getByText('No time off planned')).toBeVisible();
});

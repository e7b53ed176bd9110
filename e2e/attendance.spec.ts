import { agencyEndpoints, MINUTE_MS, toMs } from '@callmark/contract';
import type { Page } from '@playwright/test';
import { inMinutes } from '../server/test/actors';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

test('offers no check-in two hours before call time, and does at 30 minutes', async ({
  page,
  agency,
  talent,
  openApp,
}) => {
  const { shift } = await agency.addBooking(talent, {
    callTime: inMinutes(120),
  });
  await page.clock.install();
  await openApp(`/shifts/${shift.id}`);
  await expect(page.getByText(/^Check-in opens at/)).toBeVisible();
  await expect(button(page, 'Check in')).toBeHidden();

  await page.clock.fastForward(90 * MINUTE_MS);
  await expect(button(page, 'Check in')).toBeVisible();
});

test('warns of a wrong clock before it flags a check-in, until it is put right', async ({
  page,
  agency,
  talent,
  phone,
  openApp,
}) => {
  const { shift } = await agency.addBooking(talent);
  await page.clock.setSystemTime(inMinutes(60));
  await openApp(`/shifts/${shift.id}/check/in`);
  const warning = page.getByRole('status').filter({ hasText: 'clock' });
  await expect(warning).toBeVisible();

  await page.clock.setSystemTime(inMinutes(0));
  await phone.set({ lifecycle: 'background' });
  await phone.set({ lifecycle: 'foreground' });
  await expect(warning).toBeHidden();
});

test('a check-in 500 m from the venue is saved, flagged, with its photo', async ({
  agency,
  talent,
  phone,
  openApp,
}) => {
  await agency.addBooking(talent);
  await phone.set({ position: 'away', location: 'askable', camera: 'askable' });
  const page = await openApp();
  await expectAccessible(page);

  await button(page, 'Check in to Gallery opening').click();
  for (const name of ['Show that you are here', 'Use your camera']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await button(page, 'Continue').click();
    await phone.answer('Allow');
  }
  await expect(page.getByText(/it will be flagged/)).toBeVisible();
  await page.getByLabel('Note for your agency').fill('At the staff gate');
  await expectAccessible(page);
  await button(page, 'Take photo and check in').click();

  await expect(page.getByText('Your agency has this')).toBeInViewport();
  await expect(
    page.getByText('Flagged for your agency to review'),
  ).toBeVisible();
  await expectAccessible(page);
  const { items } = await agency.call(agencyEndpoints.listAttendance);
  expect(items).toMatchObject([
    {
      flagged: true,
      flagReasons: ['distance'],
      checkInDistanceM: expect.closeTo(500, -1),
      checkInNote: 'At the staff gate',
      checkInPhotoKey: expect.stringMatching(/./),
    },
  ]);
});

test('an offline check-in outlives a relaunch, and arrives with its own time', async ({
  agency,
  talent,
  phone,
  openApp,
}) => {
  const { shift } = await agency.addBooking(talent);
  const records = async () =>
    (await agency.call(agencyEndpoints.listAttendance)).items;
  const page = await openApp(`/shifts/${shift.id}`);
  await phone.set({ signal: 'offline' });

  await button(page, 'Check in').click();
  const before = Date.now();
  await button(page, 'Take photo and check in').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  const after = Date.now();

  await phone.launch();
  await button(page, '1 to sync').click();
  await expect(page.getByText(/^Safe on this phone/)).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /^Check-in · Gallery opening/ })
    .click();
  expect(await records()).toEqual([]);

  await phone.set({ signal: 'online' });
  await expect(page.getByText('Your agency has this')).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  const [{ checkInAt, checkInReceivedAt, flagged }] = await records();
  expect(toMs(checkInAt)).toBeGreaterThanOrEqual(before);
  expect(toMs(checkInAt)).toBeLessThanOrEqual(after);
  expect(toMs(checkInReceivedAt)).toBeGreaterThan(after);
  expect(flagged).toBe(false);
});

test('checking out records the hours worked', async ({
  agency,
  talent,
  openApp,
}) => {
  const { shift } = await agency.addBooking(talent, {
    callTime: inMinutes(-180),
    endTime: inMinutes(120),
  });
  await talent.checkIn(shift, { at: shift.callTime });
  const page = await openApp();

  await button(page, 'Check out of Gallery opening').click();
  await button(page, 'Check out').click();
  await expect(
    page.getByRole('heading', { name: 'Leaving early?' }),
  ).toBeVisible();
  await button(page, 'Check out now').click();

  await expect(page.getByText('Your agency has this')).toBeVisible();
  const { items } = await agency.call(agencyEndpoints.listAttendance);
  expect(Number(items[0].hours)).toBeCloseTo(3, 1);
  await expect(page.getByText(/^3\sh (\d\smin )?clocked/)).toBeVisible();
  await expect(page.getByText('Total before tax')).toBeVisible();
});

import { agencyEndpoints, MINUTE_MS, toIso } from '@callmark/contract';
import { expect } from 'vitest';
import { checkIn, checkOut, it } from '../../../test/app-fixtures';
import { type RunningApp } from '../../../test/running-app';

const TIMES = {
  callTime: '2199-01-10T18:00:00Z',
  endTime: '2199-01-10T23:00:00Z',
};

const timesOn = ({ phone }: RunningApp) =>
  phone.reminders.map(({ at }) => toIso(at));

it('follows a booking as it is made, moved and cancelled', async ({
  app,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, TIMES);
  const params = { id: shift.id };
  const afterSync = () =>
    app.sync
      .refresh()
      .then(app.idle)
      .then(() => timesOn(app));
  expect(await afterSync()).toEqual([
    '2199-01-09T19:00:00.000Z',
    '2199-01-10T17:00:00.000Z',
  ]);

  await agency.call(agencyEndpoints.editShift, {
    params,
    body: { callTime: '2199-01-10T20:00:00Z' },
  });
  expect(await afterSync()).toEqual([
    '2199-01-09T19:00:00.000Z',
    '2199-01-10T19:00:00.000Z',
  ]);

  await agency.call(agencyEndpoints.cancelShift, { params });
  expect(await afterSync()).toEqual([]);
});

it('follows a check-in and check-out made with no signal', async ({
  app,
  shift,
}) => {
  await app.setOnline(false);
  await checkIn(app, shift);
  await app.pass(MINUTE_MS);
  expect(timesOn(app)).toEqual([shift.endTime]);

  await checkOut(app, shift);
  await app.idle();
  expect(timesOn(app)).toEqual([]);
});

it('waits for the permission', async ({ app, agency, talent }) => {
  await agency.addBooking(talent, TIMES);
  await app.relaunch(() => (app.phone.permissions.notifications = 'askable'));
  expect(timesOn(app)).toEqual([]);

  await app.alerts.allow();
  await app.idle();
  expect(timesOn(app)).toHaveLength(2);
});

it('leaves reminders alone while a lost cache cannot be fetched again', async ({
  app,
  agency,
  talent,
}) => {
  await agency.addBooking(talent, TIMES);
  await app.sync.refresh();
  await app.setOnline(false);
  await app.relaunch(() => app.phone.storage.delete('cache'));
  expect(timesOn(app)).toHaveLength(2);
});

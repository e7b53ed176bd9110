import { agencyEndpoints, endpoints } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  decide,
  setRules,
  timesheetOf,
  timesOf,
  work,
} from '../../../test/timesheets';
import { lockPerson } from '../talent/lock';
import { readTimesheets } from './records';
import { timesheetQueue, timesheets } from './tables';

const synced = async talent =>
  (await talent.call(endpoints.sync)).timesheets.items;

it('has a clocking priced in the sync that follows it', async ({
  agency,
  talent,
}) => {
  const { shift } = await work(agency, talent, '09:00-17:00', {
    clocked: '09:00',
  });
  expect(await synced(talent)).toMatchObject([
    { holdReason: 'missing_check_out' },
  ]);

  await talent.checkOut(shift, { at: shift.endTime });
  expect(await synced(talent)).toMatchObject([{ total: '96.00' }]);
});

it('keeps no check-in or sync waiting for a pay run, and prices the work unasked afterwards', async ({
  server,
  agency,
  talent,
}) => {
  const { db } = server.context;
  const { shift } = await agency.addBooking(talent, { checkInRadiusM: 600 });
  await db.transaction(async tx => {
    await lockPerson(tx, talent.id);
    await talent.checkIn(shift, { lat: 51.5045 });
    expect(await synced(talent)).toEqual([]);
  });

  await expect
    .poll(() => readTimesheets(db, eq(timesheets.talentId, talent.id)), {
      timeout: 20_000,
    })
    .toMatchObject([{ status: 'working' }]);
});

it('takes a decision on work that is still queued, and has no timesheet yet', async ({
  server,
  agency,
  talent,
}) => {
  const { db } = server.context;
  const job = await work(agency, talent, '09:00-17:00', { clocked: null });
  await db.delete(timesheets).where(eq(timesheets.talentId, talent.id));
  await db.insert(timesheetQueue).values({ ...job, agencyId: agency.id });

  expect((await decide(agency, job, timesOf('09:00-17:00'))).total).toBe(
    '96.00',
  );
});

it('counts a day that has only just been clocked toward the overtime of a decision', async ({
  agency,
  talent,
}) => {
  await setRules(agency, { overtime: { weeklyAfterHours: 10 } });
  const day = '2021-06-18';
  const friday = await work(agency, talent, '09:00-17:00', {
    day,
    clocked: null,
  });
  await work(agency, talent, '09:00-17:00');

  expect(
    (await decide(agency, friday, timesOf('09:00-17:00', day))).total,
  ).toBe('132.00');
});

it('prices unpaid work again when the agency corrects its zone', async ({
  agency,
  talent,
}) => {
  await setRules(agency, {
    premiums: [{ name: 'Night', percent: 25, from: '22:00', to: '06:00' }],
  });
  const job = await work(agency, talent, '01:00-05:00');
  expect(await timesheetOf(agency, job)).toMatchObject({
    workDate: '2021-06-14',
    total: '60.00',
  });

  await agency.call(agencyEndpoints.editAgency, {
    body: { timezone: 'America/New_York' },
  });
  expect(await timesheetOf(agency, job)).toMatchObject({
    workDate: '2021-06-13',
    total: '54.00',
  });
});

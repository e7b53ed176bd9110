import { endpoints } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { cancelShift, inboxOf } from '../../../test/bookings';
import { publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { runDelayedJobs, waitingJobs } from '../../../test/mail';
import { reviewOf } from '../../../test/paperwork';
import { addQualification, recordCheck } from '../../../test/staffing';
import { notifications } from '../notifications/tables';
import { shifts } from '../shifts/tables';

const onDay = (day, fields = {}) => ({
  callTime: `2040-07-${day}T09:00:00Z`,
  endTime: `2040-07-${day}T17:00:00Z`,
  ...fields,
});

const addListener = (agency, fields = {}) =>
  agency.addTalent({ newShiftAlerts: undefined, ...fields });

const announcementsTo = async person =>
  (await inboxOf(person)).filter(({ kind }) => kind === 'new_shifts');
const countsFor = async person =>
  (await announcementsTo(person)).map(({ details }) => details.count);
const waitingAnnouncements = async server =>
  (await waitingJobs(server)).filter(({ task }) => task === 'announce_shifts');

it('makes one announcement of shifts published one by one, and the next an hour later', async ({
  server,
  agency,
}) => {
  const person = await addListener(agency);
  for (let day = 10; day < 30; day++) {
    await agency.addShift(onDay(day));
  }
  expect(await waitingAnnouncements(server)).toHaveLength(1);
  await runDelayedJobs(server);
  expect(await announcementsTo(person)).toMatchObject([
    { shiftId: null, body: 'There are 20 new shifts that you could take.' },
  ]);

  const late = await agency.addShift(onDay(30));
  await runDelayedJobs(server);
  expect(await countsFor(person)).toEqual([20]);
  expect(await waitingAnnouncements(server)).toMatchObject([
    { delayS: expect.closeTo(3600, -2.5) },
  ]);

  for (const table of [notifications, shifts]) {
    await server.context.db
      .update(table)
      .set({ createdAt: sql`created_at - interval '1 hour'` })
      .where(eq(table.agencyId, agency.id));
  }
  await runDelayedJobs(server);
  expect(await countsFor(person)).toEqual([20, 1]);
  expect((await announcementsTo(person))[1].shiftId).toBe(late.id);
  expect(await waitingAnnouncements(server)).toEqual([]);
});

it('counts for each person only the work that they could take', async ({
  server,
  agency,
}) => {
  const licence = await addQualification(agency);
  async function addGuard(expiresOn) {
    const guard = await addListener(agency, { roles: ['security'] });
    await recordCheck(agency, guard, licence, expiresOn);
    return guard;
  }
  const people = {
    anyRole: await addListener(agency),
    chef: await addListener(agency, { roles: ['Chef'] }),
    licensed: await addGuard('2040-07-11'),
    lapsed: await addGuard('2040-07-10'),
    eighteen: await addListener(agency, { dateOfBirth: '2022-07-12' }),
    seventeen: await addListener(agency, { dateOfBirth: '2022-07-13' }),
    booked: await addListener(agency),
    away: await addListener(agency),
    applied: await addListener(agency),
    optedOut: await addListener(agency),
  };
  await people.optedOut.call(endpoints.editProfile, {
    body: { newShiftAlerts: false },
  });
  await reviewOf('TimeOff')(
    agency,
    await people.away.call(endpoints.requestTimeOff, {
      body: { startDate: '2040-07-10', endDate: '2040-07-12' },
    }),
  );
  await agency.addBooking(people.booked, onDay(10, { spots: 1 }));

  const [first, calledOff] = await publishMany(agency, [
    onDay(10),
    onDay(14),
    onDay(11, { role: 'Security', qualificationIds: [licence.id] }),
    onDay(12, { minimumAge: 18 }),
    onDay(13),
  ]);
  await people.applied.apply(first);
  await cancelShift(agency, calledOff);
  await runDelayedJobs(server);

  const told = {};
  for (const [name, person] of Object.entries(people)) {
    told[name] = await countsFor(person);
  }
  expect(told).toEqual({
    anyRole: [3],
    chef: [],
    licensed: [1],
    lapsed: [],
    eighteen: [3],
    seventeen: [2],
    booked: [2],
    away: [1],
    applied: [2],
    optedOut: [],
  });
});

it("tells a person once when several batches are announced together, and never of another agency's", async ({
  server,
  agency,
}) => {
  const person = await addListener(agency);
  const outsider = await addListener(await server.addAgency());
  await Promise.all(
    [10, 11, 12, 13].map(day => publishMany(agency, [onDay(day), onDay(day)])),
  );
  await runDelayedJobs(server);
  expect(await countsFor(person)).toEqual([8]);
  expect(await countsFor(outsider)).toEqual([]);
});

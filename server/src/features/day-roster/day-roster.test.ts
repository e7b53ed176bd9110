import { agencyEndpoints as api, dayOf } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { cancelShift, hoursAhead } from '../../../test/bookings';
import { addEvent } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { signInStaff } from '../../../test/staff';
import { bookDirectly } from '../../../test/staffing';
import { decide, setRules, work } from '../../../test/timesheets';

const rosterOf = (caller, query = {}) =>
  caller.call(api.getDayRoster, { query });

const crewOf = async (caller, query?) =>
  (await rosterOf(caller, query)).crew.map(
    ({ person, presence }) => `${person.firstName} ${presence}`,
  );

it('puts the latest first, counts everyone whatever is asked for, and follows a no-show', async ({
  agency,
}) => {
  const [ana, ben, cleo, dev, eva, finn, gus] = await Promise.all(
    ['Ána', 'Ben', 'Cleo', 'Dev', 'Eva', 'Finn', 'Gus'].map(firstName =>
      agency.addTalent({ firstName }),
    ),
  );
  const shift = await agency.addShift({ ...hoursAhead(-1), spots: 6 });
  for (const person of [ana, ben, cleo, dev, eva]) {
    await bookDirectly(agency, person, shift);
  }
  await cancelShift(agency, (await agency.addBooking(finn)).shift);
  await agency.addBooking(finn, hoursAhead(-2));
  const { id: eventId } = await addEvent(agency);
  await agency.addBooking(gus, { eventId });
  await ben.checkIn(shift, { at: inMinutes(-50), lat: 51.5045 });
  await cleo.checkIn(shift, { at: inMinutes(-20) });
  await dev.checkIn(shift, { at: inMinutes(-60) });
  await dev.checkOut(shift);
  const evas = { talentId: eva.id, shiftId: shift.id };
  await decide(agency, evas, { noShow: true });

  expect(await crewOf(agency)).toEqual([
    'Finn late',
    'Ána late',
    'Gus expected',
    'Cleo in',
    'Ben in',
    'Dev out',
    'Eva no_show',
  ]);
  expect(await crewOf(agency, { search: 'ANA oka' })).toEqual(['Ána late']);
  expect(await crewOf(agency, { eventId })).toEqual(['Gus expected']);
  expect(await rosterOf(agency, { presence: 'in', limit: 2 })).toMatchObject({
    shifts: [
      { counts: { late: 1 } },
      { counts: { late: 1, in: 2, out: 1, no_show: 1 }, filled: 4 },
      { counts: { expected: 1 } },
    ],
    crew: [
      {},
      { attendance: { checkInDistanceM: 500, flagReasons: ['distance'] } },
    ],
    hasMore: false,
  });
  expect((await rosterOf(agency, { limit: 6 })).hasMore).toBe(true);

  // Her phone was offline. His has died, so the agency gives his times.
  await eva.checkIn(shift, { at: inMinutes(-55) });
  await decide(
    agency,
    { talentId: ana.id, shiftId: shift.id },
    { startAt: inMinutes(-1), endAt: shift.endTime },
  );
  const ARRIVED = ['Ána in', 'Cleo in', 'Ben in', 'Eva in', 'Dev out'];
  expect(await crewOf(agency, { shiftId: shift.id })).toEqual(ARRIVED);
  await bookDirectly(agency, eva, shift);
  expect(await crewOf(agency, { shiftId: shift.id })).toEqual(ARRIVED);
});

it('holds a night shift on both its days, and one that ends at midnight on one', async ({
  agency,
  talent,
}) => {
  await work(agency, talent, '20:00-04:00', { clocked: null });
  await work(agency, talent, '18:00-00:00', { day: '2021-06-16' });
  const days = [13, 14, 15, 16, 17].map(day => ({ day: `2021-06-${day}` }));
  expect(await Promise.all(days.map(day => crewOf(agency, day)))).toEqual([
    [],
    ['Maya missing_check_in'],
    ['Maya missing_check_in'],
    ['Maya out'],
    [],
  ]);
  expect((await rosterOf(agency)).day).toBe(dayOf(Date.now(), agency.timezone));
});

it('offers a supervisor, for their events only, the times that a check-out at the planned end would have paid', async ({
  agency,
  talent,
}) => {
  await setRules(agency, { paidFrom: 'call_time' });
  const event = await addEvent(agency);
  const job = await work(agency, talent, '12:00-23:30', {
    clocked: '11:40',
    breakMin: 45,
    eventId: event.id,
  });
  await work(agency, await agency.addTalent(), '12:00-18:00');
  const supervisor = await signInStaff(agency, 'supervisor', {
    eventIds: [event.id],
  });

  const query = { day: '2021-06-14' };
  const { shifts, crew } = await rosterOf(supervisor, query);
  expect(shifts).toMatchObject([{ counts: { missing_check_out: 1 } }]);
  expect(crew).toMatchObject([{ toPlannedEnd: { hours: '10.75' } }]);
  const { startAt, endAt, breakMin } = crew[0].toPlannedEnd;
  const decided = await decide(supervisor, job, { startAt, endAt, breakMin });
  expect(decided.hours).toBe('10.75');
  expect(await crewOf(supervisor, query)).toEqual(['Maya out']);
});

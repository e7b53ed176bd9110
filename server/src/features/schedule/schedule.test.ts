import {
  agencyEndpoints as api,
  endpoints,
  sumDecimals,
} from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { addEvent, addVenue, publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { causeOrOk } from '../../../test/outcomes';
import { signInStaff } from '../../../test/staff';
import {
  addQualification,
  approveDayOff,
  bookDirectly,
  bookMany,
  copy,
  invite,
  july,
  offer,
  recordCheck,
  toldOf,
} from '../../../test/staffing';
import { setRules, timesheetsOf } from '../../../test/timesheets';

const TUESDAY = july('13T11:00', '13T17:00');

async function everyPage(agency, endpoint, params, query) {
  const all = [];
  let cursor;
  do {
    const page = await agency.call(endpoint, {
      params,
      query: { ...query, limit: 2, cursor },
    });
    all.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return all;
}

it("sums a week by event and by the agency's days", async ({
  agency,
  talent,
}) => {
  const event = await addEvent(agency, { client: 'Café Nero' });
  const eventId = event.id;
  const [bar, , host, off, loose] = await publishMany(agency, [
    // Monday 00:30 in London.
    { eventId, role: 'Bar', spots: 3, ...july('11T23:30', '12T05:00') },
    { eventId, role: 'Gate', spots: 4, ...july('12T09:00', '12T15:00') },
    { eventId, role: 'Host', spots: 1, ...TUESDAY },
    { eventId, role: 'bar', spots: 9, payRate: '14.00', ...TUESDAY },
    { title: 'Wedding', spots: 2, ...july('18T20:00', '19T02:00') },
    { title: 'Next week', ...july('18T23:00', '19T05:00') },
  ]);
  await talent.apply(bar);
  await bookDirectly(agency, talent, host);
  await agency.call(api.cancelShift, { params: off });
  const week = (caller, query) =>
    caller.call(api.getScheduleWeek, {
      query: { from: '2151-07-12', ...query },
    });

  expect(await week(agency)).toMatchObject({
    hasMore: false,
    days: [
      { day: '2151-07-12', toFill: 7, neededBy: bar.callTime },
      { day: '2151-07-13', toFill: 0, neededBy: null },
      { day: '2151-07-18', toFill: 2 },
    ],
    rows: [
      {
        eventId,
        client: 'Café Nero',
        days: [
          { status: 'open', spots: 7, applicants: 1, roles: ['Gate', 'Bar'] },
          { status: 'full', shifts: 2, spots: 1, filled: 1 },
        ],
      },
      { eventId: null, name: 'Wedding', days: [{ shiftId: loose.id }] },
    ],
  });
  expect(await week(agency, { limit: 1 })).toMatchObject({
    hasMore: true,
    rows: [{ eventId }],
    days: { length: 3 },
  });
  const filters = { search: 'cafe', role: 'BAR', status: 'open' };
  expect((await week(agency, filters)).days).toMatchObject([{ spots: 3 }]);
  expect(
    (await agency.call(api.getSchedule, { query: filters })).items,
  ).toMatchObject([{ id: bar.id, applicants: 1, client: 'Café Nero' }]);
  expect((await agency.call(api.getUsualRoles)).roles).toMatchObject([
    { role: 'bar', payRate: '14.00' },
    { role: 'Gate' },
    { role: 'Host' },
    { role: 'Waiter' },
  ]);
  expect(
    await agency.call(api.getEventOverview, { params: event }),
  ).toMatchObject({
    days: ['2151-07-12', '2151-07-13'],
    fill: { spots: 8, filled: 1, applicants: 1 },
    crew: { booked: 1, applied: 1 },
  });

  const supervisor = await signInStaff(agency, 'supervisor', {
    eventIds: [eventId],
  });
  expect((await week(supervisor)).rows).toMatchObject([
    { eventId, days: [{ applicants: 0 }, {}] },
  ]);
  expect(
    await supervisor.call(api.getShiftOverview, { params: bar }),
  ).toMatchObject({ shift: { applicants: 0 }, crew: { applied: 0 } });
  expect(
    (await supervisor.call(api.getEventCrew, { params: event })).items,
  ).toMatchObject([{ talentId: talent.id, suitability: null }]);
});

it('says where each of the crew stands, page after page', async ({
  agency,
}) => {
  const shift = await agency.addShift({ spots: 6 });
  const [ana, ben, cai, dev, eli, fay] = await Promise.all(
    ['Ana', 'Ben', 'Cai', 'Dev', 'Eli', 'Fay'].map(firstName =>
      agency.addTalent({ firstName, lastName: '' }),
    ),
  );
  const { items: booked } = await agency.call(api.bookManyDirectly, {
    body: { shiftId: shift.id, talentIds: [ana.id, ben.id, cai.id, dev.id] },
  });
  const gus = await agency.addTalent({ firstName: 'Gus', lastName: '' });
  await gus.apply(shift);
  await agency.call(api.editShift, { params: shift, body: { breakMin: 20 } });
  await ana.call(endpoints.confirmBooking, { params: booked[0] });
  await ben.call(endpoints.releaseBooking, {
    params: booked[1],
    body: { reason: 'Flu', requestOnly: true },
  });
  await cai.checkIn(shift);
  await agency.call(api.decline, {
    params: await eli.apply(shift),
    body: { reason: 'Too far' },
  });
  await offer(agency, shift, fay);
  const standings = async group =>
    (await everyPage(agency, api.getShiftCrew, shift, { group })).map(
      ({ name, standing, reason }) => [name, standing, reason],
    );

  expect(await standings('booked')).toEqual([
    ['Ana', 'confirmed', null],
    ['Ben', 'asks_to_drop_out', 'Flu'],
    ['Cai', 'checked_in', null],
    ['Dev', 'new_terms', null],
  ]);
  expect(await standings('applied')).toEqual([
    ['Gus', 'applied_on_old_terms', null],
  ]);
  expect(await standings('off')).toEqual([['Eli', 'declined', 'Too far']]);
  expect(await standings('offered')).toEqual([['Fay', 'offered', null]]);
  expect(
    await agency.call(api.getShiftOverview, { params: shift }),
  ).toMatchObject({
    shift: { dropOuts: 1 },
    crew: { booked: 4, applied: 1, offered: 1, off: 1 },
    isWorked: true,
  });
  expect(await agency.call(api.getFreePeople, { params: shift })).toEqual({
    talentIds: [fay.id, gus.id],
  });
});

it('gives for each candidate the answer that booking them gets', async ({
  agency,
}) => {
  const licence = await addQualification(agency);
  const shift = await agency.addShift({
    ...TUESDAY,
    qualificationIds: [licence.id],
  });
  const away = await agency.addTalent({ firstName: 'Away' });
  const [busy, free, lapsed, student] = await Promise.all([
    invite(agency, { firstName: 'Busy' }),
    invite(agency, { firstName: 'Frée', roles: ['waiter'] }),
    invite(agency, { firstName: 'Lapsed' }),
    invite(agency, { firstName: 'Student', weeklyHoursLimit: 5 }),
  ]);
  for (const person of [away, busy, free, student]) {
    await recordCheck(agency, person, licence);
  }
  await recordCheck(agency, lapsed, licence, '2151-07-12');
  await approveDayOff(agency, away, '2151-07-13');
  await agency.addBooking(busy, TUESDAY);

  const listed = await everyPage(agency, api.getCandidates, shift);
  expect(listed.map(({ suitability }) => suitability)).toMatchObject([
    { cause: 'overlaps_time_off', failed: [] },
    { cause: 'overlaps_booking', clash: TUESDAY, weekHours: '6.00' },
    { cause: null, qualifications: [{ name: licence.name, status: 'valid' }] },
    {
      failed: ['missing_qualification'],
      qualifications: [{ status: 'expired' }],
    },
    { failed: ['over_weekly_limit'], weeklyHoursLimit: '5.00' },
  ]);
  for (const query of [{ free: true }, { search: 'FREE' }]) {
    expect(
      await everyPage(agency, api.getCandidates, shift, query),
    ).toMatchObject([{ id: free.id }]);
  }
  for (const person of listed) {
    expect(await causeOrOk(bookDirectly(agency, person, shift))).toBe(
      person.suitability.cause ?? 'ok',
    );
  }
});

it('searches the list alike whether or not a coming shift has the word', async ({
  agency,
}) => {
  const event = await addEvent(agency, { name: 'Regatta', client: 'Henley' });
  const on = day => ({
    eventId: event.id,
    callTime: `${day}T09:00:00.000Z`,
    endTime: `${day}T17:00:00.000Z`,
  });
  const past = await publishMany(agency, [on('2021-06-01'), on('2021-06-02')]);
  await agency.addShift({ title: 'Gala' });
  const found = async search =>
    (await everyPage(agency, api.getSchedule, undefined, { search })).map(
      ({ id }) => id,
    );

  for (const search of ['regatta', 'henley', 'he re']) {
    expect(await found(search), search).toEqual(past.map(({ id }) => id));
  }
  const coming = await agency.addShift(on('2151-06-01'));
  expect(await found('henley')).toEqual([...past, coming].map(({ id }) => id));
  expect(await found('nowhere')).toEqual([]);
});

it("plans an event's bookings as they are then made", async ({
  agency,
  talent,
}) => {
  const event = await addEvent(agency);
  const [bar, gate] = await publishMany(agency, [
    { ...TUESDAY, eventId: event.id, spots: 1 },
    { ...TUESDAY, eventId: event.id },
  ]);
  const rival = await agency.addTalent();
  for (const person of [talent, rival]) {
    await person.apply(bar);
    await person.apply(gate);
  }

  const { applicants } = await agency.call(api.getEventBookingPlan, {
    params: event,
  });
  expect(applicants.map(({ cause }) => cause)).toEqual([
    null,
    'overlaps_booking',
    'shift_full',
    null,
  ]);
  expect((await bookMany(agency, applicants)).skipped).toMatchObject(
    applicants.flatMap(({ id, cause }) => (cause ? { id, cause } : [])),
  );
});

it('prices a cancellation as the timesheets then do', async ({ agency }) => {
  await setRules(agency, {
    cancellation: { withinHours: 24, hours: 4 },
    holidayPayPercent: 10,
  });
  const [soon, later] = await publishMany(agency, [
    { payRate: '14.00', callTime: inMinutes(120), endTime: inMinutes(480) },
    TUESDAY,
  ]);
  const [crew, leaver, applicant] = await Promise.all(
    [1, 2, 3].map(() => agency.addTalent()),
  );
  await bookDirectly(agency, crew, soon);
  await bookDirectly(agency, crew, later);
  await leaver.call(endpoints.releaseBooking, {
    params: await bookDirectly(agency, leaver, soon),
  });
  await applicant.apply(soon);
  const ids = [soon.id, later.id];
  const preview = talentIds =>
    agency.call(api.previewCancellation, { body: { ids, talentIds } });

  // 4 h at 14.00, and a tenth on top.
  expect(await preview()).toEqual({
    shifts: 2,
    told: 3,
    checkedIn: 0,
    owedTo: 1,
    amount: '61.60',
  });
  expect(await preview([leaver.id])).toMatchObject({ told: 1, amount: '0.00' });
  await agency.call(api.cancelShifts, { body: { ids } });
  expect(
    sumDecimals((await timesheetsOf(agency)).map(({ total }) => total)),
  ).toBe('61.60');
  expect(await preview()).toMatchObject({ shifts: 0, told: 0, amount: '0.00' });
});

it("edits an event's shifts together, and keeps the answers to a form that they no longer ask for", async ({
  agency,
  talent,
}) => {
  const event = await addEvent(agency, { client: 'Open Air' });
  const form = await agency.call(api.createForm, {
    body: {
      name: 'Debrief',
      fields: [{ key: 'sold', label: 'Sold', type: 'number' }],
    },
  });
  const fields = { eventId: event.id, formIds: [form.id] };
  const { shift } = await agency.addBooking(talent, fields);
  const other = await agency.addShift({ ...fields, ...TUESDAY });
  await talent.call(endpoints.submitForm, {
    body: { formId: form.id, shiftId: shift.id, answers: { sold: 0 } },
  });
  const venue = await addVenue(agency);
  const edit = seen =>
    agency.call(api.editShifts, {
      body: {
        ids: [shift.id, other.id],
        seen: { [other.id]: seen },
        venueId: venue.id,
        formIds: [],
      },
    });

  expect(await causeOrOk(edit(inMinutes(-60)))).toBe('changed');
  expect((await edit(other.updatedAt)).items).toMatchObject([
    { venueName: venue.name },
    { venueName: venue.name },
  ]);
  expect((await toldOf(talent)).sort()).toEqual([
    'booked',
    'shift_changed',
    'shift_updated',
  ]);
  expect(
    (await agency.call(api.getEventOverview, { params: event })).forms,
  ).toEqual([{ id: form.id, name: 'Debrief', responses: 1 }]);
  const answers = await agency.call(api.getFormAnswers, {
    params: form,
    query: { eventId: event.id },
  });
  expect(answers.items).toMatchObject([
    { name: 'Maya Okafor', callTime: shift.callTime, answers: { sold: 0 } },
  ]);

  const { items, skipped } = await copy(agency, [shift], {
    daysLater: 0,
    withCrew: true,
    eventName: 'Again',
  });
  expect(skipped).toMatchObject([{ name: 'Maya Okafor' }]);
  expect(
    await agency.call(api.getEvent, { params: { id: items[0].eventId } }),
  ).toMatchObject({ name: 'Again', client: 'Open Air' });
});

it("carries an event's new name into the titles that were its old one", async ({
  agency,
}) => {
  const event = await addEvent(agency, { name: 'Gala' });
  const shifts = await publishMany(agency, [
    { eventId: event.id, title: 'Gala' },
    { eventId: event.id, title: 'Clear-up', ...TUESDAY },
  ]);
  const titled = title => ({ items: [{ title }, { title: 'Clear-up' }] });
  expect(await copy(agency, shifts, { eventName: 'Ball' })).toMatchObject(
    titled('Ball'),
  );
  await agency.call(api.editEvent, { params: event, body: { name: 'Feast' } });
  expect(
    await agency.call(api.getSchedule, { query: { eventId: event.id } }),
  ).toMatchObject(titled('Feast'));
});

import {
  agencyEndpoints as api,
  endpoints,
  TO_DO_KINDS,
} from '@callmark/contract';
import { expect } from 'vitest';
import { editShift, hoursAhead } from '../../../test/bookings';
import { addVenue, publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { byId, reviewOf } from '../../../test/paperwork';
import { signInStaff } from '../../../test/staff';
import {
  addQualification,
  bookDirectly,
  causeOf,
  invite,
  july,
  recordCheck,
} from '../../../test/staffing';
import { setRules } from '../../../test/timesheets';
import { addDocument, addOneOfEachToDo, dropOut } from '../../../test/to-do';

const toDo = async (caller, kind?) =>
  (await caller.call(api.getToDo, { query: { kind } })).items;

const failures = async agency =>
  (await toDo(agency, 'failing_booking')).map(
    ({ suitability }) => suitability.cause,
  );

it('lists and counts each kind for the roles that decide it, in pages of any size', async ({
  server,
  agency,
}) => {
  await addOneOfEachToDo(agency);
  const all = await toDo(agency);
  expect(all.map(({ kind }) => kind)).toEqual(TO_DO_KINDS);
  expect(await toDo(await server.addAgency())).toEqual([]);

  for (const [role, kinds] of Object.entries({
    booker:
      'drop_out failing_booking unfilled_shift application held_timesheet document time_off',
    payroll: 'hours_query held_timesheet expense',
  })) {
    const member = await signInStaff(agency, role);
    expect((await toDo(member)).map(({ kind }) => kind).join(' ')).toBe(kinds);
    expect(await toDo(member, 'deletion_request')).toEqual([]);
    expect((await member.call(api.getToDoCounts)).counts).toEqual(
      Object.fromEntries(kinds.split(' ').map(kind => [kind, 1])),
    );
  }

  const { shift } = all.find(({ kind }) => kind === 'application');
  await (await agency.addTalent()).apply(shift);
  for (const limit of [1, 4]) {
    const paged = [];
    let cursor;
    do {
      const page = await agency.call(api.getToDo, { query: { limit, cursor } });
      paged.push(...page.items);
      cursor = page.next;
    } while (cursor);
    expect(paged).toEqual(await toDo(agency));
  }
  for (const cursor of [
    'x',
    'expense',
    'expense~1',
    `application~1.${shift.id}`,
  ]) {
    expect(await causeOf(agency.call(api.getToDo, { query: { cursor } }))).toBe(
      'bad_cursor',
    );
  }
});

it('says how far a new agency has come, and stops counting at 100', async ({
  agency,
}) => {
  const steps = async () =>
    Object.values((await agency.call(api.getToDoCounts)).setUp);
  expect(await steps()).toEqual([false, false, false, false]);
  await setRules(agency, {});
  await addVenue(agency);
  expect(await steps()).toEqual([true, false, true, false]);
  await invite(agency);
  await publishMany(agency, Array(101).fill({}));
  expect(await steps()).toEqual([true, true, true, true]);
  const { counts } = await agency.call(api.getToDoCounts);
  expect(counts.unfilled_shift).toBe(100);
});

it('says why an applicant cannot be booked, and leaves out a waiting list', async ({
  agency,
}) => {
  const talent = await agency.addTalent({ weeklyHoursLimit: '10' });
  const licence = await addQualification(agency, { name: 'SIA licence' });
  await addDocument(talent, { qualificationId: licence.id });
  const shift = await agency.addShift({
    ...july('13T06:00', '13T12:00'),
    qualificationIds: [licence.id],
    spots: 1,
  });
  await talent.apply(shift);
  await agency.addBooking(talent, july('12T15:00', '12T22:00'));
  expect((await toDo(agency, 'application'))[0].suitability).toMatchObject({
    failed: ['missing_qualification', 'over_weekly_limit'],
    warnings: ['short_rest'],
    qualifications: [{ name: 'SIA licence', status: 'pending' }],
    weekHours: '7.00',
    weeklyHoursLimit: '10.00',
  });

  await bookDirectly(agency, await invite(agency), shift, {
    override: { reason: 'Seen in person' },
  });
  expect(await toDo(agency, 'application')).toEqual([]);
});

it('shows a drop-out in good time as a spot to fill, until they are replaced', async ({
  agency,
  talent,
}) => {
  const { shift, application } = await agency.addBooking(
    talent,
    hoursAhead(500),
  );
  const waiting = await (await agency.addTalent()).apply(shift);
  expect(await toDo(agency, 'unfilled_shift')).toEqual([]);

  await dropOut(talent, application);
  expect(await toDo(agency, 'unfilled_shift')).toMatchObject([
    {
      id: shift.id,
      droppedOut: [{ id: talent.id }],
      waiting: [{ id: waiting.id }],
      waitingCount: 1,
    },
  ]);
  await agency.book(waiting);
  expect(await toDo(agency)).toEqual([]);
});

it('notices each change that makes a booking fail, or pass again', async ({
  agency,
  talent,
}) => {
  const licence = await addQualification(agency);
  const document = await addDocument(talent, {
    qualificationId: licence.id,
    expiresOn: '2151-07-13',
  });
  await reviewOf('Document')(agency, document);
  const { shift } = await agency.addBooking(talent, {
    ...july('13T09:00', '13T17:00'),
    qualificationIds: [licence.id],
  });
  const days = await talent.call(endpoints.requestTimeOff, {
    body: { startDate: '2151-07-14', endDate: '2151-07-14' },
  });
  const limitTo = weeklyHoursLimit =>
    agency.call(api.editTalent, { params: talent, body: { weeklyHoursLimit } });
  const after = change => change.then(() => failures(agency));
  const UNLICENSED = ['missing_qualification'];

  expect(await failures(agency)).toEqual([]);
  expect(
    await after(reviewOf('Document')(agency, document, 'rejected')),
  ).toEqual(UNLICENSED);
  expect(await after(reviewOf('Document')(agency, document))).toEqual([]);
  expect((await toDo(agency, 'time_off'))[0].booked).toEqual([]);
  expect(
    await after(editShift(agency, shift, july('14T09:00', '14T17:00'))),
  ).toEqual(UNLICENSED);
  const check = await recordCheck(agency, talent, licence);
  expect(await failures(agency)).toEqual([]);
  expect(
    await after(agency.call(api.deleteQualificationCheck, byId(check))),
  ).toEqual(UNLICENSED);
  expect(
    await after(editShift(agency, shift, { qualificationIds: [] })),
  ).toEqual([]);
  expect(await after(limitTo('7'))).toEqual(['over_weekly_limit']);
  expect(await after(limitTo(null))).toEqual([]);

  expect((await toDo(agency, 'time_off'))[0].booked).toMatchObject([
    { id: shift.id },
  ]);
  expect(await after(reviewOf('TimeOff')(agency, days))).toEqual([
    'overlaps_time_off',
  ]);
  await talent.call(endpoints.requestTakeBack, byId(days));
  expect(await toDo(agency, 'time_off')).toMatchObject([{ id: days.id }]);
  await agency.call(api.answerTakeBack, {
    ...byId(days),
    body: { status: 'approved' },
  });
  expect(await toDo(agency)).toEqual([]);

  await agency.addBooking(talent, july('14T18:00', '14T22:00'));
  const allow = maxDayHours =>
    agency.call(api.editAgency, { body: { maxDayHours } });
  expect(await failures(agency)).toEqual([]);
  expect(await after(allow(10))).toEqual(['too_many_hours', 'too_many_hours']);
  expect(await after(allow(16))).toEqual([]);
  const permit = await addQualification(agency, { requiredOfEveryone: true });
  expect(await failures(agency)).toEqual([...UNLICENSED, ...UNLICENSED]);
  const waiver = { ...byId(permit), body: { requiredOfEveryone: false } };
  expect(await after(agency.call(api.editQualification, waiver))).toEqual([]);
});

it('keeps a failing booking for a reason, but only in spite of the checks that were seen', async ({
  agency,
  talent,
}) => {
  const { shift, application } = await agency.addBooking(
    talent,
    july('13T09:00', '13T17:00'),
  );
  const keep = (checks?) =>
    causeOf(
      agency.call(api.overrideChecks, {
        ...byId(application),
        body: { reason: 'Passport seen', checks },
      }),
    );
  await editShift(agency, shift, { minimumAge: 18 });
  expect(await keep(['over_weekly_limit'])).toBe('changed');
  expect([await keep(['under_age']), await keep()]).toEqual([
    'booked',
    'booked',
  ]);
  expect(await failures(agency)).toEqual([]);
  const { items } = await agency.call(api.listAudit, {
    query: { action: 'application.overridden' },
  });
  expect(items).toMatchObject([
    { changes: { overrideReason: { to: 'Passport seen' } } },
  ]);

  await addQualification(agency, { requiredOfEveryone: true });
  expect(await failures(agency)).toEqual(['missing_qualification']);
  await reviewOf('TimeOff')(
    agency,
    await talent.call(endpoints.requestTimeOff, {
      body: { startDate: '2151-07-13', endDate: '2151-07-13' },
    }),
  );
  expect(await keep()).toBe('overlaps_time_off');
});

it('lets an override cover only the qualifications and times that it was given for', async ({
  agency,
  talent,
}) => {
  const [licence, firstAid] = [
    await addQualification(agency),
    await addQualification(agency),
  ];
  const document = await addDocument(talent, { qualificationId: licence.id });
  await reviewOf('Document')(agency, document);
  const { shift, application } = await agency.addBooking(talent, {
    ...july('13T09:00', '13T17:00'),
    qualificationIds: [licence.id, firstAid.id],
  });
  expect(await failures(agency)).toEqual([]);

  await reviewOf('Document')(agency, document, 'rejected');
  expect(await toDo(agency, 'failing_booking')).toMatchObject([
    { suitability: { failed: ['missing_qualification'], overridden: [] } },
  ]);
  await agency.call(api.overrideChecks, {
    ...byId(application),
    body: { reason: 'Stewarding only' },
  });
  await editShift(agency, shift, july('13T10:00', '13T16:00'));
  expect(await failures(agency)).toEqual([]);
  await editShift(agency, shift, july('20T10:00', '20T16:00'));
  expect(await failures(agency)).toEqual(['missing_qualification']);
});

it('does not count overridden hours against the rest of the week', async ({
  agency,
}) => {
  const talent = await agency.addTalent({ weeklyHoursLimit: '20' });
  const bookings = [];
  for (const day of [12, 13, 14]) {
    bookings.push(
      await agency.addBooking(talent, july(`${day}T09:00`, `${day}T18:00`)),
    );
  }
  expect(await failures(agency)).toEqual([]);

  await editShift(agency, bookings[0].shift, july('12T09:00', '12T21:00'));
  expect(await failures(agency)).toEqual(Array(2).fill('over_weekly_limit'));
});

it('shows an expense beside the one that it looks like', async ({
  agency,
  talent,
}) => {
  const first = await talent.addExpense();
  await reviewOf('Expense')(agency, first);
  const second = await talent.addExpense();
  expect(await toDo(agency)).toMatchObject([
    { id: second.id, similar: { id: first.id, status: 'approved' } },
  ]);
});

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { editShift, hoursAhead, inboxOf, reread } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { outcomeOf } from '../../../test/outcomes';
import {
  byId,
  JULY,
  payByHand,
  queryHours,
  reviewOf,
  runPay,
  setHours,
  toldAbout,
} from '../../../test/paperwork';
import {
  approve,
  between,
  decide,
  grossOf,
  timesheetOf,
  timesheetsOf,
  timesOf,
  work,
} from '../../../test/timesheets';
import { timesheetSweep } from '../timesheets/catch-up';

const FAR = { lat: 51.5045 };
const answer = reviewOf('HoursQuery');
const at = clock => between(clock)[0];

describe('pay comes out right', () => {
  it('for back-to-back shifts whose clocked times overlap', async ({
    agency,
    talent,
  }) => {
    const lunch = await work(agency, talent, '12:00-18:00', {
      clocked: '12:00-18:25',
    });
    const dinner = await work(agency, talent, '18:00-23:00', {
      clocked: '17:35-23:00',
    });
    expect((await runPay(agency)).items).toMatchObject([
      { gross: '132.00', lines: [{ amount: '72.00' }, { amount: '60.00' }] },
    ]);

    await decide(agency, lunch, timesOf('12:00-18:30'));
    expect(await timesheetOf(agency, dinner)).toMatchObject({
      hours: '4.50',
      owed: '-6.00',
    });
    expect(
      await outcomeOf(decide(agency, dinner, timesOf('18:00-23:00'))),
    ).toBe('overlaps_timesheet');
  });

  it('when someone works on after their hours were reviewed', async ({
    agency,
    talent,
  }) => {
    const job = await work(agency, talent, '12:00-16:00', {
      clocked: '12:00',
      arrival: FAR,
      payRate: '12.21',
    });
    await setHours(agency, job.attendance, '4.00');
    await talent.checkOut(job.shift, { at: at('18:00') });

    expect(await runPay(agency)).toMatchObject({
      items: [],
      skipped: [{ code: 'overrun' }],
    });
    await approve(agency, job);
    expect(grossOf(await runPay(agency))).toBe('73.26');
  });

  it('when a flag is cleared after a query was approved', async ({
    agency,
    talent,
  }) => {
    const job = await work(agency, talent, '12:00-17:00', {
      clocked: '13:45-17:00',
      arrival: FAR,
    });
    const query = await answer(agency, await queryHours(talent, job.shift));
    expect(await timesheetsOf(agency, { status: 'held' })).toEqual([]);
    expect(
      (await agency.call(agencyEndpoints.listAttendance)).items,
    ).toMatchObject([
      { hours: '3.25', reviewedHours: '5.00', reviewedAt: expect.any(String) },
    ]);

    await setHours(agency, job.attendance, '3.25');
    expect(await timesheetOf(agency, job)).toMatchObject({
      hours: '5.00',
      decidedBy: 'query',
    });

    await answer(agency, query, 'rejected');
    expect(await timesheetOf(agency, job)).toMatchObject({
      hours: '3.25',
      holdReason: 'flagged',
    });
  });

  it('when a premium is written by hand against the shift', async ({
    agency,
    talent,
  }) => {
    const job = await work(agency, talent, '09:00-17:00', { payRate: '12.71' });
    await payByHand(agency, talent, [{ shiftId: job.shiftId, amount: '3.00' }]);

    expect(await runPay(agency)).toMatchObject({
      items: [],
      skipped: [{ code: 'part_paid', amount: '98.68' }],
    });
    await approve(agency, job);
    expect(grossOf(await runPay(agency, JULY))).toBe('98.68');
  });

  it('when a shift paid by hand with a bonus is then queried', async ({
    agency,
    talent,
  }) => {
    const { shift, shiftId } = await work(agency, talent, '12:00-16:00', {
      clocked: '12:00',
      payRate: '12.21',
    });
    await payByHand(
      agency,
      talent,
      ['48.84', '20.00'].map(amount => ({ shiftId, amount })),
    );
    await answer(
      agency,
      await queryHours(talent, shift, { endAt: at('16:05') }),
    );

    expect(grossOf(await runPay(agency, JULY))).toBe('0.98');
  });

  it('for a dead phone and a walk-in', async ({ agency, talent }) => {
    const job = await work(agency, talent, '12:00-18:00', {
      clocked: null,
      spots: 1,
    });
    const walkIn = await agency.addTalent();
    expect(await timesheetsOf(agency)).toMatchObject([
      { holdReason: 'missing_check_in' },
    ]);
    expect((await approve(agency, job)).skipped).toMatchObject([
      { cause: 'needs_times' },
    ]);

    for (const { id } of [talent, walkIn]) {
      expect(
        await decide(
          agency,
          { ...job, talentId: id },
          { ...timesOf('12:00-18:00'), breakMin: 30 },
        ),
      ).toMatchObject({
        status: 'ready',
        decidedBy: 'agency',
        total: '66.00',
      });
    }
    expect(await walkIn.call(endpoints.sync)).toMatchObject({
      shifts: { items: [{ id: job.shiftId, filled: 2 }] },
      timesheets: { items: [{ hours: '5.50' }] },
    });
  });

  it('for hours clocked offline on a shift that was then moved', async ({
    agency,
    talent,
  }) => {
    const { shift, application } = await agency.addBooking(
      talent,
      hoursAhead(-5, 1),
    );
    await editShift(agency, shift, hoursAhead(168));
    expect(await outcomeOf(queryHours(talent, shift))).toBe('wrong_state');
    expect(await outcomeOf(talent.checkIn(shift, { at: shift.callTime }))).toBe(
      'outside_window',
    );

    await answer(
      agency,
      await queryHours(talent, shift, {
        startAt: inMinutes(-300),
        endAt: inMinutes(-60),
      }),
    );
    expect(await timesheetOf(agency, application)).toMatchObject({
      status: 'ready',
      hours: '4.00',
      attempts: [{ at: shift.callTime, code: 'outside_window' }],
    });
  });

  it('for check-ins and check-outs from two phones', async ({
    agency,
    talent,
  }) => {
    const job = await work(agency, talent, '20:00-02:00', {
      clocked: '22:45-02:00',
    });
    for (const clock of ['19:44', '19:44', '22:45']) {
      expect(await talent.checkIn(job.shift, { at: at(clock) })).toEqual(
        job.attendance,
      );
    }
    await talent.checkOut(job.shift, { at: at('23:59') });

    expect(await timesheetOf(agency, job)).toMatchObject({
      holdReason: 'conflict',
      checkInAt: at('22:45'),
      attempts: [
        { kind: 'check_in', at: at('19:44'), code: 'duplicate' },
        { kind: 'check_out' },
      ],
    });
    expect(
      (await inboxOf(talent)).filter(({ kind }) => kind === 'second_clocking'),
    ).toMatchObject([
      { body: expect.stringContaining('19:44') },
      { title: 'A second check-out' },
    ]);
    expect(await decide(agency, job, timesOf('20:00-02:00'))).toMatchObject({
      status: 'ready',
      total: '72.00',
    });
  });

  it('when a rate was mistyped', async ({ agency, talent }) => {
    const { shift } = await work(agency, talent, '09:00-17:00', {
      payRate: '1.35',
    });
    const correct = target =>
      agency.call(agencyEndpoints.correctRate, {
        ...byId(target),
        body: { payRate: '13.50', reason: 'A slip' },
      });
    await runPay(agency);
    await correct(shift);
    await correct(shift);

    expect((await runPay(agency, JULY)).items).toMatchObject([
      { lines: [{ hours: '0.00', rate: null, amount: '97.20' }] },
    ]);
    expect(
      (await inboxOf(talent)).filter(({ kind }) => kind === 'shift_changed'),
    ).toMatchObject([{ body: expect.stringMatching(/£13.50.*A slip/) }]);
    expect(await outcomeOf(correct(await agency.addShift()))).toBe(
      'wrong_state',
    );

    const { shift: soon } = await agency.addBooking(talent);
    await talent.checkIn(soon);
    expect(await outcomeOf(correct(soon))).toBe('ok');
  });
});

describe('a decision', () => {
  it('of a no-show frees the spot, and a late check-in still reaches the timesheet', async ({
    agency,
    talent,
  }) => {
    const { shift, application } = await agency.addBooking(
      talent,
      hoursAhead(-1),
    );
    const sheet = await decide(agency, application, { noShow: true });
    expect(await decide(agency, application, { noShow: true })).toEqual(sheet);
    expect(sheet).toMatchObject({
      status: 'settled',
      decidedBy: 'no_show',
      total: '0.00',
    });
    expect(await toldAbout(talent, sheet)).toMatchObject([{ kind: 'no_show' }]);
    expect((await reread(agency, shift)).filled).toBe(0);

    await talent.checkIn(shift, { at: shift.callTime });
    expect((await timesheetOf(agency, application)).holdReason).toBe(
      'conflict',
    );

    await decide(agency, application, {
      startAt: shift.callTime,
      endAt: shift.endTime,
    });
    expect((await reread(agency, shift)).filled).toBe(1);
  });

  it('of a no-show needs a booking whose time has come', async ({
    agency,
    talent,
  }) => {
    const { application } = await agency.addBooking(talent, hoursAhead(48));
    const stranger = {
      ...application,
      talentId: (await agency.addTalent()).id,
    };
    expect(await outcomeOf(decide(agency, application, { noShow: true }))).toBe(
      'wrong_state',
    );
    expect(await outcomeOf(decide(agency, stranger, { noShow: true }))).toBe(
      'not_booked',
    );
  });

  it('is not made by a note, and is refused if the timesheet has changed', async ({
    agency,
    talent,
  }) => {
    const job = await work(agency, talent, '12:00-18:00', { arrival: FAR });
    const { id, updatedAt: seen } = await timesheetOf(agency, job);

    const noted = await decide(agency, job, { note: 'Asking the venue' });

    expect(noted).toMatchObject({
      note: 'Asking the venue',
      holdReason: 'flagged',
      decidedBy: null,
    });
    expect(await outcomeOf(decide(agency, job, { noShow: true, seen }))).toBe(
      'changed',
    );
    expect(
      (await approve(agency, job, { seen: { [id]: seen } })).skipped,
    ).toMatchObject([{ code: 'changed' }]);
    const retried = { ...timesOf('12:00-17:00'), seen: noted.updatedAt };
    expect(await decide(agency, job, retried)).toEqual(
      await decide(agency, job, retried),
    );
    expect(await toldAbout(talent, noted)).toMatchObject([
      { details: { hours: '5.00' } },
    ]);
  });

  it('answers an open query', async ({ agency, talent }) => {
    const job = await work(agency, talent, '12:00-18:00', { clocked: '12:00' });
    for (const range of ['12:00-17:00', '12:00-18:00']) {
      await queryHours(talent, job.shift);
      expect((await approve(agency, job)).skipped).toMatchObject([
        { cause: 'needs_answer' },
      ]);
      expect((await decide(agency, job, timesOf(range))).status).toBe('ready');
    }
    expect((await talent.call(endpoints.listHoursQueries)).items).toMatchObject(
      [{ status: 'approved' }, { status: 'rejected' }],
    );
  });

  it('reaches the phone with its shift, even where no booking can stand', async ({
    agency,
    talent,
  }) => {
    const job = await work(agency, talent, '12:00-18:00', { clocked: null });
    const { callTime, endTime } = job.shift;
    const { id: shiftId } = await agency.addShift({ callTime, endTime });
    const { asOf: updatedSince } = await talent.call(endpoints.sync);

    await decide(agency, { ...job, shiftId }, timesOf('12:00-18:00'));

    expect(
      await talent.call(endpoints.sync, { query: { updatedSince } }),
    ).toMatchObject({
      shifts: { items: [{ id: shiftId }] },
      timesheets: { items: [{ shiftId }] },
    });
  });
});

describe('a timesheet', () => {
  it('is held for a missing punch once its shift simply ends', async ({
    server,
    agency,
    talent,
  }) => {
    const absent = await agency.addTalent();
    const { shift } = await agency.addBooking(talent, hoursAhead(-1));
    await agency.book(await absent.apply(shift));
    await talent.checkIn(shift, { at: shift.callTime });
    expect(await timesheetsOf(agency)).toMatchObject([{ status: 'working' }]);
    await editShift(agency, shift, { endTime: inMinutes(0.03) });

    await expect
      .poll(
        async () => {
          await timesheetSweep.run(server.context);
          return (await absent.call(endpoints.sync)).timesheets.items;
        },
        { timeout: 20_000, interval: 300 },
      )
      .toMatchObject([{ holdReason: 'missing_check_in' }]);
    expect(
      await timesheetsOf(agency, { holdReason: 'missing_check_out' }),
    ).toMatchObject([{ talentId: talent.id }]);

    await editShift(agency, shift, { endTime: inMinutes(60) });
    expect(await timesheetsOf(agency)).toMatchObject([{ status: 'working' }]);
  });
});

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { cancelShift, inboxOf } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { interleave, outcome } from '../../../test/races';
import { auditEntries } from '../audit/tables';

// London's clocks changed on the same dates in 2021 as they do in 2027.
async function arrive(agency, talent, at = '2021-07-13T17:50:00+01:00') {
  const endTime = new Date(Date.parse(at) + 5 * 3_600_000).toISOString();
  const { shift } = await agency.addBooking(talent, { callTime: at, endTime });
  return { shift, record: await talent.checkIn(shift, { at }) };
}

const LEFT = { at: '2021-07-13T23:05:00+01:00' };

describe('checking out', () => {
  it.for([
    ['2021-07-13T17:50:00+01:00', LEFT.at, '5.25'],
    ['2021-10-30T22:00:00+01:00', '2021-10-31T06:00:00Z', '9.00'],
    ['2021-03-27T22:00:00Z', '2021-03-28T06:00:00+01:00', '7.00'],
    ['2021-07-13T12:00:00Z', '2021-07-13T13:00:18Z', '1.01'],
    ['2021-07-13T12:00:00Z', '2021-07-20T12:00:00Z', '168.00'],
  ])(
    'counts %s to %s as %s h',
    async ([from, at, hours], { agency, talent }) => {
      const { shift, record } = await arrive(agency, talent, from);
      expect(await talent.checkOut(shift, { at })).toMatchObject({
        id: record.id,
        hours,
        flagged: false,
      });
    },
  );

  it("puts a night's hours on its own shift, not the next day's", async ({
    agency,
    talent,
  }) => {
    await agency.addBooking(talent, {
      callTime: '2021-07-14T14:00:00+01:00',
      endTime: '2021-07-14T20:00:00+01:00',
    });
    const { shift } = await arrive(agency, talent, '2021-07-13T18:30:00+01:00');
    await talent.checkOut(shift, { at: '2021-07-14T07:10:00+01:00' });

    expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
      { shiftId: shift.id, hours: '12.67' },
    ]);
  });

  it('invents no hours for a missing check-out, which blocks no other shift', async ({
    agency,
    talent,
  }) => {
    await arrive(agency, talent);
    await talent.checkIn((await agency.addBooking(talent)).shift);
    expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
      { hours: null },
      { hours: null },
    ]);
  });

  it('records the position and photo, and flags no position', async ({
    agency,
    talent,
  }) => {
    const { shift } = await arrive(agency, talent);
    const photoKey = (await talent.upload()).key;
    const record = await talent.checkOut(shift, {
      lat: 51.5045,
      accuracyM: 900,
      mocked: true,
      photoKey,
    });

    expect(record).toMatchObject({
      checkOutDistanceM: 500,
      checkOutPhotoKey: photoKey,
      flagged: false,
    });
  });

  it('flags a clock that was put forward', async ({ agency, talent }) => {
    const { shift } = await arrive(agency, talent);
    const ahead = inMinutes(120);
    expect(
      await talent.checkOut(shift, { at: ahead, sentAt: ahead }),
    ).toMatchObject({ flagReasons: ['clock'] });
  });

  it('lets the first win, of two at once or one later', async ({
    server,
    agency,
    talent,
  }) => {
    const { shift } = await arrive(agency, talent);
    const replies: Promise<object>[] = [];
    const send = fields => () =>
      replies[replies.push(talent.checkOut(shift, fields)) - 1];
    await interleave(server, 'attendance', [send(LEFT), send({})]);

    const later = await talent.checkOut(shift, { at: '2020-01-01T00:00:00Z' });
    expect(await Promise.all(replies)).toEqual([later, later]);
  });

  it('refuses, and keeps, one with no check-in before it', async ({
    agency,
    talent,
  }) => {
    const { shift, record } = await arrive(agency, talent);
    const other = (await agency.addBooking(talent)).shift;

    expect(
      await outcome(talent.checkOut(shift, { at: record.checkInAt })),
    ).toBe('check_out_too_early');
    expect(await outcome(talent.checkOut(other))).toBe('not_checked_in');
    expect(
      (await agency.call(agencyEndpoints.listRefusedAttendance)).items,
    ).toMatchObject([
      { kind: 'check_out', code: 'not_checked_in', shiftId: other.id },
      { kind: 'check_out', code: 'check_out_too_early', shiftId: shift.id },
    ]);
  });

  it('still counts the hours of a shift that was called off midway', async ({
    agency,
    talent,
  }) => {
    const { shift } = await arrive(agency, talent, inMinutes(-120));
    const at = new Date(Date.parse(shift.callTime) + 3_600_000).toISOString();
    await cancelShift(agency, shift);
    expect((await talent.checkOut(shift, { at })).hours).toBe('1.00');
  });
});

describe('a review', () => {
  const review = (agency, params, hours, reviewerNote?) =>
    agency.call(agencyEndpoints.reviewAttendance, {
      params,
      body: { hours, reviewerNote },
    });

  it('sets the payable hours beside the clocked ones, and leaves a trail', async ({
    server,
    agency,
    talent,
  }) => {
    const { shift, record } = await arrive(agency, talent);
    await talent.checkOut(shift, LEFT);

    expect(
      await review(agency, record, '4,75', 'Half an hour unpaid'),
    ).toMatchObject({
      hours: '5.25',
      reviewedHours: '4.75',
      reviewerNote: 'Half an hour unpaid',
      reviewedAt: expect.any(String),
    });
    expect((await inboxOf(talent)).at(-1)).toMatchObject({
      kind: 'hours_reviewed',
      recordId: record.id,
      shiftId: shift.id,
      body: expect.stringMatching(/4 h 45 min.*Half an hour unpaid/),
    });
    expect(
      await server.context.db
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.recordId, record.id)),
    ).toMatchObject([
      {
        action: 'attendance.reviewed',
        changes: { reviewedHours: { from: null, to: '4.75' } },
      },
    ]);
  });

  it('tells the person each time that their payable hours change', async ({
    agency,
    talent,
  }) => {
    const { shift, record } = await arrive(agency, talent);
    await talent.checkOut(shift, LEFT);
    for (const hours of ['5.25', '0', '0', '5.25']) {
      await review(agency, record, hours);
    }

    const told = (await inboxOf(talent)).filter(
      ({ kind }) => kind === 'hours_reviewed',
    );
    expect(told.map(({ details }) => details.hours)).toEqual(['0.00', '5.25']);
  });

  it('tells the person of hours that differ from those clocked, though a query gave the same', async ({
    agency,
    talent,
  }) => {
    const { shift, record } = await arrive(agency, talent);
    await talent.checkOut(shift, LEFT);
    const query = await talent.call(endpoints.queryHours, {
      body: {
        shiftId: shift.id,
        startAt: shift.callTime,
        endAt: shift.endTime,
      },
    });
    await agency.call(agencyEndpoints.reviewHoursQuery, {
      params: query,
      body: { status: 'approved' },
    });
    await review(agency, record, '5');
    await review(agency, record, '5');

    expect(
      (await inboxOf(talent)).filter(({ recordId }) => recordId === record.id),
    ).toMatchObject([{ details: { hours: '5.00' } }]);
  });

  it('can stand in for a missing check-out, and outlasts a late one', async ({
    agency,
    talent,
  }) => {
    const { shift, record } = await arrive(agency, talent);
    expect(await review(agency, record, '5')).toMatchObject({
      hours: null,
      reviewedHours: '5.00',
    });
    expect(await talent.checkOut(shift, LEFT)).toMatchObject({
      hours: '5.25',
      reviewedHours: '5.00',
    });
  });

  it("refuses impossible hours, and another agency's record", async ({
    server,
    agency,
    talent,
  }) => {
    const { record } = await arrive(agency, talent);
    expect(await outcome(review(agency, record, '-1'))).toBe('invalid');
    expect(await outcome(review(await server.addAgency(), record, '5'))).toBe(
      'not_found',
    );
  });
});

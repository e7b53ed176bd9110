import { randomUUID } from 'node:crypto';
import { agencyEndpoints } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import {
  applicationsOf,
  cancelBooking,
  cancelShift,
  editShift,
  hoursAhead,
} from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import {
  approveDayOff,
  bookDirectly,
  causeOf,
  copy,
  invite,
  july,
  toldOf,
} from '../../../test/staffing';

const TUESDAY = july('13T09:00', '13T17:00');

describe('copying', () => {
  it.for([
    ['03-21T09:00', '03-21T17:00', '03-28T08:00', '03-28T16:00'],
    ['03-20T22:00', '03-21T06:00', '03-27T22:00', '03-28T05:00'],
    ['03-21T01:00', '03-21T02:00', '03-28T01:00', '03-28T02:00'],
  ])(
    'keeps %sZ to %sZ on the clocks as they go forward',
    async (moments, { agency }) => {
      const [call, end, callTime, endTime] = moments.map(
        each => `2027-${each}:00.000Z`,
      );
      const details = { brief: 'Gate B', breakMin: 30, minimumAge: 18 };
      const shift = await agency.addShift({
        ...details,
        callTime: call,
        endTime: end,
      });
      expect((await copy(agency, [shift])).items).toMatchObject([
        { ...details, callTime, endTime },
      ]);
    },
  );

  it('repeats with the crew in a new event, names who was left out, and does it once', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent, TUESDAY);
    await approveDayOff(agency, talent, '2151-07-20');
    const request = {
      id: randomUUID(),
      times: 2,
      withCrew: true,
      eventName: 'Summer season',
    };

    const [result, repeat] = await Promise.all([
      copy(agency, [shift], request),
      copy(agency, [shift], request),
    ]);

    expect(result.items).toMatchObject([
      {
        ...july('20T09:00', '20T17:00'),
        filled: 0,
        eventName: 'Summer season',
      },
      {
        ...july('27T09:00', '27T17:00'),
        filled: 1,
        eventName: 'Summer season',
      },
    ]);
    expect(result.skipped).toMatchObject([
      { id: talent.id, shiftId: result.items[0].id, code: 'overlaps_time_off' },
    ]);
    expect(repeat).toEqual(result);
    expect((await agency.call(agencyEndpoints.listShifts)).items).toHaveLength(
      3,
    );
    expect((await agency.call(agencyEndpoints.listEvents)).items).toHaveLength(
      1,
    );
    expect(await toldOf(talent)).toEqual(['booked', 'booked']);
    expect((await copy(agency, [shift], { daysLater: 1 })).items).toMatchObject(
      [{ filled: 0 }],
    );
  });

  it('postpones a shift that was ended early, at its full length', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent, hoursAhead(-1));
    const [planned] = (await copy(agency, [shift])).items;
    await talent.checkIn(shift);
    await editShift(agency, shift, { endTime: inMinutes(0) });

    expect(
      (await copy(agency, [shift], { withCrew: true })).items,
    ).toMatchObject([{ endTime: planned.endTime, filled: 1, termsVersion: 1 }]);
  });

  it('takes from a cancelled shift those who were booked until then', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent, TUESDAY);
    await cancelBooking(
      agency,
      await bookDirectly(agency, await invite(agency), shift),
    );
    await (await agency.addTalent()).apply(shift);
    await cancelShift(agency, shift);

    expect(
      (await copy(agency, [shift], { withCrew: true, daysLater: 0 })).items,
    ).toMatchObject([{ ...TUESDAY, status: 'open', filled: 1 }]);
    expect(await applicationsOf(talent)).toMatchObject([
      { status: 'cancelled' },
      { status: 'booked' },
    ]);
  });

  it("refuses another agency's shift, too many copies, and a date out of range", async ({
    server,
    agency,
  }) => {
    const { items } = await copy(agency, [await agency.addShift(TUESDAY)], {
      times: 10,
    });

    expect(await causeOf(copy(await server.addAgency(), items))).toBe(
      'not_found',
    );
    await expect(copy(agency, items, { times: 101 })).rejects.toMatchObject({
      fields: { times: expect.stringContaining('1,000') },
    });
    await expect(
      copy(agency, items, { times: 5, daysLater: 3660 }),
    ).rejects.toMatchObject({ fields: { daysLater: expect.any(String) } });
  });
});

it('cancels more shifts than one transaction takes, and says which it could not', async ({
  agency,
  talent,
}) => {
  const first = [
    (await agency.addBooking(talent, TUESDAY)).shift,
    (await agency.addBooking(talent, july('14T09:00', '14T17:00'))).shift,
  ];
  const { items } = await copy(agency, first, { times: 104, withCrew: true });
  const [ended, unknown] = [
    await agency.addShift(hoursAhead(-9)),
    { id: randomUUID() },
  ];
  const body = {
    ids: [ended, ...items, unknown].map(({ id }) => id),
    reason: 'The contract has ended',
  };

  const result = await agency.call(agencyEndpoints.cancelShifts, { body });

  expect(result.items).toMatchObject(
    items.map(({ id }) => ({
      id,
      status: 'cancelled',
      filled: 0,
      cancelReason: body.reason,
    })),
  );
  expect(result.skipped).toMatchObject([
    { id: ended.id, cause: 'shift_ended' },
    { id: unknown.id, cause: 'not_found' },
  ]);
  expect(await agency.call(agencyEndpoints.cancelShifts, { body })).toEqual(
    result,
  );
  expect(
    (await toldOf(talent)).filter(kind => kind === 'shift_cancelled'),
  ).toHaveLength(208);
});

import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes, shiftFields } from '../../../test/actors';
import {
  applicationsOf,
  cancelShift,
  crewOf,
  editShift,
  hoursAhead,
  inboxOf,
  reread,
} from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { toldOf } from '../../../test/staffing';

const EVENING = {
  callTime: '2151-07-13T17:00:00Z',
  endTime: '2151-07-13T22:00:00Z',
};

const faultAt = (field: string) => ({
  code: 'invalid',
  fields: { [field]: expect.any(String) },
});

const addForm = agency =>
  agency.call(agencyEndpoints.createForm, {
    body: {
      name: 'Kit',
      fields: [{ key: 'kit', label: 'Kit', type: 'text', required: false }],
    },
  });

describe('publishing', () => {
  it('stores a shift as open, in UTC and with a tidy rate', async ({
    agency,
  }) => {
    const shift = await agency.addShift({
      ...EVENING,
      callTime: '2151-07-13T18:00:00+01:00',
      payRate: '12,5',
    });
    expect(shift).toMatchObject({
      status: 'open',
      filled: 0,
      callTime: '2151-07-13T17:00:00.000Z',
      payRate: '12.50',
    });
  });

  it('answers a repeated id with the stored shift, but not to another agency', async ({
    server,
    agency,
  }) => {
    const id = randomUUID();
    const shift = await agency.addShift({ id });
    expect(await agency.addShift({ id, title: 'Again' })).toEqual(shift);
    await expect(
      (await server.addAgency()).addShift({ id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it.for([
    ['endTime', '2151-07-13T17:00:00Z'],
    ['endTime', '2151-07-27T17:00:01Z'],
    ['spots', 0],
    ['venueLat', 91],
    ['payRate', '-1'],
    ['title', ' '],
    ['whatsappLink', 'https://example.test/group'],
  ] as const)(
    'refuses %s of %j, as editing does',
    async ([field, value], { agency }) => {
      const shift = await agency.addShift(EVENING);
      await expect(
        agency.addShift({ ...EVENING, [field]: value }),
      ).rejects.toMatchObject(faultAt(field));
      await expect(
        editShift(agency, shift, { [field]: value }),
      ).rejects.toMatchObject(faultAt(field));
    },
  );

  it("takes only the agency's own forms", async ({ server, agency }) => {
    const own = await addForm(agency);
    const formIds = [own.id, (await addForm(await server.addAgency())).id];
    const shift = await agency.addShift({ formIds: [own.id, own.id] });

    expect(shift.formIds).toEqual([own.id]);
    await expect(agency.addShift({ formIds })).rejects.toMatchObject(
      faultAt('formIds'),
    );
    await expect(editShift(agency, shift, { formIds })).rejects.toMatchObject(
      faultAt('formIds'),
    );
  });

  it('takes a blank link or contact as none', async ({ agency }) => {
    const shift = await agency.addShift({
      whatsappLink: ' ',
      contactName: '',
      contactPhone: '',
    });
    expect(shift).toMatchObject({
      whatsappLink: null,
      contactName: null,
      contactPhone: null,
    });
  });
});

describe('editing', () => {
  it.for([
    [
      { callTime: '2151-07-13T18:00:00Z' },
      /19:00–23:00 \(was .* 18:00–23:00\)/,
    ],
    [{ venueName: 'Harbour Hall' }, /now Harbour Hall.*was The Lantern Rooms/],
    [{ venueLat: 51.6 }, /pin .* has moved/],
    [{ payRate: '14' }, /now £14.00 an hour \(was £12.21 an hour\)/],
  ] as const)(
    'tells booked talent and applicants of %j',
    async ([edit, words], { agency, talent }) => {
      const { shift, application } = await agency.addBooking(talent, EVENING);
      const applicant = await agency.addTalent();
      await applicant.apply(shift);
      const edited = await editShift(agency, shift, edit);

      expect(edited.updatedAt > shift.updatedAt).toBe(true);
      expect(await inboxOf(talent)).toMatchObject([
        { kind: 'booked' },
        {
          kind: 'shift_changed',
          shiftId: shift.id,
          recordId: application.id,
          body: expect.stringMatching(words),
        },
      ]);
      expect(await toldOf(applicant)).toEqual(['shift_changed']);
    },
  );

  it('tells nobody of other edits, or of the same values spelt differently', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent, EVENING);
    const same = shiftFields({
      ...EVENING,
      callTime: '2151-07-13T18:00:00+01:00',
      payRate: '12,21',
    });

    expect(await editShift(agency, shift, {})).toEqual(shift);
    expect(await editShift(agency, shift, same)).toEqual(shift);
    const edit = { reference: 'PO 7', minimumAge: 18, spots: 9 };
    expect(await editShift(agency, shift, { ...same, ...edit })).toMatchObject(
      edit,
    );
    expect(await inboxOf(talent)).toMatchObject([{ kind: 'booked' }]);
  });

  it.for([
    [{ endTime: inMinutes(900) }, false],
    [{ venueAddress: '1 Quay Street' }, false],
    [{ payRate: '9.00' }, false],
    [{ payRate: '15.00' }, true],
    [{ brief: 'Wear black' }, true],
  ] as const)(
    'after %j, a confirmation stands: %s',
    async ([edit, stands], { agency, talent }) => {
      const { shift, application } = await agency.addBooking(talent);
      await talent.call(endpoints.confirmBooking, { params: application });
      await editShift(agency, shift, edit);
      expect(await applicationsOf(talent)).toMatchObject([
        { confirmedAt: stands ? expect.any(String) : null },
      ]);
    },
  );

  it('fixes the rate once anyone has checked in, and still lets the times be corrected', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent);
    await talent.checkIn(shift);

    for (const edit of [{ payRate: '9.00' }, { payUnit: 'shift' }]) {
      await expect(editShift(agency, shift, edit)).rejects.toMatchObject({
        code: 'wrong_state',
      });
    }
    const corrected = { ...hoursAhead(-1), payRate: shift.payRate };
    expect(await editShift(agency, shift, corrected)).toMatchObject(corrected);
  });

  it('lets spots fall to the number booked, and no further', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent);
    await agency.book(await (await agency.addTalent()).apply(shift));

    await expect(editShift(agency, shift, { spots: 1 })).rejects.toMatchObject({
      code: 'wrong_state',
    });
    expect((await editShift(agency, shift, { spots: 2 })).status).toBe('full');
    expect((await editShift(agency, shift, { spots: 3 })).status).toBe('open');
  });
});

describe('cancelling', () => {
  it('cancels every active application, and tells each of those people once', async ({
    agency,
    talent,
  }) => {
    const { shift } = await agency.addBooking(talent);
    const [applicant, withdrawn] = await crewOf(agency, 2);
    await applicant.apply(shift);
    await withdrawn.call(endpoints.withdrawApplication, {
      params: await withdrawn.apply(shift),
    });

    const cancelled = await cancelShift(agency, shift);

    expect(cancelled).toMatchObject({ status: 'cancelled', filled: 0 });
    expect(await cancelShift(agency, shift)).toEqual(cancelled);
    for (const person of [talent, applicant]) {
      const told = (await inboxOf(person)).filter(
        ({ kind }) => kind === 'shift_cancelled',
      );
      expect(told).toMatchObject([{ shiftId: shift.id }]);
      expect(await applicationsOf(person)).toMatchObject([
        { status: 'cancelled' },
      ]);
    }
    expect(await applicationsOf(withdrawn)).toMatchObject([
      { status: 'withdrawn' },
    ]);
    expect(await inboxOf(withdrawn)).toEqual([]);
  });

  it('is final, and too late once a shift has ended', async ({ agency }) => {
    const cancelled = await cancelShift(agency, await agency.addShift());
    const ended = await agency.addShift(hoursAhead(-9));
    await expect(
      editShift(agency, cancelled, { spots: 9 }),
    ).rejects.toMatchObject({ code: 'shift_not_open' });
    await expect(cancelShift(agency, ended)).rejects.toMatchObject({
      code: 'shift_not_open',
    });
  });
});

it("hides one agency's shift from another and its talent", async ({
  server,
  agency,
  talent,
}) => {
  const shift = await (await server.addAgency()).addShift();
  for (const attempt of [
    () => reread(agency, shift),
    () => editShift(agency, shift, { spots: 9 }),
    () => cancelShift(agency, shift),
    () => talent.call(endpoints.getShift, { params: shift }),
    () => talent.apply(shift),
    () => talent.checkIn(shift),
    () => talent.checkOut(shift),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
  }
  expect((await talent.call(endpoints.listShifts)).items).toEqual([]);
});

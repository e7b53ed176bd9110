import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { editShift, hoursAhead } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { interleave, outcome } from '../../../test/races';

it('records when and where, and works out the distance itself', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  const [id, at] = [randomUUID(), inMinutes(-1)];
  const record = await talent.checkIn(shift, {
    id,
    at,
    lat: 51.5045,
    note: ' At the far gate ',
  });

  expect(record).toMatchObject({
    id,
    checkInAt: at,
    checkInLat: 51.5045,
    checkInDistanceM: 500,
    checkInNote: 'At the far gate',
    flagged: true,
    flagReasons: ['distance'],
    hours: null,
    syncState: 'synced',
  });
  expect((await talent.call(endpoints.listAttendance)).items).toEqual([record]);
});

it.for([
  [[], () => ({})],
  [['accuracy'], () => ({ accuracyM: 101 })],
  [['mock_location'], () => ({ mocked: true })],
  [['no_position'], () => ({ lat: null, lng: null, accuracyM: null })],
  [['clock'], () => ({ sentAt: inMinutes(20) })],
  [['distance', 'clock'], () => ({ lat: 0, lng: 0, at: inMinutes(20) })],
] as const)('flags %j', async ([flagReasons, fields], { agency, talent }) => {
  const { shift } = await agency.addBooking(talent);
  const record = await talent.checkIn(shift, fields());
  const flagged = flagReasons.length > 0;
  const list = async value =>
    (
      await agency.call(agencyEndpoints.listAttendance, {
        query: { flagged: String(value) },
      })
    ).items;

  expect(record).toMatchObject({ flagged, flagReasons });
  expect([await list(flagged), await list(!flagged)]).toEqual([[record], []]);
});

it('takes a replay days later at its own time, unflagged, and shows the delay', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, hoursAhead(-72));
  const record = await talent.checkIn(shift, { at: shift.callTime });

  expect(record).toMatchObject({ checkInAt: shift.callTime, flagged: false });
  expect(record.checkInReceivedAt > shift.endTime).toBe(true);
});

it("follows the agency's window and radius", async ({ agency, talent }) => {
  const { shift } = await agency.addBooking(talent, hoursAhead(2));
  expect(await outcome(talent.checkIn(shift))).toBe('outside_window');

  await agency.call(agencyEndpoints.editAgency, {
    body: { checkInWindowMin: 180, checkInRadiusM: 500 },
  });
  expect(await talent.checkIn(shift, { lat: 51.5045 })).toMatchObject({
    flagged: false,
  });
});

it('opens no window for a phone whose clock is put forward', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, hoursAhead(24));
  const ahead = { at: shift.callTime, sentAt: shift.callTime };
  await expect(talent.checkIn(shift, ahead)).rejects.toMatchObject({
    code: 'outside_window',
    cause: 'clock_ahead',
    reason: expect.stringContaining('Set its date and time'),
  });
  const kept = await agency.call(agencyEndpoints.listRefusedAttendance);
  expect(kept.items).toMatchObject([
    { at: shift.callTime, photoKey: expect.any(String) },
  ]);

  await editShift(agency, shift, hoursAhead(0.5));
  expect(await talent.checkIn(shift)).toMatchObject({ flagged: false });
});

it('answers a repeat with the first record, even if the shift has since moved', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  const first = await talent.checkIn(shift);
  await editShift(agency, shift, hoursAhead(3));

  expect(await talent.checkIn(shift, { lat: 0, photoKey: 'lost' })).toEqual(
    first,
  );
});

it.for([undefined, randomUUID()])(
  'makes one record of two sent at once, case %#',
  async (id, { server, agency, talent }) => {
    const { shift } = await agency.addBooking(talent);
    const send = () => talent.checkIn(shift, { id });

    expect(await interleave(server, 'attendance', [send, send])).toEqual([
      'accepted',
      'accepted',
    ]);
    expect((await talent.call(endpoints.listAttendance)).items).toHaveLength(1);
  },
);

it('keeps a refused attempt once, with a photo that the agency can open', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  const attempt = {
    at: inMinutes(0),
    lat: 51.5045,
    note: 'Nobody here',
    photoKey: (await talent.upload()).key,
  };
  await editShift(agency, shift, hoursAhead(30));

  expect(await outcome(talent.checkIn(shift, attempt))).toBe('outside_window');
  expect(await outcome(talent.checkIn(shift, attempt))).toBe('outside_window');
  expect(
    (await agency.call(agencyEndpoints.listRefusedAttendance)).items,
  ).toMatchObject([
    {
      ...attempt,
      kind: 'check_in',
      code: 'outside_window',
      distanceM: 500,
      talentId: talent.id,
    },
  ]);
  const photo = await agency.send(agencyEndpoints.getMedia, {
    params: { key: attempt.photoKey },
  });
  expect((await photo.blob()).type).toBe('image/jpeg');
  expect((await agency.call(agencyEndpoints.listAttendance)).items).toEqual([]);
});

it('needs a booking of their own', async ({ agency, talent }) => {
  const colleague = await agency.addTalent();
  const { shift } = await agency.addBooking(colleague);
  await colleague.checkIn(shift);
  await talent.apply(shift);
  expect(await outcome(talent.checkIn(shift))).toBe('not_booked');
});

it("needs a picture, and one of the caller's own", async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  const theirs = await (await agency.addTalent()).upload();
  const pdf = await talent.upload(Buffer.from('%PDF-1.4\n%%EOF\n'));

  for (const act of [talent.checkIn, talent.checkOut]) {
    expect(await outcome(act(shift, { photoKey: '' }))).toBe('invalid');
    expect(await outcome(act(shift, { photoKey: theirs.key }))).toBe(
      'unknown_media',
    );
    expect(await outcome(act(shift, { photoKey: pdf.key }))).toBe('wrong_type');
  }
});

it("does not pass off another shift's record as this check-in", async ({
  agency,
  talent,
}) => {
  const earlier = (await agency.addBooking(talent, hoursAhead(-30))).shift;
  const { id } = await talent.checkIn(earlier, { at: earlier.callTime });
  const { shift } = await agency.addBooking(talent);
  expect(await outcome(talent.checkIn(shift, { id }))).toBe('not_found');
});

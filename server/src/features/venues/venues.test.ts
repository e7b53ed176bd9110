import { randomUUID } from 'node:crypto';
import { agencyEndpoints } from '@callmark/contract';
import { expect } from 'vitest';
import {
  applicationsOf,
  editShift,
  hoursAhead,
  inboxOf,
  reread,
} from '../../../test/bookings';
import { addVenue } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { outcomeOf } from '../../../test/outcomes';

const pasted = mapLink => ({ lat: undefined, lng: undefined, mapLink });
const editVenue = (agency, { id }, body) =>
  agency.call(agencyEndpoints.editVenue, { params: { id }, body });
const changesToldTo = async person =>
  (await inboxOf(person)).filter(({ kind }) => kind === 'shift_changed');

it('takes a position from what is pasted, or says what to paste', async ({
  agency,
}) => {
  const venue = await addVenue(
    agency,
    pasted(
      'https://google.com/maps/place/A/@51.5,-0.2,17z/data=!3d51.6!4d-0.3',
    ),
  );
  expect(venue).toMatchObject({ lat: 51.6, lng: -0.3, checkInRadiusM: null });
  expect(
    await editVenue(agency, venue, { ...venue, mapLink: '40,4; -3,7' }),
  ).toMatchObject({ lat: 40.4, lng: -3.7 });

  for (const [text, advice] of [
    ['https://maps.app.goo.gl/Xy12', 'paste the full link'],
    ['SE1 7PB', 'Paste coordinates'],
    [undefined, 'Paste coordinates'],
  ]) {
    await expect(addVenue(agency, pasted(text))).rejects.toMatchObject({
      code: 'invalid',
      fields: { mapLink: expect.stringContaining(advice) },
    });
  }
});

it('saves a venue once, and refuses a stale edit', async ({ agency }) => {
  const fields = { id: randomUUID(), name: 'Harbour Hall' };
  const venue = await addVenue(agency, fields);
  expect(await addVenue(agency, fields)).toEqual(venue);
  const sameName = { name: ' harbour hall' };
  const edit = { address: '2 Dock Road', seen: venue.updatedAt };
  expect([
    await outcomeOf(addVenue(agency, sameName)),
    await outcomeOf(editVenue(agency, await addVenue(agency), sameName)),
    await outcomeOf(editVenue(agency, venue, edit)),
    await outcomeOf(editVenue(agency, venue, edit)),
  ]).toEqual(['duplicate', 'duplicate', 'ok', 'changed']);
});

it('makes a new address a change of terms on the shifts that have not ended', async ({
  agency,
  talent,
}) => {
  const venue = await addVenue(agency, { name: 'Harbour Hall' });
  const at = call => ({ venueId: venue.id, ...hoursAhead(call) });
  const worked = (await agency.addBooking(talent, at(-30))).shift;
  const { shift } = await agency.addBooking(talent, at(30));
  const applicant = await agency.addTalent();
  await applicant.apply(shift);

  await editVenue(agency, venue, { address: '9 Quay Street' });
  expect(await reread(agency, worked)).toEqual(worked);
  expect(await reread(agency, shift)).toMatchObject({
    venueId: venue.id,
    venueAddress: '9 Quay Street',
    termsVersion: 2,
  });
  for (const person of [talent, applicant]) {
    expect(await changesToldTo(person)).toMatchObject([
      {
        body: expect.stringContaining(
          '9 Quay Street (was Harbour Hall, 1 Dock',
        ),
      },
    ]);
    expect((await applicationsOf(person)).at(-1).agreedTerms).toMatchObject({
      venueAddress: '1 Dock Road',
    });
  }
});

it('passes a new radius on in silence, except to a shift with its own', async ({
  agency,
  talent,
}) => {
  const venue = await addVenue(agency, { checkInRadiusM: 500 });
  const { shift } = await agency.addBooking(talent, { venueId: venue.id });
  const own = await agency.addShift({ venueId: venue.id, checkInRadiusM: 50 });

  await editVenue(agency, venue, { checkInRadiusM: 900 });
  expect([
    await reread(agency, shift),
    await reread(agency, own),
  ]).toMatchObject([{ checkInRadiusM: 900, termsVersion: 1 }, own]);
  expect(await changesToldTo(talent)).toEqual([]);
});

it('moves a shift to another venue, and lets it go when its place is typed by hand', async ({
  agency,
}) => {
  const first = await addVenue(agency, { checkInRadiusM: 500 });
  const second = await addVenue(agency, { lat: 55, checkInRadiusM: 80 });
  const shift = await agency.addShift({ venueId: first.id });

  expect(await editShift(agency, shift, shift)).toEqual(shift);
  expect(
    await editShift(agency, shift, { ...shift, venueId: second.id }),
  ).toMatchObject({ venueName: second.name, venueLat: 55, checkInRadiusM: 80 });
  const typed = await editShift(agency, shift, { venueAddress: 'Gate B' });
  expect(typed).toMatchObject({ venueId: null, venueAddress: 'Gate B' });
  await editVenue(agency, second, { address: '9 Quay Street' });
  expect(await reread(agency, shift)).toEqual(typed);
});

import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints, LIMITS } from '@callmark/contract';
import { expect } from 'vitest';
import { hoursAhead, inboxOf, reread } from '../../../test/bookings';
import { addEvent, addVenue, publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { outcomeOf } from '../../../test/outcomes';
import { interleave } from '../../../test/races';

const NO_PLACE = {
  venueName: undefined,
  venueAddress: undefined,
  venueLat: undefined,
  venueLng: undefined,
};
const THREE_DAYS = [72, 24, 48].map(call => hoursAhead(call));
const event = { name: 'Harbour Festival', client: 'Port Trust' };

const stored = async agency => ({
  shifts: (await agency.call(agencyEndpoints.listShifts)).items.length,
  events: (await agency.call(agencyEndpoints.listEvents)).items.length,
});
const editEvent = (agency, { id }, body) =>
  agency.call(agencyEndpoints.editEvent, { params: { id }, body });

it("publishes at a saved venue, and shows talent the event's name alone", async ({
  agency,
  talent,
}) => {
  const venue = await addVenue(agency, { checkInRadiusM: 900 });
  const { id: eventId } = await addEvent(agency, event);
  const fields = {
    eventId,
    venueId: venue.id,
    breakMin: 30,
    minimumAge: 18,
    autoBook: true,
    reference: 'PO-7',
  };
  const shift = await agency.addShift({ ...fields, ...NO_PLACE });
  expect(shift).toMatchObject({
    ...fields,
    eventName: event.name,
    venueName: venue.name,
    venueAddress: '1 Dock Road',
    venueLat: 53.4,
    venueLng: -2.99,
    checkInRadiusM: 900,
  });
  expect(
    await agency.addShift({ venueId: venue.id, checkInRadiusM: 50 }),
  ).toMatchObject({ venueName: venue.name, checkInRadiusM: 50 });

  const seen = JSON.stringify(await talent.call(endpoints.sync));
  expect(seen).toContain(event.name);
  expect(seen).not.toMatch(/Port Trust|PO-7/);
  await expect(agency.addShift(NO_PLACE)).rejects.toMatchObject({
    fields: { venueName: 'This is required.' },
  });
});

it("names each reference that is not the agency's, and publishes nothing", async ({
  server,
  agency,
}) => {
  const other = await server.addAgency();
  const foreign = {
    venueId: (await addVenue(other)).id,
    formIds: [randomUUID()],
    qualificationIds: [randomUUID()],
  };
  const eventId = (await addEvent(other)).id;
  const fieldsOf = call => call.catch(({ fields }) => Object.keys(fields));

  expect(await fieldsOf(agency.addShift({ eventId }))).toEqual(['eventId']);
  expect(await fieldsOf(publishMany(agency, [{}, foreign], { event }))).toEqual(
    Object.keys(foreign).map(name => `shifts.1.${name}`),
  );
  const id = randomUUID();
  expect(await fieldsOf(publishMany(agency, [{ id }, { id }]))).toEqual([
    'shifts',
  ]);
  const theirs = { id: (await other.addShift()).id };
  expect(await outcomeOf(publishMany(agency, [{}, theirs]))).toBe('not_found');
  expect(await stored(agency)).toEqual({ shifts: 0, events: 0 });
});

it.for(['call', 'event', 'shifts'])(
  'publishes a batch once, in order, given an id on its %s',
  async (place, { agency }) => {
    const idIf = name => (place === name ? { id: randomUUID() } : {});
    const shifts = THREE_DAYS.map(times => ({ ...times, ...idIf('shifts') }));
    const fields = { ...idIf('call'), event: { ...event, ...idIf('event') } };
    const publish = () => publishMany(agency, shifts, fields);

    const [first, atOnce] = await Promise.all([publish(), publish()]);
    expect(first).toMatchObject(
      THREE_DAYS.map(times => ({ ...times, eventName: event.name })),
    );
    expect([atOnce, await publish()]).toEqual([first, first]);
    expect(await stored(agency)).toEqual({ shifts: 3, events: 1 });
  },
);

it('takes the largest batch, of shifts sent back whole', async ({ agency }) => {
  const model = { ...(await agency.addShift()), id: undefined };
  const batch = Array(LIMITS.shiftsAtOnce).fill(model);
  expect(await publishMany(agency, batch)).toHaveLength(batch.length);
});

it("syncs an event's new name without changing terms or telling anyone", async ({
  agency,
  talent,
}) => {
  const festival = await addEvent(agency, event);
  const { shift } = await agency.addBooking(talent, { eventId: festival.id });
  const { asOf } = await talent.call(endpoints.sync);
  const renaming = { name: 'Harbour Lights', seen: festival.updatedAt };

  expect(await editEvent(agency, festival, renaming)).toMatchObject({
    ...event,
    name: 'Harbour Lights',
  });
  const { shifts } = await talent.call(endpoints.sync, {
    query: { updatedSince: asOf },
  });
  expect(shifts.items).toMatchObject([
    { id: shift.id, eventName: 'Harbour Lights', termsVersion: 1 },
  ]);
  expect(await inboxOf(talent)).toMatchObject([{ kind: 'booked' }]);
  expect(await outcomeOf(editEvent(agency, festival, renaming))).toBe(
    'changed',
  );
});

it('renames a shift that is being published at that moment', async ({
  server,
  agency,
}) => {
  const festival = await addEvent(agency);
  const shift = { id: randomUUID(), eventId: festival.id };
  await interleave(server, 'audit_entries', [
    () => agency.addShift(shift),
    () => editEvent(agency, festival, { name: 'Harbour Lights' }),
  ]);
  expect((await reread(agency, shift)).eventName).toBe('Harbour Lights');
});

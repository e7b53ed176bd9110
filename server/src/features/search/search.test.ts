import { agencyEndpoints as api } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { addEvent, addVenue, publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { signInStaff } from '../../../test/staff';
import { bookDirectly, invite } from '../../../test/staffing';

const NOTHING = { people: [], events: [], shifts: [], venues: [] };

const find = (caller, search) => caller.call(api.search, { query: { search } });
const inDays = days => ({
  callTime: inMinutes(days * 1440),
  endTime: inMinutes(days * 1440 + 60),
});

it('finds each kind whatever the case and accents, and only for those who may see it', async ({
  server,
  agency,
}) => {
  const venue = await addVenue(agency, { name: 'Café Müller' });
  const [own, other] = [
    await addEvent(agency, { name: 'Müller wedding' }),
    await addEvent(agency, { name: 'Launch', client: 'MULLER & Co' }),
  ];
  const [shift] = await publishMany(agency, [
    { eventId: own.id, ...inDays(1) },
    { eventId: other.id, venueId: venue.id, ...inDays(2) },
  ]);
  const booked = await invite(agency, {
    firstName: 'Jonas',
    lastName: 'Müller',
  });
  await invite(agency, { firstName: 'Lena', lastName: 'Muller' });
  await bookDirectly(agency, booked, shift);

  expect(await find(agency, ' múLLer ')).toMatchObject({
    people: [{ firstName: 'Jonas' }, { firstName: 'Lena' }],
    events: [{ name: 'Launch' }, { id: own.id, firstCallTime: shift.callTime }],
    shifts: [{ id: shift.id }, { venueName: 'Café Müller' }],
    venues: [{ id: venue.id }],
  });
  const supervisor = await signInStaff(agency, 'supervisor', {
    eventIds: [own.id],
  });
  expect(await find(supervisor, 'muller')).toMatchObject({
    people: [{ id: booked.id }],
    events: [{ id: own.id }],
    shifts: [{ id: shift.id }],
    venues: [],
  });
  expect(await find(await server.addAgency(), 'muller')).toEqual(NOTHING);
  for (const search of ['', ' , ', '%', 'm_ller', '\\', 'muller nobody']) {
    expect(await find(agency, search), search).toEqual(NOTHING);
  }

  await agency.call(api.editEvent, {
    params: { id: own.id },
    body: { name: 'Schmidt wedding' },
  });
  expect((await find(agency, 'wedding schmidt')).shifts).toMatchObject([
    { id: shift.id },
  ]);
});

it('puts first the names that begin with the search, and the next shifts', async ({
  agency,
}) => {
  for (const name of [
    'Adeline Fox',
    'Aline Fox',
    'Bea Collins',
    'Caroline Fox',
    'Colin Fox',
    'Mei Lin',
    'Linda O’Hara',
  ]) {
    const [firstName, lastName] = name.split(' ');
    await invite(agency, { firstName, lastName });
  }
  const people = async search =>
    (await find(agency, search)).people.map(({ firstName }) => firstName);
  expect(await people('lin')).toEqual([
    'Linda',
    'Mei',
    'Adeline',
    'Aline',
    'Bea',
  ]);
  expect(await people('li')).toEqual(['Linda', 'Mei']);
  expect(await people("o'hara")).toEqual(['Linda']);

  await publishMany(
    agency,
    [-30, -9, -2, 3, 8, 20].map(days => ({
      title: `Gala ${days}`,
      ...inDays(days),
    })),
  );
  expect((await find(agency, 'gala')).shifts.map(({ title }) => title)).toEqual(
    ['Gala 3', 'Gala 8', 'Gala 20', 'Gala -2', 'Gala -9'],
  );
});

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { editShift, reread } from '../../../test/bookings';
import { publishMany } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { byId } from '../../../test/paperwork';

const namedBy = call =>
  call.then(
    () => 'nothing',
    ({ code, fields }) => `${code}: ${Object.keys(fields).sort()}`,
  );

it("names each field or parameter of an agency's call that it does not know", async ({
  agency,
  talent,
}) => {
  const shift = await agency.addShift();
  const field = { key: 'a', label: 'A', type: 'text', mandatory: true };
  const calls = [
    agency.addShift({ breakMins: 30, constructor: 1, spots: 0 }),
    editShift(agency, shift, { title: 'Gala', rate: '15.00' }),
    publishMany(agency, [{}, { gate: 'B' }], { event: { name: 'A', po: 1 } }),
    agency.call(agencyEndpoints.createForm, {
      body: { name: 'Debrief', fields: [field] },
    }),
    agency.call(agencyEndpoints.inviteTalent, {
      ...byId(talent),
      body: { silently: true },
    }),
    agency.call(agencyEndpoints.listShifts, { query: { state: 'open' } }),
    agency.call(agencyEndpoints.getAgency, { query: { expand: 'all' } }),
  ];
  expect(await Promise.all(calls.map(namedBy))).toEqual([
    'invalid: breakMins,constructor,spots',
    'invalid: rate',
    'invalid: event.po,shifts.1.gate',
    'invalid: fields.0.mandatory',
    'invalid: silently',
    'invalid: state',
    'invalid: expand',
  ]);
  expect(await reread(agency, shift)).toEqual(shift);
});

it('names at most a hundred', async ({ agency }) => {
  const names = Array.from({ length: 500 }, (_, index) => [`x${index}`, 1]);
  const { fields } = await agency
    .addShift({ ...Object.fromEntries(names), spots: 0 })
    .catch(refusal => refusal);
  expect(Object.keys(fields)).toHaveLength(100);
});

it('takes a record that is sent back whole', async ({ agency, talent }) => {
  const shift = await agency.addShift();
  const settings = await agency.call(agencyEndpoints.getAgency);
  expect(
    await Promise.all([
      editShift(agency, shift, { ...shift, title: 'Gala' }),
      agency.call(agencyEndpoints.editAgency, {
        body: { ...settings, name: 'Southlight' },
      }),
      agency.call(agencyEndpoints.editTalent, {
        ...byId(talent),
        body: { ...talent.session.profile, lastName: 'Reid' },
      }),
    ]),
  ).toMatchObject([
    { title: 'Gala' },
    { name: 'Southlight' },
    { lastName: 'Reid' },
  ]);
});

it('lets a later phone send what this server does not know', async ({
  server,
  talent,
}) => {
  const calls = [
    talent.call(endpoints.editProfile, { body: { pronouns: 'they' } }),
    talent.call(endpoints.sync, { query: { lists: 'all' } }),
    server.guest.call(endpoints.login, {
      body: { ...talent.login, device: 'ios' },
    }),
  ];
  expect(await Promise.all(calls.map(namedBy))).toEqual(
    calls.map(() => 'nothing'),
  );
});

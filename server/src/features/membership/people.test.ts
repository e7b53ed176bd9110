import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { unique } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import { outcomeOf, race } from '../../../test/outcomes';
import { byId } from '../../../test/paperwork';

const add = (agency, fields) =>
  agency.call(agencyEndpoints.addTalent, {
    body: { firstName: 'Sam', email: `${unique()}@example.test`, ...fields },
  });
const edit = (agency, person, body) =>
  agency.call(agencyEndpoints.editTalent, { ...byId(person), body });

it("keeps the agency's fields from the person, and the person's alerts from the agency", async ({
  agency,
}) => {
  const fields = { payrollRef: 'P-1', weeklyHoursLimit: 20, roles: ['Bar'] };
  const talent = await agency.addTalent({ ...fields, lastName: undefined });
  await talent.call(endpoints.editProfile, {
    body: { newShiftAlerts: true, weeklyHoursLimit: null, payrollRef: 'P-2' },
  });
  await edit(agency, talent, {
    newShiftAlerts: false,
    roles: ['bar', ' Bar ', 'Chef'],
  });
  expect(
    await agency.call(agencyEndpoints.getTalent, byId(talent)),
  ).toMatchObject({
    lastName: '',
    payrollRef: 'P-1',
    weeklyHoursLimit: '20.00',
    roles: ['Bar', 'Chef'],
    newShiftAlerts: true,
  });

  await edit(agency, talent, { weeklyHoursLimit: '37,5' });
  const { items } = await agency.call(agencyEndpoints.listAudit);
  expect(items[0].changes).toEqual({
    weeklyHoursLimit: { from: '20.00', to: '37.50' },
  });
});

it('gives a payroll reference to one person in an agency', async ({
  server,
  agency,
}) => {
  expect(await race(4, () => add(agency, { payrollRef: 'AB-1' }))).toEqual({
    ok: 1,
    duplicate: 3,
  });
  await add(await server.addAgency(), { payrollRef: 'AB-1' });
  await add(agency, { payrollRef: '' });
  const person = await add(agency, { payrollRef: ' ' });
  await expect(
    edit(agency, person, { payrollRef: ' ab-1' }),
  ).rejects.toMatchObject({
    cause: 'payroll_ref_taken',
    fields: { payrollRef: 'This is already in use.' },
  });
});

it('refuses an edit of a person, or of the settings, that was made on an older version', async ({
  agency,
}) => {
  const person = await add(agency);
  const settings = {
    phone: '020 7946 0000',
    email: 'office@example.test',
    country: 'GB',
    restHours: 12,
    maxDayHours: 13,
    payRecordYears: 4,
  };
  const edits = [
    () => edit(agency, person, { lastName: 'Reid', seen: person.updatedAt }),
    () =>
      agency.call(agencyEndpoints.editAgency, {
        body: { ...settings, seen: agency.updatedAt },
      }),
  ];
  for (const call of edits) {
    expect(await race(3, call)).toEqual({ ok: 1, changed: 2 });
  }
  expect(await outcomeOf(edit(agency, person, {}))).toBe('ok');
  expect((await agency.addTalent()).session.agency).toMatchObject(settings);
});

it('finds people by any words of their name, email or payroll reference', async ({
  server,
  agency,
}) => {
  await add(await server.addAgency(), { firstName: 'Jose' });
  for (const [firstName, lastName, fields] of [
    ['José', 'Núñez-Peña'],
    ['Łukasz', 'Strauß', { payrollRef: 'PR_0042' }],
    ['Siobhán', 'O’Brien', { email: 'shiv@mail.test' }],
    ['Søren', 'Nguyễn'],
  ]) {
    await add(agency, { firstName, lastName, ...fields });
  }
  const expected = {
    jose: 'José',
    'JOSE\u0301': 'José',
    ' pena,\u00a0josé ': 'José',
    'lukasz strauss': 'Łukasz',
    pr_004: 'Łukasz',
    _: 'Łukasz',
    "o'brien": 'Siobhán',
    obrien: 'Siobhán',
    'SHIV@': 'Siobhán',
    'soren nguyen': 'Søren',
    'jose nguyen': '',
    '%': '',
    '\\': '',
    '': 'Søren,Siobhán,Łukasz,José',
  };
  const actual = {};
  for (const search of Object.keys(expected)) {
    const { items } = await agency.call(agencyEndpoints.listTalent, {
      query: { search },
    });
    actual[search] = items.map(({ firstName }) => firstName).join();
  }
  expect(actual).toEqual(expected);
});

it('audits a changed date of birth, whoever changes it, without the date', async ({
  agency,
  talent,
}) => {
  for (const dateOfBirth of ['2010-05-01', '2010-05-01', '2000-05-01']) {
    await talent.call(endpoints.editProfile, { body: { dateOfBirth } });
  }
  await edit(agency, talent, { dateOfBirth: '2010-05-01' });

  const { items } = await agency.call(agencyEndpoints.listAudit, {
    query: { action: 'talent.birth_date_changed' },
  });
  expect(items.map(({ actor, changes }) => [actor, changes])).toEqual([
    ['agency', {}],
    ['talent', {}],
  ]);
});

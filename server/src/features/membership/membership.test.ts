import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { actAsTalent } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import { outcomeOf, race } from '../../../test/outcomes';
import { addPeople } from './invitations';

const SAM = { firstName: 'Sam', lastName: 'Reid', email: 'sam@example.test' };

const add = (agency, body) => agency.call(agencyEndpoints.addTalent, { body });
const act = (agency, action, { id }, body?) =>
  agency.call(agencyEndpoints[action], { params: { id }, body });
const accept = (server, { email, inviteCode }) =>
  server.guest.call(endpoints.setPassword, {
    body: { email, code: inviteCode, password: randomUUID() },
  });

it('refuses a date of birth in the future, whoever gives it', async ({
  agency,
  talent,
}) => {
  const body = { dateOfBirth: '2199-03-01' };
  for (const call of [
    () => talent.call(endpoints.editProfile, { body }),
    () =>
      agency.call(agencyEndpoints.editTalent, {
        params: { id: talent.id },
        body,
      }),
    () => agency.call(agencyEndpoints.addTalent, { body: { ...SAM, ...body } }),
  ]) {
    await expect(call()).rejects.toMatchObject({
      code: 'invalid',
      fields: { dateOfBirth: 'The date cannot be in the future.' },
    });
  }
});

it("lets talent edit their details, but not what is the agency's to set", async ({
  talent,
}) => {
  const changes = {
    lastName: "O'Neill",
    phone: '+44 7700 900123',
    dateOfBirth: '1999-03-01',
    language: 'es',
  };
  await talent.call(endpoints.editProfile, {
    body: { ...changes, email: SAM.email, bankLast4: '1234', status: 'erased' },
  });
  await talent.call(endpoints.editProfile, { body: {} });
  expect(await talent.call(endpoints.getProfile)).toEqual({
    ...talent.session.profile,
    ...changes,
    languageChosen: true,
    updatedAt: expect.any(String),
  });
});

it('shows the agency who asked for deletion, and when they first did', async ({
  agency,
  talent,
}) => {
  await agency.addTalent();
  const { deletionRequestedAt } = await talent.call(endpoints.requestDeletion);
  await talent.call(endpoints.requestDeletion);
  const asked = await agency.call(agencyEndpoints.listTalent, {
    query: { deletionRequested: 'true' },
  });
  expect(asked.items).toMatchObject([{ id: talent.id, deletionRequestedAt }]);
});

it('adds a person once for an id, and answers a repeat with a working code', async ({
  server,
  agency,
}) => {
  const body = { ...SAM, id: randomUUID() };
  expect(await race(3, () => add(agency, body))).toEqual({ ok: 3 });
  expect((await accept(server, await add(agency, body))).profile.id).toBe(
    body.id,
  );
  expect(await add(agency, body)).not.toHaveProperty('inviteCode');
  expect((await agency.call(agencyEndpoints.listTalent)).items).toHaveLength(1);
  expect(await outcomeOf(add(await server.addAgency(), body))).toBe(
    'not_found',
  );
});

it('gives an email to one current person at an agency', async ({
  agency,
  talent,
}) => {
  const sam = await add(agency, SAM);
  expect(
    await outcomeOf(add(agency, { ...SAM, email: ' Sam@Example.test' })),
  ).toBe('email_taken');
  expect(
    await outcomeOf(act(agency, 'editTalent', talent, { email: SAM.email })),
  ).toBe('email_taken');

  await act(agency, 'deactivateTalent', sam);
  await act(agency, 'editTalent', talent, { email: SAM.email });
  expect(await outcomeOf(act(agency, 'inviteTalent', sam))).toBe('email_taken');
});

it('ends the password, sessions and earlier codes with a new invitation', async ({
  server,
  agency,
  talent,
}) => {
  const earlier = await act(agency, 'inviteTalent', talent);
  const latest = await act(agency, 'inviteTalent', talent);
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe(
    'unauthenticated',
  );
  expect(
    await outcomeOf(server.guest.call(endpoints.login, { body: talent.login })),
  ).toBe('bad_credentials');
  expect(await outcomeOf(accept(server, earlier))).toBe('bad_credentials');
  expect(await outcomeOf(accept(server, latest))).toBe('ok');
});

it('tells a deactivated person and their phone that the account is closed, until they are invited again', async ({
  server,
  agency,
  talent,
}) => {
  await act(agency, 'deactivateTalent', talent);
  expect(
    await server.guest.call(endpoints.login, { body: talent.login }),
  ).toEqual({
    agency: null,
    profile: null,
    closed: { talentId: talent.id, agencyName: agency.name },
  });
  const refresh = () =>
    talent.call(endpoints.refresh, { body: talent.session });
  await expect(refresh()).rejects.toMatchObject({
    status: 401,
    cause: 'account_closed',
  });

  const { profile } = await accept(
    server,
    await act(agency, 'inviteTalent', talent),
  );
  expect(profile).toMatchObject({ id: talent.id, status: 'active' });
  await expect(refresh()).rejects.toMatchObject({ cause: 'unauthenticated' });
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe(
    'unauthenticated',
  );
});

it('takes a leaver on again as the same person, with their history', async ({
  server,
  agency,
}) => {
  const leaver = await agency.addTalent({
    ...SAM,
    language: 'es',
    payrollRef: 'P-7',
  });
  const expense = await leaver.addExpense();
  await act(agency, 'deactivateTalent', leaver);

  const body = { ...SAM, lastName: 'Reid-Vidal', id: randomUUID() };
  expect(await race(3, () => add(agency, body))).toEqual({ ok: 3 });
  const returned = actAsTalent(
    server.url,
    await accept(server, await add(agency, body)),
  );
  expect(await returned.call(endpoints.exportData)).toMatchObject({
    profile: {
      id: leaver.id,
      lastName: 'Reid-Vidal',
      language: 'es',
      payrollRef: 'P-7',
    },
    expenses: [{ id: expense.id }],
  });
  expect((await agency.call(agencyEndpoints.listTalent)).items).toHaveLength(1);

  // A late repeat of either call that added them lets nobody back in.
  await act(agency, 'deactivateTalent', leaver);
  for (const id of [body.id, leaver.id]) {
    expect((await add(agency, { ...body, id })).status).toBe('deactivated');
  }
});

it('takes a person with one name', async ({ server, agency }) => {
  const person = await add(agency, { firstName: 'Suharto', email: SAM.email });
  expect((await accept(server, person)).profile).toMatchObject({
    firstName: 'Suharto',
    lastName: '',
  });
});

it("keeps a person's language whatever their phone's, and says whether anybody chose it", async ({
  server,
  agency,
  talent,
}) => {
  const spanish = await agency.addTalent({ language: 'es' });
  const signIn = async ({ login }, language) =>
    (
      await server.guest.call(endpoints.login, {
        body: login,
        headers: { 'accept-language': language },
      })
    ).profile;
  expect(await signIn(spanish, 'en')).toMatchObject({
    language: 'es',
    languageChosen: true,
  });
  expect(await signIn(talent, 'es')).toMatchObject({
    language: 'en',
    languageChosen: false,
  });
});

it('ends an unused invitation on deactivation', async ({ server, agency }) => {
  const sam = await add(agency, SAM);
  await act(agency, 'deactivateTalent', sam);
  expect(await outcomeOf(accept(server, sam))).toBe('bad_credentials');
});

it("frees a deactivated person's future spots", async ({ agency, talent }) => {
  const { shift } = await agency.addBooking(talent, { spots: 1 });
  await act(agency, 'deactivateTalent', talent);
  expect(await act(agency, 'getShift', shift)).toMatchObject({
    filled: 0,
    status: 'open',
  });
});

it('invites thousands in one call, or none if an email is taken', async ({
  server,
  agency,
}) => {
  const people = Array.from({ length: 2500 }, (_, index) => ({
    ...SAM,
    email: `sam-${index}@example.test`,
  }));
  const addAll = all =>
    server.context.db.transaction(tx =>
      addPeople(tx, agency.id, all, 'by_hand'),
    );
  await add(agency, SAM);
  await expect(addAll([...people, SAM])).rejects.toMatchObject({
    cause: 'email_taken',
  });
  const added = await addAll(people);
  expect(added).toHaveLength(2500);
  expect((await accept(server, added.at(-1))).profile.email).toBe(
    'sam-2499@example.test',
  );
});

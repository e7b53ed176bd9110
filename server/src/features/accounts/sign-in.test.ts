import { agencyEndpoints, endpoints } from '@callmark/contract';
import { hash } from '@node-rs/argon2';
import { expect, onTestFinished } from 'vitest';
import { unique } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import { startTestServer } from '../../../test/harness';
import { outcomeOf, race } from '../../../test/outcomes';
import { sweep } from '../housekeeping/sweep';
import { talent as talentTable } from '../talent/tables';
import { rateLimits } from './tables';

const signIn = (server, body) => server.guest.call(endpoints.login, { body });
const guess = (server, { email }) =>
  signIn(server, { email, password: unique() });

it('reads an email as people type it', async ({ server, talent }) => {
  const email = `  ${talent.login.email.toUpperCase()} `;
  const { profile } = await signIn(server, { ...talent.login, email });
  expect(profile.id).toBe(talent.id);
});

it.for([
  ['ana@peña.example', 'ANA@PEÑA.example'.normalize('NFD')],
  ['eva@peña.example', 'eva@xn--pea-8ma.example'],
  ['leo@xn--pea-8ma.example', 'leo@peña.example'],
  ['r&d@example.test', 'R&D@example.test'],
])(
  'takes the email %s, and knows %s as the same',
  async ([email, typed], { server, agency }) => {
    const { id, login } = await agency.addTalent({ email });
    expect(
      (await signIn(server, { ...login, email: typed })).profile,
    ).toMatchObject({ id, email });
    expect(await outcomeOf(agency.addTalent({ email: typed }))).toBe(
      'email_taken',
    );
  },
);

it.for([
  ['NFC', 'NFD'],
  ['NFD', 'NFC'],
])(
  'takes a password with accents that was set as %s and is typed as %s',
  async ([set, typed], { server, agency }) => {
    const words = 'mañana será otro día';
    const { login } = await agency.addTalent({}, words.normalize(set));
    const password = words.normalize(typed);
    expect(await outcomeOf(signIn(server, { ...login, password }))).toBe('ok');
  },
);

it('answers a wrong password and an unknown email alike, up to the limit', async ({
  server,
  talent,
}) => {
  for (const login of [talent.login, { email: `${unique()}@example.test` }]) {
    await expect(guess(server, login)).rejects.toMatchObject({
      status: 401,
      reason: 'That email and password do not match.',
    });
    expect(await race(11, () => guess(server, login))).toEqual({
      bad_credentials: 9,
      too_many: 2,
    });
  }
});

it('allows ten wrong passwords across servers, until a quarter of an hour has passed', async ({
  server,
  talent,
}) => {
  const second = await startTestServer({ env: server.shared });
  onTestFinished(second.close);
  expect(
    await race(24, index => guess(index % 2 ? server : second, talent.login)),
  ).toEqual({ bad_credentials: 10, too_many: 14 });

  const refused = await second.guest.send(endpoints.login, {
    body: talent.login,
  });
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toSatisfy(
    seconds => seconds > 800 && seconds <= 900,
  );

  const { db } = server.context;
  await db.update(rateLimits).set({ expire: Date.now() });
  expect(await outcomeOf(signIn(server, talent.login))).toBe('ok');
  await sweep.run(server.context);
  expect(await db.$count(rateLimits)).toBe(1);
});

it('counts no right password, and lets none clear the count', async ({
  server,
  talent,
}) => {
  await race(9, () => guess(server, talent.login));
  expect(await race(12, () => signIn(server, talent.login))).toEqual({
    ok: 12,
  });
  expect(await race(2, () => guess(server, talent.login))).toEqual({
    bad_credentials: 1,
    too_many: 1,
  });
});

it("gives a reset account ten fresh guesses, and the email's other accounts none", async ({
  server,
  agency,
  talent,
}) => {
  const { email } = talent.login;
  const elsewhere = await (await server.addAgency()).addTalent({ email });
  await race(10, () => guess(server, talent.login));
  const { inviteCode: code } = await agency.call(agencyEndpoints.inviteTalent, {
    params: { id: talent.id },
  });
  const login = { email, password: 'a brand new password' };
  await server.guest.call(endpoints.setPassword, { body: { ...login, code } });

  expect(await outcomeOf(signIn(server, login))).toBe('ok');
  expect(await outcomeOf(signIn(server, elsewhere.login))).not.toBe('ok');
  expect(await race(10, () => guess(server, login))).toEqual({
    bad_credentials: 9,
    too_many: 1,
  });
  expect(await outcomeOf(signIn(server, login))).toBe('too_many');
});

it('takes a change of password again when its reply was lost', async ({
  server,
  talent,
}) => {
  const { email, password: current } = talent.login;
  const body = { current, password: 'a longer, better one' };
  await talent.call(endpoints.changePassword, { body });
  await talent.call(endpoints.changePassword, { body });
  expect(
    await outcomeOf(signIn(server, { email, password: body.password })),
  ).toBe('ok');
});

it('counts guesses at the current password too', async ({ talent }) => {
  const body = { current: 'a guess', password: 'long enough to pass' };
  expect(
    await race(12, () => talent.call(endpoints.changePassword, { body })),
  ).toEqual({ invalid: 10, too_many: 2 });
});

it('allows an account ten new passwords in a quarter of an hour', async ({
  talent,
}) => {
  const { password } = talent.login;
  const change = () =>
    talent.call(endpoints.changePassword, {
      body: { current: password, password },
    });
  for (let count = 1; count < 10; count++) {
    await change();
  }
  expect(await outcomeOf(change())).toBe('too_many');
});

it('lets 200 crew in from one address, a quarter of them after a slip', async ({
  server,
  agency,
}) => {
  const password = unique();
  const passwordHash = await hash(password);
  const crew = Array.from({ length: 200 }, (_, index) => ({
    agencyId: agency.id,
    firstName: 'Crew',
    lastName: String(index),
    email: `crew-${index}@example.test`,
    status: 'active' as const,
    passwordHash,
  }));
  await server.context.db.insert(talentTable).values(crew);
  expect(await race(50, index => guess(server, crew[index]))).toEqual({
    bad_credentials: 50,
  });
  expect(
    await race(200, index =>
      signIn(server, { email: crew[index].email, password }),
    ),
  ).toEqual({ ok: 200 });
});

it('opens the account whose password it is, when an email has two', async ({
  server,
  talent,
}) => {
  const elsewhere = await (
    await server.addAgency()
  ).addTalent({ email: talent.login.email });
  for (const account of [talent, elsewhere]) {
    expect((await signIn(server, account.login)).profile.id).toBe(account.id);
  }
});

it('asks which agency when a password opens two, unless one has ended', async ({
  server,
  agency,
  talent,
}) => {
  const other = await server.addAgency({ name: 'Harbour Crew' });
  const { login } = talent;
  const { id } = await other.addTalent({ email: login.email }, login.password);
  await expect(signIn(server, login)).rejects.toMatchObject({
    code: 'choose_agency',
    agencies: expect.arrayContaining(
      [agency, other].map(({ slug, name }) => ({ slug, name })),
    ),
  });
  expect(
    (await signIn(server, { ...login, agency: other.slug })).profile.id,
  ).toBe(id);

  await other.call(agencyEndpoints.deactivateTalent, { params: { id } });
  expect((await signIn(server, login)).profile.id).toBe(talent.id);
});

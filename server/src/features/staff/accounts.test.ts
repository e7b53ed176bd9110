import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints, staffEndpoints } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';
import { unique } from '../../../test/actors';
import { createClient } from '../../../test/client';
import { dumpDatabase } from '../../../test/dump';
import { it } from '../../../test/fixtures';
import { freePort, startTestServer } from '../../../test/harness';
import { loseKeys } from '../../../test/keys';
import { causeOrOk, outcomeOf, race } from '../../../test/outcomes';
import { interleave } from '../../../test/races';
import {
  actAsStaff,
  authenticatorCode,
  signInStaff,
} from '../../../test/staff';
import { issueCodes } from '../accounts/codes';
import { staffSessions } from './tables';

const NEW_PASSWORD = 'a brand new password';

const act = (caller, action, { id }, body?) =>
  caller.call(agencyEndpoints[action], { params: { id }, body });
const login = (server, body) =>
  server.guest.call(staffEndpoints.login, { body });
const secondSession = async (server, member) =>
  actAsStaff(
    server.url,
    await server.guest.send(staffEndpoints.login, { body: member.login }),
  );
const tryCall = member => causeOrOk(member.call(agencyEndpoints.getAgency));

describe('a session', () => {
  it('is a strict cookie that no script can read, and that signing out ends', async ({
    server,
    agency,
  }) => {
    const booker = await signInStaff(agency, 'booker');
    const answer = await server.guest.send(staffEndpoints.login, {
      body: booker.login,
    });
    expect(answer.headers.get('set-cookie')).toMatch(
      /^callmark_staff=cms_\S+; Max-Age=1209600; Path=\/; Expires=[^;]+; HttpOnly; SameSite=Strict$/,
    );
    const other = await actAsStaff(server.url, answer);
    expect(await other.call(staffEndpoints.getMe)).toEqual(other.account);
    expect(other.account).toMatchObject({
      staff: { id: booker.id, role: 'booker', status: 'active' },
      agency: { id: agency.id },
      mustAddAuthenticator: false,
    });

    expect(await race(2, () => other.call(staffEndpoints.logout))).toEqual({
      ok: 2,
    });
    expect(await tryCall(other)).toBe('unauthenticated');
    expect(await tryCall(booker)).toBe('ok');
  });

  it('is Secure off loopback', async ({ server, agency }) => {
    const { login: body } = await signInStaff(agency, 'booker');
    const PORT = String(await freePort());
    const proxied = await startTestServer({
      env: { ...server.shared, PORT, PUBLIC_URL: 'https://crew.example.test' },
    });
    onTestFinished(proxied.close);
    const answer = await createClient(`http://127.0.0.1:${PORT}`).send(
      staffEndpoints.login,
      { body },
    );
    expect(answer.headers.get('set-cookie')).toMatch(
      /^__Host-callmark_staff=.*; HttpOnly; Secure; SameSite=Strict$/,
    );
  });

  it("writes only from the server's own origin", async ({ server, agency }) => {
    const owner = await signInStaff(agency, 'owner');
    const { cookie } = owner.headers;
    const { call } = server.guest;
    for (const origin of [null, 'null', `${server.url}0`]) {
      const headers = { cookie, ...(origin && { origin }) };
      for (const write of [
        agencyEndpoints.editAgency,
        staffEndpoints.editMe,
        staffEndpoints.logout,
      ]) {
        expect(await causeOrOk(call(write, { headers }))).toBe('wrong_origin');
      }
      expect(
        await causeOrOk(call(agencyEndpoints.getAgency, { headers })),
      ).toBe('ok');
    }
    const fromElsewhere = { body: owner.login, headers: { origin: 'null' } };
    expect(await causeOrOk(call(staffEndpoints.login, fromElsewhere))).toBe(
      'wrong_origin',
    );
  });

  it('ends after 14 days', async ({ server, agency }) => {
    const booker = await signInStaff(agency, 'booker');
    for (const [days, outcome] of [
      [13, 'ok'],
      [1, 'unauthenticated'],
    ]) {
      await server.context.db
        .update(staffSessions)
        .set({ expiresAt: sql`expires_at - make_interval(days => ${days})` })
        .where(eq(staffSessions.staffId, booker.id));
      expect(await tryCall(booker)).toBe(outcome);
    }
  });

  it('follows a new role and a deactivation at once', async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'booker');
    const readPay = () => causeOrOk(member.call(agencyEndpoints.listPayments));
    expect(await readPay()).toBe('forbidden');
    await act(agency, 'editStaff', member, { role: 'payroll' });
    expect(await readPay()).toBe('ok');
    await act(agency, 'deactivateStaff', member);
    expect(await readPay()).toBe('unauthenticated');
    expect(await causeOrOk(login(server, member.login))).toBe('account_closed');
  });

  it('outlives its own change of password, which ends the others', async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'supervisor');
    const other = await secondSession(server, member);
    await member.call(staffEndpoints.changePassword, {
      body: { current: member.login.password, password: NEW_PASSWORD },
    });
    expect(await tryCall(member)).toBe('ok');
    expect(await tryCall(other)).toBe('unauthenticated');
    expect(await causeOrOk(login(server, member.login))).toBe(
      'bad_credentials',
    );
  });
});

describe('an account', () => {
  it("shares no password, code or limit with the same email's talent account", async ({
    server,
    agency,
    talent,
  }) => {
    const { email } = talent.login;
    const member = await signInStaff(agency, 'owner', { email });
    const asTalent = (endpoint, body) =>
      outcomeOf(server.guest.call(endpoint, { body }));
    expect(await asTalent(endpoints.login, member.login)).toBe(
      'bad_credentials',
    );
    expect(await race(11, () => login(server, talent.login))).toEqual({
      bad_credentials: 10,
      too_many: 1,
    });
    expect(await asTalent(endpoints.login, talent.login)).toBe('ok');

    const { inviteCode: code } = await act(agency, 'inviteTalent', talent);
    const body = { email, code, password: NEW_PASSWORD };
    expect(
      await causeOrOk(server.guest.call(staffEndpoints.setPassword, { body })),
    ).toBe('bad_code');
  });

  it('is added once for an id and once for an email', async ({ agency }) => {
    const body = { name: 'Ravi', email: 'ravi@example.test', role: 'booker' };
    const add = fields =>
      agency.call(agencyEndpoints.addStaff, { body: { ...body, ...fields } });
    const id = randomUUID();
    expect(await race(3, () => add({ id }))).toEqual({ ok: 3 });
    expect(await causeOrOk(add({ email: ' Ravi@Example.test' }))).toBe(
      'email_taken',
    );
    await act(agency, 'deactivateStaff', { id });
    expect(await causeOrOk(add({}))).toBe('email_of_former_staff');
    expect((await agency.call(agencyEndpoints.listStaff)).items).toMatchObject([
      { id, status: 'deactivated' },
    ]);
  });

  it("is out of another agency's reach, and refuses a stale edit or a strange event", async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'supervisor');
    const outsider = await signInStaff(await server.addAgency(), 'owner');
    for (const action of ['editStaff', 'inviteStaff', 'deactivateStaff']) {
      expect(await causeOrOk(act(outsider, action, member))).toBe('not_found');
    }
    await member.call(staffEndpoints.editMe, { body: { language: 'es' } });
    const seen = member.account.staff.updatedAt;
    expect(await causeOrOk(act(agency, 'editStaff', member, { seen }))).toBe(
      'changed',
    );
    await expect(
      act(agency, 'editStaff', member, { eventIds: [randomUUID()] }),
    ).rejects.toMatchObject({ fields: { eventIds: expect.any(String) } });
  });
});

describe('the last owner', () => {
  it('stays until another has accepted their invitation', async ({
    agency,
  }) => {
    const owner = await signInStaff(agency, 'owner');
    await agency.call(agencyEndpoints.addStaff, {
      body: { name: 'Ravi', email: `${unique()}@example.test`, role: 'owner' },
    });
    expect(await causeOrOk(act(agency, 'deactivateStaff', owner))).toBe(
      'last_owner',
    );
    const stepDown = () => act(owner, 'editStaff', owner, { role: 'booker' });
    expect(await causeOrOk(stepDown())).toBe('last_owner');
    await signInStaff(agency, 'owner');
    expect(await causeOrOk(stepDown())).toBe('ok');
  });

  it('survives two owners who remove each other at once', async ({
    server,
    agency,
  }) => {
    const first = await signInStaff(agency, 'owner');
    const second = await signInStaff(agency, 'owner');
    expect(
      await interleave(server, 'staff', [
        () => act(first, 'deactivateStaff', second),
        () => act(second, 'editStaff', first, { role: 'payroll' }),
      ]),
    ).toEqual(['deactivated', 'wrong_state']);
  });
});

describe('an authenticator', () => {
  async function addAuthenticator(member) {
    const { secret } = await member.call(staffEndpoints.startAuthenticator);
    const first = authenticatorCode(secret);
    await member.call(staffEndpoints.confirmAuthenticator, {
      body: { totp: first },
    });
    return { first, next: authenticatorCode(secret, 1), secret };
  }

  it('counts only once it is confirmed, which ends other sessions', async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'payroll');
    const start = () => member.call(staffEndpoints.startAuthenticator);
    const confirm = totp =>
      member.call(staffEndpoints.confirmAuthenticator, { body: { totp } });
    const { secret, uri } = await start();
    expect(await start()).toEqual({ secret, uri });
    expect(new URL(uri).searchParams.get('secret')).toBe(secret);
    await expect(confirm(authenticatorCode(secret, 9))).rejects.toMatchObject({
      status: 400,
      fields: { totp: expect.stringContaining('That code is wrong') },
    });
    const other = await secondSession(server, member);

    const typed = authenticatorCode(secret).replace(/^.../, '$& ');
    expect((await confirm(typed)).staff.hasAuthenticator).toBe(true);
    expect(await causeOrOk(confirm(typed))).toBe('ok');
    expect(await tryCall(other)).toBe('unauthenticated');
    expect(await causeOrOk(start())).toBe('authenticator_exists');
  });

  it('is asked for after the password, and takes each code once', async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'payroll');
    const { first, next } = await addAuthenticator(member);
    const signIn = fields => login(server, { ...member.login, ...fields });
    expect(await causeOrOk(signIn({ password: 'a slip', totp: next }))).toBe(
      'bad_credentials',
    );
    expect(await causeOrOk(signIn({}))).toBe('totp_required');
    expect(await causeOrOk(signIn({ totp: first }))).toBe('bad_totp');
    expect(await race(4, () => signIn({ totp: next }))).toEqual({
      ok: 1,
      bad_credentials: 3,
    });
  });

  it('is in no dump, and lets nobody past when its key is lost, until they are invited again', async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'payroll');
    const { secret, next } = await addAuthenticator(member);
    expect(JSON.stringify(await dumpDatabase(server))).not.toContain(secret);

    onTestFinished(await loseKeys(server.shared.MEDIA_DIR));
    expect(
      await causeOrOk(login(server, { ...member.login, totp: next })),
    ).toBe('authenticator_unreadable');
    const { inviteCode: code } = await act(agency, 'inviteStaff', member);
    const { staff } = await server.guest.call(staffEndpoints.setPassword, {
      body: { email: member.login.email, code, password: NEW_PASSWORD },
    });
    expect(staff.hasAuthenticator).toBe(false);
  });

  it('guards a password reset, which does not clear its count of wrong codes', async ({
    server,
    agency,
  }) => {
    const member = await signInStaff(agency, 'owner');
    const { secret, first, next } = await addAuthenticator(member);
    const { email } = member.login;
    const [{ code }] = await issueCodes(
      server.context.db,
      'staff',
      [member.account.staff],
      'reset',
    );
    const reset = totp =>
      server.guest.call(staffEndpoints.setPassword, {
        body: { email, code, totp, password: NEW_PASSWORD },
      });
    expect(await causeOrOk(reset(undefined))).toBe('totp_required');
    expect(await race(9, () => reset(first))).toEqual({ bad_credentials: 9 });
    expect(await tryCall(member)).toBe('ok');

    expect((await reset(next)).staff.hasAuthenticator).toBe(true);
    const totp = authenticatorCode(secret, 9);
    expect(
      await race(2, () =>
        login(server, { email, totp, password: NEW_PASSWORD }),
      ),
    ).toEqual({ bad_credentials: 1, too_many: 1 });
  });

  it('can be required by an owner, and removed only with the password', async ({
    agency,
  }) => {
    const member = await signInStaff(agency, 'booker');
    await agency.call(agencyEndpoints.editAgency, {
      body: { requireAuthenticator: true },
    });
    expect(await tryCall(member)).toBe('authenticator_required');
    expect(await tryCall(agency)).toBe('ok');
    await addAuthenticator(member);
    expect(await tryCall(member)).toBe('ok');

    const remove = password =>
      member.call(staffEndpoints.removeAuthenticator, { body: { password } });
    expect(await causeOrOk(remove('a guess'))).toBe('wrong_password');
    expect(await remove(member.login.password)).toMatchObject({
      staff: { hasAuthenticator: false },
      mustAddAuthenticator: true,
    });
  });

  it('is reset by a new invitation', async ({ server, agency }) => {
    const member = await signInStaff(agency, 'booker');
    await addAuthenticator(member);
    const { email, inviteCode: code } = await act(
      agency,
      'inviteStaff',
      member,
    );
    expect(await tryCall(member)).toBe('unauthenticated');
    expect(
      await server.guest.call(staffEndpoints.setPassword, {
        body: { email, code, password: NEW_PASSWORD },
      }),
    ).toMatchObject({ staff: { id: member.id, hasAuthenticator: false } });
  });
});

it('replaces the API key, with or without a grace period', async ({
  server,
  agency,
}) => {
  const owner = await signInStaff(agency, 'owner');
  const replace = body => owner.call(agencyEndpoints.replaceApiKey, { body });
  const read = () => owner.call(agencyEndpoints.getApiKey);
  expect((await read()).earlierKeysEndBy).toBeNull();

  const { apiKey, ...described } = await replace({});
  expect(await read()).toEqual(described);
  expect(await tryCall(agency)).toBe('ok');

  const latest = await replace({ graceHours: 0 });
  expect(await read()).toEqual({
    createdAt: latest.createdAt,
    earlierKeysEndBy: null,
  });
  expect(
    await Promise.all(
      [agency.token, apiKey, latest.apiKey].map(key =>
        tryCall(createClient(server.url, key)),
      ),
    ),
  ).toEqual(['unauthenticated', 'unauthenticated', 'ok']);
});

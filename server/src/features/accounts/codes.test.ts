import { agencyEndpoints, endpoints } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { unique } from '../../../test/actors';
import { codeIn, it } from '../../../test/mail';
import { outcomeOf, race } from '../../../test/outcomes';
import { sweep } from '../housekeeping/sweep';
import { passwordCodes } from './tables';

const redeem = (server, { email }, code) =>
  server.guest.call(endpoints.setPassword, {
    body: { email, code, password: 'a brand new password' },
  });
const askForCode = (server, { email }) =>
  server.guest.call(endpoints.requestPasswordCode, { body: { email } });

async function invite(server, agency, fields = {}) {
  const person = await agency.call(agencyEndpoints.addTalent, {
    body: {
      firstName: 'Inés',
      lastName: 'Vidal',
      email: `${unique()}@example.test`,
      ...fields,
    },
  });
  return { person, code: await server.mailedCode(person.email) };
}

it("mails an invitation in the person's language, and keeps its code from the agency", async ({
  server,
  agency,
}) => {
  const { person, code } = await invite(server, agency, { language: 'es' });
  expect(person).not.toHaveProperty('inviteCode');
  expect(await server.mailTo(person.email)).toMatchObject([
    {
      subject: 'Northlight Events te ha invitado a Callmark',
      text: expect.stringMatching(/^Hola, Inés:/),
    },
  ]);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  expect((await redeem(server, person, typed)).profile.status).toBe('active');
});

it('takes a code once, even when it is sent several times at once', async ({
  server,
  agency,
}) => {
  const { person, code } = await invite(server, agency);
  expect(await race(4, () => redeem(server, person, code))).toEqual({
    ok: 1,
    bad_credentials: 3,
  });
});

it('takes a code only with its own email', async ({
  server,
  agency,
  talent,
}) => {
  const { code } = await invite(server, agency);
  expect(await outcomeOf(redeem(server, talent.login, code))).toBe(
    'bad_credentials',
  );
});

it.for([
  [4, 'ok'],
  [5, 'bad_credentials'],
])(
  'answers the right code after %i wrong ones with %s',
  async ([wrong, outcome], { server, agency }) => {
    const { person, code } = await invite(server, agency);
    await race(wrong, () => redeem(server, person, '00000000'));
    expect(await outcomeOf(redeem(server, person, code))).toBe(outcome);

    await askForCode(server, person);
    const fresh = await server.mailedCode(person.email);
    expect(await outcomeOf(redeem(server, person, fresh))).toBe('ok');
  },
);

it('gives invitations their guesses back at the hourly sweep, at every agency, but not a reset code', async ({
  server,
  agency,
}) => {
  const { person, code } = await invite(server, agency);
  const { email } = person;
  const elsewhere = await invite(server, await server.addAgency(), { email });
  await askForCode(server, person);
  const resetCode = await server.mailedCode(email);
  await race(5, () => redeem(server, person, '00000000'));
  await sweep.run(server.context);

  expect(await outcomeOf(redeem(server, person, resetCode))).toBe(
    'bad_credentials',
  );
  expect(await outcomeOf(redeem(server, person, code))).toBe('ok');
  expect(await outcomeOf(redeem(server, person, elsewhere.code))).toBe('ok');
});

it('ends a reset code after 30 minutes and an invitation after 14 days', async ({
  server,
  agency,
}) => {
  const { db } = server.context;
  const { person, code } = await invite(server, agency);
  await askForCode(server, person);
  const resetCode = await server.mailedCode(person.email);
  const own = eq(passwordCodes.talentId, person.id);

  for (const [age, ended, left] of [
    ['30 minutes', resetCode, 1],
    ['14 days', code, 0],
  ]) {
    await db
      .update(passwordCodes)
      .set({ expiresAt: sql`expires_at - ${age}::interval` })
      .where(own);
    expect(await outcomeOf(redeem(server, person, ended))).toBe(
      'bad_credentials',
    );
    await sweep.run(server.context);
    expect(await db.$count(passwordCodes, own)).toBe(left);
  }
});

it("keeps an invitation good through a stranger's reset requests, and mails five of them", async ({
  server,
  agency,
}) => {
  const { person, code } = await invite(server, agency);
  for (let count = 0; count < 7; count++) {
    await askForCode(server, person);
    await server.mailTo(person.email);
  }
  expect(await server.mailTo(person.email)).toHaveLength(1 + 5);
  expect(await outcomeOf(redeem(server, person, code))).toBe('ok');
});

it('changes nothing until a reset code is used, and then ends every session and code', async ({
  server,
  talent,
}) => {
  const { login } = talent;
  await askForCode(server, login);
  const earlier = await server.mailedCode(login.email);
  await askForCode(server, login);
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe('ok');

  await redeem(server, login, await server.mailedCode(login.email));
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe(
    'unauthenticated',
  );
  expect(
    await outcomeOf(server.guest.call(endpoints.login, { body: login })),
  ).toBe('bad_credentials');
  expect(await outcomeOf(redeem(server, login, earlier))).toBe(
    'bad_credentials',
  );
});

it('accepts a request for an unknown or deactivated email, and mails nothing', async ({
  server,
  agency,
  talent,
}) => {
  await agency.call(agencyEndpoints.deactivateTalent, {
    params: { id: talent.id },
  });
  for (const email of [talent.login.email, 'nobody@example.test']) {
    const before = await server.mailTo(email);
    await askForCode(server, { email });
    expect(await server.mailTo(email)).toEqual(before);
  }
});

it('mails a code for each agency, which resets only that account', async ({
  server,
  talent,
}) => {
  const { email } = talent.login;
  const elsewhere = await (
    await server.addAgency({ name: 'Harbour Crew' })
  ).addTalent({ email });
  await askForCode(server, { email });
  const mails = (await server.mailTo(email)).slice(2);
  expect(mails).toHaveLength(2);

  const code = codeIn(
    mails.find(({ subject }) => subject.endsWith('Harbour Crew')),
  );
  expect((await redeem(server, { email }, code)).profile.id).toBe(elsewhere.id);
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe('ok');
});

it('moves an invitation to a corrected address', async ({ server, agency }) => {
  const { person, code } = await invite(server, agency);
  const body = { email: `${unique()}@example.test` };
  await agency.call(agencyEndpoints.editTalent, {
    params: { id: person.id },
    body,
  });
  for (const address of [person, body]) {
    expect(await outcomeOf(redeem(server, address, code))).toBe(
      'bad_credentials',
    );
  }
  expect(
    await outcomeOf(redeem(server, body, await server.mailedCode(body.email))),
  ).toBe('ok');
});

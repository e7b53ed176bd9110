import { agencyEndpoints, endpoints, staffEndpoints } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { actAsTalent, unique } from '../../../test/actors';
import { codeIn, it } from '../../../test/mail';
import { outcomeOf, race } from '../../../test/outcomes';
import { signInStaff } from '../../../test/staff';
import { sweep } from '../housekeeping/sweep';
import { passwordCodes } from './tables';

const redeem = (server, { email }, code, password = 'a brand new password') =>
  server.guest.call(endpoints.setPassword, {
    body: { email, code, password },
  });
const askForCode = (server, { email }) =>
  server.guest.call(endpoints.requestPasswordCode, { body: { email } });

function linkIn({ text }) {
  const [page, fragment] = /^http\S+$/m.exec(text)[0].split('#');
  return { page, ...Object.fromEntries(new URLSearchParams(fragment)) };
}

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
  expect(
    await race(4, index =>
      redeem(server, person, code, `password number ${index}`),
    ),
  ).toEqual({
    ok: 1,
    bad_credentials: 3,
  });
});

it('signs in again when the reply to a new password was lost, and changes nothing more', async ({
  server,
  agency,
}) => {
  const { person, code } = await invite(server, agency);
  const first = actAsTalent(server.url, await redeem(server, person, code));
  expect((await redeem(server, person, code)).profile.id).toBe(person.id);
  expect(
    await outcomeOf(redeem(server, person, code, 'another password')),
  ).toBe('bad_credentials');

  await first.call(endpoints.changePassword, {
    body: { current: 'a brand new password', password: 'a later password' },
  });
  expect(await outcomeOf(redeem(server, person, code))).toBe('bad_credentials');
});

it('links an invitation to a page that is never sent its email or code', async ({
  server,
  agency,
}) => {
  const email = 'r&d+crew@example.test';
  const { code } = await invite(server, agency, { email });
  const link = linkIn((await server.mailTo(email))[0]);
  expect(link).toEqual({ page: `${server.url}/invitation`, email, code });

  const page = await fetch(link.page, { headers: { 'accept-language': 'es' } });
  expect(await page.text()).toMatch(/Abrir Callmark.*callmark:\/\/invitation/s);
});

it('words a new code for an invitation as one', async ({ server, agency }) => {
  const { person } = await invite(server, agency);
  await askForCode(server, person);
  const mail = (await server.mailTo(person.email)).at(-1);
  expect(mail.subject).toBe('Your new invitation code for Northlight Events');
  expect(mail.text).toContain('for 30 minutes');
  expect(mail.text).not.toMatch(/password/i);
  expect(await outcomeOf(redeem(server, person, linkIn(mail).code))).toBe('ok');
});

it('invites staff with a link to the console, and resets only their staff account', async ({
  server,
  agency,
  talent,
}) => {
  const { email } = talent.login;
  const booker = await signInStaff(
    agency,
    'booker',
    { email },
    server.mailedCode,
  );
  await server.guest.call(staffEndpoints.requestPasswordCode, {
    body: { email },
  });
  const [, invitation, reset, ...others] = await server.mailTo(email);
  expect(others).toEqual([]);
  expect(linkIn(invitation)).toEqual({
    page: `${server.url}/console/invitation`,
    email,
    code: codeIn(invitation),
  });
  expect(reset.text).toMatch(/^Hello Dana Whitlock,.*in the Callmark console/s);

  await server.guest.call(staffEndpoints.setPassword, {
    body: { email, code: codeIn(reset), password: 'a brand new password' },
  });
  expect(await outcomeOf(booker.call(staffEndpoints.getMe))).toBe(
    'unauthenticated',
  );
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe('ok');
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

it("mails five codes, which leave the invitation good, and tells any email's sixth to wait", async ({
  server,
  agency,
}) => {
  const { person, code } = await invite(server, agency);
  const stranger = { email: `${unique()}@example.test` };
  for (let count = 0; count < 5; count++) {
    await Promise.all([person, stranger].map(each => askForCode(server, each)));
    await server.mailTo(person.email);
  }
  for (const { email } of [person, stranger]) {
    const sixth = await server.guest.send(endpoints.requestPasswordCode, {
      body: { email },
    });
    expect(sixth.status).toBe(429);
    expect(Number(sixth.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await sixth.json()).toMatchObject({ cause: 'too_many_codes' });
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

it('shows a calendar link as live until it is ended, which a reset does too', async ({
  server,
  talent,
}) => {
  const read = () => talent.call(endpoints.getProfile);
  await talent.call(endpoints.createCalendarFeed);
  const live = await read();
  await talent.call(endpoints.endCalendarFeed);
  const ended = await read();
  expect([live.hasCalendarFeed, ended.hasCalendarFeed]).toEqual([true, false]);
  expect(live.updatedAt > talent.session.profile.updatedAt).toBe(true);
  expect(ended.updatedAt > live.updatedAt).toBe(true);

  const { url } = await talent.call(endpoints.createCalendarFeed);
  await askForCode(server, talent.login);
  const code = await server.mailedCode(talent.login.email);
  const { profile } = await redeem(server, talent.login, code);
  expect(profile.hasCalendarFeed).toBe(false);
  expect((await fetch(url)).status).toBe(404);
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

import { endpoints } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { createClient } from '../../../test/client';
import { it } from '../../../test/fixtures';
import { outcomeOf, race } from '../../../test/outcomes';
import { hashSecret } from '../../platform/secrets';
import { sweep } from '../housekeeping/sweep';
import { sessions, tokenPairs } from './tables';

const refresh = (server, { refreshToken }) =>
  server.guest.call(endpoints.refresh, { body: { refreshToken } });
const use = (server, { accessToken }) =>
  outcomeOf(createClient(server.url, accessToken).call(endpoints.getProfile));

it('takes a refresh token again when its reply was lost', async ({
  server,
  talent,
}) => {
  const lost = await refresh(server, talent.session);
  const received = await refresh(server, talent.session);
  expect(received.refreshToken).not.toBe(lost.refreshToken);
  expect(await use(server, received)).toBe('ok');
});

it('ends a refresh token and its other successors once one is used', async ({
  server,
  talent,
}) => {
  const lost = await refresh(server, talent.session);
  const next = await refresh(server, await refresh(server, talent.session));
  for (const ended of [talent.session, lost]) {
    expect(await outcomeOf(refresh(server, ended))).toBe('unauthenticated');
    expect(await use(server, ended)).toBe('unauthenticated');
  }
  expect(await use(server, next)).toBe('ok');
});

it('lets only one of several successors used at once live on', async ({
  server,
  talent,
}) => {
  const successors = await Promise.all(
    [1, 2, 3, 4].map(() => refresh(server, talent.session)),
  );
  expect(await race(4, index => refresh(server, successors[index]))).toEqual({
    ok: 1,
    unauthenticated: 3,
  });
});

it('ends an access token after 15 minutes, while its refresh token works', async ({
  server,
  talent,
}) => {
  const age = minutes =>
    server.context.db
      .update(tokenPairs)
      .set({
        accessExpiresAt: sql`access_expires_at - make_interval(mins => ${minutes}, secs => 1)`,
      })
      .where(eq(tokenPairs.accessHash, hashSecret(talent.session.accessToken)));
  await age(13);
  expect(await use(server, talent.session)).toBe('ok');
  await age(2);
  expect(await use(server, talent.session)).toBe('unauthenticated');
  expect(await use(server, await refresh(server, talent.session))).toBe('ok');
});

it('ends a session after 90 idle days, and then sweeps it', async ({
  server,
  talent,
}) => {
  const { db } = server.context;
  const own = eq(sessions.talentId, talent.id);
  const idle = days =>
    db
      .update(sessions)
      .set({
        expiresAt: sql`expires_at - make_interval(days => ${days}, secs => 1)`,
      })
      .where(own);
  await idle(89);
  await refresh(server, talent.session);
  await idle(89);
  await sweep.run(server.context);
  await refresh(server, talent.session);
  await idle(90);
  expect(await outcomeOf(refresh(server, talent.session))).toBe(
    'unauthenticated',
  );
  await sweep.run(server.context);
  expect(await db.$count(sessions, own)).toBe(0);
});

it('signs out one phone at once, and leaves the other', async ({
  server,
  talent,
}) => {
  const other = await server.guest.call(endpoints.login, {
    body: talent.login,
  });
  const body = { refreshToken: talent.session.refreshToken };
  expect(
    await race(2, () => server.guest.call(endpoints.logout, { body })),
  ).toEqual({ ok: 2 });
  expect(await use(server, talent.session)).toBe('unauthenticated');
  expect(await outcomeOf(refresh(server, talent.session))).toBe(
    'unauthenticated',
  );
  expect(await use(server, other)).toBe('ok');
});

it('ends the other sessions when the password changes', async ({
  server,
  talent,
}) => {
  const { email, password: current } = talent.login;
  const signIn = password =>
    server.guest.call(endpoints.login, { body: { email, password } });
  const other = await signIn(current);
  const password = 'a longer, better one';
  await expect(
    talent.call(endpoints.changePassword, {
      body: { current: 'a guess', password },
    }),
  ).rejects.toMatchObject({
    status: 400,
    reason: 'That is not your current password.',
  });

  await talent.call(endpoints.changePassword, { body: { current, password } });
  expect(await use(server, other)).toBe('unauthenticated');
  expect(await use(server, talent.session)).toBe('ok');
  expect(await outcomeOf(signIn(current))).toBe('bad_credentials');
  expect(await outcomeOf(signIn(password))).toBe('ok');
});

import {
  agencyEndpoints,
  ALL_ENDPOINTS,
  endpoints,
  REALTIME,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { actAsTalent, type TestTalent } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import { outcomeOf } from '../../../test/outcomes';
import { openSocket } from '../../../test/socket';
import { sessions } from './tables';

async function lockedPhoneOf(talent: TestTalent) {
  const { token } = await talent.call(endpoints.createBackgroundToken);
  return actAsTalent(talent.url, { ...talent.session, accessToken: token });
}

it('can send the outbox and ask for news, and nothing else', async ({
  talent,
}) => {
  const { url, token } = await lockedPhoneOf(talent);
  const allowed = [];
  for (const { access, method, path } of ALL_ENDPOINTS) {
    if (access !== 'public') {
      const { status } = await fetch(url + path.replace(/:\w+/g, talent.id), {
        method,
        headers: { Authorization: `Bearer ${token}` },
      });
      if (status !== 401 && status !== 403) {
        allowed.push(`${method} ${path}`);
      }
    }
  }
  expect(allowed.sort()).toEqual([
    'GET /notifications/news',
    'PATCH /expenses/:id',
    'POST /attendance/check-in',
    'POST /attendance/check-out',
    'POST /documents',
    'POST /expenses',
    'POST /form-responses',
    'POST /media',
  ]);

  const socket = await openSocket(url);
  socket.send({ type: 'auth', token });
  expect(await socket.closed).toBe(REALTIME.unauthenticated);
});

it("learns only the ids of its owner's unread news", async ({
  agency,
  talent,
}) => {
  const locked = await lockedPhoneOf(talent);
  await agency.addBooking(await agency.addTalent());
  await agency.addBooking(talent);
  const [{ id }] = (await talent.call(endpoints.listNotifications)).items;
  expect(await locked.call(endpoints.getNews)).toEqual({ ids: [id] });

  await talent.call(endpoints.readNotifications, { body: { ids: [id] } });
  expect(await locked.call(endpoints.getNews)).toEqual({ ids: [] });
});

it.for([
  [
    'signs out',
    ({ talent }) =>
      talent.call(endpoints.logout, {
        body: { refreshToken: talent.session.refreshToken },
      }),
  ],
  [
    'is deactivated',
    ({ agency, talent }) =>
      agency.call(agencyEndpoints.deactivateTalent, {
        params: { id: talent.id },
      }),
  ],
  [
    'has not unlocked the app for 90 days',
    ({ server, talent }) =>
      server.context.db
        .update(sessions)
        .set({ expiresAt: '2000-01-01T00:00:00.000Z' })
        .where(eq(sessions.talentId, talent.id)),
  ],
])('ends when its owner %s', async ([, end], { server, agency, talent }) => {
  const locked = await lockedPhoneOf(talent);
  await end({ server, agency, talent });
  expect(await outcomeOf(locked.call(endpoints.getNews))).toBe(
    'unauthenticated',
  );
});

it("keeps a session's latest five", async ({ talent }) => {
  const phones = [];
  while (phones.length < 6) {
    phones.push(await lockedPhoneOf(talent));
  }
  expect(
    await Promise.all(
      phones.map(phone => outcomeOf(phone.call(endpoints.getNews))),
    ),
  ).toEqual(['unauthenticated', ...Array(5).fill('ok')]);
});

import { randomUUID } from 'node:crypto';
import { endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { cancelShift, inboxOf } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { deviceTokens } from './tables';

const markRead = (talent, ids) =>
  talent.call(endpoints.readNotifications, { body: { ids } });

it("marks only one's own notifications read, once, and syncs the change", async ({
  agency,
  talent,
}) => {
  await cancelShift(agency, (await agency.addBooking(talent)).shift);
  const {
    items: [newer, older],
    asOf,
  } = await talent.call(endpoints.listNotifications);

  await markRead(await agency.addTalent(), [newer.id]);
  await markRead(talent, []);
  await markRead(talent, [older.id, randomUUID()]);
  const changed = await talent.call(endpoints.listNotifications, {
    query: { updatedSince: asOf },
  });
  await markRead(talent, [older.id]);

  const inbox = await inboxOf(talent);
  expect(inbox).toMatchObject([{ read: true }, { read: false }]);
  expect(changed.items).toContainEqual(inbox[0]);
});

it("keeps a session's latest push token until the session ends", async ({
  server,
  talent,
}) => {
  const stored = () => server.context.db.select().from(deviceTokens);
  for (const token of ['first', 'second']) {
    await talent.call(endpoints.registerDeviceToken, {
      body: { token, platform: 'ios' },
    });
  }
  expect(await stored()).toMatchObject([{ token: 'second', platform: 'ios' }]);

  await server.guest.call(endpoints.logout, { body: talent.session });
  expect(await stored()).toEqual([]);
});

it('gives a push token to whoever signed in on that phone last', async ({
  server,
  agency,
  talent,
}) => {
  const body = { token: randomUUID(), platform: 'android' } as const;
  const next = await agency.addTalent();
  await talent.call(endpoints.registerDeviceToken, { body });
  await next.call(endpoints.registerDeviceToken, { body });
  await server.guest.call(endpoints.logout, { body: next.session });

  expect(await server.context.db.select().from(deviceTokens)).toEqual([]);
});

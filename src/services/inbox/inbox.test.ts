import { endpoints, eventFor } from '@callmark/contract';
import { expect } from 'vitest';
import { type TestAgency, type TestTalent } from '../../../server/test/actors';
import { reviewOf } from '../../../server/test/paperwork';
import { it, refusal } from '../../../test/app-fixtures';
import {
  selectBanner,
  selectNotificationPermission,
  selectShouldAskForNotifications,
} from '../../redux/selectors/alerts';
import { selectNotifications } from '../../redux/selectors/records';

async function bookedEvent(agency: TestAgency, talent: TestTalent) {
  await agency.addBooking(talent);
  return eventFor((await talent.call(endpoints.listNotifications)).items[0]);
}

it('takes a notification once, though socket and push both bring it', async ({
  app,
  agency,
  talent,
}) => {
  const event = await bookedEvent(agency, talent);
  app.phone.receivePush(event);
  expect(app.select(selectBanner)).toEqual(event.notification);

  app.inbox.dismissBanner();
  app.sockets[0].onMessage(JSON.stringify(event));
  await app.idle();
  expect(app.select(selectBanner)).toBeNull();
  expect(app.select(selectNotifications)).toHaveLength(1);
});

it('ignores a push for whoever used the phone before', async ({
  app,
  agency,
}) => {
  app.phone.receivePush(await bookedEvent(agency, await agency.addTalent()));
  expect(app.select(selectBanner)).toBeNull();
  expect(app.select(selectNotifications)).toEqual([]);
});

it('shows no banner over the lock', async ({ app, agency, talent }) => {
  await app.unlock.setEnabled(true);
  await app.relaunch();
  app.phone.receivePush(await bookedEvent(agency, talent));
  expect(app.select(selectBanner)).toBeNull();
});

it('raises no banner for the first sync, and holds one until the app is back in front', async ({
  app,
  agency,
  talent,
}) => {
  await app.session.signOut();
  await agency.addBooking(talent);
  await app.signIn(talent);
  expect(app.select(selectBanner)).toBeNull();

  app.phone.moveTo('background');
  await reviewOf('Expense')(agency, await talent.addExpense());
  await app.sync.refresh();
  expect(app.select(selectBanner)).toBeNull();
  app.phone.moveTo('foreground');
  await app.idle();
  expect(app.select(selectBanner)).toMatchObject({ kind: 'expense_reviewed' });
});

it('marks read offline, and tells the server after a restart', async ({
  app,
  agency,
  talent,
}) => {
  await app.setOnline(false);
  const event = await bookedEvent(agency, talent);
  app.phone.receivePush(event);
  app.inbox.markRead([event.notification.id]);
  const mend = app.intercept('POST /notifications/read', () =>
    refusal('internal'),
  );
  await app.setOnline(true);
  expect(app.select(selectNotifications)).toMatchObject([{ read: true }]);

  await app.relaunch(mend);
  expect((await talent.call(endpoints.listNotifications)).items).toMatchObject([
    { read: true },
  ]);
});

it('registers the push token once a session', async ({ app, talent }) => {
  await app.sync.refresh();
  await app.idle();
  expect(app.count('POST /device-tokens')).toBe(1);

  await app.session.signOut();
  await app.signIn(talent);
  expect(app.count('POST /device-tokens')).toBe(2);
});

it.for([
  ['allow', 'granted'],
  ['decline', 'askable'],
] as const)(
  'leaves the system prompt to a screen, which asks once: %s',
  async ([answer, permission], { app }) => {
    await app.relaunch(() => (app.phone.permissions.notifications = 'askable'));
    expect(app.select(selectShouldAskForNotifications)).toBe(true);

    await app.alerts[answer]();
    await app.relaunch();
    expect(app.select(selectShouldAskForNotifications)).toBe(false);
    expect(app.select(selectNotificationPermission)).toBe(permission);
  },
);

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes } from '../../../server/test/actors';
import { sendMessage } from '../../../server/test/events';
import { offer } from '../../../server/test/staffing';
import { addExpense, checkIn, EXPENSE, it } from '../../../test/app-fixtures';
import type { RunningApp } from '../../../test/running-app';
import { expireSessions } from '../../../test/session-shortcuts';
import { selectOutbox } from '../../redux/selectors/outbox';
import { selectSessionStatus } from '../../redux/selectors/session';

const inDays = (days: number) => ({
  callTime: inMinutes(days * 1440),
  endTime: inMinutes(days * 1440 + 240),
});

const shownFor = (app: RunningApp) =>
  app.phone.shownNotifications.map(({ shiftId }) => shiftId);

it('sends what was saved with no signal before it says that it is done', async ({
  app,
  shift,
  talent,
}) => {
  await app.setOnline(false);
  await checkIn(app, shift);
  await addExpense(app);
  await app.runClosed(() => app.phone.setOnline(true));
  app.stop();

  expect(await talent.call(endpoints.sync)).toMatchObject({
    attendance: { items: [{ shiftId: shift.id }] },
    expenses: { items: [EXPENSE] },
  });
  expect(app.phone.keptFiles.size).toBe(0);
});

it('announces a booking, change, message, cancellation and offer once each, and moves the reminders', async ({
  app,
  agency,
  talent,
}) => {
  let shift;
  const steps = [
    async () => ({ shift } = await agency.addBooking(talent, inDays(3))),
    () =>
      agency.call(agencyEndpoints.editShift, {
        params: { id: shift.id },
        body: inDays(5),
      }),
    () => sendMessage(agency, { shiftId: shift.id }),
    () =>
      agency.call(agencyEndpoints.cancelShift, { params: { id: shift.id } }),
    async () => offer(agency, (shift = await agency.addShift()), talent),
  ];
  const lastReminders = [];
  for (const step of steps) {
    await app.runClosed(step);
    lastReminders.push(app.phone.reminders.at(-1)?.at);
    await app.phone.runInBackground();
  }

  const { items } = await talent.call(endpoints.listNotifications);
  items.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  expect(items).toHaveLength(steps.length);
  expect(app.phone.shownNotifications).toMatchObject(
    items.map(({ id, title, body, shiftId }) => ({ id, title, body, shiftId })),
  );
  expect(lastReminders[1]).toBeGreaterThan(lastReminders[0]);
  expect(lastReminders[3]).toBeUndefined();
  expect(app.sockets.filter(({ closed }) => !closed)).toEqual([]);
});

it('says nothing of news that came while the app was open', async ({
  app,
  agency,
  talent,
}) => {
  await agency.addBooking(talent);
  await app.sync.refresh();
  await app.runClosed();
  expect(shownFor(app)).toEqual([]);
});

it('makes one notification of many', async ({ app, agency, talent }) => {
  await app.runClosed(async () => {
    for (const days of [2, 3, 4, 5, 6]) {
      await agency.addBooking(talent, inDays(days));
    }
  });
  expect(app.phone.shownNotifications).toMatchObject([
    { body: 'You have 5 updates about your shifts.', shiftId: null },
  ]);
});

it("leaves an open form's photo alone, and shares the upload that the screen began", async ({
  app,
}) => {
  const release = app.holdReply('POST /media');
  await addExpense(app);
  const { name } = await app.photo();
  app.phone.moveTo('background');
  await Promise.all([app.phone.runInBackground(), app.idle().then(release)]);

  expect(app.count('POST /media')).toBe(1);
  expect([...app.phone.keptFiles.keys()]).toEqual([name]);
});

it('announces a refusal once, unless it came on the screen', async ({
  app,
  agency,
}) => {
  await checkIn(app, await agency.addShift());
  await app.idle();
  await app.setOnline(false);
  await checkIn(app, await agency.addShift());
  expect(app.phone.shownNotifications).toEqual([]);

  await app.runClosed(() => app.phone.setOnline(true));
  expect(app.phone.shownNotifications.splice(0)).toMatchObject([
    { title: 'Something you sent was not accepted', shiftId: null },
  ]);
  await app.runClosed();
  expect(app.phone.shownNotifications).toEqual([]);
  expect(app.select(selectOutbox).filter(each => each.refusal)).toHaveLength(2);
});

describe('with the biometric lock on', () => {
  async function lock(app: RunningApp) {
    app.phone.biometry = 'face';
    await app.unlock.setEnabled(true);
    await app.idle();
  }

  it('sends the outbox, and says only that there is news, with no prompt', async ({
    app,
    agency,
    shift,
    talent,
  }) => {
    await lock(app);
    await app.setOnline(false);
    const id = await checkIn(app, shift);
    await app.runClosed(async () => {
      await sendMessage(agency, { shiftId: shift.id });
      app.phone.setOnline(true);
      app.requests.length = 0;
    });
    expect(app.requests.sort()).toEqual([
      'GET /notifications/news',
      'POST /attendance/check-in',
      'POST /media',
    ]);
    expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
      { id },
    ]);

    await app.runClosed();
    expect(app.phone.prompts).toBe(0);
    expect(app.select(selectSessionStatus)).toBe('locked');
    expect(app.phone.shownNotifications).toMatchObject([
      {
        title: 'You have news',
        body: 'Unlock Callmark to read it.',
        shiftId: null,
      },
    ]);
  });

  it('says nothing personal from a suspended app either', async ({
    app,
    agency,
    talent,
  }) => {
    await lock(app);
    app.phone.moveTo('background');
    await agency.addBooking(talent);
    await app.phone.runInBackground();
    expect(app.phone.shownNotifications).toMatchObject([
      { title: 'You have news' },
    ]);
  });

  it('finishes an upload once if the person unlocks meanwhile', async ({
    app,
  }) => {
    await lock(app);
    await app.setOnline(false);
    await addExpense(app);
    app.intercept('POST /media', pass => app.unlock.prompt().then(pass));
    await app.runClosed(() => app.phone.setOnline(true));

    expect(app.count('POST /media')).toBe(1);
    expect(app.select(selectOutbox)).toEqual([]);
  });

  it('keeps the work and drops the token once the session has ended', async ({
    app,
    server,
    talent,
  }) => {
    await lock(app);
    await app.setOnline(false);
    await addExpense(app);
    await expireSessions(server, talent.id);
    await app.runClosed(() => app.phone.setOnline(true));

    expect(app.select(selectOutbox)).toMatchObject([{ refusal: null }]);
    expect(app.phone.backgroundTokens.size).toBe(0);
  });

  it('has a working token after signing in again from the lock', async ({
    app,
    agency,
    talent,
  }) => {
    await lock(app);
    await app.signIn(talent);
    await app.runClosed(() => agency.addBooking(talent));
    expect(shownFor(app)).toEqual([null]);
  });

  it('sends work, and can end its session, when the lock was turned on with no signal', async ({
    app,
    server,
    talent,
  }) => {
    const { refreshToken } = app.phone.vault.tokens;
    await app.setOnline(false);
    await lock(app);
    await addExpense(app);
    await app.runClosed(() => app.phone.setOnline(true));
    expect((await talent.call(endpoints.listExpenses)).items).toHaveLength(1);

    await app.signIn(talent);
    await expect(
      server.guest.call(endpoints.refresh, { body: { refreshToken } }),
    ).rejects.toMatchObject({ status: 401 });
  });

  it('keeps no token once the person signs out', async ({ app }) => {
    await lock(app);
    expect(app.phone.backgroundTokens.size).toBe(1);
    await app.session.signOut();
    await app.idle();
    expect(app.phone.backgroundTokens.size).toBe(0);
  });
});

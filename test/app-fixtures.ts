import {
  type Cause,
  codeOf,
  type Shift,
  STATUS_BY_CODE,
  wordRefusal,
} from '@callmark/contract';
import { it as onServer } from '../server/test/fixtures';
import { type RunningApp, startApp } from './running-app';

/** `app` has `talent` signed in, `newApp` has nobody, and `shift` is booked and open for check-in. */
export const it = onServer.extend<{
  newApp: RunningApp;
  app: RunningApp;
  shift: Shift;
}>({
  newApp: async ({ server }, provide) => {
    const app = await startApp(server.url);
    await provide(app);
    app.stop();
    await app.idle();
  },
  app: async ({ newApp, talent }, provide) => {
    await newApp.signIn(talent);
    await provide(newApp);
  },
  shift: async ({ app, agency, talent }, provide) => {
    const { shift } = await agency.addBooking(talent);
    await app.sync.refresh();
    await app.idle();
    await provide(shift);
  },
});

export const refusal = (cause: Cause) => ({
  status: STATUS_BY_CODE[codeOf(cause)],
  data: JSON.stringify(wordRefusal(cause, 'en')),
});

export const cutOff = () => Promise.reject(new Error('Connection reset'));

export const losingReply = (pass: () => Promise<unknown>) =>
  pass().then(cutOff);

const AT_THE_VENUE = { lat: 51.5, lng: -0.12, accuracyM: 10, mocked: false };

export async function checkIn(
  app: RunningApp,
  { id }: Shift,
  lat = AT_THE_VENUE.lat,
) {
  const fix = { ...AT_THE_VENUE, lat };
  return app.outbox.checkIn({ shiftId: id, fix, photo: await app.photo() });
}

export function checkOut(app: RunningApp, { id }: Shift) {
  return app.outbox.checkOut({ shiftId: id, fix: AT_THE_VENUE, photo: null });
}

export const EXPENSE = {
  category: 'travel',
  amount: '12.50',
  date: '2024-03-01',
} as const;

/** Returns the expense's id, once the app has done what it can with it. */
export async function addExpense(
  app: RunningApp,
  fields: { amount?: string; date?: string } = {},
) {
  const id = await app.outbox.addExpense({
    ...EXPENSE,
    ...fields,
    receipt: await app.photo(),
  });
  await app.idle();
  return id;
}

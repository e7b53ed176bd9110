import { endpoints, MINUTE_MS, toIso } from '@callmark/contract';
import { expect, vi } from 'vitest';
import {
  addExpense,
  checkIn,
  checkOut,
  EXPENSE,
  it,
  losingReply,
  refusal,
} from '../../../test/app-fixtures';
import { selectOutbox } from '../../redux/selectors/outbox';
import { selectExpenses } from '../../redux/selectors/records';
import { StorageFullError } from '../api/errors';

it('sends a check-in directly, with its photo', async ({
  app,
  shift,
  talent,
}) => {
  app.phone.storageFull = true;
  const id = await checkIn(app, shift);

  expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
    { id, checkInPhotoKey: expect.any(String) },
  ]);
  expect(app.store.getState().cache.attendance).toHaveProperty(id);
  expect(app.select(selectOutbox)).toEqual([]);
});

it("keeps the first tap's time when a second comes while its photo is still going up", async ({
  app,
  shift,
  talent,
}) => {
  app.phone.storageFull = true;
  const release = app.holdReply('POST /media');
  const checkInAt = toIso(app.clock.now());
  const first = checkIn(app, shift);
  await vi.waitFor(() => expect(app.count('POST /media')).toBe(1));
  app.clock.jump(5000);
  const second = checkIn(app, shift);
  await app.idle();
  await release();

  expect(await second).toBe(await first);
  expect(app.count('POST /attendance/check-in')).toBe(1);
  expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
    { checkInAt },
  ]);
});

it('says so with no signal, and saves the same photo once there is room', async ({
  app,
  talent,
}) => {
  app.phone.storageFull = true;
  await app.setOnline(false);
  const typed = { ...EXPENSE, receipt: await app.photo() };
  await expect(app.outbox.addExpense(typed)).rejects.toThrow(StorageFullError);
  expect(app.select(selectOutbox)).toEqual([]);

  app.phone.storageFull = false;
  await app.outbox.addExpense(typed);
  await app.relaunch(() => app.phone.temporaryFiles.clear());
  await app.setOnline(true);
  expect((await talent.call(endpoints.listExpenses)).items).toHaveLength(1);
});

it('makes one expense, as last typed, when a reply is lost and the person saves again', async ({
  app,
  talent,
}) => {
  app.phone.storageFull = true;
  const typed = { ...EXPENSE, receipt: await app.photo() };
  const mend = app.intercept('POST /expenses', losingReply);
  await expect(app.outbox.addExpense(typed)).rejects.toThrow(StorageFullError);

  mend();
  await app.outbox.addExpense({ ...typed, amount: '21.50' });
  expect((await talent.call(endpoints.listExpenses)).items).toMatchObject([
    { amount: '21.50' },
  ]);
});

it("gives the server's refusal to the open form", async ({ app }) => {
  app.phone.storageFull = true;
  await expect(addExpense(app, { date: '2199-01-01' })).rejects.toMatchObject({
    refusal: { fields: { date: 'The date cannot be in the future.' } },
  });
});

it('replaces a refused expense', async ({ app }) => {
  const id = await addExpense(app, { date: '2199-01-01' });
  app.phone.storageFull = true;
  await app.outbox.addExpense({ ...EXPENSE, receipt: await app.photo() }, id);
  await app.relaunch();

  expect(app.select(selectExpenses)).toMatchObject([{ id }]);
  expect(app.select(selectOutbox)).toEqual([]);
  expect(app.phone.keptFiles.size).toBe(0);
});

it('never sends a check-out before its check-in', async ({
  app,
  shift,
  talent,
}) => {
  const mend = app.intercept('POST /media', () => refusal('unavailable'));
  await checkIn(app, shift);
  await app.pass(MINUTE_MS);
  app.phone.storageFull = true;
  await expect(checkOut(app, shift)).rejects.toThrow(StorageFullError);

  mend();
  await checkOut(app, shift);
  expect(app.count('POST /attendance/check-out')).toBe(1);
  expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
    { hours: '0.02' },
  ]);
});

import {
  agencyEndpoints,
  endpoints,
  HOUR_MS,
  MINUTE_MS,
  toIso,
} from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes, type TestTalent } from '../../../server/test/actors';
import {
  addExpense,
  checkIn,
  checkOut,
  it,
  losingReply,
  refusal,
} from '../../../test/app-fixtures';
import { selectShownAttendanceByShift } from '../../redux/selectors/attendance';
import {
  selectOutbox,
  selectOutboxEntry,
  selectOutboxStatus,
  selectUnsentCount,
} from '../../redux/selectors/outbox';
import { selectExpenses } from '../../redux/selectors/records';

const recordsOf = async (talent: TestTalent) =>
  (await talent.call(endpoints.listAttendance)).items;

it('records an offline check-in at its own time, with its photo, after a restart', async ({
  app,
  shift,
  talent,
}) => {
  await app.setOnline(false);
  const at = toIso(app.clock.now());
  await checkIn(app, shift);
  await app.relaunch(() => app.clock.jump(MINUTE_MS));
  expect(app.select(selectShownAttendanceByShift)[shift.id]).toMatchObject({
    checkInAt: at,
    syncState: 'pending',
  });

  await app.setOnline(true);
  const [record] = await recordsOf(talent);
  expect(record).toMatchObject({ checkInAt: at, syncState: 'synced' });
  expect(app.select(selectShownAttendanceByShift)[shift.id]).toEqual(record);
  expect(await app.media.uri(record.checkInPhotoKey)).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
  expect(app.select(selectUnsentCount)).toBe(0);
  expect(app.phone.keptFiles.size).toBe(0);
});

it('shows the distance, flags and hours of what waits as the server will', async ({
  app,
  shift,
  talent,
}) => {
  await app.setOnline(false);
  await checkIn(app, shift, 51.5045);
  app.clock.jump(2 * MINUTE_MS);
  await checkOut(app, shift);
  const verdict = {
    checkInDistanceM: 500,
    flagged: true,
    flagReasons: ['distance'],
    hours: '0.03',
  };
  expect(app.select(selectShownAttendanceByShift)[shift.id]).toMatchObject(
    verdict,
  );

  await app.setOnline(true);
  expect(await recordsOf(talent)).toMatchObject([verdict]);
});

it("makes one record of 5.25 hours when the check-in's reply is lost", async ({
  app,
  shift,
  talent,
}) => {
  const mend = app.intercept('POST /attendance/check-in', pass =>
    losingReply(pass).finally(() => app.phone.setOnline(false)),
  );
  await checkIn(app, shift);
  await app.idle();
  app.clock.jump(5.25 * HOUR_MS);
  await checkOut(app, shift);
  mend();
  await app.setOnline(true);

  expect(await recordsOf(talent)).toMatchObject([{ hours: '5.25' }]);
  expect(app.select(selectOutbox)).toEqual([]);
  expect(app.count('POST /media')).toBe(1);
});

it('makes one entry of a double tap', async ({ app, shift }) => {
  await app.setOnline(false);
  const [first, second] = await Promise.all([
    checkIn(app, shift),
    checkIn(app, shift),
  ]);
  expect(second).toBe(first);
  expect(app.select(selectUnsentCount)).toBe(1);
});

it('sends check-in, then check-out, then everything else', async ({
  app,
  shift,
}) => {
  await app.setOnline(false);
  await addExpense(app);
  await checkIn(app, shift);
  app.clock.jump(MINUTE_MS);
  await checkOut(app, shift);
  await app.setOnline(true);

  expect(app.requests.filter(name => /attendance|expenses/.test(name))).toEqual(
    [
      'POST /attendance/check-in',
      'POST /attendance/check-out',
      'POST /expenses',
    ],
  );
});

it('does not keep a check-in behind a long upload', async ({
  app,
  shift,
  talent,
}) => {
  const release = app.holdReply('POST /media');
  const id = await addExpense(app);
  await checkIn(app, shift);
  await app.idle();

  expect(await recordsOf(talent)).toHaveLength(1);
  expect(app.select(selectOutboxStatus, id)).toBe('sending');
  await release();
});

it('lets a failing check-in hold up only its check-out', async ({
  app,
  shift,
}) => {
  app.intercept('POST /attendance/check-in', () => refusal('internal'));
  await checkIn(app, shift);
  await app.pass(1);
  await checkOut(app, shift);
  await addExpense(app);
  await app.pass(10_000);

  expect(
    app
      .select(selectOutbox)
      .map(({ kind, id }) => [kind, app.select(selectOutboxStatus, id)]),
  ).toEqual([
    ['check_in', 'failed'],
    ['check_out', 'waiting'],
  ]);
  expect(app.select(selectExpenses)).toHaveLength(1);
});

it('shows why a check-in was refused until it is dismissed, and tells the agency of both attempts', async ({
  app,
  shift,
  agency,
}) => {
  await app.setOnline(false);
  const id = await checkIn(app, shift);
  app.clock.jump(MINUTE_MS);
  await checkOut(app, shift);
  await agency.call(agencyEndpoints.editShift, {
    params: { id: shift.id },
    body: { callTime: inMinutes(600), endTime: inMinutes(900) },
  });
  await app.setOnline(true);
  await app.relaunch();

  expect(app.select(selectOutbox)).toMatchObject([
    { refusal: { code: 'outside_window' } },
    { refusal: { code: 'not_checked_in' } },
  ]);
  expect(app.select(selectShownAttendanceByShift)).toEqual({});
  expect(
    (await agency.call(agencyEndpoints.listRefusedAttendance)).items,
  ).toHaveLength(2);

  await app.outbox.dismiss(id);
  await app.relaunch();
  expect(app.select(selectOutboxEntry, id)).toBeUndefined();
  expect(app.phone.keptFiles.size).toBe(0);
});

it('still shows an accepted check-in offline when the cache could not be written', async ({
  app,
  shift,
}) => {
  app.breakStorage('setItem', 'cache');
  await checkIn(app, shift);
  await app.idle();
  await app.relaunch(() => app.setOnline(false));
  expect(app.select(selectShownAttendanceByShift)).toHaveProperty(shift.id);
});

it('lets the first check-in win when storage was slow to give it back', async ({
  app,
  shift,
  talent,
}) => {
  await app.setOnline(false);
  const at = toIso(app.clock.now());
  await checkIn(app, shift);
  const mend = app.breakStorage('getItem', 'outbox');
  await app.relaunch(() => app.setOnline(true));
  await app.pass(2000);
  await checkIn(app, shift);
  await app.idle();
  mend();
  await app.pass(2000);

  expect(await recordsOf(talent)).toMatchObject([{ checkInAt: at }]);
  expect(app.select(selectOutbox)).toEqual([]);
});

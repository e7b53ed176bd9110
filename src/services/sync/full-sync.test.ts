import { LIMITS } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { shifts } from '../../../server/src/features/shifts/tables';
import { insertRows } from '../../../server/src/platform/db/insert-rows';
import { shiftFields } from '../../../server/test/actors';
import { editShift, hoursAhead } from '../../../server/test/bookings';
import { it as inApp, refusal } from '../../../test/app-fixtures';
import {
  selectLastSyncedAt,
  selectSyncFailed,
} from '../../redux/selectors/connection';
import { selectShifts, selectShiftsById } from '../../redux/selectors/records';

const OPEN = 2 * LIMITS.pageSize + 10;
const LINK = 'https://chat.whatsapp.com/AbCdEfGhIjKlMnOpQrStUv';

/** `booking` lies behind three pages of open shifts. */
const it = inApp.extend({
  booking: async ({ server, agency, talent }, provide) => {
    const open = { ...shiftFields(hoursAhead(24)), agencyId: agency.id };
    await server.context.db.execute(insertRows(shifts, Array(OPEN).fill(open)));
    const terms = { ...hoursAhead(48), whatsappLink: LINK };
    await provide((await agency.addBooking(talent, terms)).shift);
  },
});

/** Answers so in place of each shared page but the first. */
const stopAfterFirstPage = (app, answer) =>
  app.intercept('GET /shifts', (pass, { params }) =>
    params.scope === 'shared' && params.cursor ? answer : pass(),
  );

const BUSY = { ...refusal('sync_busy'), headers: { 'retry-after': '7' } };

async function signInWhileBusy(app, talent) {
  const admit = app.intercept('GET /sync', () => BUSY);
  await app.signIn(talent);
  admit();
}

it('keeps each page, with bookings first, and goes on from a failed one after a relaunch', async ({
  newApp: app,
  talent,
  booking,
}) => {
  const mend = stopAfterFirstPage(app, refusal('internal'));
  await app.signIn(talent);
  expect(app.select(selectShifts)).toHaveLength(LIMITS.pageSize + 1);
  expect(app.select(selectShiftsById)).toHaveProperty(booking.id);

  const pagesBefore = app.count('GET /shifts');
  await app.relaunch(mend);
  expect(app.count('GET /shifts') - pagesBefore).toBe(2);
  expect(app.select(selectShifts)).toHaveLength(OPEN + 1);
  expect(app.select(selectShiftsById)[booking.id].whatsappLink).toBe(LINK);
});

it('comes back when the server says, plus a little, and calls that no failure', async ({
  newApp: app,
  talent,
}) => {
  await signInWhileBusy(app, talent);
  await app.sync.refresh();
  await app.pass(7000);
  expect(app.count('GET /sync')).toBe(1);
  expect(app.select(selectSyncFailed)).toBe(false);

  await app.pass(1000);
  expect(app.select(selectLastSyncedAt)).not.toBeNull();
});

it('comes back in a background run, though its timer was stopped', async ({
  newApp: app,
  talent,
}) => {
  await signInWhileBusy(app, talent);
  app.phone.moveTo('background');
  app.clock.jump(60_000);
  await app.phone.runInBackground();

  expect(app.select(selectLastSyncedAt)).not.toBeNull();
});

it('shows what it has, and takes news, until a full sync has reached its end', async ({
  newApp: app,
  server,
  agency,
  talent,
  booking,
}) => {
  const lost = await agency.addShift(hoursAhead(72));
  await app.signIn(talent);
  await server.context.db.delete(shifts).where(eq(shifts.id, lost.id));
  const undo = app.intercept('GET /sync', () => {
    undo();
    return refusal('resync');
  });
  const admit = stopAfterFirstPage(app, BUSY);
  await app.sync.refresh();
  await editShift(agency, booking, { title: 'Late bar' });
  await app.sync.refresh();

  expect(app.select(selectShifts)).toHaveLength(OPEN + 2);
  expect(app.select(selectShiftsById)[booking.id].title).toBe('Late bar');
  admit();
  await app.pass(8000);
  expect(app.select(selectShifts)).toHaveLength(OPEN + 1);
  expect(app.select(selectShiftsById)).not.toHaveProperty(lost.id);
  expect(app.select(selectShiftsById)[booking.id].whatsappLink).toBe(LINK);
});

import { once } from 'node:events';
import { connect } from 'node:net';
import { DAY_MS, endpoints, LIMITS } from '@callmark/contract';
import { expect, onTestFinished, vi } from 'vitest';
import { editShift, hoursAhead, inboxOf } from '../../../test/bookings';
import { publishMany, sendMessage } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { outcomeOf } from '../../../test/outcomes';
import { tombstones } from '../../platform/lists/tables';
import { sweepOldRecords } from '../housekeeping/old-records';

const LINK = 'https://chat.whatsapp.com/AbCdEfGhIjKlMnOpQrStUv';

const sync = (talent, query = {}) => talent.call(endpoints.sync, { query });

/** Titled 0, 1, 2 and so on, a day apart. */
const publishDays = (agency, length) =>
  publishMany(
    agency,
    Array.from({ length }, (_, day) => ({
      ...hoursAhead(24 * (day + 1)),
      title: `${day}`,
    })),
  );

async function sharedPages(talent, cursor?) {
  const page = await talent.call(endpoints.listShifts, {
    query: { scope: 'shared', limit: 2, cursor },
  });
  return [page, ...(page.next ? await sharedPages(talent, page.next) : [])];
}

const titlesOn = pages =>
  pages.map(({ items }) => items.map(({ title }) => title).join(''));

it('brings a distant booking with the first page, and the rest by following `next`', async ({
  agency,
  talent,
}) => {
  await publishDays(agency, 4);
  await agency.addBooking(talent, {
    ...hoursAhead(500),
    title: 'B',
    whatsappLink: LINK,
  });
  const { shifts } = await sync(talent, { limit: 2 });
  const rest = await talent.call(endpoints.listShifts, {
    query: { cursor: shifts.next },
  });

  expect(titlesOn([shifts, rest])).toEqual(['01B', '23B']);
  expect(shifts.items[2]).toEqual({ ...rest.items[2], whatsappLink: LINK });
});

it('brings a booking with the first page, however many applications came after it', async ({
  agency,
  talent,
}) => {
  const { application } = await agency.addBooking(talent);
  for (const shift of await publishDays(agency, 3)) {
    await talent.apply(shift);
  }
  const { applications } = await sync(talent, { limit: 2 });

  expect(applications.items).toHaveLength(4);
  expect(applications.items.at(-1)).toEqual(application);
});

it("shares pages within an agency, without a booking's link", async ({
  server,
  agency,
  talent,
}) => {
  await agency.addBooking(talent, { whatsappLink: LINK });
  const own = await sharedPages(talent);
  await server.addAgency();

  expect(own).toMatchObject([{ items: [{ whatsappLink: null }] }]);
  // The mark would have moved, had the page been read again.
  expect(await sharedPages(await agency.addTalent())).toEqual(own);
  const stranger = await (await server.addAgency()).addTalent();
  expect(await sharedPages(stranger)).toMatchObject([{ items: [] }]);
  const plain = await talent.call(endpoints.listShifts, {
    query: { scope: 'shared', limit: 2 },
    headers: { 'accept-encoding': 'identity' },
  });
  expect([plain]).toEqual(own);
});

it('never sends a shared page that a change has outdated', async ({
  agency,
  talent,
}) => {
  const shifts = await publishDays(agency, 6);
  const before = await sharedPages(talent);

  await editShift(agency, shifts[2], { title: 'x' });
  const edited = await sharedPages(talent);
  expect(titlesOn(edited)).toEqual(['01', 'x3', '45']);
  expect([edited[0], edited[2]]).toEqual([before[0], before[2]]);

  await editShift(agency, shifts[5], hoursAhead(2));
  expect(titlesOn(await sharedPages(talent))).toEqual(['50', '1x', '34']);
  await editShift(agency, shifts[5], hoursAhead(900));
  await agency.addShift({ ...hoursAhead(999), title: '6' });
  expect(titlesOn(await sharedPages(talent))).toEqual(['01', 'x3', '45', '6']);
});

it('asks the database once for all the shared pages that are waiting', async ({
  server,
  agency,
  talent,
}) => {
  const { admission, pool } = server.context;
  const [shift] = await publishDays(agency, 1);
  await sharedPages(talent);
  await editShift(agency, shift, { title: 'x' });
  let open;
  const opened = new Promise(resolve => (open = resolve));
  [1, 2].forEach(() => admission.syncPage({ agency }, () => opened));
  const turns = vi.spyOn(admission, 'syncPage');
  const queries = vi.spyOn(pool, 'query');
  onTestFinished(() => {
    vi.restoreAllMocks();
  });

  const crowd = Array.from({ length: 10 }, () => sharedPages(talent));
  await expect.poll(() => turns.mock.calls.length).toBe(10);
  open();

  expect((await Promise.all(crowd)).flatMap(titlesOn)).toEqual(
    Array(10).fill('x'),
  );
  expect(
    queries.mock.calls.flatMap(([{ name }]) => name?.match(/\w+_shifts/) ?? []),
  ).toEqual(['changed_shifts', 'list_shifts']);
});

it('turns away full syncs in a crowd, but no later page, change or other agency', async ({
  server,
  agency,
  talent,
}) => {
  await publishDays(agency, 3);
  const { asOf, shifts } = await sync(talent, { limit: 1 });
  const stranger = await (await server.addAgency()).addTalent();
  let disperse;
  const crowded = new Promise(resolve => (disperse = resolve));
  const crowd = Array.from({ length: 150 }, () =>
    server.context.admission.syncPage({ agency }, () => crowded),
  );

  const refused = await talent.send(endpoints.sync);
  expect(refused.status).toBe(429);
  expect(refused.headers.get('retry-after')).toBe('1');
  expect(await outcomeOf(sharedPages(talent))).toBe('too_many');
  await sync(talent, { updatedSince: asOf });
  const turns = vi.spyOn(server.context.admission, 'syncPage');
  const admitted = [
    sync(stranger),
    talent.call(endpoints.listShifts, { query: { cursor: shifts.next } }),
  ].map(outcomeOf);
  await expect.poll(() => turns.mock.calls.length).toBe(2);
  disperse();
  expect(await Promise.all(admitted)).toEqual(['ok', 'ok']);
  await Promise.all(crowd);
});

it('does no work for a phone that gave up while its sync was in line', async ({
  server,
  talent,
}) => {
  const { admission, authenticate } = server.context;
  let admit;
  vi.spyOn(admission, 'giveWay').mockImplementationOnce(
    () => new Promise(resolve => (admit = resolve)),
  );
  const tokenChecks = vi.spyOn(authenticate, 'talent');
  onTestFinished(() => {
    vi.restoreAllMocks();
  });
  const phone = connect(new URL(talent.url).port, '127.0.0.1').resume();
  phone.write(
    `GET /sync HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${talent.token}\r\n\r\n`,
  );
  await expect.poll(() => admit).toBeDefined();
  await once(phone.end(), 'close');
  await sync(talent);

  admit();
  await sync(talent);
  expect(tokenChecks).toHaveBeenCalledTimes(2);
});

it('takes a made-up mark from the future for no restore', async ({
  talent,
}) => {
  const { asOf } = await sync(talent);
  for (const forged of [
    asOf.replace('.', '000.'),
    asOf.replace(/^\w+/, '00000000'),
  ]) {
    expect(await outcomeOf(sync(talent, { updatedSince: forged }))).toBe(
      'resync',
    );
  }
  expect(await outcomeOf(sync(talent, { updatedSince: asOf }))).toBe('ok');
});

it('forgets a deletion only once no mark from before it is honoured', async ({
  server,
  talent,
}) => {
  const { db } = server.context;
  const { id } = await talent.call(endpoints.createSlot, {
    body: { weekday: 1, start: '09:00', end: '17:00' },
  });
  const query = { updatedSince: (await sync(talent)).asOf };
  await talent.call(endpoints.deleteSlot, { params: { id } });
  const start = Date.now();
  const passDays = days => vi.setSystemTime(start + days * DAY_MS);
  onTestFinished(() => vi.useRealTimers());

  passDays(LIMITS.markDays - 0.5);
  await sweepOldRecords(db);
  expect((await sync(talent, query)).availability.removed).toEqual([id]);
  passDays(LIMITS.markDays + 0.5);
  await sweepOldRecords(db);
  expect(await outcomeOf(sync(talent, query))).toBe('resync');
  expect(await db.$count(tombstones)).toBe(1);
  await sweepOldRecords(db, Date.now() + DAY_MS);
  expect(await db.$count(tombstones)).toBe(0);
});

it('deletes notifications a year after their shift, from phones too, but no message', async ({
  server,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  await sendMessage(agency, { shiftId: shift.id });
  const distant = await agency.addBooking(talent, hoursAhead(24 * 30));
  const { asOf } = await sync(talent);
  await sweepOldRecords(server.context.db, Date.now() + 370 * DAY_MS);

  expect(await inboxOf(talent)).toMatchObject([
    { kind: 'message' },
    { kind: 'booked', shiftId: distant.shift.id },
  ]);
  const { notifications } = await sync(talent, { updatedSince: asOf });
  expect(notifications.removed).toHaveLength(1);
});

import { agencyEndpoints, endpoints, LIST_NAMES } from '@callmark/contract';
import { eq, getTableName } from 'drizzle-orm';
import { expect } from 'vitest';
import { inMinutes, shiftFields } from '../../../test/actors';
import { addCareer } from '../../../test/career';
import { it } from '../../../test/fixtures';
import { availability } from '../availability/tables';
import { shifts } from '../shifts/tables';
import { SYNCED_LISTS } from './lists';

const sync = (talent, updatedSince?) =>
  talent.call(endpoints.sync, { query: { updatedSince } });

const insertShift = async (db, agency, fields = {}) =>
  (
    await db
      .insert(shifts)
      .values({ ...shiftFields(fields), agencyId: agency.id })
      .returning()
  )[0];

it('sends nothing when nothing has changed', async ({
  server,
  agency,
  talent,
}) => {
  await insertShift(server.context.db, agency);
  const first = await sync(talent);
  const second = await sync(talent, first.asOf);

  expect(first.shifts.items).toHaveLength(1);
  for (const name of LIST_NAMES) {
    expect(second[name]).toMatchObject({ items: [], removed: [], next: null });
  }
});

it('sends a change to any one list', async ({ server, agency }) => {
  const { talent } = await addCareer(agency);
  let { asOf } = await sync(talent);
  for (const name of LIST_NAMES) {
    const { table } = SYNCED_LISTS[name];
    await server.context.db
      .update(table)
      .set({ agencyId: agency.id })
      .where(eq(table.agencyId, agency.id));
    const answer = await sync(talent, asOf);
    expect(answer[name].items, name).not.toEqual([]);
    asOf = answer.asOf;
  }
});

it('does not miss a change that began before a sync and committed after it', async ({
  server,
  agency,
  talent,
}) => {
  const { db } = server.context;
  const { slow, during } = await db.transaction(async tx => {
    const begun = await insertShift(tx, agency);
    await insertShift(db, agency, { title: 'Quick' });
    return { slow: begun, during: await sync(talent) };
  });

  expect(during.shifts.items).toMatchObject([{ title: 'Quick' }]);
  expect((await sync(talent, during.asOf)).shifts.items).toContainEqual(
    expect.objectContaining({ id: slow.id }),
  );
});

it('names what was deleted, and what changed and left the list', async ({
  server,
  agency,
  talent,
}) => {
  const { db } = server.context;
  const shift = await insertShift(db, agency);
  const [slot] = await db
    .insert(availability)
    .values({
      agencyId: agency.id,
      talentId: talent.id,
      weekday: 1,
      start: '09:00',
      end: '17:00',
    })
    .returning();
  const colleague = await agency.addTalent();
  const { asOf } = await sync(talent);

  await db.delete(availability).where(eq(availability.id, slot.id));
  await db
    .update(shifts)
    .set({ callTime: inMinutes(-120), endTime: inMinutes(-60) })
    .where(eq(shifts.id, shift.id));

  expect(await sync(talent, asOf)).toMatchObject({
    shifts: { items: [], removed: [shift.id] },
    availability: { items: [], removed: [slot.id] },
  });
  expect((await sync(colleague, asOf)).availability.removed).toEqual([]);
});

it.for(['yesterday', 'ffff.100', 'ffff.9.3', 'ffff.0'])(
  'asks for a fresh start on the mark %s',
  async (mark, { talent }) => {
    await expect(sync(talent, mark)).rejects.toMatchObject({ code: 'resync' });
  },
);

it('pages through a list, giving each record once', async ({ agency }) => {
  const people = await Promise.all([1, 2, 3, 4].map(() => agency.addTalent()));
  const list = cursor =>
    agency.call(agencyEndpoints.listTalent, { query: { limit: 2, cursor } });
  const first = await list(undefined);
  const second = await list(first.next);

  expect(second.next).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    people.map(({ id }) => id).sort(),
  );
  await expect(list('page-2')).rejects.toMatchObject({ code: 'invalid' });
});

it('has the triggers that record changes and deletions on every synced table', async ({
  server,
}) => {
  const { rows } = await server.context.pool.query(
    "select tgrelid::regclass || ' ' || tgname as name from pg_trigger",
  );
  const needed = Object.values(SYNCED_LISTS).flatMap(({ table }) =>
    ['stamp', ...(table.talentId ? ['record_deletion'] : [])].map(
      trigger => `${getTableName(table)} ${trigger}`,
    ),
  );
  expect(rows.map(({ name }) => name)).toEqual(expect.arrayContaining(needed));
});

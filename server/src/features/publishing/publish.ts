import { randomUUID } from 'node:crypto';
import type {
  agencyEndpoints,
  BodyOf,
  NewShift,
  Shift,
} from '@callmark/contract';
import { and, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { inScope, scopedRow } from '../../platform/db/scope';
import { derivedId } from '../../platform/db/derived-id';
import { found } from '../../platform/refusal';
import { addEvent } from '../events/events';
import { events } from '../events/tables';
import { findShift } from '../shifts/read';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { addShifts } from './add-shifts';

export function publishShift(
  db: Database,
  caller: AgencyCaller,
  shift: NewShift,
): Promise<Shift> {
  return createOnce(
    shift.id,
    () =>
      db.transaction(async tx => {
        const id = found(await addShifts(tx, caller, [shift]));
        return found(await findShift(tx, caller, id)).record;
      }),
    stored => findShift(db, caller, stored),
  );
}

/** In the order of the ids. */
async function findShifts(
  db: Database,
  caller: AgencyCaller,
  ids: string[],
): Promise<Shift[]> {
  const rows = await db
    .select({ record: shiftJson })
    .from(shifts)
    .where(and(inScope(shifts, caller), isAnyId(shifts.id, ids)))
    .orderBy(sql`array_position(${sql.param(ids)}::uuid[], ${shifts.id})`);
  return rows.map(({ record }) => record);
}

/** All or none. A shift or event whose id is already stored is answered as it stands. */
export function publishShifts(
  db: Database,
  caller: AgencyCaller,
  batch: BodyOf<typeof agencyEndpoints.publishShifts>,
): Promise<Shift[]> {
  const key =
    batch.id ?? batch.event?.id ?? batch.shifts[0]?.id ?? randomUUID();
  const event = batch.event && {
    ...batch.event,
    id: batch.event.id ?? derivedId(caller.agency.id, key, 'event'),
  };
  const wanted = batch.shifts.map((shift, index) => ({
    ...shift,
    id: shift.id ?? derivedId(caller.agency.id, key, index),
    eventId: event?.id ?? shift.eventId,
  }));
  const ids = wanted.map(({ id }) => id);

  async function addMissing(tx: Database): Promise<Shift[]> {
    if (
      event &&
      !(await tx.$count(events, scopedRow(events, caller, event.id)))
    ) {
      await addEvent(tx, caller, event);
    }
    const stored = await findShifts(tx, caller, ids);
    const storedIds = new Set(stored.map(({ id }) => id));
    await addShifts(
      tx,
      caller,
      wanted.filter(({ id }) => !storedIds.has(id)),
      shift => `shifts.${wanted.findIndex(each => each === shift)}.`,
    );
    return findShifts(tx, caller, ids);
  }

  return createOnce(
    key,
    () => db.transaction(addMissing),
    async () => {
      const record = await findShifts(db, caller, ids);
      return record.length === ids.length ? [{ record }] : [];
    },
  );
}

import { randomUUID } from 'node:crypto';
import type { NewShift, Shift } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { createOnce } from '../db/create-once';
import type { Database } from '../db/database';
import { insertRows } from '../db/insert-rows';
import type { AgencyCaller } from '../http/caller';
import { found } from '../http/refusal';
import { requireOwnForms } from './own-forms';
import { findShift } from './read';
import { shiftJson } from './records';
import { shifts } from './tables';

/** Takes at most one batch of shifts. */
export async function addShifts(
  tx: Database,
  caller: AgencyCaller,
  batch: readonly NewShift[],
  actor: 'agency' | 'admin',
): Promise<Shift[]> {
  const agencyId = caller.agency.id;
  const formIds = new Set(batch.flatMap(shift => shift.formIds));
  await requireOwnForms(tx, caller, [...formIds]);
  const named = batch.map(shift => ({
    ...shift,
    id: shift.id ?? randomUUID(),
  }));
  const insert = insertRows(
    shifts,
    named.map(shift => ({ ...shift, agencyId })),
  );
  const { rows } = await tx.execute<{ record: Shift }>(
    sql`${insert} returning ${shiftJson} as record`,
  );
  await audit(
    tx,
    { agencyId, actor },
    named.map(({ id, ...fields }) => ({
      action: 'shift.published',
      recordId: id,
      shiftId: id,
      after: fields,
    })),
  );
  return rows.map(({ record }) => record);
}

export function publishShift(
  db: Database,
  caller: AgencyCaller,
  shift: NewShift,
): Promise<Shift> {
  return createOnce(
    shift.id,
    () =>
      db.transaction(async tx =>
        found(await addShifts(tx, caller, [shift], 'agency')),
      ),
    stored => findShift(db, caller, stored),
  );
}

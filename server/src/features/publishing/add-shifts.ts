import { randomUUID } from 'node:crypto';
import type { NewShift, PlacedShift, Shift } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { audit } from '../audit/audit';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { queueAnnouncement } from './announce';
import { readReferences } from './references';

/** Stores any number of shifts without announcing them, and answers with them in the same order. A `venueId` overrules the four venue fields. */
export async function storeShifts(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly NewShift[],
  faultPrefix?: (shift: NewShift) => string,
): Promise<Shift[]> {
  const agencyId = caller.agency.id;
  const copyFor = await readReferences(tx, caller, wanted);
  const placed = wanted.map(shift => {
    const copied = copyFor(shift, faultPrefix?.(shift));
    return {
      ...({ ...shift, ...copied } as PlacedShift),
      id: shift.id ?? randomUUID(),
      checkInRadiusM: shift.checkInRadiusM ?? copied.checkInRadiusM ?? null,
    };
  });

  const added: Shift[] = [];
  for (const batch of batchesOf(placed)) {
    const insert = insertRows(
      shifts,
      batch.map(shift => ({ ...shift, agencyId })),
    );
    const { rows } = await tx.execute<{ record: Shift }>(
      sql`${insert} returning ${shiftJson} as record`,
    );
    added.push(...rows.map(({ record }) => record));
  }
  await audit(
    tx,
    caller,
    placed.map(({ id, ...fields }) => ({
      action: 'shift.published',
      recordId: id,
      shiftId: id,
      after: fields,
    })),
  );
  return added;
}

/** Stores the shifts and announces them. */
export async function addShifts(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly NewShift[],
  faultPrefix?: (shift: NewShift) => string,
): Promise<Shift[]> {
  const added = await storeShifts(tx, caller, wanted, faultPrefix);
  await queueAnnouncement(
    tx,
    caller.agency.id,
    added.map(({ id }) => id),
  );
  return added;
}

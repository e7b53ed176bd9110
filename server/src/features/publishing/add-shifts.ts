import { randomUUID } from 'node:crypto';
import type { NewShift, PlacedShift } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { audit } from '../audit/audit';
import { shifts } from '../shifts/tables';
import { queueAnnouncement } from './announce';
import { readReferences } from './references';

/** Stores any number of shifts without announcing them, and answers with their ids. A `venueId` overrules the four venue fields. */
export async function storeShifts(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly NewShift[],
  faultPrefix?: (shift: NewShift) => string,
): Promise<string[]> {
  const agencyId = caller.agency.id;
  const copyFor = await readReferences(tx, caller, wanted);
  const placed = wanted.map(shift => {
    const copied = copyFor(shift, faultPrefix?.(shift));
    // An object that begins with a spread takes V8 four times as long to extend.
    return {
      filled: 0,
      ...(shift as PlacedShift),
      ...copied,
      id: shift.id ?? randomUUID(),
      agencyId,
      checkInRadiusM: shift.checkInRadiusM ?? copied.checkInRadiusM ?? null,
    };
  });

  for (const batch of batchesOf(placed)) {
    await tx.execute(insertRows(shifts, batch));
  }
  await audit(
    tx,
    caller,
    // Any other first value is in the shift itself, or in the entry of the edit that replaced it.
    placed.map(({ id, callTime, endTime, spots, payRate, payUnit }) => ({
      action: 'shift.published',
      recordId: id,
      shiftId: id,
      after: { callTime, endTime, spots, payRate, payUnit },
    })),
  );
  return placed.map(({ id }) => id);
}

/** Stores the shifts and announces them. */
export async function addShifts(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly NewShift[],
  faultPrefix?: (shift: NewShift) => string,
): Promise<string[]> {
  const ids = await storeShifts(tx, caller, wanted, faultPrefix);
  await queueAnnouncement(tx, caller.agency.id, ids);
  return ids;
}

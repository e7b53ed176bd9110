import { randomUUID } from 'node:crypto';
import type { NewShift, PlacedShift, Shift } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { readRecord } from '../../platform/lists/records';
import { found } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { findShift } from '../shifts/read';
import { shiftJson } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { venueList } from '../venues/records';
import { requireOwnForms } from './own-forms';

/** Takes at most one batch of shifts. */
export async function addShifts(
  tx: Database,
  caller: AgencyCaller,
  batch: readonly PlacedShift[],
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
    caller,
    named.map(({ id, ...fields }) => ({
      action: 'shift.published',
      recordId: id,
      shiftId: id,
      after: fields,
    })),
  );
  return rows.map(({ record }) => record);
}

async function withVenue(
  tx: Database,
  caller: AgencyCaller,
  shift: NewShift,
): Promise<PlacedShift> {
  if (!shift.venueId) {
    return shift as PlacedShift;
  }
  const venue = await readRecord(tx, venueList, caller, shift.venueId);
  return {
    ...shift,
    venueName: venue.name,
    venueAddress: venue.address,
    venueLat: venue.lat,
    venueLng: venue.lng,
    checkInRadiusM: shift.checkInRadiusM ?? venue.checkInRadiusM,
  };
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
        found(
          await addShifts(tx, caller, [await withVenue(tx, caller, shift)]),
        ),
      ),
    stored => findShift(db, caller, stored),
  );
}

import type { Shift } from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { shiftJson } from './records';
import { shifts } from './tables';

/**
 * Locks those of the shifts that are in the caller's scope. Lock people first.
 * `no key update` holds off other changes and new applications; `update` also
 * holds off check-ins.
 */
export async function lockShifts(
  tx: Database,
  caller: Caller,
  ids: readonly string[],
  strength: 'update' | 'no key update',
): Promise<Shift[]> {
  const rows = await tx
    .select({ record: shiftJson })
    .from(shifts)
    .where(and(isAnyId(shifts.id, ids), inScope(shifts, caller)))
    .orderBy(shifts.id)
    .for(strength);
  return rows.map(({ record }) => record);
}

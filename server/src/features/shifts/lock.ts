import type { Shift } from '@callmark/contract';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import { found } from '../../platform/refusal';
import { shiftJson } from './records';
import { shifts } from './tables';

/**
 * Locks are taken in one order, so that no two calls deadlock: the person, the
 * shift, the application. `no key update` holds off other changes to the shift;
 * `update` also holds off new applications and check-ins.
 */
export async function lockShift(
  tx: Database,
  caller: Caller,
  id: string,
  strength: 'update' | 'no key update',
): Promise<Shift> {
  const rows = await tx
    .select({ record: shiftJson })
    .from(shifts)
    .where(scopedRow(shifts, caller, id))
    .for(strength);
  return found(rows).record;
}

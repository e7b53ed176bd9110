import type { Shift } from '@callmark/contract';
import type { Database } from '../db/database';
import type { AgencyCaller } from '../http/caller';
import { found } from '../http/refusal';
import { scopedRow } from '../talent/ownership';
import { shiftJson } from './records';
import { shifts } from './tables';

/**
 * Locks are taken in one order, so that no two calls deadlock: the person, the
 * shift, the application. `no key update` holds off other changes to the shift;
 * `update` also holds off new applications and check-ins.
 */
export async function lockShift(
  tx: Database,
  caller: AgencyCaller,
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

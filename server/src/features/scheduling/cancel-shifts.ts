import type { Shift } from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { batchesOf } from '../../platform/db/batches';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import type { BulkOutcome } from '../../platform/http/bulk';
import { cancelAndTell } from '../applications/cancel';
import { type LockedRoster, updateShifts } from '../applications/locked-roster';
import { lockApplications } from '../applications/records';
import { changeCrews } from '../applications/roster';
import { applications, IS_ACTIVE } from '../applications/tables';
import { audit } from '../audit/audit';

/** Few enough that nobody waits long for the locks on their crews. */
const SHIFTS_PER_TRANSACTION = 200;

async function cancelLocked(
  roster: LockedRoster,
  reason: string | null,
): Promise<Map<string, Shift>> {
  const { tx, caller } = roster;
  const ids = [...roster.shifts.values()]
    .filter(({ status }) => status === 'open' || status === 'full')
    .map(({ id }) => id);
  const active = await lockApplications(
    tx,
    and(isAnyId(applications.shiftId, ids), IS_ACTIVE),
  );
  await cancelAndTell(roster, active, { scope: 'shift', note: reason });
  const after = { cancelled: true, cancelReason: reason };
  await updateShifts(roster, ids, { ...after, cancelledAt: NOW });
  await audit(
    tx,
    caller,
    ids.map(id => ({
      action: 'shift.cancelled',
      recordId: id,
      shiftId: id,
      after,
    })),
  );
  return roster.shifts;
}

/**
 * A shift may be called off while it runs, and time already clocked stays payable.
 * Many are cancelled in several transactions. If one fails, the same call finishes the rest.
 */
export async function cancelShifts(
  db: Database,
  caller: AgencyCaller,
  ids: readonly string[],
  reason: string | null,
): Promise<BulkOutcome<Shift>> {
  const outcome: BulkOutcome<Shift> = { items: [], skipped: [] };
  for (const batch of batchesOf(ids, SHIFTS_PER_TRANSACTION)) {
    const shifts = await db.transaction(tx =>
      changeCrews(tx, caller, batch, roster => cancelLocked(roster, reason)),
    );
    for (const id of batch) {
      const shift = shifts.get(id);
      if (shift?.status === 'cancelled') {
        outcome.items.push(shift);
      } else {
        outcome.skipped.push({
          id,
          cause: shift ? 'shift_ended' : 'not_found',
        });
      }
    }
  }
  return outcome;
}

import { isDeepStrictEqual } from 'node:util';
import type { AuditEntry } from '@callmark/contract';
import { type Caller, rightsOf } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { auditEntries } from './tables';

export interface Change {
  /** Such as `shift.edited`. */
  action: `${string}.${string}`;
  recordId: string;
  shiftId?: string | null;
  talentId?: string;
  before?: object;
  /** Only these fields are compared. Give none that says who a person is or where they were. */
  after: object;
}

function differences(before: object, after: object): AuditEntry['changes'] {
  const changes: AuditEntry['changes'] = {};
  for (const [field, to] of Object.entries(after)) {
    const from = Reflect.get(before, field) ?? null;
    if (to !== undefined && !isDeepStrictEqual(from, to)) {
      changes[field] = { from, to };
    }
  }
  return changes;
}

/** Call it in the transaction that makes the changes. */
export async function audit(
  tx: Database,
  caller: Caller,
  changes: readonly Change[],
): Promise<void> {
  const { actor, staffId } = rightsOf(caller);
  for (const batch of batchesOf(changes)) {
    const entries = batch.map(
      ({ before = {}, after, action, recordId, shiftId, talentId }) => ({
        agencyId: caller.agency.id,
        actor,
        staffId,
        action,
        recordId,
        shiftId,
        talentId,
        changes: differences(before, after),
      }),
    );
    await tx.execute(insertRows(auditEntries, entries));
  }
}

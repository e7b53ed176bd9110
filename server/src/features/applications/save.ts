import type { Application } from '@callmark/contract';
import { isAnyId } from '../../platform/db/any-id';
import { NOW } from '../../platform/db/columns';
import { audit } from '../audit/audit';
import { countBookings, type LockedRoster } from './locked-roster';
import { applicationJson } from './records';
import { applications } from './tables';

export type ApplicationEdits = Partial<
  Pick<
    Application,
    | 'status'
    | 'cancelledBy'
    | 'reason'
    | 'confirmedAt'
    | 'agreedTerms'
    | 'releaseRequestedAt'
    | 'releaseReason'
  >
>;

/** Makes the same edits to each locked application, with its shift's filled spots and the audit trail. */
export async function saveApplications(
  roster: LockedRoster,
  locked: readonly Application[],
  verb: string,
  edits: ApplicationEdits,
): Promise<Application[]> {
  if (locked.length === 0) {
    return [];
  }
  const { tx, caller } = roster;
  const ids = locked.map(({ id }) => id);
  const saved = await tx
    .update(applications)
    .set({ ...edits, cancelledAt: edits.cancelledBy && NOW })
    .where(isAnyId(applications.id, ids))
    .returning({ record: applicationJson });
  if (edits.status) {
    const booked = edits.status === 'booked';
    await countBookings(
      roster,
      locked.filter(({ status }) => (status === 'booked') !== booked),
    );
  }
  await audit(
    tx,
    caller,
    locked.map(before => ({
      action: `application.${verb}`,
      recordId: before.id,
      shiftId: before.shiftId,
      talentId: before.talentId,
      before,
      // The trail outlives erasure, so it keeps none of a person's own words.
      after: { ...edits, releaseReason: undefined },
    })),
  );
  return saved.map(({ record }) => record);
}

import type { Profile } from '@callmark/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { refuseIf } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { updateProfile } from '../talent/profiles';
import { talentList } from '../talent/records';
import { talent } from '../talent/tables';

const REQUESTED = {
  deletionRequestedAt: sql`coalesce(${talent.deletionRequestedAt}, now())`,
};
const WITHDRAWN = { deletionRequestedAt: null };

/** Someone who left and was added again has documents under a profile that they can no longer ask from. */
function isEarlierProfileOf({ agencyId, email }: Profile): SQL | undefined {
  return and(
    eq(talent.agencyId, agencyId),
    eq(talent.email, email),
    eq(talent.status, 'deactivated'),
  );
}

export function requestDeletion(
  db: Database,
  talentId: string,
): Promise<Profile> {
  return db.transaction(async tx => {
    const profile = await updateProfile(tx, talentId, REQUESTED);
    await tx.update(talent).set(REQUESTED).where(isEarlierProfileOf(profile));
    return profile;
  });
}

/** Clears every profile that the same request marked. One made earlier, from an earlier profile, stands. */
export function withdrawDeletionRequest(
  db: Database,
  caller: Caller,
  talentId: string,
): Promise<void> {
  return db.transaction(async tx => {
    const before = await lockRecord(tx, talentList, caller, talentId);
    refuseIf(before.status === 'erased' ? 'talent_erased' : null);
    if (!before.deletionRequestedAt) {
      return;
    }
    await updateProfile(tx, talentId, WITHDRAWN);
    await tx
      .update(talent)
      .set(WITHDRAWN)
      .where(
        and(
          isEarlierProfileOf(before),
          eq(talent.deletionRequestedAt, before.deletionRequestedAt),
        ),
      );
    await audit(tx, caller, [
      {
        action: 'talent.deletion_request_withdrawn',
        recordId: talentId,
        talentId,
        before,
        after: WITHDRAWN,
      },
    ]);
  });
}

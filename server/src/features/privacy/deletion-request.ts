import type { Profile } from '@callmark/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { updateProfile } from '../talent/profiles';
import { talent } from '../talent/tables';

const REQUESTED = {
  deletionRequestedAt: sql`coalesce(${talent.deletionRequestedAt}, now())`,
};

/** Someone who left and was added again has documents under a profile that they can no longer ask from. */
export function requestDeletion(
  db: Database,
  talentId: string,
): Promise<Profile> {
  return db.transaction(async tx => {
    const profile = await updateProfile(tx, talentId, REQUESTED);
    await tx
      .update(talent)
      .set(REQUESTED)
      .where(
        and(
          eq(talent.agencyId, profile.agencyId),
          eq(talent.email, profile.email),
          eq(talent.status, 'deactivated'),
        ),
      );
    return profile;
  });
}

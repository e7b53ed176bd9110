import type { Profile } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { talent } from './tables';

/** Guards rules that span a person's records. It is taken before any shift's lock. */
export async function lockPerson(
  tx: Database,
  talentId: string,
): Promise<Pick<Profile, 'status'>> {
  const rows = await tx
    .select({ status: talent.status })
    .from(talent)
    .where(eq(talent.id, talentId))
    .for('no key update');
  return found(rows);
}

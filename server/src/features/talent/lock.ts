import type { Profile } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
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

/** Locks in order of id, and gives the ids of those it locked. With `skipLocked`, it waits for nobody. */
export async function lockPeople(
  tx: Database,
  agencyId: string,
  talentIds: Iterable<string>,
  options?: { skipLocked: true },
): Promise<string[]> {
  const rows = await tx
    .select({ id: talent.id })
    .from(talent)
    .where(and(eq(talent.agencyId, agencyId), isAnyId(talent.id, talentIds)))
    .orderBy(talent.id)
    .for('no key update', options);
  return rows.map(({ id }) => id);
}

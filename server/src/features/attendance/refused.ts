import { type Cause, type CheckOut, codeOf } from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { Refusal } from '../../platform/refusal';
import { refusedAttendance } from './tables';

type Attempt = CheckOut &
  Pick<typeof refusedAttendance.$inferSelect, 'kind' | 'distanceM'>;

/** The attempt may be the only proof that someone came, so it is kept, once, before it is refused. */
export async function storeAndRefuse(
  db: Database,
  caller: TalentCaller,
  attempt: Attempt,
  cause: Cause,
): Promise<never> {
  await db
    .insert(refusedAttendance)
    .values({
      ...attempt,
      ...ownerOf(caller),
      id: undefined,
      code: codeOf(cause),
    })
    .onConflictDoNothing();
  throw new Refusal(
    cause,
    cause === 'photo_lost' ? { faults: { photoKey: 'photo_required' } } : {},
  );
}

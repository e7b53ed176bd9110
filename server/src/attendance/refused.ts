import { type Cause, type CheckOut, codeOf } from '@callmark/contract';
import type { Database } from '../db/database';
import type { TalentCaller } from '../http/caller';
import { Refusal } from '../http/refusal';
import { ownerOf } from '../talent/ownership';
import { refusedAttendance } from './tables';

type Attempt = CheckOut &
  Pick<typeof refusedAttendance.$inferSelect, 'kind' | 'distanceM'>;

/** The attempt may be the only proof that someone came, so it is kept, once, before it is refused. */
export async function keepAndRefuse(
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

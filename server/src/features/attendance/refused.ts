import {
  type Cause,
  type CheckOut,
  codeOf,
  type RefusalCode,
} from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { Refusal } from '../../platform/refusal';
import { refusedAttendance } from './tables';

export type Attempt = CheckOut &
  Pick<typeof refusedAttendance.$inferSelect, 'kind' | 'distanceM'>;

/** Gives its id, unless it was stored before. */
export async function storeAttempt(
  db: Database,
  caller: TalentCaller,
  attempt: Attempt,
  code: RefusalCode,
): Promise<string | undefined> {
  const [stored] = await db
    .insert(refusedAttendance)
    .values({ ...attempt, ...ownerOf(caller), id: undefined, code })
    .onConflictDoNothing()
    .returning({ id: refusedAttendance.id });
  return stored?.id;
}

/** The attempt may be the only proof that someone came, so it is kept, once, before it is refused. */
export async function storeAndRefuse(
  db: Database,
  caller: TalentCaller,
  attempt: Attempt,
  cause: Cause,
): Promise<never> {
  await storeAttempt(db, caller, attempt, codeOf(cause));
  throw new Refusal(
    cause,
    cause === 'photo_lost' ? { faults: { photoKey: 'photo_required' } } : {},
  );
}

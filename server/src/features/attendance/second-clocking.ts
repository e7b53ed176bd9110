import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { requireOwnFiles } from '../media/own-files';
import { notify } from '../notifications/notify';
import { readTerms } from '../shifts/read-terms';
import { type Attempt, storeAttempt } from './refused';

/**
 * Keeps a check-in or check-out that differs from the stored one, as from a second
 * phone, and tells the person once. Its time matters most, so a faulty photo is left out.
 */
export async function keepSecondClocking(
  db: Database,
  caller: TalentCaller,
  attempt: Attempt,
): Promise<void> {
  const { shiftId, kind, at } = attempt;
  const [photo] = await requireOwnFiles(
    db,
    caller,
    [attempt.photoKey],
    'photo',
  ).catch((error: unknown) =>
    error instanceof Refusal ? [] : Promise.reject(error),
  );
  await db.transaction(async tx => {
    const photoKey = photo?.key ?? null;
    const recordId = await storeAttempt(
      tx,
      caller,
      { ...attempt, photoKey },
      'duplicate',
    );
    if (recordId) {
      const details = {
        kind: 'second_clocking',
        shift: await readTerms(tx, shiftId),
        direction: kind === 'check_in' ? 'in' : 'out',
        at,
      } as const;
      await notify(tx, caller.agency, [
        { talentId: caller.talentId, shiftId, recordId, details },
      ]);
    }
  });
}

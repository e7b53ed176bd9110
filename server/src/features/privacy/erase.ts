import type { agencyEndpoints, ReplyOf } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { dropJobsOf, queue, type Task } from '../../platform/jobs/queue';
import { lockRecord, readRecord } from '../../platform/lists/records';
import { refuseIfChanged } from '../../platform/refusal';
import {
  deleteExpiredRateLimits,
  LIMIT_WINDOW_MS,
} from '../accounts/rate-limits';
import { audit } from '../audit/audit';
import { removeFilesOf } from '../media/removal';
import { deactivate } from '../membership/access';
import { lockPayroll } from '../payments/add-payments';
import { lockPerson } from '../talent/lock';
import { updateProfile } from '../talent/profiles';
import { talentList } from '../talent/records';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { markErased } from './erasure-marks';
import { blankAuditTrail, removeNameIfDue } from './pay-records';
import { removePersonalRecords } from './personal-records';
import { settlementOf } from './settlement';

/** Everything but the name and the payroll reference, which go with the pay records. */
const ERASED_PROFILE = {
  status: 'erased' as const,
  email: '',
  phone: '',
  dateOfBirth: null,
  addressLine: '',
  postcode: '',
  bankLast4: '',
  weeklyHoursLimit: null,
  roles: [],
  language: 'en' as const,
  newShiftAlerts: false,
  passwordHash: null,
  deletionRequestedAt: null,
};

/** Asking again changes nothing, and answers with what is still outstanding. */
export async function erase(
  { db, settings }: Context,
  caller: AgencyCaller,
  talentId: string,
  seen: string | undefined,
): Promise<ReplyOf<typeof agencyEndpoints.eraseTalent>> {
  const { agency } = caller;
  await catchUpTimesheets(db, { agencyId: agency.id, talentId });
  await db.transaction(async tx => {
    await lockPayroll(tx, agency);
    const before = await lockRecord(tx, talentList, caller, talentId);
    if (before.status === 'erased') {
      return;
    }
    refuseIfChanged(before, seen);
    await deactivate(tx, caller, talentId);
    const { status } = await updateProfile(tx, talentId, ERASED_PROFILE);
    await markErased(tx, agency.id, before);
    await removePersonalRecords(tx, talentId);
    await blankAuditTrail(tx, talentId);
    await removeNameIfDue(tx, talentId);
    await audit(tx, caller, [
      {
        action: 'talent.erased',
        recordId: talentId,
        talentId,
        before,
        after: { status },
      },
    ]);
    await dropJobsOf(tx, talentId);
    await queue(tx, finishErasure, [
      { personId: talentId, payload: { talentId }, delayMs: LIMIT_WINDOW_MS },
    ]);
    await removeFilesOf(tx, settings.MEDIA_DIR, talentId);
  });
  return {
    ...(await readRecord(db, talentList, caller, talentId)),
    settlement: await settlementOf(db, agency, talentId),
  };
}

/**
 * Removes what a request under way wrote after the erasure, and the counts of
 * wrong passwords. Those run out first, since they guard other agencies' accounts too.
 */
export const finishErasure: Task<{ talentId: string }> = {
  name: 'finish_erasure',
  run: ({ db, settings }, { talentId }) =>
    db.transaction(async tx => {
      await lockPerson(tx, talentId);
      await removePersonalRecords(tx, talentId);
      await deleteExpiredRateLimits(tx);
      await removeFilesOf(tx, settings.MEDIA_DIR, talentId);
    }),
};

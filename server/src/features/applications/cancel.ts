import type { Application, NotificationDetails } from '@callmark/contract';
import { and, eq, gt, not, or } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { IS_OPEN, offers } from '../offers/tables';
import { shifts } from '../shifts/tables';
import { termsOf } from '../shifts/terms';
import { lockPerson } from '../talent/lock';
import { addNotice, type LockedRoster, shiftIn } from './locked-roster';
import { closeOffers } from './offer-status';
import { IS_CHECKED_IN, lockApplications } from './records';
import { changeRoster } from './roster';
import { saveApplications } from './save';
import { applications, IS_ACTIVE, IS_BOOKED } from './tables';

type Cancellation = Extract<NotificationDetails, { kind: 'shift_cancelled' }>;

const BY_AGENCY = { status: 'cancelled', cancelledBy: 'agency' } as const;

/** Cancels for the agency. Each person is told of the shift on the terms that they had agreed to. */
export function cancelAndTell(
  roster: LockedRoster,
  active: readonly Application[],
  why: Omit<Cancellation, 'kind' | 'shift'>,
): Promise<Application[]> {
  for (const each of active) {
    addNotice(roster, each, {
      kind: 'shift_cancelled',
      ...why,
      shift: each.agreedTerms ?? termsOf(shiftIn(roster, each.shiftId)),
    });
  }
  return saveApplications(roster, active, 'cancelled', {
    ...BY_AGENCY,
    reason: why.note,
  });
}

/** Frees the spots of someone who is leaving. A booking that has begun stays, since it may be owed pay. */
export async function cancelUpcomingApplications(
  tx: Database,
  caller: AgencyCaller,
  talentId: string,
): Promise<void> {
  await lockPerson(tx, talentId);
  const upcoming = await tx
    .select({ id: applications.id, shiftId: shifts.id })
    .from(shifts)
    .innerJoin(applications, eq(applications.shiftId, shifts.id))
    .where(
      and(
        eq(applications.talentId, talentId),
        IS_ACTIVE,
        gt(shifts.endTime, NOW),
        or(gt(shifts.callTime, NOW), not(IS_BOOKED)),
      ),
    );
  const offered = await tx
    .select({ shiftId: offers.shiftId })
    .from(offers)
    .where(and(eq(offers.talentId, talentId), IS_OPEN));
  const placements = [...upcoming, ...offered].map(({ shiftId }) => ({
    talentId,
    shiftId,
  }));
  const ids = upcoming.map(({ id }) => id);
  const theirs = and(isAnyId(applications.id, ids), IS_ACTIVE);

  await changeRoster(tx, caller, placements, async roster => {
    // Waits for any check-in under way, so that the next statement sees it.
    await lockApplications(tx, theirs);
    const unworked = await lockApplications(
      tx,
      and(theirs, not(IS_CHECKED_IN)),
    );
    const booked = unworked.filter(({ status }) => status === 'booked');
    const applied = unworked.filter(({ status }) => status !== 'booked');
    // They can no longer read their inbox, but the mail keeps them from turning up.
    await cancelAndTell(roster, booked, { scope: 'booking', note: null });
    await saveApplications(roster, applied, 'cancelled', BY_AGENCY);
    await closeOffers(roster, placements, 'withdrawn');
  });
}

import type { Shift } from '@callmark/contract';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import { notifications } from '../notifications/tables';
import { IS_OPEN, offers } from '../offers/tables';
import type { Placement } from '../shifts/placements';
import { termsOf } from '../shifts/terms';
import { decideBookings } from './booking-decision';
import { addNotice, type LockedRoster, shiftIn } from './locked-roster';
import { openOffers } from './offer-status';
import { wasTurnedAway } from './records';
import { applications } from './tables';

type Transition = (before: Shift, after: Shift) => boolean;

const WAS_TOLD = sql`exists (select from ${notifications}
  where ${notifications.talentId} = ${applications.talentId}
    and ${notifications.recordId} = ${applications.id}
    and ${notifications.kind} = 'waiting_list')`;

const hasClosed: Transition = (before, { status }) =>
  status !== before.status && (status === 'full' || status === 'cancelled');

const spotsOnOffer = ({ autoBook, status, spots, filled }: Shift): number =>
  autoBook && status === 'open' ? spots - filled : 0;

const hasMoreOnOffer: Transition = (before, after) =>
  spotsOnOffer(after) > spotsOnOffer(before);

function applicantsOf(
  { tx }: LockedRoster,
  shiftIds: readonly string[],
  condition: SQL,
): Promise<(Placement & { id: string })[]> {
  const { id, talentId, shiftId, status } = applications;
  return tx
    .select({ id, talentId, shiftId })
    .from(applications)
    .where(and(isAnyId(shiftId, shiftIds), eq(status, 'applied'), condition));
}

/** An applicant hears of the waiting list once, however often the shift fills. */
async function close(roster: LockedRoster, shiftIds: string[]): Promise<void> {
  await roster.tx
    .update(offers)
    .set({ status: 'withdrawn' })
    .where(and(isAnyId(offers.shiftId, shiftIds), IS_OPEN));
  for (const waiting of await applicantsOf(roster, shiftIds, not(WAS_TOLD))) {
    const shift = termsOf(shiftIn(roster, waiting.shiftId));
    addNotice(roster, waiting, { kind: 'waiting_list', shift });
  }
}

async function offerToApplicants(
  roster: LockedRoster,
  shiftIds: string[],
): Promise<void> {
  const waiting = await applicantsOf(
    roster,
    shiftIds,
    not(wasTurnedAway(applications.talentId, applications.shiftId)),
  );
  const verdicts = await decideBookings(roster, waiting, 'each_alone');
  await openOffers(
    roster,
    verdicts.filter(({ cause }) => !cause).map(({ request }) => request),
  );
}

/**
 * Compares the roster's shifts with how they were. One that has filled tells its
 * applicants, and one that is auto-booked offers them each spot that comes free.
 */
export async function followSpots(
  roster: LockedRoster,
  before: readonly Shift[],
): Promise<void> {
  for (const [applies, follow] of [
    [hasClosed, close],
    [hasMoreOnOffer, offerToApplicants],
  ] as const) {
    const shiftIds = before
      .filter(shift => applies(shift, shiftIn(roster, shift.id)))
      .map(({ id }) => id);
    if (shiftIds.length > 0) {
      await follow(roster, shiftIds);
    }
  }
}

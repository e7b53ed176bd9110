import {
  type Application,
  type CancelledBooking,
  hasEnded,
  type Interval,
  NOTHING_ACCEPTED,
  type PayPolicy,
  planOf,
  toMs,
  type WorkFacts,
} from '@callmark/contract';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { payRules } from '../pay-rules/tables';
import type { Placement } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import { WORK_JOINS, WORK_JSON } from './work-sql';

export type PayingAgency = Pick<AgencyRules, 'id' | 'timezone' | 'currency'>;

/** One person's time on one shift, which may have no timesheet yet. */
export interface Work extends WorkFacts, Placement {
  everBooked: boolean;
  note: string | null;
  stored: { id: string; reach: Interval } | null;
}

export async function loadPolicy(
  db: Database,
  { id, timezone, currency }: PayingAgency,
): Promise<PayPolicy> {
  const ruleSets = await db
    .select()
    .from(payRules)
    .where(eq(payRules.agencyId, id));
  return { ruleSets, timezone, currency };
}

type Booking = Pick<
  Application,
  | 'status'
  | 'cancelledAt'
  | 'cancelledBy'
  | 'releaseRequestedAt'
  | 'agreedTerms'
>;

/** Once stored, it keeps the times that the person lost, wherever the shift is moved afterwards. */
export function cancellationOf(
  booking: Booking,
  shift: Work['shift'],
  stored: CancelledBooking | null,
): CancelledBooking | null {
  const { cancelledAt: at, agreedTerms } = booking;
  if (
    !at ||
    booking.status === 'booked' ||
    booking.cancelledBy !== 'agency' ||
    booking.releaseRequestedAt
  ) {
    return null;
  }
  if (stored?.at === at) {
    return stored;
  }
  const plan = planOf({ shift });
  if (!agreedTerms) {
    return { at, ...plan };
  }
  // With a change still to accept, they have lost whichever times were to come first.
  const [{ callTime, endTime, breakMin } = plan] = [agreedTerms, plan]
    .filter(times => !hasEnded(times, toMs(at)))
    .sort((a, b) => toMs(a.callTime) - toMs(b.callTime));
  const { payRate, payUnit } = agreedTerms;
  return { at, callTime, endTime, breakMin, payRate, payUnit };
}

/** `keys` is a query for distinct rows of `talent_id` and `shift_id`. Those of another agency's shifts are left out. */
export async function loadWork(
  db: Database,
  agency: PayingAgency,
  keys: SQL,
  planName = '',
): Promise<Work[]> {
  const rows = await db
    .select({ row: WORK_JSON })
    .from(sql`(${keys}) asked ${WORK_JOINS}`)
    .where(eq(shifts.agencyId, agency.id))
    .prepare(planName)
    .execute();

  return rows.map(({ row: { facts, clocked, booking, sheet } }) => {
    const cancellation = sheet?.cancellation ?? null;
    return {
      ...facts,
      attendance: clocked,
      booked: booking?.status === 'booked',
      everBooked: booking !== null,
      cancellation: booking
        ? cancellationOf(booking, facts.shift, cancellation)
        : cancellation,
      note: sheet?.note ?? null,
      decisions: sheet?.decisions ?? [],
      accepted: sheet?.accepted ?? NOTHING_ACCEPTED,
      // Deleting the payment that carried it over leaves it as ordinary unpaid work.
      carriedOver:
        Boolean(sheet?.carriedOver) &&
        facts.paymentLines.some(line => !line.element),
      stored: sheet && {
        id: sheet.id,
        reach: { start: toMs(sheet.reachFrom), end: toMs(sheet.reachTo) },
      },
    };
  });
}

import type { Adjustment } from '../../schemas/adjustment';
import type { Attendance } from '../../schemas/attendance';
import type { HoursQuery } from '../../schemas/hours-query';
import type { PaymentLine } from '../../schemas/payment';
import type { Shift } from '../../schemas/shift';
import type { Timesheet, TimesheetLine } from '../../schemas/timesheet';
import { HOUR_MS, toMs } from '../agency-time';
import type { ShiftTimes } from '../shifts';
import { enclosing, type Interval, intervalOf } from './intervals';

export type ShiftPlan = ShiftTimes & Pick<Shift, 'breakMin'>;
export type PayTerms = ShiftPlan & Pick<Shift, 'payRate' | 'payUnit'>;

/** Time that is paid, but for the break within it. */
export interface PaidSpan extends Interval {
  break: Interval;
}

export interface HoursDecision {
  by: NonNullable<Timesheet['decidedBy']>;
  /** Null for a no-show. */
  span: PaidSpan | null;
  queryId?: string;
  /** What had been clocked by then: the earliest check-in, and whether there was a check-out. */
  checkIn: number | null;
  checkedOut: boolean;
}

/** What the agency has accepted besides the times. */
export interface Accepted {
  /** How many of the attendance's flags. */
  flags: number;
  /** That the minimum is due even if the person left early. */
  minimum: boolean;
  /** The sum of hand-written lines of which a run is to pay the rest. */
  byHand: string | null;
}

export const NOTHING_ACCEPTED: Accepted = {
  flags: 0,
  minimum: true,
  byHand: null,
};

/** The agency's cancellation of a booking, with the times that were lost, and the rate if the shift's new one was never agreed to. */
export interface CancelledBooking
  extends ShiftPlan, Partial<Pick<Shift, 'payRate' | 'payUnit'>> {
  at: string;
}

export interface LineOnPayment extends Pick<
  PaymentLine,
  'element' | 'name' | 'hours' | 'rate' | 'amount'
> {
  /** On the first of a shift's hand-written lines: the wages that they stood for. The rest was on top. */
  covers: TimesheetLine[] | null;
}

/** All that is on record about one person's time on one shift. */
export interface WorkFacts {
  shiftId: string;
  /** `plannedEndTime` is the end as it was before the agency ended the shift early. */
  shift: PayTerms & { plannedEndTime: string | null };
  booked: boolean;
  cancellation: CancelledBooking | null;
  /** Their bookings on other shifts since this one was cancelled or ended early. */
  rebookings: readonly ShiftTimes[];
  attendance: Pick<
    Attendance,
    'checkInAt' | 'checkOutAt' | 'flagReasons'
  > | null;
  attempts: Timesheet['attempts'];
  queries: readonly Pick<HoursQuery, 'status'>[];
  /** The last one counts. Those before it count again if its query is later rejected. */
  decisions: HoursDecision[];
  accepted: Accepted;
  adjustments: readonly Pick<Adjustment, 'description' | 'amount'>[];
  /** Oldest first. */
  paymentLines: readonly LineOnPayment[];
  /** It was paid before there were timesheets, and keeps that reckoning until it is next decided. */
  carriedOver: boolean;
}

export function lastDecisionOn({
  decisions,
}: WorkFacts): HoursDecision | undefined {
  return decisions[decisions.length - 1];
}

/** The shift as it was planned, before the agency ended it early. */
export function planOf({ shift }: Pick<WorkFacts, 'shift'>): ShiftPlan {
  const { callTime, endTime, plannedEndTime, breakMin } = shift;
  return { callTime, endTime: plannedEndTime ?? endTime, breakMin };
}

/** A refused clocking this near a span shows that the person was there for it. */
const NEAR_MS = 2 * HOUR_MS;

/** Whether these hours were clocked, and refused, on a shift that had been moved to a later time. */
export function wasBeforeMove(
  { shift, attendance, attempts }: WorkFacts,
  span: Interval | null | undefined,
): boolean {
  const begins = Math.min(
    toMs(shift.callTime),
    toMs(attendance?.checkInAt ?? Infinity),
  );
  return (
    !!span &&
    span.end < begins &&
    attempts.some(
      ({ at, code }) =>
        code !== 'duplicate' &&
        span.start - NEAR_MS <= toMs(at) &&
        toMs(at) <= span.end + NEAR_MS,
    )
  );
}

/** The stored check-in, or a second one that was made before it. */
export function earliestCheckIn({
  attendance,
  attempts,
}: WorkFacts): number | null {
  const others = attempts
    .filter(({ kind, code }) => kind === 'check_in' && code === 'duplicate')
    .map(({ at }) => toMs(at));
  return attendance && Math.min(toMs(attendance.checkInAt), ...others);
}

/** All the time in which this work can bear on the person's other work, overtime aside. */
export function reachOf(work: WorkFacts): Interval {
  const { shift, attendance, cancellation } = work;
  return [
    intervalOf(shift),
    intervalOf(planOf(work)),
    cancellation && intervalOf(cancellation),
    attendance && {
      start: toMs(attendance.checkInAt),
      end: toMs(attendance.checkOutAt ?? attendance.checkInAt),
    },
    lastDecisionOn(work)?.span,
  ]
    .flatMap(interval => interval ?? [])
    .reduce(enclosing);
}

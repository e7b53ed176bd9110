import type { Attendance } from '../schemas/attendance';
import type { HoursQuery } from '../schemas/hours-query';
import type { HoldReason, Payment, PaymentLine } from '../schemas/payment';
import type { Shift } from '../schemas/shift';
import { MINUTE_MS, toMs } from './agency-time';
import {
  hoursBetween,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
  toHundredths,
} from './decimals';
import { type ShiftTimes } from './shifts';

const OVERRUN_MS = 30 * MINUTE_MS;

export type Rate = Pick<Shift, 'payRate' | 'payUnit'>;

/** Hours × rate, or the flat rate. No hours earn nothing, flat rate or not. */
export function payFor(rate: Rate, hours: string): string {
  return rate.payUnit === 'shift' && toHundredths(hours) > 0
    ? rate.payRate
    : multiplyDecimals(hours, rate.payRate);
}

export function estimatedPay(shift: Rate & ShiftTimes): string {
  return payFor(shift, hoursBetween(shift.callTime, shift.endTime));
}

/** All that is on record about one person's time on one shift. */
export interface WorkRecord {
  shift: Rate & ShiftTimes;
  attendance: Pick<
    Attendance,
    | 'checkInAt'
    | 'checkOutAt'
    | 'hours'
    | 'flagged'
    | 'reviewedHours'
    | 'reviewedAt'
  > | null;
  queries: readonly Pick<HoursQuery, 'status' | 'hours' | 'reviewedAt'>[];
}

function lastDecision({ attendance, queries }: WorkRecord): {
  hours: string | null;
  at: number;
} {
  let last = {
    hours: attendance?.reviewedHours ?? null,
    at: toMs(attendance?.reviewedAt ?? 0),
  };
  for (const { status, hours, reviewedAt } of queries) {
    const at = toMs(reviewedAt ?? 0);
    if (status === 'approved' && at >= last.at) {
      last = { hours, at };
    }
  }
  return last;
}

/** The hours that the agency last set, by a review or by approving a query. */
export function decidedHours(work: WorkRecord): string | null {
  return lastDecision(work).hours;
}

/** The latest decision, else the clocked hours. A missing check-out invents none. */
export function payableHours(work: WorkRecord): string | null {
  return decidedHours(work) ?? work.attendance?.hours ?? null;
}

export function earnedPay(work: WorkRecord): string | null {
  const hours = payableHours(work);
  return hours === null ? null : payFor(work.shift, hours);
}

/** A line for the shift, with when its payment was made. One written by hand has no hours. */
export type EarlierLine = Pick<PaymentLine, 'amount' | 'hours' | 'hoursThen'> &
  Pick<Payment, 'createdAt'>;

const totalOf = (lines: readonly EarlierLine[]): string =>
  sumDecimals(lines.map(line => line.amount));

/**
 * What a shift's lines lack if these hours are payable. Whatever the agency
 * added by hand on top of the hours, such as overtime, is never taken back.
 */
export function owedAt(
  rate: Rate,
  hours: string,
  lines: readonly EarlierLine[],
): string {
  const byHand = lines.filter(line => line.hoursThen);
  const forHours = payFor(rate, byHand[0]?.hoursThen ?? '0.00');
  const onTop = subtractDecimals(totalOf(byHand), forHours);
  const due = [payFor(rate, hours), toHundredths(onTop) > 0 ? onTop : '0.00'];
  return subtractDecimals(sumDecimals(due), totalOf(lines));
}

/**
 * What the work has earned beyond its lines, which is negative once hours are
 * cut, or null when nothing is owed. An amount that the agency wrote by hand
 * stands until the hours are next decided.
 */
export function stillOwed(
  work: WorkRecord,
  lines: readonly EarlierLine[],
): string | null {
  const decidedAt = lastDecision(work).at;
  const stands = (line: EarlierLine): boolean =>
    line.hours === null && toMs(line.createdAt) >= decidedAt;
  if (lines.length > 0 && lines.every(stands)) {
    return null;
  }
  const owed = owedAt(work.shift, payableHours(work) ?? '0.00', lines);
  return toHundredths(owed) === 0 ? null : owed;
}

/** Why a pay run leaves this work out until somebody acts. */
export function whyHeld(work: WorkRecord): HoldReason | null {
  const { shift, attendance, queries } = work;
  if (queries.some(query => query.status === 'open')) {
    return 'open_query';
  }
  if (attendance === null || decidedHours(work) !== null) {
    return null;
  }
  if (attendance.checkOutAt === null) {
    return 'missing_check_out';
  }
  if (attendance.flagged) {
    return 'flagged';
  }
  const clockedMs = toMs(attendance.checkOutAt) - toMs(attendance.checkInAt);
  const plannedMs = toMs(shift.endTime) - toMs(shift.callTime);
  return clockedMs - plannedMs > OVERRUN_MS ? 'overrun' : null;
}

/** Work that its lines have settled is held by nothing but a new query. */
export function whyStillHeld(
  work: WorkRecord,
  lines: readonly EarlierLine[],
): HoldReason | null {
  const hold = whyHeld(work);
  if (hold === null || hold === 'open_query' || lines.length === 0) {
    return hold;
  }
  return stillOwed(work, lines) === null ? null : hold;
}

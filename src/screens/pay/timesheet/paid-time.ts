import {
  estimatePay,
  MINUTE_MS,
  msIn,
  type PayPolicy,
  payStartsAt,
  rulesForShift,
  sharedMs,
  type Timesheet,
  toMs,
} from '@callmark/contract';
import type { Work } from '../../../redux/selectors/work';

/** An agency types whole minutes, and often rounds them. */
const ROUNDING_MIN = 5;

/** The decisions that give times of their own. */
const SETTERS = ['agency', 'query', 'review'] as const;

interface TimeStep {
  kind: 'clocked' | (typeof SETTERS)[number] | 'early' | 'elsewhere' | 'break';
  /** What it adds or takes away. */
  minutes: number;
  times?: [start: string, end: string];
}

const inMinutes = (ms: number): number => Math.round(ms / MINUTE_MS);

export const minutesIn = (hours: string): number => inMinutes(msIn(hours));

/** From the clocked time to the paid time. The steps add up to it exactly, whatever the seconds were. */
export function timeStepsOf(
  { shift, attendance, timesheet, pay }: Work,
  policy: PayPolicy,
): TimeStep[] {
  if (!pay?.startAt || !pay.endAt || !pay.hours) {
    return [];
  }
  const { startAt, endAt } = pay;
  const paid = minutesIn(pay.hours);
  const withBreak = paid + pay.breakMin;
  const steps: TimeStep[] = [];
  let reached = 0;
  function stepTo(
    total: number,
    kind: TimeStep['kind'],
    times?: TimeStep['times'],
  ): void {
    if (total !== reached) {
      steps.push({ kind, minutes: total - reached, times });
    }
    reached = total;
  }

  const { checkInAt = startAt, checkOutAt, hours } = attendance ?? {};
  if (checkOutAt && hours) {
    stepTo(minutesIn(hours), 'clocked', [checkInAt, checkOutAt]);
  }
  const setter = SETTERS.find(each => each === timesheet?.decidedBy);
  const payStart = payStartsAt(shift, rulesForShift(shift, policy), checkInAt);
  if (setter) {
    stepTo(withBreak, setter, [startAt, endAt]);
  } else if (toMs(startAt) > payStart || endAt !== checkOutAt) {
    stepTo(reached - inMinutes(payStart - toMs(checkInAt)), 'early');
    stepTo(Math.min(reached, withBreak), 'elsewhere');
  } else if (startAt !== checkInAt) {
    stepTo(Math.min(reached, withBreak), 'early');
  }
  stepTo(paid, 'break');
  return steps;
}

/**
 * How many clocked minutes the agency's own times leave unpaid. A break that it
 * states, time that its rules never pay, and time paid on another shift are no cut.
 */
export function minutesCut(
  { shift, attendance, timesheet }: Work,
  policy: PayPolicy,
  timesheets: readonly Timesheet[],
): number {
  const { checkInAt, checkOutAt } = attendance ?? {};
  const isImposed =
    timesheet?.decidedBy === 'agency' || timesheet?.decidedBy === 'review';
  if (!isImposed || !timesheet.hours || !checkInAt || !checkOutAt) {
    return 0;
  }
  const due = estimatePay(shift, policy, { checkInAt, checkOutAt });
  const clocked = { start: toMs(due.startAt), end: toMs(due.endAt) };
  const elsewhereMs = timesheets.reduce(
    (sum, { id, startAt, endAt }) =>
      id !== timesheet.id && startAt && endAt
        ? sum + sharedMs(clocked, { start: toMs(startAt), end: toMs(endAt) })
        : sum,
    0,
  );
  const cut =
    inMinutes(msIn(due.hours) - msIn(timesheet.hours) - elsewhereMs) -
    Math.max(0, timesheet.breakMin - due.breakMin);
  return cut > ROUNDING_MIN ? cut : 0;
}

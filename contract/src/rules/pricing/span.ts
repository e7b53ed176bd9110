import { MINUTE_MS, type Moment, toIso, toMs } from '../agency-time';
import { hoursIn } from '../decimals';
import { clampInterval, type Interval } from './intervals';
import type { RuleSet } from './policy';
import type { PaidSpan, ShiftPlan } from './work';

/** Times may be this far from the plan before anybody need look. */
export const TOLERANCE_MS = 30 * MINUTE_MS;

function withBreakInMiddle({ start, end }: Interval, ms: number): PaidSpan {
  const breakStart = Math.floor((start + end - ms) / 2);
  return { start, end, break: { start: breakStart, end: breakStart + ms } };
}

const breakMs = (span: PaidSpan): number => span.break.end - span.break.start;

/** A span as it is planned or decided, with its break in the middle. */
export function spanWithBreak(
  startAt: Moment,
  endAt: Moment,
  breakMin: number,
): PaidSpan {
  const interval = { start: toMs(startAt), end: toMs(endAt) };
  return withBreakInMiddle(interval, breakMin * MINUTE_MS);
}

export function extendedTo(span: PaidSpan, end: number): PaidSpan {
  return withBreakInMiddle({ start: span.start, end }, breakMs(span));
}

/** Clocked time loses only the part of the planned break that it covers, so working longer never pays less. */
export function clockedSpan(clocked: Interval, shift: ShiftPlan): PaidSpan {
  const planned = spanWithBreak(shift.callTime, shift.endTime, shift.breakMin);
  return { ...clocked, break: clampInterval(planned.break, clocked) };
}

export function payStartsAt(
  shift: Pick<ShiftPlan, 'callTime'>,
  { paidFrom }: Pick<RuleSet, 'paidFrom'>,
  checkInAt: Moment,
): number {
  return paidFrom === 'call_time'
    ? Math.max(toMs(checkInAt), toMs(shift.callTime))
    : toMs(checkInAt);
}

export function clockedInterval(
  shift: ShiftPlan,
  rules: RuleSet,
  checkInAt: Moment,
  checkOutAt: Moment,
): Interval {
  const end = toMs(checkOutAt);
  return { start: Math.min(payStartsAt(shift, rules, checkInAt), end), end };
}

export function paidHoursIn(span: PaidSpan): string {
  return hoursIn(span.end - span.start - breakMs(span));
}

/** A span as a timesheet shows it. */
export interface SpanFigures {
  startAt: string;
  endAt: string;
  breakMin: number;
  hours: string;
}

export function figuresOf(span: PaidSpan): SpanFigures {
  return {
    startAt: toIso(span.start),
    endAt: toIso(span.end),
    breakMin: Math.round(breakMs(span) / MINUTE_MS),
    hours: paidHoursIn(span),
  };
}

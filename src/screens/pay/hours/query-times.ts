import {
  addDays,
  breakFault,
  type Day,
  DAY_MS,
  dayOf,
  type HoursQuery,
  instantAt,
  instantsAt,
  intervalOf,
  MINUTE_MS,
  type Moment,
  payStartsAt,
  type RuleSet,
  toIso,
  toMs,
} from '@callmark/contract';
import type { Work } from '../../../redux/selectors/work';

/** A check-in or check-out that is not the stored one: unsent, refused or made on a second phone. */
export interface Attempt {
  kind: 'check_in' | 'check_out';
  at: string;
}

export type Times = Pick<HoursQuery, 'startAt' | 'endAt' | 'breakMin'>;

/** The form shows no seconds, so it must count none. */
function toMinute(moment: Moment): string {
  return toIso(Math.floor(toMs(moment) / MINUTE_MS) * MINUTE_MS);
}

/** What the form is for: giving a finish time, giving both times, or disputing those that are paid. */
export function purposeOf({
  attendance,
  pay,
}: Work): 'finish' | 'enter' | 'query' {
  if (attendance && !attendance.checkOutAt && !pay?.endAt) {
    return 'finish';
  }
  return attendance || pay?.hours ? 'query' : 'enter';
}

export function paidTimesOf({ pay }: Pick<Work, 'pay'>): Times | null {
  const { startAt, endAt, breakMin = 0 } = pay ?? {};
  return startAt && endAt && toMinute(startAt) < toMinute(endAt)
    ? { startAt, endAt, breakMin }
    : null;
}

type Known = Pick<Work, 'shift' | 'attendance' | 'queries' | 'pay'>;

function clockedTimesOf(
  { shift, attendance }: Known,
  attempts: readonly Attempt[],
): Times {
  const tried = (kind: Attempt['kind']): string | undefined =>
    attempts.find(attempt => attempt.kind === kind)?.at;
  const { start, end } = intervalOf(shift);
  const checkOutAt = attendance?.checkOutAt ?? tried('check_out');
  const startAt = attendance?.checkInAt ?? tried('check_in') ?? shift.callTime;
  // A check-in that is nowhere near the plan was made before the shift was moved.
  const wasMoved = toMs(startAt) >= end || start - toMs(startAt) > DAY_MS / 2;
  const plannedEnd = toIso(wasMoved ? toMs(startAt) + end - start : end);
  const endAt = checkOutAt && checkOutAt > startAt ? checkOutAt : plannedEnd;
  const breakMin = breakFault(startAt, endAt, shift.breakMin)
    ? 0
    : shift.breakMin;
  return { startAt, endAt, breakMin };
}

/** The best that is known: what is paid now, else the last query, else what was clocked, tried or planned. */
export function suggestedTimes(
  work: Known,
  attempts: readonly Attempt[],
  rules: RuleSet,
): Times {
  const { shift, queries } = work;
  const clocked = clockedTimesOf(work, attempts);
  // Approved times are paid as they are given, so these leave out an early arrival that the rules would not pay.
  const payStart = toIso(payStartsAt(shift, rules, clocked.startAt));
  const { startAt, endAt, breakMin } =
    paidTimesOf(work) ??
    queries[queries.length - 1] ??
    (payStart < clocked.endAt ? { ...clocked, startAt: payStart } : clocked);
  return { startAt: toMinute(startAt), endAt: toMinute(endAt), breakMin };
}

export interface TimeContext {
  /** The planned moment. */
  near: Moment;
  /** What an end must follow. */
  after?: Moment;
}

/**
 * The moment that someone means by a time of day: the one nearest the plan, on
 * the day given or else on any. A time that the clocks skipped becomes the
 * moment at which they jumped.
 */
export function likeliestMoment(
  { clock, day }: { clock: string; day?: Day },
  { near, after = 0 }: TimeContext,
  zone: string,
): string {
  const days = day
    ? [day]
    : [0, 1, -1].map(later => addDays(dayOf(near, zone), later));
  const away = (ms: number): number => Math.abs(ms - toMs(near));
  const moments = days
    .flatMap(each => [
      instantAt(each, clock, zone),
      ...instantsAt(each, clock, zone),
    ])
    .sort((a, b) => away(a) - away(b));
  return toIso(moments.find(ms => ms > toMs(after)) ?? Math.max(...moments));
}

/** Whole minutes, with or without their unit. Blank is no break. */
export function readMinutes(typed: string): number | null {
  const digits = /^(\d{0,5})\s*(?:m|mins?|minut[eo]s?)?\.?$/i.exec(
    typed.trim(),
  );
  return digits && Number(digits[1]);
}

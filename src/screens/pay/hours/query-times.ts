import {
  addDays,
  type Day,
  dayOf,
  type HoursQuery,
  instantAt,
  instantsAt,
  MINUTE_MS,
  type Moment,
  toIso,
  toMs,
} from '@callmark/contract';
import type { Work } from '../../../redux/selectors/work';

/** A check-in or check-out that is still on the phone, refused or not. */
interface Attempt {
  kind: 'check_in' | 'check_out';
  createdAt: string;
}

type Times = Pick<HoursQuery, 'startAt' | 'endAt' | 'breakMin'>;

/** The form shows no seconds, so it must count none. */
function toMinute(moment: Moment): string {
  return toIso(Math.floor(toMs(moment) / MINUTE_MS) * MINUTE_MS);
}

/** The best that is known: the last query, else what was clocked, tried or planned. */
export function suggestedTimes(
  {
    shift,
    attendance,
    queries,
  }: Pick<Work, 'shift' | 'attendance' | 'queries'>,
  attempts: readonly Attempt[],
): Times {
  const last = queries[queries.length - 1];
  const tried = (kind: Attempt['kind']): string | undefined =>
    attempts.find(attempt => attempt.kind === kind)?.createdAt;
  const startAt = toMinute(
    last?.startAt ??
      attendance?.checkInAt ??
      tried('check_in') ??
      shift.callTime,
  );
  const endAt = toMinute(
    last?.endAt ??
      attendance?.checkOutAt ??
      tried('check_out') ??
      shift.endTime,
  );
  const breakMin = last?.breakMin ?? 0;
  return startAt < endAt
    ? { startAt, endAt, breakMin }
    : {
        startAt: toMinute(shift.callTime),
        endAt: toMinute(shift.endTime),
        breakMin,
      };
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

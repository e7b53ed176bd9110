import {
  addDays,
  clockOf,
  type Day,
  DAY_MS,
  dayOf,
  minutesOf,
  type TimesheetEvidence,
  toMs,
} from '@callmark/contract';
import { instantOn, readClock } from '../../lib/typed-time';

type Span = TimesheetEvidence['suggested'];

/** A day is null until the reader picks one, and meanwhile follows from the time. */
export interface TypedSpan {
  start: string;
  startDay: Day | null;
  end: string;
  endDay: Day | null;
  breakMin: number | string;
}

export interface ReadSpan {
  startDay: Day;
  endDay: Day;
  /** Null while it is half typed, or if the clocks skip it. */
  startAt: string | null;
  endAt: string | null;
  breakMin: number;
}

const DAY_MINUTES = 24 * 60;

export function typedSpanOf(span: Span, zone: string): TypedSpan {
  return {
    start: clockOf(span.startAt, zone),
    startDay: null,
    end: clockOf(span.endAt, zone),
    endDay: null,
    breakMin: span.breakMin,
  };
}

/** So 00:10 typed over 23:30 is on the next day. */
function dayNearest(instant: string, clock: string, zone: string): Day {
  const day = dayOf(instant, zone);
  const earlierBy = minutesOf(clockOf(instant, zone)) - minutesOf(clock);
  return readClock(clock)
    ? addDays(day, Math.round(earlierBy / DAY_MINUTES))
    : day;
}

/** A time that is left as it was keeps its seconds, and its side of a clock change, so that it pays the same. */
export function readSpan(typed: TypedSpan, was: Span, zone: string): ReadSpan {
  const { start, end } = typed;
  const instantOf = (day: Day, clock: string, old: string): string | null =>
    day === dayOf(old, zone) && clock === clockOf(old, zone)
      ? old
      : instantOn(day, clock, zone);

  const startDay = typed.startDay ?? dayNearest(was.startAt, start, zone);
  const startAt = instantOf(startDay, start, was.startAt);
  const sameDay = instantOf(startDay, end, was.endAt);
  const isLater = sameDay && startAt ? sameDay > startAt : end > start;
  const endDay =
    typed.endDay ??
    (toMs(was.endAt) - toMs(was.startAt) < DAY_MS && readClock(end)
      ? addDays(startDay, isLater ? 0 : 1)
      : dayNearest(was.endAt, end, zone));
  return {
    startDay,
    endDay,
    startAt,
    endAt: instantOf(endDay, end, was.endAt),
    breakMin: Number(typed.breakMin),
  };
}

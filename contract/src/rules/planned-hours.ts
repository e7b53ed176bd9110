import type { Shift } from '../schemas/shift';
import {
  addDays,
  type Day,
  DAY_MS,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  startOfDay,
  toMs,
  weekdayOf,
} from './agency-time';
import { hoursBetween, toHundredths } from './decimals';
import { memoize } from './memoize';
import { lastDayOf, type ShiftTimes } from './shifts';

export type PlannedShift = ShiftTimes & Pick<Shift, 'breakMin'>;

type Stretch = readonly [start: number, end: number];

/** The work on either side of the unpaid break, which lies in the middle. */
function stretchesOf(shift: PlannedShift): Stretch[] {
  const [start, end] = [toMs(shift.callTime), toMs(shift.endTime)];
  const half = (end - start - shift.breakMin * MINUTE_MS) / 2;
  return [
    [start, start + half],
    [end - half, end],
  ];
}

function msWithin(work: readonly Stretch[], [from, to]: Stretch): number {
  return work.reduce(
    (sum, [start, end]) =>
      sum + Math.max(0, Math.min(end, to) - Math.max(start, from)),
    0,
  );
}

export function mondayOf(day: Day): Day {
  return addDays(day, -((weekdayOf(day) + 6) % 7));
}

const weeksIn = memoize((zone: string) =>
  memoize((monday: Day): Stretch => [
    startOfDay(monday, zone),
    startOfDay(addDays(monday, 7), zone),
  ]),
);

/** The shifts' hours, less unpaid breaks, from the Monday to the Sunday around `day`. */
export function plannedHoursInWeek(
  shifts: readonly PlannedShift[],
  day: Day,
  zone: string,
): string {
  const week = weeksIn(zone)(mondayOf(day));
  return hoursBetween(0, msWithin(shifts.flatMap(stretchesOf), week));
}

/** A shift that runs through Sunday midnight counts toward both weeks, each with its own part. */
export function exceedsWeeklyLimit(
  shift: PlannedShift,
  booked: readonly PlannedShift[],
  limit: string,
  zone: string,
): boolean {
  const first = mondayOf(dayOf(shift.callTime, zone));
  const last = lastDayOf(shift, zone);
  for (let monday = first; monday <= last; monday = addDays(monday, 7)) {
    const hours = plannedHoursInWeek([shift, ...booked], monday, zone);
    if (toHundredths(hours) > toHundredths(limit)) {
      return true;
    }
  }
  return false;
}

/** Judges every 24 hours that hold some of this shift and some of another. One long shift alone passes. */
export function exceedsDayHours(
  shift: PlannedShift,
  booked: readonly PlannedShift[],
  maxHours: number,
): boolean {
  const near = booked
    .map(other => ({
      other,
      earliest: Math.max(toMs(shift.callTime), toMs(other.callTime)) - DAY_MS,
      latest: Math.min(toMs(shift.endTime), toMs(other.endTime)),
    }))
    .filter(({ earliest, latest }) => earliest < latest);
  if (near.length === 0) {
    return false;
  }
  const work = [shift, ...near.map(({ other }) => other)].flatMap(stretchesOf);
  // The fullest 24 hours begin as some work begins, or end as some work ends.
  const starts = work.flatMap(([start, end]) => [start, end - DAY_MS]);
  return near.some(({ earliest, latest }) =>
    [earliest, latest, ...starts].some(
      start =>
        start >= earliest &&
        start <= latest &&
        msWithin(work, [start, start + DAY_MS]) > maxHours * HOUR_MS,
    ),
  );
}

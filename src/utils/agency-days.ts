import { type Day, memoize, startOfDay, toIso } from '@callmark/contract';

/** The first day of the month that lies so many months from this day's. */
export function firstOfMonth(day: Day, later = 0): Day {
  const [year, month] = [Number(day.slice(0, 4)), Number(day.slice(5, 7))];
  return toIso(Date.UTC(year, month - 1 + later)).slice(0, 10);
}

/** The instant at which each day starts in a zone, written as the server writes instants. */
export const startsIn = memoize((zone: string) =>
  memoize((day: Day) => toIso(startOfDay(day, zone))),
);

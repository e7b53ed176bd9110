import {
  minutesOf,
  slotFault,
  splitAtMidnight,
  type WeeklySpan,
} from '@callmark/contract';

/** Monday first. Weekday 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export type Hours = Pick<WeeklySpan, 'start' | 'end'>;

export const PRESETS = {
  daytime: { start: '09:00', end: '17:00' },
  evening: { start: '17:00', end: '24:00' },
  allDay: { start: '00:00', end: '24:00' },
} satisfies Record<string, Hours>;

export function rangeOf({ start, end }: Hours): string {
  return `${start}–${end}`;
}

/** How far through the day `HH:mm` lies, from 0 to 1. */
export function shareOfDay(clock: string): number {
  return minutesOf(clock) / minutesOf('24:00');
}

/** The slots that put these hours on each of the days. Hours that pass midnight take two a day. */
export function spansFor(
  weekdays: readonly number[],
  hours: Hours,
): WeeklySpan[] {
  return weekdays.flatMap(weekday => {
    const span = { weekday, start: hours.start, end: hours.end };
    return slotFault(span) ? splitAtMidnight(span) : span;
  });
}

export function isSameSpan(a: WeeklySpan, b: WeeklySpan): boolean {
  return a.weekday === b.weekday && rangeOf(a) === rangeOf(b);
}

function runsInto(evening: WeeklySpan, morning: WeeklySpan): boolean {
  return (
    morning.weekday === (evening.weekday + 1) % 7 &&
    evening.end === '24:00' &&
    morning.start === '00:00' &&
    morning.end <= evening.start
  );
}

/** Whether these are the two parts of hours that were split at midnight. */
export function areHalves(a: WeeklySpan, b: WeeklySpan): boolean {
  return runsInto(a, b) || runsInto(b, a);
}

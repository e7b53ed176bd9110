import { addDays, type Day } from '@callmark/contract';

export interface Period {
  periodStart: Day;
  periodEnd: Day;
}

export const PRESETS = [
  'lastWeek',
  'thisWeek',
  'lastFortnight',
  'lastMonth',
  'thisMonth',
] as const;
export type Preset = (typeof PRESETS)[number];

function monthOf(day: Day): Period {
  const firstOf = (some: Day): Day => `${some.slice(0, 8)}01`;
  const periodStart = firstOf(day);
  return {
    periodStart,
    periodEnd: addDays(firstOf(addDays(periodStart, 31)), -1),
  };
}

export function presetsOn(today: Day, weekStart: Day): Record<Preset, Period> {
  const days = (first: number, last: number): Period => ({
    periodStart: addDays(weekStart, first),
    periodEnd: addDays(weekStart, last),
  });
  const thisMonth = monthOf(today);
  return {
    lastWeek: days(-7, -1),
    thisWeek: days(0, 6),
    lastFortnight: days(-14, -1),
    lastMonth: monthOf(addDays(thisMonth.periodStart, -1)),
    thisMonth,
  };
}

export function isSamePeriod(a: Period, b: Partial<Period>): boolean {
  return a.periodStart === b.periodStart && a.periodEnd === b.periodEnd;
}

export function keyOfPeriod({
  periodStart,
  periodEnd,
  currency,
}: Partial<Period> & { currency?: string }): string {
  return [periodStart, periodEnd, currency].join('.');
}

import { addDays, type DayStyle, type Format } from '@callmark/contract';

const A_SUNDAY = '2023-01-01';

/** Weekday 0 is Sunday. */
export function weekdayName(
  format: Format,
  weekday: number,
  style: DayStyle,
): string {
  return format.day(addDays(A_SUNDAY, weekday), style);
}

/** From Monday. */
export function weekdayOptions(
  format: Format,
  style: DayStyle,
): { value: string; label: string }[] {
  return [1, 2, 3, 4, 5, 6, 0].map(weekday => ({
    value: String(weekday),
    label: weekdayName(format, weekday, style),
  }));
}

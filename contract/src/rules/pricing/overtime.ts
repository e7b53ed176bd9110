import { DOUBLE_TIME, type TimesheetLine } from '../../schemas/timesheet';
import type { Day } from '../agency-time';
import { fromHundredths, toHundredths } from '../decimals';
import { hasAmount, hourlyLine, hoursOf, totalOf } from './lines';
import type { OvertimeRule } from './policy';

// Hours are whole hundredths throughout.

const SEVENTH_DAY_DOUBLE_AFTER = 800;
const IN_REGULAR_RATE = new Set(['basic', 'premium', 'adjustment']);

/** One timesheet, with those of its lines that count toward its week. */
export interface CountedWork {
  day: Day;
  lines: readonly TimesheetLine[];
}

const limitOf = (hours: string | null): number =>
  hours === null ? Infinity : toHundredths(hours);

/** How many of these hours lie past a limit, when so many came before them. */
const past = (limit: number, before: number, hours: number): number =>
  Math.min(hours, Math.max(0, before + hours - limit));

/** The overtime lines of each of one person's timesheets in a week, which come in order of call time. */
export function overtimeLines(
  week: readonly CountedWork[],
  rule: OvertimeRule,
  places: number,
): TimesheetLine[][] {
  const all = week.flatMap(({ lines }) => lines);
  const weekPay = totalOf(all.filter(({ kind }) => IN_REGULAR_RATE.has(kind)));
  const weekHours = hoursOf(all, 'basic');
  if (toHundredths(weekHours) <= 0 || toHundredths(weekPay) <= 0) {
    return week.map(() => []);
  }
  const onTop = (name: string, hours: number, share: string): TimesheetLine =>
    hourlyLine(
      { kind: 'overtime', name },
      fromHundredths(hours),
      { factors: [weekPay, share], divisors: [weekHours] },
      places,
    );

  const hoursByDay = new Map<Day, number>();
  let towardWeek = 0;
  return week.map(({ day, lines }) => {
    const hours = toHundredths(hoursOf(lines, 'basic'));
    if (hours <= 0) {
      return [];
    }
    const before = hoursByDay.get(day) ?? 0;
    hoursByDay.set(day, before + hours);
    const seventh = rule.seventhDay && hoursByDay.size === 7;
    const doubleAfter = Math.min(
      limitOf(rule.doubleAfterHours),
      seventh ? SEVENTH_DAY_DOUBLE_AFTER : Infinity,
    );
    const dailyAfter = seventh ? 0 : limitOf(rule.dailyAfterHours);
    const double = past(doubleAfter, before, hours);
    const daily = Math.max(double, past(dailyAfter, before, hours));
    const weekly = past(
      limitOf(rule.weeklyAfterHours),
      towardWeek,
      hours - daily,
    );
    towardWeek += hours - daily;
    return [
      onTop('Overtime', daily - double + weekly, '0.5'),
      onTop(DOUBLE_TIME, double, '1'),
    ].filter(hasAmount);
  });
}

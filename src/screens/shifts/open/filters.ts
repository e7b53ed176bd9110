import {
  addDays,
  type Day,
  groupBy,
  memoize,
  type Shift,
  weekdayOf,
} from '@callmark/contract';
import type { Hint } from '../../../redux/selectors/hints';
import type { Days, Filters } from '../../../redux/types/filters';
import { startsIn } from '../../../utils/agency-days';
import { forEachInSteps, type Steps } from '../../../utils/steps';

export const PRESETS = ['today', 'tomorrow', 'weekend', 'week'] as const;

/** The days that the filters mean today. A range that has gone by no longer hides everything. */
export function daysOf({ preset, from, to }: Filters, today: Day): Days {
  if (!preset) {
    return to && to < today ? {} : { from, to };
  }
  const tomorrow = addDays(today, 1);
  const sunday = addDays(today, (7 - weekdayOf(today)) % 7);
  return {
    today: { from: today, to: today },
    tomorrow: { from: tomorrow, to: tomorrow },
    weekend: { from: addDays(sunday, -1), to: sunday },
    week: { from: today, to: addDays(today, 6) },
  }[preset];
}

/** "Bar staff" and "Bar Staff" are one role. */
const roleKey = memoize((role: string) => role.toLowerCase());

/** What the filters need to know besides the shifts. */
export interface Viewer {
  today: Day;
  zone: string;
  /** Empty for any. */
  roles: readonly string[];
  hintsOf: (shift: Shift) => readonly Hint[];
}

export function matcherFor(
  filters: Filters,
  { today, zone, roles, hintsOf }: Viewer,
): (shift: Shift) => boolean {
  const { role, suitsMe } = filters;
  const { from, to } = daysOf(filters, today);
  const start = from && startsIn(zone)(from);
  const end = to && startsIn(zone)(addDays(to, 1));
  const ownRoles = roles.map(roleKey);
  const suits = (shift: Shift): boolean =>
    (ownRoles.length === 0 || ownRoles.includes(roleKey(shift.role))) &&
    hintsOf(shift).every(hint => hint === 'short_rest');
  return shift =>
    (!start || shift.callTime >= start) &&
    (!end || shift.callTime < end) &&
    (!role || roleKey(shift.role) === roleKey(role)) &&
    (!suitsMe || suits(shift));
}

export interface RoleCount {
  role: string;
  count: number;
}

/** In the order in which each role first appears. */
export function groupByRole(
  shifts: readonly Shift[],
): Map<string, [Shift, ...Shift[]]> {
  return groupBy(shifts, ({ role }) => roleKey(role));
}

/** The commonest first. */
export function* countRoles(
  shifts: readonly Shift[],
  isCounted: (shift: Shift) => boolean,
): Steps<RoleCount[]> {
  const counts = new Map<string, RoleCount>();
  yield* forEachInSteps(shifts, shift => {
    if (isCounted(shift)) {
      const key = roleKey(shift.role);
      const { role, count } = counts.get(key) ?? { role: shift.role, count: 0 };
      counts.set(key, { role, count: count + 1 });
    }
  });
  return [...counts.values()].sort(
    (a, b) => b.count - a.count || (a.role < b.role ? -1 : 1),
  );
}

import {
  addDays,
  type Day,
  memoize,
  type Shift,
  startOfDay,
  toIso,
  weekdayOf,
} from '@callmark/contract';
import type { Hint } from '../../../redux/selectors/hints';
import type { Days, Filters } from '../../../redux/types/filters';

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
interface Viewer {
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
  const start = from && toIso(startOfDay(from, zone));
  const end = to && toIso(startOfDay(addDays(to, 1), zone));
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
  const groups = new Map<string, [Shift, ...Shift[]]>();
  for (const shift of shifts) {
    const group = groups.get(roleKey(shift.role));
    if (group) {
      group.push(shift);
    } else {
      groups.set(roleKey(shift.role), [shift]);
    }
  }
  return groups;
}

/** The commonest first. */
export function rolesOf(shifts: readonly Shift[]): RoleCount[] {
  return [...groupByRole(shifts).values()]
    .map(group => ({ role: group[0].role, count: group.length }))
    .sort((a, b) => b.count - a.count);
}

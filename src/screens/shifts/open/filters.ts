import {
  addDays,
  type Day,
  type Shift,
  startOfDay,
  toMs,
  weekdayOf,
} from '@callmark/contract';

/** Agency days, both included. A shift counts on the day of its call time. */
export interface Days {
  from?: Day;
  to?: Day;
}

export interface Filters extends Days {
  role?: string;
}

/** "Bar staff" and "Bar Staff" are one role. */
function roleKey(role: string): string {
  return role.toLowerCase();
}

export function applyFilters(
  shifts: readonly Shift[],
  { from, to, role }: Filters,
  zone: string,
): Shift[] {
  const start = from ? startOfDay(from, zone) : -Infinity;
  const end = to ? startOfDay(addDays(to, 1), zone) : Infinity;
  return shifts.filter(shift => {
    const call = toMs(shift.callTime);
    const inRole = !role || roleKey(shift.role) === roleKey(role);
    return inRole && call >= start && call < end;
  });
}

/** The commonest first. */
export function rolesOf(
  shifts: readonly Shift[],
): { role: string; count: number }[] {
  const roles = new Map<string, { role: string; count: number }>();
  for (const { role } of shifts) {
    const tally = roles.get(roleKey(role)) ?? { role, count: 0 };
    tally.count += 1;
    roles.set(roleKey(role), tally);
  }
  return [...roles.values()].sort((a, b) => b.count - a.count);
}

interface Preset extends Days {
  name: 'any' | 'today' | 'tomorrow' | 'weekend' | 'week';
}

export function presetsOn(today: Day): Preset[] {
  const tomorrow = addDays(today, 1);
  const sunday = addDays(today, (7 - weekdayOf(today)) % 7);
  return [
    { name: 'any', from: undefined, to: undefined },
    { name: 'today', from: today, to: today },
    { name: 'tomorrow', from: tomorrow, to: tomorrow },
    { name: 'weekend', from: addDays(sunday, -1), to: sunday },
    { name: 'week', from: today, to: addDays(today, 6) },
  ];
}

import { addDays, dayOf, type Shift } from '@callmark/contract';
import { startsIn } from '../../../utils/agency-days';
import { groupByRole } from './filters';

/** A season is listed a week at a time, so that it does not bury tomorrow's other shifts. */
export const EVENT_DAYS = 7;

type Shifts = readonly [Shift, ...Shift[]];

export interface EventGroup {
  /** By call time. */
  shifts: Shifts;
  oneDay: boolean;
}

/** An event's shifts in one role. What they share is said once above them, and the rest on each. */
export interface RoleGroup {
  shifts: Shifts;
  samePlace: boolean;
  sameRate: boolean;
}

/** A role's card is cut into its head, a row for each shift and its foot, so that a list draws only what is in view. */
export type OpenRow = { id: string } & (
  | { kind: 'offer' | 'shift'; shift: Shift }
  | { kind: 'event'; event: EventGroup; roleCount: number }
  | { kind: 'role' | 'applyToAll'; event: EventGroup; group: RoleGroup }
  | { kind: 'day'; event: EventGroup; group: RoleGroup; shift: Shift }
);

function roleGroup(shifts: Shifts): RoleGroup {
  const share = (...fields: (keyof Shift)[]): boolean =>
    shifts.every(shift =>
      fields.every(name => shift[name] === shifts[0][name]),
    );
  return {
    shifts,
    samePlace: share('title', 'venueName'),
    sameRate: share('payRate', 'payUnit'),
  };
}

function addEventRows(rows: OpenRow[], week: Week): void {
  const { id, firstMidnight } = week;
  const oneDay = week.shifts.every(({ callTime }) => callTime < firstMidnight);
  const event = { shifts: week.shifts, oneDay };
  const roles = groupByRole(event.shifts);
  rows.push({ kind: 'event', id, event, roleCount: roles.size });
  for (const [role, shifts] of [...roles].sort(([a], [b]) =>
    a < b ? -1 : 1,
  )) {
    const group = roleGroup(shifts);
    rows.push({ kind: 'role', id: `${id}/role/${role}`, event, group });
    for (const shift of shifts) {
      rows.push({ kind: 'day', id: shift.id, event, group, shift });
    }
    rows.push({ kind: 'applyToAll', id: `${id}/all/${role}`, event, group });
  }
}

interface Week {
  id: string;
  number: number;
  firstMidnight: string;
  endsAt: string;
  shifts: [Shift, ...Shift[]];
}

/** Gathers each event's shifts, at the place of the first. */
function gather(shifts: readonly Shift[], zone: string): (Shift | Week)[] {
  const startOf = startsIn(zone);
  const latest = new Map<string, Week>();
  const listed: (Shift | Week)[] = [];
  for (const shift of shifts) {
    const last = shift.eventId ? latest.get(shift.eventId) : undefined;
    if (last && shift.callTime < last.endsAt) {
      last.shifts.push(shift);
    } else if (shift.eventId) {
      const firstDay = dayOf(shift.callTime, zone);
      const number = (last?.number ?? 0) + 1;
      const endsAt = startOf(addDays(firstDay, EVENT_DAYS));
      const week: Week = {
        id: `${shift.eventId}/${number}`,
        number,
        firstMidnight: startOf(addDays(firstDay, 1)),
        endsAt,
        shifts: [shift],
      };
      latest.set(shift.eventId, week);
      listed.push(week);
    } else {
      listed.push(shift);
    }
  }
  return listed;
}

/** Takes shifts by call time. An event follows the single shifts of its first day. What begins at `until` or later is left out. */
export function rowsOf(
  shifts: readonly Shift[],
  zone: string,
  until?: string,
): OpenRow[] {
  const rows: OpenRow[] = [];
  const waiting: Week[] = [];
  for (const each of gather(shifts, zone)) {
    const shift = 'shifts' in each ? each.shifts[0] : each;
    if (until && shift.callTime >= until) {
      break;
    }
    if (waiting[0] && waiting[0].firstMidnight <= shift.callTime) {
      waiting.splice(0).forEach(week => addEventRows(rows, week));
    }
    if ('shifts' in each && each.shifts.length > 1) {
      waiting.push(each);
    } else {
      rows.push({ kind: 'shift', id: shift.id, shift });
    }
  }
  waiting.forEach(week => addEventRows(rows, week));
  return rows;
}

import {
  type AgencyEvent,
  type Day,
  dayOf,
  type RequestOf,
  type Shift,
  type ShiftTimes,
} from '@callmark/contract';
import type { api } from '../../../api';
import type { EventValues } from '../fields/EventFields';
import { timesOf } from '../fields/times';
import {
  type Count,
  type Details,
  detailsOf,
  fieldOfShift,
  type Job,
  jobBody,
  jobOf,
  NO_JOB,
  sharedDetails,
} from '../fields/values';

export interface RoleRow extends Job, Pick<Details, 'brief' | 'formIds'> {
  key: string;
  /** Only the days whose number was typed. */
  spots: Partial<Record<Day, Count>>;
}

/** A grid of roles by days, with what all of its shifts share. */
export interface Plan extends EventValues, Details {
  /** In order. */
  days: Day[];
  roles: RoleRow[];
}

interface Cell extends ShiftTimes {
  index: number;
  row: RoleRow;
  day: Day;
  spots: number;
}

export function newRow(like: Partial<RoleRow> = {}): RoleRow {
  return {
    ...NO_JOB,
    brief: '',
    formIds: [],
    spots: {},
    ...like,
    key: crypto.randomUUID(),
  };
}

export function blankPlan(): Plan {
  return {
    ...detailsOf(),
    name: '',
    client: '',
    reference: '',
    days: [],
    roles: [newRow()],
  };
}

/** A day that was left alone has as many as the first that was given any. */
export function spotsOn({ spots }: RoleRow, day: Day): Count {
  const [first] = Object.keys(spots)
    .filter(each => spots[each])
    .sort();
  return spots[day] ?? spots[first ?? day] ?? 1;
}

/** The cells that become shifts, in the order in which they are sent. */
export function cellsOf(
  { days, roles }: Pick<Plan, 'days' | 'roles'>,
  zone: string,
): Cell[] {
  return roles.flatMap((row, index) =>
    days
      .map(day => ({ index, row, day, spots: Number(spotsOn(row, day)) }))
      .filter(({ spots }) => spots > 0)
      .map(cell => ({ ...cell, ...timesOf({ ...row, day: cell.day }, zone) })),
  );
}

export function bodyOf(
  plan: Plan,
  zone: string,
  eventId?: string,
): RequestOf<typeof api.publishShifts>['body'] {
  const { name, client, reference, days, roles, ...details } = plan;
  return {
    event: eventId ? undefined : { name, client, reference },
    shifts: cellsOf({ days, roles }, zone).map(
      ({ row, spots, callTime, endTime }) => ({
        ...details,
        ...jobBody(row),
        eventId,
        title: name,
        spots,
        callTime,
        endTime,
        brief: `${details.brief.trim()}\n\n${row.brief}`,
        formIds: [...details.formIds, ...row.formIds],
      }),
    ),
  };
}

/** The field that shows a fault of the body, such as `shifts.3.payRate`. */
export function fieldOf(path: string, cells: readonly Cell[]): string {
  const [part, place = '', inShift = ''] = path.split('.');
  const cell = place === '' ? undefined : cells[Number(place)];
  if (part === 'event' || !cell) {
    return place || 'days';
  }
  const field = fieldOfShift(inShift);
  if (field === 'spots') {
    return `roles.${cell.index}.spots.${cell.day}`;
  }
  if (field in NO_JOB) {
    return `roles.${cell.index}.${field}`;
  }
  return field === 'title' ? 'name' : field;
}

/** For more days, the roles of the event's last. For more roles, its days that are still to come. */
export function planToAdd(
  adding: 'days' | 'roles',
  { name }: AgencyEvent,
  shifts: readonly Shift[],
  zone: string,
): Plan {
  const standing = shifts.filter(({ status }) => status !== 'cancelled');
  const dayOfShift = ({ callTime }: Shift): Day => dayOf(callTime, zone);
  const days = [...new Set(standing.map(dayOfShift))];
  const latest = standing.filter(shift => dayOfShift(shift) === days.at(-1));
  const { shared, differing } = sharedDetails(latest);
  const plan = { ...blankPlan(), ...shared, name };
  if (adding === 'roles' || latest.length === 0) {
    return {
      ...plan,
      days: days.filter(day => day >= dayOf(Date.now(), zone)),
    };
  }
  return {
    ...plan,
    roles: latest.map(shift =>
      newRow({
        ...jobOf(shift, zone),
        spots: { [dayOfShift(shift)]: shift.spots },
        brief: differing.includes('brief') ? shift.brief : '',
        formIds: differing.includes('formIds') ? shift.formIds : [],
      }),
    ),
  };
}

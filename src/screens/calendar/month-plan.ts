import {
  addDays,
  type Application,
  clockOf,
  type Day,
  dayOf,
  daysBetween,
  type Shift,
  type TimeOff,
  toIso,
  weekdayOf,
} from '@callmark/contract';
import { shiftsByDate } from '../../redux/selectors/shifts';
import type { ById } from '../../redux/types/cache';
import { firstOfMonth, startsIn } from '../../utils/agency-days';
import { WEEK } from '../availability/week';

type ShiftMark = 'booked' | 'applied' | 'open';
export type Mark = ShiftMark | 'timeOff';

/** The most important first. */
export const MARKS: readonly Mark[] = ['booked', 'timeOff', 'applied', 'open'];

export interface DayPlan {
  day: Day;
  /** In no order. One with no mark is neither the person's nor to be had. */
  shifts: { shift: Shift; mark: ShiftMark | null }[];
  timeOff: TimeOff | undefined;
  counts: Record<Mark, number>;
}

interface Records {
  shifts: readonly Shift[];
  booked: readonly Shift[];
  /** By shift id. */
  applications: ById<Application>;
  timeOff: readonly TimeOff[];
}

function markOf(
  shift: Shift,
  application: Application | undefined,
  now: string,
): ShiftMark | null {
  if (shift.status === 'cancelled') {
    return null;
  }
  if (application?.status === 'booked') {
    return 'booked';
  }
  if (shift.endTime < now || application?.status === 'declined') {
    return null;
  }
  if (application?.status === 'applied') {
    return 'applied';
  }
  return shift.status === 'open' ? 'open' : null;
}

/** A night that ends in the morning does not take up the next day. */
function lastDayOf({ endTime }: Shift, zone: string): Day {
  return addDays(
    dayOf(endTime, zone),
    clockOf(endTime, zone) > '12:00' ? 0 : -1,
  );
}

export function timeOffOn(
  day: Day,
  timeOff: readonly TimeOff[],
): TimeOff | undefined {
  return timeOff.find(
    ({ status, startDate, endDate }) =>
      status !== 'rejected' && startDate <= day && day <= endDate,
  );
}

/** Each day of a month on the agency's calendar. Instants are compared as text, which is quick for thousands. */
export function planMonth(
  firstDay: Day,
  { shifts, booked, applications, timeOff }: Records,
  zone: string,
  now: number,
): DayPlan[] {
  const startOf = startsIn(zone);
  const nextMonth = firstOfMonth(firstDay, 1);
  const [from, until, instant] = [
    startOf(firstDay),
    startOf(nextMonth),
    toIso(now),
  ];
  const byDate = shiftsByDate(shifts);
  const bookedInMonth = booked.filter(
    ({ callTime, endTime }) => callTime < until && endTime > from,
  );

  return Array.from(
    { length: daysBetween(firstDay, nextMonth) },
    (_, index) => {
      const day = addDays(firstDay, index);
      const [start, end] = [startOf(day), startOf(addDays(day, 1))];
      const continuing = bookedInMonth.filter(
        shift =>
          shift.callTime < start &&
          shift.endTime > start &&
          lastDayOf(shift, zone) >= day,
      );
      const starting = [-1, 0, 1].map(later =>
        (byDate.get(addDays(day, later)) ?? []).filter(
          ({ callTime }) => callTime >= start && callTime < end,
        ),
      );
      const onDay = continuing.concat(...starting).map(shift => ({
        shift,
        mark: markOf(shift, applications[shift.id], instant),
      }));
      const off = timeOffOn(day, timeOff);
      const counts = { booked: 0, timeOff: off ? 1 : 0, applied: 0, open: 0 };
      for (const { mark } of onDay) {
        if (mark) {
          counts[mark] += 1;
        }
      }
      return { day, shifts: onDay, timeOff: off, counts };
    },
  );
}

/** Rows of seven from Monday, with gaps for the days of other months. */
export function weeksOf(days: readonly DayPlan[]): (DayPlan | undefined)[][] {
  const gap = days[0] ? WEEK.indexOf(weekdayOf(days[0].day)) : 0;
  return Array.from({ length: Math.ceil((gap + days.length) / 7) }, (_, week) =>
    WEEK.map((_weekday, column) => days[week * 7 + column - gap]),
  );
}

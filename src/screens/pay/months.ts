import { type Day, dayOf, type Moment, sumDecimals } from '@callmark/contract';
import type { Work } from '../../redux/selectors/work';
import { firstOfMonth, startsIn } from '../../utils/agency-days';

/** A month on the agency's calendar. Its bounds compare as text, so sorting records into it needs no time zone. */
export interface Month {
  firstDay: Day;
  holdsDay: (day: Day) => boolean;
  holdsInstant: (instant: string) => boolean;
}

export function monthOf(day: Day, zone: string): Month {
  const [firstDay, next] = [firstOfMonth(day), firstOfMonth(day, 1)];
  const [start, end] = [startsIn(zone)(firstDay), startsIn(zone)(next)];
  return {
    firstDay,
    holdsDay: other => other >= firstDay && other < next,
    holdsInstant: instant => instant >= start && instant < end,
  };
}

export interface MonthWorked {
  firstDay: Day;
  count: number;
  hours: string;
}

/** The month in which a moment falls. A shift belongs to the month of its call time. */
export function monthWorked(
  worked: readonly Work[],
  moment: Moment,
  zone: string,
): MonthWorked {
  const { firstDay, holdsInstant } = monthOf(dayOf(moment, zone), zone);
  const within = worked.filter(({ shift }) => holdsInstant(shift.callTime));
  return {
    firstDay,
    count: within.length,
    hours: sumDecimals(within.flatMap(({ pay }) => pay?.hours ?? [])),
  };
}

/** The latest months that have work in them, from work that is newest first. */
export function latestMonthsWorked(
  worked: readonly Work[],
  most: number,
  zone: string,
): MonthWorked[] {
  if (!worked[0] || most === 0) {
    return [];
  }
  const month = monthWorked(worked, worked[0].shift.callTime, zone);
  return [
    month,
    ...latestMonthsWorked(worked.slice(month.count), most - 1, zone),
  ];
}

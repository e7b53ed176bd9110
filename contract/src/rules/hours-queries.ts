import type { Cause } from '../refusals';
import type { HoursQuery } from '../schemas/hours-query';
import type { Fault } from '../wording/en';
import { MINUTE_MS, type Moment, toMs } from './agency-time';
import { hasBegun, type ShiftTimes } from './shifts';

const ROUNDING_UP_MS = 15 * MINUTE_MS;

interface QueryFacts {
  shift: ShiftTimes;
  /** They were ever booked on it, or have a timesheet for it. */
  booked: boolean;
  attendance: object | null;
  /** They made a check-in or check-out that was refused. */
  attempted?: boolean;
  queries: readonly Pick<HoursQuery, 'status'>[];
}

/**
 * Hours can be queried once a shift has begun. Someone who has clocked on it
 * need not wait, since it may have been moved after they worked.
 */
export function whyNotQueryHours(
  { shift, booked, attendance, attempted, queries }: QueryFacts,
  now: number,
): Cause | null {
  const onRecord = attendance !== null || queries.length > 0;
  if (!booked && !onRecord) {
    return 'not_booked';
  }
  if (!hasBegun(shift, now) && !onRecord && !attempted) {
    return 'shift_not_begun';
  }
  return queries.some(query => query.status === 'open') ? 'query_open' : null;
}

/** Someone who is still on the shift may give its planned end. */
export function queriedEndFault(
  endAt: Moment,
  shift: ShiftTimes,
  now: number,
): Fault | null {
  const plannedEnd = hasBegun(shift, now) ? toMs(shift.endTime) : now;
  const latest = Math.max(now + ROUNDING_UP_MS, plannedEnd);
  return toMs(endAt) > latest ? 'time_in_future' : null;
}

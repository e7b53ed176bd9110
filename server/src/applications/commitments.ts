import type { Commitments } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { shifts } from '../shifts/tables';
import { timeOff } from '../time-off/tables';
import { IS_BOOKED } from './records';
import { applications } from './tables';

const other = alias(shifts, 'other');

/**
 * In a select from `shifts`: a person's bookings and time off near that shift.
 * This only narrows them down; the contract's rules say what clashes.
 */
export function commitmentsOf(
  talentId: string | SQL,
): SQL<Omit<Commitments, 'zone'>> {
  const booked = sql`
    select json_build_object('callTime', ${other.callTime}, 'endTime', ${other.endTime})
    from ${applications} join ${shifts} ${other} on ${other.id} = ${applications.shiftId}
    where ${applications.talentId} = ${talentId} and ${IS_BOOKED}
      and ${other.endTime} >= ${shifts.callTime}
      and ${other.callTime} <= ${shifts.endTime}`;
  const away = sql`
    select json_build_object('startDate', ${timeOff.startDate}, 'endDate', ${timeOff.endDate}, 'status', ${timeOff.status})
    from ${timeOff}
    where ${timeOff.talentId} = ${talentId}
      and ${timeOff.endDate} >= ${shifts.callTime}::date - 1
      and ${timeOff.startDate} <= ${shifts.endTime}::date + 1`;
  return sql`json_build_object('booked', array(${booked}), 'timeOff', array(${away}))`;
}

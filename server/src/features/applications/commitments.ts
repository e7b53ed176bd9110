import type { Commitments, PlannedShift } from '@callmark/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { shifts } from '../shifts/tables';
import { timeOff } from '../time-off/tables';
import { applications, IS_BOOKED } from './tables';

export type BookedShift = PlannedShift & { id: string };

const other = alias(shifts, 'other');

/** A person's bookings and time off around two instants. The query only narrows them: the contract's rules say what clashes. */
export function commitmentsJson(
  talentId: string | SQLWrapper,
  from: SQLWrapper,
  to: SQLWrapper,
): { booked: SQL<BookedShift[]>; timeOff: SQL<Commitments['timeOff']> } {
  const { id, callTime, endTime, breakMin } = other;
  const { startDate, endDate, status } = timeOff;
  return {
    booked: jsonArray(
      jsonObject({ id, callTime, endTime, breakMin }),
      sql`from ${applications} join ${shifts} ${other} on ${id} = ${applications.shiftId}
        where ${applications.talentId} = ${talentId} and ${IS_BOOKED}
          and ${endTime} >= ${from} and ${callTime} <= ${to}`,
    ),
    timeOff: jsonArray(
      jsonObject({ startDate, endDate, status }),
      sql`from ${timeOff} where ${timeOff.talentId} = ${talentId}
        and ${endDate} >= ${from}::date - 1 and ${startDate} <= ${to}::date + 1`,
    ),
  };
}

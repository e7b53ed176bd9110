import type { Commitments, Shift } from '@callmark/contract';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { hasApplication, shiftStatus } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { timeOff } from '../time-off/tables';
import { applications, IS_ACTIVE, IS_BOOKED } from './tables';

/** What the rules for applying and for booking need to know of one person and one shift. */
interface BookingFacts extends Omit<Commitments, 'zone'> {
  shift: Pick<Shift, 'callTime' | 'endTime' | 'status'>;
  hasActiveApplication: boolean;
}

type Id = string | SQL;

const other = alias(shifts, 'other');

/** The query only narrows bookings and time off to those nearby. The contract's rules say what clashes. */
function factsJson(talentId: Id): SQL<BookingFacts> {
  const { callTime, endTime } = shifts;
  const { startDate, endDate, status } = timeOff;
  return jsonObject({
    shift: jsonObject({ callTime, endTime, status: shiftStatus }),
    hasActiveApplication: hasApplication(talentId, IS_ACTIVE),
    booked: jsonArray(
      jsonObject({ callTime: other.callTime, endTime: other.endTime }),
      sql`from ${applications} join ${shifts} ${other} on ${other.id} = ${applications.shiftId}
        where ${applications.talentId} = ${talentId} and ${IS_BOOKED}
          and ${other.endTime} >= ${callTime} and ${other.callTime} <= ${endTime}`,
    ),
    timeOff: jsonArray(
      jsonObject({ startDate, endDate, status }),
      sql`from ${timeOff} where ${timeOff.talentId} = ${talentId}
        and ${endDate} >= ${callTime}::date - 1 and ${startDate} <= ${endTime}::date + 1`,
    ),
  });
}

/** Selects no row unless the shift is the agency's. */
export function selectBookingFacts(
  db: Database,
  {
    agencyId,
    talentId,
    shiftId,
  }: Record<'agencyId' | 'talentId' | 'shiftId', Id>,
): SQLWrapper & PromiseLike<{ value: BookingFacts }[]> {
  return db
    .select({ value: factsJson(talentId) })
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), eq(shifts.agencyId, agencyId)));
}

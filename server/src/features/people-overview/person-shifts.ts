import {
  type agencyEndpoints,
  type PersonShift,
  type QueryOf,
  shiftOutlineSchema,
  type SortedPage,
} from '@callmark/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { jsonOf } from '../../platform/db/json';
import { sortedBy } from '../../platform/lists/sorted';
import { applicationJson } from '../applications/records';
import { applications, IS_ACTIVE, IS_BOOKED } from '../applications/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';

/** For a query on talent: the shifts still to end that the person is booked on. `offset 0` has their bookings read first, and not the agency's shifts. */
export const FROM_THEIR_BOOKED_SHIFTS = sql`from ${applications},
  lateral (select * from ${shifts} where ${shifts.id} = ${applications.shiftId} offset 0) ${shifts}
  where ${applications.talentId} = ${talent.id} and ${IS_BOOKED} and ${shifts.endTime} > now()`;

export const IS_UPCOMING = sql`(${IS_ACTIVE} and ${shifts.endTime} > now())`;

export async function browsePersonShifts(
  db: Database,
  talentId: string,
  query: QueryOf<typeof agencyEndpoints.browsePersonShifts>,
): Promise<SortedPage<PersonShift>> {
  const descending = query.when === 'past';
  const { place, after, order, limit, pageOf } = sortedBy(
    [
      { by: shifts.callTime, type: 'timestamptz', descending },
      { by: applications.id, type: 'uuid', descending },
    ],
    query,
  );
  const rows = await db
    .select({
      application: applicationJson,
      shift: jsonOf(shifts, shiftOutlineSchema),
      place,
    })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(
      and(
        eq(applications.talentId, talentId),
        descending ? not(IS_UPCOMING) : IS_UPCOMING,
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return pageOf(
    rows.map(row => ({
      record: { ...row.application, shift: row.shift },
      place: row.place,
    })),
  );
}

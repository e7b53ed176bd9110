import {
  type agencyEndpoints,
  type PersonShift,
  personShiftSchema,
  type QueryOf,
  shiftOutlineSchema,
  type SortedPage,
} from '@callmark/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { jsonOf } from '../../platform/db/json';
import { sortedBy } from '../../platform/lists/sorted';
import { applications, IS_ACTIVE, IS_BOOKED } from '../applications/tables';
import { OF_APPLICATION } from '../schedule/standing';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';

/** For a query on talent: the shifts still to end that the person is booked on. `offset 0` has their bookings read first, and not the agency's shifts. */
export const FROM_THEIR_BOOKED_SHIFTS = sql`from ${applications},
  lateral (select * from ${shifts} where ${shifts.id} = ${applications.shiftId} offset 0) ${shifts}
  where ${applications.talentId} = ${talent.id} and ${IS_BOOKED} and ${shifts.endTime} > now()`;

export const IS_UPCOMING = sql`(${IS_ACTIVE} and ${shifts.endTime} > now())`;

const personShiftJson = jsonOf(applications, personShiftSchema, {
  standing: OF_APPLICATION,
  shift: jsonOf(shifts, shiftOutlineSchema),
});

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
    .select({ record: personShiftJson, place })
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
  return pageOf(rows);
}

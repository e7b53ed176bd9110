import {
  type BookingPlan,
  bookingWarnings,
  LIMITS,
  type Shift,
} from '@callmark/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { judgeBookings } from '../applications/booking-decision';
import { candidateFor, loadCandidates } from '../applications/candidates';
import { applications } from '../applications/tables';
import { shifts } from '../shifts/tables';
import { FULL_NAME } from '../talent/records';
import { talent } from '../talent/tables';
import { shiftsAhead } from './crew';
import { IS_AHEAD } from './fill';
import { GROUPS } from './standing';

/** What booking every applicant would do, first come first served. */
export async function planBookings(
  db: Database,
  caller: AgencyCaller,
  itsShifts: SQL,
): Promise<BookingPlan> {
  const rows = await db
    .select({
      talentId: talent.id,
      shiftId: shifts.id,
      id: applications.id,
      name: FULL_NAME,
    })
    .from(shifts)
    .innerJoin(applications, eq(applications.shiftId, shifts.id))
    .innerJoin(talent, eq(talent.id, applications.talentId))
    .where(
      and(
        itsShifts,
        IS_AHEAD,
        inScope(applications, caller),
        GROUPS.applied.where,
      ),
    )
    .orderBy(applications.createdAt, applications.id)
    .limit(LIMITS.bulkItems);
  const ahead = await shiftsAhead(db, rows);
  if (ahead.size === 0) {
    return { applicants: [] };
  }

  const shiftOf = (id: string): Shift => ahead.get(id) as Shift;
  const { people, policy } = await loadCandidates(
    db,
    caller.agency,
    rows.map(({ talentId }) => talentId),
    [...ahead.values()],
  );
  const verdicts = judgeBookings(
    { people, policy, now: Date.now(), shiftOf },
    rows.filter(({ shiftId }) => ahead.has(shiftId)),
    'in_turn',
  );
  return {
    applicants: verdicts.map(({ request, cause }) => {
      const shift = shiftOf(request.shiftId);
      const person = people.get(request.talentId);
      return {
        id: request.id,
        name: request.name,
        role: shift.role,
        callTime: shift.callTime,
        cause,
        warnings: person
          ? bookingWarnings(shift, candidateFor(person, shift), caller.agency)
          : [],
      };
    }),
  };
}

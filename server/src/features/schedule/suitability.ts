import {
  bookingWarnings,
  dayOf,
  lastDayOf,
  overlaps,
  plannedHoursInWeek,
  qualificationStatusOn,
  requiredQualifications,
  type Shift,
  type Suitability,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { judgeBookings } from '../applications/booking-decision';
import { candidateFor, loadCandidates } from '../applications/candidates';
import { coveredChecks } from '../applications/overrides';
import { qualifications } from '../qualifications/tables';

/** Reads these people once, and gives a function that weighs any of them for any of these shifts. */
export async function loadSuitability(
  db: Database,
  agency: AgencyRules,
  talentIds: readonly string[],
  judged: readonly Shift[],
): Promise<(talentId: string, shift: Shift) => Suitability> {
  const zone = agency.timezone;
  const now = Date.now();
  const [{ people, policy }, known] = await Promise.all([
    loadCandidates(db, agency, talentIds, judged),
    db
      .select()
      .from(qualifications)
      .where(eq(qualifications.agencyId, agency.id))
      .orderBy(qualifications.name),
  ]);

  return (talentId, shift) => {
    const person = found([people.get(talentId)].flatMap(each => each ?? []));
    const candidate = candidateFor(person, shift);
    const isBooked = person.booked.some(({ id }) => id === shift.id);
    // Someone who is booked is judged for the spot that they hold.
    const asked: Shift = isBooked
      ? { ...shift, status: 'open', filled: shift.filled - 1 }
      : shift;
    const { cause, needed } = found(
      judgeBookings(
        {
          people: new Map([[talentId, candidate]]),
          policy,
          now,
          shiftOf: () => asked,
        },
        [{ talentId, shiftId: shift.id, walkIn: true }],
        'each_alone',
      ),
    );
    const clash = candidate.booked.find(other => overlaps(shift, other));
    const required = requiredQualifications(shift, known);
    const lastDay = lastDayOf(shift, zone);

    return {
      cause,
      failed: needed.overriddenChecks ?? [],
      overridden: isBooked ? coveredChecks(shift, candidate, policy) : [],
      warnings: bookingWarnings(shift, candidate, agency),
      hasAvailability: person.availability.length > 0,
      clash: clash
        ? { callTime: clash.callTime, endTime: clash.endTime }
        : null,
      weekHours: plannedHoursInWeek(
        person.booked,
        dayOf(shift.callTime, zone),
        zone,
      ),
      weeklyHoursLimit: person.weeklyHoursLimit,
      qualifications: [...new Set([...required, ...known])]
        .map(({ id, name }) => ({
          name,
          status: qualificationStatusOn(id, person, lastDay),
        }))
        .filter(({ status }, at) => at < required.length || status === 'valid'),
    };
  };
}

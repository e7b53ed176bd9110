import {
  type BookingCheck,
  type BookingPolicy,
  type Candidate,
  failedChecks,
  missingQualifications,
  type Shift,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { jsonArray, jsonObject } from '../../platform/db/json';
import { talent } from '../talent/tables';
import type { BookedShift } from './commitments';
import { applications, IS_BOOKED } from './tables';

/** What the agency set aside in order to make or keep a booking. */
export type Override = Pick<
  typeof applications.$inferSelect,
  'overriddenChecks' | 'overriddenQualificationIds'
>;

export const NO_OVERRIDE: Override = {
  overriddenChecks: null,
  overriddenQualificationIds: null,
};

export type CheckedShift = BookedShift &
  Pick<Shift, 'qualificationIds' | 'minimumAge'>;

export interface CandidateWithOverrides extends Candidate {
  booked: BookedShift[];
  overrides: (Override & { shiftId: string })[];
}

/** For a query on talent. */
export const OVERRIDES: SQL<CandidateWithOverrides['overrides']> = jsonArray(
  jsonObject({
    shiftId: applications.shiftId,
    overriddenChecks: applications.overriddenChecks,
    overriddenQualificationIds: applications.overriddenQualificationIds,
  }),
  sql`from ${applications} where ${applications.talentId} = ${talent.id}
    and ${IS_BOOKED} and ${applications.overriddenChecks} is not null`,
);

/** All that would have to be set aside for the person to work the shift. */
export function overrideNeeded(
  shift: CheckedShift,
  person: Candidate,
  policy: BookingPolicy,
): Override {
  const overriddenChecks = failedChecks(shift, person, policy);
  if (overriddenChecks.length === 0) {
    return NO_OVERRIDE;
  }
  const { qualifications, timezone } = policy;
  const missing = missingQualifications(
    shift,
    qualifications,
    person,
    timezone,
  );
  return {
    overriddenChecks,
    overriddenQualificationIds: missing.map(({ id }) => id),
  };
}

/**
 * Those of a booking's failed checks that an override covers. Its own covers only the qualifications
 * that were missing at the time. Hours that were allowed on another booking do not count against it.
 */
export function coveredChecks(
  shift: CheckedShift,
  person: CandidateWithOverrides,
  policy: BookingPolicy,
): BookingCheck[] {
  if (person.overrides.length === 0) {
    return [];
  }
  const byShift = new Map(person.overrides.map(each => [each.shiftId, each]));
  const wasOverridden = (shiftId: string, check: BookingCheck): boolean =>
    byShift.get(shiftId)?.overriddenChecks?.includes(check) ?? false;
  const needed = overrideNeeded(shift, person, policy);

  return (needed.overriddenChecks ?? []).filter(check => {
    if (check === 'missing_qualification') {
      const setAside = byShift.get(shift.id)?.overriddenQualificationIds;
      return needed.overriddenQualificationIds?.every(id =>
        setAside?.includes(id),
      );
    }
    const booked = person.booked.filter(({ id }) => !wasOverridden(id, check));
    return (
      wasOverridden(shift.id, check) ||
      !failedChecks(shift, { ...person, booked }, policy).includes(check)
    );
  });
}

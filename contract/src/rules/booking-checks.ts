import type { Agency } from '../schemas/agency';
import type { Profile } from '../schemas/profile';
import type { Shift } from '../schemas/shift';
import { type Day, dayOf, HOUR_MS, toMs } from './agency-time';
import { isOutsideAvailability, type WeeklySpan } from './availability';
import {
  exceedsDayHours,
  exceedsWeeklyLimit,
  type PlannedShift,
} from './planned-hours';
import {
  type Credentials,
  missingQualifications,
  type Requirement,
} from './qualifications';
import type { ShiftTimes } from './shifts';

/** The checks that the agency may override, in the order in which they refuse. None blocks applying. */
export const BOOKING_CHECKS = [
  'missing_qualification',
  'under_age',
  'over_weekly_limit',
  'too_many_hours',
] as const;
export type BookingCheck = (typeof BOOKING_CHECKS)[number];

export const BOOKING_WARNINGS = ['outside_availability', 'short_rest'] as const;
export type BookingWarning = (typeof BOOKING_WARNINGS)[number];

/** What the checks need to know of a person. */
export interface Candidate
  extends Credentials, Pick<Profile, 'dateOfBirth' | 'weeklyHoursLimit'> {
  /** Their other bookings, never the shift that is being judged. */
  booked: readonly PlannedShift[];
}

export interface BookingPolicy extends Pick<
  Agency,
  'timezone' | 'maxDayHours'
> {
  qualifications: readonly Requirement[];
}

/** Someone born on 29 February has their birthday on 1 March in other years. */
function ageOn(dateOfBirth: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return day.slice(5) < dateOfBirth.slice(5) ? years - 1 : years;
}

function isUnderAge(
  { minimumAge, callTime }: Pick<Shift, 'minimumAge' | 'callTime'>,
  dateOfBirth: Day | null,
  zone: string,
): boolean {
  return (
    minimumAge !== null &&
    (!dateOfBirth || ageOn(dateOfBirth, dayOf(callTime, zone)) < minimumAge)
  );
}

export function failedChecks(
  shift: PlannedShift & Pick<Shift, 'qualificationIds' | 'minimumAge'>,
  person: Candidate,
  { qualifications, maxDayHours, timezone }: BookingPolicy,
): BookingCheck[] {
  const { booked, weeklyHoursLimit } = person;
  const fails: Record<BookingCheck, boolean> = {
    missing_qualification:
      missingQualifications(shift, qualifications, person, timezone).length > 0,
    under_age: isUnderAge(shift, person.dateOfBirth, timezone),
    over_weekly_limit:
      weeklyHoursLimit !== null &&
      exceedsWeeklyLimit(shift, booked, weeklyHoursLimit, timezone),
    too_many_hours: exceedsDayHours(shift, booked, maxDayHours),
  };
  return BOOKING_CHECKS.filter(check => fails[check]);
}

/** What is worth saying about a booking, but never refuses it. Rest is owed between days, not within a split day. */
export function bookingWarnings(
  shift: ShiftTimes,
  person: {
    booked: readonly ShiftTimes[];
    availability: readonly WeeklySpan[];
  },
  { timezone, restHours }: Pick<Agency, 'timezone' | 'restHours'>,
): BookingWarning[] {
  const applies: Record<BookingWarning, boolean> = {
    outside_availability: isOutsideAvailability(
      shift,
      person.availability,
      timezone,
    ),
    short_rest: person.booked.some(other => {
      const gapMs = Math.max(
        toMs(shift.callTime) - toMs(other.endTime),
        toMs(other.callTime) - toMs(shift.endTime),
      );
      return (
        gapMs >= 0 &&
        gapMs < restHours * HOUR_MS &&
        dayOf(shift.callTime, timezone) !== dayOf(other.callTime, timezone)
      );
    }),
  };
  return BOOKING_WARNINGS.filter(warning => applies[warning]);
}

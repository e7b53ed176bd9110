import * as z from 'zod';
import { refusalSchema } from '../refusals';
import { BOOKING_CHECKS, BOOKING_WARNINGS } from '../rules/booking-checks';
import { formResponseSchema } from './form';
import { QUALIFICATION_STATUSES } from './qualification';
import * as stored from './stored';

/** What the booking decision makes of one person for one shift. Someone booked is judged as if they were not yet. */
export const suitabilitySchema = z.object({
  /** Why they cannot be booked. */
  cause: refusalSchema.shape.cause.nullable(),
  /** If there are any, an override books them. */
  failed: z.array(z.enum(BOOKING_CHECKS)),
  /** For someone booked: those of the failed checks that an override covers. */
  overridden: z.array(z.enum(BOOKING_CHECKS)),
  warnings: z.array(z.enum(BOOKING_WARNINGS)),
  hasAvailability: z.boolean(),
  /** The booking that is in the way. */
  clash: z
    .object({ callTime: stored.instant, endTime: stored.instant })
    .nullable(),
  /** What they are booked for, from Monday to Sunday. */
  weekHours: stored.decimal,
  weeklyHoursLimit: stored.decimal.nullable(),
  /** Those required, then the others that they hold. */
  qualifications: z.array(
    z.object({
      name: stored.text,
      status: z.enum(QUALIFICATION_STATUSES),
    }),
  ),
});
export type Suitability = z.infer<typeof suitabilitySchema>;

export const CREW_GROUPS = ['booked', 'applied', 'offered', 'off'] as const;
export type CrewGroup = (typeof CREW_GROUPS)[number];

const standingSchema = z.enum([
  'booked',
  'confirmed',
  'new_terms',
  'asks_to_drop_out',
  'checked_in',
  'checked_out',
  'applied',
  'applied_on_old_terms',
  'waiting_list',
  'unanswered',
  'offered',
  'offer_declined',
  'declined',
  'withdrawn',
  'dropped_out',
  'cancelled',
  'no_show',
]);
export type CrewStanding = z.infer<typeof standingSchema>;

/** Who, and on which shift. */
const place = {
  name: stored.text,
  role: stored.text,
  callTime: stored.instant,
};

export const crewPlaceSchema = z.object({
  /** The application's, or in the group `offered` the offer's. */
  id: stored.id,
  talentId: stored.id,
  shiftId: stored.id,
  ...place,
  endTime: stored.instant,
  phone: stored.text,
  standing: standingSchema,
  /** Their reason for dropping out, or the agency's for declining or cancelling. */
  reason: stored.text.nullable(),
  /** Null for a role that cannot book, in the group `off`, and once the shift is over. */
  suitability: suitabilitySchema.nullable(),
});
export type CrewPlace = z.infer<typeof crewPlaceSchema>;

export const shiftCandidateSchema = z.object({
  id: stored.id,
  name: stored.text,
  phone: stored.text,
  roles: z.array(stored.text),
  /** They have yet to accept their invitation. */
  isInvited: z.boolean(),
  /** Null for someone who has had nothing to do with the shift. */
  standing: standingSchema.nullable(),
  suitability: suitabilitySchema,
});
export type ShiftCandidate = z.infer<typeof shiftCandidateSchema>;

export const bookingPlanSchema = z.object({
  /** Oldest first. Each `id` is an application's, and one with no `cause` would be booked. */
  applicants: z.array(
    z.object({
      id: stored.id,
      ...place,
      cause: suitabilitySchema.shape.cause,
      warnings: suitabilitySchema.shape.warnings,
    }),
  ),
});
export type BookingPlan = z.infer<typeof bookingPlanSchema>;

export const namedFormResponseSchema = formResponseSchema.extend(place);
export type NamedFormResponse = z.infer<typeof namedFormResponseSchema>;

import * as z from 'zod';
import { assuming } from './conform';
import * as field from './fields';
import { shiftTermsSchema } from './shift';
import * as stored from './stored';

export const APPLICATION_STATUSES = [
  'applied',
  'booked',
  'declined',
  'withdrawn',
  'cancelled',
] as const;

export const CANCELLERS = ['agency', 'talent', 'no_show'] as const;

export const applicationSchema = stored.talentRecord.extend({
  shiftId: stored.id,
  status: assuming(z.enum(APPLICATION_STATUSES), 'applied'),
  bookedAt: stored.instant.nullable(),
  /** "I'll be there". New terms clear it. */
  confirmedAt: stored.instant.nullable(),
  /** "Can't make it". While the status is still `booked`, the agency must answer. */
  releaseRequestedAt: stored.instant.nullable(),
  releaseReason: stored.text.nullable(),
  /** What the person last agreed to, while the shift has new terms that they have not accepted. Otherwise null. */
  agreedTerms: shiftTermsSchema.nullable(),
  /** Why the agency declined or cancelled it. */
  reason: stored.text.nullable(),
  cancelledAt: stored.instant.nullable(),
  cancelledBy: z.enum(CANCELLERS).nullable(),
});
export type Application = z.infer<typeof applicationSchema>;

/** The shift's `termsVersion` as it was on screen. A stale one is refused as `changed`. */
export const termsSeenSchema = z.object({
  termsVersion: z.int().min(1).optional(),
});

export const newApplicationSchema = termsSeenSchema.extend({
  id: field.clientId,
  shiftId: field.id,
});

/** The agency's reason for declining or cancelling, which the person reads. */
export const reasonSchema = z.object({
  reason: field.nullIfBlank(field.freeText).default(null),
});

export const releaseSchema = z.object({
  reason: field.freeText.default(''),
  /** The person was told that this only asks, so it must not cancel the booking. */
  requestOnly: z.boolean().default(false),
});

/** Books in spite of the checks that may be overridden. The reason goes in the audit trail. */
export const overrideSchema = z.object({
  override: z.object({ reason: field.requiredText }).optional(),
});

export const newBookingSchema = overrideSchema.extend({
  id: field.clientId,
  talentId: field.id,
  shiftId: field.id,
});

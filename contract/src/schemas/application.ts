import * as z from 'zod';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const APPLICATION_STATUSES = [
  'applied',
  'booked',
  'declined',
  'withdrawn',
  'cancelled',
] as const;

export const applicationSchema = stored.talentRecord.extend({
  shiftId: stored.id,
  status: assuming(z.enum(APPLICATION_STATUSES), 'applied'),
  bookedAt: stored.instant.nullable(),
  /** "I'll be there". A change of time or venue clears it. */
  confirmedAt: stored.instant.nullable(),
  /** "Can't make it". While the status is still `booked`, the agency must answer. */
  releaseRequestedAt: stored.instant.nullable(),
  releaseReason: stored.text.nullable(),
});
export type Application = z.infer<typeof applicationSchema>;

export const newApplicationSchema = z.object({
  id: field.clientId,
  shiftId: field.id,
});

export const releaseSchema = z.object({ reason: field.freeText.default('') });

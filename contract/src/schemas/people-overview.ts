import * as z from 'zod';
import { applicationSchema } from './application';
import { shiftCandidateSchema } from './crew';
import { erasedProfileSchema } from './erasure';
import { personOutlineSchema, shiftOutlineSchema } from './outlines';
import { profileSchema } from './profile';
import { QUALIFICATION_STATUSES } from './qualification';
import * as stored from './stored';

/** How a person stands today with one qualification, whose `id` and `name` these are. */
const standingSchema = z.object({
  id: stored.id,
  name: stored.text,
  status: z.enum(QUALIFICATION_STATUSES),
  /** The last day of their longest-lasting approved document or check. */
  expiresOn: stored.day.nullable(),
});
export type QualificationStanding = z.infer<typeof standingSchema>;

export const personRowSchema = profileSchema.extend({
  createdAt: stored.instant,
  /** Empty for a caller who may not read documents. */
  qualifications: z.array(standingSchema),
  /** Of their next booked shift, which may have begun. */
  nextCallTime: stored.instant.nullable(),
});
export type PersonRow = z.infer<typeof personRowSchema>;

export const personShiftSchema = applicationSchema
  .pick({ id: true, status: true })
  .extend({
    standing: shiftCandidateSchema.shape.standing.unwrap(),
    shift: shiftOutlineSchema,
  });
export type PersonShift = z.infer<typeof personShiftSchema>;

/** When one person's qualification runs out. Its `id` is that of the document or the check. */
export const expirySchema = z.object({
  id: stored.id,
  person: personOutlineSchema,
  qualificationName: stored.text,
  expiresOn: stored.day,
  /** They have sent a document for it that has yet to be reviewed. */
  renewalSent: z.boolean(),
  /** Their upcoming bookings that need it after that day. */
  bookingsAtRisk: z.int(),
});
export type Expiry = z.infer<typeof expirySchema>;

/** What deactivating or erasing a person would cancel. */
export const departureSchema = z.object({
  bookings: z.int(),
  applications: z.int(),
  cancellationPay: stored.decimal,
  /** They are booked on a shift that has begun, and that booking stands. */
  isWorking: z.boolean(),
});
export type Departure = z.infer<typeof departureSchema>;

export const erasurePreviewSchema = departureSchema.extend({
  goes: z.object({
    documents: z.int(),
    checks: z.int(),
    formResponses: z.int(),
    timeOff: z.int(),
    files: z.int(),
  }),
  stays: z.object({
    timesheets: z.int(),
    expenses: z.int(),
    adjustments: z.int(),
    payments: z.int(),
  }),
  settlement: erasedProfileSchema.shape.settlement,
});
export type ErasurePreview = z.infer<typeof erasurePreviewSchema>;

import * as z from 'zod';
import { LIMITS } from '../limits';
import { isWhatsAppLink } from '../rules/links';
import { assuming } from './conform';
import * as field from './fields';
import { skippedSchema } from './lists';
import * as stored from './stored';

export const SHIFT_STATUSES = [
  'open',
  'full',
  'cancelled',
  'completed',
] as const;
export const PAY_UNITS = ['hour', 'shift'] as const;

/** What a person agrees to by taking a shift. A notification keeps a copy. */
export const shiftTermsSchema = z.object({
  title: stored.text,
  role: stored.text,
  venueName: stored.text,
  venueAddress: stored.text,
  venueLat: z.number(),
  venueLng: z.number(),
  callTime: stored.instant,
  endTime: stored.instant,
  /** Unpaid. */
  breakMin: assuming(z.int(), 0),
  payRate: stored.decimal,
  payUnit: assuming(z.enum(PAY_UNITS), 'shift'),
});
export type ShiftTerms = z.infer<typeof shiftTermsSchema>;

export const shiftSchema = stored.record.extend({
  ...shiftTermsSchema.shape,
  agencyId: stored.id,
  /** Rises when the role, times, break, venue, rate or unit changes. */
  termsVersion: assuming(z.int(), 1),
  eventId: stored.id.nullable(),
  eventName: stored.text.nullable(),
  venueId: stored.id.nullable(),
  /** Null for the agency's own radius. */
  checkInRadiusM: z.int().nullable(),
  qualificationIds: z.array(stored.id),
  minimumAge: z.int().nullable(),
  /** Whoever applies and passes the checks is booked at once. */
  autoBook: assuming(z.boolean(), false),
  /** The agency's own, and always null for talent. */
  reference: stored.text.nullable(),
  cancelReason: stored.text.nullable(),

  spots: z.int(),
  filled: z.int(),
  brief: stored.text,
  formIds: z.array(stored.id),
  status: assuming(z.enum(SHIFT_STATUSES), 'full'),
  /** These three are null for talent who are not booked. */
  whatsappLink: stored.text.nullable(),
  contactName: stored.text.nullable(),
  contactPhone: stored.text.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

const editable = z.object({
  title: field.name,
  role: field.name,
  venueName: field.name,
  venueAddress: field.name,
  venueLat: field.latitude,
  venueLng: field.longitude,
  callTime: field.instant,
  endTime: field.instant,
  payRate: field.decimal,
  payUnit: z.enum(PAY_UNITS),
  spots: z.int().min(1).max(100_000),
  brief: field.freeText,
  formIds: field.uniqueIds(LIMITS.formsPerShift),
  breakMin: field.breakMin,
  eventId: field.id.nullable(),
  venueId: field.id.nullable(),
  checkInRadiusM: field.radiusM.nullable(),
  qualificationIds: field.uniqueIds(LIMITS.qualificationsPerShift),
  minimumAge: z.int().min(1).max(100).nullable(),
  autoBook: z.boolean(),
  reference: field.nullIfBlank(field.line),
  whatsappLink: field.nullIfBlank(
    field.line.refine(
      link => !link || isWhatsAppLink(link),
      field.fault('bad_whatsapp_link'),
    ),
  ),
  contactName: field.nullIfBlank(field.line),
  contactPhone: field.nullIfBlank(field.phone),
});

/** A new shift gives either these or a `venueId`. */
const VENUE_FIELDS = {
  venueName: true,
  venueAddress: true,
  venueLat: true,
  venueLng: true,
} as const;
type VenueField = keyof typeof VENUE_FIELDS;

export const newShiftSchema = editable
  .partial(VENUE_FIELDS)
  .extend({
    id: field.clientId,
    brief: editable.shape.brief.default(''),
    formIds: editable.shape.formIds.default([]),
    whatsappLink: editable.shape.whatsappLink.default(null),
    contactName: editable.shape.contactName.default(null),
    contactPhone: editable.shape.contactPhone.default(null),
    breakMin: editable.shape.breakMin.default(0),
    eventId: editable.shape.eventId.default(null),
    venueId: editable.shape.venueId.default(null),
    checkInRadiusM: editable.shape.checkInRadiusM.default(null),
    qualificationIds: editable.shape.qualificationIds.default([]),
    minimumAge: editable.shape.minimumAge.default(null),
    autoBook: editable.shape.autoBook.default(false),
    reference: editable.shape.reference.default(null),
  })
  .superRefine((shift, context) => {
    for (const name of Object.keys(VENUE_FIELDS) as VenueField[]) {
      if (!shift.venueId && shift[name] === undefined) {
        context.addIssue({ code: 'custom', message: 'required', path: [name] });
      }
    }
  })
  .superRefine(
    field.faultAt('breakMin', shift =>
      field.breakFault(shift.callTime, shift.endTime, shift.breakMin),
    ),
  )
  .superRefine(
    field.faultAt('endTime', shift =>
      field.spanFault(shift.callTime, shift.endTime),
    ),
  );
export type NewShift = z.output<typeof newShiftSchema>;

/** A new shift whose venue is spelled out. */
export type PlacedShift = NewShift & Pick<Shift, VenueField>;

export const shiftChangesSchema = editable.partial().extend({
  /** Cancels the bookings that the new times clash with, instead of refusing the edit. */
  releaseClashes: z.boolean().default(false),
  seen: field.seen,
});

/** What the shifts of an event usually have in common. */
export const sharedChangesSchema = editable
  .pick({
    venueId: true,
    brief: true,
    contactName: true,
    contactPhone: true,
    whatsappLink: true,
    formIds: true,
  })
  .partial()
  .extend({
    ids: field.uniqueIds(LIMITS.shiftsAtOnce).min(1),
    /** By id, each shift's `updatedAt` when it was read. */
    seen: z.record(field.id, field.instant).default({}),
  });

export const shiftCopySchema = z.object({
  ids: field.uniqueIds(LIMITS.shiftsAtOnce).min(1),
  /** Makes the call safe to repeat. */
  id: field.clientId,
  /** Each copy keeps its times on the agency's clocks. */
  daysLater: z.int().min(0).max(3660),
  /** So many copies, each `daysLater` after the last. */
  times: z.int().min(1).max(104).default(1),
  withCrew: z.boolean().default(false),
  /** Puts the copies in a new event of this name, for the same client. Otherwise each stays in its shift's event. */
  eventName: field.name.optional(),
});

/** A skipped `id` is a person's, and `shiftId` is the copy on which they could not be booked. */
export const copiedShiftsSchema = z.object({
  items: z.array(shiftSchema),
  skipped: z.array(
    skippedSchema.extend({ name: stored.text, shiftId: stored.id }),
  ),
});

export const rateCorrectionSchema = z.object({
  payRate: field.decimal,
  reason: field.requiredText,
});

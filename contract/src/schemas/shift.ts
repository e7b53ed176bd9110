import * as z from 'zod';
import { LIMITS } from '../limits';
import { isWhatsAppLink } from '../rules/links';
import { assuming } from './conform';
import * as field from './fields';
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
  venueName: stored.text,
  venueAddress: stored.text,
  venueLat: z.number(),
  venueLng: z.number(),
  callTime: stored.instant,
  endTime: stored.instant,
  payRate: stored.decimal,
  payUnit: assuming(z.enum(PAY_UNITS), 'shift'),
});
export type ShiftTerms = z.infer<typeof shiftTermsSchema>;

export const shiftSchema = stored.record.extend({
  ...shiftTermsSchema.shape,
  agencyId: stored.id,
  role: stored.text,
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

function nullIfBlank(text: z.ZodString): z.ZodNullable<z.ZodString> {
  return text.nullable().overwrite(value => value || null);
}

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
  formIds: z
    .array(field.id)
    .max(LIMITS.formsPerShift)
    .overwrite(ids => [...new Set(ids)]),
  whatsappLink: nullIfBlank(
    field.line.refine(
      link => !link || isWhatsAppLink(link),
      field.fault('bad_whatsapp_link'),
    ),
  ),
  contactName: nullIfBlank(field.line),
  contactPhone: nullIfBlank(field.phone),
});

export const newShiftSchema = editable
  .extend({
    id: field.clientId,
    brief: editable.shape.brief.default(''),
    formIds: editable.shape.formIds.default([]),
    whatsappLink: editable.shape.whatsappLink.default(null),
    contactName: editable.shape.contactName.default(null),
    contactPhone: editable.shape.contactPhone.default(null),
  })
  .superRefine(
    field.faultAt('endTime', shift =>
      field.spanFault(shift.callTime, shift.endTime),
    ),
  );
export type NewShift = z.output<typeof newShiftSchema>;

export const shiftChangesSchema = editable.partial();

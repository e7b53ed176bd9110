import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { shiftTermsSchema as shift } from './shift';
import * as stored from './stored';

const review = { verdict: field.verdict, note: stored.text.nullable() };
const money = { amount: stored.decimal, currency: stored.text };

/** The facts of a notification, from which it can be worded in any language. */
const detailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('booked'),
    shift,
    /** The agency's no to "Can't make it". */
    kept: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('declined'), shift }),
  z.object({
    kind: z.literal('shift_changed'),
    shift,
    before: shift,
    currency: stored.text,
  }),
  z.object({
    kind: z.literal('shift_cancelled'),
    shift,
    /** The whole shift, or only this person's booking. */
    scope: z.enum(['shift', 'booking']),
  }),
  z.object({ kind: z.literal('expense_reviewed'), ...review, ...money }),
  z.object({
    kind: z.literal('document_reviewed'),
    ...review,
    label: stored.text,
  }),
  z.object({
    kind: z.literal('time_off_reviewed'),
    ...review,
    startDate: stored.day,
    endDate: stored.day,
  }),
  z.object({
    kind: z.literal('hours_reviewed'),
    ...review,
    shift,
    hours: stored.decimal,
  }),
  z.object({
    kind: z.literal('payment_paid'),
    ...money,
    periodStart: stored.day,
    periodEnd: stored.day,
  }),
]);
export type NotificationDetails = z.infer<typeof detailsSchema>;
export type NotificationKind = NotificationDetails['kind'];

export const notificationSchema = stored.talentRecord.extend({
  kind: z.enum(detailsSchema.options.map(option => option.shape.kind.value)),
  shiftId: stored.id.nullable(),
  /** The application, expense, document, time off, attendance, query or payment. */
  recordId: stored.id.nullable(),
  title: stored.text,
  body: stored.text,
  details: detailsSchema,
  read: z.boolean(),
});
export type InboxNotification = z.infer<typeof notificationSchema>;

export const readNotificationsSchema = z.object({
  ids: z.array(field.id).max(LIMITS.pageSize),
});

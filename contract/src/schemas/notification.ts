import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { shiftTermsSchema as shift } from './shift';
import * as stored from './stored';

const review = { verdict: field.verdict, note: stored.text.nullable() };
/** The agency's reason, if it gave one. */
const note = stored.text.nullish();
const money = { amount: stored.decimal, currency: stored.text };

/** The facts of a notification, from which it can be worded in any language. */
const detailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('booked'),
    shift,
    /** The agency turned down a request to drop out. */
    kept: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('declined'), shift, note }),
  z.object({
    kind: z.literal('shift_changed'),
    shift,
    before: shift,
    note,
    currency: stored.text,
  }),
  z.object({
    kind: z.literal('shift_cancelled'),
    shift,
    /** The whole shift, or only this person's booking. */
    scope: z.enum(['shift', 'booking']),
    /** The shift moved onto another of their bookings, or onto their time off. */
    moved: z.boolean().optional(),
    note,
  }),
  z.object({
    kind: z.literal('shift_updated'),
    shift,
    parts: z.array(z.enum(['title', 'brief', 'contact', 'group', 'forms'])),
  }),
  z.object({ kind: z.literal('offered'), shift }),
  z.object({ kind: z.literal('waiting_list'), shift }),
  z.object({ kind: z.literal('new_shifts'), count: z.int() }),
  z.object({
    kind: z.literal('message'),
    /** The shift's title or the event's name. */
    about: stored.text,
    eventId: stored.id.nullable(),
    body: stored.text,
  }),
  z.object({ kind: z.literal('no_show'), shift, note }),
  z.object({
    kind: z.literal('second_clocking'),
    shift,
    direction: z.enum(['in', 'out']),
    at: stored.instant,
  }),
  z.object({
    kind: z.literal('pay_adjusted'),
    ...money,
    description: stored.text,
    /** The agency deleted it before it was paid. */
    withdrawn: z.boolean().optional(),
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
    /** The verdict is on a request to take the days back. */
    takeBack: z.boolean().optional(),
    /** A booking falls on the approved days, and stands. */
    stillBooked: z.boolean().optional(),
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

/** What a phone announces while the app is closed: the latest unread notifications of these kinds. */
export const NEWS: { kinds: NotificationKind[]; days: number; count: number } =
  {
    kinds: [
      'booked',
      'shift_changed',
      'shift_updated',
      'shift_cancelled',
      'offered',
      'message',
    ],
    days: 7,
    count: 100,
  };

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

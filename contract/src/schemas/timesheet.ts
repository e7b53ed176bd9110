import * as z from 'zod';
import { refusedAttendanceSchema } from './attendance';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

export const PAY_ELEMENTS = [
  'basic',
  'minimum',
  'premium',
  'overtime',
  'cancellation',
  'adjustment',
  'holiday',
] as const;
export type PayElement = (typeof PAY_ELEMENTS)[number];

/** The name that tells a line of double time from other overtime. */
export const DOUBLE_TIME = 'Double time';

export const TIMESHEET_STATUSES = [
  'working',
  'held',
  'ready',
  'settled',
] as const;
export const HOLD_REASONS = [
  'missing_check_in',
  'missing_check_out',
  'flagged',
  'open_query',
  'overrun',
  'overlap',
  'conflict',
  'left_early',
  'part_paid',
] as const;
/** `agency` gave its own times, `review` gave bare hours, and `approval` accepted the span as it stood. */
export const DECIDERS = [
  'agency',
  'no_show',
  'query',
  'review',
  'approval',
] as const;

const timesheetLineSchema = z.object({
  kind: assuming(z.enum(PAY_ELEMENTS), 'adjustment'),
  /** The agency's words for a premium or an adjustment, and otherwise English. */
  name: stored.text,
  hours: stored.decimal.nullable(),
  /** An hour's pay, for display. The amount comes from the unrounded rate. */
  rate: stored.rate.nullable(),
  amount: stored.decimal,
});
export type TimesheetLine = z.infer<typeof timesheetLineSchema>;

/** A clocking that is not the attendance record's. Its `id` is that of its refused attendance. */
const attemptSchema = z.object({
  id: stored.id,
  kind: assuming(refusedAttendanceSchema.shape.kind, 'check_in'),
  at: stored.instant,
  /** The code of the rule that refused it, or `duplicate` for a second check-in or check-out. */
  code: stored.text,
});

/** What one person's time on one shift is worth. */
export const timesheetSchema = stored.talentRecord.extend({
  shiftId: stored.id,
  /** The agency's day of the call time. */
  workDate: stored.day,
  status: assuming(z.enum(TIMESHEET_STATUSES), 'held'),
  holdReason: z.enum(HOLD_REASONS).nullable(),
  /** As clocked. */
  checkInAt: stored.instant.nullable(),
  checkOutAt: stored.instant.nullable(),
  attempts: z.array(attemptSchema),
  /** The paid span. */
  startAt: stored.instant.nullable(),
  endAt: stored.instant.nullable(),
  breakMin: z.int(),
  hours: stored.decimal.nullable(),
  decidedBy: z.enum(DECIDERS).nullable(),
  note: stored.text.nullable(),
  lines: z.array(timesheetLineSchema),
  total: stored.decimal,
  /** What no payment holds yet. It is negative after a cut in paid hours. */
  owed: stored.decimal,
});
export type Timesheet = z.infer<typeof timesheetSchema>;

/** Gives the paid times, or says that the person did not come. With neither, it only changes the note. */
export const timesheetDecisionSchema = z
  .object({
    talentId: field.id,
    shiftId: field.id,
    startAt: field.instant.optional(),
    endAt: field.instant.optional(),
    breakMin: field.breakMin.default(0),
    noShow: z.boolean().default(false),
    /** Whether someone who left early is still due the minimum. Left out, it stays as it was, at first true. */
    minimum: z.boolean().optional(),
    note: field.freeText.nullish(),
    seen: field.seen,
  })
  .superRefine((decision, context) => {
    const { startAt, endAt, noShow, note } = decision;
    const needsTimes =
      !noShow && Boolean(startAt ?? endAt ?? note === undefined);
    for (const name of ['startAt', 'endAt'] as const) {
      if (Boolean(decision[name]) !== needsTimes) {
        const message = 'times_or_no_show';
        context.addIssue({ code: 'custom', message, path: [name] });
      }
    }
  })
  .superRefine(
    field.faultAt('endAt', ({ startAt, endAt }) =>
      startAt && endAt ? field.spanFault(startAt, endAt) : null,
    ),
  )
  .superRefine(
    field.faultAt('breakMin', ({ startAt, endAt, breakMin }) =>
      startAt && endAt ? field.breakFault(startAt, endAt, breakMin) : null,
    ),
  );

import * as z from 'zod';
import { LIMITS } from '../limits';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';
import { HOLD_REASONS, PAY_ELEMENTS } from './timesheet';

export const PAYMENT_STATUSES = ['pending', 'paid'] as const;

const paymentLineSchema = z.object({
  shiftId: stored.id.nullable(),
  expenseId: stored.id.nullable(),
  description: stored.text,
  amount: stored.decimal,
  /** On a correction with an `element`, the difference in hours. On one without, the new total. */
  hours: stored.decimal.nullable(),
  /** On a line written by hand, the shift's payable hours at the time. */
  hoursThen: stored.decimal.nullable(),
  /** The difference from what earlier payments hold for this shift. */
  correction: z.boolean(),
  /** The kind of timesheet line that it pays. Null for an expense, a line written by hand, and a line of the first release. */
  element: z.enum(PAY_ELEMENTS).nullable(),
  /** That timesheet line's name and rate. */
  name: stored.text.nullable(),
  rate: stored.rate.nullable(),
});
export type PaymentLine = z.infer<typeof paymentLineSchema>;

export type LineKind = 'shift' | 'correction' | 'expense' | 'other';

export function kindOfLine(
  line: Pick<PaymentLine, 'shiftId' | 'expenseId' | 'correction'>,
): LineKind {
  if (line.shiftId) {
    return line.correction ? 'correction' : 'shift';
  }
  return line.expenseId ? 'expense' : 'other';
}

/** ADP imports a file only under this name. */
export function adpFileName(companyCode: string): string {
  return `PR${companyCode.padEnd(3, '_')}EPI.csv`;
}

export const paymentSchema = stored.talentRecord.extend({
  periodStart: stored.day,
  periodEnd: stored.day,
  gross: stored.decimal,
  currency: stored.text,
  status: assuming(z.enum(PAYMENT_STATUSES), 'pending'),
  payDate: stored.day.nullable(),
  paidAt: stored.instant.nullable(),
  lines: z.array(paymentLineSchema),
});
export type Payment = z.infer<typeof paymentSchema>;

export const payPeriodSchema = z
  .object({
    periodStart: field.day,
    periodEnd: field.day,
    payDate: field.orNull(field.day),
  })
  .superRefine(
    field.faultAt('periodEnd', period =>
      field.daysFault(period.periodStart, period.periodEnd),
    ),
  );

export const payRunRequestSchema = payPeriodSchema.safeExtend({
  /** Answers with what a run would make, and stores nothing. */
  dryRun: z.boolean().default(false),
  /** Also pays what is ready from before the period. */
  includeEarlier: z.boolean().default(false),
  /** A preview's. The run is then refused unless it would pay exactly what that showed. */
  digest: field.line.optional(),
});

const newLineSchema = z
  .object({
    shiftId: field.orNull(field.id),
    expenseId: field.orNull(field.id),
    description: field.name,
    amount: field.signedDecimal,
  })
  .refine(
    line => line.shiftId === null || line.expenseId === null,
    field.fault('line_needs_one_source'),
  );

export const newPaymentSchema = payPeriodSchema.safeExtend({
  id: field.clientId,
  talentId: field.id,
  /** The agency's, when left out. */
  currency: field.currency.optional(),
  lines: z.array(newLineSchema).min(1).max(LIMITS.paymentLines),
});

export const payRunSchema = z.object({
  items: z.array(paymentSchema),
  skipped: z.array(
    z.object({
      talentId: stored.id,
      shiftId: stored.id.nullable(),
      timesheetId: stored.id.nullable(),
      expenseId: stored.id.nullable(),
      /** What it would pay as it stands. */
      amount: stored.decimal,
      /** The day of the shift's call time, or of the expense. */
      date: stored.day,
      code: z.enum([...HOLD_REASONS, 'other_currency', 'earlier_period']),
      reason: stored.text,
    }),
  ),
});
export type PayRun = z.infer<typeof payRunSchema>;

import * as z from 'zod';
import { adjustmentSchema } from './adjustment';
import { EXPENSE_CATEGORIES, expenseSchema } from './expense';
import { paymentSchema, payRunSchema } from './payment';
import * as stored from './stored';
import { PAY_ELEMENTS } from './timesheet';
import { payeeSchema, plannedWorkSchema } from './timesheet-overview';

const sum = z.object({ count: z.int(), amount: stored.decimal });

const payFigures = z.object({
  /** Those of `basic` lines, so that none is counted twice. */
  hours: stored.decimal,
  wages: stored.decimal,
  expenses: stored.decimal,
  gross: stored.decimal,
});
export type PayFigures = z.infer<typeof payFigures>;

const skipped = payRunSchema.shape.skipped.element;

export const payPreviewSchema = z.object({
  totals: payFigures,
  /** By name, as many as the `limit`. */
  payees: z.array(
    payFigures.extend({
      person: payeeSchema,
      /** Some of it corrects an earlier payment. */
      corrected: z.boolean(),
    }),
  ),
  payeeCount: z.int(),
  /** The first 200 of what the run would hold back. */
  held: z.array(
    skipped.omit({ reason: true }).extend({
      code: skipped.shape.code.exclude(['earlier_period']),
      person: payeeSchema,
      shiftTitle: stored.text.nullable(),
      currency: stored.text,
    }),
  ),
  heldCount: z.int(),
  /** How many more it leaves out only because the person is still at work. */
  working: z.int(),
  /** What is ready from before the period, whether or not the run includes it. */
  earlier: sum,
  digest: stored.text,
});
export type PayPreview = z.infer<typeof payPreviewSchema>;

const namedPayLineSchema = z.object({
  /** `other` is a line written by hand. */
  kind: z.enum([...PAY_ELEMENTS, 'expense', 'other']),
  name: stored.text,
  hours: stored.decimal.nullable(),
  rate: stored.rate.nullable(),
  amount: stored.decimal,
  correction: z.boolean(),
  shiftId: stored.id.nullable(),
  shiftTitle: stored.text.nullable(),
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
  /** Of the shift's call time, or of the expense. */
  date: stored.day.nullable(),
});
export type NamedPayLine = z.infer<typeof namedPayLineSchema>;

export const personsPaySchema = z.object({
  person: payeeSchema,
  lines: z.array(namedPayLineSchema),
});
export type PersonsPay = z.infer<typeof personsPaySchema>;

export const namedPaymentSchema = paymentSchema.omit({ lines: true }).extend({
  person: payeeSchema,
  /** The part of `gross` that repays expenses. */
  expenses: stored.decimal,
});
export type NamedPayment = z.infer<typeof namedPaymentSchema>;

export const paymentDetailSchema = namedPaymentSchema.extend(
  personsPaySchema.shape,
);
export type PaymentDetail = z.infer<typeof paymentDetailSchema>;

/** The payments that share a period and a currency. */
export const periodTotalsSchema = paymentSchema
  .pick({ periodStart: true, periodEnd: true, currency: true })
  .extend({
    paid: sum,
    pending: sum,
    /** Stands for exactly these pending payments. */
    digest: stored.text.nullable(),
  });
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;

const whoseAndWhatFor = {
  person: payeeSchema,
  shift: plannedWorkSchema.nullable(),
  /** That of the payment which holds it. */
  paymentStatus: paymentSchema.shape.status.nullable(),
};

export const namedAdjustmentSchema = adjustmentSchema.extend(whoseAndWhatFor);
export type NamedAdjustment = z.infer<typeof namedAdjustmentSchema>;

export const namedExpenseSchema = expenseSchema.extend({
  ...whoseAndWhatFor,
  paymentId: stored.id.nullable(),
});
export type NamedExpense = z.infer<typeof namedExpenseSchema>;

export const COST_GROUPINGS = ['week', 'client', 'event'] as const;

export const costRowSchema = z.object({
  /** The week's first day, the client in lower case, or the event's id. Empty for what has no client or event. */
  key: stored.text,
  eventName: stored.text.nullable(),
  client: stored.text.nullable(),
  firstDay: stored.day,
  lastDay: stored.day,
  timesheets: z.int(),
  hours: stored.decimal,
  /** Ready or settled, with adjustments. */
  wages: stored.decimal,
  /** Held timesheets, as they stand. */
  held: stored.decimal,
  expenses: stored.decimal,
  total: stored.decimal,
});
export type CostRow = z.infer<typeof costRowSchema>;

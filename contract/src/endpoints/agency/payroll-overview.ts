import * as z from 'zod';
import { EXPENSE_STATUSES, expenseSchema } from '../../schemas/expense';
import * as field from '../../schemas/fields';
import { pageOf } from '../../schemas/lists';
import { PAYMENT_STATUSES } from '../../schemas/payment';
import {
  COST_GROUPINGS,
  costRowSchema,
  namedAdjustmentSchema,
  namedExpenseSchema,
  namedPaymentSchema,
  paymentDetailSchema,
  payPreviewSchema,
  periodTotalsSchema,
  personsPaySchema,
} from '../../schemas/payroll-overview';
import {
  sortBy,
  sortedPageOf,
  sortedQuerySchema,
} from '../../schemas/sorted-lists';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { byTalent } from '../filters';

const days = { periodStart: field.day, periodEnd: field.day };

const period = z
  .object(days)
  .superRefine(
    field.faultAt('periodEnd', ({ periodStart, periodEnd }) =>
      field.daysFault(periodStart, periodEnd),
    ),
  );

const previewQuery = period.safeExtend({
  includeEarlier: z.stringbool().default(false),
});

const pendingOfPeriod = period.safeExtend({
  /** The agency's, when left out. */
  currency: field.currency.optional(),
  digest: field.line.optional(),
});

const status = z.enum(PAYMENT_STATUSES).optional();
const newestFirst = byTalent.omit({ updatedSince: true });
const counted = z.object({ count: z.int() });

const WITH_DIGEST =
  "Given the period's `digest`, it is refused if other payments are now pending. With none pending, it does nothing.";

export const payrollOverviewEndpoints = {
  previewPay: agency('GET', '/agency/payroll/preview', {
    summary: 'See whom a pay run would pay, and what it would hold back',
    permission: 'payments',
    query: previewQuery.safeExtend({
      limit: z.coerce.number().int().positive().optional(),
    }),
    response: payPreviewSchema,
    description:
      'Give its `digest` to `POST /agency/pay-runs`, which is then refused unless it would pay exactly this. `limit` shortens only the list of payees.',
  }),
  previewPersonsPay: agency('GET', '/agency/payroll/preview/:id', {
    summary: 'See the lines that a pay run would give one person',
    permission: 'payments',
    params: byId,
    query: previewQuery,
    response: personsPaySchema,
  }),
  browsePayPeriods: agency('GET', '/agency/payroll/periods', {
    summary: 'List the periods that have payments, with their totals',
    permission: 'payments',
    query: sortedQuerySchema.extend({
      status,
      periodEnd: field.day.optional(),
    }),
    response: sortedPageOf(periodTotalsSchema),
    description:
      'Latest first, at most 12 a page, and a row for each currency. With `status`, only those payments are counted.',
  }),
  markPeriodPaid: agency('POST', '/agency/payroll/periods/paid', {
    summary: "Mark all of a period's pending payments paid",
    permission: 'payments',
    body: pendingOfPeriod,
    response: counted,
    description: `Each person is told. ${WITH_DIGEST}`,
    refusals: ['changed'],
  }),
  deletePendingOfPeriod: agency(
    'POST',
    '/agency/payroll/periods/delete-pending',
    {
      summary: "Delete all of a period's pending payments",
      permission: 'payments',
      body: pendingOfPeriod,
      response: counted,
      description: `Their shifts, adjustments and expenses become unpaid again. ${WITH_DIGEST}`,
      refusals: ['changed'],
    },
  ),
  browsePayments: agency('GET', '/agency/payroll/payments', {
    summary: 'List payments with names, and without their lines',
    permission: 'payments',
    query: sortedQuerySchema.extend({
      ...z
        .object({ ...days, currency: field.currency, talentId: field.id })
        .partial().shape,
      status,
      sort: sortBy('period', 'name', 'gross').default('-period'),
    }),
    response: sortedPageOf(namedPaymentSchema),
  }),
  getPaymentDetail: agency('GET', '/agency/payroll/payments/:id', {
    summary: 'Read a payment, with what each line is for',
    permission: 'payments',
    params: byId,
    response: paymentDetailSchema,
  }),
  browseAdjustments: agency('GET', '/agency/payroll/adjustments', {
    summary: 'List adjustments with names',
    permission: 'payments',
    query: newestFirst,
    response: pageOf(namedAdjustmentSchema),
  }),
  browseExpenses: agency('GET', '/agency/payroll/expenses', {
    summary: 'List expenses with names',
    permission: 'expenses',
    query: newestFirst.extend({ status: z.enum(EXPENSE_STATUSES).optional() }),
    response: pageOf(namedExpenseSchema),
  }),
  getExpenseDetail: agency('GET', '/agency/payroll/expenses/:id', {
    summary: 'Read an expense, with names and any that looks like it',
    permission: 'expenses',
    params: byId,
    response: z.object({
      expense: namedExpenseSchema,
      similar: expenseSchema.nullable(),
    }),
  }),
  getCosts: agency('GET', '/agency/payroll/costs', {
    summary: 'Add up hours and cost by week, client or event',
    permission: 'payments',
    query: period.safeExtend({ by: z.enum(COST_GROUPINGS).default('week') }),
    response: z.object({ rows: z.array(costRowSchema) }),
    description:
      "Counts timesheets, adjustments, and approved expenses in the agency's currency, each on its own date, whether paid yet or not. Payments written by hand add nothing. Weeks start as the overtime rule says, or else on Monday.",
  }),
};

import {
  adjustmentSchema,
  newAdjustmentSchema,
} from '../../schemas/adjustment';
import {
  bulkOf,
  idsSchema,
  pageOf,
  pageQuerySchema,
} from '../../schemas/lists';
import { newPayRulesSchema, payRulesSchema } from '../../schemas/pay-rules';
import {
  newPaymentSchema,
  paymentSchema,
  payRunRequestSchema,
  payRunSchema,
} from '../../schemas/payment';
import { paidPeriodSchema, restoreStateSchema } from '../../schemas/restore';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { byTalentAndShift, paymentQuery } from '../filters';

export const payEndpoints = {
  listPayRules: agency('GET', '/agency/pay-rules', {
    summary: 'List the dated sets of pay rules',
    permission: 'timesheets',
    query: pageQuerySchema,
    response: pageOf(payRulesSchema),
  }),
  setPayRules: agency('POST', '/agency/pay-rules', {
    summary: 'Add a set of pay rules, or replace the one of that date',
    permission: 'agency.manage',
    body: newPayRulesSchema,
    response: payRulesSchema,
    description:
      'A shift follows the set in force on the day of its call time, and overtime the first set of its week that has any. Unpaid work is priced again. It is refused once work called from `effectiveFrom` onward is on a payment.',
    refusals: ['wrong_state', 'changed'],
  }),
  listAdjustments: agency('GET', '/agency/adjustments', {
    summary: 'List adjustments',
    permission: 'payments',
    query: byTalentAndShift,
    response: pageOf(adjustmentSchema),
  }),
  addAdjustment: agency('POST', '/agency/adjustments', {
    summary: "Add to, or deduct from, a person's next payment",
    permission: 'payments',
    body: newAdjustmentSchema,
    response: adjustmentSchema,
    description:
      'A negative amount deducts. It goes on the first run made from its date onward, or whose period reaches it. One that names a shift is a line of that timesheet instead, and counts toward overtime and holiday pay. The person is told.',
    refusals: ['not_booked'],
  }),
  deleteAdjustment: agency('DELETE', '/agency/adjustments/:id', {
    summary: 'Delete an adjustment that is on no payment',
    permission: 'payments',
    params: byId,
    description: 'The person is told.',
    refusals: ['wrong_state'],
  }),
  runPay: agency('POST', '/agency/pay-runs', {
    summary: "Make pending payments from a period's unpaid hours and expenses",
    permission: 'payments',
    body: payRunRequestSchema,
    response: payRunSchema,
    description:
      'Makes one payment a person from ready timesheets, adjustments and approved expenses, and pays nothing twice. Corrections to paid work go on whichever run comes next, so a gross can be negative. Held timesheets are `skipped`, by this run and every later one, as is anything else still unpaid from before the period (`earlier_period`) unless you give `includeEarlier`. With the `digest` of a preview, it is refused as `changed` unless it would pay exactly that. After the database is restored from a backup, only `dryRun` works until you confirm the restore.',
    refusals: ['changed', 'wrong_state'],
  }),
  getRestore: agency('GET', '/agency/restore', {
    summary: 'See whether a restore has stopped pay runs',
    permission: 'payments',
    response: restoreStateSchema,
    description:
      'A backup lacks the payments made after it, so their wages look unpaid. Record each period that you paid after `backupAt`, mark paid any pending payment that you paid, and then confirm.',
  }),
  recordPaidPeriod: agency('POST', '/agency/pay-runs/paid', {
    summary: 'Record a period as already paid',
    permission: 'payments',
    body: paidPeriodSchema,
    response: payRunSchema,
    description:
      'Makes the payments that a run on `payDate` would have made, as paid, and tells nobody. If you paid something that it `skipped`, clear that hold and send this again.',
    refusals: ['changed'],
  }),
  confirmRestore: agency('POST', '/agency/restore/:id/confirm', {
    summary: 'Confirm that everything paid since the backup is on record',
    permission: 'payments',
    params: byId,
    response: restoreStateSchema,
    description: 'Pay runs then work again. Safe to repeat.',
    refusals: ['changed'],
  }),
  listPayments: agency('GET', '/agency/payments', {
    summary: 'List payments',
    permission: 'payments',
    query: paymentQuery,
    response: pageOf(paymentSchema),
    description: '`from` and `to` go by the last day of the period.',
  }),
  getPayment: agency('GET', '/agency/payments/:id', {
    summary: 'Read a payment',
    permission: 'payments',
    params: byId,
    response: paymentSchema,
  }),
  createPayment: agency('POST', '/agency/payments', {
    summary: 'Record a pending payment',
    permission: 'payments',
    body: newPaymentSchema,
    response: paymentSchema,
    description:
      'For what a pay run does not make, such as an expense in another currency. A line may name a shift or an approved expense that is on no payment yet. Lines that come to less than the shift’s timesheet hold it as `part_paid`. Whatever they exceed it by is never taken back.',
    refusals: ['wrong_state'],
  }),
  markPaid: agency('POST', '/agency/payments/:id/paid', {
    summary: 'Mark a payment and its expenses paid',
    permission: 'payments',
    params: byId,
    response: paymentSchema,
    description: 'The person is told. Safe to repeat.',
  }),
  markManyPaid: agency('POST', '/agency/payments/paid', {
    summary: 'Mark many payments paid',
    permission: 'payments',
    body: idsSchema,
    response: bulkOf(paymentSchema),
    description:
      'Marks their expenses paid too, and tells each person. Safe to repeat.',
  }),
  deletePayment: agency('DELETE', '/agency/payments/:id', {
    summary: 'Delete a pending payment',
    permission: 'payments',
    params: byId,
    description: 'Its shifts and expenses become unpaid again.',
    refusals: ['wrong_state'],
  }),
};

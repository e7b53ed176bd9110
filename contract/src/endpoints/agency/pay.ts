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
  }),
  deleteAdjustment: agency('DELETE', '/agency/adjustments/:id', {
    summary: 'Delete an adjustment that is on no payment',
    permission: 'payments',
    params: byId,
  }),
  runPay: agency('POST', '/agency/pay-runs', {
    summary: "Make pending payments from a period's unpaid hours and claims",
    permission: 'payments',
    body: payRunRequestSchema,
    response: payRunSchema,
    description:
      'Makes one payment a person, and pays nothing twice. Work with a flag, an open query, no check-out or over 30 minutes more than planned is `skipped`: review it, then run its period again. Every later run names it until it is on a payment, as it does anything else still unpaid from before its period (`earlier_period`).',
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
      'For what a pay run does not make, such as a bonus or a claim in another currency. A line may name a shift or an approved claim that is on no payment yet. When that shift’s hours are next decided, a run pays the difference, and keeps whatever you added on top of the hours.',
    refusals: ['wrong_state'],
  }),
  markPaid: agency('POST', '/agency/payments/:id/paid', {
    summary: 'Mark a payment and its claims paid',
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
  }),
  deletePayment: agency('DELETE', '/agency/payments/:id', {
    summary: 'Delete a pending payment',
    permission: 'payments',
    params: byId,
    description: 'Its shifts and claims become unpaid again.',
    refusals: ['wrong_state'],
  }),
};

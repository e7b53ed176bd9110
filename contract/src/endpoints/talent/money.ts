import { adjustmentSchema } from '../../schemas/adjustment';
import {
  expenseChangesSchema,
  expenseRequestSchema,
  expenseSchema,
} from '../../schemas/expense';
import { pageOf, pageQuerySchema as query } from '../../schemas/lists';
import { payRulesSchema } from '../../schemas/pay-rules';
import { paymentSchema } from '../../schemas/payment';
import { timesheetSchema } from '../../schemas/timesheet';
import {
  backgroundEndpoint as background,
  byId,
  talentEndpoint as talent,
} from '../endpoint';

export const moneyEndpoints = {
  listExpenses: talent('GET', '/expenses', {
    summary: 'List my expenses',
    query,
    response: pageOf(expenseSchema),
  }),
  createExpense: background('POST', '/expenses', {
    summary: 'Claim an expense',
    body: expenseRequestSchema,
    response: expenseSchema,
    description:
      'Give an `amount` or, for travel, a `distance`, which is priced at the mileage rate of its date. The same picture, date and amount as an expense that was not rejected is `duplicate`. With another picture it is saved, and `similarToId` names the first. `replacesId` names a rejected expense that this one claims again, which can be done once.',
    refusals: ['unknown_media', 'wrong_type', 'duplicate', 'wrong_state'],
  }),
  editExpense: background('PATCH', '/expenses/:id', {
    summary: 'Edit an expense that is not yet reviewed',
    params: byId,
    body: expenseChangesSchema,
    response: expenseSchema,
    description:
      'The edit is audited, and a review must then say which version it saw.',
    refusals: ['unknown_media', 'wrong_type', 'wrong_state', 'duplicate'],
  }),
  deleteExpense: talent('DELETE', '/expenses/:id', {
    summary: 'Delete an expense that is not yet reviewed',
    params: byId,
    refusals: ['wrong_state'],
  }),

  listPayments: talent('GET', '/payments', {
    summary: 'List my payments',
    query,
    response: pageOf(paymentSchema),
  }),
  getPayment: talent('GET', '/payments/:id', {
    summary: 'Read a payment',
    params: byId,
    response: paymentSchema,
  }),

  getStatement: talent('GET', '/payments/:id/statement.pdf', {
    summary: "Download a payment's statement",
    params: byId,
    produces: 'application/pdf',
    description:
      'Line by line, in the language of the profile. It is before tax, and not a payslip.',
  }),
  listTimesheets: talent('GET', '/timesheets', {
    summary: 'List my timesheets',
    query,
    response: pageOf(timesheetSchema),
  }),
  listAdjustments: talent('GET', '/adjustments', {
    summary: 'List adjustments to my pay',
    query,
    response: pageOf(adjustmentSchema),
  }),
  listPayRules: talent('GET', '/pay-rules', {
    summary: "List the agency's pay rules",
    query,
    response: pageOf(payRulesSchema),
  }),
};

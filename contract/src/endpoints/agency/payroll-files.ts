import * as z from 'zod';
import * as field from '../../schemas/fields';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { paymentFileQuery } from '../filters';

const payrollQuery = paymentFileQuery.extend({
  layout: z.enum(['standard', 'brightpay', 'adp', 'gusto']).optional(),
  /** ADP's code for the employer. */
  companyCode: field.line
    .toUpperCase()
    .regex(/^[A-Z0-9]{2,3}$/, field.fault('bad_company_code'))
    .optional(),
  /** The rate that Gusto has on file for everyone. */
  hourlyRate: field
    .decimalWhere(cents => (cents > 0 ? null : 'amount_not_positive'))
    .optional(),
});

export const payrollFilesEndpoints = {
  exportPayments: agency('GET', '/agency/payments.csv', {
    summary: 'Download every payment line',
    permission: 'payments',
    query: paymentFileQuery,
    produces: 'text/csv',
    description:
      'A row a payment line, in order of name, in UTF-8 with a byte-order mark. A correction gives the difference in hours, so the `basic` rows add up to the hours worked. Text that a spreadsheet would run as a formula gets a leading apostrophe.',
  }),
  exportPayroll: agency('GET', '/agency/payroll.csv', {
    summary: 'Download a row for each person, pay element and rate',
    permission: 'payments',
    query: payrollQuery,
    produces: 'text/csv',
    description:
      "Holds the pending payments, unless `status` is `paid`, with expenses apart from wages. A package's layout gives hourly work as hours and all the rest as amounts, so that its own arithmetic comes to the same total. It holds one currency: give `currency` when any payment is not in the agency's. `adp` needs `companyCode`. Gusto pays hours at the rate on its own file: give that as `hourlyRate`, or it is taken to be the rate that the person worked at. Someone with several then gets a row for each, whose `title` is the role, followed by the rate if the role has several. No layout has been tried in its package.",
  }),
  getStatement: agency('GET', '/agency/payments/:id/statement.pdf', {
    summary: "Download a payment's statement",
    permission: 'payments',
    params: byId,
    produces: 'application/pdf',
    description: 'The same file that the person gets, in their language.',
  }),
};

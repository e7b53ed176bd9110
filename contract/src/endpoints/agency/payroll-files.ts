import * as z from 'zod';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { paymentFileQuery } from '../filters';

export const payrollFilesEndpoints = {
  exportPayments: agency('GET', '/agency/payments.csv', {
    summary: 'Download payment lines for payroll',
    permission: 'payments',
    query: paymentFileQuery,
    produces: 'text/csv',
    description:
      'A row a payment line, in UTF-8 with a byte-order mark. Text that a spreadsheet would run as a formula gets a leading apostrophe.',
  }),
  exportPayroll: agency('GET', '/agency/payroll.csv', {
    summary: 'Download a row for each person, pay element and rate',
    permission: 'payments',
    query: paymentFileQuery.extend({
      layout: z.enum(['standard', 'brightpay', 'adp', 'gusto']).optional(),
    }),
    produces: 'text/csv',
  }),
  getStatement: agency('GET', '/agency/payments/:id/statement.pdf', {
    summary: "Download a payment's statement",
    permission: 'payments',
    params: byId,
    produces: 'application/pdf',
  }),
};

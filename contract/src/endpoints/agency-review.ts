import * as z from 'zod';
import {
  attendanceReviewSchema,
  attendanceSchema,
  refusedAttendanceSchema,
} from '../schemas/attendance';
import { documentSchema } from '../schemas/document';
import { expenseSchema } from '../schemas/expense';
import { day, reviewSchema } from '../schemas/fields';
import { formResponseSchema } from '../schemas/form';
import { hoursQuerySchema } from '../schemas/hours-query';
import { pageOf } from '../schemas/lists';
import {
  newPaymentSchema,
  paymentSchema,
  payPeriodSchema,
  payRunSchema,
} from '../schemas/payment';
import { timeOffSchema } from '../schemas/time-off';
import { agencyEndpoint as agency, byId, byKey } from './endpoint';
import { byTalent, byTalentAndShift } from './filters';

const review = { params: byId, body: reviewSchema };

const paymentQuery = byTalent.extend({
  status: paymentSchema.shape.status.optional(),
  /** The days on which the period ends, both included. */
  from: day.optional(),
  to: day.optional(),
});

/** What an agency does with what talent send in: reviews and pay. */
export const reviewEndpoints = {
  listAttendance: agency('GET', '/agency/attendance', {
    summary: 'List attendance',
    permission: 'roster.read',
    query: byTalentAndShift.extend({ flagged: z.stringbool().optional() }),
    response: pageOf(attendanceSchema),
  }),
  reviewAttendance: agency('POST', '/agency/attendance/:id/review', {
    summary: 'Set the payable hours',
    permission: 'timesheets',
    params: byId,
    body: attendanceReviewSchema,
    response: attendanceSchema,
  }),
  listRefusedAttendance: agency('GET', '/agency/refused-attendance', {
    summary: 'List check-ins and check-outs that a rule refused',
    permission: 'roster.read',
    query: byTalentAndShift,
    response: pageOf(refusedAttendanceSchema),
  }),
  listFormResponses: agency('GET', '/agency/form-responses', {
    summary: 'List submitted forms',
    permission: 'shifts.read',
    query: byTalentAndShift,
    response: pageOf(formResponseSchema),
  }),
  getMedia: agency('GET', '/agency/media/:key', {
    summary: 'Download a photo, receipt or document',
    permission: 'files.read',
    params: byKey,
    produces: 'application/octet-stream',
  }),

  listExpenses: agency('GET', '/agency/expenses', {
    summary: 'List claims',
    permission: 'expenses',
    query: byTalentAndShift.extend({
      status: expenseSchema.shape.status.optional(),
    }),
    response: pageOf(expenseSchema),
  }),
  reviewExpense: agency('POST', '/agency/expenses/:id/review', {
    summary: 'Approve or reject a claim',
    permission: 'expenses',
    ...review,
    response: expenseSchema,
  }),
  listDocuments: agency('GET', '/agency/documents', {
    summary: 'List documents',
    permission: 'documents',
    query: byTalent.extend({ status: documentSchema.shape.status.optional() }),
    response: pageOf(documentSchema),
  }),
  reviewDocument: agency('POST', '/agency/documents/:id/review', {
    summary: 'Approve or reject a document',
    permission: 'documents',
    ...review,
    response: documentSchema,
  }),
  listTimeOff: agency('GET', '/agency/time-off', {
    summary: 'List time off',
    permission: 'people.write',
    query: byTalent.extend({ status: timeOffSchema.shape.status.optional() }),
    response: pageOf(timeOffSchema),
  }),
  reviewTimeOff: agency('POST', '/agency/time-off/:id/review', {
    summary: 'Approve or reject time off',
    permission: 'people.write',
    ...review,
    response: timeOffSchema,
  }),
  listHoursQueries: agency('GET', '/agency/hours-queries', {
    summary: 'List queries about hours',
    permission: 'timesheets',
    query: byTalentAndShift.extend({
      status: hoursQuerySchema.shape.status.optional(),
    }),
    response: pageOf(hoursQuerySchema),
  }),
  reviewHoursQuery: agency('POST', '/agency/hours-queries/:id/review', {
    summary: 'Approve or reject a query about hours',
    permission: 'timesheets',
    ...review,
    response: hoursQuerySchema,
  }),

  listPayments: agency('GET', '/agency/payments', {
    summary: 'List payments',
    permission: 'payments',
    query: paymentQuery,
    response: pageOf(paymentSchema),
  }),
  exportPayments: agency('GET', '/agency/payments.csv', {
    summary: 'Download payment lines for payroll',
    permission: 'payments',
    query: paymentQuery
      .omit({ limit: true, cursor: true, updatedSince: true })
      .extend({ decimal: z.enum(['point', 'comma']).optional() }),
    produces: 'text/csv',
  }),
  createPayment: agency('POST', '/agency/payments', {
    summary: 'Record a pending payment',
    permission: 'payments',
    body: newPaymentSchema,
    response: paymentSchema,
  }),
  markPaid: agency('POST', '/agency/payments/:id/paid', {
    summary: 'Mark a payment and its claims paid',
    permission: 'payments',
    params: byId,
    response: paymentSchema,
  }),
  deletePayment: agency('DELETE', '/agency/payments/:id', {
    summary: 'Delete a pending payment',
    permission: 'payments',
    params: byId,
  }),
  runPay: agency('POST', '/agency/pay-runs', {
    summary: "Make pending payments from a period's unpaid hours and claims",
    permission: 'payments',
    body: payPeriodSchema,
    response: payRunSchema,
  }),
};

import * as z from 'zod';
import { documentReviewSchema, documentSchema } from '../../schemas/document';
import { expenseSchema } from '../../schemas/expense';
import { reviewSchema } from '../../schemas/fields';
import {
  formChangesSchema,
  formResponseSchema,
  formSchema,
  newFormSchema,
} from '../../schemas/form';
import {
  bulkOf,
  bulkReviewSchema,
  pageOf,
  pageQuerySchema,
} from '../../schemas/lists';
import { timeOffSchema } from '../../schemas/time-off';
import { agencyEndpoint as agency, byId, byKey } from '../endpoint';
import { byTalent, byTalentAndShift } from '../filters';

const REVIEW =
  'The person is told. A different verdict or note replaces the last; the same again changes nothing. `seen` is the `updatedAt` that you read, and a stale one is `changed`.';
const BULK_REVIEW =
  'As reviewing each alone, in one transaction. `seen` gives each `updatedAt` by id.';

export const paperworkEndpoints = {
  listForms: agency('GET', '/agency/forms', {
    summary: 'List forms',
    permission: 'shifts.read',
    query: pageQuerySchema,
    response: pageOf(formSchema),
  }),
  createForm: agency('POST', '/agency/forms', {
    summary: 'Make a form',
    permission: 'forms',
    body: newFormSchema,
    response: formSchema,
    description: "Ask for it by putting its id in a shift's `formIds`.",
  }),
  editForm: agency('PATCH', '/agency/forms/:id', {
    summary: 'Edit a form; responses keep the fields as they were',
    permission: 'forms',
    params: byId,
    body: formChangesSchema,
    response: formSchema,
    refusals: ['changed'],
  }),
  listFormResponses: agency('GET', '/agency/form-responses', {
    summary: 'List submitted forms',
    permission: 'forms',
    query: byTalentAndShift,
    response: pageOf(formResponseSchema),
  }),
  getMedia: agency('GET', '/agency/media/:key', {
    summary: 'Download a photo, receipt or document',
    permission: 'files.read',
    params: byKey,
    query: z.object({ size: z.enum(['thumbnail']).optional() }),
    description:
      'With `size=thumbnail`, a picture comes cropped to a square of 192 pixels. A PDF always comes whole.',
    produces: 'application/octet-stream',
  }),
  listExpenses: agency('GET', '/agency/expenses', {
    summary: 'List expenses',
    permission: 'expenses',
    query: byTalentAndShift.extend({
      status: expenseSchema.shape.status.optional(),
    }),
    response: pageOf(expenseSchema),
  }),
  reviewExpense: agency('POST', '/agency/expenses/:id/review', {
    summary: 'Approve or reject an expense',
    permission: 'expenses',
    params: byId,
    body: reviewSchema,
    response: expenseSchema,
    description: `${REVIEW} An expense with \`editedAt\` needs \`seen\`. One that is on a payment cannot be reviewed again, and a rejected one cannot be approved once its receipt has been claimed afresh.`,
    refusals: ['changed', 'wrong_state', 'duplicate'],
  }),
  reviewExpenses: agency('POST', '/agency/expenses/review', {
    summary: 'Approve or reject many expenses',
    permission: 'expenses',
    body: bulkReviewSchema,
    response: bulkOf(expenseSchema),
    description: BULK_REVIEW,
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
    params: byId,
    body: documentReviewSchema,
    response: documentSchema,
    description: `${REVIEW} Give \`qualificationId\` or \`expiresOn\` to correct what the document proves.`,
    refusals: ['changed'],
  }),
  reviewDocuments: agency('POST', '/agency/documents/review', {
    summary: 'Approve or reject many documents',
    permission: 'documents',
    body: bulkReviewSchema,
    response: bulkOf(documentSchema),
    description: BULK_REVIEW,
  }),
  listTimeOff: agency('GET', '/agency/time-off', {
    summary: 'List time off',
    permission: 'people.write',
    query: byTalent.extend({
      status: timeOffSchema.shape.status.optional(),
      takeBackRequested: z.stringbool().optional(),
    }),
    response: pageOf(timeOffSchema),
  }),
  reviewTimeOff: agency('POST', '/agency/time-off/:id/review', {
    summary: 'Approve or reject time off',
    permission: 'people.write',
    params: byId,
    body: reviewSchema,
    response: timeOffSchema,
    description: `${REVIEW} Approved time off blocks new bookings. It cancels none, and the person is told when one falls on it. Rejected days cannot be approved once they have been asked for afresh.`,
    refusals: ['changed', 'overlaps_time_off'],
  }),
  reviewManyTimeOff: agency('POST', '/agency/time-off/review', {
    summary: 'Approve or reject many requests for time off',
    permission: 'people.write',
    body: bulkReviewSchema,
    response: bulkOf(timeOffSchema),
    description: BULK_REVIEW,
  }),
  answerTakeBack: agency('POST', '/agency/time-off/:id/take-back', {
    summary: 'Answer a request to take back approved time off',
    permission: 'people.write',
    params: byId,
    body: reviewSchema,
    description:
      'Approving deletes the time off, and rejecting leaves it approved. The person is told.',
    refusals: ['changed', 'wrong_state'],
  }),
};

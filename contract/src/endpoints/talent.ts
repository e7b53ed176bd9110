import * as z from 'zod';
import { deviceTokenSchema, passwordChangeSchema } from '../schemas/accounts';
import {
  applicationSchema,
  newApplicationSchema,
  releaseSchema,
} from '../schemas/application';
import {
  attendanceSchema,
  checkInSchema,
  checkOutSchema,
} from '../schemas/attendance';
import {
  availabilitySlotSchema,
  newSlotSchema,
  slotChangesSchema,
} from '../schemas/availability';
import { documentSchema, newDocumentSchema } from '../schemas/document';
import {
  expenseChangesSchema,
  expenseSchema,
  newExpenseSchema,
} from '../schemas/expense';
import {
  formResponseSchema,
  formSchema,
  newFormResponseSchema,
} from '../schemas/form';
import { hoursQuerySchema, newHoursQuerySchema } from '../schemas/hours-query';
import { pageOf, pageQuerySchema as query } from '../schemas/lists';
import { mediaSchema } from '../schemas/media';
import {
  notificationSchema,
  readNotificationsSchema,
} from '../schemas/notification';
import { paymentSchema } from '../schemas/payment';
import { profileChangesSchema, profileSchema } from '../schemas/profile';
import { shiftSchema } from '../schemas/shift';
import { dataExportSchema, syncSchema } from '../schemas/sync';
import { newTimeOffSchema, timeOffSchema } from '../schemas/time-off';
import { byId, byKey, talentEndpoint as talent } from './endpoint';
import { shiftQuerySchema } from './filters';

export const talentEndpoints = {
  getProfile: talent('GET', '/me', {
    summary: 'Read my profile',
    response: profileSchema,
  }),
  editProfile: talent('PATCH', '/me', {
    summary: 'Edit my personal details',
    body: profileChangesSchema,
    response: profileSchema,
  }),
  requestDeletion: talent('POST', '/me/deletion-request', {
    summary: 'Ask the agency to erase my data',
    response: profileSchema,
  }),
  changePassword: talent('POST', '/me/password', {
    summary: 'Change my password, ending my other sessions',
    body: passwordChangeSchema,
  }),
  createCalendarFeed: talent('POST', '/me/calendar', {
    summary: 'Make a secret calendar feed, ending the old one',
    response: z.object({ url: z.string() }),
  }),
  exportData: talent('GET', '/me/export', {
    summary: 'Download all my records',
    response: dataExportSchema,
  }),
  registerDeviceToken: talent('POST', '/device-tokens', {
    summary: "Register this session's push token",
    body: deviceTokenSchema,
  }),
  sync: talent('GET', '/sync', {
    summary: 'Read the first page of every list at once',
    query: query.pick({ updatedSince: true }),
    response: syncSchema,
  }),

  listShifts: talent('GET', '/shifts', {
    summary: 'List shifts not yet ended, and those I applied for',
    query: shiftQuerySchema,
    response: pageOf(shiftSchema),
  }),
  getShift: talent('GET', '/shifts/:id', {
    summary: 'Read a shift',
    params: byId,
    response: shiftSchema,
  }),

  listApplications: talent('GET', '/applications', {
    summary: 'List my applications',
    query,
    response: pageOf(applicationSchema),
  }),
  apply: talent('POST', '/applications', {
    summary: 'Apply for a shift',
    body: newApplicationSchema,
    response: applicationSchema,
  }),
  withdrawApplication: talent('POST', '/applications/:id/withdraw', {
    summary: 'Withdraw before being booked',
    params: byId,
    response: applicationSchema,
  }),
  confirmBooking: talent('POST', '/applications/:id/confirm', {
    summary: 'Say "I\'ll be there"',
    params: byId,
    response: applicationSchema,
  }),
  releaseBooking: talent('POST', '/applications/:id/release', {
    summary: 'Say "Can\'t make it"',
    params: byId,
    body: releaseSchema,
    response: applicationSchema,
  }),

  listAttendance: talent('GET', '/attendance', {
    summary: 'List my attendance',
    query,
    response: pageOf(attendanceSchema),
  }),
  checkIn: talent('POST', '/attendance/check-in', {
    summary: 'Check in',
    body: checkInSchema,
    response: attendanceSchema,
  }),
  checkOut: talent('POST', '/attendance/check-out', {
    summary: 'Check out',
    body: checkOutSchema,
    response: attendanceSchema,
  }),
  listHoursQueries: talent('GET', '/hours-queries', {
    summary: 'List my queries about hours',
    query,
    response: pageOf(hoursQuerySchema),
  }),
  queryHours: talent('POST', '/hours-queries', {
    summary: 'Give my real hours for a shift',
    body: newHoursQuerySchema,
    response: hoursQuerySchema,
  }),

  listForms: talent('GET', '/forms', {
    summary: "List the agency's forms",
    query,
    response: pageOf(formSchema),
  }),
  listFormResponses: talent('GET', '/form-responses', {
    summary: 'List my submitted forms',
    query,
    response: pageOf(formResponseSchema),
  }),
  submitForm: talent('POST', '/form-responses', {
    summary: 'Submit a form for a booked shift',
    body: newFormResponseSchema,
    response: formResponseSchema,
  }),

  listExpenses: talent('GET', '/expenses', {
    summary: 'List my claims',
    query,
    response: pageOf(expenseSchema),
  }),
  createExpense: talent('POST', '/expenses', {
    summary: 'Claim an expense',
    body: newExpenseSchema,
    response: expenseSchema,
  }),
  editExpense: talent('PATCH', '/expenses/:id', {
    summary: 'Edit a claim that is not yet reviewed',
    params: byId,
    body: expenseChangesSchema,
    response: expenseSchema,
  }),
  deleteExpense: talent('DELETE', '/expenses/:id', {
    summary: 'Delete a claim that is not yet reviewed',
    params: byId,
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

  listAvailability: talent('GET', '/availability', {
    summary: 'List my weekly availability',
    query,
    response: pageOf(availabilitySlotSchema),
  }),
  createSlot: talent('POST', '/availability', {
    summary: 'Add a weekly slot',
    body: newSlotSchema,
    response: availabilitySlotSchema,
  }),
  editSlot: talent('PATCH', '/availability/:id', {
    summary: 'Edit a weekly slot',
    params: byId,
    body: slotChangesSchema,
    response: availabilitySlotSchema,
  }),
  deleteSlot: talent('DELETE', '/availability/:id', {
    summary: 'Delete a weekly slot',
    params: byId,
  }),

  listTimeOff: talent('GET', '/time-off', {
    summary: 'List my time off',
    query,
    response: pageOf(timeOffSchema),
  }),
  requestTimeOff: talent('POST', '/time-off', {
    summary: 'Request time off',
    body: newTimeOffSchema,
    response: timeOffSchema,
  }),
  deleteTimeOff: talent('DELETE', '/time-off/:id', {
    summary: 'Delete a request that is not yet reviewed',
    params: byId,
  }),

  listDocuments: talent('GET', '/documents', {
    summary: 'List my documents',
    query,
    response: pageOf(documentSchema),
  }),
  createDocument: talent('POST', '/documents', {
    summary: 'Add or replace a document',
    body: newDocumentSchema,
    response: documentSchema,
  }),

  listNotifications: talent('GET', '/notifications', {
    summary: 'List my inbox',
    query,
    response: pageOf(notificationSchema),
  }),
  readNotifications: talent('POST', '/notifications/read', {
    summary: 'Mark notifications read',
    body: readNotificationsSchema,
  }),

  uploadMedia: talent('POST', '/media', {
    summary: 'Upload a JPEG, PNG or PDF',
    upload: true,
    response: mediaSchema,
  }),
  getMedia: talent('GET', '/media/:key', {
    summary: 'Download one of my files',
    params: byKey,
    produces: 'application/octet-stream',
  }),
};

import * as z from 'zod';
import { BOOKING_CHECKS } from '../../rules/booking-checks';
import {
  applicationSchema,
  newApplicationSchema,
  releaseSchema,
  termsSeenSchema,
} from '../../schemas/application';
import {
  attendanceSchema,
  checkInSchema,
  checkOutSchema,
} from '../../schemas/attendance';
import {
  formResponseSchema,
  formSchema,
  newFormResponseSchema,
} from '../../schemas/form';
import {
  hoursQuerySchema,
  newHoursQuerySchema,
} from '../../schemas/hours-query';
import { pageOf, pageQuerySchema as query } from '../../schemas/lists';
import { offerSchema } from '../../schemas/offer';
import {
  qualificationCheckSchema,
  qualificationSchema,
} from '../../schemas/qualification';
import { shiftSchema } from '../../schemas/shift';
import {
  backgroundEndpoint as background,
  byId,
  talentEndpoint as talent,
} from '../endpoint';
import { shiftQuerySchema } from '../filters';

export const workEndpoints = {
  listShifts: talent('GET', '/shifts', {
    summary: 'List shifts not yet ended, and those I applied for',
    query: shiftQuerySchema.extend({
      scope: z.enum(['own', 'shared']).optional(),
    }),
    response: pageOf(shiftSchema),
    description:
      'To read a long list quickly, read `scope=own`, which is those you applied for, and then `scope=shared`. That is every shift not yet ended, without the contact or WhatsApp link even where you are booked. Its pages may be refused as `too_many`, with `Retry-After`.',
    refusals: ['too_many'],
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
    description:
      'The answer is `booked` if the shift is offered to the person or auto-booked, and they pass its checks.',
    refusals: [
      'not_found',
      'shift_not_open',
      'already_applied',
      'changed',
      'overlaps_booking',
      'overlaps_time_off',
    ],
  }),
  withdrawApplication: talent('POST', '/applications/:id/withdraw', {
    summary: 'Withdraw before being booked',
    params: byId,
    response: applicationSchema,
    refusals: ['wrong_state'],
  }),
  confirmBooking: talent('POST', '/applications/:id/confirm', {
    summary: 'Say "I\'ll be there"',
    params: byId,
    body: termsSeenSchema,
    response: applicationSchema,
    description:
      'It also accepts new terms, and takes back a request to drop out.',
    refusals: ['not_booked', 'changed', 'wrong_state'],
  }),
  releaseBooking: talent('POST', '/applications/:id/release', {
    summary: 'Say "Can\'t make it"',
    params: byId,
    body: releaseSchema,
    response: applicationSchema,
    description:
      'With enough notice, or on terms that the person has not accepted, it cancels the booking. Otherwise, and always with `requestOnly`, it asks the agency.',
    refusals: ['not_booked', 'wrong_state'],
  }),

  takeBackRelease: talent('POST', '/applications/:id/keep', {
    summary: 'Take back a request to drop out',
    params: byId,
    body: termsSeenSchema,
    response: applicationSchema,
    description: 'At any time until the shift ends. It also accepts new terms.',
    refusals: ['not_booked', 'shift_not_open', 'changed'],
  }),
  accept: talent('POST', '/applications/:id/accept', {
    summary: "Accept the shift's current terms, and any offer of it",
    params: byId,
    body: termsSeenSchema,
    response: applicationSchema,
    description:
      'An applicant is booked if the shift is offered to them or auto-booked. One who cannot be is refused with the cause, unless they had new terms to accept: then they stay `applied`.',
    refusals: [
      'changed',
      'wrong_state',
      'shift_not_open',
      'overlaps_booking',
      'overlaps_time_off',
      ...BOOKING_CHECKS,
    ],
  }),
  listOffers: talent('GET', '/offers', {
    summary: 'List the shifts offered to me',
    query,
    response: pageOf(offerSchema),
  }),
  declineOffer: talent('POST', '/offers/:id/decline', {
    summary: 'Decline an offer',
    params: byId,
    response: offerSchema,
  }),
  listQualifications: talent('GET', '/qualifications', {
    summary: "List the agency's qualifications",
    query,
    response: pageOf(qualificationSchema),
  }),
  listQualificationChecks: talent('GET', '/qualification-checks', {
    summary: 'List the qualifications that the agency has recorded for me',
    query,
    response: pageOf(qualificationCheckSchema),
  }),

  listAttendance: talent('GET', '/attendance', {
    summary: 'List my attendance',
    query,
    response: pageOf(attendanceSchema),
  }),
  checkIn: background('POST', '/attendance/check-in', {
    summary: 'Check in',
    body: checkInSchema,
    response: attendanceSchema,
    refusals: ['unknown_media', 'not_booked', 'outside_window'],
  }),
  checkOut: background('POST', '/attendance/check-out', {
    summary: 'Check out',
    body: checkOutSchema,
    response: attendanceSchema,
    refusals: ['unknown_media', 'not_checked_in', 'check_out_too_early'],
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
    refusals: ['not_booked', 'already_submitted', 'wrong_state'],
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
  submitForm: background('POST', '/form-responses', {
    summary: 'Submit a form for a booked shift',
    body: newFormResponseSchema,
    response: formResponseSchema,
    refusals: [
      'unknown_media',
      'not_booked',
      'already_submitted',
      'wrong_state',
    ],
  }),
};

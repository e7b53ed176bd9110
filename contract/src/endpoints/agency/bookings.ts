import * as z from 'zod';
import {
  applicationSchema,
  newBookingSchema,
  overrideSchema,
  reasonSchema,
} from '../../schemas/application';
import { bulkOf, idsSchema, pageOf } from '../../schemas/lists';
import { newOffersSchema, offerSchema } from '../../schemas/offer';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { byTalentAndShift } from '../filters';

export const bookingsEndpoints = {
  listApplications: agency('GET', '/agency/applications', {
    summary: 'List applications',
    permission: 'roster.read',
    query: byTalentAndShift.extend({
      status: applicationSchema.shape.status.optional(),
      releaseRequested: z.stringbool().optional(),
    }),
    response: pageOf(applicationSchema),
    description:
      '`status=applied` lists those that await an answer, and `releaseRequested=true` the people who ask to drop out.',
  }),
  book: agency('POST', '/agency/applications/:id/book', {
    summary: 'Book an applicant',
    permission: 'shifts.write',
    params: byId,
    body: overrideSchema,
    response: applicationSchema,
    description:
      'Checks the spots, clashes and approved time off again, then tells the person. Safe to repeat.',
    refusals: [
      'shift_not_open',
      'overlaps_booking',
      'overlaps_time_off',
      'wrong_state',
    ],
  }),
  bookMany: agency('POST', '/agency/applications/book', {
    summary: 'Book many applicants, in the order given',
    permission: 'shifts.write',
    body: idsSchema,
    response: bulkOf(applicationSchema),
  }),
  bookDirectly: agency('POST', '/agency/bookings', {
    summary: 'Book someone who has not applied',
    permission: 'shifts.write',
    body: newBookingSchema,
    response: applicationSchema,
  }),
  decline: agency('POST', '/agency/applications/:id/decline', {
    summary: 'Decline an applicant',
    permission: 'shifts.write',
    params: byId,
    body: reasonSchema,
    response: applicationSchema,
    description: 'Only while it is `applied`. The person is told.',
    refusals: ['wrong_state'],
  }),
  declineMany: agency('POST', '/agency/applications/decline', {
    summary: 'Decline many applicants',
    permission: 'shifts.write',
    body: idsSchema.extend(reasonSchema.shape),
    response: bulkOf(applicationSchema),
  }),
  keepBooking: agency('POST', '/agency/applications/:id/keep', {
    summary: 'Turn down a request to drop out',
    permission: 'shifts.write',
    params: byId,
    response: applicationSchema,
    description:
      'Clears the request. The person is told that they are still expected, unless they have checked in or the shift is over. To agree instead, cancel the booking.',
    refusals: ['wrong_state'],
  }),
  cancelBooking: agency('POST', '/agency/applications/:id/cancel', {
    summary: 'Cancel a booking and free its spot',
    permission: 'shifts.write',
    params: byId,
    body: reasonSchema,
    response: applicationSchema,
    description: 'Only before the person checks in. They are told.',
    refusals: ['wrong_state'],
  }),
  listOffers: agency('GET', '/agency/offers', {
    summary: 'List offers',
    permission: 'roster.read',
    query: byTalentAndShift.extend({
      status: offerSchema.shape.status.optional(),
    }),
    response: pageOf(offerSchema),
  }),
  makeOffers: agency('POST', '/agency/offers', {
    summary: 'Offer a shift to chosen people',
    permission: 'shifts.write',
    body: newOffersSchema,
    response: bulkOf(offerSchema),
  }),
  withdrawOffer: agency('POST', '/agency/offers/:id/withdraw', {
    summary: 'Withdraw an offer',
    permission: 'shifts.write',
    params: byId,
    response: offerSchema,
  }),
};

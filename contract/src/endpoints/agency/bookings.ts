import * as z from 'zod';
import { BOOKING_CHECKS } from '../../rules/booking-checks';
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

const BOOKING_REFUSALS = [
  'shift_not_open',
  'overlaps_booking',
  'overlaps_time_off',
  ...BOOKING_CHECKS,
  'wrong_state',
] as const;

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
      'Checks spots, clashes and approved time off, which nothing overrides. Then checks qualifications, age and hours, which `override` sets aside, with its reason in the audit trail. The person is told. Safe to repeat.',
    refusals: [...BOOKING_REFUSALS],
  }),
  bookMany: agency('POST', '/agency/applications/book', {
    summary: 'Book many applicants, in the order given',
    permission: 'shifts.write',
    body: idsSchema,
    response: bulkOf(applicationSchema),
    description:
      'Each is checked as a single booking is, after those before it have taken their spots and hours. Safe to repeat.',
  }),
  bookDirectly: agency('POST', '/agency/bookings', {
    summary: 'Book someone who has not applied',
    permission: 'shifts.write',
    body: newBookingSchema,
    response: applicationSchema,
    description:
      'Checked as an applicant is. The person may be only invited, and the shift may have ended, as for a walk-in. If they have applied, that application is booked.',
    refusals: ['not_found', ...BOOKING_REFUSALS],
  }),
  bookManyDirectly: agency('POST', '/agency/bookings/many', {
    summary: 'Book many people on one shift, in the order given',
    permission: 'shifts.write',
    body: z.object(newOffersSchema.shape),
    response: bulkOf(applicationSchema),
    description:
      "Each is checked as a single direct booking is, and a skipped `id` is a person's. Safe to repeat.",
    refusals: ['not_found'],
  }),
  decline: agency('POST', '/agency/applications/:id/decline', {
    summary: 'Decline an applicant',
    permission: 'shifts.write',
    params: byId,
    body: reasonSchema,
    response: applicationSchema,
    description:
      'Only while it is `applied`. The person is told, with the `reason`.',
    refusals: ['wrong_state'],
  }),
  declineMany: agency('POST', '/agency/applications/decline', {
    summary: 'Decline many applicants',
    permission: 'shifts.write',
    body: idsSchema.extend(reasonSchema.shape),
    response: bulkOf(applicationSchema),
    description: 'Each person is told, with the `reason`. Safe to repeat.',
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
    description:
      'Only before the person checks in. They are told, with the `reason`. On an auto-booked shift, the spot is offered to the waiting list.',
    refusals: ['wrong_state'],
  }),
  listOffers: agency('GET', '/agency/offers', {
    summary: 'List offers',
    permission: 'shifts.read',
    query: byTalentAndShift.extend({
      status: offerSchema.shape.status.optional(),
    }),
    response: pageOf(offerSchema),
    description:
      'An open offer becomes `withdrawn` when its shift fills or is cancelled.',
  }),
  makeOffers: agency('POST', '/agency/offers', {
    summary: 'Offer a shift to chosen people',
    permission: 'shifts.write',
    body: newOffersSchema,
    response: bulkOf(offerSchema),
    description:
      'Each person is told, unless their offer is open already. Whoever accepts while a spot is free, and passes the checks, is booked at once. `skipped` names each person who is booked already, deactivated, or not free then.',
    refusals: ['not_found', 'shift_not_open'],
  }),
  withdrawOffer: agency('POST', '/agency/offers/:id/withdraw', {
    summary: 'Withdraw an offer',
    permission: 'shifts.write',
    params: byId,
    response: offerSchema,
    description: 'Once it has been accepted, cancel the booking instead.',
    refusals: ['wrong_state'],
  }),
};

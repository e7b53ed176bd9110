import { reasonSchema } from '../../schemas/application';
import { bulkOf, idsSchema, pageOf } from '../../schemas/lists';
import {
  copiedShiftsSchema,
  sharedChangesSchema,
  shiftChangesSchema,
  shiftCopySchema,
  shiftSchema,
} from '../../schemas/shift';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { shiftQuerySchema } from '../filters';

export const shiftsEndpoints = {
  listShifts: agency('GET', '/agency/shifts', {
    summary: 'List shifts by call time',
    permission: 'roster.read',
    query: shiftQuerySchema,
    response: pageOf(shiftSchema),
    description: '`from` and `to` go by the day of the call time.',
  }),
  getShift: agency('GET', '/agency/shifts/:id', {
    summary: 'Read a shift',
    permission: 'roster.read',
    params: byId,
    response: shiftSchema,
  }),
  editShift: agency('PATCH', '/agency/shifts/:id', {
    summary: 'Edit a shift, and tell the people on it',
    permission: 'shifts.write',
    params: byId,
    body: shiftChangesSchema,
    response: shiftSchema,
    description:
      'A new role, time, break, venue, rate or unit raises `termsVersion`, and tells applicants and booked people. A new title, brief, contact, WhatsApp link or form tells booked people. A move that puts anyone on another booking or approved time off is refused with their `talentIds`, unless `releaseClashes` cancels those bookings. Once work is recorded or paid, the rate is fixed and new times must overlap the old, and stay within 12 hours of the first check-in. `spots` cannot go below `filled`, and a cancelled shift cannot be edited.',
    refusals: [
      'shift_not_open',
      'wrong_state',
      'changed',
      'overlaps_booking',
      'overlaps_time_off',
    ],
  }),
  editShifts: agency('POST', '/agency/shifts/edit', {
    summary: 'Give many shifts one venue, brief, contact or set of forms',
    permission: 'shifts.write',
    body: sharedChangesSchema,
    response: bulkOf(shiftSchema),
    description:
      'All or none. Each is edited as a single shift is, and each person gets one mail.',
    refusals: ['not_found', 'shift_not_open', 'changed'],
  }),
  cancelShift: agency('POST', '/agency/shifts/:id/cancel', {
    summary: 'Cancel a shift and every active application',
    permission: 'shifts.write',
    params: byId,
    body: reasonSchema,
    response: shiftSchema,
    description:
      'Everyone who applied or is booked is told, with the `reason`. A shift that has ended cannot be cancelled.',
    refusals: ['shift_not_open'],
  }),
  cancelShifts: agency('POST', '/agency/shifts/cancel', {
    summary: 'Cancel many shifts',
    permission: 'shifts.write',
    body: idsSchema.extend(reasonSchema.shape),
    response: bulkOf(shiftSchema),
    description:
      'Each is cancelled as a single shift is. If the call fails part of the way, send it again to finish.',
  }),
  copyShifts: agency('POST', '/agency/shifts/copy', {
    summary: 'Copy or repeat shifts, with or without their crew',
    permission: 'shifts.write',
    body: shiftCopySchema,
    response: copiedShiftsSchema,
    description:
      "Makes at most 1,000 shifts and 5,000 bookings. The crew is checked as for any booking, and `skipped` names each person who could not be booked, with the copy's `shiftId`. A cancelled shift's crew is those who were booked when it was cancelled.",
    refusals: ['not_found'],
  }),
};

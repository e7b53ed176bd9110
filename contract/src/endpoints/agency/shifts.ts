import { reasonSchema } from '../../schemas/application';
import { bulkOf, idsSchema, pageOf } from '../../schemas/lists';
import {
  shiftChangesSchema,
  shiftCopySchema,
  shiftSchema,
} from '../../schemas/shift';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { shiftQuerySchema } from '../filters';

export const shiftsEndpoints = {
  listShifts: agency('GET', '/agency/shifts', {
    summary: 'List shifts by call time',
    permission: 'shifts.read',
    query: shiftQuerySchema,
    response: pageOf(shiftSchema),
    description: '`from` and `to` go by the day of the call time.',
  }),
  getShift: agency('GET', '/agency/shifts/:id', {
    summary: 'Read a shift',
    permission: 'shifts.read',
    params: byId,
    response: shiftSchema,
  }),
  editShift: agency('PATCH', '/agency/shifts/:id', {
    summary: 'Edit a shift, telling booked talent of a new time, venue or rate',
    permission: 'shifts.write',
    params: byId,
    body: shiftChangesSchema,
    response: shiftSchema,
    description:
      'Times may be corrected into the past. The rate is fixed once anyone has checked in or queried their hours, `spots` cannot go below `filled`, and a cancelled shift cannot be edited.',
    refusals: ['shift_not_open', 'wrong_state'],
  }),
  cancelShift: agency('POST', '/agency/shifts/:id/cancel', {
    summary: 'Cancel a shift and every active application',
    permission: 'shifts.write',
    params: byId,
    body: reasonSchema,
    response: shiftSchema,
    description:
      'Everyone who applied or is booked is told. A shift that has ended cannot be cancelled.',
    refusals: ['shift_not_open'],
  }),
  cancelShifts: agency('POST', '/agency/shifts/cancel', {
    summary: 'Cancel many shifts',
    permission: 'shifts.write',
    body: idsSchema.extend(reasonSchema.shape),
    response: bulkOf(shiftSchema),
  }),
  copyShifts: agency('POST', '/agency/shifts/copy', {
    summary: 'Copy or repeat shifts, with or without their crew',
    permission: 'shifts.write',
    body: shiftCopySchema,
    response: bulkOf(shiftSchema),
    description:
      '`skipped` names each person who could not be booked on a copy.',
  }),
};

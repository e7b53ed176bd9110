import {
  availabilitySlotSchema,
  newSlotSchema,
  slotChangesSchema,
} from '../../schemas/availability';
import { documentSchema, newDocumentSchema } from '../../schemas/document';
import { pageOf, pageQuerySchema as query } from '../../schemas/lists';
import { newTimeOffSchema, timeOffSchema } from '../../schemas/time-off';
import {
  backgroundEndpoint as background,
  byId,
  talentEndpoint as talent,
} from '../endpoint';

export const profileEndpoints = {
  listAvailability: talent('GET', '/availability', {
    summary: 'List my weekly availability',
    query,
    response: pageOf(availabilitySlotSchema),
  }),
  createSlot: talent('POST', '/availability', {
    summary: 'Add a weekly slot',
    body: newSlotSchema,
    response: availabilitySlotSchema,
    refusals: ['slot_overlap'],
  }),
  editSlot: talent('PATCH', '/availability/:id', {
    summary: 'Edit a weekly slot',
    params: byId,
    body: slotChangesSchema,
    response: availabilitySlotSchema,
    refusals: ['slot_overlap'],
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
    description: 'None of the days may be requested or approved already.',
    refusals: ['overlaps_time_off'],
  }),
  requestTakeBack: talent('POST', '/time-off/:id/take-back', {
    summary: 'Ask to take back approved time off',
    params: byId,
    response: timeOffSchema,
    description:
      'Until its last day. It blocks bookings until the agency agrees. Safe to repeat.',
    refusals: ['wrong_state'],
  }),
  deleteTimeOff: talent('DELETE', '/time-off/:id', {
    summary: 'Delete a request that is not yet reviewed',
    params: byId,
    refusals: ['wrong_state'],
  }),

  listDocuments: talent('GET', '/documents', {
    summary: 'List my documents',
    query,
    response: pageOf(documentSchema),
  }),
  deleteDocument: talent('DELETE', '/documents/:id', {
    summary: 'Withdraw a document that is not yet reviewed',
    params: byId,
    refusals: ['wrong_state'],
  }),
  createDocument: background('POST', '/documents', {
    summary: 'Add or replace a document',
    body: newDocumentSchema,
    response: documentSchema,
    description:
      'A replacement leaves a reviewed document as it is, and takes the place of an unreviewed one. A renewal proves the same qualification unless it names another.',
    refusals: ['unknown_media', 'wrong_state'],
  }),
};

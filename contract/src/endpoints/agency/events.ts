import * as z from 'zod';
import { LIMITS } from '../../limits';
import {
  eventChangesSchema,
  eventSchema,
  newEventSchema,
} from '../../schemas/event';
import { id } from '../../schemas/fields';
import { bulkOf, pageOf, pageQuerySchema } from '../../schemas/lists';
import { messageSchema, newMessageSchema } from '../../schemas/message';
import { newShiftSchema, shiftSchema } from '../../schemas/shift';
import {
  newVenueSchema,
  venueChangesSchema,
  venueSchema,
} from '../../schemas/venue';
import { agencyEndpoint as agency, byId } from '../endpoint';

export const eventsEndpoints = {
  listVenues: agency('GET', '/agency/venues', {
    summary: 'List venues',
    permission: 'shifts.read',
    query: pageQuerySchema,
    response: pageOf(venueSchema),
  }),
  createVenue: agency('POST', '/agency/venues', {
    summary: 'Add a venue',
    permission: 'shifts.write',
    body: newVenueSchema,
    response: venueSchema,
  }),
  editVenue: agency('PATCH', '/agency/venues/:id', {
    summary: 'Edit a venue',
    permission: 'shifts.write',
    params: byId,
    body: venueChangesSchema,
    response: venueSchema,
  }),
  listEvents: agency('GET', '/agency/events', {
    summary: 'List events',
    permission: 'shifts.read',
    query: pageQuerySchema,
    response: pageOf(eventSchema),
  }),
  createEvent: agency('POST', '/agency/events', {
    summary: 'Add an event',
    permission: 'shifts.write',
    body: newEventSchema,
    response: eventSchema,
  }),
  editEvent: agency('PATCH', '/agency/events/:id', {
    summary: 'Edit an event',
    permission: 'shifts.write',
    params: byId,
    body: eventChangesSchema,
    response: eventSchema,
  }),
  getEvent: agency('GET', '/agency/events/:id', {
    summary: 'Read an event',
    permission: 'shifts.read',
    params: byId,
    response: eventSchema,
  }),
  publishShift: agency('POST', '/agency/shifts', {
    summary: 'Publish a shift',
    permission: 'shifts.write',
    body: newShiftSchema,
    response: shiftSchema,
    description: 'Talent can apply at once. A shift lasts at most 14 days.',
  }),
  publishShifts: agency('POST', '/agency/shifts/publish', {
    summary: 'Publish many shifts, all or none',
    permission: 'shifts.write',
    body: z.object({
      /** A new event, which every shift joins. */
      event: newEventSchema.optional(),
      shifts: z.array(newShiftSchema).min(1).max(LIMITS.shiftsAtOnce),
    }),
    response: bulkOf(shiftSchema),
  }),
  listMessages: agency('GET', '/agency/messages', {
    summary: 'List messages, with who has read each',
    permission: 'messages',
    query: pageQuerySchema.extend({
      shiftId: id.optional(),
      eventId: id.optional(),
    }),
    response: pageOf(messageSchema),
  }),
  sendMessage: agency('POST', '/agency/messages', {
    summary: "Send a message to a shift's or an event's crew",
    permission: 'messages',
    body: newMessageSchema,
    response: messageSchema,
  }),
};

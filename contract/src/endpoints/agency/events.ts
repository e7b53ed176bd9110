import * as z from 'zod';
import { LIMITS } from '../../limits';
import {
  datedEventSchema,
  eventChangesSchema,
  eventSchema,
  newEventSchema,
} from '../../schemas/event';
import { line } from '../../schemas/fields';
import { clientId, faultAt, id } from '../../schemas/fields';
import { bulkOf, pageOf, pageQuerySchema } from '../../schemas/lists';
import { messageSchema, newMessageSchema } from '../../schemas/message';
import { newShiftSchema, shiftSchema } from '../../schemas/shift';
import {
  newVenueSchema,
  venueChangesSchema,
  venueSchema,
} from '../../schemas/venue';
import { agencyEndpoint as agency, byId } from '../endpoint';

const batchSchema = z
  .object({
    id: clientId,
    /** A new event, which every shift joins. */
    event: newEventSchema.optional(),
    shifts: z.array(newShiftSchema).min(1).max(LIMITS.shiftsAtOnce),
  })
  .superRefine(
    faultAt('shifts', ({ shifts }) => {
      const ids = shifts.flatMap(shift => shift.id ?? []);
      return new Set(ids).size < ids.length ? 'duplicate_id' : null;
    }),
  );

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
    description:
      'Give `lat` and `lng`, or a `mapLink`: coordinates as text, a full Google, Apple or OpenStreetMap link, or a full plus code. Nothing is fetched, so a short link, an address or a postcode is refused. No two venues share a name.',
    refusals: ['duplicate'],
  }),
  editVenue: agency('PATCH', '/agency/venues/:id', {
    summary: 'Edit a venue',
    permission: 'shifts.write',
    params: byId,
    body: venueChangesSchema,
    response: venueSchema,
    description:
      "The venue's shifts that have not ended follow. A new name, address or position is a change of their terms, of which applicants and crew are told. A shift that was given a radius of its own keeps it.",
    refusals: ['duplicate', 'changed'],
  }),
  listEvents: agency('GET', '/agency/events', {
    summary: 'List events',
    permission: 'roster.read',
    query: pageQuerySchema.extend({ search: line.optional() }),
    response: pageOf(datedEventSchema),
    description: '`search` looks in the name, the client and the reference.',
  }),
  createEvent: agency('POST', '/agency/events', {
    summary: 'Add an event',
    permission: 'shifts.write',
    body: newEventSchema,
    response: eventSchema,
    description: 'Talent see its name, and never its client or reference.',
  }),
  editEvent: agency('PATCH', '/agency/events/:id', {
    summary: 'Edit an event',
    permission: 'shifts.write',
    params: byId,
    body: eventChangesSchema,
    response: eventSchema,
    description:
      "A new name shows on each of the event's shifts, and replaces a title that was the old name. It changes no terms, and nobody is told.",
    refusals: ['changed'],
  }),
  getEvent: agency('GET', '/agency/events/:id', {
    summary: 'Read an event',
    permission: 'roster.read',
    params: byId,
    response: datedEventSchema,
  }),
  publishShift: agency('POST', '/agency/shifts', {
    summary: 'Publish a shift',
    permission: 'shifts.write',
    body: newShiftSchema,
    response: shiftSchema,
    description:
      'Talent can apply at once. A shift lasts at most 14 days. A `venueId` overrules the four venue fields, and gives the radius unless the shift has its own. Those who could take the work are told a few seconds after the last shift of a run, and at most once an hour.',
  }),
  publishShifts: agency('POST', '/agency/shifts/publish', {
    summary: 'Publish many shifts, all or none',
    permission: 'shifts.write',
    body: batchSchema,
    response: bulkOf(shiftSchema),
    description:
      'Each shift is as for `POST /agency/shifts`. A fault in any refuses them all, and is named by its place, as in `shifts.3.venueId`. An `id` on the call, on its event or on every shift makes it safe to repeat.',
  }),
  listMessages: agency('GET', '/agency/messages', {
    summary: 'List messages, with who has read each',
    permission: 'messages',
    query: pageQuerySchema.extend({
      shiftId: id.optional(),
      eventId: id.optional(),
    }),
    response: pageOf(messageSchema),
    description: "`eventId` also finds the messages to that event's shifts.",
  }),
  sendMessage: agency('POST', '/agency/messages', {
    summary: "Send a message to a shift's or an event's crew",
    permission: 'messages',
    body: newMessageSchema,
    response: messageSchema,
    description:
      "Everyone who is booked on the shift, or on any of the event's shifts, gets one notification and one mail. Someone who is booked later does not, so put what lasts in the brief. `recipients` is empty if nobody is booked.",
  }),
};

import * as z from 'zod';
import { id, line, name } from '../../schemas/fields';
import { bulkOf, idsSchema } from '../../schemas/lists';
import {
  departureSchema,
  erasurePreviewSchema,
  expirySchema,
  personRowSchema,
  personShiftSchema,
} from '../../schemas/people-overview';
import { invitedProfileSchema, TALENT_STATUSES } from '../../schemas/profile';
import { searchResultsSchema } from '../../schemas/search';
import {
  sortBy,
  sortedPageOf,
  sortedQuerySchema,
} from '../../schemas/sorted-lists';
import { agencyEndpoint as agency, byId } from '../endpoint';

const WORDS =
  'Every word of `search` must be found, whatever the case and accents. One of one or two letters must begin a word.';

export const peopleOverviewEndpoints = {
  search: agency('GET', '/agency/search', {
    summary: 'Find people, events, shifts and venues',
    permission: 'roster.read',
    query: z.object({ search: line.default('') }),
    response: searchResultsSchema,
    description: `${WORDS} It gives the best five of each kind: the newest events, and the next shifts before the latest. A supervisor finds only their own events, with their shifts and crew.`,
  }),
  browsePeople: agency('GET', '/agency/people', {
    summary: 'List people with their qualifications and next shift',
    permission: 'people.read',
    query: sortedQuerySchema.extend({
      search: line.optional(),
      status: z.enum(TALENT_STATUSES).optional(),
      role: name.optional(),
      qualificationId: id.optional(),
      expiring: z.stringbool().optional(),
      deletionRequested: z.stringbool().optional(),
      sort: sortBy('name', 'status', 'added').default('name'),
    }),
    response: sortedPageOf(personRowSchema),
    description: `${WORDS} Erased people are listed only under that \`status\`. \`qualificationId\` keeps those who hold it today, and \`expiring\` those for whom it, or else any, runs out within 30 days. Both need the permission to read documents.`,
  }),
  browsePersonShifts: agency('GET', '/agency/people/:id/shifts', {
    summary: "List a person's bookings and applications, with their shifts",
    permission: 'people.read',
    params: byId,
    query: sortedQuerySchema.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
    }),
    response: sortedPageOf(personShiftSchema),
    description:
      '`upcoming` gives what is booked or applied for and has not ended, soonest first. `past` gives all the rest, latest first.',
  }),
  browseExpiries: agency('GET', '/agency/qualification-expiries', {
    summary: "List people's qualifications by the day they run out",
    permission: 'documents',
    query: sortedQuerySchema.extend({
      qualificationId: id.optional(),
      expired: z.stringbool().optional(),
    }),
    response: sortedPageOf(expirySchema),
    description:
      'Those still valid, soonest first, or with `expired` those that have run out, latest first. It leaves out what has been renewed, and people who have left.',
  }),
  inviteMany: agency('POST', '/agency/talent/invite', {
    summary: 'Invite again many people who have not joined',
    permission: 'people.write',
    body: idsSchema,
    response: bulkOf(invitedProfileSchema),
    description:
      'Earlier codes stay valid. It skips anyone who has joined or been deactivated, so it never ends a password.',
  }),
  previewDeactivation: agency('GET', '/agency/talent/:id/deactivate-preview', {
    summary: 'See what deactivating a person would cancel, and cost',
    permission: 'people.write',
    params: byId,
    response: departureSchema,
  }),
  previewErasure: agency('GET', '/agency/talent/:id/erase-preview', {
    summary: 'See what erasing a person would remove, and keep',
    permission: 'agency.manage',
    params: byId,
    response: erasurePreviewSchema,
  }),
};

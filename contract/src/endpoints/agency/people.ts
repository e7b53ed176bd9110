import * as z from 'zod';
import { availabilitySlotSchema } from '../../schemas/availability';
import { line } from '../../schemas/fields';
import { pageOf, pageQuerySchema } from '../../schemas/lists';
import {
  invitedProfileSchema,
  newTalentSchema,
  profileSchema,
  talentChangesSchema,
} from '../../schemas/profile';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { byTalent } from '../filters';

export const peopleEndpoints = {
  listTalent: agency('GET', '/agency/talent', {
    summary: 'List talent',
    permission: 'roster.read',
    query: pageQuerySchema.extend({
      status: profileSchema.shape.status.optional(),
      search: line.optional(),
      deletionRequested: z.stringbool().optional(),
    }),
    response: pageOf(profileSchema),
    description:
      'Each word of `search` must be part of the name, the email or, unless a supervisor asks, the payroll reference, whatever the case and accents.',
  }),
  getTalent: agency('GET', '/agency/talent/:id', {
    summary: "Read a person's profile",
    permission: 'roster.read',
    params: byId,
    response: profileSchema,
  }),
  addTalent: agency('POST', '/agency/talent', {
    summary: 'Add a person and invite them',
    permission: 'people.write',
    body: newTalentSchema,
    response: invitedProfileSchema,
    description:
      'The person is mailed a code, with which they choose a password in the app. A server with no mail set up answers with `inviteCode` instead.',
    refusals: ['email_taken', 'duplicate'],
  }),
  editTalent: agency('PATCH', '/agency/talent/:id', {
    summary: "Edit a person's profile",
    permission: 'people.write',
    params: byId,
    body: talentChangesSchema,
    response: profileSchema,
    description:
      'A new email ends the codes that were issued for the old one. No two people share a `payrollRef`, whatever its case.',
    refusals: ['email_taken', 'duplicate', 'changed', 'wrong_state'],
  }),
  inviteTalent: agency('POST', '/agency/talent/:id/invite', {
    summary: 'Invite again, ending any earlier password and sessions',
    permission: 'people.write',
    params: byId,
    response: invitedProfileSchema,
    description: 'This also lets a deactivated person back in.',
    refusals: ['email_taken', 'wrong_state'],
  }),
  deactivateTalent: agency('POST', '/agency/talent/:id/deactivate', {
    summary: "End a person's access",
    permission: 'people.write',
    params: byId,
    response: profileSchema,
    description:
      'Signs them out at once and cancels their upcoming bookings. Their records stay.',
  }),
  listAvailability: agency('GET', '/agency/availability', {
    summary: 'List weekly availability',
    permission: 'people.read',
    query: byTalent,
    response: pageOf(availabilitySlotSchema),
    description: 'Availability only advises: it blocks no booking.',
  }),
};

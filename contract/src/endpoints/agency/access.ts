import {
  apiKeyReplacementSchema,
  apiKeySchema,
  issuedApiKeySchema,
} from '../../schemas/api-key';
import { pageOf, pageQuerySchema } from '../../schemas/lists';
import {
  invitedStaffSchema,
  newStaffSchema,
  staffChangesSchema,
  staffSchema,
} from '../../schemas/staff';
import { agencyEndpoint as agency, byId } from '../endpoint';

export const accessEndpoints = {
  listStaff: agency('GET', '/agency/staff', {
    summary: 'List staff',
    permission: 'agency.manage',
    query: pageQuerySchema.extend({
      status: staffSchema.shape.status.optional(),
    }),
    response: pageOf(staffSchema),
  }),
  addStaff: agency('POST', '/agency/staff', {
    summary: 'Add a staff member and invite them',
    permission: 'agency.manage',
    body: newStaffSchema,
    response: invitedStaffSchema,
    description:
      'They are mailed a link and a code, with which they choose a password in the console. A server with no mail set up answers with `inviteCode` instead. Someone who was deactivated is invited again, not added again.',
    refusals: ['email_taken'],
  }),
  editStaff: agency('PATCH', '/agency/staff/:id', {
    summary: "Edit a staff member's name, email, role or events",
    permission: 'agency.manage',
    params: byId,
    body: staffChangesSchema,
    response: staffSchema,
    description:
      'It applies from their next call. The last owner keeps that role.',
    refusals: ['email_taken', 'wrong_state', 'changed'],
  }),
  inviteStaff: agency('POST', '/agency/staff/:id/invite', {
    summary: 'Invite again, ending any password, authenticator and sessions',
    permission: 'agency.manage',
    params: byId,
    response: invitedStaffSchema,
    description:
      'This lets in someone who has lost their authenticator, or was deactivated.',
  }),
  deactivateStaff: agency('POST', '/agency/staff/:id/deactivate', {
    summary: "End a staff member's access",
    permission: 'agency.manage',
    params: byId,
    response: staffSchema,
    description:
      'Signs them out at once. The audit trail keeps their name. The last owner cannot be deactivated.',
    refusals: ['wrong_state'],
  }),
  getApiKey: agency('GET', '/agency/api-key', {
    summary: 'Read when the API key was made',
    permission: 'agency.manage',
    response: apiKeySchema,
  }),
  replaceApiKey: agency('POST', '/agency/api-key', {
    summary: 'Replace the API key',
    permission: 'agency.manage',
    body: apiKeyReplacementSchema,
    response: issuedApiKeySchema,
    description:
      'The new key is shown only this once. Earlier keys work for `graceHours`; 0 ends them at once.',
  }),
};

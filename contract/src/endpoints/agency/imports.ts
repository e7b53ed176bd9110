import * as z from 'zod';
import {
  importOptionsSchema,
  importReportSchema,
  sentInvitationsSchema,
} from '../../schemas/import';
import { agencyEndpoint as agency } from '../endpoint';

const sheetUpload = {
  upload: true,
  options: importOptionsSchema,
  response: importReportSchema,
} as const;

const HOW_IT_ANSWERS =
  'The file is .xlsx or CSV, of at most 100,000 rows and 50 MB. It is all or nothing: a file with faults is answered with them and `imported: false`. The report lists the first 1,000 faults, and as many entries of each outcome. With `Accept: application/x-ndjson`, lines of `{stage, done, total}` come before it.';

export const importsEndpoints = {
  importTalent: agency('POST', '/agency/imports/talent', {
    ...sheetUpload,
    summary: 'Import people from a spreadsheet',
    permission: 'people.write',
    description: `People are matched by payroll reference, then by email. ${HOW_IT_ANSWERS}`,
  }),
  importShifts: agency('POST', '/agency/imports/shifts', {
    ...sheetUpload,
    summary: 'Import shifts and bookings from a spreadsheet',
    permission: 'shifts.write',
    description: `Shifts are matched by reference, or else by title, role, venue and times. ${HOW_IT_ANSWERS}`,
  }),
  countWaitingInvitations: agency('GET', '/agency/imports/invitations', {
    summary: 'Count the people who were imported with `inviteLater`',
    permission: 'people.write',
    response: z.object({ waiting: z.int() }),
  }),
  sendWaitingInvitations: agency('POST', '/agency/imports/invitations', {
    summary: 'Invite everyone whose invitation is waiting',
    permission: 'people.write',
    response: sentInvitationsSchema,
    description:
      'A server with no mail set up answers with their codes in `invitations`.',
  }),
};

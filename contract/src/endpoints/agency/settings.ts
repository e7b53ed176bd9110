import { agencyChangesSchema, agencySchema } from '../../schemas/agency';
import { auditEntrySchema } from '../../schemas/audit';
import { id } from '../../schemas/fields';
import { pageOf } from '../../schemas/lists';
import { agencyEndpoint as agency } from '../endpoint';
import { byTalentAndShift } from '../filters';

export const settingsEndpoints = {
  getAgency: agency('GET', '/agency', {
    summary: "Read the agency's settings",
    permission: 'agency.read',
    response: agencySchema,
  }),
  editAgency: agency('PATCH', '/agency', {
    summary: "Edit the agency's settings",
    permission: 'agency.manage',
    body: agencyChangesSchema,
    response: agencySchema,
    description: 'The slug and currency are fixed.',
    refusals: ['changed'],
  }),
  listAudit: agency('GET', '/agency/audit', {
    summary: 'List changes to shifts, bookings, reviews and payments',
    permission: 'agency.manage',
    query: byTalentAndShift.extend({ recordId: id.optional() }),
    response: pageOf(auditEntrySchema),
    description:
      "An entry has an `action`, such as `shift.edited`, and each changed field's old and new value. The `actor` of an import is `admin`.",
  }),
};

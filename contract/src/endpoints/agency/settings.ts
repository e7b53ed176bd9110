import { agencyChangesSchema, agencySchema } from '../../schemas/agency';
import { auditEntrySchema } from '../../schemas/audit';
import { changesQuerySchema, changesSchema } from '../../schemas/changes';
import { day, id, name } from '../../schemas/fields';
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
  getChanges: agency('GET', '/agency/changes', {
    summary: 'Ask which kinds of record have changed',
    permission: 'agency.read',
    query: changesQuerySchema,
    response: changesSchema,
    description:
      "It is cheap enough to ask every second. Give the last answer's `asOf` as `since`. It tells only of records that the caller may read. With no `since`, or one from before a restore, it names every kind.",
    refusals: ['resync'],
  }),
  listAudit: agency('GET', '/agency/audit', {
    summary: 'List who changed what, and who opened a document, newest first',
    permission: 'agency.manage',
    query: byTalentAndShift.extend({
      recordId: id.optional(),
      staffId: id.optional(),
      actor: auditEntrySchema.shape.actor.optional(),
      kind: name.optional(),
      action: name.optional(),
      from: day.optional(),
      to: day.optional(),
    }),
    response: pageOf(auditEntrySchema),
    description:
      "An entry has an `action`, such as `shift.edited`, and each changed field's old and new value. `kind` filters by the action's first part, such as `shift`. The `actor` is `agency` for the API key, and `admin` for a command on the server.",
  }),
};

import { type AuditEntry, auditEntrySchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { auditEntries } from './tables';

const auditJson = jsonOf(auditEntries, auditEntrySchema);

export const auditList: ListSpec<AuditEntry> = {
  table: auditEntries,
  json: auditJson,
  filters: matching(auditEntries, 'recordId', 'shiftId', 'talentId'),
};

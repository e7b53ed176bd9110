import { type AuditEntry, auditEntrySchema } from '@callmark/contract';
import { jsonOf } from '../db/json';
import { type ListSpec, matching } from '../lists/spec';
import { auditEntries } from './tables';

const auditJson = jsonOf(auditEntries, auditEntrySchema);

export const auditList: ListSpec<AuditEntry> = {
  table: auditEntries,
  json: auditJson,
  filters: matching(auditEntries, 'recordId', 'shiftId', 'talentId'),
};

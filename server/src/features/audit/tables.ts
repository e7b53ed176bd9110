import type { AuditEntry } from '@callmark/contract';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { agencyRecordColumns } from '../agencies/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...agencyRecordColumns,
    action: text().notNull(),
    actor: text().$type<AuditEntry['actor']>().notNull(),
    recordId: uuid().notNull(),
    shiftId: uuid(),
    talentId: uuid(),
    changes: jsonb().$type<AuditEntry['changes']>().notNull(),
  },
  table => [
    ...agencyListIndexes('audit', table),
    index('audit_by_record').on(table.recordId),
    index('audit_by_shift').on(table.shiftId),
    index('audit_by_talent').on(table.talentId),
  ],
);

import type { AuditEntry } from '@callmark/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { agencyListIndexes, listIndex } from '../../platform/lists/indexes';
import { agencyRecordColumns } from '../agencies/tables';

/** `shift`, of the action `shift.edited`. */
export function kindOf(action: SQLWrapper): SQL {
  return sql`split_part(${action}, '.', 1)`;
}

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...agencyRecordColumns,
    action: text().notNull(),
    actor: text().$type<AuditEntry['actor']>().notNull(),
    staffId: uuid(),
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
    listIndex('audit_by_staff', table, table.staffId).where(
      sql`${table.staffId} is not null`,
    ),
    listIndex('audit_by_actor', table, table.actor),
    listIndex('audit_by_kind', table, kindOf(table.action)),
  ],
);

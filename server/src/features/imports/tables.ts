import type { ImportKind } from '@callmark/contract';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { agencyRecordColumns } from '../agencies/tables';

/** What an agency has said that one of its headings means. */
export const importColumns = pgTable(
  'import_columns',
  {
    agencyId: agencyRecordColumns.agencyId,
    kind: text().$type<ImportKind>().notNull(),
    heading: text().notNull(),
    field: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.agencyId, table.kind, table.heading] }),
  ],
);

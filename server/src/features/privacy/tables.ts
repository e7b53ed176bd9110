import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { agencyRecordColumns } from '../agencies/tables';

/** Hashes of what erased people were known by. A row names no person and no date, so it leads to no pay record. */
export const erasureMarks = pgTable(
  'erasure_marks',
  {
    agencyId: agencyRecordColumns.agencyId,
    hash: text().notNull(),
  },
  table => [primaryKey({ columns: [table.agencyId, table.hash] })],
);

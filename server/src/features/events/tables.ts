import { sql } from 'drizzle-orm';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { searchIndex } from '../../platform/db/search';
import { agencyRecordColumns } from '../agencies/tables';

export const events = pgTable(
  'events',
  {
    ...agencyRecordColumns,
    name: text().notNull(),
    client: text(),
    reference: text(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`searchable(name || ' ' || coalesce(client, '') || ' ' || coalesce(reference, ''))`,
      ),
  },
  table => [
    ...agencyListIndexes('events', table),
    searchIndex('events', table.searchText),
  ],
);

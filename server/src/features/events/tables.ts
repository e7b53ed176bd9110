import { pgTable, text } from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { agencyRecordColumns } from '../agencies/tables';

export const events = pgTable(
  'events',
  {
    ...agencyRecordColumns,
    name: text().notNull(),
    client: text(),
    reference: text(),
  },
  table => [...agencyListIndexes('events', table)],
);

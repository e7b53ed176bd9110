import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  integer,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { searchIndex } from '../../platform/db/search';
import { agencyRecordColumns } from '../agencies/tables';

export const venues = pgTable(
  'venues',
  {
    ...agencyRecordColumns,
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    checkInRadiusM: integer(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`searchable(name || ' ' || address)`),
  },
  table => [
    ...agencyListIndexes('venues', table),
    searchIndex('venues', table.searchText),
    uniqueIndex('venues_one_name').on(
      table.agencyId,
      sql`lower(${table.name})`,
    ),
  ],
);

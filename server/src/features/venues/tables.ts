import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  integer,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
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
  },
  table => [
    ...agencyListIndexes('venues', table),
    uniqueIndex('venues_one_name').on(
      table.agencyId,
      sql`lower(${table.name})`,
    ),
  ],
);

import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const availability = pgTable(
  'availability',
  {
    ...ownedColumns,
    weekday: integer().notNull(),
    start: text().notNull(),
    end: text().notNull(),
  },
  table => [
    ...ownedConstraints('availability', table),
    check('availability_weekday', sql`${table.weekday} between 0 and 6`),
    check('availability_span', sql`${table.end} > ${table.start}`),
  ],
);

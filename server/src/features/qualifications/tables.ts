import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { agencyRecordColumns } from '../agencies/tables';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const qualifications = pgTable(
  'qualifications',
  {
    ...agencyRecordColumns,
    name: text().notNull(),
    requiredOfEveryone: boolean().notNull().default(false),
  },
  table => [
    ...agencyListIndexes('qualifications', table),
    uniqueIndex('qualifications_one_name').on(
      table.agencyId,
      sql`lower(${table.name})`,
    ),
  ],
);

export const qualificationChecks = pgTable(
  'qualification_checks',
  {
    ...ownedColumns,
    qualificationId: uuid()
      .notNull()
      .references(() => qualifications.id),
    expiresOn: date(),
  },
  table => [...ownedConstraints('qualification_checks', table)],
);

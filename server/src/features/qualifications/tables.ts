import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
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

/** Indexes of documents or checks by expiry date: one across the agency, and one for each qualification. */
export function expiryIndexes(
  name: string,
  table: Record<
    'id' | 'agencyId' | 'qualificationId' | 'expiresOn',
    ExtraConfigColumn
  >,
): IndexBuilder[] {
  return [
    index(`${name}_by_expiry`).on(table.agencyId, table.expiresOn, table.id),
    index(`${name}_by_qualification`).on(
      table.qualificationId,
      table.expiresOn,
      table.id,
    ),
  ];
}

export const qualificationChecks = pgTable(
  'qualification_checks',
  {
    ...ownedColumns,
    qualificationId: uuid()
      .notNull()
      .references(() => qualifications.id),
    expiresOn: date(),
  },
  table => [
    ...ownedConstraints('qualification_checks', table),
    ...expiryIndexes('qualification_checks', table),
  ],
);

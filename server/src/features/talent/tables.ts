import { LANGUAGES, TALENT_STATUSES } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { agencyListIndexes, listIndex } from '../../platform/lists/indexes';
import { searchIndex } from '../../platform/db/search';
import { agencyRecordColumns } from '../agencies/tables';

export const talent = pgTable(
  'talent',
  {
    ...agencyRecordColumns,
    firstName: text().notNull(),
    lastName: text().notNull(),
    email: text().notNull(),
    phone: text().notNull().default(''),
    dateOfBirth: date(),
    addressLine: text().notNull().default(''),
    postcode: text().notNull().default(''),
    bankLast4: text().notNull().default(''),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    languageChosen: boolean().notNull().default(false),
    status: text({ enum: TALENT_STATUSES }).notNull().default('invited'),
    payrollRef: text(),
    weeklyHoursLimit: decimal(),
    roles: text().array().notNull().default([]),
    newShiftAlerts: boolean().notNull().default(true),
    /** The SQL function `searchable` drops case, accents and apostrophes. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`searchable(first_name || ' ' || last_name || ' ' || email || ' ' || coalesce(payroll_ref, ''))`,
      ),
    passwordHash: text(),
    deletionRequestedAt: instant(),
    /** The `id` sent by the call that last took them on again, so that its repeat is recognised. */
    rehireId: uuid(),
  },
  table => [
    unique('talent_in_agency').on(table.id, table.agencyId),
    uniqueIndex('talent_one_email')
      .on(table.agencyId, table.email)
      .where(isOneOf(table.status, ['invited', 'active'])),
    uniqueIndex('talent_one_payroll_ref')
      .on(table.agencyId, sql`lower(${table.payrollRef})`)
      .where(sql`${table.status} <> 'erased'`),
    searchIndex('talent', table.searchText),
    index('talent_by_role').using('gin', sql`lowercased(${table.roles})`),
    index('talent_by_email').on(table.email),
    // With the status, so that a search or a filter passes over people without reading their rows.
    index('talent_by_name').on(
      table.agencyId,
      table.searchText,
      table.id,
      table.status,
    ),
    ...agencyListIndexes('talent', table),
    listIndex(
      'talent_by_deletion_request',
      table,
      sql`(${table.deletionRequestedAt} is not null)`,
    ),
    check('talent_status', isOneOf(table.status, TALENT_STATUSES)),
  ],
);

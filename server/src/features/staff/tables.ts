import { LANGUAGES, STAFF_ROLES, STAFF_STATUSES } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf } from '../../platform/db/columns';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { agencies, agencyRecordColumns } from '../agencies/tables';

export const staff = pgTable(
  'staff',
  {
    ...agencyRecordColumns,
    name: text().notNull(),
    email: text().notNull(),
    role: text({ enum: STAFF_ROLES }).notNull(),
    eventIds: uuid().array().notNull().default([]),
    status: text({ enum: STAFF_STATUSES }).notNull().default('invited'),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    passwordHash: text(),
  },
  table => [
    unique('staff_one_email').on(table.email, table.agencyId),
    ...agencyListIndexes('staff', table),
    check('staff_role', isOneOf(table.role, STAFF_ROLES)),
    check('staff_status', isOneOf(table.status, STAFF_STATUSES)),
  ],
);

export const staffSessions = pgTable(
  'staff_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('staff_sessions_token'),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    /** The secret of an authenticator that this session is adding. */
    authenticatorSecret: text(),
    expiresAt: instant().notNull(),
  },
  table => [index('staff_sessions_by_staff').on(table.staffId)],
);

export const staffAuthenticators = pgTable('staff_authenticators', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id),
  secret: text().notNull(),
  /** The 30-second step of the last code taken. No code of that step or an earlier one works again. */
  lastStep: integer().notNull(),
});

export const hasAuthenticator = sql<boolean>`exists (
  select from ${staffAuthenticators} where ${eq(staffAuthenticators.staffId, staff.id)})`;

/** For a query that joins staff to their agency. */
export const mustAddAuthenticator = sql<boolean>`(${agencies.requireAuthenticator} and not ${hasAuthenticator})`;

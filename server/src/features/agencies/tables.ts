import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW, recordColumns } from '../../platform/db/columns';

export const agencies = pgTable('agencies', {
  ...recordColumns,
  name: text().notNull(),
  slug: text().notNull().unique('agencies_slug'),
  currency: text().notNull(),
  timezone: text().notNull(),
  checkInRadiusM: integer().notNull().default(300),
  checkInWindowMin: integer().notNull().default(60),
  releaseNoticeHours: integer().notNull().default(24),
  phone: text().notNull().default(''),
  email: text().notNull().default(''),
  country: text(),
  restHours: integer().notNull().default(11),
  maxDayHours: integer().notNull().default(16),
  payRecordYears: integer().notNull().default(6),
  requireAuthenticator: boolean().notNull().default(false),
});

export const agencyRecordColumns = {
  ...recordColumns,
  agencyId: uuid()
    .notNull()
    .references(() => agencies.id),
};

export const apiKeys = pgTable('api_keys', {
  hash: text().primaryKey(),
  agencyId: agencyRecordColumns.agencyId,
  createdAt: instant().notNull().default(NOW),
  /** Set when the key is rotated out. */
  expiresAt: instant(),
});

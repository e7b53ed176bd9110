import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, NOW } from '../db/columns';
import { talent } from '../talent/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    talentId: uuid()
      .notNull()
      .references(() => talent.id),
    createdAt: instant().notNull().default(NOW),
    /** Each refresh puts this back. */
    expiresAt: instant().notNull(),
  },
  table => [index('sessions_by_talent').on(table.talentId)],
);

/** One access token and the refresh token issued with it. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessHash: text().primaryKey(),
    refreshHash: text().notNull().unique('token_pairs_refresh'),
    /** The refresh token that was swapped for this pair. */
    parentHash: text(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    accessExpiresAt: instant().notNull(),
  },
  table => [index('token_pairs_by_session').on(table.sessionId)],
);

export const passwordCodes = pgTable('password_codes', {
  talentId: uuid()
    .primaryKey()
    .references(() => talent.id),
  hash: text().notNull(),
  guesses: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

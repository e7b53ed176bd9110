import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../../platform/db/columns';
import { talent } from '../talent/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    talentId: uuid()
      .notNull()
      .references(() => talent.id),
    createdAt: instant().notNull().default(NOW),
    /** Each refresh extends this. */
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

/** A person may have several codes, so that asking for a new one leaves the others valid. */
export const passwordCodes = pgTable(
  'password_codes',
  {
    hash: text().primaryKey(),
    talentId: uuid()
      .notNull()
      .references(() => talent.id),
    guesses: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  table => [index('password_codes_by_talent').on(table.talentId)],
);

/** rate-limiter-flexible fills these columns by position. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});

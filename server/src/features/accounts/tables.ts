import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, NOW } from '../../platform/db/columns';
import { staff } from '../staff/tables';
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

/** A phone keeps one outside its biometric lock, so it may do very little. */
export const backgroundTokens = pgTable(
  'background_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().default(NOW),
  },
  table => [index('background_tokens_by_session').on(table.sessionId)],
);

/** The refresh tokens that a deactivation ended, so that their phones can be told why. */
export const closedSessions = pgTable('closed_sessions', {
  refreshHash: text().primaryKey(),
  talentId: uuid()
    .notNull()
    .references(() => talent.id),
  expiresAt: instant().notNull(),
});

/** A person may have several codes, so that asking for a new one leaves the others valid. */
export const passwordCodes = pgTable(
  'password_codes',
  {
    hash: text().primaryKey(),
    talentId: uuid().references(() => talent.id),
    staffId: uuid().references(() => staff.id),
    guesses: integer().notNull().default(0),
    /** A used code is kept a while, to recognise a retry after a lost reply. */
    used: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  table => [
    index('password_codes_by_talent').on(table.talentId),
    index('password_codes_by_staff').on(table.staffId),
    check(
      'password_codes_one_owner',
      sql`num_nonnulls(${table.talentId}, ${table.staffId}) = 1`,
    ),
  ],
);

/** rate-limiter-flexible fills these columns by position. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});

/** People who were added with their invitation left for later. */
export const waitingInvitations = pgTable('waiting_invitations', {
  talentId: uuid()
    .primaryKey()
    .references(() => talent.id, { onDelete: 'cascade' }),
});

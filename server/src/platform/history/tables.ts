import { sql } from 'drizzle-orm';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  CURRENT_TRANSACTION,
  instant,
  NOW,
  transactionId,
} from '../db/columns';

// A run lasts from one start of PostgreSQL to the next. A history is a series
// of runs that lost nothing between them, so a restore begins a new one.

export const NOW_MS = sql`(extract(epoch from now()) * 1000)::bigint`;
export const NEW_RUN = sql`left(gen_random_uuid()::text, 8)`;

/** One row, which a migration made. */
export const databaseHistory = pgTable('database_history', {
  /** Signs this history's marks. */
  secret: uuid().primaryKey().defaultRandom(),
  /** The cluster, timeline and database that hold it. Null until the first connection. */
  origin: text(),
  /** The row's own `xmin`, unless it was loaded from a dump. */
  writtenBy: transactionId().notNull().default(CURRENT_TRANSACTION),
  run: text().notNull().default(NEW_RUN),
  /** When a server last noted its position, in milliseconds. It only ever rises. */
  beat: bigint({ mode: 'number' }).notNull().default(NOW_MS),
});

/** Unlogged, so PostgreSQL empties it on recovering from a crash or from a copy of a running cluster. */
export const cleanRun = pgTable('clean_run', {
  startedAt: instant().primaryKey(),
});

/** The earlier runs of this history. */
export const endedRuns = pgTable('ended_runs', {
  run: text().primaryKey(),
  beat: bigint({ mode: 'number' }).notNull(),
  /** How much of its write-ahead log was recovered. Null after a clean stop, which keeps all of it. */
  wal: bigint({ mode: 'number' }),
  /** A crash can make PostgreSQL give out the ids from here on a second time. */
  nextXid: transactionId().notNull().default(CURRENT_TRANSACTION),
});

export const restores = pgTable('restores', {
  id: uuid().primaryKey().defaultRandom(),
  noticedAt: instant().notNull().default(NOW),
  /** The last beat that the backup holds. */
  backupAt: instant().notNull(),
});

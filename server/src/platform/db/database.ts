import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { isOutage } from './errors';
import { applySettings, splitTimeouts, type Timeouts } from './session';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface Connection {
  db: Database;
  pool: pg.Pool;
}

interface ConnectOptions {
  size?: number;
  /** `query_timeout` is pg's own, and the rest are PostgreSQL's. */
  timeouts?: Timeouts & { query_timeout?: number };
  onDropped?: (error: Error) => void;
  /** Runs on each new connection before anything else does. */
  prepare?: (db: Database) => Promise<void>;
}

// As psql does. pg reads $USER, which services and containers often lack.
pg.defaults.user ??= userInfo().username;

/**
 * Without these, a network that falls silent keeps a connection out of the pool
 * and its transaction's locks held, for hours. The address may set others.
 */
export const SERVING_TIMEOUTS: ConnectOptions['timeouts'] = {
  statement_timeout: 25_000,
  query_timeout: 30_000,
  idle_in_transaction_session_timeout: 30_000,
};

export function drizzleOn(client: pg.Pool | pg.PoolClient): Database {
  return drizzle(client, { casing: 'snake_case' });
}

/**
 * Left to itself, Drizzle never gives a connection back when `begin` fails, and
 * gives one back in mid-transaction when `rollback` times out.
 */
function transactionOn(pool: pg.Pool): Database['transaction'] {
  // Each instance works out the column names afresh, so a connection keeps its own.
  const instances = new WeakMap<pg.PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = instances.get(client) ?? drizzleOn(client);
    instances.set(client, db);
    let broken = false;
    try {
      return await db.transaction(work, config);
    } catch (error) {
      broken = isOutage(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

export function connect(
  url: string,
  { size, timeouts = {}, onDropped = () => {}, prepare }: ConnectOptions = {},
): Connection {
  const { query_timeout, ...defaults } = timeouts;
  const { address, timeouts: given } = splitTimeouts(url);
  const pool = new pg.Pool({
    connectionString: address,
    connectionTimeoutMillis: 10_000,
    max: size,
    query_timeout,
    async onConnect(client) {
      await applySettings(client, { ...defaults, ...given });
      await prepare?.(drizzleOn(client as pg.PoolClient));
    },
  });
  // A dropped connection is an `error` event, which would end the process if nothing listened.
  pool.on('connect', client => client.on('error', onDropped));
  pool.on('error', () => {});
  const db = drizzleOn(pool);
  db.transaction = transactionOn(pool);
  return { pool, db };
}

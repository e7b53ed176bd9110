import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface Connection {
  db: Database;
  pool: pg.Pool;
}

// As psql does. pg reads $USER, which services and containers often lack.
pg.defaults.user ??= userInfo().username;

export function connect(
  url: string,
  onDropped: (error: Error) => void = () => {},
): Connection {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  });
  // A dropped connection is an `error` event, which would end the process unheard.
  pool.on('connect', client => client.on('error', onDropped));
  pool.on('error', () => {});
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
}

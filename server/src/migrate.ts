import { fileURLToPath } from 'node:url';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { drizzleOn } from './platform/db/database';
import { recordRun } from './platform/history/runs';

const migrationsFolder = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

/** Processes that start together take turns, and the later ones find nothing to do. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('callmark.migrate'))");
    const db = drizzleOn(client);
    await applyMigrations(db, { migrationsFolder });
    await recordRun(db);
    await runMigrations({ pgPool: pool });
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
}

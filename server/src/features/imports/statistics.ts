import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';

const MANY_ROWS = 1000;

/**
 * Tells the planner how large the agency now is. While it believes the agency empty, it reads all of its
 * rows to find any one, and autovacuum says nothing until the whole table has grown by a tenth.
 */
export async function noteGrowth(
  tx: Database,
  table: PgTable,
  added: number,
): Promise<void> {
  if (added >= MANY_ROWS) {
    await tx.execute(sql`analyze (skip_locked) ${table} (agency_id)`);
  }
}

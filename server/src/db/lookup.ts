import DataLoader from 'dataloader';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from './database';
import { unplanned } from './unplanned';

/**
 * Reads one value by its key, where `find` selects one column of at most one
 * row. Calls that arrive in the same turn of the event loop share a round trip.
 * Nothing is remembered, so each is answered by a query sent after it was made.
 */
export function createLookup<Value>(
  db: Database,
  name: string,
  find: (key: SQL) => SQLWrapper & PromiseLike<{ value: Value }[]>,
): (key: string) => Promise<Value | undefined> {
  const statement = db
    .select({ value: sql<Value | null>`${find(sql`asked.key`)}` })
    .from(
      sql`unnest(${unplanned('keys', 'text[]')}) with ordinality asked (key, place)`,
    )
    .orderBy(sql`asked.place`)
    .prepare(name);
  const loader = new DataLoader(
    async (keys: readonly string[]) =>
      (await statement.execute({ keys })).map(row => row.value ?? undefined),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return key => loader.load(key);
}

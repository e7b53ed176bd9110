import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import DataLoader from 'dataloader';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from './database';
import { opaqueParam } from './opaque-param';

/** More would only queue for connections, ahead of check-ins. */
const AT_ONCE = 2;
/** So that a connection that has fallen silent holds up no later call. */
const MAX_WAIT_MS = 100;

/**
 * Reads one value by its key, whose parts have these SQL `types`. `find` selects
 * one column of at most one row. Calls that arrive in the same turn of the event
 * loop, or while the database is busy with earlier ones, share a round trip.
 * Nothing is remembered, so each is answered by a query sent after it was made.
 */
export function createLookup<Part extends string, Value>(
  db: Database,
  name: string,
  types: Record<Part, 'text' | 'uuid'>,
  find: (
    key: Record<Part, SQL>,
  ) => SQLWrapper & PromiseLike<{ value: Value }[]>,
): (key: Record<Part, string>) => Promise<Value | undefined> {
  const parts = Object.keys(types) as Part[];
  const byPart = <Each>(make: (part: Part) => Each): Record<Part, Each> =>
    Object.fromEntries(parts.map(part => [part, make(part)])) as Record<
      Part,
      Each
    >;
  const arrays = parts.map(part => opaqueParam(part, `${types[part]}[]`));
  const columns = [...parts, 'place'].map(sql.identifier);
  const value = find(byPart(part => sql`asked.${sql.identifier(part)}`));
  const statement = db
    .select({ value: sql<Value | null>`${value}` })
    .from(sql`unnest${arrays} with ordinality asked ${columns}`)
    .orderBy(sql`asked.place`)
    .prepare(name);

  const underWay = new Set<Promise<unknown>>();
  const loader = new DataLoader(
    async (keys: readonly Record<Part, string>[]) => {
      const reading = statement.execute(
        byPart(part => keys.map(key => key[part])),
      );
      underWay.add(reading);
      const rows = await reading.finally(() => underWay.delete(reading));
      return rows.map(row => row.value ?? undefined);
    },
    {
      cache: false,
      async batchScheduleFn(send) {
        await nextTurn();
        if (underWay.size >= AT_ONCE) {
          await Promise.race([...underWay, sleep(MAX_WAIT_MS)]).catch(() => {});
        }
        send();
      },
    },
  );
  return key => loader.load(key);
}

import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Any search meanwhile reads through this much, which takes it about a millisecond. Another write to the table may have to merge it, which takes some 30 ms. */
const PENDING_LIMIT = '1MB';

/**
 * For a transaction that writes many searchable rows. Entries join a GIN index in groups, and each
 * group rewrites the lists of its trigrams, so fewer groups save more the larger the table is.
 */
export async function withBulkIndexing<Result>(
  tx: Database,
  write: () => Promise<Result>,
): Promise<Result> {
  await tx.execute(
    sql`select set_config('gin_pending_list_limit', ${PENDING_LIMIT}, true)`,
  );
  const result = await write();
  // Only its owner may tidy an index. Failing that, the table's next write does.
  await tx.execute(sql`
    select gin_clean_pending_list(pg_class.oid)
    from pg_class join pg_am on pg_am.oid = relam
    where amname = 'gin' and relkind = 'i' and pg_has_role(relowner, 'usage')
      and relnamespace = 'public'::regnamespace`);
  return result;
}

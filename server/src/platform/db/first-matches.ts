import { and, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

/** How many rows are tried in order before the filter's own index is asked. */
const WINDOW = 1000;

interface Wanted {
  /** The rows to choose from. An index must hold them in `order`. */
  among: SQL | undefined;
  order: (SQL | AnyPgColumn)[];
  /** Another index must find the rows that pass this. */
  filter: SQL | undefined;
  limit: number;
  /** Overrides for the second try: more rows to choose from, in an order that begins alike, or the filter written for its index. */
  otherwise?: Partial<Pick<Wanted, 'among' | 'order' | 'filter'>>;
}

/**
 * Whether a row is one of the first few, in an order, to pass a filter. A filter that many pass is
 * quickest met by reading in order, and one that few pass through its own index. PostgreSQL must
 * guess which, and reads the whole table when it is wrong, so this tries one and then the other.
 */
export function isAmongFirstMatches(
  table: PgTable & { id: AnyPgColumn },
  { limit, otherwise, ...first }: Wanted,
): SQL {
  const { among, order, filter } = { ...first, ...otherwise };
  return sql`${table.id} = any(array(
    with early as materialized (
      select ${table.id} from (
        select * from ${table} where ${first.among}
        order by ${sql.join(first.order, sql`, `)} limit ${WINDOW}) ${table}
      where ${first.filter ?? true} limit ${limit})
    select id from early where (select count(*) from early) = ${limit}
    union all
    (select ${table.id} from (select * from ${table} where ${and(among, filter)} offset 0) ${table}
      where (select count(*) from early) < ${limit}
      order by ${sql.join(order, sql`, `)} limit ${limit})))`;
}

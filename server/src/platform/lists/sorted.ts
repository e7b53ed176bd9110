import type { SortedPage, SortedQuery } from '@callmark/contract';
import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { jsonValue } from '../db/json';
import { Refusal } from '../refusal';

// Pages in any order. A cursor holds the last row's value of each key.

/** PostgreSQL has no year 0. */
const REAL_YEAR = /^(?!0000)/;

const TYPES = {
  text: z.string().regex(/^[^\0]*$/),
  numeric: z.string().regex(/^-?\d{1,20}(\.\d{1,9})?$/),
  date: z.iso.date().regex(REAL_YEAR),
  timestamptz: z.iso.datetime({ precision: 3 }).regex(REAL_YEAR),
  uuid: z.guid(),
};

/** Its value is never null. */
export interface SortKey {
  by: PgColumn | SQL;
  type: keyof typeof TYPES;
  descending?: boolean;
}

interface Paging {
  /** Select this beside each `record`. */
  place: SQL<string[]>;
  after: SQL | undefined;
  order: SQL[];
  /** One more than a page, which shows whether there is another. */
  limit: number;
  pageOf: <Item>(rows: { record: Item; place: string[] }[]) => SortedPage<Item>;
}

function readPlace(keys: readonly SortKey[], cursor: string): string[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return keys.map(({ type }, index) => TYPES[type].parse(values[index]));
  } catch {
    throw new Refusal('bad_cursor');
  }
}

/** Each key has a plain bound of its own, from which an index scan can start. */
function isAfter([key, ...rest]: readonly SortKey[], place: string[]): SQL {
  if (!key) {
    return sql`false`;
  }
  const beyond = sql.raw(key.descending ? '<' : '>');
  const value = sql`${place[0]}::${sql.raw(key.type)}`;
  return sql`(${key.by} ${beyond}= ${value}
    and (${key.by} ${beyond} ${value} or ${isAfter(rest, place.slice(1))}))`;
}

/** The keys together must tell any two rows apart. */
export function sortedBy(
  keys: readonly SortKey[],
  { cursor, limit }: SortedQuery,
): Paging {
  const values = keys.map(({ by }) => sql`(${jsonValue(by)})::text`);
  return {
    place: sql`array[${sql.join(values, sql`, `)}]`,
    after: cursor ? isAfter(keys, readPlace(keys, cursor)) : undefined,
    order: keys.map(({ by, descending }) => (descending ? desc(by) : asc(by))),
    limit: limit + 1,
    pageOf: rows => ({
      items: rows.slice(0, limit).map(({ record }) => record),
      next:
        rows.length > limit
          ? Buffer.from(JSON.stringify(rows[limit - 1]?.place)).toString(
              'base64url',
            )
          : null,
    }),
  };
}

/** The keys of a query's `sort`, which is one of these names, after a `-` for descending. */
export function keysOf<Name extends string>(
  orders: Record<Name, SortKey[]>,
  sort: NoInfer<Name | `-${Name}`>,
): SortKey[] {
  const descending = sort.startsWith('-');
  return orders[sort.slice(Number(descending)) as Name].map(key => ({
    ...key,
    descending,
  }));
}

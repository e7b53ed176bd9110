import { eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { AgencyRules } from '../caller';

export type ListedTable = PgTable &
  Record<'id' | 'agencyId' | 'createdAt' | 'xid', AnyPgColumn> & {
    talentId?: AnyPgColumn;
  };

export interface Part {
  where: SQL;
  /** A query for a few ids that include all of this part's, which saves reading the table in order. */
  among?: SQL;
}

/**
 * How one kind of record is listed. A list is always scoped to the caller's
 * agency and, for talent, to their own rows if the table has an owner. Its SQL
 * may use the placeholders `agencyId` and, for talent, `talentId`.
 */
export interface ListSpec<Item> {
  table: ListedTable;
  json: SQL<Item>;
  /**
   * For records that many people read alike: everything besides the id that decides a row's
   * `json`. A page whose rows are the same in all of these is built once, and sent to them all.
   */
  versionedBy?: (AnyPgColumn | SQL)[];
  /** An instant to list by, earliest first. The default is the newest record first. */
  ascendingBy?: AnyPgColumn;
  /** Each applies when the query has a value of its name, which is its placeholder. */
  filters?: Record<string, SQL>;
  /** With these filters in force, the list is the union of these disjoint parts. Each uses its own index. */
  parts?: (filters: string[]) => Part[];
  /** Values for any further placeholders. */
  values?: (agency: AgencyRules) => Record<string, unknown>;
}

/** Filters that compare columns with the query's values of the same names. */
export function matching<Name extends string>(
  table: Record<NoInfer<Name>, AnyPgColumn>,
  ...names: Name[]
): Record<string, SQL> {
  return Object.fromEntries(
    names.map(name => [name, eq(table[name], sql.placeholder(name))]),
  );
}

import { and, eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { cursorOf } from './cursors';
import { changedSinceMark, LINEAGE, type Mark, SNAPSHOT } from './marks';
import type { ListSpec } from './spec';
import { tombstones } from './tables';

/** What makes one call's SQL differ from another's. */
export interface Variant {
  forTalent: boolean;
  filters: string[];
  since: boolean;
  after: boolean;
}

interface PageRow extends Mark {
  /** JSON records, joined by commas. */
  items: string;
  /** A JSON array. */
  removed: string;
  next: string | null;
}

export interface Statement {
  execute: (values: Record<string, unknown>) => Promise<PageRow[]>;
}

const LIMIT = sql`${sql.placeholder('limit')}::int`;

function scopeOf(
  table: { agencyId: AnyPgColumn; xid: AnyPgColumn; talentId?: AnyPgColumn },
  variant: Variant,
): SQL | undefined {
  return and(
    eq(table.agencyId, sql.placeholder('agencyId')),
    variant.forTalent && table.talentId
      ? eq(table.talentId, sql.placeholder('talentId'))
      : undefined,
    variant.since ? changedSinceMark(table.xid) : undefined,
  );
}

/** For each part, what a row in scope must meet to be listed. */
function conditionsOf(spec: ListSpec<unknown>, variant: Variant): SQL[] {
  const filters = variant.filters.map(name => sql`(${spec.filters?.[name]})`);
  return (spec.parts ?? [sql`true`]).map(part =>
    sql.join([sql`(${part})`, ...filters], sql` and `),
  );
}

function removedIds(spec: ListSpec<unknown>, variant: Variant): SQL {
  const { table } = spec;
  if (!variant.since || variant.after) {
    return sql`'[]'`;
  }
  return sql`to_json(array(
    select ${table.id} from ${table}
    where ${scopeOf(table, variant)}
      and (${sql.join(conditionsOf(spec, variant), sql` or `)}) is not true
    union
    select ${tombstones.recordId} from ${tombstones}
    where ${scopeOf(tombstones, variant)}
      and ${eq(tombstones.tableName, getTableName(table))}
      and not exists (select from ${table} where ${and(eq(table.id, tombstones.recordId), scopeOf(table, variant))})
  ))::text`;
}

/** One row more than a page, numbered, and named as the table so that `json` reads them. */
function numberedRows(spec: ListSpec<unknown>, variant: Variant): SQL {
  const { table, ascendingBy } = spec;
  const key = sql`${ascendingBy ?? table.createdAt}, ${table.id}`;
  const order = ascendingBy
    ? key
    : sql`${table.createdAt} desc, ${table.id} desc`;
  const after = sql`(${key}) ${sql.raw(ascendingBy ? '>' : '<')} (${sql.placeholder('afterInstant')}, ${sql.placeholder('afterId')})`;
  const firstRows = sql`order by ${order} limit ${LIMIT} + 1`;
  const parts = conditionsOf(spec, variant).map(
    condition => sql`(
      select * from ${table}
      where ${and(scopeOf(table, variant), condition, variant.after ? after : undefined)}
      ${firstRows})`,
  );
  return sql`(
    select *, row_number() over (order by ${order}) as place
    from (${sql.join(parts, sql` union all `)}) ${table}
    ${firstRows}) ${table}`;
}

let statementCount = 0;

/** One statement reads a page and its mark, so that both see the same snapshot. */
export function prepareStatement(
  db: Database,
  spec: ListSpec<unknown>,
  variant: Variant,
): Statement {
  const { table, json } = spec;
  const cursor = cursorOf(spec.ascendingBy ?? table.createdAt, table.id);
  return db
    .select({
      items: sql<string>`coalesce(string_agg(${json}::text, ',') filter (where place <= ${LIMIT}), '')`,
      next: sql<
        string | null
      >`case when count(*) > ${LIMIT} then max(${cursor}) filter (where place = ${LIMIT}) end`,
      removed: sql<string>`${removedIds(spec, variant)}`,
      lineage: LINEAGE,
      snapshot: SNAPSHOT,
    })
    .from(numberedRows(spec, variant))
    .prepare(`list_${getTableName(table)}_${++statementCount}`);
}

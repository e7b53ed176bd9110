import { and, eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { onRosterOf } from '../db/event-scope';
import { opaqueParam } from '../db/opaque-param';
import { afterCursor, cursorOf } from './cursors';
import { changedSinceMark, MARK_COLUMNS, type MarkedStatement } from './marks';
import type { ListedTable, ListSpec, Part } from './spec';
import { tombstones } from './tables';

/** What makes one call's SQL differ from another's. */
export interface Variant {
  forTalent: boolean;
  forEvents: boolean;
  filters: string[];
  since: boolean;
  after: boolean;
  withoutItems?: true;
}

export interface PageRow {
  /** JSON records, joined by commas. */
  items: string;
  /** A JSON array. */
  removed: string;
  next: string | null;
}

const LIMIT = opaqueParam('limit', 'int');

function scopeOf(
  table: { agencyId: AnyPgColumn; xid: AnyPgColumn; talentId?: AnyPgColumn },
  variant: Pick<Variant, 'forTalent' | 'forEvents' | 'since'>,
): SQL | undefined {
  return and(
    eq(table.agencyId, sql.placeholder('agencyId')),
    variant.forTalent && table.talentId
      ? eq(table.talentId, sql.placeholder('talentId'))
      : undefined,
    variant.forEvents
      ? onRosterOf(table, sql.placeholder('onlyEventIds'))
      : undefined,
    variant.since ? changedSinceMark(table.xid) : undefined,
  );
}

/** Each part, narrowed by the filters. */
function partsOf(spec: ListSpec<unknown>, variant: Variant): Part[] {
  const filters = variant.filters.map(name => sql`(${spec.filters?.[name]})`);
  const parts = spec.parts?.(variant.filters) ?? [{ where: sql`true` }];
  return parts.map(part => ({
    ...part,
    where: sql.join([sql`(${part.where})`, ...filters], sql` and `),
  }));
}

function isListed(spec: ListSpec<unknown>, variant: Variant): SQL {
  const conditions = partsOf(spec, variant).map(part => part.where);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Queries that together give the listed rows. */
function sourcesOf(spec: ListSpec<unknown>, variant: Variant): SQL[] {
  const { table } = spec;
  const scope = scopeOf(table, variant);
  const after = variant.after ? afterCursor(spec) : undefined;
  // `offset 0` has these few rows found first and sorted after. PostgreSQL
  // might otherwise look for them by reading the whole history in order.
  const few = (condition?: SQL): SQL =>
    sql`(select * from ${table} where ${condition} offset 0) ${table}`;
  if (variant.since || variant.forEvents) {
    return [
      sql`select * from ${few(scope)} where ${and(isListed(spec, variant), after)}`,
    ];
  }
  return partsOf(spec, variant).map(({ where, among }) => {
    const rows = among ? few(sql`${table.id} = any(array(${among}))`) : table;
    return sql`select * from ${rows} where ${and(scope, where, after)}`;
  });
}

function removedIds(spec: ListSpec<unknown>, variant: Variant): SQL {
  const { table } = spec;
  if (!variant.since || variant.after) {
    return sql`'[]'`;
  }
  return sql`to_json(array(
    select ${table.id} from ${table}
    where ${scopeOf(table, variant)}
      and ${isListed(spec, variant)} is not true
    union
    select ${tombstones.recordId} from ${tombstones}
    where ${scopeOf(tombstones, variant)}
      and ${eq(tombstones.tableName, getTableName(table))}
      and not exists (select from ${table} where ${and(eq(table.id, tombstones.recordId), scopeOf(table, variant))})
  ))::text`;
}

/** The names of those tables in which something that a person may see has changed since the mark. */
export function changedTables(tables: ListedTable[]): SQL<string[]> {
  const variant = { forTalent: true, forEvents: false, since: true };
  // Counted, since for `exists` PostgreSQL would read the table, expecting an early match.
  const written = tables.map(
    table => sql`select ${sql`${getTableName(table)}`.inlineParams()}
      from ${table} where ${scopeOf(table, variant)} having count(*) > 0`,
  );
  const deleted = sql`select ${tombstones.tableName} from ${tombstones} where ${scopeOf(tombstones, variant)}`;
  return sql`array(${sql.join([deleted, ...written], sql` union all `)})`;
}

/** One row more than a page, numbered, and named as the table so that `json` reads them. */
function numberedRows(spec: ListSpec<unknown>, variant: Variant): SQL {
  const { table, ascendingBy } = spec;
  const order = ascendingBy
    ? sql`${ascendingBy}, ${table.id}`
    : sql`${table.createdAt} desc, ${table.id} desc`;
  const firstRows = sql`order by ${order} limit ${LIMIT} + 1`;
  const parts = sourcesOf(spec, variant).map(
    rows => sql`(${rows} ${firstRows})`,
  );
  return sql`(
    select *, row_number() over (order by ${order}) as place
    from (${sql.join(parts, sql` union all `)}) ${table}
    ${firstRows}) ${table}`;
}

/** Aggregates of `numberedRows`. */
function pageColumns({ table, json, ascendingBy }: ListSpec<unknown>): {
  items: SQL<string>;
  next: SQL<string | null>;
} {
  const cursor = cursorOf(ascendingBy ?? table.createdAt, table.id);
  return {
    items: sql`coalesce(string_agg(${json}::text, ',') filter (where place <= ${LIMIT}), '')`,
    next: sql`case when count(*) > ${LIMIT} then max(${cursor}) filter (where place = ${LIMIT}) end`,
  };
}

/** A person's first page as one column, so that a statement can read many lists. */
export function firstPageColumn(spec: ListSpec<unknown>): SQL<PageRow> {
  const { items, next } = pageColumns(spec);
  const rows = numberedRows(spec, {
    forTalent: true,
    forEvents: false,
    filters: [],
    since: false,
    after: false,
  });
  return sql`(select concat(${next}, ' ', ${items}) from ${rows})`.mapWith(
    (text: string): PageRow => {
      const gap = text.indexOf(' ');
      return {
        items: text.slice(gap + 1),
        removed: '[]',
        next: text.slice(0, gap) || null,
      };
    },
  );
}

export interface VersionedPageRow extends PageRow {
  /** Pages with the same version have the same items. Null for an empty page, and without `versionedBy`. */
  version: string | null;
}

function versionOf({
  table,
  versionedBy,
}: ListSpec<unknown>): SQL<string | null> {
  return versionedBy
    ? sql`encode(sha256(
        string_agg(record_send(row${[table.id, ...versionedBy]}), '') filter (where place <= ${LIMIT})
      ), 'base64')`
    : sql`null`;
}

let statementCount = 0;

/** One statement reads a page and its mark, so that both see the same snapshot. */
export function prepareStatement(
  db: Database,
  spec: ListSpec<unknown>,
  variant: Variant,
): MarkedStatement<VersionedPageRow> {
  const { items, next } = pageColumns(spec);
  return db
    .select({
      items: variant.withoutItems ? sql<string>`''` : items,
      next,
      version: versionOf(spec),
      removed: sql<string>`${removedIds(spec, variant)}`,
      ...MARK_COLUMNS,
    })
    .from(numberedRows(spec, variant))
    .prepare(`list_${getTableName(spec.table)}_${++statementCount}`);
}

import { and, eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/db/database';
import { onRosterOf } from '../../platform/db/event-scope';
import {
  changedSinceMark,
  MARK_COLUMNS,
  type MarkedStatement,
} from '../../platform/lists/marks';
import type { ListedTable } from '../../platform/lists/spec';
import { tombstones } from '../../platform/lists/tables';
import { agencies } from '../agencies/tables';
import { staff } from '../staff/tables';
import { SOURCES } from './sources';

type StampedTable = PgTable & Record<'agencyId' | 'xid', AnyPgColumn>;

/**
 * The agency's rows that were written since the mark. The order makes PostgreSQL read the index
 * by change, where it might otherwise scan the table in the hope of an early match.
 */
function writtenRows(table: StampedTable, condition?: SQL): SQL {
  const written = and(
    eq(table.agencyId, sql.placeholder('agencyId')),
    condition,
    changedSinceMark(table.xid),
  );
  return sql`(select * from ${table} where ${written} order by ${table.xid} desc offset 0) ${table}`;
}

function anyOf(rows: SQL, condition = sql`true`): SQL {
  return sql`exists (select from ${rows} where ${condition})`;
}

const HAS_CHANGED = {
  agency: (table: ListedTable) =>
    sql`${anyOf(writtenRows(table))} or ${anyOf(writtenRows(tombstones, eq(tombstones.tableName, getTableName(table))))}`,
  roster: (table: ListedTable) =>
    anyOf(writtenRows(table), onRosterOf(table, sql.placeholder('eventIds'))),
};

const ACCOUNT_CHANGED = sql`(${changedSinceMark(agencies.xid)}) or ${anyOf(writtenRows(staff, eq(staff.id, sql.placeholder('staffId'))))}`;

/** One statement, so that the kinds and the next mark see the same snapshot. It stops at each table's first changed row. */
export function prepareChanges(
  db: Database,
  reach: keyof typeof HAS_CHANGED,
): MarkedStatement<{ changed: string[] }> {
  const tests = [
    ['account', ACCOUNT_CHANGED] as const,
    ...Object.entries(SOURCES).map(
      ([kind, [table]]) => [kind, HAS_CHANGED[reach](table)] as const,
    ),
  ].map(
    ([kind, hasChanged]) => sql`case when ${hasChanged} then ${kind}::text end`,
  );
  return db
    .select({
      changed: sql<string[]>`array[${sql.join(tests, sql`, `)}]`,
      ...MARK_COLUMNS,
    })
    .from(agencies)
    .where(eq(agencies.id, sql.placeholder('agencyId')))
    .prepare(`changes_in_${reach}`);
}

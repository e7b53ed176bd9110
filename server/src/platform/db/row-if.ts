import { getTableColumns, is, type Placeholder, SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** The `select` of an `insert().select()`, which must give every column. Those not given take their defaults. */
export function selectRow(
  table: PgTable,
  given: Record<string, SQL | Placeholder>,
): SQL {
  const cells = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([name, column]) => {
      const value = given[name] ?? column.default ?? sql`null`;
      return is(value, SQL) ? value : sql.param(value, column);
    });
  return sql`select ${sql.join(cells, sql`, `)}`;
}

/** One row while `condition` holds, else none. The named columns take placeholders. */
export function rowIf<Table extends PgTable>(
  table: Table,
  names: readonly (keyof Table['$inferInsert'] & string)[],
  condition: SQL,
): SQL {
  const given = names.map(name => [name, sql.placeholder(name)]);
  return sql`${selectRow(table, Object.fromEntries(given))} where ${condition}`;
}

import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * For a prepared `insert().select()`: one row while `condition` holds, else
 * none. The named columns take placeholders, and the others their defaults.
 */
export function rowIf<Table extends PgTable>(
  table: Table,
  names: readonly (keyof Table['$inferInsert'])[],
  condition: SQL,
): SQL {
  const cells = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([name, column]) => {
      const value = names.some(given => given === name)
        ? sql.placeholder(name)
        : (column.default ?? sql`null`);
      return is(value, SQL) ? value : sql.param(value, column);
    });
  return sql`select ${sql.join(cells, sql`, `)} where ${condition}`;
}

import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

// Writes whose rows travel as one parameter, since Drizzle takes seconds to
// build thousands. A field that some rows have is null in the others.

function asRecordSet(
  table: PgTable,
  rows: readonly Record<string, unknown>[],
): { names: string[]; recordSet: SQL } {
  const fields = [...new Set(rows.flatMap(row => Object.keys(row)))];
  const columns = fields.map(field => [field, toSnakeCase(field)] as const);
  const records = rows.map(row =>
    Object.fromEntries(columns.map(([field, name]) => [name, row[field]])),
  );
  return {
    names: columns.map(([, name]) => name),
    recordSet: sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)})`,
  };
}

export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const { names, recordSet } = asRecordSet(table, rows);
  const columns = sql.join(names.map(sql.identifier), sql`, `);
  return sql`insert into ${table} (${columns}) select ${columns} from ${recordSet}`;
}

/** Gives each row, found by its `id`, values of its own. It needs at least one row. */
export function updateRows<Table extends PgTable & { id: AnyPgColumn }>(
  table: Table,
  rows: readonly (Partial<Table['$inferInsert']> & { id: string })[],
): SQL {
  const { names, recordSet } = asRecordSet(table, rows);
  const assignments = names
    .filter(name => name !== 'id')
    .map(sql.identifier)
    .map(column => sql`${column} = given.${column}`);
  return sql`update ${table} set ${sql.join(assignments, sql`, `)}
    from ${recordSet} given where ${table.id} = given.id`;
}

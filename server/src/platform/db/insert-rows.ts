import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * An insert whose rows travel as one parameter, since Drizzle takes seconds to
 * build thousands. A field that some rows have is null in the others.
 */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const fields = [...new Set(rows.flatMap(row => Object.keys(row)))];
  const columns = fields.map(field => [field, toSnakeCase(field)] as const);
  const names = sql.join(
    columns.map(([, name]) => sql.identifier(name)),
    sql`, `,
  );
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(([field, name]) => [name, row[field]])),
  );
  return sql`insert into ${table} (${names}) select ${names}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

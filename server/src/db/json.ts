import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type * as z from 'zod';

function onTheWire(column: PgColumn): SQL {
  const type = column.getSQLType();
  if (type.startsWith('timestamp')) {
    return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type.startsWith('numeric') ? sql`${column}::text` : sql`${column}`;
}

/**
 * A row as the contract's record, built by PostgreSQL so that a list passes
 * through Node as text. Each field is `derived`, or the column of its name.
 */
export function jsonOf<Schema extends z.ZodObject>(
  table: PgTable,
  schema: Schema,
  derived: Partial<Record<keyof Schema['shape'], SQL>> = {},
): SQL<z.output<Schema>> {
  const columns = getTableColumns(table);
  const fields = Object.keys(schema.shape).map(name => {
    const column = columns[name];
    const value = derived[name] ?? (column && onTheWire(column));
    if (!value) {
      throw new Error(`Nothing supplies the field ${name}`);
    }
    return sql`${value} as ${sql.identifier(name)}`;
  });
  return sql`(select row_to_json(wire.*) from (select ${sql.join(fields, sql`, `)}) wire)`;
}

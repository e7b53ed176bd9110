import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { toJson, type WithJsonText } from '../http/json-text';

// Writes whose rows travel as one parameter a column, since Drizzle takes seconds
// to build thousands. A field that some rows have is null in the others.

/** The value itself if every row has the same, and otherwise a set with one for each row. */
function cellsOf(column: AnyPgColumn, values: readonly unknown[]): SQL {
  const type = sql.raw(column.getSQLType());
  const isJson = column.dataType === 'json';
  const write = isJson ? toJson : column.mapToDriverValue.bind(column);
  const toDriver = (value: unknown): unknown =>
    value === null ? null : write(value);
  const [first] = values;
  if (values.every(value => value === first)) {
    return sql`${sql.param(toDriver(first))}::${type}`;
  }
  if (!isJson) {
    return sql`unnest(${sql.param(values.map(toDriver))}::text[])::${type}`;
  }
  // In an array of texts, each of JSON's quotes would have to be escaped and read back. JSON has no bare control character.
  const joined = values.map(toJson).join('\x1e');
  return sql`string_to_table(${joined}, chr(30), 'null')::${type}`;
}

function asRecordSet(
  table: PgTable,
  rows: readonly Record<string, unknown>[],
): { names: string[]; recordSet: SQL } {
  const given = Object.entries(getTableColumns(table)).filter(([field]) =>
    rows.some(row => field in row),
  );
  const columns = given.map(([field, column]) => {
    const values = rows.map(({ [field]: value = null }) => value);
    return sql`${cellsOf(column, values)} as ${sql.identifier(toSnakeCase(field))}`;
  });
  return {
    names: given.map(([field]) => toSnakeCase(field)),
    recordSet: sql`(select generate_series(1, ${rows.length}::int), ${sql.join(columns, sql`, `)}) given`,
  };
}

/** A JSON column's value may be given as its text. */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly WithJsonText<Table['$inferInsert']>[],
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
    from ${recordSet} where ${table.id} = given.id`;
}

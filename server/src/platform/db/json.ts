import { type GetColumnData, getTableColumns, is, SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import { rendered } from './rendered';

// PostgreSQL builds JSON for the server, so that a list passes through Node as
// text. These helpers work out each value's type from the columns that it reads.

type Source = PgColumn | SQL;

type ValueOf<From extends Source> = From extends PgColumn
  ? GetColumnData<From>
  : From extends SQL<infer Value>
    ? Value
    : never;

export function jsonValue(source: Source): SQL {
  if (is(source, SQL)) {
    return source;
  }
  const type = source.getSQLType();
  if (type.startsWith('timestamp')) {
    return sql`to_char(${source} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type.startsWith('numeric') ? sql`${source}::text` : sql`${source}`;
}

export function constant<const Text extends string>(text: Text): SQL<Text> {
  return sql<Text>`${text}`.inlineParams();
}

export function jsonObject<Fields extends Record<string, Source>>(
  fields: Fields,
): SQL<{ [Name in keyof Fields]: ValueOf<Fields[Name]> }> {
  const members = Object.entries(fields).map(
    ([name, source]) => sql`${jsonValue(source)} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(wire.*) from (select ${sql.join(members, sql`, `)}) wire)`;
}

/** `rows` is the rest of the query, starting at `from`. */
export function jsonArray<Item extends Source>(
  item: Item,
  rows: SQL,
): SQL<ValueOf<Item>[]> {
  return sql`to_json(array(select ${jsonValue(item)} ${rows}))`;
}

/** The record's fields for which the row has no column of the same name and type. */
type Unstored<Item, Row> = {
  [Name in keyof Item]-?: Name extends keyof Row
    ? Row[Name] extends Item[Name]
      ? never
      : Name
    : Name;
}[keyof Item];

type Derived<Item> = Partial<Record<keyof Item, SQL>>;

/** Becomes a type error that names each field with neither a column nor a derived value. */
type Complete<Missing> = [Missing] extends [never]
  ? unknown
  : { fieldsWithNoColumn: Missing };

/** A row as the contract's record. Each field is `derived`, or the column of its name. */
export function jsonOf<
  Table extends PgTable,
  Schema extends z.ZodObject,
  Given extends Derived<z.output<Schema>> = object,
>(
  table: Table,
  schema: Schema &
    Complete<
      Exclude<Unstored<z.output<Schema>, Table['$inferSelect']>, keyof Given>
    >,
  derived?: Given,
): SQL<z.output<Schema>> {
  const sources: Record<string, Source> = {
    ...getTableColumns(table),
    ...derived,
  };
  const fields = Object.keys(schema.shape).map(name => [name, sources[name]]);
  return rendered(sql`${jsonObject(Object.fromEntries(fields))}`);
}

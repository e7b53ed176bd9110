import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Drizzle takes milliseconds to write out a large part of a query, each time that it is used.
 * This does so on its first use only. A part that has parameters is left as it is.
 */
export function rendered<Value>(part: SQL<Value>): SQL<Value> {
  let kept: SQL | undefined;
  function render(): SQL {
    const { sql: text, params } = dialect.sqlToQuery(part);
    return params.length === 0 ? sql.raw(text) : part;
  }
  return sql`${{
    getSQL: () => (kept ??= render()),
    shouldOmitSQLParens: () => true,
  }}`;
}

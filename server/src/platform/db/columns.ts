import { toIso } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, uuid } from 'drizzle-orm/pg-core';

/** An ISO 8601 string in the code, as on the wire. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIso,
});

/** Money or hours, as a string with two decimals. */
export const decimal = customType<{ data: string }>({
  dataType: () => 'numeric(15, 2)',
});

export const transactionId = customType<{ data: string }>({
  dataType: () => 'xid8',
});

export const CURRENT_TRANSACTION = sql`pg_current_xact_id()`;
export const NOW = sql`now()`;

/** What every listed table has. The `stamp` trigger renews the last two on each update. */
export const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull().default(NOW),
  updatedAt: instant().notNull().default(NOW),
  xid: transactionId().notNull().default(CURRENT_TRANSACTION),
};

/** For a check constraint, which cannot take parameters. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

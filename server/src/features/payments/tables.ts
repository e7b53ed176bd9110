import {
  PAYMENT_STATUSES,
  type PaymentLine,
  type TimesheetLine,
} from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  date,
  index,
  json,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const payments = pgTable(
  'payments',
  {
    ...ownedColumns,
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    gross: decimal().notNull(),
    currency: text().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull().default('pending'),
    payDate: date(),
    paidAt: instant(),
    /** They are written once and read whole, so they are kept as the text that is sent. */
    lines: json().$type<PaymentLine[]>().notNull(),
    /** Those that its lines name. */
    shiftIds: uuid().array().notNull(),
    /** For each line in order, the wages that it stands for. Null unless the payment was written by hand. */
    covers: jsonb().$type<(TimesheetLine[] | null)[]>(),
  },
  table => [
    ...ownedConstraints('payments', table),
    // In the list's order, so that other periods are skipped without being read.
    index('payments_by_period').on(
      table.agencyId,
      table.createdAt,
      table.id,
      table.periodEnd,
    ),
    // With all that a period's totals need, so that no row is read for them.
    index('payments_period_totals').on(
      table.agencyId,
      table.periodEnd,
      table.periodStart,
      table.currency,
      table.status,
      table.gross,
    ),
    index('payments_by_shift')
      .using('gin', table.shiftIds)
      .with({ fastupdate: false }),
    check('payments_period', sql`${table.periodEnd} >= ${table.periodStart}`),
    check('payments_status', isOneOf(table.status, PAYMENT_STATUSES)),
  ],
);

export function isOnAnyPayment(shiftId: AnyPgColumn): SQL {
  // Counted, since for `exists` PostgreSQL would read the table, expecting an early match.
  return sql`(select count(*) > 0 from ${payments} where ${payments.shiftIds} @> array[${shiftId}])`;
}

import {
  PAY_ELEMENTS,
  PAYMENT_STATUSES,
  type TimesheetLine,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { expenses } from '../expenses/tables';
import { shifts } from '../shifts/tables';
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
    check('payments_period', sql`${table.periodEnd} >= ${table.periodStart}`),
    check('payments_status', isOneOf(table.status, PAYMENT_STATUSES)),
  ],
);

export const paymentLines = pgTable(
  'payment_lines',
  {
    paymentId: uuid()
      .notNull()
      .references(() => payments.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    shiftId: uuid().references(() => shifts.id),
    expenseId: uuid().references(() => expenses.id, { onDelete: 'set null' }),
    description: text().notNull(),
    amount: decimal().notNull(),
    hours: decimal(),
    hoursThen: decimal(),
    covers: jsonb().$type<TimesheetLine[]>(),
    element: text({ enum: PAY_ELEMENTS }),
    name: text(),
    rate: text(),
    correction: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.paymentId, table.position] }),
    index('payment_lines_by_shift').on(table.shiftId, table.paymentId),
    uniqueIndex('payment_lines_expense_once')
      .on(table.expenseId)
      .where(sql`${table.expenseId} is not null`),
  ],
);

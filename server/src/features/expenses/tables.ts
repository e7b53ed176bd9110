import { EXPENSE_CATEGORIES, EXPENSE_STATUSES } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant, isOneOf } from '../../platform/db/columns';
import { mediaReference } from '../media/tables';
import { payments } from '../payments/tables';
import { shiftReference } from '../shifts/tables';
import { ownedConstraints, reviewedColumns } from '../talent/ownership';

export const expenses = pgTable(
  'expenses',
  {
    ...reviewedColumns,
    shiftId: uuid(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    amount: decimal().notNull(),
    currency: text().notNull(),
    date: date().notNull(),
    note: text().notNull(),
    receiptKey: text(),
    distance: decimal(),
    editedAt: instant(),
    similarToId: uuid(),
    replacesId: uuid(),
    paymentId: uuid().references(() => payments.id, { onDelete: 'set null' }),
    status: text({ enum: EXPENSE_STATUSES }).notNull().default('submitted'),
  },
  table => [
    ...ownedConstraints('expenses', table),
    index('expenses_by_day').on(table.agencyId, table.date),
    index('expenses_by_shift').on(table.shiftId),
    index('expenses_by_payment')
      .on(table.paymentId)
      .where(sql`${table.paymentId} is not null`),
    uniqueIndex('expenses_one_copy')
      .on(table.replacesId)
      .where(sql`${table.replacesId} is not null`),
    shiftReference('expenses', table),
    mediaReference('expenses', table.talentId, table.receiptKey),
    check('expenses_amount', sql`${table.amount} between 0.01 and 10000`),
    check('expenses_status', isOneOf(table.status, EXPENSE_STATUSES)),
  ],
);

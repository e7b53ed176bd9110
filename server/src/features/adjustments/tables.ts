import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal } from '../../platform/db/columns';
import { payments } from '../payments/tables';
import { shiftReference } from '../shifts/tables';
import { ownedColumns, ownedConstraints } from '../talent/ownership';

export const adjustments = pgTable(
  'adjustments',
  {
    ...ownedColumns,
    date: date().notNull(),
    description: text().notNull(),
    amount: decimal().notNull(),
    shiftId: uuid(),
    paymentId: uuid().references(() => payments.id, { onDelete: 'set null' }),
  },
  table => [
    ...ownedConstraints('adjustments', table),
    shiftReference('adjustments', table),
    index('adjustments_by_shift').on(table.shiftId, table.talentId),
    index('adjustments_by_payment').on(table.paymentId),
  ],
);

import { PAID_FROM, type PayRules } from '@callmark/contract';
import { date, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { decimal } from '../../platform/db/columns';
import { agencyListIndexes } from '../../platform/lists/indexes';
import { agencyRecordColumns } from '../agencies/tables';

export const payRules = pgTable(
  'pay_rules',
  {
    ...agencyRecordColumns,
    effectiveFrom: date().notNull(),
    paidFrom: text({ enum: PAID_FROM }).notNull(),
    minimumHours: decimal(),
    premiums: jsonb().$type<PayRules['premiums']>().notNull(),
    overtime: jsonb().$type<PayRules['overtime']>(),
    cancellation: jsonb().$type<PayRules['cancellation']>(),
    holidayPayPercent: decimal(),
    mileage: jsonb().$type<PayRules['mileage']>(),
  },
  table => [
    ...agencyListIndexes('pay_rules', table),
    unique('pay_rules_one_a_day').on(table.agencyId, table.effectiveFrom),
  ],
);

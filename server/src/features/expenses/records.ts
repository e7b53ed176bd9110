import { type Expense, expenseSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { expenses } from './tables';

export const expenseJson = jsonOf(expenses, expenseSchema, {
  receiptKey: sql`coalesce(${expenses.receiptKey}, '')`,
});

export const expenseList: ListSpec<Expense> = {
  table: expenses,
  json: expenseJson,
  filters: matching(expenses, 'status', 'shiftId', 'talentId'),
};

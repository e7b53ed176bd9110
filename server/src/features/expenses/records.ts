import { type Expense, expenseSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { expenses } from './tables';

export const expenseJson = jsonOf(expenses, expenseSchema);

export const expenseList: ListSpec<Expense> = {
  table: expenses,
  json: expenseJson,
  filters: matching(expenses, 'status', 'shiftId', 'talentId'),
};

import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { createExpense, deleteExpense, editExpense } from './expenses';
import { expenseList } from './records';

export function expenseRoutes(route: Route, context: Context): void {
  const { db } = context;
  const list = createList(db, expenseList);
  route(endpoints.listExpenses, list);
  route(agencyEndpoints.listExpenses, list);
  route(endpoints.createExpense, ({ caller, body }) =>
    createExpense(context, caller, body),
  );
  route(endpoints.editExpense, ({ caller, params, body }) =>
    editExpense(context, caller, params.id, body),
  );
  route(endpoints.deleteExpense, ({ caller, params }) =>
    deleteExpense(db, caller, params.id),
  );
}

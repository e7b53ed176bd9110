import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../context';
import type { Route } from '../http/route';
import { createList } from '../lists/list';
import { createClaim, deleteClaim, editClaim } from './claims';
import { expenseList } from './records';

export function expenseRoutes(route: Route, { db }: Context): void {
  const list = createList(db, expenseList);
  route(endpoints.listExpenses, list);
  route(agencyEndpoints.listExpenses, list);
  route(endpoints.createExpense, ({ caller, body }) =>
    createClaim(db, caller, body),
  );
  route(endpoints.editExpense, ({ caller, params, body }) =>
    editClaim(db, caller, params.id, body),
  );
  route(endpoints.deleteExpense, ({ caller, params }) =>
    deleteClaim(db, caller, params.id),
  );
}

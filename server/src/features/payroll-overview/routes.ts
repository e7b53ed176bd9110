import { agencyEndpoints as api } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { scopedRow } from '../../platform/db/scope';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { readRecord } from '../../platform/lists/records';
import { expenseJson } from '../expenses/records';
import { expenses } from '../expenses/tables';
import { deletePayments, markPaid } from '../payments/pending';
import { readCosts } from './costs';
import { browsePayments, readPaymentDetail } from './payments';
import { browsePayPeriods, withPendingOf } from './periods';
import { previewPay, previewPersonsPay } from './preview';
import { namedAdjustmentList, namedExpenseList } from './records';

export function payrollOverviewRoutes(route: Route, { db }: Context): void {
  route(api.previewPay, ({ caller, query }) => previewPay(db, caller, query));
  route(api.previewPersonsPay, ({ caller, params, query }) =>
    previewPersonsPay(db, caller, params.id, query),
  );

  route(api.browsePayPeriods, ({ caller, query }) =>
    browsePayPeriods(db, caller, query),
  );
  route(api.markPeriodPaid, ({ caller, body }) =>
    withPendingOf(db, caller, body, markPaid),
  );
  route(api.deletePendingOfPeriod, ({ caller, body }) =>
    withPendingOf(db, caller, body, deletePayments),
  );
  route(api.browsePayments, ({ caller, query }) =>
    browsePayments(db, caller, query),
  );
  route(api.getPaymentDetail, ({ caller, params }) =>
    readPaymentDetail(db, caller, params.id),
  );

  route(api.browseAdjustments, createList(db, namedAdjustmentList));
  route(api.browseExpenses, createList(db, namedExpenseList));
  route(api.getExpenseDetail, async ({ caller, params }) => {
    const expense = await readRecord(db, namedExpenseList, caller, params.id);
    const [similar] = expense.similarToId
      ? await db
          .select({ record: expenseJson })
          .from(expenses)
          .where(scopedRow(expenses, caller, expense.similarToId))
      : [];
    return { expense, similar: similar?.record ?? null };
  });

  route(api.getCosts, async ({ caller, query }) => ({
    rows: await readCosts(db, caller, query),
  }));
}

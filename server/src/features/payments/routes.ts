import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { bulkResult, onlyItem } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { readRecord } from '../../platform/lists/records';
import { recordPayment } from './manual-payment';
import { runPay } from './pay-run';
import { deletePayments, markPaid } from './pending';
import { paymentList } from './records';

export function paymentRoutes(route: Route, { db }: Context): void {
  const list = createList(db, paymentList);
  route(endpoints.listPayments, list);
  route(endpoints.getPayment, ({ caller, params }) =>
    readRecord(db, paymentList, caller, params.id),
  );

  route(agencyEndpoints.listPayments, list);
  route(agencyEndpoints.getPayment, ({ caller, params }) =>
    readRecord(db, paymentList, caller, params.id),
  );
  route(agencyEndpoints.createPayment, ({ caller, body }) =>
    recordPayment(db, caller, body),
  );
  route(agencyEndpoints.runPay, ({ caller, body }) => runPay(db, caller, body));
  route(agencyEndpoints.markPaid, async ({ caller, params }) =>
    onlyItem(await markPaid(db, caller, [params.id])),
  );
  route(agencyEndpoints.markManyPaid, async ({ caller, request, body }) =>
    bulkResult(request, await markPaid(db, caller, body.ids)),
  );
  route(agencyEndpoints.deletePayment, ({ caller, params }) =>
    deletePayments(db, caller, [params.id]),
  );
}

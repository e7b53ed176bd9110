import { agencyEndpoints, endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { notePosition } from '../../platform/history/position-file';
import { bulkResult, onlyItem } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { readRecord } from '../../platform/lists/records';
import { refuseIf } from '../../platform/refusal';
import { isPayStopped } from '../restores/restores';
import { recordPayment } from './manual-payment';
import { recordPaidPeriod } from './paid-period';
import { runPay } from './pay-run';
import { deletePayments, markPaid } from './pending';
import { paymentList } from './records';

export function paymentRoutes(route: Route, context: Context): void {
  const { db } = context;

  /** A restore that loses these payments is then noticed, however soon it comes. */
  async function noted<Made>(payments: Promise<Made>): Promise<Made> {
    const made = await payments;
    await notePosition(context);
    return made;
  }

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
    noted(recordPayment(db, caller, body)),
  );
  route(agencyEndpoints.runPay, async ({ caller, body }) => {
    if (body.dryRun) {
      return runPay(db, caller, body);
    }
    const stopped = await isPayStopped(context, caller);
    refuseIf(stopped ? 'restore_unconfirmed' : null);
    return noted(runPay(db, caller, body));
  });
  route(agencyEndpoints.recordPaidPeriod, ({ caller, body }) => {
    const run = recordPaidPeriod(db, caller, body);
    return body.dryRun ? run : noted(run);
  });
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

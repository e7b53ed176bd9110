import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { sendStream } from '../../platform/http/send-stream';
import { createList } from '../../platform/lists/list';
import { paymentList } from '../payments/records';
import { payrollCsv } from './payments-csv';

export function payrollFileRoutes(route: Route, { db }: Context): void {
  const list = createList(db, paymentList);
  route(agencyEndpoints.exportPayments, call =>
    sendStream(
      payrollCsv(db, list, call),
      call.response.attachment('payments.csv'),
    ),
  );
}

import {
  type agencyEndpoints,
  dayOf,
  type NamedPayment,
  type PaymentDetail,
  type QueryOf,
  type SortedPage,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { keysOf, sortedBy, type SortKey } from '../../platform/lists/sorted';
import { paymentList } from '../payments/records';
import { payments } from '../payments/tables';
import { readLines } from '../payroll-files/lines';
import { isWanted } from '../payroll-files/payees';
import { talent } from '../talent/tables';
import { BY_NAME } from '../timesheet-overview/records';
import { NAMED_PAYMENT } from './records';

const ORDERS = {
  period: [{ by: payments.periodEnd, type: 'date' }],
  name: [BY_NAME],
  gross: [{ by: payments.gross, type: 'numeric' }],
} satisfies Record<string, SortKey[]>;

export async function browsePayments(
  db: Database,
  caller: AgencyCaller,
  query: QueryOf<typeof agencyEndpoints.browsePayments>,
): Promise<SortedPage<NamedPayment>> {
  const { place, after, order, limit, pageOf } = sortedBy(
    [...keysOf(ORDERS, query.sort), BY_NAME, { by: payments.id, type: 'uuid' }],
    query,
  );
  const { periodEnd } = query;
  return pageOf(
    await db
      .select({ record: NAMED_PAYMENT.json, place })
      .from(payments)
      .innerJoin(talent, eq(talent.id, payments.talentId))
      .where(
        and(
          isWanted(caller, { ...query, from: periodEnd, to: periodEnd }),
          after,
        ),
      )
      .orderBy(...order)
      .limit(limit),
  );
}

export async function readPaymentDetail(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<PaymentDetail> {
  const payment = await readRecord(db, NAMED_PAYMENT, caller, id);
  const stored = await readRecord(db, paymentList, caller, id);
  const lines = (await readLines(db, stored)).map(line => {
    const { hours, rate, amount, correction, shiftId, expense } = line;
    const worked = shiftId ? line.shift : null;
    return {
      kind: line.element,
      name: line.name ?? line.description,
      hours,
      rate,
      amount,
      correction,
      shiftId,
      shiftTitle: worked?.title ?? null,
      category: expense?.category ?? null,
      date:
        expense?.date ??
        (worked && dayOf(worked.callTime, caller.agency.timezone)),
    };
  });
  return { ...payment, lines };
}

import type { Payment } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import type { BulkOutcome } from '../../platform/http/bulk';
import { lockRecord, readRecord } from '../../platform/lists/records';
import { Refusal } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { expenses } from '../expenses/tables';
import { type Notice, notify } from '../notifications/notify';
import { lockPerson } from '../talent/lock';
import { refreshTimesheets } from '../timesheets/refresh';
import { lockPayroll, placementsOn } from './add-payments';
import { paymentJson, paymentList } from './records';
import { payments } from './tables';

const PAID = { status: 'paid' } as const;

function noticeOf(payment: Payment): Notice {
  const { id, talentId, gross, currency, periodStart, periodEnd } = payment;
  return {
    recordId: id,
    talentId,
    shiftId: null,
    details: {
      kind: 'payment_paid',
      amount: gross,
      currency,
      periodStart,
      periodEnd,
    },
  };
}

/** Marking one again changes nothing and tells nobody. */
export function markPaid(
  db: Database,
  caller: AgencyCaller,
  ids: readonly string[],
): Promise<BulkOutcome<Payment>> {
  const named = and(isAnyId(payments.id, ids), inScope(payments, caller));
  return db.transaction(async tx => {
    const locked = await tx
      .select({ id: payments.id })
      .from(payments)
      .where(and(named, eq(payments.status, 'pending')))
      .orderBy(payments.id)
      .for('no key update');
    const pendingIds = locked.map(({ id }) => id);
    await tx
      .update(payments)
      .set({ ...PAID, paidAt: NOW })
      .where(isAnyId(payments.id, pendingIds));
    const rows = await tx
      .select({ record: paymentJson })
      .from(payments)
      .where(named);
    const byId = new Map(rows.map(({ record }) => [record.id, record]));

    const paid = pendingIds.flatMap(id => byId.get(id) ?? []);
    const expenseIds = paid.flatMap(({ lines }) =>
      lines.flatMap(line => line.expenseId ?? []),
    );
    await tx.update(expenses).set(PAID).where(isAnyId(expenses.id, expenseIds));
    await notify(tx, caller.agency, paid.map(noticeOf));
    await audit(
      tx,
      caller,
      paid.map(({ id, talentId }) => ({
        action: 'payment.paid',
        recordId: id,
        talentId,
        before: { status: 'pending' },
        after: PAID,
      })),
    );
    return {
      items: ids.flatMap(id => byId.get(id) ?? []),
      skipped: ids
        .filter(id => !byId.has(id))
        .map(id => ({ id, cause: 'not_found' })),
    };
  });
}

/** What it held is then on no payment, for the next run to find. */
export function deletePayment(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    await lockPayroll(tx, caller.agency);
    const { talentId } = await readRecord(tx, paymentList, caller, id);
    await lockPerson(tx, talentId);
    const payment = await lockRecord(tx, paymentList, caller, id);
    if (payment.status === 'paid') {
      throw new Refusal('payment_paid');
    }
    await tx.delete(payments).where(eq(payments.id, id));
    await refreshTimesheets(tx, caller.agency, placementsOn(payment));
    await audit(tx, caller, [
      {
        action: 'payment.deleted',
        recordId: id,
        talentId,
        before: payment,
        after: { status: null, gross: null },
      },
    ]);
  });
}

import type { Payment } from '@callmark/contract';
import { eq, inArray } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { found, Refusal } from '../../platform/refusal';
import { signal } from '../../platform/signals/signal';
import { audit } from '../audit/audit';
import { expenses } from '../expenses/tables';
import { notify } from '../notifications/notify';
import { lockPayroll } from './add-payments';
import { paymentJson, paymentList } from './records';
import { payments } from './tables';

/** Marking it again changes nothing and tells nobody. */
export function markPaid(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<Payment> {
  return db.transaction(async tx => {
    const payment = await lockRecord(tx, paymentList, caller, id);
    if (payment.status === 'paid') {
      return payment;
    }
    const paid = { status: 'paid' } as const;
    const rows = await tx
      .update(payments)
      .set({ ...paid, paidAt: NOW })
      .where(eq(payments.id, id))
      .returning({ record: paymentJson });
    const expenseIds = payment.lines.flatMap(line => line.expenseId ?? []);
    await tx.update(expenses).set(paid).where(inArray(expenses.id, expenseIds));

    const {
      talentId,
      gross: amount,
      currency,
      periodStart,
      periodEnd,
    } = payment;
    const subject = { recordId: id, talentId, shiftId: null };
    await notify(tx, caller.agency, [
      {
        ...subject,
        details: {
          kind: 'payment_paid',
          amount,
          currency,
          periodStart,
          periodEnd,
        },
      },
    ]);
    await audit(tx, caller, [
      { ...subject, action: 'payment.paid', before: payment, after: paid },
    ]);
    return found(rows).record;
  });
}

/** Its shifts and expenses are then on no payment, for the next run to find. */
export function deletePayment(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    await lockPayroll(tx, caller.agency);
    const payment = await lockRecord(tx, paymentList, caller, id);
    if (payment.status === 'paid') {
      throw new Refusal('payment_paid');
    }
    await tx.delete(payments).where(eq(payments.id, id));
    await signal(tx, [{ type: 'outdated', talentId: payment.talentId }]);
    await audit(tx, caller, [
      {
        action: 'payment.deleted',
        recordId: id,
        talentId: payment.talentId,
        before: payment,
        after: { status: null, gross: null },
      },
    ]);
  });
}

import type { Payment } from '@callmark/contract';
import { eq, inArray } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { lockRecord } from '../db/scoped';
import { expenses } from '../expenses/tables';
import type { AgencyCaller } from '../http/caller';
import { found, Refusal } from '../http/refusal';
import { notify } from '../notifications/notify';
import { signal } from '../realtime/signals';
import { lockLedger } from './ledger';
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
    const claimIds = payment.lines.flatMap(line => line.expenseId ?? []);
    await tx.update(expenses).set(paid).where(inArray(expenses.id, claimIds));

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
    await audit(tx, { agencyId: caller.agency.id, actor: 'agency' }, [
      { ...subject, action: 'payment.paid', before: payment, after: paid },
    ]);
    return found(rows).record;
  });
}

/** Its shifts and claims are then on no payment, for the next run to find. */
export function deletePayment(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    await lockLedger(tx, caller.agency);
    const payment = await lockRecord(tx, paymentList, caller, id);
    if (payment.status === 'paid') {
      throw new Refusal('payment_paid');
    }
    await tx.delete(payments).where(eq(payments.id, id));
    await signal(tx, [{ type: 'outdated', talentId: payment.talentId }]);
    await audit(tx, { agencyId: caller.agency.id, actor: 'agency' }, [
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

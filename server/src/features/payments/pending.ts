import type { Payment } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import type { BulkOutcome } from '../../platform/http/bulk';
import { refuseIf } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { expenses } from '../expenses/tables';
import { type Notice, notify } from '../notifications/notify';
import { lockPeople } from '../talent/lock';
import { refreshTimesheets } from '../timesheets/refresh';
import { lockPayroll, placementsOn } from './add-payments';
import { paymentJson } from './records';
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
  { tell } = { tell: true },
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
    await tx
      .update(expenses)
      .set(PAID)
      .where(isAnyId(expenses.paymentId, pendingIds));
    await notify(tx, caller.agency, tell ? paid.map(noticeOf) : []);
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

/** All or none. What they held is then on no payment, for the next run to find. */
export function deletePayments(
  db: Database,
  caller: AgencyCaller,
  ids: readonly string[],
): Promise<void> {
  const { agency } = caller;
  const named = and(isAnyId(payments.id, ids), inScope(payments, caller));
  return db.transaction(async tx => {
    await lockPayroll(tx, agency);
    const owners = await tx
      .select({ id: payments.talentId })
      .from(payments)
      .where(named);
    refuseIf(owners.length < ids.length ? 'not_found' : null);
    await lockPeople(
      tx,
      agency.id,
      owners.map(({ id }) => id),
    );
    const rows = await tx
      .select({ record: paymentJson })
      .from(payments)
      .where(named)
      .orderBy(payments.id)
      .for('no key update');
    const deleted = rows.map(({ record }) => record);
    refuseIf(
      deleted.some(({ status }) => status === 'paid') ? 'payment_paid' : null,
    );

    await tx.delete(payments).where(named);
    await refreshTimesheets(tx, agency, deleted.flatMap(placementsOn));
    await audit(
      tx,
      caller,
      deleted.map(payment => ({
        action: 'payment.deleted',
        recordId: payment.id,
        talentId: payment.talentId,
        before: payment,
        after: { status: null, gross: null },
      })),
    );
  });
}

import { randomUUID } from 'node:crypto';
import {
  type Payment,
  type PaymentLine,
  sumDecimals,
} from '@callmark/contract';
import { inArray, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { signal } from '../../platform/signals/signal';
import { audit } from '../audit/audit';
import { paymentJson } from './records';
import { paymentLines, payments } from './tables';

export type DraftLine = Pick<PaymentLine, 'description' | 'amount'> &
  Partial<PaymentLine>;

interface Draft extends Pick<
  Payment,
  'talentId' | 'periodStart' | 'periodEnd' | 'payDate' | 'currency'
> {
  id?: string;
  lines: readonly DraftLine[];
}

/**
 * Whatever adds or removes an agency's payment lines takes this first, so what
 * it then reads as unpaid stays unpaid until it commits.
 */
export async function lockPayroll(
  tx: Database,
  agency: AgencyRules,
): Promise<void> {
  const name = `payroll ${agency.id}`;
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}

/** The one place where a payment is made, and its gross added up. */
export async function addPayments(
  tx: Database,
  caller: AgencyCaller,
  drafts: readonly Draft[],
): Promise<{ record: Payment }[]> {
  const added: { record: Payment }[] = [];
  for (const batch of batchesOf(drafts)) {
    const rows = batch.map(draft => ({
      ...draft,
      agencyId: caller.agency.id,
      id: draft.id ?? randomUUID(),
      gross: sumDecimals(draft.lines.map(line => line.amount)),
    }));
    await tx.insert(payments).values(rows);

    const lines = rows.flatMap(row =>
      row.lines.map((line, position) => ({
        ...line,
        position,
        paymentId: row.id,
      })),
    );
    for (const some of batchesOf(lines)) {
      await tx.insert(paymentLines).values(some);
    }

    await audit(
      tx,
      caller,
      rows.map(({ id, talentId, gross, currency, periodStart, periodEnd }) => ({
        action: 'payment.created',
        recordId: id,
        talentId,
        after: { gross, currency, periodStart, periodEnd },
      })),
    );
    await signal(
      tx,
      rows.map(({ talentId }) => ({ type: 'outdated', talentId })),
    );
    const ids = rows.map(({ id }) => id);
    added.push(
      ...(await tx
        .select({ record: paymentJson })
        .from(payments)
        .where(inArray(payments.id, ids))),
    );
  }
  return added;
}

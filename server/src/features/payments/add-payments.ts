import { randomUUID } from 'node:crypto';
import {
  type Payment,
  type PaymentLine,
  sumDecimals,
  type TimesheetLine,
  toIso,
} from '@callmark/contract';
import { sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows, updateRows } from '../../platform/db/insert-rows';
import { adjustments } from '../adjustments/tables';
import { audit } from '../audit/audit';
import type { Placement } from '../shifts/placements';
import { paymentLines, payments } from './tables';

export type DraftLine = Pick<PaymentLine, 'description' | 'amount'> &
  Partial<PaymentLine> & { covers?: TimesheetLine[] };

interface Draft extends Pick<
  Payment,
  'talentId' | 'periodStart' | 'periodEnd' | 'payDate' | 'currency'
> {
  id?: string;
  lines: readonly DraftLine[];
  /** Those that its lines pay. */
  adjustmentIds: readonly string[];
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

export function placementsOn({
  talentId,
  lines,
}: Pick<Draft, 'talentId' | 'lines'>): Placement[] {
  const shiftIds = new Set(lines.flatMap(({ shiftId }) => shiftId ?? []));
  return Array.from(shiftIds, shiftId => ({ talentId, shiftId }));
}

/** The one place where a payment is made, and its gross added up. */
export function paymentOf(draft: Draft): Payment {
  const now = toIso(Date.now());
  return {
    id: draft.id ?? randomUUID(),
    talentId: draft.talentId,
    createdAt: now,
    updatedAt: now,
    periodStart: draft.periodStart,
    periodEnd: draft.periodEnd,
    gross: sumDecimals(draft.lines.map(line => line.amount)),
    currency: draft.currency,
    status: 'pending',
    payDate: draft.payDate,
    paidAt: null,
    lines: draft.lines.map(line => ({
      shiftId: line.shiftId ?? null,
      expenseId: line.expenseId ?? null,
      description: line.description,
      amount: line.amount,
      hours: line.hours ?? null,
      hoursThen: line.hoursThen ?? null,
      correction: line.correction ?? false,
      element: line.element ?? null,
      name: line.name ?? null,
      rate: line.rate ?? null,
    })),
  };
}

async function addBatch(
  tx: Database,
  caller: AgencyCaller,
  drafts: readonly Draft[],
): Promise<Payment[]> {
  const made = drafts.map(draft => ({ draft, payment: paymentOf(draft) }));
  const rows = made.map(({ payment: { lines: _lines, ...row } }) => ({
    ...row,
    agencyId: caller.agency.id,
  }));
  await tx.execute(insertRows(payments, rows));

  const lines = made.flatMap(({ draft, payment }) =>
    draft.lines.map((line, position) => ({
      paymentId: payment.id,
      position,
      correction: false,
      ...line,
    })),
  );
  await tx.execute(insertRows(paymentLines, lines));

  const adjusted = made.flatMap(({ draft, payment }) =>
    draft.adjustmentIds.map(id => ({ id, paymentId: payment.id })),
  );
  if (adjusted.length > 0) {
    await tx.execute(updateRows(adjustments, adjusted));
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
  return made.map(({ payment }) => payment);
}

export async function addPayments(
  tx: Database,
  caller: AgencyCaller,
  drafts: readonly Draft[],
): Promise<Payment[]> {
  const added: Payment[] = [];
  for (const batch of batchesOf(drafts)) {
    added.push(...(await addBatch(tx, caller, batch)));
  }
  return added;
}

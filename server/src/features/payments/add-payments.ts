import { randomUUID } from 'node:crypto';
import { type Payment, sumDecimals, toIso } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { insertRows, updateRows } from '../../platform/db/insert-rows';
import { adjustments } from '../adjustments/tables';
import { audit } from '../audit/audit';
import { expenses } from '../expenses/tables';
import type { Placement } from '../shifts/placements';
import { payments } from './tables';

type Row = typeof payments.$inferInsert;

export interface Draft extends Pick<
  Payment,
  'talentId' | 'periodStart' | 'periodEnd' | 'payDate' | 'currency' | 'lines'
> {
  id?: string;
  covers?: Row['covers'];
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
}: {
  talentId: string;
  lines: readonly { shiftId: string | null }[];
}): Placement[] {
  const shiftIds = new Set(lines.flatMap(({ shiftId }) => shiftId ?? []));
  return Array.from(shiftIds, shiftId => ({ talentId, shiftId }));
}

/** The one place where a payment is made, and its gross added up. */
export function paymentOf(draft: Draft, now = toIso(Date.now())): Payment {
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
    lines: draft.lines,
  };
}

export function rowOf(agencyId: string, payment: Payment): Row {
  const shiftIds = placementsOn(payment).map(({ shiftId }) => shiftId);
  return { ...payment, agencyId, shiftIds };
}

/** Payments that are ready to store, with the statements that will store them. */
interface Prepared {
  items: Payment[];
  statements: SQL[];
}

/** It needs no connection, so the database may do something else meanwhile. */
export function preparePayments(
  agency: AgencyRules,
  drafts: readonly Draft[],
): Prepared {
  const now = toIso(Date.now());
  const made = drafts.map(draft => ({ draft, payment: paymentOf(draft, now) }));
  const rows = made.map(({ draft, payment }) => ({
    ...rowOf(agency.id, payment),
    covers: draft.covers,
  }));
  const link = (
    table: typeof adjustments | typeof expenses,
    idsOf: (draft: Draft) => readonly string[],
  ): SQL[] => {
    const links = made.flatMap(({ draft, payment }) =>
      idsOf(draft).map(id => ({ id, paymentId: payment.id })),
    );
    return links.length > 0 ? [updateRows(table, links)] : [];
  };
  return {
    items: made.map(({ payment }) => payment),
    statements: [
      insertRows(payments, rows),
      ...link(adjustments, ({ adjustmentIds }) => adjustmentIds),
      ...link(expenses, ({ lines }) =>
        lines.flatMap(({ expenseId }) => expenseId ?? []),
      ),
    ],
  };
}

export async function storePayments(
  tx: Database,
  caller: AgencyCaller,
  batches: readonly Prepared[],
): Promise<Payment[]> {
  for (const statement of batches.flatMap(({ statements }) => statements)) {
    await tx.execute(statement);
  }
  const added = batches.flatMap(({ items }) => items);
  await audit(
    tx,
    caller,
    added.map(({ id, talentId, gross, currency, periodStart, periodEnd }) => ({
      action: 'payment.created',
      recordId: id,
      talentId,
      after: { gross, currency, periodStart, periodEnd },
    })),
  );
  return added;
}

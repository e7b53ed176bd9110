import { randomUUID } from 'node:crypto';
import { type Payment, sumDecimals, toIso } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { insertRows, updateRows } from '../../platform/db/insert-rows';
import { JsonText } from '../../platform/http/json-text';
import { mapInSlices } from '../../platform/slices';
import { adjustments } from '../adjustments/tables';
import { audit, type Change } from '../audit/audit';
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
  const shiftIds = new Set(
    lines.map(({ shiftId }) => shiftId).filter(id => id !== null),
  );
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

function creationOf(payment: Payment): Change {
  const { id, talentId, gross, currency, periodStart, periodEnd } = payment;
  return {
    action: 'payment.created',
    recordId: id,
    talentId,
    after: { gross, currency, periodStart, periodEnd },
  };
}

/** Payments that are ready to store, with the statements that will store them. */
interface Prepared {
  ids: string[];
  items: JsonText<Payment>[];
  statements: SQL[];
  changes: Change[];
}

/** It needs no connection, so the database may do something else meanwhile. */
export async function preparePayments<Source>(
  agency: AgencyRules,
  sources: readonly Source[],
  draftOf: (source: Source) => Draft,
): Promise<Prepared> {
  const now = toIso(Date.now());
  // Only the text of the lines is kept, and it serves both the row and the answer.
  const made = await mapInSlices(sources, source => {
    const draft = draftOf(source);
    const payment = paymentOf(draft, now);
    const lines = JsonText.of(payment.lines);
    return {
      id: payment.id,
      item: JsonText.object<Payment>({ ...payment, lines }),
      row: { ...rowOf(agency.id, payment), lines, covers: draft.covers },
      change: creationOf(payment),
      adjustmentIds: draft.adjustmentIds,
      expenseIds: draft.lines
        .map(({ expenseId }) => expenseId)
        .filter(id => id !== null),
    };
  });
  const link = (
    table: typeof adjustments | typeof expenses,
    field: 'adjustmentIds' | 'expenseIds',
  ): SQL[] => {
    const links = made.flatMap(each =>
      each[field].map(id => ({ id, paymentId: each.id })),
    );
    return links.length > 0 ? [updateRows(table, links)] : [];
  };
  return {
    ids: made.map(({ id }) => id),
    items: made.map(({ item }) => item),
    changes: made.map(({ change }) => change),
    statements: [
      insertRows(
        payments,
        made.map(({ row }) => row),
      ),
      ...link(adjustments, 'adjustmentIds'),
      ...link(expenses, 'expenseIds'),
    ],
  };
}

export async function storePayments(
  tx: Database,
  caller: AgencyCaller,
  { statements, changes }: Prepared,
): Promise<void> {
  for (const statement of statements) {
    await tx.execute(statement);
  }
  await audit(tx, caller, changes);
}

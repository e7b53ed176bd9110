import {
  type agencyEndpoints,
  type BodyOf,
  payableHours,
  type Payment,
} from '@callmark/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { createRecord, readRecord } from '../../platform/lists/records';
import { Refusal, refuseField } from '../../platform/refusal';
import { expenses } from '../expenses/tables';
import { workRecordJson } from '../hours-queries/work-record';
import { shifts } from '../shifts/tables';
import { talentList } from '../talent/records';
import { addPayments, lockPayroll } from './add-payments';
import { paymentList } from './records';
import { isExpenseOnPayment, linesForShift } from './unpaid';

type NewPayment = BodyOf<typeof agencyEndpoints.createPayment>;
type Draft = NewPayment & { currency: string };

interface Source {
  id: string;
  currency: string;
  payable: boolean;
  onPayment: boolean;
}

function namedBy(draft: Draft, field: 'shiftId' | 'expenseId'): string[] {
  return draft.lines.flatMap(line => line[field] ?? []);
}

async function shiftsOf(
  tx: Database,
  agency: AgencyRules,
  draft: Draft,
): Promise<(Source & { hours: string | null })[]> {
  const rows = await tx
    .select({
      id: shifts.id,
      work: workRecordJson(draft.talentId),
      onPayment: sql<boolean>`exists (select ${linesForShift(shifts.id, draft.talentId)})`,
    })
    .from(shifts)
    .where(
      and(
        eq(shifts.agencyId, agency.id),
        inArray(shifts.id, namedBy(draft, 'shiftId')),
      ),
    );
  return rows.map(row => ({
    ...row,
    hours: payableHours(row.work),
    currency: agency.currency,
    payable: true,
  }));
}

/** The lock keeps each expense approved until its line is written. */
function expensesOf(tx: Database, draft: Draft): Promise<Source[]> {
  return tx
    .select({
      id: expenses.id,
      currency: expenses.currency,
      payable: sql<boolean>`${expenses.status} = 'approved'`,
      onPayment: sql<boolean>`${isExpenseOnPayment}`,
    })
    .from(expenses)
    .where(
      and(
        eq(expenses.talentId, draft.talentId),
        inArray(expenses.id, namedBy(draft, 'expenseId')),
      ),
    )
    .for('share');
}

function checkLines(
  draft: Draft,
  field: 'shiftId' | 'expenseId',
  sources: readonly Source[],
): void {
  const byId = new Map(sources.map(source => [source.id, source]));
  const seen = new Set<string>();
  for (const [index, { [field]: id }] of draft.lines.entries()) {
    if (id === null) {
      continue;
    }
    const path = `lines.${index}.${field}`;
    const source = byId.get(id);
    if (!source) {
      throw new Refusal('invalid', { faults: { [path]: 'unknown_record' } });
    }
    // A shift may take several lines, such as basic pay and overtime.
    if (source.onPayment || (field === 'expenseId' && seen.has(id))) {
      throw new Refusal('already_on_payment', {
        faults: { [path]: 'not_payable' },
      });
    }
    if (!source.payable) {
      throw new Refusal('expense_not_approved', {
        faults: { [path]: 'not_payable' },
      });
    }
    refuseField(
      path,
      source.currency === draft.currency ? null : 'other_currency',
    );
    seen.add(id);
  }
}

/** A payment whose lines and amounts are the agency's own. */
export function recordPayment(
  db: Database,
  caller: AgencyCaller,
  payment: NewPayment,
): Promise<Payment> {
  const { agency } = caller;
  const draft = { ...payment, currency: payment.currency ?? agency.currency };
  return createRecord(db, paymentList, caller, draft.id, async tx => {
    await readRecord(tx, talentList, caller, draft.talentId);
    await lockPayroll(tx, agency);
    const worked = await shiftsOf(tx, agency, draft);
    checkLines(draft, 'shiftId', worked);
    checkLines(draft, 'expenseId', await expensesOf(tx, draft));
    const hoursOn = new Map(worked.map(({ id, hours }) => [id, hours]));
    const lines = draft.lines.map(line => ({
      ...line,
      hoursThen: line.shiftId && hoursOn.get(line.shiftId),
    }));
    return addPayments(tx, caller, [{ ...draft, lines }]);
  });
}

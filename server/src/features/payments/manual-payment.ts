import {
  type agencyEndpoints,
  type BodyOf,
  type Payment,
  sumDecimals,
  wagesCoveredBy,
} from '@callmark/contract';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { AgencyCaller, AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { createRecord, readRecord } from '../../platform/lists/records';
import { Refusal, refuseField } from '../../platform/refusal';
import { adjustments } from '../adjustments/tables';
import { expenses } from '../expenses/tables';
import { isAnyPlacement } from '../shifts/placements';
import { talentList } from '../talent/records';
import { refreshTimesheets } from '../timesheets/refresh';
import type { Priced } from '../timesheets/save';
import { loadPolicy } from '../timesheets/work';
import {
  type Draft,
  lockPayroll,
  placementsOn,
  preparePayments,
  storePayments,
} from './add-payments';
import { lineOf } from './lines';
import { paymentList } from './records';

type NewPayment = BodyOf<typeof agencyEndpoints.createPayment>;
type Written = NewPayment & { currency: string };

interface Source {
  id: string;
  currency: string;
  payable: boolean;
  onPayment: boolean;
}

/** The lock keeps each expense approved until its line is written. */
function expensesOf(tx: Database, draft: Written): Promise<Source[]> {
  return tx
    .select({
      id: expenses.id,
      currency: expenses.currency,
      payable: sql<boolean>`${expenses.status} = 'approved'`,
      onPayment: sql<boolean>`${isNotNull(expenses.paymentId)}`,
    })
    .from(expenses)
    .where(
      and(
        eq(expenses.talentId, draft.talentId),
        inArray(
          expenses.id,
          draft.lines.flatMap(line => line.expenseId ?? []),
        ),
      ),
    )
    .orderBy(expenses.id)
    .for('no key update');
}

function checkLines(
  draft: Written,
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

/** Notes with each shift's lines which of its wages they stand for, so that the rest is never taken back. */
async function withWagesCovered(
  tx: Database,
  agency: AgencyRules,
  draft: Written,
  worked: readonly Priced[],
): Promise<Pick<Draft, 'lines' | 'covers' | 'adjustmentIds'>> {
  const policy = await loadPolicy(tx, agency);
  const byShift = new Map<string | null, Priced>(
    worked.map(each => [each.work.shiftId, each]),
  );
  const lines = draft.lines.map(line =>
    lineOf({ ...line, hoursThen: byShift.get(line.shiftId)?.sheet.hours }),
  );
  const covers = lines.map(line => {
    const priced = byShift.get(line.shiftId);
    const all = lines.filter(({ shiftId }) => shiftId === line.shiftId);
    return priced && line === all[0]
      ? wagesCoveredBy(
          sumDecimals(all.map(({ amount }) => amount)),
          priced,
          policy,
        )
      : null;
  });

  const named = await tx
    .select()
    .from(adjustments)
    .where(isAnyPlacement(adjustments, placementsOn(draft)));
  const covered = named.filter(({ shiftId, description }) =>
    covers[lines.findIndex(line => line.shiftId === shiftId)]?.some(
      ({ kind, name }) => kind === 'adjustment' && name === description,
    ),
  );
  return { lines, covers, adjustmentIds: covered.map(({ id }) => id) };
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
    const placements = placementsOn(draft);
    const worked = await refreshTimesheets(tx, agency, placements);
    checkLines(
      draft,
      'shiftId',
      worked.map(({ work }) => ({
        id: work.shiftId,
        currency: agency.currency,
        payable: true,
        onPayment: work.paymentLines.length > 0,
      })),
    );
    checkLines(draft, 'expenseId', await expensesOf(tx, draft));
    const wages = await withWagesCovered(tx, agency, draft, worked);
    const prepared = await preparePayments(agency, [draft], each => ({
      ...each,
      ...wages,
    }));
    await storePayments(tx, caller, prepared);
    await refreshTimesheets(tx, agency, placements);
    return prepared.items.map(item => ({ record: item.parse() }));
  });
}

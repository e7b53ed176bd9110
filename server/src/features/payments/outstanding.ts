import {
  createFormat,
  type Day,
  dayOf,
  type Expense,
  memoize,
  type PayRun,
  type TimesheetLine,
} from '@callmark/contract';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { groupBy } from '../../platform/group-by';
import { adjustments } from '../adjustments/tables';
import { expenses } from '../expenses/tables';
import { keyOf } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import { isOutstanding, timesheets } from '../timesheets/tables';
import type { DraftLine } from './add-payments';

type Skipped = PayRun['skipped'][number];

/** A timesheet, adjustment or expense that payments do not yet hold in full. */
export interface Outstanding extends Omit<Skipped, 'code' | 'reason'> {
  hold: Skipped['code'] | null;
  /**
   * Which run pays it: that of its own `period`, the `next` whatever its period, or
   * one that pays the person `anyway`, for a correction of hours that comes to nothing.
   */
  paidBy: 'period' | 'next' | 'anyway';
  /** Held only because the shift is still going on. */
  isRunning?: boolean;
  shiftTitle: string | null;
  expense: Pick<Expense, 'category' | 'currency'> | null;
  lines: DraftLine[];
  adjustmentIds: string[];
}

const EXPENSE_NAMES: Record<Expense['category'], string> = {
  travel: 'Travel expense',
  meals: 'Meal expense',
  parking: 'Parking expense',
  other: 'Expense',
};

const english = createFormat('en', 'UTC');
const dayInWords = memoize((day: Day) => english.day(day));

export function isOutstandingBy(
  agency: AgencyRules,
  lastDay: Day,
): SQL | undefined {
  return and(
    eq(timesheets.agencyId, agency.id),
    lte(timesheets.workDate, lastDay),
    isOutstanding(timesheets),
  );
}

function isOf(
  { talentId }: Record<'talentId', AnyPgColumn>,
  person: string | undefined,
): SQL | undefined {
  return person ? eq(talentId, person) : undefined;
}

function wageLine(
  { kind, name, hours, rate, amount }: TimesheetLine,
  {
    shiftId,
    title,
    date,
    onPayment,
  }: { shiftId: string; title: string; date: Day; onPayment: boolean },
): DraftLine {
  const part = kind === 'basic' ? '' : `: ${name}`;
  const description = `${title}, ${dayInWords(date)}${part}${onPayment ? ' (correction)' : ''}`;
  return {
    shiftId,
    description,
    element: kind,
    name,
    hours,
    rate,
    amount,
    correction: onPayment,
  };
}

/** An adjustment is due from its date, even in a run for an earlier period. One that names a shift goes with its timesheet. */
async function outstandingWages(
  tx: Database,
  agency: AgencyRules,
  lastDay: Day,
  onlyOf?: string,
): Promise<Outstanding[]> {
  const {
    id,
    talentId,
    shiftId,
    status,
    holdReason,
    owed,
    owedLines,
    onPayment,
  } = timesheets;
  const sheets = await tx
    .select({
      id,
      talentId,
      shiftId,
      status,
      holdReason,
      owed,
      owedLines,
      onPayment,
      date: timesheets.workDate,
      title: shifts.title,
    })
    .from(timesheets)
    .innerJoin(shifts, eq(shifts.id, shiftId))
    .where(and(isOutstandingBy(agency, lastDay), isOf(timesheets, onlyOf)))
    .orderBy(shifts.callTime, shifts.id);
  const unpaid = await tx
    .select()
    .from(adjustments)
    .where(
      and(
        eq(adjustments.agencyId, agency.id),
        isNull(adjustments.paymentId),
        isOf(adjustments, onlyOf),
      ),
    )
    .orderBy(adjustments.date, adjustments.createdAt, adjustments.id)
    .for('no key update');
  const byWork = groupBy(
    unpaid,
    each => each.shiftId && keyOf({ ...each, shiftId: each.shiftId }),
  );
  const today = dayOf(Date.now(), agency.timezone);

  return [
    ...sheets.map((sheet): Outstanding => {
      const whenOwed = sheet.onPayment ? 'next' : 'period';
      return {
        talentId: sheet.talentId,
        shiftId: sheet.shiftId,
        timesheetId: sheet.id,
        expenseId: null,
        date: sheet.date,
        amount: sheet.owed,
        hold:
          sheet.status === 'working' ? 'missing_check_out' : sheet.holdReason,
        paidBy: sheet.status === 'settled' ? 'anyway' : whenOwed,
        isRunning: sheet.status === 'working',
        shiftTitle: sheet.title,
        expense: null,
        lines: sheet.owedLines.map(line => wageLine(line, sheet)),
        adjustmentIds: (byWork.get(keyOf(sheet)) ?? []).map(each => each.id),
      };
    }),
    ...(byWork.get(null) ?? [])
      .filter(({ date }) => date <= lastDay || date <= today)
      .map(({ description, amount, ...adjustment }): Outstanding => ({
        talentId: adjustment.talentId,
        shiftId: null,
        timesheetId: null,
        expenseId: null,
        date: adjustment.date,
        amount,
        hold: null,
        paidBy: 'next',
        shiftTitle: null,
        expense: null,
        lines: [
          { description, amount, element: 'adjustment', name: description },
        ],
        adjustmentIds: [adjustment.id],
      })),
  ];
}

/** The lock keeps each approved until its line is written. */
async function outstandingExpenses(
  tx: Database,
  agency: AgencyRules,
  lastDay: Day,
  onlyOf?: string,
): Promise<Outstanding[]> {
  const rows = await tx
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.agencyId, agency.id),
        eq(expenses.status, 'approved'),
        lte(expenses.date, lastDay),
        isOf(expenses, onlyOf),
        isNull(expenses.paymentId),
      ),
    )
    .orderBy(expenses.id)
    .for('no key update');
  rows.sort((a, b) => a.date.localeCompare(b.date));
  return rows.map(({ id, talentId, category, date, amount, currency }) => ({
    talentId,
    shiftId: null,
    timesheetId: null,
    expenseId: id,
    date,
    amount,
    hold: currency === agency.currency ? null : 'other_currency',
    paidBy: 'period',
    shiftTitle: null,
    expense: { category, currency },
    lines: [
      {
        expenseId: id,
        amount,
        description: `${EXPENSE_NAMES[category]}, ${dayInWords(date)}`,
      },
    ],
    adjustmentIds: [],
  }));
}

/** Everything up to this day, of everyone or of one person: work in order of call time, then adjustments, then expenses. */
export async function readOutstanding(
  tx: Database,
  agency: AgencyRules,
  lastDay: Day,
  onlyOf?: string,
): Promise<Outstanding[]> {
  const wages = await outstandingWages(tx, agency, lastDay, onlyOf);
  return wages.concat(await outstandingExpenses(tx, agency, lastDay, onlyOf));
}

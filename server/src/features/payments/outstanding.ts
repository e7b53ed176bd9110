import {
  type Day,
  dayOf,
  type Expense,
  groupBy,
  type PayRun,
  type TimesheetLine,
} from '@callmark/contract';
import { and, eq, isNull, lte, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { adjustments } from '../adjustments/tables';
import { expenses } from '../expenses/tables';
import { keyOf } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import { isOutstanding, timesheets } from '../timesheets/tables';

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
  /** What is owed of a timesheet, or an adjustment's one line. An expense has none. A run can plan without them, so they are parsed on demand. */
  lines: () => TimesheetLine[];
  /** Earlier payments hold some of it. */
  isCorrection: boolean;
  adjustmentIds: string[];
}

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

type Sheet = Pick<
  typeof timesheets.$inferSelect,
  'id' | 'talentId' | 'shiftId' | 'status' | 'holdReason' | 'owed' | 'onPayment'
> & { date: Day; owedLines: string };

/** In order of call time. A shift has a whole crew, so the shifts are read once each and sorted in their place. */
async function readSheets(
  tx: Database,
  wanted: SQL | undefined,
): Promise<(Sheet & { title: string })[]> {
  const { rows } = await tx.execute<Sheet>(
    sql`select ${timesheets.id}, ${timesheets.talentId} "talentId", ${timesheets.shiftId} "shiftId",
        ${timesheets.status}, ${timesheets.holdReason} "holdReason", ${timesheets.owed},
        ${timesheets.owedLines}::text "owedLines", ${timesheets.onPayment} "onPayment", ${timesheets.workDate} date
      from ${timesheets} where ${wanted}`,
  );
  const byShift = groupBy(rows, ({ shiftId }) => shiftId);
  const worked = await tx
    .select({ id: shifts.id, title: shifts.title })
    .from(shifts)
    .where(isAnyId(shifts.id, byShift.keys()))
    .orderBy(shifts.callTime, shifts.id);
  return worked.flatMap(({ id, title }) =>
    (byShift.get(id) ?? []).map(sheet => Object.assign(sheet, { title })),
  );
}

/** An adjustment is due from its date, even in a run for an earlier period. One that names a shift goes with its timesheet. */
async function outstandingWages(
  tx: Database,
  agency: AgencyRules,
  lastDay: Day,
  onlyOf?: string,
): Promise<Outstanding[]> {
  const sheets = await readSheets(
    tx,
    and(isOutstandingBy(agency, lastDay), isOf(timesheets, onlyOf)),
  );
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
        lines: () => JSON.parse(sheet.owedLines) as TimesheetLine[],
        isCorrection: sheet.onPayment,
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
        lines: () => [
          {
            kind: 'adjustment',
            name: description,
            hours: null,
            rate: null,
            amount,
          },
        ],
        isCorrection: false,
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
    lines: () => [],
    isCorrection: false,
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

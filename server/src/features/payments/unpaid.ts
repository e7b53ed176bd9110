import {
  addDays,
  type EarlierLine,
  type Expense,
  type Payment,
  startOfDay,
  toIso,
  type WorkRecord,
} from '@callmark/contract';
import { and, eq, lte, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { attendance } from '../attendance/tables';
import { expenses } from '../expenses/tables';
import { hoursQueries } from '../hours-queries/tables';
import { workRecordJson } from '../hours-queries/work-record';
import { shifts } from '../shifts/tables';
import { paymentLines, payments } from './tables';

type Period = Pick<Payment, 'periodStart' | 'periodEnd'>;

export interface WorkedShift {
  talentId: string;
  shiftId: string;
  title: string;
  work: WorkRecord;
  lines: EarlierLine[];
}

export type UnpaidExpense = Pick<
  Expense,
  'id' | 'talentId' | 'category' | 'date' | 'amount' | 'currency'
>;

/** The `from` and `where` of one person's lines for one shift. */
export function linesForShift(
  shiftId: SQLWrapper,
  talentId: SQLWrapper | string,
): SQL {
  return sql`from ${paymentLines}
    join ${payments} on ${payments.id} = ${paymentLines.paymentId}
    where ${paymentLines.shiftId} = ${shiftId} and ${payments.talentId} = ${talentId}`;
}

export const isExpenseOnPayment = sql`exists (
  select from ${paymentLines} where ${paymentLines.expenseId} = ${expenses.id})`;

/** All work in the period, and earlier work that is on no payment or whose hours may have changed since. */
export function unpaidWork(
  tx: Database,
  agency: AgencyRules,
  period: Period,
  onlyTalentId?: string,
): Promise<WorkedShift[]> {
  const start = toIso(startOfDay(period.periodStart, agency.timezone));
  const end = toIso(startOfDay(addDays(period.periodEnd, 1), agency.timezone));

  const recordedIn = (table: typeof attendance | typeof hoursQueries): SQL =>
    sql`select ${table.shiftId}, ${table.talentId}
      from ${table} join ${shifts} on ${shifts.id} = ${table.shiftId}
      where ${table.agencyId} = ${agency.id} and ${shifts.agencyId} = ${agency.id}
        and ${onlyTalentId ? eq(table.talentId, onlyTalentId) : sql`true`}
        and ${shifts.callTime} < ${end}`;
  const clocked = recordedIn(attendance);
  const itsLines = linesForShift(attendance.shiftId, attendance.talentId);
  const reviewedSince = sql`${attendance.reviewedHours} is not null and (
    ${paymentLines.correction} or ${paymentLines.hours} is distinct from ${attendance.reviewedHours})`;
  const unpaid = sql`${clocked} and ${shifts.callTime} >= ${start}
    union ${clocked} and not exists (select ${itsLines})
    union ${clocked} and exists (select ${itsLines} and ${reviewedSince})
    union ${recordedIn(hoursQueries)}`;

  const talentId = sql<string>`worked.talent_id`;
  return tx
    .select({
      talentId,
      shiftId: shifts.id,
      title: shifts.title,
      work: workRecordJson(talentId),
      lines: sql<EarlierLine[]>`to_json(array(
        select json_build_object(
          'amount', ${paymentLines.amount}::text,
          'hours', ${paymentLines.hours}::text,
          'hoursThen', ${paymentLines.hoursThen}::text,
          'createdAt', ${payments.createdAt})
        ${linesForShift(shifts.id, talentId)}))`,
    })
    .from(shifts)
    .innerJoin(sql`(${unpaid}) worked`, eq(shifts.id, sql`worked.shift_id`))
    .orderBy(shifts.callTime, shifts.id);
}

/** Those of the period and before it. The lock keeps each approved until its line is written. */
export function lockUnpaidExpenses(
  tx: Database,
  agency: AgencyRules,
  period: Period,
): Promise<UnpaidExpense[]> {
  const { id, talentId, category, date, amount, currency } = expenses;
  return tx
    .select({ id, talentId, category, date, amount, currency })
    .from(expenses)
    .where(
      and(
        eq(expenses.agencyId, agency.id),
        eq(expenses.status, 'approved'),
        lte(date, period.periodEnd),
        not(isExpenseOnPayment),
      ),
    )
    .orderBy(date, id)
    .for('share');
}

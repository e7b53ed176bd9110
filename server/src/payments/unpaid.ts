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
import { attendance } from '../attendance/tables';
import type { Database } from '../db/database';
import { expenses } from '../expenses/tables';
import { hoursQueries } from '../hours-queries/tables';
import { workRecordJson } from '../hours-queries/work-record';
import type { AgencyRules } from '../http/caller';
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

export type UnpaidClaim = Pick<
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

export const isClaimOnPayment = sql`exists (
  select from ${paymentLines} where ${paymentLines.expenseId} = ${expenses.id})`;

/** All work in the period, and earlier work that is on no payment or whose hours may have changed since. */
export function workToSettle(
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
  const unsettled = sql`${clocked} and ${shifts.callTime} >= ${start}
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
    .innerJoin(sql`(${unsettled}) worked`, eq(shifts.id, sql`worked.shift_id`))
    .orderBy(shifts.callTime, shifts.id);
}

/** Those of the period and before it. The lock keeps each approved until its line is written. */
export function lockUnpaidClaims(
  tx: Database,
  agency: AgencyRules,
  period: Period,
): Promise<UnpaidClaim[]> {
  const { id, talentId, category, date, amount, currency } = expenses;
  return tx
    .select({ id, talentId, category, date, amount, currency })
    .from(expenses)
    .where(
      and(
        eq(expenses.agencyId, agency.id),
        eq(expenses.status, 'approved'),
        lte(date, period.periodEnd),
        not(isClaimOnPayment),
      ),
    )
    .orderBy(date, id)
    .for('share');
}

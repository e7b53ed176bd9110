import type { agencyEndpoints, ReplyOf } from '@callmark/contract';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { attendance } from '../attendance/tables';
import { expenses } from '../expenses/tables';
import { hoursQueries } from '../hours-queries/tables';
import { payments } from '../payments/tables';
import { timesheets } from '../timesheets/tables';

type Settlement = ReplyOf<typeof agencyEndpoints.eraseTalent>['settlement'];

function ofTimesheet(table: typeof attendance | typeof hoursQueries): SQL {
  return sql`${table.shiftId} = ${timesheets.shiftId} and ${table.talentId} = ${timesheets.talentId}`;
}

/** What the agency has yet to decide or pay for one person. */
export async function settlementOf(
  db: Database,
  agency: AgencyRules,
  talentId: string,
): Promise<Settlement> {
  const pending = await db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.talentId, talentId), eq(payments.status, 'pending')))
    .orderBy(payments.createdAt);
  const held = await db
    .select({
      id: timesheets.id,
      holdReason: timesheets.holdReason,
      shiftId: timesheets.shiftId,
      clockedHours: attendance.hours,
      queriedHours: hoursQueries.hours,
      hours: timesheets.hours,
      owed: timesheets.owed,
    })
    .from(timesheets)
    .leftJoin(attendance, ofTimesheet(attendance))
    .leftJoin(
      hoursQueries,
      and(ofTimesheet(hoursQueries), eq(hoursQueries.status, 'open')),
    )
    .where(
      and(
        eq(timesheets.talentId, talentId),
        inArray(timesheets.status, ['working', 'held']),
      ),
    )
    .orderBy(timesheets.workDate, timesheets.id);
  const { id, shiftId, amount, currency } = expenses;
  const unreviewed = await db
    .select({ id, shiftId, amount, currency })
    .from(expenses)
    .where(
      and(eq(expenses.talentId, talentId), eq(expenses.status, 'submitted')),
    )
    .orderBy(expenses.createdAt);

  return {
    paymentIds: pending.map(payment => payment.id),
    undecided: [
      ...held.map(({ holdReason, hours, owed, ...work }) => ({
        ...work,
        code: holdReason ?? 'missing_check_out',
        amount: hours && owed,
        currency: agency.currency,
      })),
      ...unreviewed.map(expense => ({
        ...expense,
        code: 'unreviewed_claim' as const,
        clockedHours: null,
        queriedHours: null,
      })),
    ],
  };
}

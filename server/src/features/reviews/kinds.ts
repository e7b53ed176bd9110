import {
  type Expense,
  fallsOnDays,
  groupBy,
  type ShiftTimes,
  type TalentDocument,
  type TimeOff,
} from '@callmark/contract';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AgencyRules } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { applications, IS_BOOKED } from '../applications/tables';
import { documentJsonToday } from '../documents/records';
import { documents } from '../documents/tables';
import { hasTwin } from '../expenses/lookalikes';
import { expenseJson } from '../expenses/records';
import { expenses } from '../expenses/tables';
import { shifts } from '../shifts/tables';
import { timeOffJson } from '../time-off/records';
import { timeOff } from '../time-off/tables';
import type { Reviewable } from './review';

type Row = Record<'id' | 'status', AnyPgColumn>;

/**
 * What was rejected may be sent in again, so it can be approved after all only
 * if no second copy stands. Of two copies approved at once, one goes through.
 */
function standsInPlaceOf(row: Row, other: Row, approved: string[]): SQL {
  return sql`${row.status} = 'rejected' and (${other.status} <> 'rejected'
    or ${isAnyId(other.id, approved)} and ${other.id} < ${row.id})`;
}

export const expenseReview: Reviewable<Expense> = {
  name: 'expense',
  table: expenses,
  json: expenseJson,
  whyNot: (verdict, ids) => sql`case
    when ${expenses.paymentId} is not null then 'already_on_payment'
    when ${verdict === 'approved'} and ${hasTwin(twin => standsInPlaceOf(expenses, twin, ids))}
      then 'duplicate_expense' end`,
  notificationFor: ({ amount, currency }, outcome) => ({
    kind: 'expense_reviewed',
    ...outcome,
    amount,
    currency,
  }),
};

export function documentReview(
  agency: AgencyRules,
): Reviewable<TalentDocument> {
  return {
    name: 'document',
    table: documents,
    json: documentJsonToday(agency),
    notificationFor: ({ label }, outcome) => ({
      kind: 'document_reviewed',
      ...outcome,
      label,
    }),
  };
}

async function bookingsOf(
  tx: Database,
  requests: readonly TimeOff[],
): Promise<Map<string, ShiftTimes[]>> {
  const { talentId } = applications;
  const people = requests.map(days => days.talentId);
  const booked = await tx
    .select({ talentId, callTime: shifts.callTime, endTime: shifts.endTime })
    .from(applications)
    .innerJoin(shifts, eq(shifts.id, applications.shiftId))
    .where(and(isAnyId(talentId, people), IS_BOOKED, gt(shifts.endTime, NOW)));
  return groupBy(booked, booking => booking.talentId);
}

const otherDays = alias(timeOff, 'other');

/** Serves one call, since it reads the people's bookings once. */
export function timeOffReview(agency: AgencyRules): Reviewable<TimeOff> {
  let bookings: Map<string, ShiftTimes[]> | undefined;
  return {
    name: 'time_off',
    table: timeOff,
    json: timeOffJson,
    whyNot: (
      verdict,
      ids,
    ) => sql`case when ${verdict === 'approved'} and exists (
      select from ${timeOff} ${otherDays}
      where ${otherDays.talentId} = ${timeOff.talentId}
        and ${otherDays.startDate} <= ${timeOff.endDate} and ${timeOff.startDate} <= ${otherDays.endDate}
        and ${standsInPlaceOf(timeOff, otherDays, ids)}) then 'days_already_off' end`,
    onRejection: { takeBackRequestedAt: null },
    // Approval cancels no booking, so the person must not take it for leave to stay away.
    async notificationFor(days, outcome, tx, all) {
      bookings ??= await bookingsOf(tx, all);
      const theirs = bookings.get(days.talentId) ?? [];
      return {
        kind: 'time_off_reviewed',
        ...outcome,
        startDate: days.startDate,
        endDate: days.endDate,
        stillBooked:
          outcome.verdict === 'approved' &&
          theirs.some(shift => fallsOnDays(shift, days, agency.timezone)),
      };
    },
  };
}

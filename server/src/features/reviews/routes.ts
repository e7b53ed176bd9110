import {
  agencyEndpoints,
  type Expense,
  type HoursQuery,
  type TalentDocument,
  type TimeOff,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { found, Refusal } from '../../platform/refusal';
import { documentJsonToday } from '../documents/records';
import { documents } from '../documents/tables';
import { expenseJson } from '../expenses/records';
import { expenses } from '../expenses/tables';
import { hoursQueryJson } from '../hours-queries/records';
import { hoursQueries } from '../hours-queries/tables';
import { paymentLines } from '../payments/tables';
import { shifts } from '../shifts/tables';
import { termsOf } from '../shifts/terms';
import { timeOffJson } from '../time-off/records';
import { timeOff } from '../time-off/tables';
import { review, type Reviewable } from './review';

const expenseReview: Reviewable<Expense> = {
  name: 'expense',
  table: expenses,
  json: expenseJson,
  async guard(tx, { id }) {
    if (await tx.$count(paymentLines, eq(paymentLines.expenseId, id))) {
      throw new Refusal('already_on_payment');
    }
  },
  notificationFor: ({ amount, currency }, outcome) => ({
    kind: 'expense_reviewed',
    ...outcome,
    amount,
    currency,
  }),
};

function documentReview(agency: AgencyRules): Reviewable<TalentDocument> {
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

const timeOffReview: Reviewable<TimeOff> = {
  name: 'time_off',
  table: timeOff,
  json: timeOffJson,
  notificationFor: ({ startDate, endDate }, outcome) => ({
    kind: 'time_off_reviewed',
    ...outcome,
    startDate,
    endDate,
  }),
};

const hoursQueryReview: Reviewable<HoursQuery> = {
  name: 'hours_query',
  table: hoursQueries,
  json: hoursQueryJson,
  async notificationFor({ shiftId, hours }, outcome, tx) {
    const shift = termsOf(
      found(await tx.select().from(shifts).where(eq(shifts.id, shiftId))),
    );
    return { kind: 'hours_reviewed', ...outcome, shift, hours };
  },
};

export function reviewRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.reviewExpense, call => review(db, expenseReview, call));
  route(agencyEndpoints.reviewDocument, call =>
    review(db, documentReview(call.caller.agency), call),
  );
  route(agencyEndpoints.reviewTimeOff, call => review(db, timeOffReview, call));
  route(agencyEndpoints.reviewHoursQuery, call =>
    review(db, hoursQueryReview, call),
  );
}

import {
  DAY_MS,
  estimatedPay,
  type Expense,
  hasEnded,
  type HoldReason,
  type Payment,
  type Shift,
  sumDecimals,
} from '@callmark/contract';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectMissedShifts, selectShiftsAhead } from './agenda';
import { createListSelector, selectNow } from './list-selector';
import { selectPaymentsNewestFirst, selectUnpaidExpenses } from './payments';
import { selectAgency } from './session';
import { selectApplicationByShift } from './shifts';
import { isOnRecord, selectWorked, selectWorkOn, type Work } from './work';

/** For how long a booking with no check-in is pointed out. Its own screen offers a query for good. */
const MISSED_SHOWN_MS = 30 * DAY_MS;

/** In the order in which money moves through them. */
export const FIGURES = ['booked', 'unpaid', 'pending', 'paid'] as const;
export type Figure = (typeof FIGURES)[number];

export interface Money {
  amount: string;
  currency: string;
}

/** The agency's currency, then any other, each by itself. */
export type Totals = readonly [Money, ...Money[]];

export function totalsOf(amounts: readonly Money[], home: string): Totals {
  const totalIn = (currency: string): Money => ({
    currency,
    amount: sumDecimals(
      amounts
        .filter(each => each.currency === currency)
        .map(each => each.amount),
    ),
  });
  const others = new Set(amounts.map(({ currency }) => currency));
  others.delete(home);
  return [totalIn(home), ...[...others].sort().map(totalIn)];
}

export type UnpaidExpense = Expense & { hold: HoldReason | null };

export interface PayCheck {
  totals: Record<Figure, Totals>;
  /** Still to come or under way, soonest first. The rest are newest first. */
  booked: readonly Shift[];
  worked: readonly Work[];
  /** Owed something, or held. */
  unpaidWork: readonly Work[];
  unpaidExpenses: readonly UnpaidExpense[];
  /** Recent bookings with nothing on record. */
  missed: readonly Work[];
  pending: readonly Payment[];
  paid: readonly Payment[];
}

function hasNoAmount({ hours, lines }: Work): boolean {
  return hours === null && lines.length === 0;
}

/** A shift under way counts as booked until it has an amount of its own, so never twice. */
const selectBookedAhead = createListSelector(
  [selectShiftsAhead, selectApplicationByShift, selectWorkOn],
  (shifts, applications, workOn) =>
    shifts.filter(
      shift =>
        applications[shift.id]?.status === 'booked' &&
        hasNoAmount(workOn(shift)),
    ),
);

const selectLatelyMissed = createListSelector(
  [selectMissedShifts, selectWorkOn, selectNow],
  (shifts, workOn, now) =>
    shifts
      .filter(shift => !hasEnded(shift, now - MISSED_SHOWN_MS))
      .map(workOn)
      .filter(work => !isOnRecord(work))
      .reverse(),
);

/** The same object from one moment to the next, until a shift moves on. */
export const selectPayCheck = createSelector(
  [
    selectBookedAhead,
    selectLatelyMissed,
    selectWorked,
    selectUnpaidExpenses,
    selectPaymentsNewestFirst,
    selectAgency,
  ],
  (booked, missed, onRecord, expenses, payments, agency): PayCheck => {
    const home = agency?.currency ?? '';
    const inHome = (amount: string): Money => ({ amount, currency: home });
    const grossOf = (some: Payment[]): Totals =>
      totalsOf(
        some.map(({ gross, currency }) => ({ amount: gross, currency })),
        home,
      );

    const ahead = new Set(booked);
    const worked = onRecord.filter(({ shift }) => !ahead.has(shift));
    const unpaidWork = worked.filter(({ owed, hold }) => owed ?? hold);
    const owed = unpaidWork.flatMap(work => work.owed ?? []).map(inHome);
    const pending = payments.filter(({ status }) => status === 'pending');
    const paid = payments.filter(({ status }) => status === 'paid');

    return {
      booked,
      worked,
      unpaidWork,
      missed,
      pending,
      paid,
      unpaidExpenses: expenses.map(expense => ({
        ...expense,
        hold: expense.currency === home ? null : 'other_currency',
      })),
      totals: {
        booked: totalsOf(booked.map(estimatedPay).map(inHome), home),
        unpaid: totalsOf([...owed, ...expenses], home),
        pending: grossOf(pending),
        paid: grossOf(paid),
      },
    };
  },
  { argsMemoize: lruMemoize },
);

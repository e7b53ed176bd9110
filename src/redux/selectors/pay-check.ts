import {
  type Adjustment,
  type Expense,
  type Payment,
  type Shift,
  sumDecimals,
} from '@callmark/contract';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectMissedShifts, selectShiftsAhead } from './agenda';
import { selectExpectedPayOf } from './estimates';
import { createListSelector } from './list-selector';
import {
  selectPaymentsNewestFirst,
  selectUnpaidAdjustments,
  selectUnpaidExpenses,
} from './payments';
import { selectAgency } from './session';
import { selectApplicationByShift } from './shifts';
import {
  asUnderWay,
  hasPaidHours,
  isOnRecord,
  type Pay,
  selectAllWork,
  selectWorkOn,
  type Work,
} from './work';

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

export type UnpaidExpense = Expense & { hold: 'other_currency' | null };

interface Booking {
  id: string;
  shift: Shift;
  estimate: Pay;
}

export interface PayCheck {
  totals: Record<Figure, Totals>;
  /** Still to come or under way, soonest first. The rest are newest first. */
  booked: readonly Booking[];
  /** Leaves out no-shows, and shifts that paid only for being cancelled. */
  worked: readonly Work[];
  /** Owed something, or held. */
  unpaidWork: readonly Work[];
  unpaidExpenses: readonly UnpaidExpense[];
  unpaidAdjustments: readonly Adjustment[];
  /** Bookings that ended with nothing on record. */
  missed: readonly Work[];
  pending: readonly Payment[];
  paid: readonly Payment[];
}

/** A shift counts as booked until it has hours of its own or is paid by hand, so never twice. */
function isStillExpected({ pay, instalments }: Work): boolean {
  return pay ? pay.hours === null : instalments.length === 0;
}

function wasWorked(work: Work): boolean {
  return work.pay
    ? work.attendance !== null || hasPaidHours(work)
    : isOnRecord(work);
}

const selectShiftsBookedAhead = createListSelector(
  [selectShiftsAhead, selectApplicationByShift, selectWorkOn],
  (shifts, applications, workOn) =>
    shifts.filter(
      shift =>
        applications[shift.id]?.status === 'booked' &&
        isStillExpected(workOn(shift)),
    ),
);

const selectBookedAhead = createSelector(
  [selectShiftsBookedAhead, selectExpectedPayOf],
  (shifts, expectedPayOf): Booking[] =>
    shifts.map(shift => ({
      id: shift.id,
      shift,
      estimate: expectedPayOf(shift),
    })),
  { argsMemoize: lruMemoize },
);

const selectMissed = createListSelector(
  [selectMissedShifts, selectWorkOn],
  (shifts, workOn) =>
    shifts
      .map(workOn)
      .filter(work => !isOnRecord(work))
      .reverse(),
);

/** The same object from one moment to the next, until a shift moves on. */
export const selectPayCheck = createSelector(
  [
    selectBookedAhead,
    selectMissed,
    selectAllWork,
    selectUnpaidExpenses,
    selectUnpaidAdjustments,
    selectPaymentsNewestFirst,
    selectAgency,
  ],
  (
    booked,
    missed,
    onRecord,
    expenses,
    adjustments,
    payments,
    agency,
  ): PayCheck => {
    const home = agency?.currency ?? '';
    const inHome = (amount: string): Money => ({ amount, currency: home });
    const grossOf = (some: Payment[]): Totals =>
      totalsOf(
        some.map(({ gross, currency }) => ({ amount: gross, currency })),
        home,
      );

    const ahead = new Set(booked.map(({ id }) => id));
    const worked = onRecord.filter(
      work => wasWorked(work) && !ahead.has(work.id),
    );
    const unpaidWork = onRecord
      .map(work => (ahead.has(work.id) ? asUnderWay(work) : work))
      .filter(
        ({ id, owed, hold }) =>
          owed ?? (ahead.has(id) ? hold === 'open_query' : hold),
      );
    const owed = [
      ...unpaidWork.flatMap(work => work.owed ?? []),
      ...adjustments.map(({ amount }) => amount),
    ].map(inHome);
    const pending = payments.filter(({ status }) => status === 'pending');
    const paid = payments.filter(({ status }) => status === 'paid');

    return {
      booked,
      worked,
      unpaidWork,
      // Offline, or before the server's sweep, no timesheet says so yet.
      missed: missed.map(work => ({ ...work, hold: 'missing_check_in' })),
      pending,
      paid,
      unpaidAdjustments: adjustments,
      unpaidExpenses: expenses.map(expense => ({
        ...expense,
        hold: expense.currency === home ? null : 'other_currency',
      })),
      totals: {
        booked: totalsOf(
          booked.map(({ estimate }) => inHome(estimate.total)),
          home,
        ),
        unpaid: totalsOf([...owed, ...expenses], home),
        pending: grossOf(pending),
        paid: grossOf(paid),
      },
    };
  },
  { argsMemoize: lruMemoize },
);

import {
  type Application,
  similarExpense,
  sumDecimals,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectShownExpensesById, type ShownExpense } from './pending';
import { recordIn } from './records';
import { selectApplicationByShift, selectAppliedShifts } from './shifts';

function rankOf({ entry, date, createdAt }: ShownExpense): string {
  return `${entry ? 1 : 0}${date}${createdAt}`;
}

/** The unsent ones first, and then by date. */
export const selectExpensesNewestFirst = createSelector(
  [selectShownExpensesById],
  (expenses): ShownExpense[] =>
    Object.values(expenses)
      .map(expense => ({ expense, rank: rankOf(expense) }))
      .sort((a, b) => (a.rank < b.rank ? 1 : -1))
      .map(({ expense }) => expense),
);

export function selectExpense(
  state: RootState,
  id: string | undefined,
): ShownExpense | undefined {
  return recordIn(selectShownExpensesById(state), id);
}

/** Those that count, or will once they are sent. */
const selectClaimedExpenses = createSelector(
  [selectExpensesNewestFirst],
  expenses => expenses.filter(({ entry }) => !entry?.refusal),
);

export function selectLookalike(
  state: RootState,
  draft: Parameters<typeof similarExpense>[0],
): ShownExpense | undefined {
  return similarExpense(draft, selectClaimedExpenses(state));
}

/**
 * What counts instead of an expense: the original of one refused as a duplicate, or the
 * copy of a rejected one. One that was entered afresh is known by its receipt, or else by its date and amount.
 */
export function selectRelatedExpense(
  state: RootState,
  expense: ShownExpense,
): ShownExpense | undefined {
  if (expense.entry?.refusal?.code === 'duplicate') {
    return selectLookalike(state, expense);
  }
  if (expense.status !== 'rejected') {
    return undefined;
  }
  const rejectedAt = expense.reviewedAt ?? expense.createdAt;
  const claimed = selectClaimedExpenses(state);
  const later = claimed.filter(
    ({ entry, createdAt }) => entry ?? createdAt > rejectedAt,
  );
  return (
    claimed.find(({ replacesId }) => replacesId === expense.id) ??
    later.find(
      ({ entry, receiptKey }) =>
        (entry?.receipt ?? receiptKey) === expense.receiptKey,
    ) ??
    similarExpense(expense, later)
  );
}

export const selectExpensesOfShift = createSelector(
  [selectExpensesNewestFirst, (_state: RootState, shiftId: string) => shiftId],
  (expenses, shiftId) =>
    expenses.filter(expense => expense.shiftId === shiftId),
);

/** A cancelled booking counts, since the train ticket may already be bought. */
export function acceptsExpenses(application: Application | undefined): boolean {
  return (
    application?.status === 'booked' || application?.status === 'cancelled'
  );
}

export const selectShiftsAcceptingExpenses = createSelector(
  [selectAppliedShifts, selectApplicationByShift],
  (shifts, applications) =>
    shifts.filter(({ id }) => acceptsExpenses(applications[id])),
);

/** What is not yet paid, by status and then by currency, since currencies cannot be added. */
export const selectUnpaidExpenseTotals = createSelector(
  [selectClaimedExpenses],
  expenses => {
    const totals = {
      submitted: new Map<string, string>(),
      approved: new Map<string, string>(),
    };
    for (const { status, currency, amount } of expenses) {
      if (status === 'submitted' || status === 'approved') {
        const total = totals[status];
        total.set(
          currency,
          sumDecimals([total.get(currency) ?? '0.00', amount]),
        );
      }
    }
    return totals;
  },
);

import type { Payment } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectAdjustments, selectExpenses, selectPayments } from './records';

export function selectPayment(
  state: RootState,
  id: string,
): Payment | undefined {
  return selectPayments(state).find(payment => payment.id === id);
}

export const selectPaymentsNewestFirst = createSelector(
  [selectPayments],
  (payments): readonly Payment[] =>
    [...payments].sort((a, b) =>
      a.periodEnd + a.createdAt > b.periodEnd + b.createdAt ? -1 : 1,
    ),
);

/** Approved, and on no payment. Newest first. */
export const selectUnpaidExpenses = createSelector(
  [selectExpenses, selectPayments],
  (expenses, payments) => {
    const onPayments = new Set(
      payments.flatMap(({ lines }) => lines.map(line => line.expenseId)),
    );
    return expenses
      .filter(({ id, status }) => status === 'approved' && !onPayments.has(id))
      .sort((a, b) => (a.date > b.date ? -1 : 1));
  },
);

/** On no payment yet, newest first. One that names a shift is left to that shift's timesheet. */
export const selectUnpaidAdjustments = createSelector(
  [selectAdjustments],
  adjustments =>
    adjustments
      .filter(({ shiftId, paymentId }) => !shiftId && !paymentId)
      .sort((a, b) => (a.date > b.date ? -1 : 1)),
);

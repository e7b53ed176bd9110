import { type Application, sumDecimals } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { selectShownExpensesById, type ShownExpense } from './pending';
import { recordIn } from './records';
import { selectApplicationByShift, selectAppliedShifts } from './shifts';

function rankOf({ entry, date, createdAt }: ShownExpense): string {
  return `${entry ? 1 : 0}${date}${createdAt}`;
}

/** The unsent ones first, and then by date. */
export const selectClaimsNewestFirst = createSelector(
  [selectShownExpensesById],
  (claims): ShownExpense[] =>
    Object.values(claims)
      .map(claim => ({ claim, rank: rankOf(claim) }))
      .sort((a, b) => (a.rank < b.rank ? 1 : -1))
      .map(({ claim }) => claim),
);

export function selectClaim(
  state: RootState,
  id: string | undefined,
): ShownExpense | undefined {
  return recordIn(selectShownExpensesById(state), id);
}

export const selectClaimsOfShift = createSelector(
  [selectClaimsNewestFirst, (_state: RootState, shiftId: string) => shiftId],
  (claims, shiftId) => claims.filter(claim => claim.shiftId === shiftId),
);

/** A cancelled booking counts, since the train ticket may already be bought. */
export function isClaimable(application: Application | undefined): boolean {
  return (
    application?.status === 'booked' || application?.status === 'cancelled'
  );
}

export const selectClaimableShifts = createSelector(
  [selectAppliedShifts, selectApplicationByShift],
  (shifts, applications) =>
    shifts.filter(({ id }) => isClaimable(applications[id])),
);

/** What is not yet paid, by status and then by currency, since currencies cannot be added. */
export const selectUnpaidClaimTotals = createSelector(
  [selectClaimsNewestFirst],
  claims => {
    const totals = {
      submitted: new Map<string, string>(),
      approved: new Map<string, string>(),
    };
    for (const { status, currency, amount, entry } of claims) {
      if (
        (status === 'submitted' || status === 'approved') &&
        !entry?.refusal
      ) {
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

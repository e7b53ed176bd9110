import {
  type HoursQuery,
  type Payment,
  sumDecimals,
  type Timesheet,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { ById } from '../types/cache';
import {
  selectHoursQueries,
  selectPayments,
  selectTimesheets,
} from './records';

/** What one payment holds for one shift. */
export interface Instalment {
  payment: Payment;
  amount: string;
}

function oldestFirst<Item extends { createdAt: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}

function append<Item>(
  groups: Map<string, Item[]>,
  key: string,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

export const selectQueriesByShift = createSelector(
  [selectHoursQueries],
  queries => {
    const byShift = new Map<string, HoursQuery[]>();
    for (const query of oldestFirst(queries)) {
      append(byShift, query.shiftId, query);
    }
    return byShift;
  },
);

export const selectInstalmentsByShift = createSelector(
  [selectPayments],
  payments => {
    const byShift = new Map<string, Instalment[]>();
    for (const payment of oldestFirst(payments)) {
      const amounts = new Map<string, string[]>();
      for (const { shiftId, amount } of payment.lines) {
        if (shiftId) {
          append(amounts, shiftId, amount);
        }
      }
      amounts.forEach((each, shiftId) =>
        append(byShift, shiftId, { payment, amount: sumDecimals(each) }),
      );
    }
    return byShift;
  },
);

export const selectTimesheetByShift = createSelector(
  [selectTimesheets],
  (timesheets): ById<Timesheet> =>
    Object.fromEntries(timesheets.map(each => [each.shiftId, each])),
);

import {
  type Attendance,
  type EarlierLine,
  earnedPay,
  type HoldReason,
  type HoursQuery,
  payableHours,
  type Payment,
  type Shift,
  stillOwed,
  sumDecimals,
  whyStillHeld,
} from '@callmark/contract';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectShownAttendanceByShift } from './attendance';
import { createListSelector } from './list-selector';
import { selectHoursQueries, selectPayments } from './records';
import { selectShiftsByCallTime } from './shifts';

interface WorkLine extends EarlierLine {
  payment: Payment;
}

/** One shift: the time on record, what it earned, and how much of that is on payments. */
export interface Work {
  id: string;
  shift: Shift;
  attendance: Attendance | null;
  /** Oldest first, as are the lines. */
  queries: readonly HoursQuery[];
  lines: readonly WorkLine[];
  hours: string | null;
  earned: string | null;
  owed: string | null;
  hold: HoldReason | null;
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

const selectQueriesByShift = createSelector([selectHoursQueries], queries => {
  const byShift = new Map<string, HoursQuery[]>();
  for (const query of oldestFirst(queries)) {
    append(byShift, query.shiftId, query);
  }
  return byShift;
});

const selectLinesByShift = createSelector([selectPayments], payments => {
  const byShift = new Map<string, WorkLine[]>();
  for (const payment of oldestFirst(payments)) {
    const { createdAt } = payment;
    for (const line of payment.lines) {
      if (line.shiftId) {
        append(byShift, line.shiftId, { ...line, createdAt, payment });
      }
    }
  }
  return byShift;
});

/** It remembers each shift's answer, so that a check-in calculates no other shift again. */
const selectWorkCalculator = createSelector(
  [selectQueriesByShift, selectLinesByShift],
  (queriesByShift, linesByShift) =>
    weakMapMemoize((shift: Shift, attendance: Attendance | null): Work => {
      const { id } = shift;
      const queries = queriesByShift.get(id) ?? [];
      const lines = linesByShift.get(id) ?? [];
      const record = { shift, attendance, queries };
      return {
        id,
        shift,
        attendance,
        queries,
        lines,
        hours: payableHours(record),
        earned: earnedPay(record),
        owed: stillOwed(record, lines),
        hold: whyStillHeld(record, lines),
      };
    }),
);

export const selectWorkOn = createSelector(
  [selectShownAttendanceByShift, selectWorkCalculator],
  (attendances, calculate) =>
    (shift: Shift): Work =>
      calculate(shift, attendances[shift.id] ?? null),
);

export function isOnRecord({ attendance, queries, lines }: Work): boolean {
  return attendance !== null || queries.length > 0 || lines.length > 0;
}

/** Every shift with a check-in, a query or a payment line, newest first. */
export const selectWorked = createListSelector(
  [selectShiftsByCallTime, selectWorkOn],
  (shifts, workOn): readonly Work[] =>
    shifts.map(workOn).filter(isOnRecord).reverse(),
);

/** How far a shift's pay has come. */
export type PayStatus = Payment['status'] | 'held' | 'unpaid' | 'nothing';

export function payStatusOf({ hold, owed, lines }: Work): PayStatus {
  if (hold) {
    return 'held';
  }
  if (owed) {
    return 'unpaid';
  }
  if (lines.length === 0) {
    return 'nothing';
  }
  return lines.every(line => line.payment.status === 'paid')
    ? 'paid'
    : 'pending';
}

/** On payments and still owed. It is what was earned, unless the agency wrote an amount by hand. */
export function worthOf({ lines, owed, earned }: Work): string | null {
  return lines.length > 0
    ? sumDecimals([owed ?? '0.00', ...lines.map(line => line.amount)])
    : earned;
}

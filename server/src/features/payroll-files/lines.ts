import {
  DOUBLE_TIME,
  type Expense,
  type PayElement,
  type PaymentLine,
  type Shift,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { events } from '../events/tables';
import { expenses } from '../expenses/tables';
import { shifts } from '../shifts/tables';
import {
  asBasicPay,
  isEarlyLine,
  readEarlierPayments,
  type StoredPayment,
} from './early-lines';

/** `other` is a line written by hand. */
export type Element = PayElement | 'expense' | 'other';

/** A payment line with what it pays for. On a correction, the hours are always a difference. */
export interface PayLine extends Omit<PaymentLine, 'element' | 'hoursThen'> {
  element: Element;
  /** The one that was worked, or that the expense was for. */
  shift: Pick<Shift, 'title' | 'role' | 'venueName' | 'callTime'> | null;
  client: string | null;
  expense: Pick<Expense, 'category' | 'date'> | null;
}

export function isDoubleTime({ element, name }: PayLine): boolean {
  return element === 'overtime' && name === DOUBLE_TIME;
}

async function readExpenses(
  db: Database,
  ids: readonly string[],
): Promise<Map<string | null, Pick<Expense, 'category' | 'date' | 'shiftId'>>> {
  const { id, category, date, shiftId } = expenses;
  const rows = await db
    .select({ id, category, date, shiftId })
    .from(expenses)
    .where(isAnyId(id, ids));
  return new Map(rows.map(row => [row.id, row]));
}

type PaidShift = NonNullable<PayLine['shift']> &
  Pick<PayLine, 'client'> &
  Pick<Shift, 'payRate' | 'payUnit'>;

async function readShifts(
  db: Database,
  ids: readonly string[],
): Promise<Map<string | null, PaidShift>> {
  const { id, title, role, venueName, callTime, payRate, payUnit } = shifts;
  const { client } = events;
  const rows = await db
    .select({ id, title, role, venueName, callTime, payRate, payUnit, client })
    .from(shifts)
    .leftJoin(events, eq(events.id, shifts.eventId))
    .where(isAnyId(id, ids));
  return new Map(rows.map(row => [row.id, row]));
}

/** Looks up what these payments pay for, and answers with a function that gives the lines of any of them. */
export async function loadPayLines(
  db: Database,
  payments: readonly StoredPayment[],
): Promise<(payment: StoredPayment) => PayLine[]> {
  const all = payments.flatMap(({ lines }) => lines);
  const expensesById = await readExpenses(
    db,
    all.flatMap(({ expenseId }) => expenseId ?? []),
  );
  const shiftsById = await readShifts(
    db,
    [...all, ...expensesById.values()].flatMap(({ shiftId }) => shiftId ?? []),
  );
  const earlier = await readEarlierPayments(db, payments);

  return payment =>
    payment.lines.map(line => {
      const expense = expensesById.get(line.expenseId) ?? null;
      const shift = shiftsById.get(line.shiftId ?? expense?.shiftId ?? null);
      return {
        ...line,
        element: line.expenseId ? 'expense' : (line.element ?? 'other'),
        ...(shift &&
          isEarlyLine(line) &&
          asBasicPay(line, payment, shift, earlier)),
        shift: shift ?? null,
        client: shift?.client ?? null,
        expense,
      };
    });
}

export async function readLines(
  db: Database,
  payment: StoredPayment,
): Promise<PayLine[]> {
  return (await loadPayLines(db, [payment]))(payment);
}

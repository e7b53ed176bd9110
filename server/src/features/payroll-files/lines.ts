import {
  DOUBLE_TIME,
  type Expense,
  type PayElement,
  type PaymentLine,
  type Shift,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { events } from '../events/tables';
import { expenses } from '../expenses/tables';
import { paymentLines, payments } from '../payments/tables';
import { shifts } from '../shifts/tables';

/** `other` is a line written by hand. */
export type Element = PayElement | 'expense' | 'other';

/** A payment line with what it pays for. On a correction, the hours are always a difference. */
export interface PayLine extends Omit<PaymentLine, 'element' | 'hoursThen'> {
  paymentId: string;
  element: Element;
  /** The one that was worked, or that the expense was for. */
  shift: Pick<Shift, 'title' | 'role' | 'venueName' | 'callTime'> | null;
  client: string | null;
  expense: Pick<Expense, 'category' | 'date'> | null;
}

export function isDoubleTime({ element, name }: PayLine): boolean {
  return element === 'overtime' && name === DOUBLE_TIME;
}

// A run made before there were timesheets stored neither element nor rate,
// and its correction holds the shift's new total of hours.
const isEarlyLine = sql`${paymentLines.element} is null and ${paymentLines.hours} is not null`;
const earlier = alias(paymentLines, 'earlier');
const earlierPayment = alias(payments, 'earlier_payment');

const hours = sql<string | null>`case
  when ${isEarlyLine} and ${paymentLines.correction} then ${paymentLines.hours} - coalesce((
    select ${earlier.hours} from ${paymentLines} ${earlier}
    join ${payments} ${earlierPayment} on ${earlierPayment.id} = ${earlier.paymentId}
    where ${earlier.shiftId} = ${paymentLines.shiftId}
      and ${earlier.element} is null and ${earlier.hours} is not null
      and ${earlierPayment.talentId} = ${payments.talentId}
      and ${earlierPayment.createdAt} < ${payments.createdAt}
    order by ${earlierPayment.createdAt} desc limit 1), 0)
  else ${paymentLines.hours} end`;

const rate = sql<string | null>`case
  when ${isEarlyLine} and ${shifts.payUnit} = 'hour'
    and abs(${hours} * ${shifts.payRate} - ${paymentLines.amount}) <= 0.01
  then ${shifts.payRate}::text else ${paymentLines.rate} end`;

const element = sql<Element>`case
  when ${paymentLines.expenseId} is not null then 'expense'
  when ${isEarlyLine} then 'basic'
  else coalesce(${paymentLines.element}, 'other') end`;

/** In each payment's own order. */
export function readLines(
  db: Database,
  paymentIds: readonly string[],
): Promise<PayLine[]> {
  const { title, role, venueName, callTime } = shifts;
  return db
    .select({
      paymentId: paymentLines.paymentId,
      shiftId: paymentLines.shiftId,
      expenseId: paymentLines.expenseId,
      description: paymentLines.description,
      correction: paymentLines.correction,
      name: paymentLines.name,
      amount: paymentLines.amount,
      element,
      hours,
      rate,
      shift: { title, role, venueName, callTime },
      client: events.client,
      expense: { category: expenses.category, date: expenses.date },
    })
    .from(paymentLines)
    .innerJoin(payments, eq(payments.id, paymentLines.paymentId))
    .leftJoin(expenses, eq(expenses.id, paymentLines.expenseId))
    .leftJoin(
      shifts,
      eq(
        shifts.id,
        sql`coalesce(${paymentLines.shiftId}, ${expenses.shiftId})`,
      ),
    )
    .leftJoin(events, eq(events.id, shifts.eventId))
    .where(isAnyId(paymentLines.paymentId, paymentIds))
    .orderBy(paymentLines.paymentId, paymentLines.position);
}

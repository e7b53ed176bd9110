import {
  multiplyDecimals,
  type Payment,
  type PaymentLine,
  type Shift,
  subtractDecimals,
  toHundredths,
} from '@callmark/contract';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { payments } from '../payments/tables';

// A run made before there were timesheets stored neither element nor rate,
// and its correction holds the shift's new total of hours.

export type StoredPayment = Pick<Payment, 'talentId' | 'createdAt' | 'lines'>;
type EarlyLine = PaymentLine & { hours: string };

export function isEarlyLine(line: PaymentLine): line is EarlyLine {
  return line.element === null && line.hours !== null;
}

/** Oldest first, all payments of those who have an early correction among these. */
export async function readEarlierPayments(
  db: Database,
  given: readonly StoredPayment[],
): Promise<StoredPayment[]> {
  const corrected = given
    .filter(({ lines }) =>
      lines.some(line => line.correction && isEarlyLine(line)),
    )
    .map(({ talentId }) => talentId);
  return corrected.length === 0
    ? []
    : db
        .select()
        .from(payments)
        .where(isAnyId(payments.talentId, corrected))
        .orderBy(payments.createdAt);
}

function hoursPaidBefore(
  { shiftId }: EarlyLine,
  { talentId, createdAt }: StoredPayment,
  earlier: readonly StoredPayment[],
): string {
  const last = earlier
    .filter(each => each.talentId === talentId && each.createdAt < createdAt)
    .flatMap(({ lines }) => lines)
    .findLast(line => line.shiftId === shiftId && isEarlyLine(line));
  return last?.hours ?? '0';
}

/** It has the shift's rate only if that explains its amount, give or take the rounding. */
export function asBasicPay(
  line: EarlyLine,
  payment: StoredPayment,
  { payRate, payUnit }: Pick<Shift, 'payRate' | 'payUnit'>,
  earlier: readonly StoredPayment[],
): { element: 'basic'; hours: string; rate: string | null } {
  const hours = line.correction
    ? subtractDecimals(line.hours, hoursPaidBefore(line, payment, earlier))
    : line.hours;
  const error = subtractDecimals(multiplyDecimals(hours, payRate), line.amount);
  const isExplained = payUnit === 'hour' && Math.abs(toHundredths(error)) <= 1;
  return { element: 'basic', hours, rate: isExplained ? payRate : null };
}

import {
  type Agency,
  type Day,
  type Payment,
  sumDecimals,
  toHundredths,
} from '@callmark/contract';
import {
  type Figure,
  FIGURES,
  type PayCheck,
} from '../../../redux/selectors/pay-check';
import type { Lists } from '../../../redux/types/cache';
import { firstOfMonth } from '../../../utils/agency-days';
import { type Month, monthOf } from '../months';

const MONTHS_SHOWN = 6;

export interface MonthPay extends Record<Figure, string> {
  firstDay: Day;
}

interface Sources extends Pick<Lists, 'shifts' | 'expenses'> {
  agency: Pick<Agency, 'currency' | 'timezone'>;
  today: Day;
}

/**
 * The pay check in the agency's currency, by the month of each shift or expense,
 * so that money stays in its month as it is paid. It ends with this month, or
 * with the next once that has a booking.
 */
export function payByMonth(
  check: PayCheck,
  { shifts, expenses, agency: { currency, timezone }, today }: Sources,
): MonthPay[] {
  const monthAt = (later: number): Month =>
    monthOf(firstOfMonth(today, later), timezone);

  function linesIn(month: Month, payments: readonly Payment[]): string[] {
    return payments
      .filter(payment => payment.currency === currency)
      .flatMap(({ lines, periodEnd }) =>
        lines.filter(({ shiftId, expenseId }) => {
          const callTime = shiftId && shifts[shiftId]?.callTime;
          const expense = expenseId ? expenses[expenseId] : undefined;
          return callTime
            ? month.holdsInstant(callTime)
            : month.holdsDay(expense?.date ?? periodEnd);
        }),
      )
      .map(line => line.amount);
  }

  function bookedIn(month: Month): string[] {
    return check.booked
      .filter(({ shift }) => month.holdsInstant(shift.callTime))
      .map(({ estimate }) => estimate.total);
  }

  function payIn(month: Month): MonthPay {
    const work = check.unpaidWork.filter(({ shift }) =>
      month.holdsInstant(shift.callTime),
    );
    const unpaid = [
      ...check.unpaidExpenses.filter(expense => expense.currency === currency),
      ...check.unpaidAdjustments,
    ].filter(({ date }) => month.holdsDay(date));
    return {
      firstDay: month.firstDay,
      booked: sumDecimals(bookedIn(month)),
      unpaid: sumDecimals([
        ...work.flatMap(({ owed }) => owed ?? []),
        ...unpaid.map(({ amount }) => amount),
      ]),
      pending: sumDecimals(linesIn(month, check.pending)),
      paid: sumDecimals(linesIn(month, check.paid)),
    };
  }

  const first = (bookedIn(monthAt(1)).length > 0 ? 2 : 1) - MONTHS_SHOWN;
  return Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    payIn(monthAt(first + index)),
  );
}

export function figuresIn(month: MonthPay): Figure[] {
  return FIGURES.filter(figure => toHundredths(month[figure]) !== 0);
}

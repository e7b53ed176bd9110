import { LIMITS } from '../limits';
import type { Cause } from '../refusals';
import type { Expense } from '../schemas/expense';
import type { PayRules } from '../schemas/pay-rules';
import type { Fault } from '../wording/en';
import { type Day, dayOf } from './agency-time';
import { fromHundredths, toHundredths } from './decimals';

/** For an expense's date and a date of birth. "Future" is by the agency's calendar. */
export function pastDayFault(
  day: Day | null | undefined,
  zone: string,
  now: number,
): Fault | null {
  return day && day > dayOf(now, zone) ? 'date_in_future' : null;
}

export function whyNotChangeExpense({
  status,
}: Pick<Expense, 'status'>): Cause | null {
  return status === 'submitted' ? null : 'expense_reviewed';
}

export function expenseAmountFault(cents: number): Fault | null {
  if (cents > LIMITS.expenseCents) {
    return 'expense_too_large';
  }
  return cents > 0 ? null : 'amount_not_positive';
}

type Spending = Pick<Expense, 'date' | 'amount' | 'currency'>;

/** The first of a person's other expenses that has the same date and amount, and was not rejected. */
export function similarExpense<
  Other extends Spending & { id: string; status: string },
>(
  draft: Spending & { id?: string },
  others: readonly Other[],
): Other | undefined {
  return others.find(
    other =>
      other.id !== draft.id &&
      other.status !== 'rejected' &&
      other.date === draft.date &&
      other.amount === draft.amount &&
      other.currency === draft.currency,
  );
}

/** Null when the agency pays nothing by distance on that day. */
export function mileageOn(
  sets: readonly Pick<PayRules, 'effectiveFrom' | 'mileage'>[],
  day: Day,
): PayRules['mileage'] {
  const [latest] = sets
    .filter(set => set.effectiveFrom <= day)
    .sort((a, b) => (a.effectiveFrom < b.effectiveFrom ? 1 : -1));
  return latest?.mileage ?? null;
}

/** Rounded once, half up, to the currency's own unit. */
export function mileageAmount(
  distance: string,
  rate: string,
  currency: string,
): string {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  }).resolvedOptions();
  const unit = maximumFractionDigits === 0 ? 100 : 1;
  const [whole = '', fraction = ''] = rate.split('.');
  const millionths =
    toHundredths(distance) * Number(whole + fraction.padEnd(4, '0'));
  const step = unit * 10_000;
  return fromHundredths(Math.floor((millionths + step / 2) / step) * unit);
}

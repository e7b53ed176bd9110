import type { Cause } from '../refusals';
import type { Expense } from '../schemas/expense';
import type { Fault } from '../wording/en';
import { type Day, dayOf } from './agency-time';
import { decimalPlacesOf } from './currencies';
import { multiplyDecimals } from './decimals';
import { type RuleSet, rulesOn } from './pricing/policy';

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
  sets: readonly RuleSet[],
  day: Day,
): RuleSet['mileage'] {
  return rulesOn(sets, day).mileage;
}

/** Rounded once, half up, to the currency's own unit. */
export function mileageAmount(
  distance: string,
  rate: string,
  currency: string,
): string {
  return multiplyDecimals(distance, rate, decimalPlacesOf(currency));
}

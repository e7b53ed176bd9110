import type { Cause } from '../refusals';
import type { Expense } from '../schemas/expense';
import type { Fault } from '../wording/en';
import { type Day, dayOf } from './agency-time';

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

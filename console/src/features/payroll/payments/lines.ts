import type { Day, Expense } from '@callmark/contract';
import { useT as useReviewT } from '../../../components/reviews/locale';
import { useFormat } from '../../../lib/format';

export interface Line {
  shiftId: string | null;
  expenseId: string | null;
  description: string;
  amount: string;
}

export interface PaymentValues {
  talentId: string | null;
  period: [Day | null, Day | null];
  payDate: Day | null;
  currency: string;
  lines: Line[];
}

export const BLANK_LINE: Line = {
  shiftId: null,
  expenseId: null,
  description: '',
  amount: '',
};

/** A function that gives the line which repays an expense. */
export function useExpenseLine(): (expense: Expense) => Line {
  const t = useReviewT();
  const format = useFormat();
  return ({ id, category, date, amount }) => ({
    shiftId: null,
    expenseId: id,
    description: `${t(`expense.categories.${category}`)}, ${format.day(date)}`,
    amount,
  });
}

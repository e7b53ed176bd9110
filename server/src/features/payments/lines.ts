import {
  createFormat,
  type Day,
  type Expense,
  memoize,
  type PaymentLine,
  type TimesheetLine,
} from '@callmark/contract';
import type { Outstanding } from './outstanding';

const EXPENSE_NAMES: Record<Expense['category'], string> = {
  travel: 'Travel expense',
  meals: 'Meal expense',
  parking: 'Parking expense',
  other: 'Expense',
};

const english = createFormat('en', 'UTC');
const dayInWords = memoize((day: Day) => english.day(day));

/** A payment line, with nothing in the fields that are not given. */
export function lineOf(
  line: Pick<PaymentLine, 'description' | 'amount'> & Partial<PaymentLine>,
): PaymentLine {
  return {
    shiftId: line.shiftId ?? null,
    expenseId: line.expenseId ?? null,
    description: line.description,
    amount: line.amount,
    hours: line.hours ?? null,
    hoursThen: line.hoursThen ?? null,
    correction: line.correction ?? false,
    element: line.element ?? null,
    name: line.name ?? null,
    rate: line.rate ?? null,
  };
}

function describe(
  { kind, name }: TimesheetLine,
  { shiftTitle, date, isCorrection }: Outstanding,
): string {
  const part = kind === 'basic' ? '' : `: ${name}`;
  return shiftTitle === null
    ? name
    : `${shiftTitle}, ${dayInWords(date)}${part}${isCorrection ? ' (correction)' : ''}`;
}

/** The lines that pay it. */
export function linesFor(item: Outstanding): PaymentLine[] {
  const { shiftId, expenseId, expense, date } = item;
  if (expense) {
    const description = `${EXPENSE_NAMES[expense.category]}, ${dayInWords(date)}`;
    return [lineOf({ expenseId, description, amount: item.amount })];
  }
  return item.lines().map(line =>
    lineOf({
      shiftId,
      description: describe(line, item),
      amount: line.amount,
      hours: line.hours,
      correction: item.isCorrection,
      element: line.kind,
      name: line.name,
      rate: line.rate,
    }),
  );
}

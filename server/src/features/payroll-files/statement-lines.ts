import { type Format, groupBy, msIn } from '@callmark/contract';
import { isDoubleTime, type PayLine } from './lines';
import { STATEMENT_WORDING } from './statement-wording';
import { isExpense, isWages } from './totals';

/** One line of a statement, worded. */
export type Row = Record<
  'label' | 'length' | 'hours' | 'rate' | 'amount',
  string
>;

export interface Section {
  heading: string;
  detail: string;
  rows: Row[];
}

function labelOf(line: PayLine, format: Format): string {
  const { elements, categories } = STATEMENT_WORDING[format.language];
  const { element, expense } = line;
  if (expense) {
    return `${categories[expense.category]}, ${format.day(expense.date)}`;
  }
  const inOwnWords = ['premium', 'adjustment', 'other'].includes(element);
  return (
    (inOwnWords && (line.name ?? line.description)) ||
    elements[isDoubleTime(line) ? 'doubleTime' : element]
  );
}

/** 8.45 hours is easily misread, so it is also given as 8 h 27 min. */
function lengthOf(hours: string, format: Format): string {
  const ms = msIn(hours);
  return `${ms < 0 ? '-' : ''}${format.length(Math.abs(ms))}`;
}

function rowOf(line: PayLine, format: Format, currency: string): Row {
  const { correction } = STATEMENT_WORDING[format.language];
  const label = labelOf(line, format);
  const hours = Number(line.hours) ? line.hours : null;
  return {
    label: line.correction ? `${label} (${correction})` : label,
    length: hours ? lengthOf(hours, format) : '',
    hours: hours ? format.decimal(hours) : '',
    rate: line.rate ? format.rate(line.rate, currency) : '',
    amount: format.money(line.amount, currency),
  };
}

/** A section for each shift in order of time, then one for other pay, and one for expenses. */
export function sectionsOf(
  lines: readonly PayLine[],
  format: Format,
  currency: string,
): Section[] {
  const words = STATEMENT_WORDING[format.language];
  const rowsOf = (some: readonly PayLine[]): Row[] =>
    some.map(line => rowOf(line, format, currency));
  const wages = lines.filter(isWages);
  const worked = [...groupBy(wages, line => line.shiftId).values()]
    .flatMap(group => (group[0]?.shift ? { ...group[0].shift, group } : []))
    .sort((a, b) => Date.parse(a.callTime) - Date.parse(b.callTime));

  return [
    ...worked.map(({ callTime, title, role, venueName, group }) => ({
      heading: `${format.date(callTime)} · ${title}`,
      detail: `${role} · ${venueName}`,
      rows: rowsOf(group),
    })),
    {
      heading: words.otherPay,
      detail: '',
      rows: rowsOf(wages.filter(line => !line.shift)),
    },
    {
      heading: words.expenses,
      detail: '',
      rows: rowsOf(lines.filter(isExpense)),
    },
  ].filter(section => section.rows.length > 0);
}

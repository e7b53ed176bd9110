import { groupBy, sumDecimals, toHundredths } from '@callmark/contract';
import { isDoubleTime, type PayLine } from './lines';

export type Total = Pick<
  PayLine,
  'element' | 'name' | 'hours' | 'rate' | 'amount'
>;

export function sumOf(
  lines: readonly Total[],
  field: 'amount' | 'hours',
): string {
  return sumDecimals(lines.flatMap(line => line[field] ?? []));
}

export const isExpense = ({ element }: Total): boolean => element === 'expense';
export const isWages = (line: Total): boolean => !isExpense(line);

function added(total: Total, line: Total): Total {
  const both = [total, line];
  const hours = (total.hours ?? line.hours) && sumOf(both, 'hours');
  return { ...total, hours, amount: sumOf(both, 'amount') };
}

/** Adds up the lines that agree in these fields, and drops those that cancel out. */
export function totalsBy(
  lines: readonly Total[],
  ...fields: ('element' | 'name' | 'rate')[]
): Total[] {
  const groups = groupBy(lines, line =>
    JSON.stringify(fields.map(field => line[field])),
  );
  return Array.from(groups.values(), group => group.reduce(added)).filter(
    ({ hours, amount }) => toHundredths(amount) || Number(hours),
  );
}

export const BASIC = { element: 'basic', name: 'Basic pay' } as const;

const NAMES: Partial<Record<Total['element'], string>> = {
  basic: BASIC.name,
  expense: 'Expenses',
};

/** It corrects the pay for some hours, by an amount that is not its hours at any rate. */
export function isRepricing({ correction, hours, rate }: PayLine): boolean {
  return correction && hours !== null && rate === null;
}

/** A line as payroll names it. A repricing has a name of its own, so that it never adds up with flat fees. */
export function named(line: PayLine): Total {
  const name = NAMES[line.element] ?? line.name ?? line.description;
  if (!isRepricing(line)) {
    return { ...line, name };
  }
  return Number(line.hours) === 0
    ? { ...line, name: `${name} (rate correction)`, hours: null }
    : { ...line, name: `${name} (correction)` };
}

export interface HoursAtRate {
  rate: string;
  /** All of them, overtime and double time included. */
  worked: string;
  overtime: string;
  doubleTime: string;
}

/** Hourly work only. An overtime line counts with its shift's basic line, since it holds only the extra. */
export function hoursByRate(lines: readonly PayLine[]): HoursAtRate[] {
  const hourly = lines.filter(
    (line): line is PayLine & { rate: string } =>
      line.element === 'basic' && line.rate !== null,
  );
  const rateOfShift = new Map(hourly.map(line => [line.shiftId, line.rate]));
  return Array.from(
    groupBy(hourly, line => line.rate),
    ([rate, basic]) => {
      const extra = lines.filter(
        ({ element, shiftId }) =>
          element === 'overtime' && rateOfShift.get(shiftId) === rate,
      );
      return {
        rate,
        worked: sumOf(basic, 'hours'),
        overtime: sumOf(
          extra.filter(line => !isDoubleTime(line)),
          'hours',
        ),
        doubleTime: sumOf(extra.filter(isDoubleTime), 'hours'),
      };
    },
  );
}

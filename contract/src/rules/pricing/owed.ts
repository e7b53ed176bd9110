import type { TimesheetLine } from '../../schemas/timesheet';
import {
  fromHundredths,
  multiplyDecimals,
  subtractDecimals,
  toHundredths,
} from '../decimals';
import { BASIC_PAY, hasAmount, hoursOf, plainLine, totalOf } from './lines';
import type { LineOnPayment, WorkFacts } from './work';

const isByHand = ({ element, hours }: LineOnPayment): boolean =>
  element === null && hours === null;

/** The sum of the shift's hand-written lines, or null with none. */
export function paidByHand({ paymentLines }: WorkFacts): string | null {
  const lines = paymentLines.filter(isByHand);
  return lines.length > 0 ? totalOf(lines) : null;
}

/** The lines that a hand-written sum pays, in order. One that it pays only in part still owes its hours. */
export function coveredBy(
  sum: string,
  lines: readonly TimesheetLine[],
): TimesheetLine[] {
  let left = toHundredths(sum);
  if (left >= toHundredths(totalOf(lines))) {
    return [...lines];
  }
  const covered: TimesheetLine[] = [];
  for (const line of lines) {
    if (left < toHundredths(line.amount)) {
      return [...covered, plainLine(line, fromHundredths(left))];
    }
    covered.push(line);
    left -= toHundredths(line.amount);
  }
  return covered;
}

/** What payments hold of the shift's wages, as timesheet lines. Whatever was added by hand on top is left out. */
export function paidLinesOf({ paymentLines }: WorkFacts): TimesheetLine[] {
  const paid: TimesheetLine[] = [];
  for (const { element, name, hours, rate, amount, covers } of paymentLines) {
    if (element) {
      paid.push({ kind: element, name: name ?? '', hours, rate, amount });
    } else if (hours) {
      // Before there were timesheets, a correction gave the new total of hours.
      const added = subtractDecimals(hours, hoursOf(paid, 'basic'));
      paid.push({ ...plainLine(BASIC_PAY, amount), hours: added });
    } else {
      paid.push(...(covers ?? []));
    }
  }
  return paid;
}

/**
 * The same for work that has no hours yet. Wages that were paid for it by hand are
 * not taken back meanwhile, though they count toward any cancellation pay.
 */
export function paidAheadOf(
  work: WorkFacts,
  lines: readonly TimesheetLine[],
): TimesheetLine[] {
  const cancelled = lines.some(({ kind }) => kind === 'cancellation');
  const paymentLines = work.paymentLines.map(line =>
    line.covers?.some(({ kind }) => kind === 'basic')
      ? {
          ...line,
          covers: cancelled ? coveredBy(totalOf(line.covers), lines) : [],
        }
      : line,
  );
  return paidLinesOf({ ...work, paymentLines });
}

const negated = (line: TimesheetLine): TimesheetLine => ({
  ...line,
  hours: line.hours && subtractDecimals('0', line.hours),
  amount: subtractDecimals('0', line.amount),
});

/** The sum keeps a rate only if that explains its amount, give or take the rounding. */
function sumOf(
  first: TimesheetLine,
  rest: readonly TimesheetLine[],
  places: number,
): TimesheetLine {
  if (rest.length === 0) {
    return first;
  }
  const all = [first, ...rest];
  const hours = all.some(line => line.hours) ? hoursOf(all, first.kind) : null;
  const amount = totalOf(all);
  const product = multiplyDecimals(hours ?? '0', first.rate ?? '0', places);
  const error = Math.abs(toHundredths(product) - toHundredths(amount));
  const rate = error <= 10 ** (2 - places) ? first.rate : null;
  return { ...first, hours, rate, amount };
}

/** What the next run must carry, by kind, for the payments to equal these lines in hours and amount. */
export function unpaidLines(
  lines: readonly TimesheetLine[],
  paid: readonly TimesheetLine[],
  places: number,
): TimesheetLine[] {
  const byKind = new Map<string, TimesheetLine[]>();
  for (const line of [...lines, ...paid.map(negated)]) {
    const key = `${line.kind} ${line.name}`;
    byKind.set(key, [...(byKind.get(key) ?? []), line]);
  }
  return Array.from(byKind.values())
    .flatMap(([first, ...rest]) => (first ? sumOf(first, rest, places) : []))
    .filter(line => hasAmount(line) || toHundredths(line.hours ?? '0') !== 0);
}

import type { TimesheetLine } from '../../schemas/timesheet';
import {
  hoursIn,
  ratioOf,
  subtractDecimals,
  sumDecimals,
  toHundredths,
} from '../decimals';
import type { RuleSet } from './policy';
import { timeByPremium } from './premiums';
import { paidHoursIn } from './span';
import type { PaidSpan, PayTerms } from './work';

export const BASIC_PAY = { kind: 'basic', name: 'Basic pay' } as const;

/** What one shift is priced by. */
export interface Tariff {
  rules: RuleSet;
  zone: string;
  /** The decimals that amounts are rounded to. */
  places: number;
}

type Label = Pick<TimesheetLine, 'kind' | 'name'>;

/** An hour's pay as a fraction, so that it is never rounded on the way to an amount. */
interface HourlyRate {
  factors: string[];
  divisors?: string[];
}

export function hourlyLine(
  label: Label,
  hours: string,
  { factors, divisors = [] }: HourlyRate,
  places: number,
): TimesheetLine {
  return {
    ...label,
    hours,
    rate: ratioOf(factors, divisors, 4),
    amount: ratioOf([hours, ...factors], divisors, places),
  };
}

export function plainLine(label: Label, amount: string): TimesheetLine {
  return { ...label, hours: null, rate: null, amount };
}

export function totalOf(lines: readonly { amount: string }[]): string {
  return sumDecimals(lines.map(line => line.amount));
}

export function hoursOf(
  lines: readonly TimesheetLine[],
  ...kinds: TimesheetLine['kind'][]
): string {
  return sumDecimals(
    lines.map(({ kind, hours }) => (kinds.includes(kind) && hours) || '0.00'),
  );
}

export const hasAmount = ({ amount }: TimesheetLine): boolean =>
  toHundredths(amount) !== 0;

/** What the time itself earns. No hours earn nothing, flat fee or not. */
export function workedLines(
  { payRate, payUnit }: PayTerms,
  span: PaidSpan,
  { rules, zone, places }: Tariff,
): TimesheetLine[] {
  const hours = paidHoursIn(span);
  if (toHundredths(hours) <= 0) {
    return [];
  }
  if (payUnit === 'shift') {
    return [{ ...plainLine(BASIC_PAY, ratioOf([payRate], [], places)), hours }];
  }
  const rate = { factors: [payRate] };
  const short = subtractDecimals(rules.minimumHours ?? '0.00', hours);
  const extras = [
    hourlyLine(
      { kind: 'minimum', name: 'Minimum hours top-up' },
      short,
      rate,
      places,
    ),
    ...Array.from(
      timeByPremium(span, rules.premiums, zone),
      ([{ name, percent }, ms]) =>
        hourlyLine(
          { kind: 'premium', name },
          hoursIn(ms),
          { factors: [payRate, percent], divisors: ['100'] },
          places,
        ),
    ),
  ];
  return [
    hourlyLine(BASIC_PAY, hours, rate, places),
    ...extras.filter(({ amount }) => toHundredths(amount) > 0),
  ];
}

export function withHolidayPay(
  lines: TimesheetLine[],
  { rules: { holidayPayPercent }, places }: Tariff,
): TimesheetLine[] {
  const holiday = plainLine(
    { kind: 'holiday', name: 'Holiday pay' },
    ratioOf([totalOf(lines), holidayPayPercent ?? '0'], ['100'], places),
  );
  return hasAmount(holiday) ? [...lines, holiday] : lines;
}

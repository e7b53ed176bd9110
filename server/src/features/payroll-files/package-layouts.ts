import {
  adpFileName,
  groupBy,
  ratioOf,
  subtractDecimals,
  sumDecimals,
  toHundredths,
} from '@callmark/contract';
import { figure, type Layout } from './csv';
import type { Element, PayLine } from './lines';
import type { Payee } from './payees';
import {
  BASIC,
  type HoursAtRate,
  hoursByRate,
  isExpense,
  isRepricing,
  isWages,
  named,
  sumOf,
  type Total,
  totalsBy,
} from './totals';

// A payroll package prices the hours that it is given. So each layout gives an
// hour once, and as amounts only what that arithmetic leaves unpaid.

const OVERTIME = '1.5';
const DOUBLE_TIME = '2';

const linesOf = ({ payments }: Payee): PayLine[] =>
  payments.flatMap(payment => payment.lines);

function priceOf(hours: string, rate: string, factor = '1'): string {
  return ratioOf([hours, rate, factor], [], 2);
}

/** Takes from an element what the package pays for it by the hour. */
function less(label: Pick<Total, 'element' | 'name'>, amount: string): Total {
  const negative = subtractDecimals('0', amount);
  return { ...label, hours: null, rate: null, amount: negative };
}

const hasAmount = ({ amount }: Total): boolean => toHundredths(amount) !== 0;

/** For its import of a mix of payments, additions and deductions. Overtime's extra is an addition. */
export const BRIGHTPAY_LAYOUT: Layout = {
  fileName: 'payroll-brightpay.csv',
  bom: true,
  columns: [
    'Employee works number',
    'Employee first name',
    'Employee surname',
    'Description',
    'Rate per hour',
    'Number of normal hours',
    'Addition description',
    'Addition amount',
    'Expenses',
  ],
  rowsOf(payee) {
    const lines = linesOf(payee);
    const hourly = hoursByRate(lines);
    const left = [
      ...lines.map(named),
      ...hourly.map(({ worked, rate }) => less(BASIC, priceOf(worked, rate))),
    ];
    return [
      ...hourly.map(({ worked, rate }) => ({
        Description: BASIC.name,
        'Rate per hour': figure(rate),
        'Number of normal hours': figure(worked),
      })),
      ...totalsBy(left, 'element', 'name')
        .filter(hasAmount)
        .map(total =>
          isExpense(total)
            ? { Expenses: figure(total.amount) }
            : {
                'Addition description': total.name,
                'Addition amount': figure(total.amount),
              },
        ),
    ].map(row => ({
      'Employee works number': payee.payrollRef,
      'Employee first name': payee.firstName,
      'Employee surname': payee.lastName,
      ...row,
    }));
  },
};

/** The employer sets these earnings codes up in ADP. */
const ADP_CODES: Record<Element, string> = {
  basic: 'BAS',
  minimum: 'MIN',
  premium: 'PRM',
  overtime: 'OTP',
  cancellation: 'CAN',
  adjustment: 'ADJ',
  holiday: 'HOL',
  other: 'OTH',
  expense: 'EXP',
};

function lessPaidByAdp({ rate, worked, overtime }: HoursAtRate): Total[] {
  const basic = priceOf(worked, rate);
  const paid = sumDecimals([
    priceOf(subtractDecimals(worked, overtime), rate),
    priceOf(overtime, rate, OVERTIME),
  ]);
  return [
    less(BASIC, basic),
    less({ element: 'overtime', name: null }, subtractDecimals(paid, basic)),
  ];
}

/** `O/T Hours` earn time and a half, so they leave `Reg Hours`. Double time has no column: its extra is an amount. */
export function adpLayout(companyCode: string): Layout {
  return {
    fileName: adpFileName(companyCode),
    bom: false,
    columns: [
      'Co Code',
      'Batch ID',
      'File #',
      'Reg Hours',
      'O/T Hours',
      'Temp Rate',
      'Earnings 3 Code',
      'Earnings 3 Amount',
      'Employee Name',
    ],
    rowsOf(payee) {
      const lines = linesOf(payee);
      const hourly = hoursByRate(lines);
      const left = [
        ...lines.filter(line => !isRepricing(line)),
        ...hourly.flatMap(lessPaidByAdp),
      ];
      return [
        ...hourly.map(({ rate, worked, overtime }) => ({
          'Reg Hours': figure(subtractDecimals(worked, overtime)),
          'O/T Hours': figure(overtime) || null,
          'Temp Rate': figure(rate),
        })),
        ...[left, lines.filter(isRepricing)]
          .flatMap(some => totalsBy(some, 'element'))
          .filter(hasAmount)
          .map(({ element, amount }) => ({
            'Earnings 3 Code': ADP_CODES[element],
            'Earnings 3 Amount': figure(amount),
          })),
      ].map(row => ({
        'Co Code': companyCode,
        'Batch ID': 'CALLMARK',
        'File #': payee.payrollRef,
        'Employee Name': `${payee.firstName} ${payee.lastName}`.trim(),
        ...row,
      }));
    },
  };
}

/** What Gusto pays at one of the rates that it holds for a person. */
interface GustoJob {
  /** Gusto tells a person's rates apart by it. */
  title: string | null;
  rate: string;
  hourly: readonly HoursAtRate[];
}

function gustoJobs(
  lines: readonly PayLine[],
  rateOnFile: string | undefined,
): GustoJob[] {
  const hourly = hoursByRate(lines);
  if (rateOnFile || hourly.length < 2) {
    return [
      { title: null, rate: rateOnFile ?? hourly[0]?.rate ?? '0', hourly },
    ];
  }
  return [...groupBy(lines, line => line.shift?.role ?? '')].flatMap(
    ([role, inRole]) =>
      hoursByRate(inRole).map((hours, _, rates) => ({
        title: rates.length > 1 ? `${role} ${hours.rate}` : role,
        rate: hours.rate,
        hourly: [hours],
      })),
  );
}

function gustoHours({
  hourly,
}: GustoJob): Record<'regular' | 'overtime' | 'doubleTime', string> {
  const sum = (kind: Exclude<keyof HoursAtRate, 'rate'>): string =>
    sumDecimals(hourly.map(hours => hours[kind]));
  const [overtime, doubleTime] = [sum('overtime'), sum('doubleTime')];
  const regular = subtractDecimals(
    sum('worked'),
    sumDecimals([overtime, doubleTime]),
  );
  return { regular, overtime, doubleTime };
}

function paidByGusto(job: GustoJob): string[] {
  const { regular, overtime, doubleTime } = gustoHours(job);
  return [
    priceOf(regular, job.rate),
    priceOf(overtime, job.rate, OVERTIME),
    priceOf(doubleTime, job.rate, DOUBLE_TIME),
  ];
}

/**
 * It has no rates: Gusto uses those on its own file. The hours are those that were worked, so a
 * deduction or a higher rate on file makes the bonus negative. A zero overwrites what an earlier
 * upload entered, where a blank would pay it again.
 */
export function gustoLayout(rateOnFile: string | undefined): Layout {
  return {
    fileName: 'payroll-gusto.csv',
    bom: false,
    columns: [
      'first_name',
      'last_name',
      'regular_hours',
      'overtime_hours',
      'double_overtime_hours',
      'bonus',
      'reimbursement',
      'gusto_employee_id',
      'personal_note',
      'title',
    ],
    rowsOf(payee) {
      const lines = linesOf(payee);
      const jobs = gustoJobs(lines, rateOnFile);
      const wages = sumOf(lines.filter(isWages), 'amount');
      const worked = hoursByRate(lines).map(
        each => `${each.worked} h @ ${each.rate}`,
      );
      const repriced = totalsBy(
        lines.filter(isRepricing).map(named),
        'name',
      ).map(({ name, amount }) => `${name} ${amount}`);
      const amounts = {
        bonus: figure(
          subtractDecimals(wages, sumDecimals(jobs.flatMap(paidByGusto))),
        ),
        reimbursement: figure(sumOf(lines.filter(isExpense), 'amount')),
        personal_note: [`Total ${wages}`, ...worked, ...repriced].join('; '),
      };
      return jobs.map((job, index) => {
        const { regular, overtime, doubleTime } = gustoHours(job);
        return {
          first_name: payee.firstName,
          last_name: payee.lastName,
          gusto_employee_id: payee.payrollRef,
          title: job.title,
          regular_hours: figure(regular),
          overtime_hours: figure(overtime),
          double_overtime_hours: figure(doubleTime),
          ...(index === 0 && amounts),
        };
      });
    },
  };
}

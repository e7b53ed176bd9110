import { dayOf, groupBy, kindOfLine, memoize } from '@callmark/contract';
import { figure, type Layout } from './csv';
import { isExpense, isWages, named, totalsBy } from './totals';

/** A row for each payment line. Programs read these columns by position, so new ones go last. */
export function paymentsLayout(zone: string): Layout {
  const workDayOf = memoize((callTime: string) => dayOf(callTime, zone));
  return {
    fileName: 'payments.csv',
    bom: true,
    columns: [
      'lastName',
      'firstName',
      'email',
      'periodStart',
      'periodEnd',
      'payDate',
      'status',
      'paidOn',
      'kind',
      'description',
      'hours',
      'amount',
      'gross',
      'currency',
      'paymentId',
      'talentId',
      'shiftId',
      'expenseId',
      'payrollRef',
      'workDate',
      'role',
      'client',
      'element',
      'rate',
    ],
    rowsOf: ({ lastName, firstName, email, payrollRef, payments }) =>
      payments.flatMap(payment => {
        const paidOn = payment.paidAt && dayOf(payment.paidAt, zone);
        return payment.lines.map((line, position) => ({
          lastName,
          firstName,
          email,
          periodStart: payment.periodStart,
          periodEnd: payment.periodEnd,
          payDate: payment.payDate,
          status: payment.status,
          paidOn,
          kind: kindOfLine(line),
          description: line.description,
          hours: figure(line.hours),
          amount: figure(line.amount),
          // Once a payment, so that this column adds up to the same as the amounts.
          gross: position === 0 ? figure(payment.gross) : null,
          currency: payment.currency,
          paymentId: payment.id,
          talentId: payment.talentId,
          shiftId: line.shiftId,
          expenseId: line.expenseId,
          payrollRef,
          workDate:
            line.expense?.date ??
            (line.shift && workDayOf(line.shift.callTime)),
          role: line.shift?.role,
          client: line.client,
          element: line.element,
          rate: figure(line.rate),
        }));
      }),
  };
}

/** A row for each person, element and rate. */
export const STANDARD_LAYOUT: Layout = {
  fileName: 'payroll.csv',
  bom: true,
  columns: [
    'payrollRef',
    'lastName',
    'firstName',
    'element',
    'name',
    'hours',
    'rate',
    'wages',
    'expenses',
    'currency',
    'talentId',
  ],
  rowsOf: ({ id: talentId, payrollRef, lastName, firstName, payments }) =>
    [...groupBy(payments, payment => payment.currency)].flatMap(
      ([currency, inCurrency]) => {
        const lines = inCurrency.flatMap(payment => payment.lines).map(named);
        const ordered = [...lines.filter(isWages), ...lines.filter(isExpense)];
        return totalsBy(ordered, 'element', 'name', 'rate').map(total => ({
          payrollRef,
          lastName,
          firstName,
          element: total.element,
          name: total.name,
          hours: figure(total.hours),
          rate: figure(total.rate),
          [isExpense(total) ? 'expenses' : 'wages']: figure(total.amount),
          currency,
          talentId,
        }));
      },
    ),
};

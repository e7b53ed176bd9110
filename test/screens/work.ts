import {
  type Attendance,
  type Payment,
  type PaymentLine,
  type Shift,
  sumDecimals,
} from '@callmark/contract';
import { anApplication, anAttendance, aPayment, aShift } from './records';

/** A booking on that day, clocked on time: 7 h 20 min at 12.21, which earns 89.50. */
export function workOn(
  day: string,
  clocked: Partial<Attendance> | null = {},
  terms: Partial<Shift> = {},
) {
  const shift = aShift({
    callTime: `${day}T09:00:00.000Z`,
    endTime: `${day}T16:20:00.000Z`,
    ...terms,
  });
  const shiftId = shift.id;
  return {
    shift,
    shiftId,
    application: anApplication({ shiftId }),
    attendance:
      clocked &&
      anAttendance({
        shiftId,
        checkInAt: shift.callTime,
        checkOutAt: shift.endTime,
        hours: '7.33',
        ...clocked,
      }),
    /** As a pay run would write it. */
    line: { shiftId, amount: '89.50', hours: '7.33' },
  };
}

export const NO_CHECK_OUT = { checkOutAt: null, hours: null };

export const reviewedAs = (reviewedHours: string) => ({
  reviewedHours,
  reviewedAt: '2027-06-14T08:30:00.000Z',
});

export const listsOf = (...work: ReturnType<typeof workOn>[]) => ({
  shifts: work.map(({ shift }) => shift),
  applications: work.map(({ application }) => application),
  attendance: work.flatMap(({ attendance }) => attendance ?? []),
});

export const PAID = {
  status: 'paid',
  paidAt: '2027-06-11T09:00:00.000Z',
} as const;

export const paymentOf = (
  lines: (Partial<PaymentLine> & { amount: string })[],
  fields: Partial<Payment> = {},
) =>
  aPayment({
    gross: sumDecimals(lines.map(({ amount }) => amount)),
    lines: lines.map(line => ({
      shiftId: null,
      expenseId: null,
      description: 'By hand',
      hours: null,
      hoursThen: null,
      correction: false,
      ...line,
    })),
    ...fields,
  });

import {
  type Attendance,
  estimatePay,
  hoursBetween,
  msIn,
  type Payment,
  type PaymentLine,
  type PayRules,
  type Shift,
  subtractDecimals,
  sumDecimals,
  type Timesheet,
  toMs,
} from '@callmark/contract';
import {
  agency,
  anApplication,
  anAttendance,
  aPayment,
  aShift,
  aTimesheet,
} from './records';

/** A booking on that day, clocked on time: 7 h 20 min at 12.21, which earns 89.50. */
export function workOn(
  day: string,
  clocked: Partial<Attendance> | null = {},
  terms: Partial<Shift> = {},
  ruleSets: PayRules[] = [],
) {
  const shift = aShift({
    callTime: `${day}T09:00:00.000Z`,
    endTime: `${day}T16:20:00.000Z`,
    ...terms,
  });
  const shiftId = shift.id;
  const { checkInAt = shift.callTime, checkOutAt = shift.endTime } =
    clocked ?? {};
  const times = { shiftId, checkInAt, checkOutAt };
  const pay =
    checkOutAt &&
    estimatePay(shift, { ...agency, ruleSets }, { checkInAt, checkOutAt });
  const hours = checkOutAt && hoursBetween(checkInAt, checkOutAt);
  return {
    shift,
    shiftId,
    application: anApplication({ shiftId }),
    attendance: clocked && anAttendance({ ...times, hours, ...clocked }),
    timesheet:
      clocked &&
      aTimesheet({
        ...times,
        workDate: day,
        ...(pay ? { ...pay, owed: pay.total } : heldFor('missing_check_out')),
      }),
    /** As a pay run would write it. */
    line: {
      shiftId,
      element: 'basic',
      name: 'Basic pay',
      hours: '7.33',
      rate: '12.21',
      amount: '89.50',
    } as const,
  };
}

type TestWork = ReturnType<typeof workOn>;

export const NO_CHECK_OUT = { checkOutAt: null };

export const heldFor = (holdReason: Timesheet['holdReason']) =>
  ({ status: 'held', holdReason }) as const;

export const withSheet = (work: TestWork, fields: Partial<Timesheet>) => ({
  ...work,
  timesheet: aTimesheet({
    shiftId: work.shiftId,
    ...work.timesheet,
    ...fields,
  }),
});

export const settled = (work: TestWork) =>
  withSheet(work, { status: 'settled', owed: '0.00' });

/** With the hours that the agency set, when so much was already on payments. */
export function reviewedAs(work: TestWork, hours: string, paid = '0.00') {
  const startAt = toMs(work.shift.callTime);
  const times = { startAt, endAt: startAt + msIn(hours), breakMin: 0 };
  const pay = estimatePay(work.shift, { ...agency, ruleSets: [] }, times);
  const owed = subtractDecimals(pay.total, paid);
  const status = owed === '0.00' ? 'settled' : 'ready';
  return withSheet(work, {
    ...pay,
    owed,
    status,
    holdReason: null,
    decidedBy: 'review',
  });
}

export const listsOf = (...work: TestWork[]) => ({
  shifts: work.map(({ shift }) => shift),
  applications: work.map(({ application }) => application),
  attendance: work.flatMap(({ attendance }) => attendance ?? []),
  timesheets: work.flatMap(({ timesheet }) => timesheet ?? []),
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
      element: null,
      name: null,
      rate: null,
      ...line,
    })),
    ...fields,
  });

import {
  type Attendance,
  estimatePay,
  type HoursQuery,
  type Payment,
  type PayPolicy,
  type Shift,
  sumDecimals,
  type Timesheet,
  toHundredths,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import { selectShownAttendanceByShift } from './attendance';
import {
  type Instalment,
  selectInstalmentsByShift,
  selectQueriesByShift,
  selectTimesheetByShift,
} from './by-shift';
import { selectPayPolicy } from './estimates';
import { createListSelector } from './list-selector';
import { shiftsWithIds } from './shifts';

export type Pay = Pick<
  Timesheet,
  'startAt' | 'endAt' | 'breakMin' | 'hours' | 'lines' | 'total'
>;

/** `other` is a reason that this release does not know. */
export type Hold = NonNullable<Timesheet['holdReason']> | 'other';

/** All that the phone has about a person's time on one shift. */
interface Records {
  shift: Shift;
  attendance: Attendance | null;
  timesheet: Timesheet | null;
  /** Oldest first, as are the instalments. */
  queries: readonly HoursQuery[];
  instalments: readonly Instalment[];
}

export interface Work extends Records {
  id: string;
  /** Null until there are hours, or something to pay without them. */
  pay: Pay | null;
  /** No timesheet knows of the check-out yet, so `pay` is the phone's estimate. */
  isEstimate: boolean;
  /** Null when nothing is. */
  owed: string | null;
  hold: Hold | null;
}

/** The timesheet's reason, unless the phone knows of a query or a clocking that it has yet to reflect. */
function holdOf({
  attendance,
  timesheet,
  queries,
  instalments,
}: Records): Hold | null {
  if (queries.some(({ status }) => status === 'open')) {
    return 'open_query';
  }
  const hold =
    timesheet?.status === 'held' ? (timesheet.holdReason ?? 'other') : null;
  const awaitsClocking = timesheet
    ? timesheet.status === 'working' ||
      hold === 'missing_check_in' ||
      hold === 'missing_check_out'
    : instalments.length === 0;
  if (attendance && awaitsClocking) {
    return attendance.checkOutAt ? null : 'missing_check_out';
  }
  return hold;
}

function estimateOf(
  { shift, attendance, timesheet, instalments }: Records,
  policy: PayPolicy,
): Pay | null {
  const { checkInAt, checkOutAt } = attendance ?? {};
  const isPriced = timesheet?.checkOutAt ?? timesheet?.endAt ?? instalments[0];
  return checkInAt && checkOutAt && !isPriced
    ? estimatePay(shift, policy, { checkInAt, checkOutAt })
    : null;
}

function workOf(records: Records, policy: PayPolicy): Work {
  const { shift, timesheet } = records;
  const estimate = estimateOf(records, policy);
  const owed = estimate?.total ?? timesheet?.owed ?? '0.00';
  return {
    ...records,
    id: shift.id,
    pay:
      estimate ?? (timesheet?.hours || timesheet?.lines[0] ? timesheet : null),
    isEstimate: estimate !== null,
    owed: toHundredths(owed) === 0 ? null : owed,
    hold: holdOf(records),
  };
}

/** It remembers each shift's answer, so that a check-in draws no other shift's row again. */
const selectWorkBuilder = createSelector(
  [selectQueriesByShift, selectInstalmentsByShift, selectPayPolicy],
  (queriesByShift, instalmentsByShift, policy) => {
    const known = new WeakMap<Shift, Work>();
    return (
      shift: Shift,
      attendance: Attendance | null,
      timesheet: Timesheet | null,
    ): Work => {
      let work = known.get(shift);
      if (work?.attendance !== attendance || work.timesheet !== timesheet) {
        const queries = queriesByShift.get(shift.id) ?? [];
        const instalments = instalmentsByShift.get(shift.id) ?? [];
        work = workOf(
          { shift, attendance, timesheet, queries, instalments },
          policy,
        );
        known.set(shift, work);
      }
      return work;
    };
  },
);

export const selectWorkOn = createSelector(
  [selectShownAttendanceByShift, selectTimesheetByShift, selectWorkBuilder],
  (attendances, timesheets, build) =>
    (shift: Shift): Work =>
      build(shift, attendances[shift.id] ?? null, timesheets[shift.id] ?? null),
);

/** Whether there is anything to show, which there is not for a booking that merely ended. */
export function isOnRecord({
  attendance,
  queries,
  instalments,
  pay,
}: Work): boolean {
  return (
    attendance !== null ||
    pay !== null ||
    queries.length + instalments.length > 0
  );
}

/** Whether pay waits for the person to say when they worked. */
export function needsTimes({ hold }: Work): boolean {
  return hold === 'missing_check_in' || hold === 'missing_check_out';
}

/** For a shift that is still going on, where no check-out is missing yet. */
export function asUnderWay(work: Work): Work {
  return work.hold === 'missing_check_out' ? { ...work, hold: null } : work;
}

export function hasPaidHours({ pay }: Work): boolean {
  return pay?.hours ? toHundredths(pay.hours) > 0 : false;
}

const selectShiftsWithRecords = shiftsWithIds(
  createListSelector(
    [
      selectTimesheetByShift,
      selectShownAttendanceByShift,
      selectQueriesByShift,
      selectInstalmentsByShift,
    ],
    (timesheets, attendances, queries, instalments) => [
      ...new Set([
        ...Object.keys(timesheets),
        ...Object.keys(attendances),
        ...queries.keys(),
        ...instalments.keys(),
      ]),
    ],
  ),
);

/** Every shift that is on record, newest first. */
export const selectAllWork = createListSelector(
  [selectShiftsWithRecords, selectWorkOn],
  (shifts, workOn): readonly Work[] =>
    shifts.map(workOn).filter(isOnRecord).reverse(),
);

/** How far a shift's pay has come. */
export type PayStatus =
  Payment['status'] | 'unsent' | 'held' | 'unpaid' | 'nothing';

export function payStatusOf({
  attendance,
  isEstimate,
  hold,
  owed,
  instalments,
}: Work): PayStatus {
  if (isEstimate && attendance?.syncState === 'pending') {
    return 'unsent';
  }
  if (hold) {
    return 'held';
  }
  if (owed) {
    return 'unpaid';
  }
  if (instalments.length === 0) {
    return 'nothing';
  }
  return instalments.every(({ payment }) => payment.status === 'paid')
    ? 'paid'
    : 'pending';
}

/** On payments and still owed. It is the timesheet's total, unless the agency paid more by hand. */
export function worthOf({ instalments, owed, pay }: Work): string | null {
  return instalments.length > 0
    ? sumDecimals([owed ?? '0.00', ...instalments.map(({ amount }) => amount)])
    : (pay?.total ?? null);
}

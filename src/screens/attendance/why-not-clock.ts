import {
  type Cause,
  type Shift,
  whyNotCheckIn,
  whyNotCheckOut,
} from '@callmark/contract';
import { selectShownAttendanceByShift } from '../../redux/selectors/attendance';
import { selectAgency } from '../../redux/selectors/session';
import { selectApplicationByShift } from '../../redux/selectors/shifts';
import type { RootState } from '../../redux/store/store';

export interface ClockAction {
  shift: Shift;
  direction: 'in' | 'out';
}

/** `done`: it has been done already, and the first time stands. */
export function whyNotClock(
  state: RootState,
  { shift, direction }: ClockAction,
  now: number,
): Cause | 'done' | null {
  const attendance = selectShownAttendanceByShift(state)[shift.id];
  if (direction === 'out') {
    return attendance?.checkOutAt
      ? 'done'
      : whyNotCheckOut(attendance?.checkInAt ?? null, now);
  }
  if (attendance) {
    return 'done';
  }
  const agency = selectAgency(state);
  const booked = selectApplicationByShift(state)[shift.id]?.status === 'booked';
  return agency
    ? whyNotCheckIn({ shift, agency, booked }, now)
    : 'unauthenticated';
}

import type { Cause } from '../refusals';
import type { Agency } from '../schemas/agency';
import type { Application } from '../schemas/application';
import type { Shift } from '../schemas/shift';
import type { TimeOff } from '../schemas/time-off';
import { HOUR_MS, toMs } from './agency-time';
import {
  fallsOnDays,
  hasBegun,
  overlaps,
  shiftStatusAt,
  type ShiftTimes,
} from './shifts';

const CONFIRM_WITHIN_MS = 48 * HOUR_MS;

type ShiftState = ShiftTimes & Pick<Shift, 'status'>;

/** A person's bookings and time off. */
export interface Commitments {
  booked: readonly ShiftTimes[];
  timeOff: readonly Pick<TimeOff, 'startDate' | 'endDate' | 'status'>[];
  zone: string;
}

export function isActive({ status }: Pick<Application, 'status'>): boolean {
  return status === 'applied' || status === 'booked';
}

const CAUSE_BY_STATUS = {
  open: null,
  full: 'shift_full',
  cancelled: 'shift_cancelled',
  completed: 'shift_ended',
} as const;

/** Why a person cannot take a spot on a shift. Applying and booking both ask. */
export function whyNotBook(
  shift: ShiftState,
  { booked, timeOff, zone }: Commitments,
  now: number,
): Cause | null {
  const closed = CAUSE_BY_STATUS[shiftStatusAt(shift, now)];
  if (closed) {
    return closed;
  }
  if (booked.some(other => overlaps(shift, other))) {
    return 'overlaps_booking';
  }
  const away = timeOff.some(
    days => days.status === 'approved' && fallsOnDays(shift, days, zone),
  );
  return away ? 'overlaps_time_off' : null;
}

export function whyNotApply(
  shift: ShiftState,
  person: Commitments & { hasActiveApplication: boolean },
  now: number,
): Cause | null {
  return person.hasActiveApplication
    ? 'already_applied'
    : whyNotBook(shift, person, now);
}

export type ApplicationOutcome = Application['status'] | 'filled' | 'ended';

const OUTCOME_WHILE_UNANSWERED = {
  open: 'applied',
  full: 'filled',
  cancelled: 'cancelled',
  completed: 'ended',
} as const;

/** What became of an application. An unanswered one shows whether its shift has filled, ended or been cancelled. */
export function outcomeOf(
  { status }: Pick<Application, 'status'>,
  shift: ShiftState,
  now: number,
): ApplicationOutcome {
  return status === 'applied'
    ? OUTCOME_WHILE_UNANSWERED[shiftStatusAt(shift, now)]
    : status;
}

export interface Booking {
  application: Pick<Application, 'status'>;
  shift: ShiftTimes;
  checkedIn: boolean;
}

/** "Can't make it" is for a booking that has not begun. */
export function whyNotRelease(booking: Booking, now: number): Cause | null {
  if (booking.application.status !== 'booked') {
    return 'not_booked';
  }
  if (booking.checkedIn) {
    return 'already_checked_in';
  }
  return hasBegun(booking.shift, now) ? 'shift_begun' : null;
}

/** "I'll be there" can be said in the 48 hours before the call time. */
export function whyNotConfirm(booking: Booking, now: number): Cause | null {
  const early = toMs(booking.shift.callTime) - now > CONFIRM_WITHIN_MS;
  return whyNotRelease(booking, now) ?? (early ? 'too_early_to_confirm' : null);
}

/** With enough notice, dropping out cancels the booking. Later it is only a request. */
export function releasesAtOnce(
  shift: ShiftTimes,
  agency: Pick<Agency, 'releaseNoticeHours'>,
  now: number,
): boolean {
  return toMs(shift.callTime) - now > agency.releaseNoticeHours * HOUR_MS;
}

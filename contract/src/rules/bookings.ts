import type { Cause } from '../refusals';
import type { Agency } from '../schemas/agency';
import type { Application } from '../schemas/application';
import type { Offer } from '../schemas/offer';
import type { Shift } from '../schemas/shift';
import type { TimeOff } from '../schemas/time-off';
import { HOUR_MS, toMs } from './agency-time';
import {
  fallsOnDays,
  hasBegun,
  hasEnded,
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

/** What a person already has at that time, if anything. */
export function clashOf(
  shift: ShiftTimes,
  { booked, timeOff, zone }: Commitments,
): 'overlaps_booking' | 'overlaps_time_off' | null {
  if (booked.some(other => overlaps(shift, other))) {
    return 'overlaps_booking';
  }
  const away = timeOff.some(
    days => days.status === 'approved' && fallsOnDays(shift, days, zone),
  );
  return away ? 'overlaps_time_off' : null;
}

/** Why a shift takes nobody more. */
export function whyClosed(shift: ShiftState, now: number): Cause | null {
  return CAUSE_BY_STATUS[shiftStatusAt(shift, now)];
}

/** Why a person cannot take a spot on a shift. Nothing overrides these. */
export function whyNotBook(
  shift: ShiftState,
  person: Commitments,
  now: number,
): Cause | null {
  return whyClosed(shift, now) ?? clashOf(shift, person);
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

/** What became of an application. An unanswered one shows whether its shift has ended, been cancelled or `filled`, which is the waiting list. */
export function outcomeOf(
  { status }: Pick<Application, 'status'>,
  shift: ShiftState,
  now: number,
): ApplicationOutcome {
  return status === 'applied'
    ? OUTCOME_WHILE_UNANSWERED[shiftStatusAt(shift, now)]
    : status;
}

/** Whether an offer can still be accepted. No write closes it when its shift ends. */
export function isOfferOpen(
  { status }: Pick<Offer, 'status'>,
  shift: ShiftState,
  now: number,
): boolean {
  return status === 'open' && !whyClosed(shift, now);
}

export interface Booking {
  application: Pick<Application, 'status' | 'agreedTerms'>;
  shift: ShiftTimes;
  checkedIn: boolean;
}

/** Whether the person has yet to accept or turn down their shift's new terms. */
export function hasNewTerms(booking: Booking, now: number): boolean {
  const { application, shift, checkedIn } = booking;
  return (
    isActive(application) &&
    Boolean(application.agreedTerms) &&
    !checkedIn &&
    !hasEnded(shift, now)
  );
}

function whyNotUpcoming(booking: Booking, now: number): Cause | null {
  if (booking.application.status !== 'booked') {
    return 'not_booked';
  }
  if (booking.checkedIn) {
    return 'already_checked_in';
  }
  return hasBegun(booking.shift, now) ? 'shift_begun' : null;
}

/** "Can't make it" is for a booking that has not begun, or that began on terms which the person never accepted. */
export function whyNotRelease(booking: Booking, now: number): Cause | null {
  const cause = whyNotUpcoming(booking, now);
  return cause === 'shift_begun' && hasNewTerms(booking, now) ? null : cause;
}

/** "I'll be there" can be said in the 48 hours before the call time. */
export function whyNotConfirm(booking: Booking, now: number): Cause | null {
  const early = toMs(booking.shift.callTime) - now > CONFIRM_WITHIN_MS;
  return (
    whyNotUpcoming(booking, now) ?? (early ? 'too_early_to_confirm' : null)
  );
}

/** A request to drop out can be taken back until the shift ends, however near or far that is. */
export function whyNotTakeBackRelease(
  { application, shift }: Booking,
  now: number,
): Cause | null {
  if (application.status !== 'booked') {
    return 'not_booked';
  }
  return hasEnded(shift, now) ? 'shift_ended' : null;
}

/** With enough notice, or on terms never accepted, dropping out cancels the booking. Otherwise it only asks. */
export function releaseEffect(
  booking: Booking,
  agency: Pick<Agency, 'releaseNoticeHours'>,
  now: number,
): 'cancel' | 'request' {
  const noticeMs = toMs(booking.shift.callTime) - now;
  const inTime = noticeMs > agency.releaseNoticeHours * HOUR_MS;
  return inTime || hasNewTerms(booking, now) ? 'cancel' : 'request';
}

import type { Cause } from '../refusals';
import type { Agency } from '../schemas/agency';
import type { FlagReason } from '../schemas/attendance';
import type { Shift } from '../schemas/shift';
import { MINUTE_MS, type Moment, toMs } from './agency-time';
import { distanceM, venueOf } from './distance';
import type { ShiftTimes } from './shifts';

export const MAX_ACCURACY_M = 100;
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const EARLY_LEAVE_MS = 30 * MINUTE_MS;

type WindowSetting = Pick<Agency, 'checkInWindowMin'>;

export function checkInOpensAt(
  shift: ShiftTimes,
  agency: WindowSetting,
): number {
  return toMs(shift.callTime) - agency.checkInWindowMin * MINUTE_MS;
}

/**
 * `at` is the phone's time of the act, so a late replay is judged as it happened. `now`
 * is the server's, so that putting a phone's clock forward opens no window.
 */
export function whyNotCheckIn(
  facts: { shift: ShiftTimes; agency: WindowSetting; booked: boolean },
  at: Moment,
  now = toMs(at),
): Cause | null {
  if (!facts.booked) {
    return 'not_booked';
  }
  const opensAt = checkInOpensAt(facts.shift, facts.agency);
  if (toMs(at) < opensAt) {
    return 'outside_window';
  }
  if (now < opensAt - CLOCK_TOLERANCE_MS) {
    return 'clock_ahead';
  }
  return toMs(at) <= toMs(facts.shift.endTime) ? null : 'outside_window';
}

export function whyNotCheckOut(
  checkInAt: Moment | null,
  at: Moment,
): Cause | null {
  if (checkInAt === null) {
    return 'not_checked_in';
  }
  return toMs(at) > toMs(checkInAt) ? null : 'check_out_too_early';
}

/** A check-out long before the end may be a mistaken tap, so the app asks first. */
export function isEarlyCheckOut(shift: ShiftTimes, now: number): boolean {
  return toMs(shift.endTime) - now > EARLY_LEAVE_MS;
}

export interface ReportedPosition {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  mocked: boolean;
}

export interface PositionVerdict {
  distanceM: number | null;
  flagReasons: FlagReason[];
}

export function checkInRadiusOf(
  shift: Pick<Shift, 'checkInRadiusM'>,
  agency: Pick<Agency, 'checkInRadiusM'>,
): number {
  return shift.checkInRadiusM ?? agency.checkInRadiusM;
}

export function judgePosition(
  { lat, lng, accuracyM, mocked }: ReportedPosition,
  shift: Pick<Shift, 'venueLat' | 'venueLng' | 'checkInRadiusM'>,
  agency: Pick<Agency, 'checkInRadiusM'>,
): PositionVerdict {
  if (lat === null || lng === null) {
    return { distanceM: null, flagReasons: ['no_position'] };
  }
  const distance = distanceM(venueOf(shift), { lat, lng });
  const flagReasons: FlagReason[] = [];
  if (distance > checkInRadiusOf(shift, agency)) {
    flagReasons.push('distance');
  }
  if (accuracyM === null || accuracyM > MAX_ACCURACY_M) {
    flagReasons.push('accuracy');
  }
  if (mocked) {
    flagReasons.push('mock_location');
  }
  return { distanceM: distance, flagReasons };
}

/** Compares only the phone's clock at sending, so time spent in the outbox causes no flag. */
export function isClockSuspect(
  act: { at: Moment; sentAt: Moment },
  serverNow: number,
): boolean {
  const sentAt = toMs(act.sentAt);
  return (
    Math.abs(sentAt - serverNow) > CLOCK_TOLERANCE_MS || sentAt < toMs(act.at)
  );
}

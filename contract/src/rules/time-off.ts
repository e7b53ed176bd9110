import type { Cause } from '../refusals';
import type { TimeOff } from '../schemas/time-off';
import type { Day } from './agency-time';

type Days = Pick<TimeOff, 'startDate' | 'endDate'>;

/** Days that were rejected can be asked for again. */
export function whyNotRequestTimeOff(
  days: Days,
  others: readonly (Days & Pick<TimeOff, 'status'>)[],
): Cause | null {
  const clash = others.some(
    other =>
      other.status !== 'rejected' &&
      other.startDate <= days.endDate &&
      days.startDate <= other.endDate,
  );
  return clash ? 'days_already_off' : null;
}

export function whyNotDeleteTimeOff({
  status,
}: Pick<TimeOff, 'status'>): Cause | null {
  return status === 'requested' ? null : 'time_off_reviewed';
}

export function whyNotTakeBack(
  { status, endDate }: Pick<TimeOff, 'status' | 'endDate'>,
  today: Day,
): Cause | null {
  return status === 'approved' && endDate >= today ? null : 'cannot_take_back';
}

import type { Day, ShiftTimes } from '@callmark/contract';
import { instantOn, spanOn } from '../../../lib/typed-time';

export interface TypedTimes {
  day: Day;
  from: string;
  to: string;
  /** For a shift of more than a day. */
  lastDay?: Day | null;
}

/** A time that cannot be read, or that the clocks skip, is empty. */
export function timesOf(
  { day, from, to, lastDay }: TypedTimes,
  zone: string,
): ShiftTimes {
  const { start, end } = spanOn(day, from, to, zone);
  return {
    callTime: start ?? '',
    endTime: (lastDay ? instantOn(lastDay, to, zone) : end) ?? '',
  };
}

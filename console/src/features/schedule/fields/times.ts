import type { Day, ShiftTimes } from '@callmark/contract';
import { instantOn, readClock, spanOn } from '../../../lib/typed-time';
import { useT } from './locale';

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

/** A function that says why a typed time gave no instant. */
export function useTimeFault(): (
  typed: string,
  instant: string,
) => string | null {
  const t = useT();
  return (typed, instant) =>
    instant
      ? null
      : t(readClock(typed) ? 'common.faults.skippedTime' : 'badTime');
}

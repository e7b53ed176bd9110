import { HOUR_MS, MINUTE_MS } from '@callmark/contract';
import {
  HALF_DAY_MS,
  suitsEitherClock,
  type WrittenTime,
} from '../cells/times';

export const LONG_SHIFT_MS = 16 * HOUR_MS;
/** A start such as `7:00` is as often the evening's as the morning's. */
const EARLY_MS = 8 * HOUR_MS;

interface Times {
  start: WrittenTime;
  end: WrittenTime;
  isOvernight: boolean;
}

interface Doubt {
  code: 'morning_or_evening' | 'decimal_hours';
  time: WrittenTime;
}

function isStartUnclear(
  { start, end, isOvernight }: Times,
  uses24Hours: boolean,
): boolean {
  // In `10:30 to 2am`, the start is not on the 24-hour clock, whatever the other rows use.
  if (end.style === '12h') {
    return (
      suitsEitherClock(start) &&
      (isOvernight || start.ms + HALF_DAY_MS < end.ms)
    );
  }
  const isEarly = suitsEitherClock(start) && start.ms < EARLY_MS;
  return !uses24Hours && (start.style === 'bare' || isEarly);
}

function isEndUnclear(
  { start, end, isOvernight }: Times,
  uses24Hours: boolean,
): boolean {
  if (end.style === '12h' || (uses24Hours && start.style !== '12h')) {
    return false;
  }
  // 9:00 to 5:30 is more likely a day's work than twenty hours.
  const overnightMs = end.ms + 2 * HALF_DAY_MS - start.ms;
  const mayBeAfternoon =
    isOvernight &&
    end.ms >= HOUR_MS &&
    end.ms + HALF_DAY_MS > start.ms &&
    (end.style === 'short' || overnightMs > LONG_SHIFT_MS);
  return end.style === 'bare' || mayBeAfternoon;
}

function minutesAfterDot({ isDotted, ms }: WrittenTime): number {
  return isDotted ? (ms % HOUR_MS) / MINUTE_MS : 0;
}

/** A function that finds the time in a row that could mean two things, given how the file writes the rest. */
export function doubtFinder(
  all: readonly WrittenTime[],
): (times: Times) => Doubt | undefined {
  const uses24Hours = all.some(
    ({ style, ms }) => style === '24h' && ms >= HALF_DAY_MS + HOUR_MS,
  );
  // Beside 9.30, 17.50 is ten to six. Among quarters alone it may be half past five.
  const mayBeDecimal = all.every(time => minutesAfterDot(time) % 25 === 0);

  return times => {
    const { start, end } = times;
    const decimal = mayBeDecimal && [start, end].find(minutesAfterDot);
    if (decimal) {
      return { code: 'decimal_hours', time: decimal };
    }
    if (isStartUnclear(times, uses24Hours)) {
      return { code: 'morning_or_evening', time: start };
    }
    return isEndUnclear(times, uses24Hours)
      ? { code: 'morning_or_evening', time: end }
      : undefined;
  };
}

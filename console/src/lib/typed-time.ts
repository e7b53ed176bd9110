import { addDays, type Day, instantsAt, toIso } from '@callmark/contract';

const TYPED_CLOCK = /^(\d\d?)(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.? ?m?\.?|h)?$/i;

/** `1830`, `18.30` or `6:30 pm` as `18:30`, or null if it is no time of day. */
export function readClock(typed: string): string | null {
  const [, digits, minutes = '00', half] = TYPED_CLOCK.exec(typed.trim()) ?? [];
  const written = Number(digits);
  const isPossible = half
    ? written >= 1 && written <= 12
    : written < 24 || (written === 24 && minutes === '00');
  if (!isPossible) {
    return null;
  }
  const hour = half
    ? (written % 12) + (/p/i.test(half) ? 12 : 0)
    : written % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/**
 * When the agency's clocks show this, whatever the browser's zone. Null if a part is
 * missing or the clocks skip it. Of a time that they show twice, the first.
 */
export function instantOn(
  day: Day | null,
  clock: string,
  zone: string,
): string | null {
  const [first] =
    day && readClock(clock) === clock ? instantsAt(day, clock, zone) : [];
  return first === undefined ? null : toIso(first);
}

/** From one time on a day to another, which is on the next day unless it is later. */
export function spanOn(
  day: Day | null,
  from: string,
  to: string,
  zone: string,
): { start: string | null; end: string | null } {
  return {
    start: instantOn(day, from, zone),
    end: instantOn(day && to <= from ? addDays(day, 1) : day, to, zone),
  };
}

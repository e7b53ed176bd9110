import {
  type Agency,
  HOUR_MS,
  MINUTE_MS,
  overlaps,
  type ShiftTimes,
  toIso,
  toMs,
} from '@callmark/contract';

const STEP_MS = 5 * MINUTE_MS;
const SHORTEST_MS = 15 * MINUTE_MS;

function span(start: number, end: number): ShiftTimes {
  return { callTime: toIso(start), endTime: toIso(end) };
}

/** The round call times, soonest first, whose check-in is open now. */
export function callTimesOpenNow(
  agency: Pick<Agency, 'checkInWindowMin'>,
  now: number,
): number[] {
  const latest = now + agency.checkInWindowMin * MINUTE_MS;
  const first = Math.ceil(now / STEP_MS);
  const count = Math.floor(latest / STEP_MS) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * STEP_MS);
}

/** From the first of these call times that is free, for so many hours or until the next booking. */
export function freeTime(
  callTimes: number[],
  hours: number,
  booked: ShiftTimes[],
): ShiftTimes | null {
  const start = callTimes.find(
    time =>
      !booked.some(shift => overlaps(shift, span(time, time + SHORTEST_MS))),
  );
  if (start === undefined) {
    return null;
  }
  const later = booked
    .map(shift => toMs(shift.callTime))
    .filter(time => time > start);
  return span(start, Math.min(start + hours * HOUR_MS, ...later));
}

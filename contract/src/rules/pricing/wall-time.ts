import { clockOf, DAY_MS, dayOf, MINUTE_MS, toMs } from '../agency-time';
import { memoize } from '../memoize';
import { clampInterval, type Interval } from './intervals';

/** A stretch in which a zone's clocks stay the same distance ahead of UTC. */
interface Stretch extends Interval {
  offset: number;
}

function stretchesOn(utcDay: number, zone: string): Stretch[] {
  const offsetAt = (ms: number): number =>
    toMs(`${dayOf(ms, zone)}T${clockOf(ms, zone)}:00Z`) - ms;
  const [start, end] = [utcDay * DAY_MS, (utcDay + 1) * DAY_MS];
  const [offset, nextOffset] = [offsetAt(start), offsetAt(end)];
  let [before, change] = [start, end];
  while (offset !== nextOffset && change - before > MINUTE_MS) {
    const middle = Math.floor((before + change) / 2 / MINUTE_MS) * MINUTE_MS;
    if (offsetAt(middle) === offset) {
      before = middle;
    } else {
      change = middle;
    }
  }
  return [
    { start, end: change, offset },
    { start: change, end, offset: nextOffset },
  ];
}

const stretchesIn = memoize((zone: string) =>
  memoize((utcDay: number) => stretchesOn(utcDay, zone)),
);

/** What the zone's clocks show during an interval, written as if they were UTC's. An hour that they repeat appears twice. */
export function onWallClock(interval: Interval, zone: string): Interval[] {
  const shown: Interval[] = [];
  const firstDay = Math.floor(interval.start / DAY_MS);
  for (let day = firstDay; day * DAY_MS < interval.end; day++) {
    for (const stretch of stretchesIn(zone)(day)) {
      const { start, end } = clampInterval(interval, stretch);
      shown.push({ start: start + stretch.offset, end: end + stretch.offset });
    }
  }
  return shown;
}

import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { memoize } from './memoize';
import { isReadable, knownName } from './zone-names';

/** An ISO 8601 instant, or milliseconds since the epoch. */
export type Moment = string | number;
/** A date without a time, as `YYYY-MM-DD`. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const digitsIn = memoize(
  (zone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: knownName(zone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    }),
);

export function toMs(moment: Moment): number {
  return typeof moment === 'number' ? moment : Date.parse(moment);
}

export function toIso(moment: Moment): string {
  return new Date(moment).toISOString();
}

/**
 * How far the zone's clocks are ahead of UTC. Read from Intl, since date-fns-tz
 * is an hour out when the result falls in the phone's own spring gap.
 */
function readOffset(ms: number, zone: string): number {
  const [month, day, year, hour, minute, second] =
    digitsIn(zone).format(ms).match(/\d+/g) ?? [];
  const shown = toMs(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  return shown - Math.floor(ms / 1000) * 1000;
}

// Both are keyed by the number of days since the epoch.
const midnightOffsetsIn = memoize((zone: string) =>
  memoize((days: number) => readOffset(days * DAY_MS, zone)),
);
const dayNumbered = memoize((days: number): Day =>
  toIso(days * DAY_MS).slice(0, 10),
);

function utcDayOf(ms: number): Day {
  return dayNumbered(Math.floor(ms / DAY_MS));
}

/** What the zone's clocks show, as if that were UTC. Intl is slow, so only a day on which the clocks change asks it each time. */
function wallMs(moment: Moment, zone: string): number {
  const ms = toMs(moment);
  const days = Math.floor(ms / DAY_MS);
  const offsetOn = midnightOffsetsIn(zone);
  const offset = offsetOn(days);
  return ms + (offset === offsetOn(days + 1) ? offset : readOffset(ms, zone));
}

/** `YYYY-MM-DDTHH:mm` on the zone's clocks. */
function wallClock(moment: Moment, zone: string): string {
  return toIso(wallMs(moment, zone)).slice(0, 16);
}

export function dayOf(moment: Moment, zone: string): Day {
  return utcDayOf(wallMs(moment, zone));
}

export function clockOf(moment: Moment, zone: string): string {
  return wallClock(moment, zone).slice(11);
}

export function addDays(day: Day, count: number): Day {
  return utcDayOf(toMs(day) + count * DAY_MS);
}

export function daysBetween(first: Day, last: Day): number {
  return (toMs(last) - toMs(first)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

/** The amounts by which clocks have ever changed. The last is a zone that moved across the date line. */
const CLOCK_CHANGES_MS = [-120, -60, -30, 0, 30, 60, 120, 1440].map(
  minutes => minutes * MINUTE_MS,
);

/** Near a clock change the library's answer can be out by one of those amounts, so this tries them all. */
function candidates(wall: string, zone: string): number[] {
  const near = fromZonedTime(`${wall}:00`, knownName(zone)).getTime();
  return CLOCK_CHANGES_MS.map(change => near + change);
}

/** Every instant at which the zone's clocks show this: none when skipped, two when repeated. */
export function instantsAt(day: Day, clock: string, zone: string): number[] {
  const wall = `${day}T${clock}`;
  return candidates(wall, zone).filter(ms => wallClock(ms, zone) === wall);
}

/** From midnight to `HH:mm`. */
export function minutesOf(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

/** The first instant at which the zone's clocks have reached this, which may be `24:00`. */
export function instantAt(day: Day, clock: string, zone: string): number {
  const wall = toIso(toMs(day) + minutesOf(clock) * MINUTE_MS).slice(0, 16);
  const reached = (ms: number): boolean => wallClock(ms, zone) >= wall;
  let first = Math.min(...candidates(wall, zone).filter(reached));
  while (reached(first - MINUTE_MS)) {
    first -= MINUTE_MS;
  }
  return first;
}

export function startOfDay(day: Day, zone: string): number {
  return instantAt(day, '00:00', zone);
}

/** Whether two zones' clocks differ at a moment, so that the agency's must be named. A phone may give a zone that Intl lacks. */
export function clocksDiffer(moment: Moment, a: string, b: string): boolean {
  return (
    a !== b &&
    (![a, b].every(isReadable) || wallClock(moment, a) !== wallClock(moment, b))
  );
}

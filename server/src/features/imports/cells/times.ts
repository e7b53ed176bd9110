import {
  addDays,
  type Day,
  DAY_MS,
  HOUR_MS,
  instantsAt,
  memoize,
  MINUTE_MS,
  startOfDay,
  toIso,
  toMs,
} from '@callmark/contract';
import { parse } from 'date-fns/parse';
import { CellFault } from '../faults';
import { type Calendar, readDay, refuseDayNumber } from './days';
import { folded, line } from './text';

/** A time as one cell gives it. */
export interface WrittenTime {
  day?: Day;
  /** Since midnight on the clock, up to 24:00. */
  ms: number;
  /** Without one, the clock is the agency's. */
  offsetMs?: number;
  /** `6` is `bare` and `6:00` is `short`, and both might mean the evening. `06:00` and `18` are `24h`. */
  style: 'bare' | 'short' | '24h' | '12h' | 'stored';
  /** Written like a number, as `17.30` is. */
  isDotted?: boolean;
}

const DATE_AND_TIME =
  /^(.{5,}?\d)(?:T|[.,]? (?:at |a las |- )?)(\d\d?(?:[:.h]\d| ?[ap]).*)$/i;
const CLOCK_AND_ZONE = /^(\d[\d:.]*(?:[ap]m)?) ?([a-z+-].*)?$/;
const BETWEEN_TIMES = / ?[-–—] ?| (?:to|till?|until|a|hasta) /i;
const MAX_LENGTH = 100;
const MAX_OFFSET_MS = 15 * HOUR_MS;
const MIDNIGHT = /^(?:12 ?)?(?:midnight|medianoche)$/i;
const DOTTED = /^\d\d?[.,]\d\d$/;
export const HALF_DAY_MS = 12 * HOUR_MS;
/** `9-10pm` could as well be a long day. */
const SHORTEST_EVENING_MS = 3 * HOUR_MS;

/** date-fns's pattern for each shape. Given the pattern alone, it would read `18.5` as 18:05. */
const CLOCKS: [RegExp, string][] = [
  [/^\d\d?$/, 'H'],
  [/^\d\d?:\d\d$/, 'H:mm'],
  [/^\d\d?:\d\d:\d\d$/, 'H:mm:ss'],
  [/^\d\d?:\d\d:\d\d:\d{3}$/, 'H:mm:ss:SSS'],
];

function withPlainMarks(cell: string): string {
  return folded(cell)
    .replace(/^(?:12 ?)?(?:noon|midday|mediodia)$/, '12pm')
    .replace(MIDNIGHT, '24:00')
    .replace(/(?<=^\d\d?),/, '.')
    .replace(/(?<=\d) ?([ap])(?:\.? ?m\b\.?|$)/, '$1m')
    .replace(/(?<=\d)h(?=\d)/, ':')
    .replace(/(?<=\d) ?h(?:rs?)?\b\.?/, '')
    .replace(/^(\d\d?)(\d\d)(?=$|[ap]m)/, '$1:$2');
}

/** Parsed on the epoch's own day in UTC, a time is its milliseconds since midnight. */
function onEpochDay(text: string, pattern: string): number {
  return parse(`1970-01-01 ${text}`, `yyyy-MM-dd ${pattern}`, 0).getTime();
}

function clockMs(clock: string): number {
  const [, half = ''] = /([ap]m)$/.exec(clock) ?? [];
  const digits = clock
    .replace(half, '')
    .replaceAll('.', ':')
    .replace(/(?<=^(?:\d+:){3})\d+$/, part => part.padEnd(3, '0').slice(0, 3));
  if (!half && /^24(:0+)*$/.test(digits)) {
    return DAY_MS;
  }
  const pattern = CLOCKS.find(([shape]) => shape.test(digits))?.[1];
  const ms =
    pattern &&
    onEpochDay(
      `${digits}${half} Z`,
      `${half ? `${pattern.replace('H', 'h')}a` : pattern} X`,
    );
  if (typeof ms !== 'number' || Number.isNaN(ms)) {
    throw new CellFault('not_a_time');
  }
  return ms;
}

function offsetOf(zone: string): number {
  const offset = zone
    .replace(/^(z|utc|gmt)/, '')
    .replace(/^([+-])(\d(?::?\d\d)?)$/, '$10$2')
    .replace(':', '');
  const ms = -onEpochDay(offset || 'Z', 'X');
  if (!(Math.abs(ms) < MAX_OFFSET_MS)) {
    throw new CellFault('not_an_offset', { zone: zone.toUpperCase() });
  }
  return ms;
}

function styleOf(clock: string): WrittenTime['style'] {
  if (clock.endsWith('m')) {
    return '12h';
  }
  if (/^([1-9]|1[0-2])$/.test(clock)) {
    return 'bare';
  }
  return /^[1-9]\D/.test(clock) ? 'short' : '24h';
}

/** The date in a cell that also holds a time. */
export function datePartOf(cell: string): string | undefined {
  return DATE_AND_TIME.exec(line(cell.slice(0, MAX_LENGTH)))?.[1];
}

/** A time, with or without a date before it and an offset after it. */
export function readTime(cell: string, calendar: Calendar): WrittenTime {
  refuseDayNumber(cell);
  const text = line(cell.slice(0, MAX_LENGTH));
  const [, date, time = text] = DATE_AND_TIME.exec(text) ?? [];
  const [, clock = '', zone] = CLOCK_AND_ZONE.exec(withPlainMarks(time)) ?? [];
  // With no date, `09:00-12:00` is more likely a start and a finish, and `2027-06-14` is no time at all.
  if (!date && /^\d[\d:.]*-|^\d+ ?[a-z]{3}/i.test(text) && zone) {
    throw new CellFault('not_a_time');
  }
  return {
    ms: clockMs(clock),
    day: date ? readDay(date, calendar) : undefined,
    offsetMs: zone ? offsetOf(zone) : undefined,
    style: MIDNIGHT.test(time) ? '12h' : styleOf(clock),
    isDotted: DOTTED.test(text),
  };
}

/** `6`, `6:30` or `10:30`, which either clock could show, unlike `06:30` and `18:30`. */
export function suitsEitherClock({ day, style, ms }: WrittenTime): boolean {
  const isTenToOne = ms >= 10 * HOUR_MS && ms < 13 * HOUR_MS;
  return (
    !day &&
    (style === 'bare' || style === 'short' || (style === '24h' && isTenToOne))
  );
}

/** `18:00–23:00`, `9am to 5pm`, or `6-11pm`, whose start shares the pm. */
export function readTimes(
  cell: string,
  calendar: Calendar,
): [WrittenTime, WrittenTime] {
  const [start, end, ...more] = line(cell)
    .replace(/^(from|de) /i, '')
    .split(BETWEEN_TIMES);
  if (!start || !end || more.length > 0) {
    throw new CellFault('not_a_span');
  }
  const [from, to] = [readTime(start, calendar), readTime(end, calendar)];
  const ms = from.ms + HALF_DAY_MS;
  const sharesHalf =
    to.style === '12h' &&
    suitsEitherClock(from) &&
    to.ms - ms >= SHORTEST_EVENING_MS;
  return [sharesHalf ? { ...from, ms, style: '12h' } : from, to];
}

function offsetText(ms: number): string {
  return (ms < 0 ? '-' : '+') + toIso(Math.abs(ms)).slice(11, 16);
}

export type Clocks = (day: Day, time: Omit<WrittenTime, 'style'>) => number;

/** A function that gives the one instant at which the zone's clocks show a time. */
export function clocksOf(zone: string): Clocks {
  // Looking up the zone's offset is slow, so it is done once for a day with no clock change.
  const startOf = memoize((day: Day) => startOfDay(day, zone));
  const steadyStartOf = memoize(
    (day: Day) =>
      startOf(addDays(day, 1)) - startOf(day) === DAY_MS && startOf(day),
  );

  return function instantOf(day, { ms, offsetMs }): number {
    if (offsetMs !== undefined) {
      return toMs(day) + ms - offsetMs;
    }
    if (ms === DAY_MS) {
      return instantOf(addDays(day, 1), { ms: 0 });
    }
    const start = steadyStartOf(day);
    if (start !== false) {
      return start + ms;
    }
    const clock = toIso(ms).slice(11, 16);
    const seconds = ms % MINUTE_MS;
    const [first, second] = instantsAt(day, clock, zone).map(
      at => at + seconds,
    );
    if (first === undefined) {
      throw new CellFault('skipped_time', { clock, zone });
    }
    if (second !== undefined) {
      throw new CellFault('repeated_time', {
        clock,
        zone,
        first: offsetText(toMs(day) + ms - first),
        second: offsetText(toMs(day) + ms - second),
      });
    }
    return first;
  };
}

import {
  addDays,
  type Day,
  DAY_MS,
  instantsAt,
  memoize,
  MINUTE_MS,
  startOfDay,
  toIso,
} from '@callmark/contract';
import { type DateOrder, readDay, refuseDayNumber } from './days';
import { CellFault } from './faults';

const DATE_AND_TIME = new RegExp(
  [
    String.raw`^(?<date>.{5,}?\d)(?:T|[.,]? (?:at |- )?)`,
    String.raw`(?<hour>\d\d?)(?=[:.h]\d| ?[ap])`,
    String.raw`(?:[:.h](?<minute>[0-5]\d)(?:[:.](?<second>[0-5]\d(?:\.\d+)?))?)?`,
    String.raw`(?: ?(?<half>[ap])\.? ?m\.?| ?h(?:rs)?\b)?`,
    String.raw` ?(?<zone>[a-z+-].*)?$`,
  ].join(''),
  'i',
);
const TIME_ALONE = /^\d\d?(?::\d\d){0,2} ?(?:[ap]\.? ?m\.?)?$/i;
const OFFSET = /^(?:Z|UTC|GMT)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;

const UNREADABLE = 'Write a date and a time, such as 2027-06-14 18:00.';
const UNDATED = `This time has no date. ${UNREADABLE} A formula that adds the date's cell to the time's will do, plus 1 for an end after midnight.`;
const LATEST_YEAR = 2099;

function hourOf(written: number, minute: string, half?: string): number {
  const possible = half
    ? written >= 1 && written <= 12
    : written < 24 || (written === 24 && minute === '00');
  if (!possible) {
    throw new CellFault(UNREADABLE);
  }
  return half ? (written % 12) + (/p/i.test(half) ? 12 : 0) : written;
}

function offsetMs(written: string): number {
  const [matched, sign, hours = 0, minutes = 0] = OFFSET.exec(written) ?? [];
  if (!matched) {
    throw new CellFault(
      `"${written}" is not an offset such as +01:00. Without one, the time is the agency's.`,
    );
  }
  const size = (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  return sign === '-' ? -size : size;
}

function asIfUtc(day: Day, clock: string): number {
  return Date.parse(`${day}T${clock}Z`);
}

const dayStartsIn = memoize((zone: string) =>
  memoize((day: Day) => startOfDay(day, zone)),
);

function onlyInstantAt(day: Day, clock: string, zone: string): number {
  // Looking up the zone's offset is slow, so it is done once for a day with no clock change.
  const startOf = dayStartsIn(zone);
  if (startOf(addDays(day, 1)) - startOf(day) === DAY_MS) {
    return startOf(day) + asIfUtc(day, clock) - asIfUtc(day, '00:00');
  }
  const [first, second] = instantsAt(day, clock, zone);
  if (first === undefined) {
    throw new CellFault(
      `A clock change skips ${clock} on that day in ${zone}. Write a time that exists.`,
    );
  }
  if (second !== undefined) {
    const [earlier, later] = [first, second].map(ms => {
      const ahead = asIfUtc(day, clock) - ms;
      return (ahead < 0 ? '-' : '+') + toIso(Math.abs(ahead)).slice(11, 16);
    });
    throw new CellFault(
      `A clock change repeats ${clock} on that day in ${zone}. Add ${earlier} for the first, or ${later} for the second.`,
    );
  }
  return first;
}

/** A date and a time, which without an offset is on the clocks of `timezone`. */
export function readInstant(
  cell: string,
  { timezone, dateOrder }: { timezone: string; dateOrder?: DateOrder },
): string {
  const calendar = { dateOrder, latestYear: LATEST_YEAR };
  const written = DATE_AND_TIME.exec(cell)?.groups ?? {};
  const { date, minute = '00', second = 0, half, zone } = written;
  if (!date) {
    refuseDayNumber(cell);
    throw new CellFault(TIME_ALONE.test(cell) ? UNDATED : UNREADABLE);
  }
  const hour = hourOf(Number(written.hour), minute, half);
  const day = addDays(readDay(date, calendar), Math.floor(hour / 24));
  const clock = `${String(hour % 24).padStart(2, '0')}:${minute}`;
  const ms = zone
    ? asIfUtc(day, clock) - offsetMs(zone)
    : onlyInstantAt(day, clock, timezone);
  return toIso(ms + Math.round(Number(second) * 1000));
}

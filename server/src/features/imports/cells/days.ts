import {
  DATE_ORDERS,
  type DateOrder,
  type Day,
  DAY_MS,
  LIMITS,
  memoize,
  toMs,
  weekdayOf,
} from '@callmark/contract';
import type { Day as Weekday } from 'date-fns';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { CellFault } from '../faults';
import { folded } from './text';

export interface Calendar {
  country: string | null;
  /** The orders that the caller, or else the file's other dates, leave open. */
  orders?: readonly DateOrder[];
  /** A year of two digits lies in the hundred years that end with this one. */
  latestYear?: number;
}

export interface DayReading {
  order: DateOrder;
  day: Day;
}

export class AmbiguousDate extends CellFault {
  constructor(readonly readings: DayReading[]) {
    super('ambiguous_date');
  }
}

const LOCALES = [enUS, es];
const FILLER =
  /(?<=\d)(st|nd|rd|th)\b|\b(of|del?)\b|(?<=\bsep)t\b|(?<=\bfeb)r\b/g;
const MIDNIGHT = /(?:T|,? )(?:0?0:00(?::00(?:\.0+)?)?Z?|12:00(?::00)? ?AM)$/i;
const MAX_LENGTH = 60;
/** As a workbook's own date cells come. */
export const ISO_DAY = /^\d{4}-(\d\d)-(\d\d)$/;
/** The twelve months in which a date with no year may lie, in days from now. */
const NEAR = { from: -60, before: 305 };

const WEEKDAYS = Array.from({ length: 7 }, (_, weekday) =>
  LOCALES.map(({ localize }) => folded(localize.day(weekday as Weekday))),
);

function weekdayNamed(word: string): number {
  const stem = word.replace(/^weds$/, 'wed');
  return WEEKDAYS.findIndex(names =>
    names.some(name => stem.length >= 3 && name.startsWith(stem)),
  );
}

/** How the country writes a date in numbers. */
const orderIn = memoize((country: string | null): string => {
  const { language, region } = new Intl.Locale(
    `und-${country ?? 'GB'}`,
  ).maximize();
  return new Intl.DateTimeFormat(`${language}-${region}`)
    .formatToParts()
    .flatMap(({ type }) => (/^(day|month|year)$/.test(type) ? type[0] : []))
    .join('');
});

function split(cell: string): { parts: string[]; weekday?: string } {
  if (ISO_DAY.test(cell)) {
    return { parts: cell.split('-') };
  }
  const parts =
    folded(cell.slice(0, MAX_LENGTH))
      .replace(MIDNIGHT, '')
      .replace(FILLER, '')
      .replace(/\b(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .match(/\d+|[^\d\s,./()\u2010-\u2015-]+/g) ?? [];
  // Only the count of parts tells `mar`, Tuesday in Spanish, from March.
  if (parts.length !== 4) {
    return { parts };
  }
  const at = [0, 3].find(index => weekdayNamed(parts[index] ?? '') >= 0);
  return at === undefined
    ? { parts }
    : { parts: parts.toSpliced(at, 1), weekday: parts[at] };
}

function dayIn(parts: string[], order: DateOrder, latest = 2099): Day | null {
  const [year = '', month = ''] = [...'ym'].map(
    each => parts[order.indexOf(each)],
  );
  if (!/^(\d\d){1,2}$/.test(year)) {
    return null;
  }
  const pattern = [...order]
    .join(' ')
    .replace('y', 'y'.repeat(year.length))
    .replace('m', month.length > 2 ? 'MMMM' : 'M');
  // date-fns puts a short year at most 49 years after this date.
  const reference = new Date(latest - 49, 0);
  const date = (month.length > 2 ? LOCALES : [enUS])
    .map(locale => parse(parts.join(' '), pattern, reference, { locale }))
    .find(isValid);
  return date ? lightFormat(date, 'yyyy-MM-dd') : null;
}

/** A named month, or a whole year that comes first, leaves no doubt. */
function evidentOrder([first = '', second = '']: string[]): DateOrder | null {
  if (/^\d{4}/.test(first)) {
    return 'ymd';
  }
  if (/^\D/.test(first)) {
    return 'mdy';
  }
  return /^\D/.test(second) ? 'dmy' : null;
}

/** What a date says of its file's order: the orders in which it is real, or all of them if it says nothing. */
export function ordersAllowedBy(cell: string): readonly DateOrder[] {
  const { parts } = split(cell);
  const orders = evidentOrder(parts)
    ? []
    : DATE_ORDERS.filter(order => dayIn(parts, order));
  return orders.length > 0 ? orders : DATE_ORDERS;
}

/** Keeps the readings that pass, if any do. */
function preferring(
  readings: DayReading[],
  test: (reading: DayReading) => boolean,
): DayReading[] {
  return readings.some(test) ? readings.filter(test) : readings;
}

function readingsOf(cell: string, calendar: Calendar): DayReading[] {
  if (ISO_DAY.test(cell)) {
    return isValid(parseISO(cell)) ? [{ order: 'ymd', day: cell }] : [];
  }
  const { parts, weekday } = split(cell);
  const evident = evidentOrder(parts);
  const usual = orderIn(calendar.country);
  let readings = (evident ? [evident] : (calendar.orders ?? DATE_ORDERS))
    .toSorted((a, b) => Number(b === usual) - Number(a === usual))
    .flatMap(order => {
      const day = dayIn(parts, order, calendar.latestYear);
      return day ? [{ order, day }] : [];
    });
  // No country that writes dots puts the month first.
  if (/\d\. ?\d/.test(cell)) {
    readings = preferring(readings, ({ order }) => order !== 'mdy');
  }
  // Elsewhere a short year comes first only with dashes, as in ISO 8601.
  if (usual !== 'ymd' && !cell.includes('-')) {
    readings = preferring(readings, ({ order }) => order !== 'ymd');
  }
  return weekday
    ? preferring(
        readings,
        ({ day }) => weekdayOf(day) === weekdayNamed(weekday),
      )
    : readings;
}

/** `14 Jun`, `Mon 14/06` or `--06-14`. */
export function lacksYear(cell: string): boolean {
  return readingsOf(`${cell} 2028`, { country: null }).length > 0;
}

export function isDate(cell: string): boolean {
  return readingsOf(cell, { country: null }).length > 0;
}

/** Whichever way it is read. */
export function isPastDate(cell: string): boolean {
  const readings = readingsOf(cell, { country: null });
  return (
    readings.length > 0 &&
    readings.every(({ day }) => toMs(day) + DAY_MS < Date.now())
  );
}

/** `Mon 14 June`, if that weekday and date meet once in the months around now. */
export function nearDay(
  cell: string,
  calendar: Calendar,
  now = Date.now(),
): Day | undefined {
  const year = new Date(now).getUTCFullYear();
  const { weekday } = split(`${cell} ${year}`);
  if (!weekday) {
    return undefined;
  }
  const [day, another] = new Set(
    [year - 1, year, year + 1]
      .flatMap(each => readingsOf(`${cell} ${each}`, calendar))
      .map(reading => reading.day)
      .filter(each => {
        const away = (toMs(each) - now) / DAY_MS;
        const isNear = away >= NEAR.from && away < NEAR.before;
        return isNear && weekdayOf(each) === weekdayNamed(weekday);
      }),
  );
  return another ? undefined : day;
}

/** As a rota's column is headed: a date, with or without its year, or a weekday. */
export function namesADay(cell: string): boolean {
  const [first = ''] = folded(cell).split(/[^a-z]/);
  return isDate(cell) || lacksYear(cell) || weekdayNamed(first) >= 0;
}

/** Its meaning depends on the workbook's first day, 1900 or 1904, which a CSV does not say. */
export function refuseDayNumber(cell: string): void {
  if (/^(\d{5}([.,]\d+)?|0[.,]\d*[1-9]\d*)$/.test(cell)) {
    throw new CellFault('day_number');
  }
}

function unreadable(cell: string, { orders = [] }: Calendar): CellFault {
  if (isDate(cell)) {
    return new CellFault('other_date_order', { order: orders.join(', ') });
  }
  return new CellFault(lacksYear(cell) ? 'no_year' : 'not_a_date');
}

export function readDay(cell: string, calendar: Calendar): Day {
  refuseDayNumber(cell);
  const readings = readingsOf(cell, calendar);
  const day = readings[0]?.day;
  if (!day) {
    throw unreadable(cell, calendar);
  }
  if (readings.some(other => other.day !== day)) {
    throw new AmbiguousDate(readings);
  }
  const year = Number(day.slice(0, 4));
  if (year < LIMITS.earliestYear || year > LIMITS.latestYear) {
    throw new CellFault('date_out_of_range');
  }
  const { weekday } = split(cell);
  if (weekday && weekdayNamed(weekday) !== weekdayOf(day)) {
    throw new CellFault('wrong_weekday', { day });
  }
  return day;
}

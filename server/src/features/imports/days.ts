import {
  type Day,
  LANGUAGES,
  LIMITS,
  toIso,
  weekdayOf,
} from '@callmark/contract';
import { CellFault } from './faults';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface Calendar {
  dateOrder?: DateOrder;
  /** A year of two digits lies in the hundred years that end with this one. */
  latestYear: number;
}

function namesOf(ms: number, part: 'month' | 'weekday'): string[] {
  return LANGUAGES.map(language =>
    new Date(ms)
      .toLocaleString(language, { [part]: 'long', timeZone: 'UTC' })
      .toLowerCase(),
  );
}

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  namesOf(Date.UTC(2023, month), 'month'),
);
// 2023 began on a Sunday.
const WEEKDAYS = Array.from({ length: 7 }, (_, weekday) =>
  namesOf(Date.UTC(2023, 0, 1 + weekday), 'weekday').map(name =>
    name.slice(0, 3),
  ),
);
const FILLER = /(?<=\d)(st|nd|rd|th)\b|\b(of|de)\b/g;

const UNREADABLE = 'Write a real date, such as 2027-06-14 or 14 Jun 2027.';

function partsOf(text: string): string[] {
  return text.match(/\d+|[^\d\s,./\u2010-\u2015-]+/g) ?? [];
}

function monthOf(part: string): number {
  const begins = (name: string): boolean =>
    part.length >= 3 && name.startsWith(part);
  return Number(part) || MONTHS.findIndex(names => names.some(begins)) + 1;
}

function dayIn(parts: string[], order: DateOrder, latest: number): Day | null {
  const [year = '', month = '', date = ''] = [...'ymd'].map(
    content => parts[order.indexOf(content)],
  );
  if (parts.length !== 3 || !/^(\d\d){1,2} \d\d?$/.test(`${year} ${date}`)) {
    return null;
  }
  const day = [
    year.length === 4 ? year : latest - ((latest - Number(year)) % 100),
    String(monthOf(month)).padStart(2, '0'),
    date.padStart(2, '0'),
  ].join('-');
  const ms = Date.parse(`${day}T00:00Z`);
  return !Number.isNaN(ms) && toIso(ms).startsWith(day) ? day : null;
}

function ordersOf(text: string, given?: DateOrder): readonly DateOrder[] {
  if (/^\d{4}/.test(text)) {
    return ['ymd'];
  }
  if (/[a-z]/.test(text)) {
    return /^\d/.test(text) ? ['dmy'] : ['mdy'];
  }
  if (given) {
    return [given];
  }
  // No locale that writes dots puts the month first.
  return /\.\s*\d{4}/.test(text) ? ['dmy'] : DATE_ORDERS;
}

/** Its meaning depends on the workbook's first day, 1900 or 1904, which a CSV does not say. */
export function refuseDayNumber(cell: string): void {
  if (/^\d{5}([.,]\d+)?$/.test(cell)) {
    throw new CellFault(
      "This is a spreadsheet's day number. Format the column as dates, and save again.",
    );
  }
}

export function readDay(cell: string, calendar: Calendar): Day {
  refuseDayNumber(cell);
  const written = cell.toLowerCase().replace(FILLER, '');
  // Only the count of parts tells `mar`, Tuesday in Spanish, from March.
  const weekday =
    partsOf(written).length > 3 ? /^\p{L}+/u.exec(written)?.[0] : undefined;
  const text = written
    .slice(weekday?.length)
    .replace(/^[\s,.']+/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = partsOf(text);
  const readings = ordersOf(text, calendar.dateOrder).flatMap(order => {
    const day = dayIn(parts, order, calendar.latestYear);
    return day ? [{ order, day }] : [];
  });

  const day = readings[0]?.day;
  if (!day) {
    const { dateOrder } = calendar;
    throw new CellFault(
      dateOrder ? `${UNREADABLE} The date order is ${dateOrder}.` : UNREADABLE,
    );
  }
  if (readings.some(other => other.day !== day)) {
    const choices = readings.map(
      other => `--date-order ${other.order} for ${other.day}`,
    );
    throw new CellFault(
      `This date is ambiguous. Add ${choices.join(', or ')}.`,
    );
  }
  const year = Number(day.slice(0, 4));
  if (year < LIMITS.earliestYear || year > LIMITS.latestYear) {
    throw new CellFault('date_out_of_range');
  }
  if (weekday && !WEEKDAYS[weekdayOf(day)]?.includes(weekday.slice(0, 3))) {
    throw new CellFault(`${day} is not on that day of the week.`);
  }
  return day;
}

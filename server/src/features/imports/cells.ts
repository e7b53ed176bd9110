import {
  type Day,
  memoize,
  pastDayFault,
  readDecimal,
  readNumber,
} from '@callmark/contract';
import { type DateOrder, readDay } from './days';
import { CellFault } from './faults';
import { readInstant } from './times';

// Each reader turns a spreadsheet's spelling into what the API takes. Whether
// the value is allowed is for the contract's schema to say.

export interface Locale {
  timezone: string;
  currency: string;
  dateOrder?: DateOrder;
}

export type Reader = (cell: string, locale: Locale) => unknown;

const SCIENTIFIC = /^-?\d(?:[.,]\d+)?E[+-]\d+$/i;

export function paragraphs(cell: string): string {
  return cell;
}

export function line(cell: string): string {
  return cell.replace(/\s+/g, ' ');
}

const signOf = memoize((currency: string) =>
  (0)
    .toLocaleString('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    })
    .replace(/[\s\d.]/g, '')
    .toUpperCase(),
);

/** The schema drops any currency sign, which would turn €15 into £15. */
export function money(cell: string, { currency }: Locale): string {
  const text = line(cell);
  const sign = /[\p{L}\p{Sc}]+/u.exec(text)?.[0].toUpperCase() ?? currency;
  const foreign = sign !== currency && !sign.endsWith(signOf(currency));
  if (foreign && !readDecimal(text).fault) {
    throw new CellFault(`This agency pays in ${currency}.`);
  }
  return text;
}

function number(cell: string): number {
  const reading = readNumber(cell);
  if (reading.fault) {
    throw new CellFault(reading.fault);
  }
  return reading.value;
}

/** A count is whole, so `1,200` and `1.200` can only be grouped. `1.000` could be either. */
export function count(cell: string): number {
  if (/^\d{1,3}[.,]000$/.test(cell)) {
    throw new CellFault(
      'That mark could mean thousands or decimals. Leave it out.',
    );
  }
  const value = number(cell.replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'));
  if (!Number.isInteger(value)) {
    throw new CellFault('Enter a whole number.');
  }
  return value;
}

/** Degrees never reach a thousand, so a comma is always the decimal mark. */
export function degrees(cell: string): number {
  const text = cell.replace(',', '.').replace(/^'|°$/g, '');
  return SCIENTIFIC.test(text) ? Number(text) : number(text);
}

export function oneOf(spellings: Record<string, RegExp>): Reader {
  const values = Object.keys(spellings);
  return cell => {
    const value = values.find(each => spellings[each]?.test(line(cell)));
    if (!value) {
      throw new CellFault(`Write ${values.join(' or ')}.`);
    }
    return value;
  };
}

export function list(cell: string): string[] {
  return cell.toLowerCase().match(/[^\s,;|"[\]]+/g) ?? [];
}

export function instant(cell: string, locale: Locale): string {
  return readInstant(line(cell), locale);
}

const MIDNIGHT = /(?:T|,? )(?:0?0:00(?::00(?:\.0+)?)?Z?|12:00(?::00)? ?AM)$/i;

export function birthday(cell: string, { dateOrder, timezone }: Locale): Day {
  const latestYear = new Date().getFullYear();
  const day = readDay(line(cell).replace(MIDNIGHT, ''), {
    dateOrder,
    latestYear,
  });
  const fault = pastDayFault(day, timezone, Date.now());
  if (fault) {
    throw new CellFault(fault);
  }
  return day;
}

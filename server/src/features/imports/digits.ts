import { line, type Locale } from './cells';
import { CellFault } from './faults';

// A spreadsheet takes any run of digits for a number, and so drops its leading
// zeros or plus sign. These readers undo that where they can, or name it.

interface Country {
  zones: RegExp;
  /** Patterns for a phone number that has lost its prefix, each with the prefix to restore. */
  phones: [RegExp, string][];
  postcodeDigits?: number;
}

const COUNTRIES: Country[] = [
  {
    zones: /^Europe\/London$/,
    phones: [
      [/^[12378]\d{9}$/, '0$&'],
      [/^44\d{10}$/, '+$&'],
    ],
  },
  {
    zones: /^(Europe\/Madrid|Atlantic\/Canary|Africa\/Ceuta)$/,
    phones: [[/^34\d{9}$/, '+$&']],
    postcodeDigits: 5,
  },
  {
    zones:
      /^(US\/|Pacific\/Honolulu|America\/(New_York|Detroit|Indiana|Kentucky|Chicago|Denver|Boise|Phoenix|Los_Angeles|Anchorage|Puerto_Rico))/,
    phones: [[/^1\d{10}$/, '+$&']],
    postcodeDigits: 5,
  },
];

function countryOf({ timezone }: Locale): Country | undefined {
  return COUNTRIES.find(({ zones }) => zones.test(timezone));
}

/** `4.47701E+11`, or what `+44-7700-900123` comes to as a sum. */
const MANGLED_NUMBER = /^(\d([.,]\d+)?E\+\d+|-\d+)$/i;

/** A sheet may guard digits with `'` or `="…"`. */
function digits(cell: string): string {
  if (MANGLED_NUMBER.test(cell)) {
    throw new CellFault(
      'The spreadsheet took this for a number and dropped digits. Format the column as text, and type it again.',
    );
  }
  return line(cell)
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d+)[.,]00?$/, '$1');
}

export function phone(cell: string, locale: Locale): string {
  const mends = countryOf(locale)?.phones ?? [];
  return mends.reduce((text, mend) => text.replace(...mend), digits(cell));
}

export function postcode(cell: string, locale: Locale): string {
  const length = countryOf(locale)?.postcodeDigits ?? 0;
  return digits(cell).replace(/^\d{3,}$/, code => code.padStart(length, '0'));
}

export function lastFour(cell: string): string {
  const text = digits(cell);
  if (/^\d{1,3}$/.test(text)) {
    throw new CellFault(
      'Enter exactly four digits. A spreadsheet drops leading zeros unless the column is formatted as text, or as 0000.',
    );
  }
  return text;
}

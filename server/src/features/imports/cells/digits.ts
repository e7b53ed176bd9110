import { personalDetailsSchema } from '@callmark/contract';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { CellFault } from '../faults';
import { checked, line } from './text';

// A spreadsheet takes any run of digits for a number, and so drops its leading
// zeros or plus sign. These readers undo that where they can, or name it.

/** `4.47701E+11`, or what `+44-7700-900123` comes to as a sum. */
const MANGLED_NUMBER = /^(\d([.,]\d+)?E\+\d+|-\d+)$/i;
const BETWEEN_PHONES = /:::|[,;/|]| or? /;
const FIVE_DIGIT_POSTCODES = ['ES', 'US', 'PR'];

/** A sheet may guard digits with `'` or `="…"`. */
export function code(cell: string): string {
  if (MANGLED_NUMBER.test(cell)) {
    throw new CellFault('lost_digits');
  }
  return line(cell).replace(/^'|^="(.*)"$/, '$1');
}

function digits(cell: string): string {
  return code(cell).replace(/^(\d+)[.,]00?$/, '$1');
}

/** Only bare digits can have lost anything. Any other number stays as it was written. */
function withPrefix(text: string, country: string | null): string {
  const number =
    /^[1-9]\d+$/.test(text) && country && isSupportedCountry(country)
      ? parsePhoneNumberFromString(text, {
          defaultCountry: country,
          extract: false,
        })
      : undefined;
  if (!number?.isPossible()) {
    return text;
  }
  if (number.number === `+${text}`) {
    return number.number;
  }
  const national = number.formatNational().replace(/\D/g, '');
  return national === `0${text}` ? national : text;
}

/** Of several numbers in one cell, the first. */
export function phone(cell: string, country: string | null): string {
  const schema = personalDetailsSchema.shape.phone;
  const text = digits(cell);
  const [first] =
    BETWEEN_PHONES.test(text) && schema.safeParse(text).error
      ? text.split(BETWEEN_PHONES)
      : [];
  return checked(schema, withPrefix(first?.trim() || text, country));
}

export function postcode(cell: string, country: string | null): string {
  const length = FIVE_DIGIT_POSTCODES.includes(country ?? '') ? 5 : 0;
  return digits(cell).replace(/^\d{3,}$/, text => text.padStart(length, '0'));
}

export function lastFour(cell: string): string {
  const text = digits(cell);
  if (/^\d{1,3}$/.test(text)) {
    throw new CellFault('lost_zeros');
  }
  return text;
}

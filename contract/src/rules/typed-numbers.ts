import type { Fault } from '../wording/en';
import type { Language } from '../wording/languages';
import { CURRENCY_CODES } from './currencies';
import { fromHundredths, toHundredths } from './decimals';

export type Reading<Value> =
  { value: Value; fault?: undefined } | { value?: undefined; fault: Fault };

const CURRENCY = String.raw`(?:[a-z]{0,2}[$£¥\u20a0-\u20bf]|kr|zł|kč|${CURRENCY_CODES.join('|')})`;
const LEADING_CURRENCY = new RegExp(
  String.raw`^([-+−]?)\s*${CURRENCY}\s*`,
  'i',
);
const TRAILING_CURRENCY = new RegExp(`${CURRENCY}$`, 'i');

/** `1,250` could mean 1250 or 1.25. So could `1.250` in Spanish, as Spain and Mexico use the marks in opposite ways. */
const AMBIGUOUS: Record<Language, RegExp> = {
  en: /^[1-9]\d{0,2},\d{3}$/,
  es: /^[1-9]\d{0,2}[.,]\d{3}$/,
};
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

const MAX_CHARACTERS = 40;
const MAX_DIGITS = 15;
const MAX_HUNDREDTHS = 999_999_999_99;

/** The zeros of the Arabic, Persian, Devanagari and full-width keypads. */
const ZEROS = [0x660, 0x6f0, 0x966, 0xff10];
const MARKS: Record<string, string> = {
  '٫': '.',
  '٬': ' ',
  '．': '.',
  '，': ',',
};

function toAscii(character: string): string {
  const digit = ZEROS.map(zero => character.charCodeAt(0) - zero).find(
    value => value >= 0 && value <= 9,
  );
  return String(digit ?? MARKS[character] ?? character);
}

/** Reads either decimal mark and any grouping, giving plain `-1234.5`. */
function readDigits(typed: string, language: Language = 'en'): Reading<string> {
  const text = typed.trim();
  if (text === '') {
    return { fault: 'required' };
  }
  if (text.length > MAX_CHARACTERS) {
    return { fault: 'too_long' };
  }
  const unsigned = text.replace(/^[-+−]\s*/, '').replace(/[^ -~]/g, toAscii);
  if (AMBIGUOUS[language].test(unsigned)) {
    return { fault: 'ambiguous_number' };
  }
  const match = UNGROUPED.exec(unsigned) ?? GROUPED.exec(unsigned);
  const whole = match?.[1]?.replace(/\D/g, '') ?? '';
  const fraction = match?.[match.length - 1] ?? '';
  if (whole + fraction === '') {
    return { fault: 'not_a_number' };
  }
  if (whole.length > MAX_DIGITS) {
    return { fault: 'amount_too_large' };
  }
  return {
    value: `${/^[-−]/.test(text) ? '-' : ''}${whole || '0'}.${fraction}`,
  };
}

export function readNumber(
  typed: string,
  language?: Language,
): Reading<number> {
  const digits = readDigits(typed, language);
  return digits.fault ? digits : { value: Number(digits.value) || 0 };
}

/** Money or hours as people type them, to a string with two decimals. */
export function readDecimal(typed: string): Reading<string> {
  const text = typed.trim();
  const bare = text
    .replace(LEADING_CURRENCY, '$1')
    .replace(TRAILING_CURRENCY, '');
  const digits = readDigits(bare || text);
  if (digits.fault) {
    return digits;
  }
  if (/\.\d{3}/.test(digits.value)) {
    return { fault: 'too_many_decimals' };
  }
  const hundredths = toHundredths(digits.value);
  return Math.abs(hundredths) > MAX_HUNDREDTHS
    ? { fault: 'amount_too_large' }
    : { value: fromHundredths(hundredths) };
}

import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  DAY_MS,
  MINUTE_MS,
  type Moment,
  toIso,
  toMs,
} from '../rules/agency-time';
import { CURRENCY_CODES } from '../rules/currencies';
import { toHundredths } from '../rules/decimals';
import { readDecimal } from '../rules/typed-numbers';
import type { Fault } from '../wording/en';

// What callers send. These accept input as people type it, and normalise it.

/** Names a fault as a zod message, so that it can be worded in any language. */
export function fault(name: Fault): { error: Fault } {
  return { error: name };
}

/** The same, except that a value left out is called `required`. */
function faultIfGiven(name: Fault): {
  error: (issue: { input?: unknown }) => Fault;
} {
  return { error: ({ input }) => ((input ?? '') === '' ? 'required' : name) };
}

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

function textUpTo(length: number): z.ZodString {
  return z
    .string(faultIfGiven('not_text'))
    .trim()
    .max(length, fault('too_long'))
    .refine(value => !UNSTORABLE.test(value), fault('bad_characters'));
}

export const line = textUpTo(LIMITS.nameLength);
export const name = line.min(1, fault('required'));
export const freeText = textUpTo(LIMITS.textLength);

export const requiredText = freeText.min(1, fault('required'));

export const id = z.guid().toLowerCase();
/** A creating call may bring its own id, which makes it safe to repeat. */
export const clientId = id.optional();

/** Latin to Greek, and kana to Hangul. The phone's bundler would spell Unicode's own classes out in 50 kB. */
const LETTER = 'a-z\\u00c0-\\u1fff\\u3040-\\ud7ff';
/** Every sign that RFC 5322 allows unquoted. */
const WORD = `[${LETTER}0-9!#$%&'*+/=?^_\`{|}~-]+`;
const DOMAIN = `(?:[${LETTER}0-9][${LETTER}0-9-]*\\.)+[${LETTER}][${LETTER}0-9-]+`;
const EMAIL = new RegExp(`^${WORD}(?:\\.${WORD})*@${DOMAIN}$`);

export const email = z
  .string(fault('bad_email'))
  .trim()
  .toLowerCase()
  .max(254, { ...fault('too_long'), abort: true })
  .normalize('NFC')
  .regex(EMAIL, fault('bad_email'));

/** A number copied from a contact card brings direction marks and typographic dashes. */
function asTyped(pasted: string): string {
  return pasted
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export const phone = line
  .overwrite(asTyped)
  .regex(/^$|^\(?\+?[\s().-]*(?:\d[\s()./-]*){5,20}$/, fault('bad_phone'));

export const slug = z
  .string(fault('required'))
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,39}$/, fault('bad_slug'));

export const currency = z
  .string(fault('bad_currency'))
  .trim()
  .toUpperCase()
  .refine(code => CURRENCY_CODES.includes(code), fault('bad_currency'));

function isYearInRange(value: string): boolean {
  const year = Number(value.slice(0, 4));
  return year >= LIMITS.earliestYear && year <= LIMITS.latestYear;
}

export const day = z.iso
  .date(faultIfGiven('bad_date'))
  .refine(isYearInRange, fault('date_out_of_range'));

export const instant = z.iso
  .datetime({ offset: true, ...fault('bad_instant') })
  .refine(isYearInRange, fault('date_out_of_range'))
  .transform(value => toIso(value));

export const signedDecimal = z
  .string(faultIfGiven('decimal_not_text'))
  .transform((typed, context) => {
    const reading = readDecimal(typed);
    if (reading.fault) {
      context.addIssue(reading.fault);
      return z.NEVER;
    }
    return reading.value;
  });

/** A decimal whose value, in hundredths, must also pass `faultOf`. */
export function decimalWhere(
  faultOf: (hundredths: number) => Fault | null,
): z.ZodType<string, string> {
  return signedDecimal.pipe(
    z.string().superRefine((value, context) => {
      const found = faultOf(toHundredths(value));
      if (found) {
        context.addIssue(found);
      }
    }),
  );
}

export const decimal = decimalWhere(hundredths =>
  hundredths < 0 ? 'amount_negative' : null,
);

/** Hours, a distance or a percentage, given as a string or a number. */
export function quantityUpTo(max: number): z.ZodType<string, string | number> {
  return z
    .union([z.string(), z.number()], faultIfGiven('not_a_number'))
    .transform(value => String(value))
    .pipe(
      decimalWhere(hundredths => {
        if (hundredths > max * 100) {
          return 'amount_too_large';
        }
        return hundredths < 0 ? 'amount_negative' : null;
      }),
    );
}

export const breakMin = z
  .int()
  .min(0, fault('amount_negative'))
  .max(LIMITS.spanDays * 1440, fault('break_too_long'));
export const radiusM = z.int().min(1).max(100_000);

export function uniqueIds(max: number): z.ZodArray<typeof id> {
  return z
    .array(id)
    .max(max)
    .overwrite(ids => [...new Set(ids)]);
}

/** The record's `updatedAt` when the caller read it. If it has changed since, the call is refused as `changed`. */
export const seen = instant.optional();

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Whether the key names a file of the caller's is for the server to say. */
export function mediaKey(whenMissing: Fault): z.ZodString {
  return z
    .string(fault(whenMissing))
    .regex(/^[!-~]{1,200}$/, fault(whenMissing));
}

/** A nullable field, which may be left out. */
export function orNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function nullIfBlank(text: z.ZodString): z.ZodNullable<z.ZodString> {
  return text.nullable().overwrite(value => value || null);
}

export function spanFault(start: Moment, end: Moment): Fault | null {
  const length = toMs(end) - toMs(start);
  if (length > LIMITS.spanDays * DAY_MS) {
    return 'span_too_long';
  }
  return length <= 0 ? 'end_before_start' : null;
}

export function expenseAmountFault(cents: number): Fault | null {
  if (cents > LIMITS.expenseCents) {
    return 'expense_too_large';
  }
  return cents > 0 ? null : 'amount_not_positive';
}

export function breakFault(
  start: Moment,
  end: Moment,
  minutes: number,
): Fault | null {
  const lengthMs = toMs(end) - toMs(start);
  return lengthMs > 0 && minutes * MINUTE_MS >= lengthMs
    ? 'break_too_long'
    : null;
}

export function daysFault(first: string, last: string): Fault | null {
  return last < first ? 'end_date_before_start' : null;
}

/** A check across fields, whose fault is shown at one of them. */
export function faultAt<Value>(
  field: keyof Value & string,
  faultOf: (value: Value) => Fault | null,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = faultOf(value);
    if (message) {
      context.addIssue({ code: 'custom', message, path: [field] });
    }
  };
}

export const verdict = z.enum(['approved', 'rejected']);

export const reviewSchema = z.object({
  status: verdict,
  reviewerNote: orNull(freeText),
  seen,
});
export type Review = z.output<typeof reviewSchema>;

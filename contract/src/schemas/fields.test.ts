import fc from 'fast-check';
import { expect, it } from 'vitest';
import { en } from '../wording/en';
import * as field from './fields';

it.for([
  ['email', ' Maya.O+crew@Example.TEST ', 'maya.o+crew@example.test'],
  ['email', 'Ana@PEÑA.example'.normalize('NFD'), 'ana@peña.example'],
  ['email', 'R&D@example.test', 'r&d@example.test'],
  ['email', "josé.o'neill@例え.テスト", "josé.o'neill@例え.テスト"],
  ['name', ' Zoë 🎪 ', 'Zoë 🎪'],
  ['freeText', 'Two\nlines\n', 'Two\nlines'],
  ['phone', '+44 (0)7700 900-123', '+44 (0)7700 900-123'],
  ['phone', '\u202a+44\u00a07700\u2011900123\u202c', '+44 7700-900123'],
  ['phone', ' ', ''],
  ['slug', ' North-Light', 'north-light'],
  ['currency', 'gbp ', 'GBP'],
  [
    'id',
    'A0EEBC99-9C0B-4EF8-BB6D-6BB9BD380A11',
    'a0eebc99-9c0b-4ef8-bb6d-6bb9bd380a11',
  ],
  ['day', '2027-03-01', '2027-03-01'],
  ['day', '2028-02-29', '2028-02-29'],
  ['day', '1900-01-01', '1900-01-01'],
  ['day', '2200-12-31', '2200-12-31'],
  ['instant', '2027-06-14T00:30:00+01:00', '2027-06-13T23:30:00.000Z'],
  ['instant', '2027-06-13T23:30:00.123456Z', '2027-06-13T23:30:00.123Z'],
  ['decimal', ' £12.5 ', '12.50'],
  ['signedDecimal', '-4,1', '-4.10'],
])('reads the %s %j as %j', ([name, typed, value]) => {
  expect(field[name].parse(typed)).toBe(value);
});

it.for([
  ['email', 'maya@', 'bad_email'],
  ['email', 'maya@example', 'bad_email'],
  ['email', 'maya..o@example.test', 'bad_email'],
  ['email', 'maya,theo@example.test', 'bad_email'],
  ['email', 'Maya <maya@example.test>', 'bad_email'],
  ['email', 'maya@example.test\nBcc: x@example.test', 'bad_email'],
  ['name', '  ', 'required'],
  ['name', undefined, 'required'],
  ['name', 7, 'not_text'],
  ['freeText', 'a\0b', 'bad_characters'],
  ['freeText', '🎪'.slice(0, 1), 'bad_characters'],
  ['phone', 'call me', 'bad_phone'],
  ['slug', 'north light', 'bad_slug'],
  ['currency', 'GPB', 'bad_currency'],
  ['day', '', 'required'],
  ['day', '2027-02-29', 'bad_date'],
  ['day', '01/03/2027', 'bad_date'],
  ['day', '1899-12-31', 'date_out_of_range'],
  ['day', '2201-01-01', 'date_out_of_range'],
  ['instant', '2027-06-14T00:30:00', 'bad_instant'],
  ['instant', '0027-06-14T00:30:00Z', 'date_out_of_range'],
  ['decimal', '-0.01', 'amount_negative'],
  ['decimal', 0, 'decimal_not_text'],
  ['decimal', null, 'required'],
])('refuses the %s %j as %s', ([name, typed, fault]) => {
  expect(field[name].safeParse(typed).error.issues[0].message).toBe(fault);
});

it.for([
  ['name', 200],
  ['freeText', 10_000],
])('takes a %s of %i characters and no more', ([name, most]) => {
  const fits = length => field[name].safeParse('x'.repeat(length)).success;

  expect([fits(most), fits(most + 1)]).toEqual([true, false]);
});

it.for([
  'email',
  'name',
  'freeText',
  'phone',
  'slug',
  'currency',
  'day',
  'instant',
  'decimal',
])(
  'gives any %s a sentence of ours, or a value that it accepts unchanged',
  name => {
    const anything = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0123456789 ,.-+') }),
    );
    fc.assert(
      fc.property(anything, given => {
        const { data, error } = field[name].safeParse(given);
        expect(
          error
            ? error.issues[0].message in en.faults
            : field[name].parse(data) === data,
        ).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);

it.for([
  ['2027-03-01T09:00Z', 'end_before_start'],
  ['2027-03-15T09:00Z', null],
  ['2027-03-15T09:01Z', 'span_too_long'],
])('answers a span from 1 Mar 09:00 to %s with %s', ([end, fault]) => {
  expect(field.spanFault('2027-03-01T09:00Z', end)).toBe(fault);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fromHundredths } from './decimals';
import { readDecimal, readNumber } from './typed-numbers';

const SEEDED = { seed: 1, numRuns: 1000 };

it.for([
  ['80.60', '80.60'],
  ['12,50', '12.50'],
  [' £12.5 ', '12.50'],
  ['1,250.00', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1 250', '1250.00'],
  ['1,250,000', '1250000.00'],
  ['.5', '0.50'],
  ['12.', '12.00'],
  ['007', '7.00'],
  ['12.50 gbp', '12.50'],
  ['-£4.10', '-4.10'],
  ['£-4.10', '-4.10'],
  ['-0', '0.00'],
  ['١٢٫٥٠', '12.50'],
  ['１２．５', '12.50'],
])('reads the amount %j as %s', ([typed, value]) => {
  expect(readDecimal(typed)).toEqual({ value });
});

it.for([
  ['1,250', 'ambiguous_number'],
  ['£12,500', 'ambiguous_number'],
  ['12.505', 'too_many_decimals'],
  ['0.30000000000000004', 'too_many_decimals'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['12abc', 'not_a_number'],
  ['2 mil', 'not_a_number'],
  ['50p', 'not_a_number'],
  ['12 50', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['£', 'not_a_number'],
  ['  ', 'required'],
  ['1000000000', 'amount_too_large'],
  ['9'.repeat(41), 'too_long'],
])('refuses the amount %j as %s', ([typed, fault]) => {
  expect(readDecimal(typed)).toEqual({ fault });
});

it.for([
  ['3,1416', { value: 3.1416 }],
  ['0,125', { value: 0.125 }],
  ['− 18', { value: -18 }],
  ['-0', { value: 0 }],
  ['1,250', { fault: 'ambiguous_number' }],
  ['Infinity', { fault: 'not_a_number' }],
  ['9007199254740993', { fault: 'amount_too_large' }],
])('reads the number %j as %j', ([typed, reading]) => {
  expect(readNumber(typed)).toEqual(reading);
});

it.for([
  ['1.250', 'en', { value: 1.25 }],
  ['1.250', 'es', { fault: 'ambiguous_number' }],
  ['-12.500', 'es', { fault: 'ambiguous_number' }],
  ['1,250', 'es', { fault: 'ambiguous_number' }],
  ['1.250,5', 'es', { value: 1250.5 }],
  ['1.250.000', 'es', { value: 1_250_000 }],
  ['0.125', 'es', { value: 0.125 }],
  ['3,1410', 'es', { value: 3.141 }],
])('reads %j, typed in %s, as %j', ([typed, language, reading]) => {
  expect(readNumber(typed, language)).toEqual(reading);
});

it.for([
  ['en-GB', 'GBP'],
  ['en-GB', 'USD'],
  ['en-IN', 'INR'],
  ['es-ES', 'EUR'],
  ['fr-FR', 'EUR'],
  ['de-CH', 'CHF'],
  ['pl-PL', 'PLN'],
  ['pt-BR', 'BRL'],
  ['sv-SE', 'SEK'],
])('reads any amount as %s writes %s', ([locale, currency]) => {
  const { format } = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
  });
  fc.assert(
    fc.property(fc.integer(), hundredths => {
      expect(readDecimal(format(hundredths / 100))).toEqual({
        value: fromHundredths(hundredths),
      });
    }),
    SEEDED,
  );
});

it('never drops or invents a digit, whatever is typed', () => {
  const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const keys = fc.constantFrom(...'0011259.,- £e');
  fc.assert(
    fc.property(fc.string({ unit: keys, maxLength: 8 }), typed => {
      const { value } = readDecimal(typed);
      fc.pre(value !== undefined);
      expect(significant(value)).toBe(significant(typed));
      expect(readDecimal(value)).toEqual({ value });
    }),
    SEEDED,
  );
});

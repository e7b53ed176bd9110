import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  fromHundredths,
  hoursBetween,
  multiplyDecimals,
  ratioOf,
  subtractDecimals,
  sumDecimals,
  toHundredths,
} from './decimals';

const SEEDED = { seed: 1, numRuns: 2000 };
const MAX_HUNDREDTHS = 999_999_999_99;
const amount = fc
  .integer({ min: -MAX_HUNDREDTHS, max: MAX_HUNDREDTHS })
  .map(fromHundredths);

it.for([
  ['2027-10-30T22:00+01:00', '2027-10-31T06:00+00:00', 0, '9.00'],
  ['2027-03-27T22:00+00:00', '2027-03-28T06:00+01:00', 0, '7.00'],
  ['2027-07-13T18:30+01:00', '2027-07-14T07:10+01:00', 0, '12.67'],
  ['2027-07-13T17:50+01:00', '2027-07-13T23:05+01:00', 0, '5.25'],
  ['2027-07-13T09:00+01:00', '2027-07-13T17:00+01:00', 40, '7.33'],
  [0, 3_618_000, 0, '1.01'],
  [0, 3_617_999, 0, '1.00'],
])(
  'counts %s to %s, less %i minutes, as %s h',
  ([start, end, breakMin, hours]) => {
    expect(hoursBetween(start, end, breakMin)).toBe(hours);
  },
);

it.for([
  ['7.33', '12.21', '89.50'],
  ['0.50', '2.01', '1.01'],
  ['0.49', '0.01', '0.00'],
  ['999.99', '999999999.51', '999989999510.00'],
])('multiplies %s by %s to %s', ([a, b, product]) => {
  expect(multiplyDecimals(a, b)).toBe(product);
});

it.for([
  [['37.30', '0.4575'], [], 2, '17.06'],
  [['-0.50', '2.01'], [], 2, '-1.01'],
  [['-0.01', '0.49'], [], 2, '0.00'],
  [['7.50', '1163.00'], [], 0, '8723.00'],
  [['672.50', '0.5'], ['50.00'], 4, '6.725'],
  [['100'], ['3'], 4, '33.3333'],
])('rounds %j over %j once, to %i places', ([above, below, places, ratio]) => {
  expect(ratioOf(above, below, places)).toBe(ratio);
});

it('multiplies exactly, rounding half up, for any hours and rate', () => {
  fc.assert(
    fc.property(
      fc.nat(999_99),
      fc.integer({ min: 0, max: MAX_HUNDREDTHS }),
      (hours, rate) => {
        const exact = (BigInt(hours) * BigInt(rate) + 50n) / 100n;
        expect(
          toHundredths(
            multiplyDecimals(fromHundredths(hours), fromHundredths(rate)),
          ),
        ).toBe(Number(exact));
      },
    ),
    SEEDED,
  );
});

it('adds without drift, and keeps the sign of a small amount', () => {
  expect(sumDecimals([])).toBe('0.00');
  expect(sumDecimals(['0.10', '0.20', '-0.30'])).toBe('0.00');
  expect(subtractDecimals('80.60', '80.65')).toBe('-0.05');
});

it('undoes any addition by subtracting', () => {
  fc.assert(
    fc.property(amount, amount, (a, b) => {
      expect(a).toMatch(/^-?\d+\.\d\d$/);
      expect(subtractDecimals(sumDecimals([a, b]), b)).toBe(a);
    }),
    SEEDED,
  );
});

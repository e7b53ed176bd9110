import { expect, it } from 'vitest';
import { presetsOn } from './periods';

it('gives whole weeks and months, across a year’s end and in a leap year', () => {
  const on = (today, weekStart) =>
    Object.values(presetsOn(today, weekStart)).map(period =>
      Object.values(period).join(' '),
    );
  expect(on('2027-01-01', '2026-12-28')).toEqual([
    '2026-12-21 2026-12-27',
    '2026-12-28 2027-01-03',
    '2026-12-14 2026-12-27',
    '2026-12-01 2026-12-31',
    '2027-01-01 2027-01-31',
  ]);
  expect(on('2028-03-31', '2028-03-26').slice(3)).toEqual([
    '2028-02-01 2028-02-29',
    '2028-03-01 2028-03-31',
  ]);
});

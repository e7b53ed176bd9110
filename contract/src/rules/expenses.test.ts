import { expect, it } from 'vitest';
import { EXPENSE_STATUSES } from '../schemas/expense';
import {
  mileageAmount,
  mileageOn,
  pastDayFault,
  similarExpense,
  whyNotChangeExpense,
} from './expenses';

it.for([
  ['2027-06-11', 'Europe/London', null],
  ['2027-06-12', 'Europe/London', 'date_in_future'],
  ['2027-06-10', 'America/New_York', null],
  ['2027-06-11', 'America/New_York', 'date_in_future'],
])('at 10 Jun 23:30Z, finds %s in %s to be %s', ([day, zone, fault]) => {
  expect(pastDayFault(day, zone, Date.parse('2027-06-10T23:30Z'))).toBe(fault);
});

it('lets only a submitted claim change', () => {
  expect(
    EXPENSE_STATUSES.filter(status => !whyNotChangeExpense({ status })),
  ).toEqual(['submitted']);
});

it.for([
  ['37.50', '0.45', 'GBP', '16.88'],
  ['101.00', '0.725', 'USD', '73.23'],
  ['0.01', '0.45', 'GBP', '0.00'],
  ['12.30', '15.00', 'JPY', '185.00'],
])(
  'prices a distance of %s at %s %s as %s',
  ([distance, rate, currency, sum]) => {
    expect(mileageAmount(distance, rate, currency)).toBe(sum);
  },
);

it('takes the mileage rate of the latest set, even when that has none', () => {
  const mileage = { rate: '0.45', unit: 'mi' };
  const sets = [
    { effectiveFrom: '2027-01-01', mileage },
    { effectiveFrom: '2027-04-06', mileage: null },
  ];
  expect(
    ['2026-12-31', '2027-01-01', '2027-04-06'].map(day => mileageOn(sets, day)),
  ).toEqual([null, mileage, null]);
});

it('finds another expense of the same date and amount that was not rejected', () => {
  const draft = {
    id: 'a',
    date: '2027-03-01',
    amount: '2.80',
    currency: 'GBP',
  };
  const others = [
    {},
    { id: 'b', status: 'rejected' },
    { id: 'c', date: '2027-03-02' },
    { id: 'd', amount: '2.81' },
    { id: 'e', currency: 'EUR' },
    { id: 'f' },
  ].map(fields => ({ ...draft, status: 'paid', ...fields }));
  expect(similarExpense(draft, others).id).toBe('f');
});

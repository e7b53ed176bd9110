import { expect, it } from 'vitest';
import { EXPENSE_STATUSES } from '../schemas/expense';
import { pastDayFault, whyNotChangeExpense } from './expenses';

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

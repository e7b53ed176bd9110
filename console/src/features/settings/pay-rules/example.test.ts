import { newPayRulesSchema, NO_RULES, sumDecimals } from '@callmark/contract';
import { expect, it } from 'vitest';
import { workExample } from './example';
import { PLACES, startingPoint } from './starting-points';
import { toBody, toValues } from './values';

const AGENCY = { timezone: 'Europe/London', currency: 'GBP' };
// With 15 minutes' early arrival, ten paid hours a day, of which two are at night.
const WEEK = {
  rate: '10',
  from: '13:45',
  to: '00:00',
  breakMin: 30,
  days: '5',
};

const rulesOf = place => ({
  ...NO_RULES,
  ...startingPoint(place, 'Night'),
  effectiveFrom: '2027-06-10',
});

it.for(PLACES)('takes the rules for %s through the form unchanged', place => {
  expect(newPayRulesSchema.parse(toBody(toValues(rulesOf(place))))).toEqual(
    rulesOf(place),
  );
});

it.for([
  ['uk', '560.35'],
  ['us', '550.00'],
  ['california', '550.00'],
  ['spain', '525.00'],
])('pays a 50-hour week at 10.00 in %s as %s', ([place, total]) => {
  const { lines } = workExample(WEEK, rulesOf(place), AGENCY);
  expect(sumDecimals(lines.map(({ amount }) => amount))).toBe(total);
});

it('prices a late cancellation, and nothing that is half typed', () => {
  const rules = {
    ...rulesOf('us'),
    cancellation: { withinHours: '24.00', hours: '4.00' },
  };
  expect(workExample(WEEK, rules, AGENCY)).toMatchObject({
    first: '2027-06-13',
    cancelled: '40.00',
  });
  expect(workExample({ ...WEEK, to: '2:' }, rules, AGENCY)).toBeNull();
});

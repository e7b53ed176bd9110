import { expect, it } from 'vitest';
import { TIME_OFF_STATUSES } from '../schemas/time-off';
import {
  whyNotDeleteTimeOff,
  whyNotRequestTimeOff,
  whyNotTakeBack,
} from './time-off';

const WEEK = { startDate: '2027-03-08', endDate: '2027-03-14' };

it.for([
  ['2027-03-08', '2027-03-14', 'requested', 'days_already_off'],
  ['2027-03-14', '2027-03-20', 'approved', 'days_already_off'],
  ['2027-03-01', '2027-03-08', 'approved', 'days_already_off'],
  ['2027-03-15', '2027-03-20', 'approved', null],
  ['2027-03-08', '2027-03-14', 'rejected', null],
])(
  'answers %s to %s, beside 8–14 Mar %s, with %s',
  ([startDate, endDate, status, cause]) => {
    expect(
      whyNotRequestTimeOff({ startDate, endDate }, [{ ...WEEK, status }]),
    ).toBe(cause);
  },
);

it.for([
  ['approved', '2027-03-14', null],
  ['approved', '2027-03-15', 'cannot_take_back'],
  ['requested', '2027-03-01', 'cannot_take_back'],
])('answers taking back %s days on %s with %s', ([status, today, cause]) => {
  expect(whyNotTakeBack({ ...WEEK, status }, today)).toBe(cause);
});

it('lets only requested time off be deleted', () => {
  expect(
    TIME_OFF_STATUSES.filter(status => !whyNotDeleteTimeOff({ status })),
  ).toEqual(['requested']);
});

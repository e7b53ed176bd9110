import { expect, it } from 'vitest';
import { forgetEndedShifts } from './merge-records';

const shift = (
  id: string,
  endTime: string,
  updatedAt = '2027-06-01T00:00:00.000Z',
) => [id, { id, endTime, updatedAt }];

const lists = {
  shifts: Object.fromEntries([
    shift('ignored', '2027-06-10T22:00:00.000Z'),
    shift('applied for', '2027-06-10T22:00:00.000Z'),
    shift('ahead', '2027-06-20T22:00:00.000Z', '2027-06-11T09:00:00.000Z'),
  ]),
  applications: { one: { shiftId: 'applied for' } },
  timesheets: {},
};

it('keeps the very same list while nothing has ended', () => {
  expect(forgetEndedShifts(lists, Date.parse('2027-06-10T21:00Z'))).toBe(
    lists.shifts,
  );
});

it.for([
  ['is right', '2027-06-11T10:00Z'],
  ['is a year ahead', '2028-06-11T10:00Z'],
])(
  "forgets only the ended shift never applied for when the phone's clock %s",
  ([, now]) => {
    expect(Object.keys(forgetEndedShifts(lists, Date.parse(now)))).toEqual([
      'applied for',
      'ahead',
    ]);
  },
);

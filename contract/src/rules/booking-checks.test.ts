import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LONDON, times } from '../../test/shifts';
import { SEEDED } from '../../test/zones';
import { HOUR_MS, toIso } from './agency-time';
import { bookingWarnings, failedChecks } from './booking-checks';
import { exceedsDayHours, plannedHoursInWeek } from './planned-hours';
import { missingQualifications, qualificationStatusOn } from './qualifications';

const SIA = { id: 'sia', requiredOfEveryone: false };
const RIGHT_TO_WORK = { id: 'rtw', requiredOfEveryone: true };
const POLICY = { timezone: LONDON, maxDayHours: 16, qualifications: [SIA] };
const ANYONE = {
  dateOfBirth: null,
  weeklyHoursLimit: null,
  documents: [],
  checks: [],
  booked: [],
};

/** In UTC, an hour behind London. 12 July is a Monday. */
const shift = (call: string, end: string, fields = {}) => ({
  ...times(call, end),
  breakMin: 0,
  qualificationIds: [],
  minimumAge: null,
  ...fields,
});
const failed = (work, person) =>
  failedChecks(work, { ...ANYONE, ...person }, POLICY);
const licence = (status: string, expiresOn: string | null = null) => ({
  qualificationId: 'sia',
  status,
  expiresOn,
});

describe('qualifications', () => {
  it.each([
    [[], 'missing'],
    [[{ ...licence('approved'), qualificationId: null }], 'missing'],
    [[licence('approved', '2027-07-13')], 'valid'],
    [[licence('approved', '2027-07-12')], 'expired'],
    [[licence('pending', '2027-07-12')], 'expired'],
    [[licence('rejected')], 'rejected'],
    [[licence('approved', '2027-07-12'), licence('pending')], 'pending'],
    [[licence('rejected'), licence('approved')], 'valid'],
  ])('with the documents %j, one is %s on 13 July', (documents, status) => {
    expect(
      qualificationStatusOn('sia', { documents, checks: [] }, '2027-07-13'),
    ).toBe(status);
  });

  it.each([
    ['07-13 23:00', []],
    ['07-13 23:01', ['missing_qualification']],
  ])('a check good through 13 July, until %sZ, fails %j', (end, checks) => {
    const night = shift('07-13 17:00', end, { qualificationIds: ['sia'] });
    const check = { qualificationId: 'sia', expiresOn: '2027-07-13' };
    expect(failed(night, { checks: [check] })).toEqual(checks);
  });

  it('asks on every shift for what everyone needs', () => {
    const plain = shift('07-13 17:00', '07-13 22:00');
    expect(
      missingQualifications(plain, [SIA, RIGHT_TO_WORK], ANYONE, LONDON),
    ).toEqual([RIGHT_TO_WORK]);
  });
});

it.each([
  ['2009-07-13', '07-13 21:00', []],
  ['2009-07-14', '07-13 21:00', ['under_age']],
  ['2009-07-14', '07-13 23:00', []],
  [null, '07-13 21:00', ['under_age']],
])('born %s and called at %sZ, 18 and over fails %j', (born, call, checks) => {
  const night = shift(call, '07-14 05:00', { minimumAge: 18 });
  expect(failed(night, { dateOfBirth: born })).toEqual(checks);
});

describe('a limit of 20 hours, with 16 booked', () => {
  const booked = [
    shift('07-12 08:00', '07-12 16:00'),
    shift('07-14 08:00', '07-14 17:00', { breakMin: 60 }),
  ];

  it.each([
    ['07-16 08:00', '07-16 12:00', []],
    ['07-16 08:00', '07-16 12:01', ['over_weekly_limit']],
    ['07-18 19:00', '07-19 07:00', []],
    ['07-18 18:00', '07-19 07:00', ['over_weekly_limit']],
    ['07-11 20:00', '07-12 04:00', ['over_weekly_limit']],
    ['07-19 08:00', '07-19 20:00', []],
  ])('from %sZ to %sZ fails %j', (call, end, checks) => {
    expect(
      failed(shift(call, end), { booked, weeklyHoursLimit: '20.00' }),
    ).toEqual(checks);
  });

  it("gives the week's hours without unpaid breaks", () => {
    expect(plannedHoursInWeek(booked, '2027-07-18', LONDON)).toBe('16.00');
    expect(plannedHoursInWeek(booked, '2027-07-19', LONDON)).toBe('0.00');
  });
});

describe('hours within any 24', () => {
  it.each([
    ['07-13 18:00', '07-13 22:00', []],
    ['07-13 18:00', '07-13 22:01', ['too_many_hours']],
    ['07-12 18:00', '07-13 06:00', ['too_many_hours']],
    ['07-14 01:00', '07-14 13:00', ['too_many_hours']],
    ['07-14 02:00', '07-14 14:00', []],
    ['07-15 06:00', '07-16 06:00', []],
  ])(
    'beside 06:00–18:00 on the 13th, %s to %s fails %j',
    (call, end, checks) => {
      const booked = [shift('07-13 06:00', '07-13 18:00')];
      expect(failed(shift(call, end), { booked })).toEqual(checks);
    },
  );

  it('agrees with trying every half hour', () => {
    const step = fc.tuple(fc.nat(14), fc.integer({ min: 1, max: 20 }));
    const steps = fc.array(step, { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(steps, fc.nat(), (gapsAndLengths, pick) => {
        let hour = 0;
        const spans = gapsAndLengths.map(([gap, length]) => [
          (hour += gap),
          (hour += length),
        ]);
        const own = pick % spans.length;
        const tooMany = Array.from({ length: 2 * (hour + 24) }, (_, half) =>
          spans.map(([start, end]) =>
            Math.max(
              0,
              Math.min(end, half / 2) - Math.max(start, half / 2 - 24),
            ),
          ),
        ).some(parts => {
          const total = parts.reduce((sum, part) => sum + part);
          return parts[own] > 0 && total > parts[own] && total > 16;
        });
        const shifts = spans.map(([start, end]) => ({
          callTime: toIso(start * HOUR_MS),
          endTime: toIso(end * HOUR_MS),
          breakMin: 0,
        }));
        expect(exceedsDayHours(shifts[own], shifts.toSpliced(own, 1), 16)).toBe(
          tooMany,
        );
      }),
      SEEDED,
    );
  });
});

it.each([
  ['07-13 08:00', '07-13 12:00', 11, []],
  ['07-14 08:59', '07-14 12:00', 11, ['short_rest']],
  ['07-14 09:00', '07-14 12:00', 11, []],
  ['07-14 06:00', '07-14 12:00', 8, []],
  ['07-12 21:00', '07-13 07:00', 11, ['outside_availability', 'short_rest']],
])(
  'beside 17:00–22:00 on the 13th, %s to %s with %d hours of rest warns of %j',
  (call, end, restHours, warnings) => {
    const person = {
      booked: [shift('07-13 17:00', '07-13 22:00')],
      availability: [2, 3].map(weekday => ({
        weekday,
        start: '00:00',
        end: '24:00',
      })),
    };
    expect(
      bookingWarnings(shift(call, end), person, {
        timezone: LONDON,
        restHours,
      }),
    ).toEqual(warnings);
  },
);

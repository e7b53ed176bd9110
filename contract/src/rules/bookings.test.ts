import { describe, expect, it } from 'vitest';
import { EVENING, LONDON, ms, times } from '../../test/shifts';
import { APPLICATION_STATUSES } from '../schemas/application';
import {
  isActive,
  isOfferOpen,
  outcomeOf,
  releaseEffect,
  whyNotApply,
  whyNotConfirm,
  whyNotRelease,
  whyNotTakeBackRelease,
} from './bookings';

const OPEN = { ...EVENING, status: 'open' } as const;
const BEFORE = ms('07-01 12:00');
const AFTER = ms('07-14 12:00');

it('counts applied and booked as active', () => {
  expect(APPLICATION_STATUSES.filter(status => isActive({ status }))).toEqual([
    'applied',
    'booked',
  ]);
});

describe('applying', () => {
  const free = {
    booked: [],
    timeOff: [],
    zone: LONDON,
    hasActiveApplication: false,
  };

  it.each([
    ['open', BEFORE, null],
    ['open', ms('07-13 18:00'), null],
    ['open', AFTER, 'shift_ended'],
    ['full', BEFORE, 'shift_full'],
    ['cancelled', BEFORE, 'shift_cancelled'],
  ] as const)(
    'for a shift stored as %s, at %d, meets %s',
    (status, now, cause) => {
      expect(whyNotApply({ ...OPEN, status }, free, now)).toBe(cause);
    },
  );

  it('says "already applied", not "overlaps", of the very shift that is booked', () => {
    const person = { ...free, booked: [OPEN], hasActiveApplication: true };
    expect(whyNotApply(OPEN, person, BEFORE)).toBe('already_applied');
  });

  it.each([
    ['07-13 18:00', 'overlaps_booking'],
    ['07-13 22:00', null],
  ])('with a booking from %s meets %s', (call, cause) => {
    const booked = [times(call, '07-14 02:00')];
    expect(whyNotApply(OPEN, { ...free, booked }, BEFORE)).toBe(cause);
  });

  it.each([
    ['approved', 'overlaps_time_off'],
    ['requested', null],
    ['rejected', null],
  ] as const)('during %s time off meets %s', (status, cause) => {
    const timeOff = [
      { startDate: '2027-07-10', endDate: '2027-07-13', status },
    ];
    expect(whyNotApply(OPEN, { ...free, timeOff }, BEFORE)).toBe(cause);
  });
});

it.each([
  ['applied', 'open', 'applied', BEFORE],
  ['applied', 'full', 'filled', BEFORE],
  ['applied', 'open', 'ended', AFTER],
  ['applied', 'cancelled', 'cancelled', BEFORE],
  ['declined', 'full', 'declined', BEFORE],
  ['booked', 'full', 'booked', AFTER],
] as const)(
  'shows %s on a shift stored as %s as %s',
  (own, status, outcome, now) => {
    expect(outcomeOf({ status: own }, { ...OPEN, status }, now)).toBe(outcome);
  },
);

describe('a booking', () => {
  const booking = {
    application: { status: 'booked' },
    shift: EVENING,
    checkedIn: false,
  } as const;

  it.each([
    ['07-11 16:59', 'too_early_to_confirm', null],
    ['07-11 17:00', null, null],
    ['07-13 16:59', null, null],
    ['07-13 17:00', 'shift_begun', 'shift_begun'],
  ])(
    'at %s: confirming meets %s, and releasing %s',
    (now, confirm, release) => {
      expect(whyNotConfirm(booking, ms(now))).toBe(confirm);
      expect(whyNotRelease(booking, ms(now))).toBe(release);
    },
  );

  it.each([
    [{ checkedIn: true }, 'already_checked_in'],
    [{ application: { status: 'applied' } }, 'not_booked'],
  ] as const)(
    'with %j can be neither confirmed nor released',
    (state, cause) => {
      const now = ms('07-13 16:30');
      expect(whyNotConfirm({ ...booking, ...state }, now)).toBe(cause);
      expect(whyNotRelease({ ...booking, ...state }, now)).toBe(cause);
    },
  );

  it.each([
    [24, '07-12 16:59', 'cancel'],
    [24, '07-12 17:00', 'request'],
    [0, '07-13 16:59', 'cancel'],
  ])(
    "needing %d hours' notice, given up at %s, means %s",
    (releaseNoticeHours, now, effect) => {
      expect(releaseEffect(booking, { releaseNoticeHours }, ms(now))).toBe(
        effect,
      );
    },
  );

  it.each([
    ['07-13 16:59', null, 'cancel'],
    ['07-13 18:00', null, 'cancel'],
    ['07-13 22:01', 'shift_begun', 'request'],
  ])(
    'on terms never accepted, given up at %s, meets %s and means %s',
    (now, cause, effect) => {
      const application = { status: 'booked', agreedTerms: EVENING } as const;
      const changed = { ...booking, application };
      expect(whyNotRelease(changed, ms(now))).toBe(cause);
      expect(releaseEffect(changed, { releaseNoticeHours: 24 }, ms(now))).toBe(
        effect,
      );
    },
  );

  it.each([
    ['07-01 12:00', null],
    ['07-13 16:30', null],
    ['07-13 18:00', null],
    ['07-13 22:01', 'shift_ended'],
  ])('at %s: taking back a request to drop out meets %s', (now, cause) => {
    expect(whyNotTakeBackRelease(booking, ms(now))).toBe(cause);
  });
});

it.each([
  ['open', 'open', BEFORE, true],
  ['open', 'full', BEFORE, false],
  ['open', 'open', AFTER, false],
  ['declined', 'open', BEFORE, false],
] as const)(
  'an offer that is %s, of a shift that is %s, can be accepted at %d: %s',
  (own, status, now, open) => {
    expect(isOfferOpen({ status: own }, { ...OPEN, status }, now)).toBe(open);
  },
);

import { expect, it } from 'vitest';
import { EVENING, ms, utc } from '../../test/shifts';
import {
  isClockSuspect,
  isEarlyCheckOut,
  judgePosition,
  whyNotCheckIn,
  whyNotCheckOut,
} from './attendance';
import { venueOf } from './distance';

const agency = { checkInWindowMin: 60, checkInRadiusM: 300 };

it.each([
  ['07-13 15:00', 'outside_window'],
  ['07-13 15:59:59.999', 'outside_window'],
  ['07-13 16:00', null],
  ['07-13 16:30', null],
  ['07-13 22:00', null],
  ['07-13 22:00:00.001', 'outside_window'],
])('checking in to 17:00–22:00 at %s meets %s', (at, cause) => {
  const facts = { shift: EVENING, agency };
  expect(whyNotCheckIn({ ...facts, booked: true }, utc(at))).toBe(cause);
  expect(whyNotCheckIn({ ...facts, booked: false }, utc(at))).toBe(
    'not_booked',
  );
});

it.each([
  [null, '07-13 22:00', 'not_checked_in'],
  ['07-13 17:00', '07-13 16:59', 'check_out_too_early'],
  ['07-13 17:00', '07-13 17:00', 'check_out_too_early'],
  ['07-13 17:00', '07-13 17:00:00.001', null],
  ['07-13 17:00', '08-13 17:00', null],
])('in at %s, checking out at %s meets %s', (checkIn, at, cause) => {
  expect(whyNotCheckOut(checkIn && utc(checkIn), utc(at))).toBe(cause);
});

it('doubts a check-out more than half an hour before the end', () => {
  expect(isEarlyCheckOut(EVENING, ms('07-13 21:29'))).toBe(true);
  expect(isEarlyCheckOut(EVENING, ms('07-13 21:30'))).toBe(false);
});

it.each([
  [{}, 0, []],
  [{ lat: 51.5027 }, 300, []],
  [{ lat: 51.50271 }, 301, ['distance']],
  [{ lat: 51.5045 }, 500, ['distance']],
  [{ accuracyM: 100 }, 0, []],
  [{ accuracyM: 100.1 }, 0, ['accuracy']],
  [{ accuracyM: null }, 0, ['accuracy']],
  [
    { lng: 0, accuracyM: 150, mocked: true },
    8306,
    ['distance', 'accuracy', 'mock_location'],
  ],
  [{ lat: null, lng: null, accuracyM: null }, null, ['no_position']],
])(
  'judges %j to be %s m away, flagged %j',
  (reported, distanceM, flagReasons) => {
    const venue = venueOf(EVENING);
    const position = { ...venue, accuracyM: 10, mocked: false, ...reported };
    expect(judgePosition(position, EVENING, agency)).toEqual({
      distanceM,
      flagReasons,
    });
  },
);

it.each([
  ['07-10 09:00', '07-13 17:00', false],
  ['07-13 17:05', '07-13 17:05', false],
  ['07-13 16:55', '07-13 16:55', false],
  ['07-13 17:05', '07-13 17:05:01', true],
  ['07-13 16:54', '07-13 16:54:59', true],
  ['07-13 17:01', '07-13 17:00', true],
])(
  'heard at 17:00, an act at %s sent at %s is suspect: %s',
  (at, sentAt, suspect) => {
    const act = { at: utc(at), sentAt: utc(sentAt) };
    expect(isClockSuspect(act, ms('07-13 17:00'))).toBe(suspect);
  },
);

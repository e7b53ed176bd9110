import fc from 'fast-check';
import { expect, it } from 'vitest';
import { EVENING, LONDON, ms, times, utc } from '../../test/shifts';
import { onEachPhone, SEEDED } from '../../test/zones';
import { HOUR_MS, toIso } from './agency-time';
import {
  changesBetween,
  fallsOnDays,
  hasBegun,
  needsAcceptance,
  overlaps,
  shiftStatusAt,
} from './shifts';

it.each([
  ['07-13 18:00', '07-13 23:00', true],
  ['07-13 18:00', '07-13 19:00', true],
  ['07-13 21:59', '07-14 06:00', true],
  ['07-13 22:00', '07-14 06:00', false],
  ['07-13 09:00', '07-13 17:00', false],
])('17:00–22:00 and %s to %s clash: %s', (call, end, clash) => {
  expect(overlaps(EVENING, times(call, end))).toBe(clash);
});

it('finds a clash exactly when two shifts share an hour', () => {
  const anyShift = fc
    .tuple(fc.nat(24), fc.integer({ min: 1, max: 12 }))
    .map(([first, length]) => ({
      hours: Array.from({ length }, (_, n) => first + n),
      callTime: toIso(first * HOUR_MS),
      endTime: toIso((first + length) * HOUR_MS),
    }));
  fc.assert(
    fc.property(anyShift, anyShift, (a, b) => {
      expect(overlaps(a, b)).toBe(a.hours.some(hour => b.hours.includes(hour)));
    }),
    SEEDED,
  );
});

onEachPhone(() => {
  it.each([
    ['07-13 17:00', '07-13 23:00', false],
    ['07-13 17:00', '07-13 23:01', true],
    ['07-15 22:59', '07-16 06:00', true],
    ['07-15 23:00', '07-16 06:00', false],
    ['07-10 09:00', '07-20 09:00', true],
  ])('%sZ to %sZ falls on 14–15 July in London: %s', (call, end, falls) => {
    const days = { startDate: '2027-07-14', endDate: '2027-07-15' };
    expect(fallsOnDays(times(call, end), days, LONDON)).toBe(falls);
  });
});

it('begins at its call time', () => {
  expect(hasBegun(EVENING, ms('07-13 17:00') - 1)).toBe(false);
  expect(hasBegun(EVENING, ms('07-13 17:00'))).toBe(true);
});

it.each([
  ['open', 'completed'],
  ['full', 'completed'],
  ['cancelled', 'cancelled'],
] as const)('is %s until its end has passed, then %s', (status, later) => {
  const end = ms('07-13 22:00');
  expect(shiftStatusAt({ ...EVENING, status }, end)).toBe(status);
  expect(shiftStatusAt({ ...EVENING, status }, end + 1)).toBe(later);
});

it.each([
  [{ title: 'Private view' }, []],
  [{ callTime: utc('07-13 16:00') }, ['time']],
  [{ endTime: utc('07-13 23:00') }, ['time']],
  [{ venueName: 'Harbour Hall', venueLat: 52 }, ['venue']],
  [{ venueAddress: '1 Quay Street' }, ['venue']],
  [{ venueLng: -0.13 }, ['pin']],
  [{ payUnit: 'shift' }, ['rate']],
  [{ payRate: '13.00', endTime: utc('07-13 23:00') }, ['time', 'rate']],
] as const)('sees in %j the changes %j', (edit, changes) => {
  expect(changesBetween(EVENING, { ...EVENING, ...edit })).toEqual(changes);
});

it.each([
  [{ title: 'Private view' }, false],
  [{ payRate: '100.00' }, false],
  [{ payRate: '9.00' }, true],
  [{ payRate: '60.00', payUnit: 'shift' }, true],
  [{ payRate: '15.00', venueName: 'Harbour Hall' }, true],
  [{ role: 'Security' }, true],
  [{ breakMin: 30 }, true],
] as const)('after %j, the terms need accepting: %s', (edit, needed) => {
  expect(needsAcceptance(EVENING, { ...EVENING, ...edit })).toBe(needed);
});

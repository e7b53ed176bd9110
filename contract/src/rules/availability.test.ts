import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  isOutsideAvailability,
  splitAtMidnight,
  whyNotAddSlot,
} from './availability';

const SEEDED = { seed: 1, numRuns: 1000 };
const ZONE = 'Europe/London';

const slot = (weekday, start, end) => ({ weekday, start, end });
const clock = hour => `${String(hour).padStart(2, '0')}:00`;
const range = (from, to) =>
  Array.from({ length: to - from }, (_, index) => from + index);

/** Hours are counted from midnight on a Sunday in summer time. */
const instant = hour =>
  new Date(
    Date.parse('2027-06-13T00:00+01:00') + hour * 3_600_000,
  ).toISOString();
const shift = (from, to) => ({ callTime: instant(from), endTime: instant(to) });
const hoursOf = ({ weekday, start, end }) =>
  range(parseInt(start, 10), parseInt(end, 10)).map(
    hour => weekday * 24 + hour,
  );

const anyEdge = fc.oneof(fc.constantFrom(0, 24), fc.nat(24));
const anySlot = fc
  .tuple(fc.constantFrom(6, 0), anyEdge, anyEdge)
  .filter(([, from, to]) => from < to)
  .map(([weekday, from, to]) => slot(weekday, clock(from), clock(to)));

it('refuses a slot exactly when it shares an hour with another', () => {
  fc.assert(
    fc.property(anySlot, anySlot, (a, b) => {
      const shared = hoursOf(a).some(hour => hoursOf(b).includes(hour));
      expect(whyNotAddSlot(a, [b])).toBe(shared ? 'slot_overlap' : null);
    }),
    SEEDED,
  );
});

it('splits Saturday night into Sunday, and makes no empty slot', () => {
  expect(splitAtMidnight(slot(6, '22:00', '04:00'))).toEqual([
    slot(6, '22:00', '24:00'),
    slot(0, '00:00', '04:00'),
  ]);
  expect(splitAtMidnight(slot(5, '22:00', '00:00'))).toEqual([
    slot(5, '22:00', '24:00'),
  ]);
});

it('finds a shift outside availability exactly when one of its hours is', () => {
  const weekendHour = fc.integer({ min: 6 * 24, max: 8 * 24 });
  fc.assert(
    fc.property(
      fc.array(anySlot),
      weekendHour,
      fc.integer({ min: 1, max: 30 }),
      (slots, from, length) => {
        const free = slots.flatMap(hoursOf);
        const outside =
          slots.length > 0 &&
          range(from, from + length).some(hour => !free.includes(hour % 168));
        expect(
          isOutsideAvailability(shift(from, from + length), slots, ZONE),
        ).toBe(outside);
      },
    ),
    SEEDED,
  );
});

import { toIso, toMs } from '@callmark/contract';
import { expect, it } from 'vitest';
import { callTimesOpenNow, freeTime } from './free-time';

const at = (clock: string) => `2027-06-14T${clock}:00.000Z`;
const span = (from: string, to: string) => ({
  callTime: at(from),
  endTime: at(to),
});
const callTimes = callTimesOpenNow({ checkInWindowMin: 60 }, toMs(at('12:03')));

it('offers each round call time whose check-in is open', () => {
  expect([callTimes[0]!, callTimes.at(-1)!].map(toIso)).toEqual([
    at('12:05'),
    at('13:00'),
  ]);
});

it.each([
  ['runs its whole length on a free day', [], span('12:05', '15:05')],
  [
    'stops at the next booking',
    [span('13:00', '18:00')],
    span('12:05', '13:00'),
  ],
  [
    'waits for a booking to end',
    [span('08:00', '12:30')],
    span('12:30', '15:30'),
  ],
  ['finds nothing in a gap too short to work', [span('12:10', '18:00')], null],
])('%s', (_, booked, expected) => {
  expect(freeTime(callTimes, 3, booked)).toEqual(expected);
});

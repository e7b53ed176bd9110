import { expect, it } from 'vitest';
import { readSpan, typedSpanOf } from './typed-span';

const ZONE = 'Europe/London';
const at = (text: string) => new Date(`2026-${text}Z`).toISOString();

const EVENING = ['01-09T17:58:41', '01-09T23:00'];
const NIGHT = ['01-09T23:30', '01-10T05:00'];
const TOUR = ['01-09T09:00', '01-11T23:00'];
const CLOCKS_GO_BACK = ['10-25T00:40', '10-25T01:20'];

it.for([
  [
    'keeps the seconds of a time left alone',
    EVENING,
    { end: '22:00' },
    EVENING[0],
    '01-09T22:00',
  ],
  [
    'ends after midnight on the next day',
    EVENING,
    { end: '00:30' },
    EVENING[0],
    '01-10T00:30',
  ],
  [
    'starts after midnight on the next day',
    NIGHT,
    { start: '00:10' },
    '01-10T00:10',
    NIGHT[1],
  ],
  [
    'ends before midnight on the same day',
    NIGHT,
    { end: '23:50' },
    NIGHT[0],
    '01-09T23:50',
  ],
  [
    'moves both ends with the start day',
    NIGHT,
    { startDay: '2026-01-02' },
    '01-02T23:30',
    '01-03T05:00',
  ],
  [
    'keeps the days of a long shift',
    TOUR,
    { end: '01:00' },
    TOUR[0],
    '01-12T01:00',
  ],
  [
    'takes a picked end day',
    TOUR,
    { endDay: '2026-01-10' },
    TOUR[0],
    '01-10T23:00',
  ],
  ['keeps each side of a clock change', CLOCKS_GO_BACK, {}, ...CLOCKS_GO_BACK],
])('%s', ([, [from, to], changes, start, end]) => {
  const was = { startAt: at(from), endAt: at(to), breakMin: 0 };
  expect(
    readSpan({ ...typedSpanOf(was, ZONE), ...changes }, was, ZONE),
  ).toMatchObject({ startAt: at(start), endAt: at(end) });
});

it('gives no instant for a time that is half typed or skipped', () => {
  const was = {
    startAt: at('03-28T20:00'),
    endAt: at('03-28T23:00'),
    breakMin: 0,
  };
  expect(
    readSpan(
      { ...typedSpanOf(was, ZONE), start: '2x', end: '01:30' },
      was,
      ZONE,
    ),
  ).toMatchObject({ startDay: '2026-03-28', startAt: null, endAt: null });
});

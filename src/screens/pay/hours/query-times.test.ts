import { hoursBetween, NO_RULES } from '@callmark/contract';
import { expect, it } from 'vitest';
import { anHoursQuery } from '../../../../test/screens/records';
import { NO_CHECK_OUT, workOn } from '../../../../test/screens/work';
import { likeliestMoment, readMinutes, suggestedTimes } from './query-times';

const ZONE = 'Europe/London';
const at = clock => `2027-06-12T${clock}:00.000Z`;

it('suggests what is paid, else the last query, else what was clocked, tried or planned', () => {
  const suggest = (clocked, attempts = [], queries = [], pay = null) =>
    Object.values(
      suggestedTimes(
        { ...workOn('2027-06-12', clocked), queries, pay },
        attempts,
        NO_RULES,
      ),
    );
  const tried = (kind, clock) => ({ kind, at: at(clock) });
  const query = anHoursQuery({
    startAt: at('08:00'),
    endAt: at('18:00'),
    breakMin: 20,
  });

  expect(suggest(null)).toEqual([at('09:00'), at('16:20'), 0]);
  expect(
    suggest({ ...NO_CHECK_OUT, checkInAt: '2027-06-12T08:50:41.000Z' }),
  ).toEqual([at('08:50'), at('16:20'), 0]);
  expect(
    suggest(null, [tried('check_in', '07:45'), tried('check_out', '15:00')]),
  ).toEqual([at('07:45'), at('15:00'), 0]);
  expect(suggest(null, [tried('check_in', '17:00')])).toEqual([
    at('17:00'),
    '2027-06-13T00:20:00.000Z',
    0,
  ]);
  expect(suggest({}, [], [query])).toEqual([at('08:00'), at('18:00'), 20]);
  const pay = { startAt: at('09:30'), endAt: at('15:00'), breakMin: 45 };
  expect(suggest({}, [], [query], pay)).toEqual(Object.values(pay));
});

it("suggests the shift's break, and no early start that the rules would not pay", () => {
  const work = workOn(
    '2027-06-12',
    { ...NO_CHECK_OUT, checkInAt: at('08:40') },
    { breakMin: 45 },
  );
  const rules = { ...NO_RULES, paidFrom: 'call_time' };
  expect(
    suggestedTimes({ ...work, queries: [], pay: null }, [], rules),
  ).toEqual({
    startAt: at('09:00'),
    endAt: at('16:20'),
    breakMin: 45,
  });
});

it.each([
  ['past midnight', '2027-06-12T17:00Z', '2027-06-12T22:00Z', '01:30', '7.50'],
  [
    'before midnight',
    '2027-06-12T17:00Z',
    '2027-06-13T01:00Z',
    '23:00',
    '5.00',
  ],
  [
    'long after the plan',
    '2027-06-12T17:00Z',
    '2027-06-12T22:00Z',
    '12:00',
    '18.00',
  ],
  [
    'as the clocks go back',
    '2027-10-30T21:00Z',
    '2027-10-31T05:00Z',
    '06:00',
    '9.00',
  ],
  [
    'as the clocks go forward',
    '2027-03-27T22:00Z',
    '2027-03-28T04:00Z',
    '06:00',
    '7.00',
  ],
  [
    'in the skipped hour',
    '2027-03-27T22:00Z',
    '2027-03-28T04:00Z',
    '01:30',
    '3.00',
  ],
  [
    'on the third day',
    '2027-06-10T08:00Z',
    '2027-06-12T16:00Z',
    '18:00',
    '57.00',
  ],
])('reads an end %s', (_, after, near, clock, hours) => {
  expect(
    hoursBetween(after, likeliestMoment({ clock }, { near, after }, ZONE)),
  ).toBe(hours);
});

it('reads a start before a call time just past midnight as the day before', () => {
  expect(likeliestMoment({ clock: '23:45' }, { near: at('23:30') }, ZONE)).toBe(
    at('22:45'),
  );
});

it('keeps a day that was picked, even where the end then comes first', () => {
  const bearings = { near: at('22:00'), after: at('17:00') };
  expect(
    likeliestMoment({ clock: '02:00', day: '2027-06-12' }, bearings, ZONE),
  ).toBe(at('01:00'));
});

it.each([
  ['', 0],
  [' 30 ', 30],
  ['45 min', 45],
  ['20 Minutos', 20],
  ['0.5', null],
  ['1:00', null],
  ['-5', null],
  ['1h', null],
])('reads a break of "%s" as %s', (typed, minutes) => {
  expect(readMinutes(typed)).toBe(minutes);
});

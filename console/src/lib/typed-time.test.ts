import { expect, it } from 'vitest';
import { instantOn, readClock, spanOn } from './typed-time';

const LONDON = 'Europe/London';

it.for([
  ['18:30', '18:30'],
  [' 1830 ', '18:30'],
  ['18.30', '18:30'],
  ['18h30', '18:30'],
  ['930', '09:30'],
  ['130', '01:30'],
  ['9', '09:00'],
  ['6:30 PM', '18:30'],
  ['6p', '18:00'],
  ['12am', '00:00'],
  ['12 p.m.', '12:00'],
  ['24:00', '00:00'],
  ['24:30', null],
  ['13pm', null],
  ['18:3', null],
  ['18:60', null],
  ['', null],
])('reads the time %j as %j', ([typed, clock]) => {
  expect(readClock(typed)).toBe(clock);
});

it("keeps the agency's time on the day that the browser's own clocks change", () => {
  expect(instantOn('2027-03-14', '02:30', LONDON)).toBe(
    '2027-03-14T02:30:00.000Z',
  );
});

it("has no instant for a time that the agency's clocks skip, or that is half typed", () => {
  expect(instantOn('2027-03-28', '01:30', LONDON)).toBeNull();
  expect(instantOn('2027-03-28', '18:3', LONDON)).toBeNull();
  expect(instantOn(null, '18:30', LONDON)).toBeNull();
});

it('ends a night on the next day, across a change of the clocks', () => {
  expect(spanOn('2027-10-30', '22:00', '06:00', LONDON)).toEqual({
    start: '2027-10-30T21:00:00.000Z',
    end: '2027-10-31T06:00:00.000Z',
  });
});

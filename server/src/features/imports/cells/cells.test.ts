import {
  clockOf,
  type DateOrder,
  dayOf,
  MINUTE_MS,
  toIso,
} from '@callmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { wordRemark } from '../wording/word-remark';
import { nearDay, readDay } from './days';
import { phone, postcode } from './digits';
import { splitName } from './names';
import { breakLength, rate, weeklyHours } from './numbers';
import { clocksOf, readTime } from './times';

function worded(read) {
  try {
    return read();
  } catch (fault) {
    throw new Error(wordRemark(fault, 'en'));
  }
}

const day = (cell: string, order?: DateOrder, country = 'GB') =>
  worded(() =>
    readDay(cell, { country, orders: order && [order], latestYear: 2030 }),
  );
const instantIn = (zone: string, cell: string) =>
  worded(() => {
    const time = readTime(cell, { country: 'GB' });
    return toIso(clocksOf(zone)(time.day ?? '2027-06-14', time));
  });
const inLondon = (cell: string) => instantIn('Europe/London', cell);

describe('a date', () => {
  it.each([
    '2027-06-14',
    '2027/6/14',
    '2027.06.14',
    '20270614',
    '14/06/2027',
    '6/14/2027',
    '14-06-2027',
    '14.6.2027',
    '14. 6. 2027',
    '6/14/27',
    '14/06/27',
    '14/06/2027 (Mon)',
    '14 Jun 2027',
    '14-Jun-27',
    '14JUN2027',
    '14th of June, 2027',
    'Jun. 14, 2027',
    'Monday, June 14, 2027',
    'Mon 14/06/2027',
    '14 de junio de 2027',
    'lunes, 14 de junio de 2027',
    'lun., 14 jun. 2027',
  ])('may be written %s', cell => {
    expect(day(cell)).toBe('2027-06-14');
  });

  it('is never guessed at', () => {
    expect(() => day('01/02/2027')).toThrow('ambiguous');
    expect(() => day('27-06-14')).toThrow('ambiguous');
    expect(day('01/02/2027', 'dmy')).toBe('2027-02-01');
    expect(day('01/02/2027', 'mdy')).toBe('2027-01-02');
    expect(day('2027-01-02', 'dmy')).toBe('2027-01-02');
    expect(day('02/02/2027')).toBe('2027-02-02');
    expect(day('01.02.2027')).toBe('2027-02-01');
  });

  it('is settled by its weekday', () => {
    expect(day('Mon 01/02/2027')).toBe('2027-02-01');
    expect(day('Sat 01/02/2027')).toBe('2027-01-02');
  });

  it.each([
    ['Mon 14th June', '2027-06-14'],
    ['Mon 28 Dec', '2026-12-28'],
    ['Sat 03/07', '2027-07-03'],
    ['mar 15/06', '2027-06-15'],
    ['Wed 14 June', undefined],
    ['14 June', undefined],
  ])('takes the year of %s from its weekday', (cell, meant) => {
    expect(nearDay(cell, { country: 'GB' }, Date.UTC(2027, 0, 8))).toBe(meant);
  });

  it('may begin with a short year where the country writes it so', () => {
    expect(() => day('27/06/14', undefined, 'JP')).toThrow('ambiguous');
  });

  it('tells a Spanish Tuesday from March', () => {
    expect(day('mar., 15 jun. 2027')).toBe('2027-06-15');
    expect(day('4 sept. 2027')).toBe('2027-09-04');
    expect(day('Mar 15, 2027')).toBe('2027-03-15');
  });

  it('takes a short year from the hundred that are possible', () => {
    expect(day('24 Mar 98')).toBe('1998-03-24');
    expect(day('24 Mar 04')).toBe('2004-03-24');
  });

  it.each([
    ['2027-02-29', 'real date'],
    ['31/04/2027', 'real date'],
    ['14 Jun', 'no year'],
    ['Mon 14/06', 'no year'],
    ['14 Ju 2027', 'real date'],
    ['46552', 'day number'],
    ['Tue 14 Jun 2027', 'day of the week'],
    ['0027-06-14', 'between 1900 and 2200'],
  ])('is refused as %s', (cell, cause) => {
    expect(() => day(cell)).toThrow(cause);
  });

  it('is refused when it goes against the given order', () => {
    expect(() => day('6/14/2027', 'dmy')).toThrow('in the order dmy');
  });
});

describe('a time', () => {
  it.each([
    '2027-06-14 18:00',
    '2027-06-14T18:00:00',
    '2027-06-14T17:00:00.000Z',
    '2027-06-14 19:00+02:00',
    '2027-06-14 12:00 -0500',
    '2027-06-14 18:00:00+01',
    '2027-06-14 17:00 UTC',
    '6/14/2027 6:00:00 PM',
    '14 Jun 2027, 6pm',
    'June 14, 2027 at 6:00 p.m.',
    '14.06.2027 18.00',
    '14/06/2027 18h00',
    '18:00',
    '18.00',
    '1800',
    '18',
    '18h',
    '6pm',
    '6 P.M.',
    '6p',
    '6:00:00 PM',
    '14/06/2027 18:00 h',
    '14/06/2027 6:00 p. m.',
  ])('may be written %s', cell => {
    expect(inLondon(cell)).toBe('2027-06-14T17:00:00.000Z');
  });

  it('knows midnight from noon', () => {
    expect(inLondon('2027-01-14 12:00 AM')).toBe('2027-01-14T00:00:00.000Z');
    expect(inLondon('2027-01-14 12:00 PM')).toBe('2027-01-14T12:00:00.000Z');
    expect(inLondon('2027-01-14 24:00')).toBe('2027-01-15T00:00:00.000Z');
  });

  it.each([
    ['2027-03-28 01:30', 'A clock change skips 01:30'],
    ['2027-10-31 01:30', 'Add +01:00 for the first, or +00:00 for the second'],
    ['2027-06-14 18:00 BST', '"BST" is not an offset'],
    ['2027-06-14', 'a date and a time'],
    ['14.06.2027', 'a date and a time'],
    ['18.5', 'Write a time'],
    ['09:00-12:00', 'Write a time'],
    ['late', 'Write a time'],
    ['0.25', 'day number'],
    ['2027-06-14 25:00', 'a date and a time'],
    ['2027-06-14 18:00 am', 'a date and a time'],
    ['46552.75', 'day number'],
  ])('is refused as %s', (cell, cause) => {
    expect(() => inLondon(cell)).toThrow(cause);
  });

  it("reads back what any zone's clocks showed, unless they showed it twice", () => {
    const zones = fc.constantFrom(
      'Europe/London',
      'America/St_Johns',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
    );
    const minutes = fc.integer({ min: 0, max: 365 * 24 * 60 });
    fc.assert(
      fc.property(zones, minutes, (timezone, minute) => {
        const at = Date.UTC(2027, 0) + minute * MINUTE_MS;
        const cell = `${dayOf(at, timezone)} ${clockOf(at, timezone)}`;
        try {
          return instantIn(timezone, cell) === toIso(at);
        } catch (error) {
          return String(error).includes('repeats');
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it.each([
  ['GB', '7700900123', '07700900123'],
  ['GB', '2079460000.00', '02079460000'],
  ['GB', '447700900123', '+447700900123'],
  ['GB', "'+44 7700 900123", '+44 7700 900123'],
  ['GB', '07700 900123 / 020 7946 0000', '07700 900123'],
  ['GB', '34612345678', '34612345678'],
  ['ES', '612345678', '612345678'],
  ['ES', '34612345678', '+34612345678'],
  ['US', '2125550123', '2125550123'],
  ['US', '12125550123', '+12125550123'],
  ['AU', '491570006', '0491570006'],
  [null, '7700900123', '7700900123'],
])('in %s reads the phone %s as %s', (country, saved, meant) => {
  expect(phone(saved, country)).toBe(meant);
});

it.each([
  ['ES', '8001', '08001'],
  ['US', '501', '00501'],
  ['AU', '2000', '2000'],
])('in %s reads the postcode %s as %s', (country, saved, meant) => {
  expect(postcode(saved, country)).toBe(meant);
});

it.each([
  ['Lotte van den Berg', 'Lotte', 'van den Berg'],
  ['Serrano Gil, José Luis', 'José Luis', 'Serrano Gil'],
  ['Mr Kofi Mensah, Jr.', 'Kofi', 'Mensah, Jr.'],
  ['Sukarno', 'Sukarno', ''],
  ['Van Tran', 'Van', 'Tran'],
  ['AJ Marsh', 'AJ', 'Marsh'],
  ["O'NEILL Seán", 'Seán', "O'NEILL"],
  ['María del Carmen de la Fuente Gil', 'María del Carmen', 'de la Fuente Gil'],
])('splits the name %s', (cell, firstName, lastName) => {
  expect(splitName(cell)).toMatchObject({ firstName, lastName });
});

it('reads a break in the unit that it or its heading gives, and guesses none', () => {
  const cells = [
    '90',
    '90 mins',
    '1:30',
    '01:30:00',
    '1h30',
    '1 hr 30 min',
    '1,5 horas',
  ];
  expect(cells.map(cell => breakLength(cell, 'Break'))).toEqual(
    cells.map(() => 90),
  );
  expect(breakLength('1.5', 'Break (hrs)')).toBe(90);
  expect(breakLength('None', 'Break')).toBe(0);
  expect(() => breakLength('1', 'Break')).toThrow('ambiguous_break');
  expect(() => breakLength('0.5', 'Break')).toThrow('ambiguous_break');
  expect(() => breakLength('0.30', 'Break (hrs)')).toThrow('ambiguous_break');
  expect(() => breakLength('30 paid', 'Break')).toThrow('not_a_break');
});

it('reads a weekly limit', () => {
  expect(['20', '20 hrs/week', '37:30', 'No limit'].map(weeklyHours)).toEqual([
    '20',
    '20.00',
    '37.50',
    undefined,
  ]);
});

it("reads a rate's own unit, and refuses another currency", () => {
  const read = (cell, heading = 'Rate') => rate(cell, heading, 'GBP');
  for (const cell of [
    '£13.20/hr',
    '£13.20 ph',
    '£13.20 p/h',
    '£13.20 an hour',
  ]) {
    expect(read(cell)).toEqual({ amount: '£13.20', unit: 'hour' });
  }
  expect(read('120 per day')).toEqual({ amount: '120', unit: 'shift' });
  for (const foreign of [
    ['€15.00'],
    ['$15/h'],
    ['15 EUR'],
    ['15', 'Rate (€)'],
  ]) {
    expect(() => read(...foreign)).toThrow('foreign_money');
  }
});

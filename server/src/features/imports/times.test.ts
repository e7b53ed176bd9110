import { clockOf, dayOf, MINUTE_MS, toIso } from '@callmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type DateOrder, readDay } from './days';
import { readInstant } from './times';

const day = (cell: string, dateOrder?: DateOrder) =>
  readDay(cell, { dateOrder, latestYear: 2030 });
const inLondon = (cell: string) =>
  readInstant(cell, { timezone: 'Europe/London' });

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
    expect(() => day('01/02/2027')).toThrow(
      '--date-order dmy for 2027-02-01, or --date-order mdy for 2027-01-02',
    );
    expect(() => day('27-06-14')).toThrow('ambiguous');
    expect(day('01/02/2027', 'dmy')).toBe('2027-02-01');
    expect(day('01/02/2027', 'mdy')).toBe('2027-01-02');
    expect(day('2027-01-02', 'dmy')).toBe('2027-01-02');
    expect(day('02/02/2027')).toBe('2027-02-02');
    expect(day('01.02.2027')).toBe('2027-02-01');
  });

  it('tells a Spanish Tuesday from March', () => {
    expect(day('mar., 15 jun. 2027')).toBe('2027-06-15');
    expect(day('Mar 15, 2027')).toBe('2027-03-15');
  });

  it('takes a short year from the hundred that are possible', () => {
    expect(day('24 Mar 98')).toBe('1998-03-24');
    expect(day('24 Mar 04')).toBe('2004-03-24');
  });

  it.each([
    ['2027-02-29', 'real date'],
    ['31/04/2027', 'real date'],
    ['14 Jun', 'real date'],
    ['14 Ju 2027', 'real date'],
    ['46552', 'day number'],
    ['Tue 14 Jun 2027', 'day of the week'],
    ['0027-06-14', 'date_out_of_range'],
  ])('is refused as %s', (cell, cause) => {
    expect(() => day(cell)).toThrow(cause);
  });

  it('is refused when it goes against the given order', () => {
    expect(() => day('6/14/2027', 'dmy')).toThrow('The date order is dmy');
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
    ['18:00', 'This time has no date'],
    ['2:00 AM', 'This time has no date'],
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
          return readInstant(cell, { timezone }) === toIso(at);
        } catch (error) {
          return String(error).includes('repeats');
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

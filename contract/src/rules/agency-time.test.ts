import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LONDON, ms, utc } from '../../test/shifts';
import {
  anyMinute,
  anyZone,
  inEachZone,
  onEachPhone,
  SEEDED,
} from '../../test/zones';
import {
  addDays,
  clockOf,
  clocksDiffer,
  DAY_MS,
  dayOf,
  daysBetween,
  instantAt,
  instantsAt,
  MINUTE_MS,
  startOfDay,
  weekdayOf,
} from './agency-time';

const YEAR = Array.from({ length: 365 }, (_, n) => addDays('2027-01-01', n));

onEachPhone(() => {
  it.each([
    ['06-13 23:30', '2027-06-14', '00:30'],
    ['06-10 23:00', '2027-06-11', '00:00'],
    ['01-10 23:30', '2027-01-10', '23:30'],
    ['03-28 00:59', '2027-03-28', '00:59'],
    ['03-28 01:30', '2027-03-28', '02:30'],
    ['03-14 02:30', '2027-03-14', '02:30'],
    ['10-31 00:30', '2027-10-31', '01:30'],
    ['10-31 01:30', '2027-10-31', '01:30'],
  ])('reads %sZ in London as %s %s', (moment, day, clock) => {
    expect(dayOf(utc(moment), LONDON)).toBe(day);
    expect(clockOf(ms(moment), LONDON)).toBe(clock);
  });

  it('finds no instant for a skipped time, and two for a repeated one', () => {
    expect(instantsAt('2027-03-28', '01:30', LONDON)).toEqual([]);
    expect(instantsAt('2027-03-28', '02:30', LONDON)).toEqual([
      ms('03-28 01:30'),
    ]);
    expect(instantsAt('2027-10-31', '01:30', LONDON)).toEqual([
      ms('10-31 00:30'),
      ms('10-31 01:30'),
    ]);
  });

  it.each([
    ['2027-03-28', '01:00', '03-28 01:00'],
    ['2027-03-28', '01:10', '03-28 01:00'],
    ['2027-03-28', '01:45', '03-28 01:00'],
    ['2027-10-31', '01:30', '10-31 00:30'],
    ['2027-10-31', '02:00', '10-31 02:00'],
    ['2027-07-13', '24:00', '07-13 23:00'],
  ])("London's clocks first reach %s %s at %sZ", (day, clock, moment) => {
    expect(instantAt(day, clock, LONDON)).toBe(ms(moment));
  });

  it('finds its way back from any day and clock to the instant', () => {
    fc.assert(
      fc.property(anyMinute, anyZone, (moment, zone) => {
        expect(
          instantsAt(dayOf(moment, zone), clockOf(moment, zone), zone),
        ).toContain(moment);
      }),
      SEEDED,
    );
  });

  inEachZone(zone => {
    it('starts each day at its first instant', () => {
      for (const day of YEAR) {
        const start = startOfDay(day, zone);
        expect([dayOf(start - 1, zone), dayOf(start, zone)]).toEqual([
          addDays(day, -1),
          day,
        ]);
      }
    });

    it('finds every quarter hour around a clock change', () => {
      const starts = YEAR.map(day => startOfDay(day, zone));
      const odd = starts.filter(
        start => clockOf(start + DAY_MS, zone) !== '00:00',
      );
      const lost = odd
        .flatMap(start =>
          Array.from(
            { length: 288 },
            (_, n) => start + (n - 96) * 15 * MINUTE_MS,
          ),
        )
        .filter(
          moment =>
            !instantsAt(
              dayOf(moment, zone),
              clockOf(moment, zone),
              zone,
            ).includes(moment),
        );
      expect(lost).toEqual([]);
    });
  });

  it('counts days across clock changes, leap days and years', () => {
    expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
    expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
    expect(daysBetween('2027-10-30', '2027-11-08')).toBe(9);
    expect(daysBetween('2027-03-02', '2027-03-01')).toBe(-1);
  });

  it('numbers Sunday 0', () => {
    expect(weekdayOf('2027-06-13')).toBe(0);
    expect(weekdayOf('2027-06-19')).toBe(6);
  });

  it('starts the earliest and latest days that can be entered', () => {
    expect(startOfDay('1900-01-01', LONDON)).toBe(Date.UTC(1900, 0));
    expect(startOfDay('2201-01-01', LONDON)).toBe(Date.UTC(2201, 0));
  });
});

it('tells zones apart by their clocks, not their names', () => {
  expect(clocksDiffer(utc('07-13 12:00'), LONDON, 'Europe/Lisbon')).toBe(false);
  expect(clocksDiffer(utc('01-13 12:00'), LONDON, 'UTC')).toBe(false);
  expect(clocksDiffer(utc('07-13 12:00'), LONDON, 'UTC')).toBe(true);
});

it("names the agency's zone when the phone's is unknown", () => {
  expect(clocksDiffer(0, 'Europe/London', 'Etc/Unknown')).toBe(true);
});

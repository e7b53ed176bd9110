import { expect, it, onTestFinished, vi } from 'vitest';
import { LONDON, utc } from '../../test/shifts';
import { onEachPhone } from '../../test/zones';
import { createFormat } from './format';

const english = () => createFormat('en', LONDON);
const spanish = () => createFormat('es', 'Europe/Madrid');

onEachPhone(() => {
  it("shows a call time on the agency's day and clock", () => {
    const call = utc('06-13 23:30');
    expect([english().date(call), english().time(call)]).toEqual([
      'Mon 14 Jun',
      '00:30',
    ]);
    expect([spanish().date(call), spanish().time(call)]).toEqual([
      'lun 14 jun',
      '01:30',
    ]);
    expect(english().time(utc('03-28 01:30'))).toBe('02:30');
  });

  it.each([
    ['bare', '1 Mar'],
    ['short', 'Mon 1 Mar'],
    ['long', 'Monday 1 March'],
    ['dated', '1 Mar 2027'],
    ['month', 'March 2027'],
    ['weekday', 'Monday'],
  ] as const)('keeps 2027-03-01 on its day in the %s style', (style, shown) => {
    expect(english().day('2027-03-01', style)).toBe(shown);
  });

  it.each([
    ['07-13 17:00', '07-13 22:00', '18:00–23:00'],
    ['07-13 17:00', '07-13 23:00', '18:00–00:00 (+1)'],
    ['10-30 21:00', '10-31 06:00', '22:00–06:00 (+1)'],
    ['07-13 23:30', '07-14 06:00', '00:30–07:00'],
    ['07-13 17:00', '07-16 06:00', '18:00–07:00 (+3)'],
  ])('shows %sZ to %sZ as %s', (start, end, shown) => {
    expect(english().times(utc(start), utc(end))).toBe(shown);
  });

  it.each([
    ['2027-03-01', '2027-03-01', '1 Mar'],
    ['2027-03-01', '2027-03-07', '1 Mar – 7 Mar'],
    ['2027-03-01', '2028-03-07', '1 Mar 2027 – 7 Mar 2028'],
  ])('shows the days %s to %s as %s', (first, last, shown) => {
    expect(english().days(first, last)).toBe(shown);
  });
});

it("writes money and hours with each language's marks", () => {
  expect(english().money('1250.00', 'GBP')).toBe('£1,250.00');
  expect(english().money('-80.60', 'GBP')).toBe('-£80.60');
  expect(spanish().money('12.50', 'EUR')).toBe('12,50\u00a0€');
  expect(english().money('1250.00', 'JPY')).toBe('JP¥1,250');
  expect(english().rate('6.725', 'GBP')).toBe('£6.725');
  expect(spanish().number('42.50')).toBe('42,5');
  expect(english().decimal('7.30')).toBe('7.30');
  expect(spanish().decimal('7.30')).toBe('7,30');
});

it.each([
  [0, '0 min'],
  [59.6, '1 h'],
  [507, '8 h 27 min'],
  [1845, '30 h 45 min'],
])('writes %d minutes as %s', (minutes, shown) => {
  expect(english().length(minutes * 60_000)).toBe(shown);
});

it("names any year but the one that it is on the agency's calendar", () => {
  vi.setSystemTime('2027-12-31T22:59:00Z');
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const format = createFormat('en', 'Europe/Madrid', { namesOtherYears: true });
  expect([
    format.day('2027-03-01'),
    format.day('2028-03-01'),
    format.day('2026-03-01', 'long'),
    format.day('2028-03-01', 'weekday'),
    format.days('2027-03-01', '2027-03-07'),
    format.days('2028-03-01', '2028-03-07'),
    format.days('2027-12-27', '2028-01-02'),
  ]).toEqual([
    'Mon 1 Mar',
    'Wed 1 Mar 2028',
    'Sunday 1 March 2026',
    'Wednesday',
    '1 Mar – 7 Mar',
    '1 Mar – 7 Mar 2028',
    '27 Dec 2027 – 2 Jan 2028',
  ]);
  vi.setSystemTime('2027-12-31T23:00:00Z');
  expect(format.day('2028-03-01')).toBe('Wed 1 Mar');
});

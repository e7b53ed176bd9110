import { describe, expect, it } from 'vitest';
import {
  at,
  between,
  decided,
  linesOf,
  MONDAY,
  paid,
  paidByHand,
  policyOf,
  price,
  sheetOf,
  sheetsOf,
  work,
} from '../../../test/pricing';
import { addDays } from '../agency-time';
import { sumDecimals } from '../decimals';
import { withApproval, withDecision } from './decisions';
import { estimatePay } from './estimate';
import { overtimeWeekOf, rulesForShift } from './policy';

const NIGHT = { name: 'Night', percent: 25, from: '22:00', to: '06:00' };
const owedOn = (one, rules?) =>
  linesOf({ lines: price([one], rules)[0].owedLines });

it('pays hours × rate, or the flat fee for any hours but none, with no rules', () => {
  const flat = work('09:00-16:20', {
    shift: { payRate: '95.00', payUnit: 'shift' },
  });
  expect(
    linesOf(sheetOf(work('09:00-16:20', { shift: { payRate: '12.21' } }))),
  ).toEqual(['basic 7.33 89.50']);
  expect(
    linesOf(
      sheetOf(flat, {
        minimumHours: 8,
        premiums: [{ name: 'Any', percent: 5 }],
      }),
    ),
  ).toEqual(['basic 7.33 95.00']);
  expect(
    sheetOf(withDecision(flat, { by: 'no_show', span: null })),
  ).toMatchObject({ hours: '0.00', total: '0.00', status: 'settled' });
});

it('follows the set in force on the agency’s day of the call', () => {
  const policy = policyOf([
    { effectiveFrom: MONDAY, minimumHours: 4 },
    { minimumHours: 3 },
  ]);
  const minimumAt = callTime =>
    rulesForShift({ callTime }, policy).minimumHours;
  expect(
    ['2027-06-13T23:30Z', '2027-06-13T22:30Z', '2026-12-31T12:00Z'].map(
      minimumAt,
    ),
  ).toEqual(['4.00', '3.00', null]);
});

it('holds a minimum after leaving early, until approval says whether it is due', () => {
  const rules = { minimumHours: 4 };
  const shift = { payRate: '14.00' };
  const [sentHome] = price(
    [work('12:00-18:00', { clocked: '12:00-13:00', shift })],
    rules,
  );
  const approved = due => sheetOf(withApproval(sentHome, due), rules);

  expect(sentHome.sheet.holdReason).toBe('left_early');
  expect(linesOf(approved(true))).toEqual([
    'basic 1.00 14.00',
    'minimum 3.00 42.00',
  ]);
  expect(approved(false)).toMatchObject({ total: '14.00', status: 'ready' });
  expect(sheetOf(work('12:00-15:00', { shift }), rules)).toMatchObject({
    total: '56.00',
    status: 'ready',
  });
});

it('adds holiday pay to all the other lines', () => {
  const week = work('09:00-17:00', {
    shift: { payRate: '50.00' },
    adjustments: [{ description: 'Bonus', amount: '60.00' }],
  });
  expect(linesOf(sheetOf(week, { holidayPayPercent: '12.07' })).at(-1)).toBe(
    'holiday 55.52',
  );
});

it('estimates with every rule, to the currency’s own unit', () => {
  const { shift } = work('14:00-23:30', {
    shift: { payRate: '1163.00', breakMin: 45 },
  });
  const rules = {
    premiums: [NIGHT],
    overtime: { dailyAfterHours: 8 },
    holidayPayPercent: 10,
  };
  expect(linesOf(estimatePay(shift, policyOf(rules, 'JPY')))).toEqual([
    'basic 8.75 10176.00',
    'premium 1.50 436.00',
    'overtime 0.75 455.00',
    'holiday 1107.00',
  ]);
});

describe('a premium', () => {
  const SUNDAY = { name: 'Sunday', percent: 50, weekdays: [0] };
  const SMALL_HOURS = {
    name: 'Late',
    percent: 100,
    from: '01:30',
    to: '03:00',
  };

  it.for([
    [
      'crosses midnight',
      MONDAY,
      0,
      [NIGHT],
      ['basic 8.00 96.00', 'premium 6.00 18.00'],
    ],
    [
      'leaves out the break',
      MONDAY,
      60,
      [NIGHT],
      ['basic 7.00 84.00', 'premium 5.00 15.00'],
    ],
    [
      'gives way to a higher one',
      '2027-06-19',
      0,
      [NIGHT, SUNDAY],
      ['basic 8.00 96.00', 'premium 2.00 6.00', 'premium 4.00 24.00'],
    ],
    [
      'keeps to its dates',
      '2027-12-25',
      0,
      [{ ...NIGHT, dates: ['2027-12-25'] }],
      ['basic 8.00 96.00', 'premium 2.00 6.00'],
    ],
    [
      'counts a repeated hour',
      '2027-10-30',
      0,
      [NIGHT],
      ['basic 9.00 108.00', 'premium 7.00 21.00'],
    ],
    [
      'opens twice in a repeated hour',
      '2027-10-30',
      0,
      [SMALL_HOURS],
      ['basic 9.00 108.00', 'premium 2.00 24.00'],
    ],
    [
      'opens after a skipped hour',
      '2027-03-27',
      0,
      [SMALL_HOURS],
      ['basic 7.00 84.00', 'premium 1.00 12.00'],
    ],
  ])('%s', ([, day, breakMin, premiums, lines]) => {
    expect(
      linesOf(
        sheetOf(work('20:00-04:00', { day, shift: { breakMin } }), {
          premiums,
        }),
      ),
    ).toEqual(lines);
  });
});

describe('cancellation pay', () => {
  const rules = { cancellation: { withinHours: 24, hours: 4 } };
  function cancelled(planned, when, { shift, ...fields } = {}) {
    const one = work(planned, {
      clocked: null,
      booked: false,
      shift: { payRate: '14.00', ...shift },
      ...fields,
    });
    return { ...one, cancellation: { ...one.shift, at: when } };
  }
  const rebooked = range => {
    const [callTime, endTime] = between(range);
    return { rebookings: [{ callTime, endTime }] };
  };
  const endedEarly = work('12:00-13:00', {
    shift: { payRate: '14.00', plannedEndTime: at('18:00') },
  });
  const TOPPED_UP = ['basic 1.00 14.00', 'cancellation 3.00 42.00'];

  it.for([
    [
      '2 h ahead',
      cancelled('12:00-18:00', at('10:00')),
      ['cancellation 4.00 56.00'],
    ],
    [
      'with enough notice',
      cancelled('12:00-18:00', at('11:59', '2027-06-13')),
      [],
    ],
    ['after the end', cancelled('12:00-18:00', at('19:00')), []],
    [
      'of a short shift',
      cancelled('12:00-15:00', at('10:00'), { shift: { breakMin: 30 } }),
      ['cancellation 2.50 35.00'],
    ],
    [
      'of a flat fee',
      cancelled('12:00-18:00', at('10:00'), {
        shift: { payRate: '100.00', payUnit: 'shift' },
      }),
      ['cancellation 4.00 66.67'],
    ],
    [
      'when rebooked',
      cancelled('12:00-18:00', at('10:00'), rebooked('15:00-20:00')),
      [],
    ],
    [
      'when booked for later',
      cancelled('12:00-18:00', at('10:00'), rebooked('18:00-20:00')),
      ['cancellation 4.00 56.00'],
    ],
    [
      'called off midway',
      cancelled('12:00-18:00', at('13:00'), { clocked: '12:00-13:00' }),
      TOPPED_UP,
    ],
    ['ended early', endedEarly, TOPPED_UP],
    [
      'after a no-show',
      withDecision(cancelled('12:00-18:00', at('13:00')), {
        by: 'no_show',
        span: null,
      }),
      [],
    ],
  ])('%s', ([, one, lines]) => {
    expect(linesOf(sheetOf(one, rules))).toEqual(lines);
  });

  it('is not added to a minimum that reaches the same sum', () => {
    expect(sheetOf(endedEarly, { ...rules, minimumHours: 4 })).toMatchObject({
      total: '56.00',
      status: 'ready',
    });
  });
});

describe('overtime', () => {
  const WEEKLY = { weeklyAfterHours: 40 };
  const CALIFORNIA = {
    ...WEEKLY,
    dailyAfterHours: 8,
    doubleAfterHours: 12,
    seventhDay: true,
  };
  const week = (hours, shift?) =>
    hours.map((count, index) =>
      work(`06:00-${6 + count}:00`, { day: addDays(MONDAY, index), shift }),
    );
  const onTop = sheets =>
    sheets.flatMap(linesOf).filter(line => line.startsWith('overtime'));
  const withBonus = ([first, ...rest]) => [
    { ...first, adjustments: [{ description: 'Bonus', amount: '46.00' }] },
    ...rest,
  ];

  it.for([
    [week([10, 9, 9, 9, 9]), WEEKLY, '588.00', ['6.00 36.00']],
    [withBonus(week([10, 9, 9, 9, 9])), WEEKLY, '637.00', ['6.00 39.00']],
    [
      week([10, 10, 10, 10, 10], { payRate: '220.00', payUnit: 'shift' }),
      WEEKLY,
      '1210.00',
      ['10.00 110.00'],
    ],
    [
      week([9], { payRate: '30.00' }),
      { dailyAfterHours: 8 },
      '285.00',
      ['1.00 15.00'],
    ],
    [week([8, 8, 8, 8, 9]), CALIFORNIA, '498.00', ['1.00 6.00']],
    [
      week([10, 10, 10, 10, 10], { payRate: '13.45' }),
      WEEKLY,
      '739.75',
      ['10.00 67.25'],
    ],
    [week([14]), CALIFORNIA, '216.00', ['4.00 24.00', '2.00 24.00']],
    [
      week([4, 4, 4, 4, 4, 4, 10]),
      CALIFORNIA,
      '480.00',
      ['8.00 48.00', '2.00 24.00'],
    ],
    [week([10, 9, 9, 9, 9]), { ...WEEKLY, weekStartsOn: 3 }, '552.00', []],
  ])('is right in worked week %#', ([works, overtime, total, lines]) => {
    const sheets = sheetsOf(works, { overtime });
    expect(sumDecimals(sheets.map(sheet => sheet.total))).toBe(total);
    expect(onTop(sheets)).toEqual(lines.map(line => `overtime ${line}`));
  });

  it('counts held work only as far as it is paid, so a query takes nothing back', () => {
    const rules = { overtime: WEEKLY };
    const queried = ([first, ...rest]) => [
      { ...first, queries: [{ status: 'open' }] },
      ...rest,
    ];
    const works = week([10, 9, 9, 9, 9]);

    expect(onTop(sheetsOf(queried(works), rules))).toEqual([]);
    expect(
      sheetsOf(queried(paid(works, rules)), rules).map(({ owed }) => owed),
    ).toEqual(Array(5).fill('0.00'));
  });

  it('follows the first set of the week that has any', () => {
    const { ruleSets } = policyOf([
      {},
      { effectiveFrom: '2027-06-16', overtime: WEEKLY },
      {
        effectiveFrom: '2027-06-18',
        overtime: { weeklyAfterHours: 30, weekStartsOn: 0 },
      },
    ]);
    expect(
      ['2027-06-12', MONDAY, '2027-06-20', '2027-06-21'].map(day =>
        overtimeWeekOf(ruleSets, day),
      ),
    ).toMatchObject([
      null,
      {
        first: MONDAY,
        last: '2027-06-20',
        rule: { weeklyAfterHours: '40.00' },
      },
      { first: MONDAY },
      {
        first: '2027-06-21',
        last: '2027-06-26',
        rule: { weeklyAfterHours: '30.00' },
      },
    ]);
  });
});

describe('what is owed', () => {
  it('is the difference by kind, in hours and amount', () => {
    const rules = { premiums: [NIGHT], holidayPayPercent: 10 };
    const [night] = paid([work('20:00-04:00')], rules);

    expect(sheetOf(night, rules).status).toBe('settled');
    expect(owedOn(decided(night, '20:00-03:30'), rules)).toEqual([
      'basic -0.50 -6.00',
      'premium -0.50 -1.50',
      'holiday -0.75',
    ]);
  });

  it('is held when a hand-written line falls short, and approval pays the rest', () => {
    const [short] = price([
      paidByHand(work('09:00-17:00', { shift: { payRate: '12.71' } }), '3.00'),
    ]);

    expect(short.sheet).toMatchObject({
      holdReason: 'part_paid',
      total: '101.68',
    });
    expect(sheetOf(withApproval(short, true))).toMatchObject({
      status: 'ready',
      owed: '98.68',
    });
  });

  it('takes back nothing that was added by hand', () => {
    const ahead = paidByHand(
      work('12:00-16:00', { clocked: '12:00', shift: { payRate: '12.21' } }),
      '68.84',
    );

    expect(sheetOf(ahead)).toMatchObject({ status: 'settled', owed: '0.00' });
    expect(owedOn(decided(ahead, '12:00-16:05'))).toEqual(['basic 0.08 0.98']);
  });
});

import { DAY_MS, LIST_NAMES, toIso, toMs } from '@callmark/contract';
import { describe, expect, it } from 'vitest';
import {
  agency,
  anAdjustment,
  anApplication,
  anExpense,
  anHoursQuery,
  aShift,
  NOW,
  profile,
  somePayRules,
} from '../../../test/screens/records';
import {
  heldFor,
  listsOf,
  NO_CHECK_OUT,
  PAID,
  paymentOf,
  reviewedAs,
  settled,
  withSheet,
  workOn,
} from '../../../test/screens/work';
import { FIGURES, selectPayCheck } from '../../redux/selectors/pay-check';
import { payByMonth } from './check/pay-by-month';
import { latestMonthsWorked } from './months';
import { minutesCut, minutesIn, timeStepsOf } from './timesheet/paid-time';

function stateOf(lists) {
  const cache = { agency, profile };
  for (const name of LIST_NAMES) {
    cache[name] = Object.fromEntries(
      (lists[name] ?? []).map(record => [record.id, record]),
    );
  }
  return { cache, outbox: { entries: [] } };
}

function payCheckOf(lists, now = NOW) {
  const state = stateOf(lists);
  const check = selectPayCheck(state, now);
  return {
    ...check,
    amounts: FIGURES.map(figure => check.totals[figure][0].amount),
    months: payByMonth(check, { ...state.cache, today: '2027-06-14' }),
  };
}

it('counts each shift, adjustment and approved expense under exactly one figure', () => {
  const [paid, pending, unpaid] = ['01', '08', '12'].map(day =>
    workOn(`2027-06-${day}`),
  );
  const flat = workOn('2027-06-20', null, {
    payUnit: 'shift',
    payRate: '150.00',
  });
  const expenses = ['approved', 'approved', 'submitted', 'rejected'].map(
    status => anExpense({ status }),
  );
  const { amounts } = payCheckOf({
    ...listsOf(settled(paid), settled(pending), unpaid, flat),
    adjustments: [
      anAdjustment({ amount: '-2.00' }),
      anAdjustment({ paymentId: 'a payment' }),
      anAdjustment({ shiftId: unpaid.shiftId }),
    ],
    expenses,
    payments: [
      paymentOf([paid.line], PAID),
      paymentOf([
        pending.line,
        { expenseId: expenses[0].id, amount: '12.50' },
        { amount: '5.00' },
      ]),
    ],
  });
  expect(amounts).toEqual(['150.00', '100.00', '107.00', '89.50']);
});

it('never adds two currencies', () => {
  const { totals, unpaidExpenses, months } = payCheckOf({
    ...listsOf(workOn('2027-06-12')),
    expenses: [anExpense({ status: 'approved', currency: 'EUR' })],
    payments: [paymentOf([{ amount: '40.00' }], { currency: 'USD' })],
  });
  expect(totals.unpaid).toEqual([
    { amount: '89.50', currency: 'GBP' },
    { amount: '12.50', currency: 'EUR' },
  ]);
  expect(totals.pending).toEqual([
    { amount: '0.00', currency: 'GBP' },
    { amount: '40.00', currency: 'USD' },
  ]);
  expect(unpaidExpenses[0].hold).toBe('other_currency');
  expect(months[5]).toMatchObject({ unpaid: '89.50', pending: '0.00' });
});

it('says why work is held, and invents no pay for a missing check-out', () => {
  const queried = workOn('2027-06-09');
  const { unpaidWork, amounts } = payCheckOf({
    ...listsOf(
      workOn('2027-06-12', NO_CHECK_OUT),
      withSheet(workOn('2027-06-11'), heldFor('flagged')),
      withSheet(workOn('2027-06-10'), heldFor(null)),
      queried,
    ),
    hoursQueries: [anHoursQuery({ shiftId: queried.shiftId })],
  });
  expect(unpaidWork.map(({ hold, owed }) => [hold, owed])).toEqual([
    ['missing_check_out', null],
    ['flagged', '89.50'],
    ['other', '89.50'],
    ['open_query', '89.50'],
  ]);
  expect(amounts[1]).toBe('268.50');
});

it('counts a shift under way as booked, until it has hours of its own', () => {
  const work = withSheet(workOn('2027-06-14', NO_CHECK_OUT), {
    status: 'working',
    holdReason: null,
  });
  const during = each => payCheckOf(listsOf(each), NOW + 1);
  expect(during(work)).toMatchObject({
    amounts: ['89.50', '0.00', '0.00', '0.00'],
    unpaidWork: [],
  });
  expect(during(reviewedAs(work, '8.00')).amounts).toEqual([
    '0.00',
    '97.68',
    '0.00',
    '0.00',
  ]);
});

it('takes what is owed from the timesheet, and never from hours × rate', () => {
  const work = withSheet(workOn('2027-06-01'), { owed: '-4.03' });
  const { amounts } = payCheckOf({
    ...listsOf(work),
    payments: [paymentOf([work.line], PAID)],
  });
  expect(amounts).toEqual(['0.00', '-4.03', '0.00', '89.50']);
});

it("estimates bookings, and a check-out that the timesheet lacks, by the agency's rules", () => {
  const terms = { breakMin: 20 };
  const { timesheet } = workOn('2027-06-12', NO_CHECK_OUT);
  const work = workOn('2027-06-12', {}, terms);
  const { amounts, unpaidWork } = payCheckOf({
    ...listsOf(
      withSheet(work, { ...timesheet, shiftId: work.shiftId }),
      workOn('2027-06-20', null, terms),
    ),
    payRules: [somePayRules({ holidayPayPercent: '12.07' })],
  });
  expect(amounts).toEqual(['95.79', '95.79', '0.00', '0.00']);
  expect(unpaidWork).toMatchObject([{ isEstimate: true, hold: null }]);
});

it('owes cancellation pay without calling the shift worked, and nothing for a no-show', () => {
  const line = { kind: 'cancellation', hours: '4.00', amount: '56.00' };
  const { amounts, worked, missed } = payCheckOf(
    listsOf(
      withSheet(workOn('2027-06-15', null, { status: 'cancelled' }), {
        lines: [line],
        total: '56.00',
        owed: '56.00',
      }),
      withSheet(workOn('2027-06-12', null), {
        decidedBy: 'no_show',
        hours: '0.00',
        status: 'settled',
      }),
    ),
  );
  expect([amounts, worked, missed]).toEqual([
    ['0.00', '56.00', '0.00', '0.00'],
    [],
    [],
  ]);
});

it('points out a booking with no check-in while it is held, or else for 30 days', () => {
  const recent = workOn('2027-05-20', null);
  const held = withSheet(
    workOn('2027-01-10', null),
    heldFor('missing_check_in'),
  );
  const { missed, amounts, worked } = payCheckOf(
    listsOf(recent, workOn('2027-05-10', null), held),
  );
  expect(missed.map(({ id }) => id)).toEqual([recent.shiftId, held.shiftId]);
  expect(worked).toEqual([]);
  expect(amounts).toEqual(['0.00', '0.00', '0.00', '0.00']);
});

it("puts a shift in the month of its call time on the agency's calendar, whenever it is paid", () => {
  const may = settled(workOn('2027-05-31'));
  const june = settled(
    workOn(
      '2027-06-01',
      {},
      {
        callTime: '2027-05-31T23:00:00.000Z',
        endTime: '2027-06-01T06:20:00.000Z',
      },
    ),
  );
  const { months, worked } = payCheckOf({
    ...listsOf(may, june, workOn('2027-06-05'), workOn('2027-07-02', null)),
    payments: [paymentOf([may.line, june.line], PAID)],
  });
  expect(months.slice(3)).toMatchObject([
    { firstDay: '2027-05-01', paid: '89.50', unpaid: '0.00' },
    { firstDay: '2027-06-01', paid: '89.50', unpaid: '89.50' },
    { firstDay: '2027-07-01', booked: '89.50' },
  ]);
  expect(latestMonthsWorked(worked, 3, agency.timezone)).toEqual([
    { firstDay: '2027-06-01', count: 2, hours: '14.66' },
    { firstDay: '2027-05-01', count: 1, hours: '7.33' },
  ]);
});

describe('from clocked time to paid time', () => {
  const at = clock => `2027-06-12T${clock}:00.000Z`;
  const payRules = [somePayRules({ paidFrom: 'call_time' })];
  const policy = { ...agency, ruleSets: payRules };
  const clock = (checkInAt, checkOutAt) =>
    workOn('2027-06-12', { checkInAt, checkOutAt }, { breakMin: 45 }, payRules);
  const early = clock(at('08:40'), at('16:20'));
  const shown = work => payCheckOf({ ...listsOf(work), payRules }).worked[0];
  const stepsOf = work =>
    timeStepsOf(shown(work), policy).map(({ kind, minutes }) => [
      kind,
      minutes,
    ]);

  it('names each minute that is not paid', () => {
    expect(stepsOf(early)).toEqual([
      ['clocked', 460],
      ['early', -20],
      ['break', -45],
    ]);
    expect(
      stepsOf(withSheet(early, { endAt: at('16:00'), hours: '6.25' })),
    ).toEqual([
      ['clocked', 460],
      ['early', -20],
      ['elsewhere', -20],
      ['break', -45],
    ]);
    expect(stepsOf(reviewedAs(early, '8.00'))).toEqual([
      ['clocked', 460],
      ['review', 20],
    ]);
  });

  it('adds up whatever the seconds, and invents no step', () => {
    for (let step = 0; step < 300; step++) {
      const work = clock(
        toIso(toMs(at('08:50')) + step * 3_701),
        toIso(toMs(at('12:00')) + step * 53_017),
      );
      const steps = stepsOf(work);
      expect(steps.reduce((sum, [, minutes]) => sum + minutes, 0)).toBe(
        minutesIn(work.timesheet.hours),
      );
      for (const [kind, minutes] of steps.slice(1)) {
        expect(minutes).toBeLessThan(0);
        expect(kind === 'early' || work.timesheet.breakMin > 0).toBe(true);
      }
    }
  });

  it.each([
    ['the rules', early, [], 0],
    ['hours set as the rules give them', reviewedAs(early, '6.58'), [], 0],
    [
      'a longer break that is stated',
      withSheet(early, { decidedBy: 'agency', breakMin: 60, hours: '6.33' }),
      [],
      0,
    ],
    [
      'time paid on another shift',
      reviewedAs(early, '6.25'),
      [{ startAt: at('16:00'), endAt: at('20:00') }],
      0,
    ],
    [
      'their own query',
      withSheet(reviewedAs(early, '6.00'), { decidedBy: 'query' }),
      [],
      0,
    ],
    ['fewer hours, unasked', reviewedAs(early, '6.00'), [], 35],
  ])('finds the cut in %s', (_, work, others, minutes) => {
    expect(minutesCut(shown(work), policy, [work.timesheet, ...others])).toBe(
      minutes,
    );
  });
});

it('is reckoned again when a booking lapses, and not for a tick or an application', () => {
  const state = stateOf(
    listsOf(workOn('2027-06-12'), workOn('2027-06-20', null)),
  );
  const check = selectPayCheck(state, NOW);
  const shift = aShift();
  const application = anApplication({ shiftId: shift.id, status: 'applied' });
  const cache = {
    ...state.cache,
    shifts: { ...state.cache.shifts, [shift.id]: shift },
    applications: {
      ...state.cache.applications,
      [application.id]: application,
    },
  };
  expect(selectPayCheck({ ...state, cache }, NOW + 10_000)).toBe(check);
  expect(selectPayCheck(state, NOW + 10 * DAY_MS)).toMatchObject({
    booked: [],
    missed: [{ shift: check.booked[0].shift }],
  });
});

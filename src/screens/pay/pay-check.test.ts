import { DAY_MS, LIST_NAMES } from '@callmark/contract';
import { expect, it } from 'vitest';
import {
  agency,
  anApplication,
  anExpense,
  anHoursQuery,
  aShift,
  NOW,
  profile,
} from '../../../test/screens/records';
import {
  listsOf,
  NO_CHECK_OUT,
  PAID,
  paymentOf,
  reviewedAs,
  workOn,
} from '../../../test/screens/work';
import { FIGURES, selectPayCheck } from '../../redux/selectors/pay-check';
import { payByMonth } from './check/pay-by-month';
import { latestMonthsWorked } from './months';
import { discrepancyOn } from './payment/discrepancy';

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

it('counts each shift and approved claim under exactly one figure', () => {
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
    ...listsOf(paid, pending, unpaid, flat),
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
  expect(amounts).toEqual(['150.00', '102.00', '107.00', '89.50']);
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
      workOn('2027-06-11', { flagged: true }),
      workOn('2027-06-10', {
        checkOutAt: '2027-06-10T17:00:00.000Z',
        hours: '8.00',
      }),
      queried,
    ),
    hoursQueries: [anHoursQuery({ shiftId: queried.shiftId })],
  });
  expect(unpaidWork.map(({ hold, owed }) => [hold, owed])).toEqual([
    ['missing_check_out', null],
    ['flagged', '89.50'],
    ['overrun', '97.68'],
    ['open_query', '89.50'],
  ]);
  expect(amounts[1]).toBe('276.68');
});

it('counts a shift under way as booked, until it has hours of its own', () => {
  const during = clocked =>
    payCheckOf(
      listsOf(workOn('2027-06-14', { ...NO_CHECK_OUT, ...clocked })),
      NOW + 1,
    );
  expect(during({})).toMatchObject({
    amounts: ['89.50', '0.00', '0.00', '0.00'],
    unpaidWork: [],
  });
  expect(during(reviewedAs('8.00')).amounts).toEqual([
    '0.00',
    '97.68',
    '0.00',
    '0.00',
  ]);
});

it.each([
  ['8.00', '8.18'],
  ['7.00', '-4.03'],
])('owes the difference when paid hours become %s', (hours, difference) => {
  const work = workOn('2027-06-01', reviewedAs(hours));
  const payment = paymentOf([work.line], PAID);
  const { amounts, worked } = payCheckOf({
    ...listsOf(work),
    payments: [payment],
  });
  expect(amounts).toEqual(['0.00', difference, '0.00', '89.50']);
  expect(discrepancyOn(payment, worked[0])).toEqual({
    kind: 'changed',
    difference,
  });
});

it('points out a booking with no check-in for 30 days', () => {
  const recent = workOn('2027-05-20', null);
  const { missed, amounts } = payCheckOf(
    listsOf(recent, workOn('2027-05-10', null)),
  );
  expect(missed.map(({ id }) => id)).toEqual([recent.shiftId]);
  expect(amounts).toEqual(['0.00', '0.00', '0.00', '0.00']);
});

it("puts a shift in the month of its call time on the agency's calendar, whenever it is paid", () => {
  const may = workOn('2027-05-31');
  const june = workOn(
    '2027-06-01',
    {},
    { callTime: '2027-05-31T23:00:00.000Z' },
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

it.each([
  [{}, [{ amount: '89.50', hours: '7.33' }], null],
  [{}, [{ amount: '80.00' }, { amount: '9.50' }], null],
  [NO_CHECK_OUT, [{ amount: '80.00' }], null],
  [reviewedAs('8.00'), [{ amount: '97.68', hours: '8.00' }], null],
  [{}, [{ amount: '80.00' }], { kind: 'less', difference: '9.50' }],
  [{}, [{ amount: '100.00' }], { kind: 'more', difference: '10.50' }],
  [
    reviewedAs('7.00'),
    [{ amount: '85.47', hours: '7.00' }],
    { kind: 'cut', difference: '4.03' },
  ],
])('compares %j, paid as %j, with hours × rate', (clocked, lines, found) => {
  const work = workOn('2027-06-01', clocked);
  const payment = paymentOf(
    lines.map(line => ({ ...line, shiftId: work.shiftId })),
  );
  const { worked } = payCheckOf({ ...listsOf(work), payments: [payment] });
  expect(discrepancyOn(payment, worked[0])).toEqual(
    found && { ...found, hours: '7.33', expected: '89.50' },
  );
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
    missed: [{ shift: check.booked[0] }],
  });
});

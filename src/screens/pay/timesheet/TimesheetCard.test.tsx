import { screen } from '@testing-library/react-native';
import {
  bookedOn,
  hasButton,
  inHours,
} from '../../../../test/screens/bookings';
import { expectText, openScreen } from '../../../../test/screens/open-screen';
import {
  aShift,
  inMinutes,
  somePayRules,
} from '../../../../test/screens/records';
import {
  heldFor,
  listsOf,
  NO_CHECK_OUT,
  PAID,
  paymentOf,
  reviewedAs,
  withSheet,
  workOn,
} from '../../../../test/screens/work';

const payRules = [
  somePayRules({ paidFrom: 'call_time', holidayPayPercent: '12.07' }),
];

const openShift = (work, lists = {}, options = {}) =>
  openScreen({
    at: `shifts/${work.shiftId}`,
    lists: { ...listsOf(work), ...lists },
    ...options,
  });

it('explains a shift line by line, from clocked time to total', async () => {
  const terms = {
    callTime: '2027-06-12T11:00:00.000Z',
    endTime: '2027-06-12T22:30:00.000Z',
    payRate: '12.71',
    breakMin: 45,
  };
  const early = { checkInAt: '2027-06-12T10:40:00.000Z' };
  await openShift(workOn('2027-06-12', early, terms, payRules), { payRules });
  expect(screen.root).toHaveTextContent(
    [
      'Hours and payNot on a payment yet',
      'Clocked11:40–23:3011 h 50 min',
      'Before call time−20 min',
      'Unpaid break−45 min',
      'Paid time10 h 45 min',
      'Basic pay10.75 h × £12.71£136.63',
      'Holiday pay12.07% of the pay above£16.49',
      'Total before tax£153.12',
      'Query my hours',
    ].join(''),
    { exact: false },
  );
});

it('says that a check-out is only on the phone, and estimates it', async () => {
  const work = workOn('2027-06-14', NO_CHECK_OUT, inHours(-5));
  await openShift(
    work,
    { payRules },
    {
      async earlier({ outbox, sync }, phone) {
        await sync.refresh();
        phone.setOnline(false);
        await outbox.checkOut({
          shiftId: work.shiftId,
          fix: null,
          photo: null,
        });
      },
    },
  );
  expectText(
    'Only on this phone',
    'Estimate before tax',
    '£68.42',
    /does not have this check-out yet/,
  );
});

it('shows the difference that a later decision makes to what was paid', async () => {
  const work = reviewedAs(workOn('2027-06-01'), '7.00', '89.50');
  await openShift(withSheet(work, { note: 'You left at five.' }), {
    payments: [paymentOf([work.line], PAID)],
  });
  expectText(
    'Hours set by your agency',
    '−20 min',
    'You left at five.',
    /20 min less than you clocked/,
    '£89.50',
    '-£4.03',
  );
});

it('calls a shift worked once the agency has given its times', async () => {
  await openShift(
    withSheet(reviewedAs(workOn('2027-06-12', null), '5.00'), {
      decidedBy: 'agency',
    }),
  );
  expectText('Worked', 'Times set by your agency', '10:00–15:00');
  expect(screen.queryByText(/did not check in/)).toBeNull();
});

it('shows cancellation pay on the cancelled shift', async () => {
  const line = {
    kind: 'cancellation',
    name: '',
    hours: '4.00',
    rate: '14.00',
    amount: '56.00',
  };
  const work = workOn('2027-06-15', null, { status: 'cancelled' });
  await openShift(
    withSheet(work, { lines: [line], total: '56.00', owed: '56.00' }),
  );
  expectText('Cancellation pay', '4.00 h × £14.00');
});

it('lets someone dispute a no-show', async () => {
  await openShift(
    withSheet(workOn('2027-06-12', null), {
      decidedBy: 'no_show',
      hours: '0.00',
      status: 'settled',
    }),
  );
  expectText('Nothing to pay', /marked you as a no-show/);
  expect(hasButton('Query my hours')).toBe(true);
});

it('shows a second check-in, and that the agency must settle it', async () => {
  const attempts = [
    {
      id: aShift().id,
      kind: 'check_in',
      at: '2027-06-12T08:14:00.000Z',
      code: 'duplicate',
    },
  ];
  await openShift(
    withSheet(workOn('2027-06-12'), { ...heldFor('conflict'), attempts }),
  );
  expectText(
    'Your agency also has a second check-in, at 09:14.',
    /They settle the times/,
  );
});

it('asks for the finish time, and not a check-out, once the shift is well over', async () => {
  const { press } = await openShift(workOn('2027-06-12', NO_CHECK_OUT));
  expect(hasButton(/^Check out/)).toBe(false);
  await press('Enter finish time');
  expect(hasButton('Finished at: 17:20')).toBe(true);
});

describe('before the work', () => {
  it.each([
    [
      { ...inHours(24, 11.5), payRate: '12.71', breakMin: 45 },
      'About £153.12 before tax',
      '45 min unpaid break · includes holiday pay',
    ],
    [
      inHours(-2),
      'About £41.05 before tax for what is left',
      'Includes holiday pay',
    ],
    [
      { payUnit: 'shift', payRate: '100.00' },
      'About £112.07 before tax',
      'Includes holiday pay',
    ],
  ])('estimates %j by the rules', async (terms, ...words) => {
    await openScreen({
      at: 'open',
      lists: { shifts: [aShift(terms)], payRules },
    });
    expectText(...words);
  });

  it.each([
    ['Pay starts at call time, 10:20', payRules],
    ['Pay starts at check-in', []],
  ])('tells someone who checks in early: %s', async (words, rules) => {
    const shift = aShift({ callTime: inMinutes(20) });
    await openScreen({
      at: `shifts/${shift.id}/check/in`,
      lists: { ...bookedOn(shift), payRules: rules },
    });
    expectText(words);
  });
});

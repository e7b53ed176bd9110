import { screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { anAdjustment, anExpense } from '../../../test/screens/records';
import {
  heldFor,
  listsOf,
  NO_CHECK_OUT,
  PAID,
  paymentOf,
  settled,
  withSheet,
  workOn,
} from '../../../test/screens/work';

const [paid, pending] = [workOn('2027-05-20'), workOn('2027-06-08')];
const lists = {
  ...listsOf(
    settled(paid),
    settled(pending),
    withSheet(workOn('2027-06-11'), heldFor('flagged')),
    workOn('2027-06-12', NO_CHECK_OUT),
    workOn('2027-06-20', null, { title: 'Regatta' }),
  ),
  expenses: [anExpense({ status: 'approved', currency: 'EUR' })],
  adjustments: [anAdjustment()],
  payments: [
    paymentOf([paid.line], {
      ...PAID,
      periodStart: '2027-05-17',
      periodEnd: '2027-05-23',
    }),
    paymentOf([pending.line], { payDate: '2027-06-18' }),
  ],
};

/** The figures come before the payments, whose pills share their names. */
const figure = name => screen.getAllByRole('button', { name })[0];

it('starts empty, with one way to expenses', async () => {
  await openScreen({ at: 'pay' });
  expectText('No pay yet');
  expect(button(/^Expenses/)).toBeOnTheScreen();
});

it('does not say that nothing is waiting while a missed shift needs times', async () => {
  await openScreen({ at: 'pay', lists: listsOf(workOn('2027-06-12', null)) });
  expect(figure(/^Not on a payment/)).toHaveTextContent(
    'Not on a payment yet£0.001 shift needs your times',
  );
});

it('shows its figures, then payments, then a chart that reads each month aloud', async () => {
  const { choose } = await openScreen({ at: 'pay', lists });
  expectText('£204.00', '£89.50 of this is in review and may change.');
  expect(figure(/^Not on a payment/)).toHaveTextContent(
    /£114.50.*2 shifts · 1 expense · 1 adjustment.*Plus €12.50.*1 shift needs your times/,
  );
  expect(figure(/^On its way/)).toHaveTextContent(/£89.50Due Fri 18 Jun/);
  expect(figure(/^Booked ahead/)).toHaveTextContent(/£89.50/);
  expect(
    screen
      .getAllByText(/paid to date$|^£293.50/)
      .map(text => text.props.children),
  ).toEqual(['£89.50 paid to date', '£293.50 before tax']);

  await choose('May 2027: Paid £89.50');
  expectText('£89.50 before tax');
});

it.each([
  [/^Booked ahead/, ['Sun 20 Jun · 7 h 20 min']],
  [
    /^Not on a payment/,
    [
      /There is no check-out/,
      'Enter finish time',
      /in another currency/,
      'Referral bonus',
      '+£25.00',
    ],
  ],
  [/^On its way/, ['7 Jun – 13 Jun']],
  [/^All payments/, ['17 May – 23 May']],
  [/^June 2027/, ['3 shifts · 14 h 40 min', 'Held: check-in flagged']],
])('leads from %s to what makes it up', async (name, words) => {
  const { user } = await openScreen({ at: 'pay', lists });
  await user.press(figure(name));
  expect(hasButton('Back')).toBe(true);
  expectText(...words);
});

it('gives each reason for a hold in words, and asks for times only where they are missing', async () => {
  const reasons = {
    flagged: /check-in was flagged/,
    overrun: /checks the extra time/,
    overlap: /overlap another of your shifts/,
    conflict: /such as a second check-in/,
    left_early: /whether the minimum hours are due/,
    part_paid: /£89.50 short of its total/,
  };
  const held = Object.keys(reasons).map(reason =>
    withSheet(workOn('2027-06-10'), heldFor(reason)),
  );
  await openScreen({
    at: 'unpaid',
    lists: listsOf(...held, workOn('2027-06-11', null)),
  });
  expectText(...Object.values(reasons), /without a check-in/);
  expect(button(/my hours$/)).toHaveTextContent('Enter my hours');
});

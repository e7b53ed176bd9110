import { screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { anExpense, inMinutes } from '../../../test/screens/records';
import { renderApp } from '../../../test/screens/render-app';
import {
  listsOf,
  NO_CHECK_OUT,
  PAID,
  paymentOf,
  reviewedAs,
  workOn,
} from '../../../test/screens/work';

const [paid, pending] = [workOn('2027-05-20'), workOn('2027-06-08')];
const lists = {
  ...listsOf(
    paid,
    pending,
    workOn('2027-06-11'),
    workOn('2027-06-12', NO_CHECK_OUT),
    workOn('2027-06-20', null, { title: 'Regatta' }),
  ),
  expenses: [anExpense({ status: 'approved', currency: 'EUR' })],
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

it('starts empty, with the way to expenses', async () => {
  await renderApp({ at: 'pay' });
  expect(screen.getByText('No pay yet')).toBeOnTheScreen();
  expect(hasButton(/^Expenses/)).toBe(true);
});

it('does not promise what a check-out two days late comes to', async () => {
  const late = { checkOutAt: '2027-06-12T16:20:00.000Z', hours: '55.33' };
  await renderApp({
    at: 'pay',
    lists: listsOf(workOn('2027-06-09'), workOn('2027-06-10', late)),
  });
  expect(screen.getByText(/^£675.58 of this is in review/)).toBeOnTheScreen();
});

it('shows the four figures, and reads each month of the chart aloud', async () => {
  const { user } = await renderApp({ at: 'pay', lists });
  expect(figure(/^Booked ahead/)).toHaveTextContent(/£89.50/);
  expect(figure(/^Awaiting payroll/)).toHaveTextContent(
    /£89.50.*Plus €12.50.*2 held/,
  );
  expect(figure(/^Pending/)).toHaveTextContent(/£89.50Due Fri 18 Jun/);
  expect(figure(/^Paid/)).toHaveTextContent(/£89.50/);
  expect(screen.getByText('£268.50 before tax')).toBeOnTheScreen();

  await user.press(
    screen.getByRole('radio', { name: 'May 2027: Paid £89.50' }),
  );
  expect(screen.getByText('£89.50 before tax')).toBeOnTheScreen();
});

it.each([
  [/^Booked ahead/, 'Sun 20 Jun · 7.33 h × £12.21'],
  [/^Awaiting payroll/, /There is no check-out/],
  [/^Awaiting payroll/, /in another currency/],
  [/^Pending/, '7 Jun – 13 Jun'],
  [/^Paid/, '17 May – 23 May'],
  [/^June 2027/, '3 shifts · 14.66 h'],
])('leads from %s to what makes it up', async (name, words) => {
  const { user } = await renderApp({ at: 'pay', lists });
  await user.press(figure(name));
  expect(hasButton('Back')).toBe(true);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

it('says when a line differs from hours × rate, and leads to a query', async () => {
  const payment = paymentOf([{ shiftId: paid.shiftId, amount: '80.00' }]);
  const { user } = await renderApp({
    at: `payments/${payment.id}`,
    lists: { ...listsOf(paid), payments: [payment] },
  });
  expect(
    screen.getByText(
      '£9.50 less than your hours come to: 7.33 h × £12.21 is £89.50.',
    ),
  ).toBeOnTheScreen();
  await user.press(button('Query my hours'));
  expect(hasButton('Send query')).toBe(true);
});

it('explains a correction by what was paid before', async () => {
  const work = workOn('2027-06-01', reviewedAs('8.00'));
  const later = paymentOf(
    [{ ...work.line, amount: '8.18', hours: '8.00', correction: true }],
    { createdAt: inMinutes(-5) },
  );
  await renderApp({
    at: `payments/${later.id}`,
    lists: {
      ...listsOf(work),
      payments: [paymentOf([work.line], PAID), later],
    },
  });
  expect(button(/^Gallery opening/)).toHaveTextContent(
    /\+£8.18.*8.00 h × £12.21Corrected to £97.68, less £89.50 on earlier payments/,
  );
});

it('says so when a payment is not on the phone', async () => {
  await renderApp({ at: 'payments/constructor', lists });
  expect(screen.getByText('This payment is not available')).toBeOnTheScreen();
});

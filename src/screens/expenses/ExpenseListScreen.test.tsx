import { screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { anExpense } from '../../../test/screens/records';
import { addExpenseOffline } from '../../../test/screens/unsent-work';

it('says what to do when there are no expenses', async () => {
  await openScreen({ at: 'expenses' });
  expectText('No expenses yet');
  expect(hasButton('New expense')).toBe(true);
});

it('lists expenses by month with their notes, and totals each currency apart', async () => {
  const expenses = [
    anExpense({ amount: '0.10' }),
    anExpense({ amount: '0.20' }),
    anExpense({ amount: '4.00', currency: 'EUR' }),
    anExpense({
      status: 'rejected',
      reviewerNote: 'No total.',
      date: '2027-03-01',
    }),
  ];
  await openScreen({ at: 'expenses', lists: { expenses } });
  expectText('£0.30', 'Rejected', 'No total.', 'Mon 1 Mar');
  expect(screen.getAllByText('€4.00')).toHaveLength(2);
  expect(
    screen.getAllByText(/ 2027$/).map(each => each.props.children),
  ).toEqual(['June 2027', 'March 2027']);
});

it('draws only the first screenful of 1,000 expenses', async () => {
  const expenses = Array.from({ length: 1000 }, () => anExpense());
  await openScreen({ at: 'expenses', lists: { expenses } });
  expectText('£12,500.00');
  expect(screen.getAllByText('Travel').length).toBeLessThan(20);
});

it.each(['approved', 'rejected', 'paid'] as const)(
  'offers no change to an expense that is %s',
  async status => {
    const expense = anExpense({ status });
    await openScreen({
      at: `expenses/${expense.id}`,
      lists: { expenses: [expense] },
    });
    expectText('£12.50');
    expect(hasButton(/Edit|Delete/)).toBe(false);
    expect(hasButton(/Copy/)).toBe(status === 'rejected');
  },
);

it('says why a sent expense cannot be changed offline', async () => {
  const expense = anExpense();
  const { setOnline } = await openScreen({
    at: `expenses/${expense.id}`,
    lists: { expenses: [expense] },
  });
  await setOnline(false);
  expectText(/This needs a connection/, /This photo shows as soon as/);
  expect(button('Edit')).toBeDisabled();
  expect(button('Delete')).toBeDisabled();
});

it('discards an unsent expense with its receipt, and returns to the list', async () => {
  const { phone, press } = await openScreen({
    at: 'expenses',
    earlier: addExpenseOffline,
  });
  await press(/Travel/);
  await press('Discard');
  await press('Delete');
  expectText('No expenses yet');
  expect(phone.keptFiles.size).toBe(0);
});

it.each(['expenses/constructor', 'expenses/claim?copyOf=gone'])(
  'says that nothing is at %s',
  async at => {
    await openScreen({ at });
    expectText('This expense is not available');
  },
);

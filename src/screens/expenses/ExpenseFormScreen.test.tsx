import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { bookedOn, hasButton, inHours } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { anExpense, aShift } from '../../../test/screens/records';
import { addExpenseOffline } from '../../../test/screens/unsent-work';

it('names each fault and saves nothing', async () => {
  const { server, fill, pickDate, press } = await openScreen({
    at: 'expenses/claim',
  });
  await fill('Amount', '1,250');
  await pickDate(/^Date/, '2027-06-15');
  await press('Save');
  expectText(
    'Add a photo of the receipt.',
    /could mean thousands or decimals/,
    'The date cannot be in the future.',
  );
  expect(server.received(endpoints.createExpense)).toEqual([]);
});

it('starts from a shift with its date, and takes another currency', async () => {
  const shift = aShift(inHours(-48));
  const { server, choose, fill, press } = await openScreen({
    at: `shifts/${shift.id}`,
    lists: bookedOn(shift),
  });
  await press('Claim an expense');
  await press('Choose photo: Receipt');
  await fill('Amount', '12,5');
  await choose('Meals');
  await press('Currency: GBP');
  await fill('Search', 'swiss');
  await choose(/CHF/);
  await press('Save');
  expect(server.received(endpoints.createExpense)).toMatchObject([
    {
      shiftId: shift.id,
      date: '2027-06-12',
      amount: '12.50',
      currency: 'CHF',
      category: 'meals',
    },
  ]);
  expect(hasButton('New expense')).toBe(true);
});

it('asks before losing a receipt', async () => {
  const { press } = await openScreen({ at: 'expenses/claim' });
  await press('Take photo: Receipt');
  await press('Back');
  expectText('Discard your changes?');
});

it('copies a rejected claim with its receipt, offline and more than once', async () => {
  const expense = anExpense({
    status: 'rejected',
    reviewerNote: 'Split this in two.',
  });
  const { server, fill, press, setOnline } = await openScreen({
    at: 'expenses',
    lists: { expenses: [expense] },
  });
  await setOnline(false);
  for (const amount of ['5', '7.50']) {
    await press(/Split this in two/);
    await press('Copy into a new claim');
    await fill('Amount', amount);
    await press('Save');
  }
  await setOnline(true);
  expect(server.received(endpoints.createExpense)).toMatchObject([
    { amount: '5.00', receiptKey: expense.receiptKey },
    { amount: '7.50', receiptKey: expense.receiptKey },
  ]);
  expect(server.received(endpoints.uploadMedia)).toEqual([]);
});

it('keeps a refused claim for mending', async () => {
  const { server, fill, press, setOnline } = await openScreen({
    at: 'expenses',
    earlier: addExpenseOffline,
  });
  server.refuse(endpoints.createExpense, 'invalid', {
    faults: { date: 'date_in_future' },
  });
  await setOnline(true);
  await press(/Travel/);
  await press('Fix and resend');
  expectText(/The date cannot be in the future/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  await setOnline(false);
  await fill('Amount', '9');
  await press('Save');
  await press('Back');
  expectText('Travel', 'Waiting to sync');
  expect(hasButton(/£9.00/)).toBe(true);
});

it('edits a submitted claim, and keeps the edit when a review got there first', async () => {
  const expense = anExpense();
  const { server, fill, press } = await openScreen({
    at: `expenses/${expense.id}`,
    lists: { expenses: [expense] },
  });
  server.refuse(endpoints.editExpense, 'expense_reviewed');
  await press('Edit');
  await fill('Amount', '14');
  await press('Save');
  expectText(/has been reviewed/);
  expect(server.received(endpoints.editExpense)).toMatchObject([
    { amount: '14.00' },
  ]);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('14');
});

it("draws 20 of 2,000 shifts, nearest the claim's date first, and searches them all", async () => {
  const shifts = Array.from({ length: 2000 }, (_, day) =>
    aShift({ title: `Gala ${day}`, ...inHours(-24 * day) }),
  );
  const { fill, pickDate, press } = await openScreen({
    at: 'expenses/claim',
    lists: bookedOn(...shifts),
  });
  const rows = () => screen.getAllByRole('radio', { name: /Gala/ });
  await pickDate(/^Date/, '2027-03-06');
  await press(/^Shift:/);
  expect(rows()).toHaveLength(20);
  expect(rows()[0]).toHaveTextContent(/^Gala 1006 Mar 2027/);
  await fill('Search', 'gala 1999');
  expect(rows()).toHaveLength(1);
});

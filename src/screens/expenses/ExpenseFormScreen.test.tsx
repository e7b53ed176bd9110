import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import {
  bookedOn,
  button,
  hasButton,
  inHours,
} from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { anExpense, aShift, somePayRules } from '../../../test/screens/records';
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

it('asks before losing a receipt, and keeps it for later or deletes it', async () => {
  const { phone, press } = await openScreen({ at: 'expenses/claim' });
  await press('Take photo: Receipt');
  await press('Back');
  expectText('Discard your changes?');
  await press('Finish later');
  await press(/Unfinished expense/);
  await press('Back');
  await press('Discard');
  expect(hasButton(/Unfinished expense/)).toBe(false);
  expect(phone.keptFiles.size).toBe(0);
});

it('keeps a draft and its receipt when the system ends the app, until it is saved', async () => {
  const { server, choose, fill, press, relaunch } = await openScreen({
    at: 'expenses/claim',
  });
  await choose('Meals');
  await fill('Amount', '8,4');
  await press('Take photo: Receipt');
  await relaunch();
  expectText(/the draft that you left/);
  await press('Save');
  expect(server.received(endpoints.createExpense)).toMatchObject([
    { category: 'meals', amount: '8.40', receiptKey: 'uploaded.jpg' },
  ]);
  await relaunch();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

it('knows a copy that changed everything', async () => {
  const expense = anExpense({ status: 'rejected', reviewerNote: 'Blurred.' });
  const { server, fill, pickDate, press } = await openScreen({
    at: 'expenses',
    lists: { expenses: [expense] },
  });
  server.answer(endpoints.createExpense, anExpense);
  await press(/Blurred/);
  await press('Copy into a new expense');
  await fill('Amount', '5');
  await pickDate(/^Date/, '2027-06-01');
  await press('Receipt: remove');
  await press('Take photo: Receipt');
  await press('Save');
  await press(/Blurred/);
  expectText('Your new expense');
  expect(hasButton(/^Copy/)).toBe(false);
});

it('copies a rejected expense with its receipt, offline, and only once', async () => {
  const expense = anExpense({
    status: 'rejected',
    reviewerNote: 'Capped at £5.',
  });
  const { server, fill, press, setOnline } = await openScreen({
    at: 'expenses',
    lists: { expenses: [expense] },
  });
  await setOnline(false);
  await press(/Capped/);
  await press('Copy into a new expense');
  await fill('Amount', '5');
  await press('Save');
  await press(/Capped/);
  expectText('Your new expense', /you have claimed it again/);
  expect(hasButton(/^Copy/)).toBe(false);

  await setOnline(true);
  expect(server.received(endpoints.createExpense)).toMatchObject([
    { amount: '5.00', receiptKey: expense.receiptKey },
  ]);
  expect(server.received(endpoints.uploadMedia)).toEqual([]);
});

it('asks before saving an expense with the date and amount of another', async () => {
  const { server, fill, press } = await openScreen({
    at: 'expenses/claim',
    lists: { expenses: [anExpense({ date: '2027-06-14' })] },
  });
  expect(screen.queryByText('Claim by')).toBeNull();
  await press('Take photo: Receipt');
  await fill('Amount', '12,5');
  await press('Save');
  expectText(/^You already have an expense of £12.50 on Mon 14 Jun/);
  await press('Keep editing');
  expect(server.received(endpoints.createExpense)).toEqual([]);

  server.refuse(endpoints.createExpense, 'duplicate_expense');
  await press('Save');
  await press('Save as a separate expense');
  await press(/This receipt has already been claimed/);
  expectText('Your first expense', /you can dismiss this one/);
});

describe('a distance', () => {
  const payRules = [somePayRules({ mileage: { rate: '0.455', unit: 'mi' } })];

  it('is priced as it is typed, and saved offline', async () => {
    const { server, choose, fill, pickDate, press, setOnline } =
      await openScreen({
        at: 'expenses/claim',
        lists: { payRules },
      });
    await setOnline(false);
    await choose('Distance');
    await fill('Distance in miles', '42 km');
    await press('Save');
    expectText(/Enter a number/, /Add a photo/);
    await fill('Distance in miles', '42,5 miles');
    expectText(/^£19.34/, /Your agency pays £0.455 a mile/);
    await press('Take photo: Odometer or route');
    await pickDate(/^Date/, '2026-12-31');
    await press('Save');
    expectText(/no mileage rate for that date/);
    await pickDate(/^Date/, '2027-06-13');
    await press('Save');
    expect(button(/42.5 mi/)).toHaveTextContent(/£19.34/);

    await setOnline(true);
    expect(server.received(endpoints.createExpense)).toMatchObject([
      { distance: '42.50', amount: '19.34', currency: 'GBP' },
    ]);
  });

  it('gives way to an amount when the expense stops being travel', async () => {
    const expense = anExpense({ distance: '20.00', amount: '9.10' });
    const { server, choose, press } = await openScreen({
      at: `expenses/${expense.id}`,
      lists: { payRules, expenses: [expense] },
    });
    expectText('20 mi');
    await press('Edit');
    expect(screen.getByLabelText('Distance in miles')).toHaveDisplayValue('20');
    await choose('Parking');
    await press('Save');
    expect(server.received(endpoints.editExpense)).toMatchObject([
      { category: 'parking', distance: null, amount: '9.10' },
    ]);
  });
});

it('keeps a refused expense for mending', async () => {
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

it('edits a submitted expense, and keeps the edit when a review got there first', async () => {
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

it('shows a stored amount with the decimal mark of the language', async () => {
  const expense = anExpense({ amount: '1250.50' });
  const { phone, server, comeBack, press } = await openScreen({
    at: `expenses/${expense.id}`,
    lists: { expenses: [expense] },
  });
  server.refuse(endpoints.editExpense, 'expense_reviewed');
  phone.languages = ['es-ES'];
  await comeBack();
  await press('Editar');
  expect(screen.getByLabelText('Importe')).toHaveDisplayValue('1250,50');
  await press('Guardar');
  expect(server.received(endpoints.editExpense)).toMatchObject([
    { amount: '1250.50' },
  ]);
});

it("draws 20 of 2,000 shifts, nearest the expense's date first, and searches them all", async () => {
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

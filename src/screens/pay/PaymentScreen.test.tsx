import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { button, hasButton } from '../../../test/screens/bookings';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { inMinutes } from '../../../test/screens/records';
import {
  heldFor,
  listsOf,
  PAID,
  paymentOf,
  reviewedAs,
  settled,
  withSheet,
  workOn,
} from '../../../test/screens/work';

const work = workOn('2027-06-01');
const { shiftId, line } = work;

/** Opens the first of the payments. */
const openPayment = (each, ...payments) =>
  openScreen({
    at: `payments/${payments[0].id}`,
    lists: { ...listsOf(each), payments },
  });

it("gathers a shift's lines, with no warning when the rules explain them", async () => {
  const lines = [
    { ...line, hours: '7.00', amount: '85.47' },
    { shiftId, element: 'holiday', name: 'Holiday pay', amount: '10.32' },
    { element: 'adjustment', description: 'Uniform deposit', amount: '-5.00' },
  ];
  const withBreak = withSheet(work, {
    breakMin: 20,
    hours: '7.00',
    total: '95.79',
  });
  await openPayment(settled(withBreak), paymentOf(lines));
  expect(button(/^Gallery opening/)).toHaveTextContent(
    /£95.79Tue 1 Jun · 7 hBasic pay · 7.00 h × £12.21£85.47Holiday pay£10.32$/,
  );
  expectText('£90.79', 'Adjustments', 'Uniform deposit');
  expect(screen.queryByText(/less than|short of|on top/)).toBeNull();
});

it('warns of hours that the agency cut, and leads to a query', async () => {
  const { press } = await openPayment(
    reviewedAs(work, '7.00', '85.47'),
    paymentOf([{ ...line, hours: '7.00', amount: '85.47' }]),
  );
  expectText(/set 20 min less than you clocked/);
  await press('Query my hours');
  expect(hasButton('Send query')).toBe(true);
});

it.each([
  [
    '80.00',
    { ...heldFor('part_paid'), owed: '9.50' },
    /£9.50 short of its total/,
  ],
  ['100.00', { status: 'settled', owed: '0.00' }, /added £10.50 on top/],
  [
    '89.50',
    { owed: '8.18', total: '97.68' },
    /The difference, \+£8.18, goes on a later payment/,
  ],
])('explains %s written by hand', async (amount, sheet, words) => {
  await openPayment(withSheet(work, sheet), paymentOf([{ shiftId, amount }]));
  expectText('By hand', words);
});

it.each([
  [{ ...line, hours: '0.67' }, /Basic pay · 0.67 h × £12.21\+£8.18/],
  [{ shiftId, hours: '8.00' }, /Basic pay\+£8.18/],
])(
  'explains a correction by what was paid before: %j',
  async (fields, words) => {
    await openPayment(
      reviewedAs(work, '8.00', '97.68'),
      paymentOf([{ ...fields, amount: '8.18', correction: true }], {
        createdAt: inMinutes(-5),
      }),
      paymentOf([line], PAID),
    );
    expect(button(/^Gallery opening/)).toHaveTextContent(words);
    expectText(
      'The shift now comes to £97.68. Earlier payments included £89.50.',
    );
  },
);

it('opens and saves its statement, and says why when it cannot', async () => {
  const { server, phone, press, setOnline } = await openPayment(
    settled(work),
    paymentOf([line]),
  );
  const pdf = {
    name: expect.stringMatching(/^callmark-2027-06-13-\w+\.pdf$/),
    mimeType: 'application/pdf',
    base64: btoa('%PDF'),
  };
  await press('Open statement');
  expectText('That could not be found.');

  server.answer(endpoints.getStatement, () => new TextEncoder().encode('%PDF'));
  await press('Open statement');
  expect(phone.openedFiles).toEqual([pdf]);

  phone.hasViewer = false;
  await press('Open statement');
  expectText(/Save it instead/);
  await press('Save PDF');
  expectText('Statement saved');
  expect(phone.savedFiles).toEqual([pdf]);

  await setOnline(false);
  expect(button('Open statement')).toBeDisabled();
  expectText(/The statement needs a connection/);
});

it('says so when a payment is not on the phone', async () => {
  await openScreen({ at: 'payments/constructor' });
  expectText('This payment is not available');
});

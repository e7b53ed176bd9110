import { agencyEndpoints, endpoints } from '@callmark/contract';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { byId, payByHand, shiftOn } from '../../../test/paperwork';
import { linesFor, storePayment } from '../../../test/payroll';

async function pagesOf(caller, table, payment) {
  const response = await caller.send(table.getStatement, byId(payment));
  expect(response.headers.get('content-type')).toBe('application/pdf');
  const { text } = await extractText(await response.arrayBuffer());
  return text.map(page => page.replace(/\s+/g, ' '));
}

it('explains a payment line by line, in the person’s language', async ({
  server,
  agency,
}) => {
  const talent = await agency.addTalent({
    firstName: 'Łucja',
    lastName: 'Nguyễn-Şahin',
    payrollRef: 'E-0042',
  });
  const shift = await agency.addShift({
    ...shiftOn('2127-06-14'),
    title: 'Gala 🎉',
  });
  const { id: expenseId } = await talent.addExpense({ date: '2021-06-14' });
  const payment = await storePayment(server, talent, [
    { expenseId, amount: '12.50' },
    ...linesFor(
      shift,
      ['basic', 'Basic pay', '8.45', '13.45', '113.65'],
      ['overtime', 'Overtime', '0.45', '6.725', '3.03'],
    ),
    { description: 'Lost radio', amount: '-20.00' },
  ]);

  const [english] = await pagesOf(talent, endpoints, payment);
  for (const text of [
    'Łucja Nguyễn-Şahin',
    'E-0042',
    'before tax. This is not a payslip',
    'Sat 14 Jun · Gala Waiter',
    'Basic pay 8 h 27 min 8.45 £13.45 £113.65',
    'Overtime extra 27 min 0.45 £6.725 £3.03',
    'Lost radio -£20.00',
    'Travel, Mon 14 Jun £12.50',
    'Pay before tax £96.68 Expenses repaid £12.50 Total before tax £109.18',
  ]) {
    expect(english).toContain(text);
  }

  await talent.call(endpoints.editProfile, { body: { language: 'es' } });
  const [spanish] = await pagesOf(agency, agencyEndpoints, payment);
  expect(spanish).toContain('Esto no es una nómina');
  expect(spanish).toContain('Salario base 8 h 27 min 8,45');
});

it.for(['王小明', '김민준', 'محمد عبد الحسن', 'שרה כהן', 'สมชาย'])(
  'prints the name %s',
  async (lastName, { agency }) => {
    const talent = await agency.addTalent({ lastName });
    const payment = await payByHand(agency, talent, [{ amount: '1.00' }]);

    const [page] = await pagesOf(talent, endpoints, payment);
    expect(page).toContain(lastName);
  },
);

it('runs over many pages and loses no line', async ({ agency, talent }) => {
  const lines = Array.from({ length: 120 }, (_, index) => ({
    description: `Tip ${index}`,
  }));

  const pages = await pagesOf(
    talent,
    endpoints,
    await payByHand(agency, talent, lines),
  );

  expect(pages.join(' ').match(/Tip \d+/g)).toEqual(
    lines.map(({ description }) => description),
  );
  expect(pages[0]).toContain('Tip 0');
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('Not a payslip');
    expect(page).toContain(`${index + 1} / ${pages.length}`);
  }
});

import {
  agencyEndpoints,
  fromHundredths,
  ratioOf,
  sumDecimals,
} from '@callmark/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { it as base } from '../../../test/fixtures';
import { byId, payByHand } from '../../../test/paperwork';
import { linesFor, payrollFile, storePayment } from '../../../test/payroll';
import { adpLayout, BRIGHTPAY_LAYOUT, gustoLayout } from './package-layouts';

/** 46 hours at 12.00 with a bonus of 46.00, which makes 637.00, and an expense. */
const it = base.extend({
  async fileOf({ server, agency }, provide) {
    const talent = await agency.addTalent({ payrollRef: '0042' });
    const { id: expenseId } = await talent.addExpense();
    await storePayment(server, talent, [
      { expenseId, amount: '12.50' },
      ...linesFor(await agency.addShift(), [
        'basic',
        'Basic pay',
        '36.00',
        '12.00',
        '432.00',
      ]),
    ]);
    await storePayment(
      server,
      talent,
      linesFor(
        await agency.addShift(),
        ['basic', 'Basic pay', '10.00', '12.00', '120.00'],
        ['adjustment', 'Bonus', null, null, '46.00'],
        ['overtime', 'Overtime', '6.00', '6.50', '39.00'],
      ),
    );
    await provide(async query => {
      const { text } = await payrollFile(agency, query);
      return text.replaceAll(talent.id, 'ID').trimEnd().split('\r\n');
    });
  },
});

it('gives a row for each person, element and rate, with expenses apart', async ({
  fileOf,
}) => {
  expect(await fileOf({})).toEqual([
    '\uFEFFpayrollRef,lastName,firstName,element,name,hours,rate,wages,expenses,currency,talentId',
    '0042,Okafor,Maya,basic,Basic pay,46.00,12.00,552.00,,GBP,ID',
    '0042,Okafor,Maya,adjustment,Bonus,,,46.00,,GBP,ID',
    '0042,Okafor,Maya,overtime,Overtime,6.00,6.50,39.00,,GBP,ID',
    '0042,Okafor,Maya,expense,Expenses,,,,12.50,GBP,ID',
  ]);
});

it('gives BrightPay each hour once, and the rest as additions', async ({
  fileOf,
}) => {
  expect((await fileOf({ layout: 'brightpay' })).slice(1)).toEqual([
    '0042,Maya,Okafor,Basic pay,12.00,46.00,,,',
    '0042,Maya,Okafor,,,,,,12.50',
    '0042,Maya,Okafor,,,,Bonus,46.00,',
    '0042,Maya,Okafor,,,,Overtime,39.00,',
  ]);
});

it('gives ADP as an amount only the overtime that time and a half leaves unpaid', async ({
  agency,
  fileOf,
}) => {
  const query = { layout: 'adp', companyCode: 'nl' };
  expect(await fileOf(query)).toEqual([
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Temp Rate,Earnings 3 Code,Earnings 3 Amount,Employee Name',
    'NL,CALLMARK,0042,40.00,6.00,12.00,,,Maya Okafor',
    'NL,CALLMARK,0042,,,,EXP,12.50,Maya Okafor',
    'NL,CALLMARK,0042,,,,ADJ,46.00,Maya Okafor',
    'NL,CALLMARK,0042,,,,OTP,3.00,Maya Okafor',
  ]);
  const { response } = await payrollFile(agency, query);
  expect(response.headers.get('content-disposition')).toContain('PRNL_EPI.csv');
  await expect(fileOf({ layout: 'adp' })).rejects.toMatchObject({
    fields: { companyCode: expect.any(String) },
  });
});

it('gives Gusto every hour, under a title for each rate unless it holds one for all', async ({
  server,
  agency,
  fileOf,
}) => {
  await storePayment(server, await agency.addTalent({ lastName: 'Reid' }), [
    ...linesFor(await agency.addShift(), [
      'basic',
      'Basic pay',
      '8.00',
      '12.00',
      '96.00',
    ]),
    ...linesFor(await agency.addShift(), [
      'basic',
      'Basic pay',
      '4.00',
      '15.00',
      '60.00',
    ]),
    ...linesFor(await agency.addShift({ role: 'Porter' }), [
      'basic',
      'Basic pay',
      '2.00',
      '12.00',
      '24.00',
    ]),
    ...linesFor(await agency.addShift(), [
      'basic',
      'Basic pay',
      '10.00',
      null,
      '220.00',
    ]),
  ]);

  expect((await fileOf({ layout: 'gusto' })).slice(1)).toEqual([
    'Maya,Okafor,40.00,6.00,0.00,49.00,12.50,0042,Total 637.00; 46.00 h @ 12.00,',
    'Maya,Reid,8.00,0.00,0.00,220.00,0.00,,Total 400.00; 10.00 h @ 12.00; 4.00 h @ 15.00,Waiter 12.00',
    'Maya,Reid,4.00,0.00,0.00,,,,,Waiter 15.00',
    'Maya,Reid,2.00,0.00,0.00,,,,,Porter',
  ]);
  expect(
    (await fileOf({ layout: 'gusto', hourlyRate: '10' })).slice(1),
  ).toEqual([
    expect.stringContaining('Okafor,40.00,6.00,0.00,147.00,12.50'),
    expect.stringContaining('Reid,14.00,0.00,0.00,260.00,0.00'),
  ]);
});

it('gives Gusto the hours that were worked, whatever is deducted', async ({
  server,
  agency,
  talent,
}) => {
  await storePayment(
    server,
    talent,
    linesFor(
      await agency.addShift(),
      ['basic', 'Basic pay', '12.00', '12.00', '144.00'],
      ['adjustment', 'Lost apron', null, null, '-6.50'],
    ),
  );
  expect((await payrollFile(agency, { layout: 'gusto' })).rows).toMatchObject([
    { regular_hours: '12.00', bonus: '-6.50' },
  ]);
});

it('leaves out what has been paid, and never mixes currencies for a package', async ({
  agency,
  talent,
}) => {
  const paid = await payByHand(agency, talent, [{ amount: '1.00' }]);
  await agency.call(agencyEndpoints.markPaid, byId(paid));
  await payByHand(agency, talent, [{ amount: '2.00' }]);
  await payByHand(agency, talent, [{ amount: '4.00' }], { currency: 'EUR' });
  const rowsOf = async query => (await payrollFile(agency, query)).rows;

  expect(await rowsOf({})).toMatchObject([
    { wages: '2.00', currency: 'GBP' },
    { wages: '4.00', currency: 'EUR' },
  ]);
  expect(await rowsOf({ status: 'paid' })).toMatchObject([{ wages: '1.00' }]);
  await expect(rowsOf({ layout: 'gusto' })).rejects.toMatchObject({
    fields: { currency: expect.any(String) },
  });
  expect(await rowsOf({ layout: 'gusto', currency: 'GBP' })).toMatchObject([
    { bonus: '2.00' },
  ]);
});

const decimal = (min, max) => fc.integer({ min, max }).map(fromHundredths);
const anyLine = fc.record({
  shiftId: fc.constantFrom('a', 'b', 'c'),
  element: fc.constantFrom('basic', 'basic', 'overtime', 'premium', 'expense'),
  name: fc.constantFrom('Overtime', 'Double time'),
  hours: decimal(-200, 1200),
  rate: fc.constantFrom('12.21', '13.45', null),
  amount: decimal(-2000, 20_000),
});
const times = (...factors) =>
  ratioOf(
    factors.map(factor => String(factor ?? 0)),
    [],
    2,
  );

it.for([
  [
    'BrightPay',
    BRIGHTPAY_LAYOUT,
    row => [
      times(row['Number of normal hours'], row['Rate per hour']),
      times(row['Addition amount']),
      times(row.Expenses),
    ],
  ],
  [
    'ADP',
    adpLayout('NL'),
    row => [
      times(row['Reg Hours'], row['Temp Rate']),
      times(row['O/T Hours'], row['Temp Rate'], 1.5),
      times(row['Earnings 3 Amount']),
    ],
  ],
  [
    'Gusto',
    gustoLayout('12.21'),
    row => [
      times(row.regular_hours, 12.21),
      times(row.overtime_hours, 12.21, 1.5),
      times(row.double_overtime_hours, 12.21, 2),
      times(row.bonus),
      times(row.reimbursement),
    ],
  ],
])('makes %s pay exactly the sum of any lines', ([, layout, paidBy]) => {
  fc.assert(
    fc.property(fc.array(anyLine), lines => {
      const rows = layout.rowsOf({ payments: [{ lines }] });
      expect(sumDecimals(rows.flatMap(paidBy))).toBe(
        sumDecimals(lines.map(({ amount }) => amount)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

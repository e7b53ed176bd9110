import { agencyEndpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it as base } from '../../../test/fixtures';
import { byId, runPay } from '../../../test/paperwork';
import { payrollFile } from '../../../test/payroll';
import { decide, timesOf, work } from '../../../test/timesheets';

/** 8 hours that were paid at 12.00 and should have been at 13.50, beside a flat fee that is not paid yet. */
const it = base.extend({
  async corrected({ agency, talent }, provide) {
    const job = await work(agency, talent, '09:00-17:00');
    const { items } = await runPay(agency);
    await agency.call(agencyEndpoints.markPaid, byId(items[0]));
    await agency.call(agencyEndpoints.correctRate, {
      ...byId(job.shift),
      body: { payRate: '13.50', reason: 'A slip' },
    });
    await work(agency, talent, '09:00-19:00', {
      day: '2021-06-15',
      payRate: '220.00',
      payUnit: 'shift',
    });
    await provide(job);
  },
});

it('gives a corrected rate as an amount of its own in every layout', async ({
  agency,
  corrected,
}) => {
  await runPay(agency);
  const rowsOf = async query =>
    (await payrollFile(agency, { talentId: corrected.talentId, ...query }))
      .rows;
  const name = 'Basic pay (rate correction)';

  expect(await rowsOf({})).toMatchObject([
    { element: 'basic', name, hours: '', rate: '', wages: '12.00' },
    { name: 'Basic pay', hours: '10.00', wages: '220.00' },
  ]);
  expect(await rowsOf({ layout: 'brightpay' })).toMatchObject([
    { 'Addition description': name, 'Addition amount': '12.00' },
    { 'Addition description': 'Basic pay', 'Addition amount': '220.00' },
  ]);
  expect(await rowsOf({ layout: 'adp', companyCode: 'NL' })).toMatchObject([
    {
      'Reg Hours': '',
      'Earnings 3 Code': 'BAS',
      'Earnings 3 Amount': '220.00',
    },
    {
      'Reg Hours': '',
      'Earnings 3 Code': 'BAS',
      'Earnings 3 Amount': '12.00',
    },
  ]);
  expect(await rowsOf({ layout: 'gusto' })).toMatchObject([
    {
      regular_hours: '0.00',
      bonus: '232.00',
      personal_note: `Total 232.00; ${name} 12.00`,
    },
  ]);
});

it('keeps the difference in hours when they were corrected too', async ({
  agency,
  corrected,
}) => {
  await decide(agency, corrected, timesOf('09:00-16:30'));
  await runPay(agency);

  expect((await payrollFile(agency, {})).rows).toMatchObject([
    { name: 'Basic pay (correction)', hours: '-0.50', rate: '', wages: '5.25' },
    { name: 'Basic pay', hours: '10.00', wages: '220.00' },
  ]);
});

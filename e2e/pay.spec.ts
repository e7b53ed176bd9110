import { agencyEndpoints } from '@callmark/contract';
import {
  approvedExpense,
  byId,
  JUNE,
  reviewOf,
  runPay,
  shiftOn,
  workShift,
} from '../server/test/paperwork';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

test('forget to check out, query the hours, have them approved, run pay, and see the right amount move from awaiting payroll to paid', async ({
  agency,
  talent,
  phone,
  openApp,
}) => {
  const { shift } = await agency.addBooking(talent, shiftOn('2021-06-14'));
  await talent.checkIn(shift, { at: shift.callTime });
  const page = await openApp('/pay');
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const figures = button(/^(Awaiting payroll|Pending|Paid)/);

  await expect(figures).toContainText([/£0.00.*1 held/, '£0.00', '£0.00']);
  await figures.first().click();
  await expect(page.getByText('There is no check-out')).toBeVisible();
  await button('Query my hours').click();
  await button('Finished at').click();
  await phone.pickTime('18:30');
  await page.getByLabel('Unpaid break').fill('30');
  await page.getByLabel('Note').fill('My phone died.');
  await expect(page.getByText('8.00 h × £12.21, before tax')).toBeVisible();
  await expectAccessible(page);
  await button('Send query').click();
  await expect(page.getByText('Your agency has your query')).toBeVisible();
  await expectAccessible(page);
  await button('Back').click();

  const queries = await agency.call(agencyEndpoints.listHoursQueries);
  expect(queries.items).toMatchObject([
    { hours: '8.00', note: 'My phone died.' },
  ]);
  await reviewOf('HoursQuery')(agency, queries.items[0]);
  await expect(figures).toContainText(['£97.68', '£0.00', '£0.00']);

  const run = await agency.call(agencyEndpoints.runPay, {
    body: { ...JUNE, payDate: '2021-07-02' },
  });
  await expect(figures).toContainText([
    '£0.00',
    /£97.68.*Due Fri 2 Jul/,
    '£0.00',
  ]);

  await agency.call(agencyEndpoints.markPaid, byId(run.items[0]));
  await expect(figures).toContainText(['£0.00', '£0.00', '£97.68']);
  await expectAccessible(page);
});

test("a payment's notification opens it", async ({
  agency,
  talent,
  openApp,
}) => {
  await workShift(agency, talent);
  await approvedExpense(agency, talent);
  const { items } = await runPay(agency);
  const page = await openApp();

  await agency.call(agencyEndpoints.markPaid, byId(items[0]));
  await page.getByRole('button', { name: /You've been paid/ }).click();
  await expect(
    page.getByText('£102.00', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Travel claim/ }),
  ).toContainText('£12.50');
  await expectAccessible(page);

  await page.getByRole('button', { name: /£89.50.*7.33 h × £12.21/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Hours and pay' }),
  ).toBeVisible();
  await expectAccessible(page);
});

import { agencyEndpoints as api } from '@callmark/contract';
import { actOutSnapshot } from '../../server/test/restores';
import { expect, test } from './support/fixtures';
import { addClockedCrew, restoreFor } from './support/pay';

test('records a period that a restore lost, and then pays only the person who was left out', async ({
  page,
  server,
  agency,
  signIn,
}) => {
  const button = (name: string) => page.getByRole('button', { name });
  await signIn('payroll');
  await addClockedCrew(server, agency, 3);
  await page.goto('payroll');
  await expect(button('Run pay for 3 people')).toBeVisible();
  await restoreFor(server, agency);
  await expect(page.getByText('Pay runs are stopped')).toBeVisible();
  await expect(button('Run pay')).toBeHidden();

  await button('Record as already paid').click();
  await button('Record as paid').click();
  await expect(
    page.getByText('Choose the day on which you paid.'),
  ).toBeVisible();
  await page.getByLabel('Paid on').click();
  await page.locator('[aria-current=date]').click();
  await page
    .getByRole('combobox', { name: 'Anyone whom you did not pay' })
    .fill('0002');
  await page.getByRole('option', { name: 'Crew 0002' }).click();
  await page.getByRole('heading', { name: /^Record .* as paid$/ }).click();
  await expect(page.getByText('£192.00 to 2 people')).toBeVisible();
  await button('Record as paid').click();
  await expect(page.getByText('2 payments recorded as paid')).toBeVisible();

  await button('Confirm, and allow pay runs').click();
  await button('Yes, allow pay runs').click();
  await button('Run pay for 1 person').click();
  await expect(page.getByText('1 payment made')).toBeVisible();
  const { items } = await agency.call(api.listPayments);
  expect(items.map(({ status }) => status)).toEqual([
    'pending',
    'paid',
    'paid',
  ]);
});

test('tells a machine that was rolled back between two visits that it lost a pay run', async ({
  page,
  server,
  agency,
  signIn,
}) => {
  await signIn('payroll');
  await addClockedCrew(server, agency, 1);
  await page.goto('payroll');
  const run = page.getByRole('button', { name: 'Run pay for 1 person' });
  await expect(run).toBeVisible();
  const rollBack = await actOutSnapshot(server);
  await run.click();
  await expect(page.getByText('1 payment made')).toBeVisible();
  await page.goto('about:blank');

  await rollBack();
  expect(await agency.call(api.getRestore)).toEqual({ restore: null });
  await page.goto('payroll');
  await expect(page.getByText('Pay runs are stopped')).toBeVisible();
});

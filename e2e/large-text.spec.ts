import { expect, test } from './support/fixtures';

test('text at 200% grows as far as its limit, and decoration gives way to it', async ({
  page,
  phone,
  openApp,
}) => {
  await openApp('/expenses');
  const add = page.getByRole('button', { name: 'New expense' });
  await expect(add.locator('svg')).toHaveCount(1);

  await phone.set({ largeText: true });
  await expect(page.getByText('No expenses yet')).toHaveCSS(
    'font-size',
    '34px',
  );
  await expect(add.getByText('New expense')).toHaveCSS('font-size', '24px');
  await expect(page.getByRole('heading', { name: 'Expenses' })).toHaveCSS(
    'font-size',
    '28.6px',
  );
  await expect(add.locator('svg')).toHaveCount(0);
});

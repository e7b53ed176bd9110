import type { Page } from '@playwright/test';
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

/** The words that a line ends in the middle of. */
const brokenWords = (page: Page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const text = texts.currentNode;
      for (const { 0: word, index } of text.textContent!.matchAll(/\p{L}+/gu)) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (range.getClientRects().length > 1) {
          broken.push(word);
        }
      }
    }
    return broken;
  });

test.describe('in Spanish, on a small phone, with text at 200%', () => {
  test.use({
    locale: 'es-ES',
    viewport: { width: 320, height: 568 },
    world: { largeText: true },
  });

  test('words stay whole, and an error leaves its button in reach', async ({
    page,
    agency,
    talent,
    phone,
    openApp,
  }) => {
    await agency.addBooking(talent);
    await openApp('/profile');
    await expect(
      page.getByText('Recordatorios', { exact: true }),
    ).toBeVisible();
    expect(await brokenWords(page)).toEqual([]);

    await page.getByRole('button', { name: /^Entrar/ }).click();
    await expect(page.getByText('24 m')).toBeVisible();
    expect(await brokenWords(page)).toEqual([]);

    await phone.set({ signal: 'offline', storageFull: true });
    await page.getByRole('button', { name: 'Hacer foto y fichar' }).click();
    await expect(page.getByRole('alert')).toContainText('No queda espacio');
    await expect(
      page.getByRole('button', { name: 'Fichar entrada', exact: true }),
    ).toBeInViewport({ ratio: 1 });
  });

  test('a sheet scrolls to the field that is wrong', async ({
    page,
    openApp,
  }) => {
    await openApp('/availability');
    await page.getByRole('button', { name: 'Añadir horario' }).click();
    await page.getByRole('button', { name: 'Guardar' }).click();
    await expect(page.getByText('Elige al menos un día.')).toBeInViewport();
  });
});

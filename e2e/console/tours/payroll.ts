import type { Page } from '@playwright/test';
import type { Tour } from '../support/catalogue';
import { clickFirst, close, dialog, inTurn } from '../support/steps';

async function openInLastTable({ page }: { page: Page }) {
  await page.getByRole('table').last().getByRole('row').nth(1).click();
  await page.getByRole('dialog').waitFor();
}

async function follow(page: Page, address: string) {
  await page.keyboard.press('Escape');
  await page.locator(`a[href*="/payroll/${address}"]`).first().click();
  await page.locator(`a[data-current][href$="${address}"], form`).waitFor();
}

export default {
  role: 'payroll',
  sample: true,
  scenes: {
    async run({ page }) {
      await page.goto('payroll');
      await page.locator('[value=thisWeek] + label').click();
      await page.waitForURL(/from=/);
    },
    owed: openInLastTable,
    held: inTurn(close, clickFirst('tbody tr[data-index]'), dialog),
    periods: ({ page }) => follow(page, 'payments'),
    async period({ page }) {
      await page.getByRole('row').nth(1).click();
      await page.getByText('ADP').click();
    },
    payment: openInLastTable,
    'by-hand': ({ page }) => follow(page, 'payments/new'),
    adjustments: ({ page }) => follow(page, 'adjustments'),
    'delete-adjustment': inTurn(clickFirst('tbody button'), dialog),
    async 'new-adjustment'({ page }) {
      await follow(page, 'adjustments/new');
      await page.getByRole('dialog').getByRole('combobox').first().click();
      await page.getByRole('option').first().waitFor();
    },
    expenses: ({ page }) => page.goto('payroll/expenses'),
    expense: openInLastTable,
    async costs({ page }) {
      await follow(page, 'costs');
      await page.getByRole('main').getByRole('img').waitFor();
    },
    async 'costs-by-event'({ page }) {
      await page.locator('[value=event] + label').click();
      await page.getByRole('img', { name: /event/ }).waitFor();
    },
  },
} satisfies Tour;

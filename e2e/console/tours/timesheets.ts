import type { Page } from '@playwright/test';
import { useT as shiftTexts } from '../../../console/src/features/schedule/shift/locale';
import { timesheetsOf } from '../../../server/test/timesheets';
import type { Tour } from '../support/catalogue';
import { fromMenu } from '../support/steps';

const firstOf =
  (filter: string) =>
  async ({ page }: { page: Page }) => {
    await page.goto(`timesheets?${filter}`);
    await page.getByRole('row').nth(1).click();
    await page.getByRole('dialog').getByRole('table').first().waitFor();
  };

export default {
  role: 'payroll',
  sample: true,
  scenes: {
    list: ({ page }) => page.goto('timesheets'),
    async selected({ page }) {
      await page
        .getByRole('button', { pressed: false, name: /^(Held|Retenido)/ })
        .click();
      await page.locator('[data-table]:not([aria-busy])').waitFor();
      await page.getByRole('checkbox').first().click();
    },
    flagged: firstOf('hold=flagged'),
    queried: firstOf('hold=open_query'),
    'no-check-out': firstOf('hold=missing_check_out'),
    paid: firstOf('status=settled&sort=-total'),
    'no-matches': ({ page }) =>
      page.goto('timesheets?from=2001-01-01&to=2001-01-07'),
    async 'correct-rate'(stage) {
      const [{ shiftId }] = await timesheetsOf(stage.agency, {
        status: 'settled',
      });
      await stage.page.goto(`shifts/${shiftId}`);
      await fromMenu(shiftTexts, 'rate.action')(stage);
    },
  },
} satisfies Tour;

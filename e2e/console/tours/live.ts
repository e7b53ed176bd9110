import { useT } from '../../../console/src/features/live/locale';
import { timesheetsOf } from '../../../server/test/timesheets';
import type { Tour } from '../support/catalogue';

const pressing =
  key =>
  async ({ page, language }) => {
    await page.keyboard.press('Escape');
    const name = new RegExp(`^${useT.in(language)(key)}(:|$)`);
    await page.getByRole('button', { name }).first().click();
  };

export default {
  sample: true,
  scenes: {
    today: ({ page }) => page.goto('live'),
    'no-show': pressing('noShow'),
    arrived: ({ page }) => page.goto('live?presence=in'),
    async arrival({ page }) {
      await page.locator('tbody tr:has(img) strong').first().click();
      await page.getByRole('dialog').waitFor();
    },
    'which-shift': pressing('walkIn'),
    async 'walk-in'({ page }) {
      await page
        .getByRole('dialog')
        .locator('button:has(strong)')
        .first()
        .click();
      await page.getByRole('dialog').getByRole('searchbox').waitFor();
    },
    async 'missed-check-out'(stage) {
      const [{ workDate }] = await timesheetsOf(stage.agency, {
        holdReason: 'missing_check_out',
      });
      await stage.page.goto(`live?day=${workDate}`);
      await pressing('checkOut.confirm')(stage);
    },
    'no-shifts': ({ page }) => page.goto('live?day=2020-01-01'),
  },
} satisfies Tour;

import { TO_DO_KINDS } from '@callmark/contract';
import { useT } from '../../../console/src/features/to-do/locale';
import type { Tour } from '../support/catalogue';

const firstOf =
  kind =>
  async ({ page }) => {
    await page.goto(`to-do?kind=${kind}`);
    await page.locator('section[aria-label] h2').first().waitFor();
  };

export default {
  sample: true,
  scenes: {
    async all({ page }) {
      await page.goto('to-do');
      await page.waitForURL(/to-do\/./);
    },
    ...Object.fromEntries(
      TO_DO_KINDS.map(kind => [kind.replace('_', '-'), firstOf(kind)]),
    ),
    async 'many-selected'({ page }) {
      await page.goto('to-do?kind=application');
      await page.locator('thead').getByRole('checkbox').click();
    },
    async 'offer-to-everyone'({ page, language }) {
      await page.goto('to-do?kind=unfilled_shift');
      await page
        .getByRole('button', { name: useT.in(language)('unfilled.offer') })
        .click();
    },
  },
} satisfies Tour;

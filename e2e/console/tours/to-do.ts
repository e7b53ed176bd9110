import { TO_DO_KINDS } from '@callmark/contract';
import { useT as reviewTexts } from '../../../console/src/components/reviews/locale';
import { useT } from '../../../console/src/features/to-do/locale';
import type { Tour } from '../support/catalogue';
import { close, inTurn, press } from '../support/steps';

const firstOf =
  kind =>
  async ({ page, language }) => {
    const name = useT.in(language)(`kinds.${kind}`, { count: 2 });
    await page.getByRole('group').getByRole('button', { name }).click();
    await page.waitForURL(new RegExp(`to-do/.+${kind}`));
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
    async 'many-selected'({ page, language }) {
      await firstOf('application')({ page, language });
      await page.locator('thead').getByRole('checkbox').click();
    },
    async 'offer-to-everyone'({ page, language }) {
      await firstOf('unfilled_shift')({ page, language });
      await page
        .getByRole('button', { name: useT.in(language)('unfilled.offer') })
        .click();
    },
    'pick-people': inTurn(close, press(useT, 'unfilled.pick')),
    'keep-booked': inTurn(
      close,
      firstOf('failing_booking'),
      press(useT, 'failing.keep'),
    ),
    reject: inTurn(close, firstOf('expense'), press(reviewTexts, 'reject')),
  },
} satisfies Tour;

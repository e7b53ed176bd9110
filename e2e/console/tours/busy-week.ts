import { inDays } from '../../../dev/sample/actors';
import type { Tour } from '../support/catalogue';

export default {
  sample: true,
  scenes: {
    'coming-week': ({ page }) => page.goto(`schedule?from=${inDays(4)}`),
  },
} satisfies Tour;

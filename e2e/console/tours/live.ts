import { useT } from '../../../console/src/features/live/locale';
import { hoursAhead } from '../../../server/test/bookings';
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
    async today({ page, agency, named }) {
      const person = await agency.addTalent({
        firstName: 'Noor',
        lastName: named('Rahman'),
        phone: '07700 900418',
      });
      const { shift } = await agency.addBooking(person, {
        ...hoursAhead(-6, -0.02),
        spots: 1,
      });
      await person.checkIn(shift, { at: shift.callTime });
      await page.goto('live');
    },
    async arrival({ page }) {
      await page.locator('tbody tr:has(img) strong').last().click();
      await page.getByRole('dialog').waitFor();
    },
    'no-show': pressing('noShow'),
    'missed-check-out': pressing('checkOut.confirm'),
    'which-shift': pressing('walkIn'),
    async 'walk-in'({ page }) {
      await page
        .getByRole('dialog')
        .locator('button:has(strong)')
        .first()
        .click();
      await page.getByRole('dialog').getByRole('searchbox').waitFor();
    },
    'no-shifts': ({ page }) => page.goto('live?day=2020-01-01'),
  },
} satisfies Tour;

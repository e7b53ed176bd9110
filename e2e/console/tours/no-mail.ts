import { useT as peopleTexts } from '../../../console/src/features/people/list/locale';
import { useT as personTexts } from '../../../console/src/features/people/record/locale';
import { invite } from '../../../server/test/staffing';
import type { Tour } from '../support/catalogue';
import { fromMenu, press } from '../support/steps';

let address: string;

export default {
  scenes: {
    async code(stage) {
      const { page, agency, named, startMailless } = stage;
      const person = await invite(agency, {
        firstName: 'Amara',
        lastName: named('Eze'),
      });
      await invite(agency, { firstName: 'Ben', lastName: 'Carter' });
      address = await startMailless();
      await page.goto(`${address}/people/${person.id}`);
      await fromMenu(personTexts, 'actions.reinvite')(stage);
      await press(personTexts, 'reinvite.action')(stage);
      await page.getByRole('dialog').getByRole('textbox').first().waitFor();
    },
    async codes(stage) {
      const { page } = stage;
      await page.goto(`${address}/people`);
      await page.locator('thead').getByRole('checkbox').check();
      await press(peopleTexts, 'invite')(stage);
      await page.getByRole('dialog').getByRole('table').waitFor();
    },
    async 'staff-link'({ page, named }) {
      await page.goto(`${address}/settings/staff/new`);
      const fields = page.getByRole('dialog').getByRole('textbox');
      await fields.first().fill(named('Ravi Menon'));
      await fields.nth(1).fill('ravi@example.test');
      await page.keyboard.press('Enter');
      await page.getByRole('dialog').locator('textarea').waitFor();
    },
  },
} satisfies Tour;

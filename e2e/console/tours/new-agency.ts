import { addVenue } from '../../../server/test/events';
import { setRules } from '../../../server/test/timesheets';
import type { Tour } from '../support/catalogue';

export default {
  scenes: {
    async checklist({ page, agency }) {
      await addVenue(agency);
      await page.goto('.');
      await page.getByRole('progressbar').waitFor();
    },
    async 'nothing-to-do'({ page, agency }) {
      await setRules(agency, {});
      await agency.addBooking(await agency.addTalent(), { spots: 1 });
      await page.reload();
    },
  },
} satisfies Tour;

import { agencyEndpoints } from '@callmark/contract';
import type { Tour } from '../support/catalogue';
import { addClockedCrew, lastWeek } from '../support/pay';

export default {
  role: 'payroll',
  scenes: {
    'no-timesheets': ({ page }) => page.goto('timesheets'),
    'no-payments': ({ page }) => page.goto('payroll/payments'),
    'no-costs': ({ page }) => page.goto('payroll/costs'),
    'nothing-to-pay': ({ page }) => page.goto('payroll'),
    async 'first-run'({ page, server, agency }) {
      await addClockedCrew(server, agency, 66);
      await addClockedCrew(server, agency, 2, { flagged: true });
      await agency.call(agencyEndpoints.runPay, {
        body: { periodStart: lastWeek(agency), periodEnd: lastWeek(agency, 6) },
      });
      await page.getByRole('group', { name: 'GBP' }).waitFor();
      await page.getByRole('table').waitFor();
    },
    async 'no-preview'({ page, breakServer }) {
      await breakServer(/^\/agency\/payroll\/preview/);
      await page.reload();
      await page.getByRole('alert').waitFor();
    },
  },
} satisfies Tour;

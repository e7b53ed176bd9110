import { agencyEndpoints } from '@callmark/contract';
import { useT } from '../../../console/src/features/payroll/restore/locale';
import type { Tour } from '../support/catalogue';
import { addClockedCrew, lastWeek, restoreFor } from '../support/pay';
import { close, inTurn, press } from '../support/steps';

export default {
  role: 'payroll',
  scenes: {
    async stopped({ page, server, agency, language }) {
      await addClockedCrew(server, agency, 3);
      await agency.call(agencyEndpoints.runPay, {
        body: { periodStart: lastWeek(agency), periodEnd: lastWeek(agency) },
      });
      await addClockedCrew(server, agency, 24);
      await addClockedCrew(server, agency, 2, { flagged: true });
      await restoreFor(server, agency);
      await page.goto('payroll');
      await page.getByText(useT.in(language)('record.action')).waitFor();
    },
    async 'record-paid'({ page, language }) {
      await page.getByText(useT.in(language)('record.action')).click();
      await page.getByRole('dialog').locator('strong').waitFor();
    },
    'allow-runs': inTurn(close, press(useT, 'confirm.action')),
  },
} satisfies Tour;

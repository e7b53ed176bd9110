import { agencyEndpoints, staffEndpoints } from '@callmark/contract';
import { useT } from '../../../console/src/features/sign-in/locale';
import type { Tour } from '../support/catalogue';

export default {
  scenes: {
    'no-such-page': ({ page }) => page.goto('nowhere'),
    async search({ page }) {
      await page.keyboard.press('Control+k');
      await page.getByRole('dialog').waitFor();
    },
    async 'account-menu'({ page }) {
      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: 'Dana Whitlock' }).click();
      await page.getByRole('menu').waitFor();
    },
    empty: ({ page }) => page.goto('settings/venues'),
    async 'server-down'({ page, breakServer }) {
      await breakServer(/^\/agency/);
      await page.reload();
      await page.getByRole('alert').waitFor();
    },
    async 'session-ended'({ page, staff }) {
      await page.unrouteAll();
      await staff.call(staffEndpoints.logout);
      await page.getByRole('dialog').waitFor();
    },
    'sign-in': ({ page }) => page.reload(),
    async refused({ page, staff, language }) {
      const t = useT.in(language);
      await page.getByLabel(t('common.email')).fill(staff.login.email);
      await page
        .getByLabel(t('password'), { exact: true })
        .fill('not this one');
      await page.keyboard.press('Enter');
      await page.getByRole('alert').waitFor();
    },
    reset: ({ page }) => page.goto('reset'),
    async 'reset-code'({ page, staff }) {
      await page.getByRole('textbox').fill(staff.login.email);
      await page.keyboard.press('Enter');
      await page.locator('[type=password]').waitFor();
    },
    invitation: ({ page, staff }) =>
      page.goto(`invitation#email=${staff.login.email}&code=K7M2PQ9X`),
    async 'authenticator-required'({ page, agency, staff }) {
      await agency.call(agencyEndpoints.editAgency, {
        body: { requireAuthenticator: true },
      });
      await page.request.post('../staff/login', { data: staff.login });
      await page.goto('.');
    },
  },
} satisfies Tour;

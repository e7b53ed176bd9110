import { agencyEndpoints as api, staffEndpoints } from '@callmark/contract';
import { useT as auditTexts } from '../../../console/src/components/audit/locale';
import { useT as accountTexts } from '../../../console/src/features/settings/account/locale';
import { useT as keyTexts } from '../../../console/src/features/settings/api-key/locale';
import { useT as payTexts } from '../../../console/src/features/settings/pay-rules/locale';
import { useT as staffTexts } from '../../../console/src/features/settings/staff/locale';
import { authenticatorCode } from '../../../server/test/staff';
import type { Tour } from '../support/catalogue';
import {
  clickFirst,
  close,
  inTurn,
  openFirstRow,
  press,
  visit,
} from '../support/steps';

const VENUES = [
  {
    name: 'Old Billingsgate',
    address: '1 Old Billingsgate Walk, London EC3R 6DX',
    lat: 51.50891,
    lng: -0.08392,
  },
  {
    name: 'Alexandra Palace',
    address: 'Alexandra Palace Way, London N22 7AY',
    lat: 51.59424,
    lng: -0.13015,
    checkInRadiusM: 500,
  },
  {
    name: 'Tobacco Dock',
    address: 'Wapping Lane, London E1W 2SF',
    lat: 51.50823,
    lng: -0.05951,
    checkInRadiusM: 150,
  },
];

const QUESTIONS = [
  {
    key: 'uniform',
    label: 'Are you in full uniform?',
    type: 'boolean',
    required: true,
  },
  {
    key: 'size',
    label: 'Apron size',
    type: 'choice',
    options: ['Small', 'Medium', 'Large'],
    required: true,
  },
  { key: 'badge', label: 'A photo of your badge', type: 'photo' },
];

const PREMIUMS = [
  { name: 'Night work', percent: 25, from: '22:00', to: '06:00' },
  {
    name: 'Sundays and Christmas',
    percent: 50,
    weekdays: [0],
    dates: ['2027-12-25'],
  },
];

export default {
  scenes: {
    agency: ({ page }) => page.goto('settings'),
    'no-pay-rules': ({ page }) => page.goto('settings/pay-rules'),
    async 'new-pay-rules'({ page, language }) {
      const t = payTexts.in(language);
      await page.getByRole('link', { name: t('add') }).click();
      await page.getByRole('button', { name: t('start.places.spain') }).click();
    },
    async 'pay-rules'({ page, agency }) {
      const first = {
        holidayPayPercent: 12.07,
        mileage: { rate: 0.45, unit: 'mi' },
      };
      const later = {
        minimumHours: 4,
        premiums: PREMIUMS,
        overtime: { weeklyAfterHours: 40 },
        cancellation: { withinHours: 24, hours: 4 },
      };
      await agency.call(api.setPayRules, {
        body: { effectiveFrom: '2025-04-07', ...first },
      });
      await agency.call(api.setPayRules, {
        body: { effectiveFrom: '2026-04-06', ...first, ...later },
      });
      await page.goto('settings/pay-rules');
    },
    async 'edit-pay-rules'({ page }) {
      await page.getByRole('link', { name: '2026' }).click();
      await page.getByRole('dialog').waitFor();
    },
    async venues({ page, agency, named }) {
      for (const venue of VENUES) {
        await agency.call(api.createVenue, {
          body: { ...venue, name: named(venue.name) },
        });
      }
      await page.goto('settings/venues');
    },
    venue: openFirstRow,
    async qualifications({ page, staff, named }) {
      for (const name of [
        'Right to work',
        'SIA licence',
        'Food hygiene, level 2',
      ]) {
        await staff.call(api.createQualification, {
          body: {
            name: named(name),
            requiredOfEveryone: name === 'Right to work',
          },
        });
      }
      await page.goto('settings/qualifications');
    },
    qualification: openFirstRow,
    async forms({ page, agency, named }) {
      await agency.call(api.createForm, {
        body: { name: named('Uniform check'), fields: QUESTIONS },
      });
      await page.goto('settings/forms');
    },
    form: openFirstRow,
    async staff({ page, staff, named }) {
      const event = await staff.call(api.createEvent, {
        body: { name: named('Winter Lights') },
      });
      for (const [name, role] of [
        ['Amara Eze', 'supervisor'],
        ['Ravi Menon', 'booker'],
        ['Hilary Stroud', 'payroll'],
      ]) {
        const eventIds = role === 'supervisor' ? [event.id] : [];
        await staff.call(api.addStaff, {
          body: {
            name: named(name),
            email: `${role}@example.test`,
            role,
            eventIds,
          },
        });
      }
      await page.goto('settings/staff');
    },
    'staff-member': openFirstRow,
    'deactivate-staff': press(staffTexts, 'deactivate.action'),
    'reinvite-staff': inTurn(
      visit('settings/staff'),
      openFirstRow,
      press(staffTexts, 'reinvite.action'),
    ),
    'require-authenticator': inTurn(
      visit('settings/staff'),
      clickFirst('[role=switch]'),
    ),
    'api-key': visit('settings/api-key'),
    'replace-key': press(keyTexts, 'replace'),
    async 'new-key'({ page }) {
      await page.locator('[type=submit]').click();
      await page.getByRole('main').getByRole('alert').waitFor();
    },
    async audit({ page, agency, staff, named }) {
      const { shift } = await agency.addBooking(
        await agency.addTalent({ lastName: named('Okafor') }),
      );
      await staff.call(api.editShift, {
        params: shift,
        body: { payRate: '13.50', spots: 8 },
      });
      await page.goto('settings/audit');
    },
    history: openFirstRow,
    async calendar({ page, language }) {
      await page.keyboard.press('Escape');
      await page
        .getByRole('button', { name: auditTexts.in(language)('when') })
        .click();
    },
    account: ({ page }) => page.goto('settings/account'),
    rename: press(accountTexts, 'rename'),
    password: inTurn(close, press(accountTexts, 'password.change')),
    authenticator: inTurn(close, press(accountTexts, 'authenticator.add')),
    async 'remove-authenticator'(stage) {
      const { page, staff } = stage;
      const { secret } = await staff.call(staffEndpoints.startAuthenticator);
      await staff.call(staffEndpoints.confirmAuthenticator, {
        body: { totp: authenticatorCode(secret) },
      });
      await page.reload();
      await press(accountTexts, 'authenticator.remove')(stage);
    },
    async 'sign-in-with-code'({ page, staff }) {
      await staff.call(staffEndpoints.logout);
      await page.reload();
      await page.locator('[type=email]').fill(staff.login.email);
      await page.locator('[type=password]').fill(staff.login.password);
      await page.keyboard.press('Enter');
      await page.locator('[autocomplete=one-time-code]').first().waitFor();
    },
  },
} satisfies Tour;

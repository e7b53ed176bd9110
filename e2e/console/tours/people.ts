import { agencyEndpoints as api } from '@callmark/contract';
import { useT as listTexts } from '../../../console/src/features/people/list/locale';
import { useT } from '../../../console/src/features/people/record/locale';
import { useT as sharedTexts } from '../../../console/src/components/people/locale';
import type { Tour } from '../support/catalogue';
import {
  clickFirst,
  close,
  dialog,
  fromMenu,
  inTurn,
  openFirstRow,
  press,
} from '../support/steps';

async function openPerson({ page, agency }, query) {
  const { items } = await agency.call(api.browsePeople, { query });
  await page.goto(`people/${items[0].id}`);
  await page.getByRole('tablist').waitFor();
}

const follow =
  name =>
  ({ page }) =>
    page.getByRole('link', { name }).click();

export default {
  sample: true,
  scenes: {
    list: ({ page }) => page.goto('people'),
    async add(stage) {
      await follow(listTexts.in(stage.language)('add'))(stage);
      await dialog(stage);
    },
    expiries: ({ page }) => page.goto('people/qualifications'),
    async search({ page }) {
      await page.keyboard.press('Control+k');
      await page.getByRole('dialog').getByRole('combobox').fill('mar');
      await page.getByRole('option', { name: 'Marlowe' }).first().waitFor();
    },
    record: stage => openPerson(stage, { search: 'maya okafor' }),
    document: inTurn(follow('Personal licence'), dialog),
    'time-off': inTurn(close, clickFirst('a[href*="/time-off/"]'), dialog),
    edit: inTurn(close, clickFirst('a[href*="/edit"]'), dialog),
    check: inTurn(close, press(useT, 'check.action'), dialog),
    reinvite: fromMenu(useT, 'actions.reinvite'),
    deactivate: fromMenu(useT, 'actions.deactivate'),
    erase: fromMenu(useT, 'actions.erase'),
    'past-shifts': inTurn(close, press(useT, 'tabs.shifts', 'tab')),
    timesheets: press(useT, 'tabs.timesheets', 'tab'),
    timesheet: openFirstRow,
    pay: inTurn(close, press(useT, 'tabs.pay', 'tab')),
    history: press(useT, 'tabs.history', 'tab'),
    'deletion-requested': stage =>
      openPerson(stage, { deletionRequested: true }),
    'dismiss-deletion': press(sharedTexts, 'dismiss.action'),
    async 'remove-check'({ page, agency, language }) {
      const { items } = await agency.call(api.listQualificationChecks);
      await page.goto(`people/${items[0].talentId}`);
      const name = useT.in(language)('qualifications.removeCheck', {
        name: '',
      });
      await page.getByRole('button', { name }).first().click();
    },
  },
} satisfies Tour;

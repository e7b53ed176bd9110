import { agencyEndpoints as api } from '@callmark/contract';
import { useT as listTexts } from '../../../console/src/features/people/list/locale';
import { useT } from '../../../console/src/features/people/record/locale';
import type { Tour } from '../support/catalogue';

async function openPerson({ page, agency }, query) {
  const { items } = await agency.call(api.browsePeople, { query });
  await page.goto(`people/${items[0].id}`);
  await page.getByRole('tablist').waitFor();
}

const press =
  (role, key) =>
  ({ page, language }) =>
    page.getByRole(role, { name: useT.in(language)(key) }).click();

const inTurn =
  (...steps) =>
  async stage => {
    for (const step of steps) {
      await step(stage);
    }
  };

async function close({ page }) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
const dialog = ({ page }) => page.getByRole('dialog').waitFor();
const follow =
  name =>
  ({ page }) =>
    page.getByRole('link', { name }).click();
const clickFirst =
  selector =>
  ({ page }) =>
    page.locator(selector).first().click();
const fromMenu = key =>
  inTurn(close, press('button', 'common.more'), press('menuitem', key), dialog);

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
    check: inTurn(close, press('button', 'check.action'), dialog),
    deactivate: fromMenu('actions.deactivate'),
    erase: fromMenu('actions.erase'),
    'past-shifts': inTurn(close, press('tab', 'tabs.shifts')),
    timesheets: press('tab', 'tabs.timesheets'),
    timesheet: inTurn(clickFirst('tbody tr[data-index]'), dialog),
    pay: inTurn(close, press('tab', 'tabs.pay')),
    history: press('tab', 'tabs.history'),
    'deletion-requested': stage =>
      openPerson(stage, { deletionRequested: true }),
  },
} satisfies Tour;

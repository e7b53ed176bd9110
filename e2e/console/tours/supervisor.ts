import { agencyEndpoints as api } from '@callmark/contract';
import { useT } from '../../../console/src/features/live/locale';
import type { Tour } from '../support/catalogue';
import {
  clickFirst,
  close,
  dialog,
  inTurn,
  press,
  visit,
} from '../support/steps';

let shift;

export default {
  role: 'supervisor',
  sample: true,
  onPhone: true,
  scenes: {
    'no-events': visit('.'),
    async live({ page, agency, staff }) {
      const { shifts, crew } = await agency.call(api.getDayRoster, {
        query: { presence: 'late' },
      });
      shift = shifts.find(({ id }) => id === crew[0].shiftId);
      await agency.call(api.editStaff, {
        params: staff,
        body: { eventIds: [shift.eventId] },
      });
      await page.reload();
    },
    shifts: press(useT, 'shifts'),
    'one-shift': clickFirst('[role=dialog] button:has(strong)'),
    'which-crew': inTurn(visit('live'), press(useT, 'message')),
    message: clickFirst('[role=dialog] button:has(strong)'),
    'no-show': inTurn(visit('live?presence=late'), ({ page, language }) =>
      page
        .getByLabel(`${useT.in(language)('noShow')}:`)
        .first()
        .click(),
    ),
    'set-times': inTurn(close, clickFirst('tbody strong'), dialog),
    arrived: visit('live?presence=in'),
    photo: inTurn(clickFirst('tbody button:has(img)'), dialog),
    arrival: inTurn(close, clickFirst('tbody tr:has(img) strong'), dialog),
    week: visit('schedule'),
    list: visit('schedule?view=list'),
    event: ({ page }) => page.goto(`events/${shift.eventId}`),
    crew: ({ page }) => page.getByRole('tab').nth(1).click(),
    messages: ({ page }) => page.getByRole('tab').last().click(),
    shift: ({ page }) => page.goto(`shifts/${shift.id}`),
    sheet: ({ page }) => page.goto(`shifts/${shift.id}/sheet`),
    account: visit('settings'),
    'not-allowed': visit('payroll'),
    async search({ page }) {
      await page.keyboard.press('Control+k');
      await page.getByRole('dialog').getByRole('combobox').fill('ma');
    },
  },
} satisfies Tour;

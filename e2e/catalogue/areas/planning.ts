import { expect } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { LEAD } from '../../../dev/sample/people';
import {
  back,
  choosePdf,
  close,
  fill,
  open,
  pickDate,
  press,
  relaunch,
  see,
  seeAlert,
  set,
  type Step,
  type Tour,
} from '../steps';

/** Taps the last day that has this mark, in this month or else in a later one. */
const tapDay =
  (mark: ParseKeys): Step =>
  async ({ page, t }) => {
    const days = page.getByRole('radio', { name: t(mark, { count: 1 }) });
    const firstDay = page.getByRole('radio').first();
    await expect(page.getByRole('radiogroup')).toBeVisible();
    for (let turns = 0; turns < 3 && (await days.count()) === 0; turns++) {
      const before = await firstDay.getAttribute('aria-label');
      await page.getByRole('button', { name: t('calendar.next') }).click();
      await expect(firstDay).not.toHaveAttribute('aria-label', before!);
    }
    await days.last().click();
  };

const addForm: Step = async ({ sample, ids }) => {
  const form = await sample.agency.createForm({
    body: {
      name: 'Bar count',
      fields: [{ key: 'kegs', label: 'Kegs left', type: 'number' }],
    },
  });
  await sample.agency.editShift({
    params: { id: sample.ids.laterShift },
    body: { formIds: [form.id] },
  });
  ids.countForm = form.id;
};

const countKegs: Step = ({ page }) =>
  page.getByRole('textbox', { name: 'Kegs left' }).fill('14');

const dropFormAndMoveVenue: Step = async ({ sample }) => {
  for (const body of [
    { formIds: [] },
    { venueName: 'Alexandra Palace, Palm Court' },
  ]) {
    await sample.agency.editShift({
      params: { id: sample.ids.laterShift },
      body,
    });
  }
};

export const calendar: Tour = {
  person: LEAD,
  scenes: {
    today: [open('Calendar'), see('calendar.own')],
    applied: [tapDay('calendar.spoken.applied')],
    'time-off': [tapDay('calendar.spoken.requested')],
    'free-day': [press('calendar.next'), press('calendar.next')],
    'ask-off': [press('calendar.askOff')],
    'time-off-over-booking': pickDate('availability.timeOff.start', 3),
    'time-off-overlap': [
      ...pickDate('availability.timeOff.end', 12),
      see('availability.timeOff.overlaps'),
    ],
    'time-off-past': [
      ...pickDate('availability.timeOff.start', -9),
      ...pickDate('availability.timeOff.end', -8),
      press('availability.timeOff.send'),
    ],
    'hours-no-day': [
      close,
      back,
      press('common.discard.confirm'),
      open('Availability'),
      press('availability.add'),
      press('common.save'),
    ],
    'hours-overlap': [close, press('availability.addOn'), press('common.save')],
    'hours-overnight': [
      close,
      press('availability.editSlot'),
      press('availability.until'),
      ({ phone }) => phone.pickTime('02:00'),
      see('availability.split'),
    ],
  },
};

export const unfinished: Tour = {
  person: LEAD,
  scenes: {
    'finish-later': [
      open('ExpenseForm'),
      fill('expenses.fields.amount', '8.40'),
      press('common.file.camera'),
      back,
    ],
    'draft-prompt': [
      press('common.draft.keep'),
      relaunch,
      see('common.draft.expense'),
    ],
    'draft-resumed': [
      press('common.draft.expense'),
      see('common.draft.resumed'),
    ],
    'file-refused': [
      back,
      press('common.discard.confirm'),
      open('DocumentForm'),
      choosePdf(''),
      seeAlert,
    ],
    pdf: [choosePdf('%PDF-1.4\n%%EOF\n'), see('common.file.open')],
    'document-offline': [
      back,
      press('common.discard.confirm'),
      addForm,
      open('Form', { shiftId: 'laterShift', formId: 'countForm' }),
      countKegs,
      set({ signal: 'offline' }),
      press('forms.submit'),
      see('forms.completed'),
      relaunch,
      open('Document', { id: 'pendingDocument' }),
    ],
    'missed-news': [
      dropFormAndMoveVenue,
      open('Outbox'),
      set({ signal: 'online' }),
      see('outbox.refused'),
      see('inbox.others'),
    ],
    'form-refused': [relaunch, open('Outbox'), press('outbox.kinds.form')],
  },
};

import { expect } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { LEAD } from '../../../dev/sample/people';
import {
  back,
  fill,
  open,
  press,
  relaunch,
  see,
  set,
  type Step,
  type Tour,
} from '../steps';

/** Taps the last day that has this mark, in this month or else in a later one. */
const tapDay =
  (mark: ParseKeys): Step =>
  async ({ page, t }) => {
    const days = page.getByRole('radio', { name: t(mark, { count: 1 }) });
    await expect(page.getByRole('radiogroup')).toBeVisible();
    for (let turns = 0; turns < 3 && (await days.count()) === 0; turns++) {
      await page.getByRole('button', { name: t('calendar.next') }).click();
    }
    await days.last().click();
  };

const choosePdf: Step = async hand => {
  const chooser = hand.page.waitForEvent('filechooser');
  await press('common.file.pdf')(hand);
  await (
    await chooser
  ).setFiles({
    name: 'SIA licence.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  });
};

const addForm: Step = async ({ sample }) => {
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
  Object.assign(sample.ids, { countForm: form.id });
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
    pdf: [
      back,
      press('common.discard.confirm'),
      open('DocumentForm'),
      choosePdf,
      see('common.file.open'),
    ],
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

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { type TestAgency } from '../../../server/test/actors';
import { it } from '../../../test/app-fixtures';
import { type RunningApp } from '../../../test/running-app';
import {
  selectDraftAnswers,
  selectDrafts,
  selectOutbox,
  selectOutboxStatus,
} from '../../redux/selectors/outbox';
import { selectShownResponsesByForm } from '../../redux/selectors/pending';
import { selectFormResponses } from '../../redux/selectors/records';
import { formKey } from '../../redux/types/outbox';

async function formOn(app: RunningApp, agency: TestAgency, shiftId: string) {
  const form = await agency.call(agencyEndpoints.createForm, {
    body: {
      name: 'Stand report',
      fields: [
        { key: 'sold', label: 'Sold', type: 'number', required: true },
        { key: 'tidy', label: 'Tidy', type: 'boolean' },
        { key: 'stand', label: 'Stand', type: 'photo' },
      ],
    },
  });
  await agency.call(agencyEndpoints.editShift, {
    params: { id: shiftId },
    body: { formIds: [form.id] },
  });
  await app.sync.refresh();
  return { formId: form.id, shiftId };
}

it('keeps a draft and its photo through a restart, and sweeps abandoned files', async ({
  app,
  agency,
  shift,
}) => {
  const form = await formOn(app, agency, shift.id);
  await app.drafts.save({ ...form, answers: { stand: await app.photo() } });
  const answers = { sold: '1,', tidy: false, stand: await app.photo() };
  await app.drafts.save({ ...form, answers });
  await app.relaunch();

  expect(app.select(selectDraftAnswers, form)).toEqual(answers);
  expect([...app.phone.keptFiles.keys()]).toEqual([answers.stand.name]);
});

it('says so when a draft could not be written, and still holds it', async ({
  app,
  agency,
  shift,
}) => {
  const form = await formOn(app, agency, shift.id);
  app.breakStorage('setItem', 'draft');
  await expect(
    app.drafts.save({ ...form, answers: { sold: '3' } }),
  ).rejects.toThrow('Disk full');
  expect(app.select(selectDraftAnswers, form)).toEqual({ sold: '3' });
});

it("hands a draft's photos to the outbox on submitting", async ({
  app,
  agency,
  shift,
}) => {
  const form = await formOn(app, agency, shift.id);
  const answers = { sold: '0', tidy: false, stand: await app.photo() };
  await app.setOnline(false);
  await app.drafts.save({ ...form, answers });
  await app.outbox.submitForm({ ...form, answers });
  await app.relaunch();
  expect(app.select(selectDrafts)).toEqual({});
  expect(app.select(selectShownResponsesByForm)[formKey(form)]).toMatchObject({
    formName: 'Stand report',
    answers,
  });

  await app.setOnline(true);
  expect(app.select(selectFormResponses)).toMatchObject([
    { answers: { sold: 0, tidy: false, stand: expect.any(String) } },
  ]);
  expect(app.phone.keptFiles.size).toBe(0);
});

it('replaces a refused submission when the form is submitted again', async ({
  app,
  agency,
  shift,
}) => {
  const form = await formOn(app, agency, shift.id);
  const stand = await app.photo();
  const id = await app.outbox.submitForm({ ...form, answers: { stand } });
  await app.idle();
  expect(app.select(selectOutboxStatus, id)).toBe('refused');

  await app.outbox.submitForm({ ...form, answers: { stand, sold: 4 } });
  await app.idle();
  expect(app.select(selectOutbox)).toEqual([]);
  expect(app.select(selectFormResponses)).toMatchObject([
    { answers: { sold: 4 } },
  ]);
});

it('drops the draft of a form that was submitted from another phone', async ({
  app,
  agency,
  shift,
  talent,
}) => {
  const form = await formOn(app, agency, shift.id);
  await app.drafts.save({ ...form, answers: { stand: await app.photo() } });
  await talent.call(endpoints.submitForm, {
    body: { ...form, answers: { sold: 1 } },
  });
  await app.relaunch();
  expect(app.select(selectDrafts)).toEqual({});
  expect(app.phone.keptFiles.size).toBe(0);
});

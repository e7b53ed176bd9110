import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import type { TestTalent } from '../../../server/test/actors';
import {
  addExpense,
  EXPENSE,
  it,
  losingReply,
} from '../../../test/app-fixtures';
import type { RunningApp } from '../../../test/running-app';
import { selectOutbox, selectOutboxEntry } from '../../redux/selectors/outbox';
import { selectShownExpensesById } from '../../redux/selectors/pending';

const correct = (
  app: RunningApp,
  id: string,
  receipt = app.select(selectOutboxEntry, id).receipt,
) => app.outbox.addExpense({ ...EXPENSE, amount: '21.50', receipt }, id);

async function addExpenseUnanswered(app: RunningApp) {
  const mend = app.intercept('POST /expenses', losingReply);
  const id = await addExpense(app);
  await app.setOnline(false);
  mend();
  return id;
}

async function expectCorrected(
  app: RunningApp,
  talent: TestTalent,
  id: string,
) {
  const { items } = await talent.call(endpoints.listExpenses);
  expect(items).toMatchObject([{ id, amount: '21.50' }]);
  expect(app.select(selectShownExpensesById)).toEqual({ [id]: items[0] });
  expect(app.select(selectOutbox)).toEqual([]);
  expect(app.phone.keptFiles.size).toBe(0);
  return items[0];
}

it('sends only the corrected claim when the first never left', async ({
  app,
  talent,
}) => {
  await app.setOnline(false);
  const id = await addExpense(app);
  await correct(app, id);
  await app.relaunch();
  await app.setOnline(true);
  await expectCorrected(app, talent, id);
  expect(app.count(`PATCH /expenses/${id}`)).toBe(0);
});

it('corrects a claim whose reply was lost, though a sync brings it first', async ({
  app,
  talent,
}) => {
  const id = await addExpenseUnanswered(app);
  const [first] = (await talent.call(endpoints.listExpenses)).items;
  await correct(app, id, await app.photo());
  const release = app.holdReply('POST /media');
  await app.setOnline(true);
  expect(app.select(selectShownExpensesById)[id].amount).toBe('21.50');

  await release();
  const { receiptKey } = await expectCorrected(app, talent, id);
  expect(receiptKey).not.toBe(first.receiptKey);
});

it.for([
  ['its upload', 'POST /media', EXPENSE.date],
  ['its acceptance', 'POST /expenses', EXPENSE.date],
  ['its refusal', 'POST /expenses', '2199-01-01'],
])(
  'corrects a claim while %s is on the way',
  async ([, request, date], { app, talent }) => {
    const release = app.holdReply(request);
    const id = await addExpense(app, { date });
    await correct(app, id);
    await release();
    await expectCorrected(app, talent, id);
  },
);

it('makes no second claim when the first has just arrived', async ({
  app,
  talent,
}) => {
  const id = await addExpense(app);
  await correct(app, id, await app.photo());
  await app.idle();
  await expectCorrected(app, talent, id);
});

it('says so when a review got there before the correction', async ({
  app,
  agency,
}) => {
  const id = await addExpenseUnanswered(app);
  await correct(app, id);
  await agency.call(agencyEndpoints.reviewExpense, {
    params: { id },
    body: { status: 'approved' },
  });
  await app.setOnline(true);
  expect(app.select(selectShownExpensesById)[id]).toMatchObject({
    status: 'approved',
    amount: '12.50',
  });
  expect(app.select(selectOutbox)).toMatchObject([
    { amount: '21.50', refusal: { code: 'wrong_state' } },
  ]);
});

it('does not undo a later edit with a correction that stayed on disk', async ({
  app,
  talent,
}) => {
  await app.setOnline(false);
  const id = await addExpense(app);
  await correct(app, id);
  const mend = app.breakStorage('setItem', 'cache');
  await app.setOnline(true);
  await app.expenses.edit(id, { amount: '30' });
  await app.relaunch(mend);
  expect((await talent.call(endpoints.listExpenses)).items).toMatchObject([
    { amount: '30.00' },
  ]);
});

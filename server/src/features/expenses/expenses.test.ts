import { randomUUID } from 'node:crypto';
import { agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { byId, codesOf, reviewOf } from '../../../test/paperwork';

const edit = (talent, expense, body) =>
  talent.call(endpoints.editExpense, { ...byId(expense), body });
const remove = (talent, expense) =>
  talent.call(endpoints.deleteExpense, byId(expense));
const expensesOf = async talent =>
  (await talent.call(endpoints.listExpenses)).items;

it('saves a claim as submitted, in the agency’s currency unless it names one', async ({
  agency,
  talent,
}) => {
  const { id: shiftId } = await agency.addShift();
  const expense = await talent.addExpense({
    amount: ' £12,5 ',
    date: '2021-03-01',
    shiftId,
  });

  expect(expense).toMatchObject({
    amount: '12.50',
    currency: 'GBP',
    date: '2021-03-01',
    status: 'submitted',
  });
  expect(
    await talent.addExpense({ amount: '10,000.00', currency: ' eur' }),
  ).toMatchObject({ amount: '10000.00', currency: 'EUR' });
  expect(
    await agency.call(agencyEndpoints.listExpenses, { query: { shiftId } }),
  ).toMatchObject({ items: [expense] });
});

it.for([
  ['amount', '0', 'above 0'],
  ['amount', '-5', 'above 0'],
  ['amount', '10000.01', 'at most 10,000'],
  ['amount', '12.505', 'two decimal places'],
  ['amount', '1,250', 'thousands or decimals'],
  ['amount', 12.5, 'as a string'],
  ['date', '2199-01-01', 'future'],
  ['date', '2021-02-30', 'YYYY-MM-DD'],
  ['currency', 'GPB', 'currency code'],
  ['category', 'fun', 'options'],
  ['receiptKey', '', 'receipt'],
])(
  'refuses the %s %j, and says why',
  async ([field, value, cause], { talent }) => {
    await expect(talent.addExpense({ [field]: value })).rejects.toMatchObject({
      code: 'invalid',
      fields: { [field]: expect.stringContaining(cause) },
    });
  },
);

it('takes today’s date from an agency whose day is ahead of the server’s', async ({
  server,
}) => {
  const timezone = 'Pacific/Kiritimati';
  const talent = await (await server.addAgency({ timezone })).addTalent();
  const date = dayOf(Date.now(), timezone);

  expect(await talent.addExpense({ date })).toMatchObject({ date });
});

it('holds new and edited claims to the same rules', async ({
  server,
  agency,
  talent,
}) => {
  const expense = await talent.addExpense();
  const theirFile = await (await agency.addTalent()).upload();
  const theirShift = await (await server.addAgency()).addShift();

  for (const [fields, code] of [
    [{ receiptKey: theirFile.key }, 'unknown_media'],
    [{ shiftId: theirShift.id }, 'not_found'],
    [{ date: '2199-01-01' }, 'invalid'],
  ]) {
    expect(
      await codesOf([talent.addExpense(fields), edit(talent, expense, fields)]),
    ).toEqual([code, code]);
  }
  expect(await expensesOf(talent)).toEqual([expense]);
});

it('edits only the fields that are given and are the owner’s to set', async ({
  talent,
}) => {
  const expense = await talent.addExpense({
    note: 'Night bus',
    currency: 'EUR',
  });

  expect(
    await edit(talent, expense, { amount: '3', status: 'approved' }),
  ).toEqual({
    ...expense,
    amount: '3.00',
    updatedAt: expect.any(String),
  });
  expect(await edit(talent, expense, {})).toMatchObject({ amount: '3.00' });
});

it.for(['approved', 'rejected'])(
  'refuses to edit or delete a claim once it is %s',
  async (verdict, { agency, talent }) => {
    const expense = await reviewOf('Expense')(
      agency,
      await talent.addExpense(),
      verdict,
    );

    expect(
      await codesOf([
        edit(talent, expense, { amount: '99' }),
        remove(talent, expense),
      ]),
    ).toEqual(['wrong_state', 'wrong_state']);
  },
);

it('makes one claim of an id that arrives many times at once', async ({
  talent,
}) => {
  const id = randomUUID();
  const answers = await Promise.all(
    ['1', '2', '3', '4'].map(amount => talent.addExpense({ id, amount })),
  );

  const stored = await expensesOf(talent);
  expect(stored).toHaveLength(1);
  expect(answers).toEqual(Array(4).fill(stored[0]));
});

it('does not bring back a deleted claim, even when the repeat races the deletion', async ({
  talent,
}) => {
  for (let round = 0; round < 10; round++) {
    const expense = await talent.addExpense();
    await Promise.all([
      remove(talent, expense),
      codesOf([talent.addExpense(expense), talent.addExpense(expense)]),
    ]);
    await expect(talent.addExpense(expense)).rejects.toMatchObject({
      code: 'not_found',
      reason: expect.stringContaining('deleted'),
    });
  }
  expect(await expensesOf(talent)).toEqual([]);
});

it('treats a colleague’s claim as none', async ({ agency, talent }) => {
  const expense = await talent.addExpense();
  const colleague = await agency.addTalent();

  expect(
    await codesOf([
      colleague.addExpense({ id: expense.id }),
      edit(colleague, expense, { amount: '1' }),
      remove(colleague, expense),
    ]),
  ).toEqual(Array(3).fill('not_found'));
  expect(await expensesOf(colleague)).toEqual([]);
});

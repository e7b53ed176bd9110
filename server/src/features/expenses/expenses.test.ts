import { randomUUID } from 'node:crypto';
import { agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { receipt } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import { byId, codesOf, reviewOf } from '../../../test/paperwork';
import { payRules } from '../pay-rules/tables';
import { expenses } from './tables';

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
    editedAt: expect.any(String),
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

it('refuses the same picture, date and amount, however it arrives, until the first is rejected', async ({
  agency,
  talent,
}) => {
  const picture = await receipt();
  const claim = async (fields = {}, person = talent) =>
    person.addExpense({
      receiptKey: (await person.upload(picture)).key,
      ...fields,
    });

  expect(await codesOf([claim(), claim(), claim()])).toEqual([
    'duplicate',
    'duplicate',
    'ok',
  ]);
  const [first] = await expensesOf(talent);
  expect(await claim({ id: first.id })).toEqual(first);
  const parking = await claim({ amount: '3.00' });
  await expect(
    edit(talent, parking, { amount: '12.50' }),
  ).rejects.toMatchObject({ code: 'duplicate' });
  await claim({}, await agency.addTalent());

  await reviewOf('Expense')(agency, first, 'rejected');
  expect(await claim()).toMatchObject({ similarToId: null });
  await expect(reviewOf('Expense')(agency, first)).rejects.toMatchObject({
    code: 'duplicate',
  });
});

it('marks an expense that only looks like another, for as long as it does', async ({
  talent,
}) => {
  const out = await talent.addExpense();
  const back = await talent.addExpense();
  const third = await talent.addExpense();
  const marks = async () =>
    (await expensesOf(talent)).map(each => each.similarToId).reverse();
  expect(await marks()).toEqual([null, out.id, out.id]);

  await remove(talent, out);
  expect(await marks()).toEqual([null, back.id]);
  await edit(talent, back, { amount: '3.00' });
  expect(await marks()).toEqual([null, null]);
  await edit(talent, back, { amount: '12.50' });
  expect(await marks()).toEqual([third.id, null]);
});

it('lets twins that were stored unchecked be edited and approved', async ({
  server,
  agency,
  talent,
}) => {
  const first = await talent.addExpense();
  const twin = { ...first, id: randomUUID(), agencyId: agency.id };
  await server.context.db.insert(expenses).values(twin);

  const { updatedAt } = await edit(talent, twin, {
    ...twin,
    note: 'The way back',
  });

  expect(
    await agency.call(agencyEndpoints.reviewExpenses, {
      body: {
        status: 'approved',
        ids: [first.id, twin.id],
        seen: { [twin.id]: updatedAt },
      },
    }),
  ).toMatchObject({
    items: Array(2).fill({ status: 'approved' }),
    skipped: [],
  });
});

it('prices a distance at the rate of its date', async ({
  server,
  agency,
  talent,
}) => {
  await server.context.db.insert(payRules).values(
    Object.entries({ '2021-01-01': '0.45', '2021-07-01': '0.555' }).map(
      ([effectiveFrom, rate]) => ({
        agencyId: agency.id,
        effectiveFrom,
        paidFrom: 'check_in',
        premiums: [],
        mileage: { rate, unit: 'mi' },
      }),
    ),
  );
  const drive = { amount: undefined, distance: '37,5', date: '2021-06-30' };

  const expense = await talent.addExpense(drive);
  expect(expense).toMatchObject({ distance: '37.50', amount: '16.88' });
  expect(
    await talent.addExpense({ ...drive, distance: 10, amount: '99' }),
  ).toMatchObject({ amount: '4.50' });
  expect(await edit(talent, expense, { date: '2021-07-01' })).toMatchObject({
    amount: '20.81',
  });
  expect(await edit(talent, expense, { amount: '15' })).toMatchObject({
    distance: null,
    amount: '15.00',
  });

  for (const [fields, field, sentence] of [
    [{ date: '2020-12-31' }, 'distance', 'no mileage rate'],
    [{ category: 'meals' }, 'distance', 'travel'],
    [{ currency: 'EUR' }, 'currency', 'currency'],
    [{ distance: 0 }, 'distance', 'above 0'],
    [{ distance: 30_000 }, 'distance', '10,000'],
    [{ distance: null }, 'amount', 'required'],
  ]) {
    await expect(
      talent.addExpense({ ...drive, ...fields }),
    ).rejects.toMatchObject({
      fields: { [field]: expect.stringContaining(sentence) },
    });
  }
});

it('takes one copy of a rejected expense, and none of any other', async ({
  agency,
  talent,
}) => {
  const original = await talent.addExpense();
  const copy = (amount, id?) =>
    talent.addExpense({ id, amount, replacesId: original.id });
  await expect(copy('1')).rejects.toMatchObject({ code: 'wrong_state' });

  await reviewOf('Expense')(agency, original, 'rejected', 'Too much.');
  const id = randomUUID();
  expect(await copy('2', id)).toMatchObject({ replacesId: original.id });
  expect(await copy('2', id)).toMatchObject({ id });
  await expect(copy('3')).rejects.toMatchObject({ code: 'wrong_state' });
  await expect(reviewOf('Expense')(agency, original)).rejects.toMatchObject({
    code: 'duplicate',
  });

  const other = await agency.addTalent();
  await expect(
    other.addExpense({ replacesId: original.id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

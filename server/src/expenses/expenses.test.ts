import { randomUUID } from 'node:crypto';
import { agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../test/fixtures';
import { byId, codesOf, reviewOf } from '../../test/paperwork';

const edit = (talent, claim, body) =>
  talent.call(endpoints.editExpense, { ...byId(claim), body });
const remove = (talent, claim) =>
  talent.call(endpoints.deleteExpense, byId(claim));
const claimsOf = async talent =>
  (await talent.call(endpoints.listExpenses)).items;

it('saves a claim as submitted, in the agency’s currency unless it names one', async ({
  agency,
  talent,
}) => {
  const { id: shiftId } = await agency.addShift();
  const claim = await talent.claim({
    amount: ' £12,5 ',
    date: '2021-03-01',
    shiftId,
  });

  expect(claim).toMatchObject({
    amount: '12.50',
    currency: 'GBP',
    date: '2021-03-01',
    status: 'submitted',
  });
  expect(
    await talent.claim({ amount: '10,000.00', currency: ' eur' }),
  ).toMatchObject({ amount: '10000.00', currency: 'EUR' });
  expect(
    await agency.call(agencyEndpoints.listExpenses, { query: { shiftId } }),
  ).toMatchObject({ items: [claim] });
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
    await expect(talent.claim({ [field]: value })).rejects.toMatchObject({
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

  expect(await talent.claim({ date })).toMatchObject({ date });
});

it('holds new and edited claims to the same rules', async ({
  server,
  agency,
  talent,
}) => {
  const claim = await talent.claim();
  const theirFile = await (await agency.addTalent()).upload();
  const theirShift = await (await server.addAgency()).addShift();

  for (const [fields, code] of [
    [{ receiptKey: theirFile.key }, 'unknown_media'],
    [{ shiftId: theirShift.id }, 'not_found'],
    [{ date: '2199-01-01' }, 'invalid'],
  ]) {
    expect(
      await codesOf([talent.claim(fields), edit(talent, claim, fields)]),
    ).toEqual([code, code]);
  }
  expect(await claimsOf(talent)).toEqual([claim]);
});

it('edits only the fields that are given and are the owner’s to set', async ({
  talent,
}) => {
  const claim = await talent.claim({ note: 'Night bus', currency: 'EUR' });

  expect(
    await edit(talent, claim, { amount: '3', status: 'approved' }),
  ).toEqual({
    ...claim,
    amount: '3.00',
    updatedAt: expect.any(String),
  });
  expect(await edit(talent, claim, {})).toMatchObject({ amount: '3.00' });
});

it.for(['approved', 'rejected'])(
  'refuses to edit or delete a claim once it is %s',
  async (verdict, { agency, talent }) => {
    const claim = await reviewOf('Expense')(
      agency,
      await talent.claim(),
      verdict,
    );

    expect(
      await codesOf([
        edit(talent, claim, { amount: '99' }),
        remove(talent, claim),
      ]),
    ).toEqual(['wrong_state', 'wrong_state']);
  },
);

it('makes one claim of an id that arrives many times at once', async ({
  talent,
}) => {
  const id = randomUUID();
  const answers = await Promise.all(
    ['1', '2', '3', '4'].map(amount => talent.claim({ id, amount })),
  );

  const stored = await claimsOf(talent);
  expect(stored).toHaveLength(1);
  expect(answers).toEqual(Array(4).fill(stored[0]));
});

it('does not bring back a deleted claim, even when the repeat races the deletion', async ({
  talent,
}) => {
  for (let round = 0; round < 10; round++) {
    const claim = await talent.claim();
    await Promise.all([
      remove(talent, claim),
      codesOf([talent.claim(claim), talent.claim(claim)]),
    ]);
    await expect(talent.claim(claim)).rejects.toMatchObject({
      code: 'not_found',
      reason: expect.stringContaining('deleted'),
    });
  }
  expect(await claimsOf(talent)).toEqual([]);
});

it('treats a colleague’s claim as none', async ({ agency, talent }) => {
  const claim = await talent.claim();
  const colleague = await agency.addTalent();

  expect(
    await codesOf([
      colleague.claim({ id: claim.id }),
      edit(colleague, claim, { amount: '1' }),
      remove(colleague, claim),
    ]),
  ).toEqual(Array(3).fill('not_found'));
  expect(await claimsOf(colleague)).toEqual([]);
});

import { agencyEndpoints, endpoints } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  approvedExpense,
  byId,
  codesOf,
  queryHours,
  reviewOf,
  runPay,
  shiftOn,
  toldAbout,
} from '../../../test/paperwork';

describe.for([
  {
    kind: 'Expense',
    send: talent => talent.addExpense(),
    action: 'expense.reviewed',
    news: {
      kind: 'expense_reviewed',
      body: 'Your expense of £12.50 was approved.',
    },
  },
  {
    kind: 'Document',
    send: async talent =>
      talent.call(endpoints.createDocument, {
        body: {
          type: 'id',
          label: 'Passport',
          fileKey: (await talent.upload()).key,
        },
      }),
    action: 'document.reviewed',
    news: { kind: 'document_reviewed', body: 'Passport was approved.' },
  },
  {
    kind: 'TimeOff',
    send: talent =>
      talent.call(endpoints.requestTimeOff, {
        body: { startDate: '2127-03-01', endDate: '2127-03-07' },
      }),
    action: 'time_off.reviewed',
    news: { kind: 'time_off_reviewed', body: '1 Mar – 7 Mar.' },
  },
  {
    kind: 'HoursQuery',
    send: async (talent, agency) =>
      queryHours(
        talent,
        (await agency.addBooking(talent, shiftOn('2021-06-14'))).shift,
      ),
    action: 'hours_query.reviewed',
    news: {
      kind: 'hours_reviewed',
      body: expect.stringContaining('7 h 20 min on Gallery opening'),
    },
  },
])('a review of $kind', ({ kind, send, action, news }) => {
  const review = reviewOf(kind);

  it('tells and audits each decision once, however often it is sent', async ({
    agency,
    talent,
  }) => {
    const record = await send(talent, agency);

    const [approved, repeat] = await Promise.all([
      review(agency, record),
      review(agency, record),
    ]);
    const rejected = await review(agency, record, 'rejected', 'Our mistake');

    expect(approved).toMatchObject({
      status: 'approved',
      reviewedAt: expect.any(String),
    });
    expect(repeat).toEqual(approved);
    expect(rejected).toMatchObject({
      status: 'rejected',
      reviewerNote: 'Our mistake',
    });
    expect(await toldAbout(talent, record)).toMatchObject([
      news,
      {
        title: expect.stringContaining('rejected'),
        body: expect.stringContaining('Our mistake'),
      },
    ]);
    const { items } = await agency.call(agencyEndpoints.listAudit);
    expect(items.filter(entry => entry.recordId === record.id)).toMatchObject([
      { action, changes: { status: { from: 'approved', to: 'rejected' } } },
      { action, changes: { status: { from: record.status, to: 'approved' } } },
    ]);
  });

  it('is refused once a colleague has decided otherwise, but can be retried', async ({
    agency,
    talent,
  }) => {
    const record = await send(talent, agency);
    const decide = status =>
      agency.call(agencyEndpoints[`review${kind}`], {
        ...byId(record),
        body: { status, seen: record.updatedAt },
      });

    const approved = await decide('approved');

    expect(await decide('approved')).toEqual(approved);
    await expect(decide('rejected')).rejects.toMatchObject({ code: 'changed' });
  });

  it('is for the person’s own agency alone', async ({
    server,
    agency,
    talent,
  }) => {
    const record = await send(talent, agency);

    expect(
      await codesOf([
        review(await server.addAgency(), record),
        review(talent, record),
      ]),
    ).toEqual(['not_found', 'unauthenticated']);
  });
});

const reviewExpense = reviewOf('Expense');

it('keeps an expense approved for as long as it is on a payment', async ({
  agency,
  talent,
}) => {
  const expense = await approvedExpense(agency, talent);
  const [payment] = (await runPay(agency)).items;
  await expect(
    reviewExpense(agency, expense, 'rejected'),
  ).rejects.toMatchObject({
    code: 'wrong_state',
  });

  await agency.call(agencyEndpoints.deletePayment, byId(payment));

  expect(await reviewExpense(agency, expense, 'rejected')).toMatchObject({
    status: 'rejected',
  });
});

it('leaves a paid expense paid when its approval is repeated', async ({
  agency,
  talent,
}) => {
  const expense = await approvedExpense(agency, talent);
  await agency.call(
    agencyEndpoints.markPaid,
    byId((await runPay(agency)).items[0]),
  );

  expect(await reviewExpense(agency, expense)).toMatchObject({
    status: 'paid',
  });
});

it('either pays or rejects an expense when both are asked at once', async ({
  agency,
  talent,
}) => {
  for (let round = 0; round < 10; round++) {
    const expense = await approvedExpense(agency, talent);

    const [run, [rejection]] = await Promise.all([
      runPay(agency),
      codesOf([reviewExpense(agency, expense, 'rejected')]),
    ]);

    expect(rejection).toBe(run.items.length > 0 ? 'wrong_state' : 'ok');
  }
});

it('approves an edited expense only as the agency last read it, and audits the edit', async ({
  agency,
  talent,
}) => {
  const read = await talent.addExpense();
  const edit = () =>
    talent.call(endpoints.editExpense, {
      ...byId(read),
      body: { amount: '125.00', note: 'A taxi home' },
    });
  const approve = seen =>
    agency.call(agencyEndpoints.reviewExpense, {
      ...byId(read),
      body: { status: 'approved', seen },
    });
  const edited = await edit();
  expect(await edit()).toEqual(edited);

  expect(await codesOf([approve(undefined), approve(read.updatedAt)])).toEqual([
    'changed',
    'changed',
  ]);
  expect(await approve(edited.updatedAt)).toMatchObject({
    status: 'approved',
    amount: '125.00',
  });
  expect(await codesOf([approve(read.updatedAt)])).toEqual(['changed']);

  const { items } = await agency.call(agencyEndpoints.listAudit, {
    query: { recordId: read.id },
  });
  expect(items).toMatchObject([
    { action: 'expense.reviewed' },
    { action: 'expense.edited', actor: 'talent' },
  ]);
  expect(items[1].changes).toEqual({
    amount: { from: '12.50', to: '125.00' },
    noteChanged: { from: null, to: true },
  });
});

it('reviews many at once, and says why it left each of the others', async ({
  server,
  agency,
  talent,
}) => {
  const paid = await approvedExpense(agency, talent);
  await runPay(agency);
  const stranger = await (await server.addAgency()).addTalent();
  const [plain, colleagues, edited, foreign] = await Promise.all(
    [talent, await agency.addTalent(), talent, stranger].map((person, index) =>
      person.addExpense({ amount: `${index + 1}` }),
    ),
  );
  await talent.call(endpoints.editExpense, {
    ...byId(edited),
    body: { amount: '30' },
  });

  const answer = await agency.call(agencyEndpoints.reviewExpenses, {
    body: {
      status: 'rejected',
      reviewerNote: 'No receipt',
      ids: [colleagues, paid, edited, plain, foreign].map(({ id }) => id),
    },
  });

  expect(answer).toMatchObject({
    items: [colleagues, plain].map(({ id }) => ({ id, status: 'rejected' })),
    skipped: [
      { id: paid.id, code: 'wrong_state' },
      { id: edited.id, code: 'changed' },
      { id: foreign.id, code: 'not_found' },
    ],
  });
  expect(await toldAbout(talent, plain)).toMatchObject([
    { body: expect.stringContaining('No receipt') },
  ]);
});

import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  approvedExpense,
  byId,
  codesOf,
  payByHand,
  toldAbout,
} from '../../../test/paperwork';

it('makes a payment once, with the sum of its lines as its gross', async ({
  agency,
  talent,
}) => {
  const { id: shiftId } = await agency.addShift();
  const lines = [
    { shiftId, amount: '80.10' },
    { shiftId, amount: '0.20' },
    { amount: '-5.00' },
  ];
  const fields = { id: randomUUID(), gross: '999.00' };

  const [payment, repeat] = await Promise.all(
    [1, 2].map(() => payByHand(agency, talent, lines, fields)),
  );

  expect(payment).toMatchObject({
    gross: '75.30',
    currency: 'GBP',
    status: 'pending',
    lines,
  });
  expect(repeat).toEqual(payment);
  expect(await talent.call(endpoints.getPayment, byId(payment))).toEqual(
    payment,
  );
});

it('marks a payment and its claims paid, and says so once', async ({
  agency,
  talent,
}) => {
  const expense = await approvedExpense(agency, talent);
  await approvedExpense(agency, talent);
  const payment = await payByHand(agency, talent, [{ expenseId: expense.id }]);

  const [paid, repeat] = await Promise.all(
    [1, 2].map(() => agency.call(agencyEndpoints.markPaid, byId(payment))),
  );

  expect(paid).toMatchObject({
    status: 'paid',
    paidAt: expect.any(String),
    lines: payment.lines,
  });
  expect(repeat).toEqual(paid);
  expect((await talent.call(endpoints.listExpenses)).items).toMatchObject([
    { status: 'approved' },
    { id: expense.id, status: 'paid' },
  ]);
  expect(await toldAbout(talent, payment)).toMatchObject([
    { kind: 'payment_paid', body: '£12.50 before tax, for 1 Jun – 30 Jun.' },
  ]);
  await expect(
    agency.call(agencyEndpoints.deletePayment, byId(payment)),
  ).rejects.toMatchObject({ code: 'wrong_state' });
});

it('deletes a pending payment from the phone too, and leaves a trail', async ({
  agency,
  talent,
}) => {
  const payment = await payByHand(agency, talent, [{}]);
  const { asOf: updatedSince } = await talent.call(endpoints.listPayments);

  await agency.call(agencyEndpoints.deletePayment, byId(payment));

  await expect(
    payByHand(agency, talent, [{}], { id: payment.id }),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(
    await talent.call(endpoints.listPayments, { query: { updatedSince } }),
  ).toMatchObject({ items: [], removed: [payment.id] });
  const { items } = await agency.call(agencyEndpoints.listAudit);
  expect(items.filter(entry => entry.recordId === payment.id)).toMatchObject([
    { action: 'payment.deleted', changes: { gross: { from: '12.50' } } },
    { action: 'payment.created', changes: { gross: { to: '12.50' } } },
  ]);
});

it('names the line that cannot be paid, and makes nothing', async ({
  server,
  agency,
  talent,
}) => {
  const ofExpense = ({ id }) => ({ expenseId: id });
  const fine = ofExpense(await approvedExpense(agency, talent));
  const paidAlready = [
    ofExpense(await approvedExpense(agency, talent)),
    { shiftId: (await agency.addShift()).id },
  ];
  const earlier = await payByHand(agency, talent, paidAlready);

  for (const [line, code] of [
    [fine, 'wrong_state'],
    ...paidAlready.map(source => [source, 'wrong_state']),
    [ofExpense(await talent.addExpense()), 'wrong_state'],
    [
      ofExpense(await approvedExpense(agency, talent, { currency: 'EUR' })),
      'invalid',
    ],
    [
      ofExpense(await approvedExpense(agency, await agency.addTalent())),
      'invalid',
    ],
    [{ shiftId: (await (await server.addAgency()).addShift()).id }, 'invalid'],
  ]) {
    await expect(payByHand(agency, talent, [fine, line])).rejects.toMatchObject(
      {
        code,
        fields: { [`lines.1.${Object.keys(line)}`]: expect.any(String) },
      },
    );
  }
  expect((await agency.call(agencyEndpoints.listPayments)).items).toEqual([
    earlier,
  ]);
});

it('pays a claim in its own currency', async ({ agency, talent }) => {
  const inEuros = { currency: 'EUR' };
  const { id: expenseId } = await approvedExpense(agency, talent, inEuros);

  expect(
    await payByHand(agency, talent, [{ expenseId }], inEuros),
  ).toMatchObject(inEuros);
});

it('keeps a payment from colleagues and other agencies', async ({
  server,
  agency,
  talent,
}) => {
  const payment = await payByHand(agency, talent, [{}]);
  const colleague = await agency.addTalent();
  const rival = await server.addAgency();

  expect(
    await codesOf([
      colleague.call(endpoints.getPayment, byId(payment)),
      rival.call(agencyEndpoints.markPaid, byId(payment)),
      rival.call(agencyEndpoints.deletePayment, byId(payment)),
      payByHand(rival, talent, [{}]),
    ]),
  ).toEqual(Array(4).fill('not_found'));
});

import { agencyEndpoints } from '@callmark/contract';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  approvedExpense,
  byId,
  JULY,
  JUNE,
  payByHand,
  runPay,
  workShift,
} from '../../../test/paperwork';
import { addPayments } from '../payments/add-payments';

async function download(agency, query = {}) {
  const response = await agency.send(agencyEndpoints.exportPayments, { query });
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return { response, text, rows: parse(text, { bom: true, columns: true }) };
}

it('gives a row for each line, and each gross once', async ({ agency }) => {
  const talent = await agency.addTalent({
    firstName: 'Zoë',
    lastName: 'O’Neill, Jr',
  });
  await workShift(agency, talent);
  await approvedExpense(agency, talent);
  const [{ id: paymentId }] = (await runPay(agency)).items;

  const { rows } = await download(agency);

  const shared = {
    ...JUNE,
    paymentId,
    firstName: 'Zoë',
    lastName: 'O’Neill, Jr',
    currency: 'GBP',
    status: 'pending',
  };
  expect(rows).toMatchObject([
    {
      ...shared,
      kind: 'shift',
      hours: '7.33',
      amount: '89.50',
      gross: '102.00',
    },
    { ...shared, kind: 'expense', hours: '', amount: '12.50', gross: '' },
  ]);
});

it('is a UTF-8 download with a header, even when only other agencies have payments', async ({
  server,
  agency,
  talent,
}) => {
  await payByHand(agency, talent, [{}]);

  const { response, text } = await download(await server.addAgency());

  expect(text).toMatch(/^\uFEFFlastName,[\w,]+\r\n$/);
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(response.headers.get('content-disposition')).toContain('payments.csv');
});

it('keeps text that looks like a formula as text, and a negative amount as a number', async ({
  agency,
}) => {
  const talent = await agency.addTalent({ firstName: '=1+1' });
  const formulas = ['=SUM(A1)', '+44 20', '-2+3', '@cmd'];
  const lines = [...formulas, 'Said "hi", left'].map(description => ({
    description,
    amount: '-4.10',
  }));
  await payByHand(agency, talent, lines);

  const { rows } = await download(agency);

  expect(rows[0]).toMatchObject({
    firstName: "'=1+1",
    amount: '-4.10',
    gross: '-20.50',
  });
  expect(rows.map(row => row.description)).toEqual([
    ...formulas.map(text => `'${text}`),
    'Said "hi", left',
  ]);
});

it('suits a spreadsheet that writes decimal commas, when asked', async ({
  agency,
  talent,
}) => {
  await payByHand(agency, talent, [
    { description: 'Taxi; 2.5 km', amount: '-4.10' },
  ]);

  const response = await agency.send(agencyEndpoints.exportPayments, {
    query: { decimal: 'comma' },
  });

  expect(await response.text()).toContain(
    ';other;"Taxi; 2.5 km";;-4,10;-4,10;GBP;',
  );
});

it('takes the list’s filters', async ({ agency, talent }) => {
  const june = await payByHand(agency, talent, [{}]);
  const july = await payByHand(agency, talent, [{}], JULY);
  await agency.call(agencyEndpoints.markPaid, byId(june));

  expect((await download(agency, { status: 'paid' })).rows).toMatchObject([
    { paymentId: june.id, paidOn: expect.stringMatching(/^\d{4}-\d\d-\d\d$/) },
  ]);
  expect((await download(agency, { from: '2021-07-01' })).rows).toMatchObject([
    { paymentId: july.id },
  ]);
});

it('gives every payment of a large run once', async ({
  server,
  agency,
  talent,
}) => {
  const draft = {
    ...JUNE,
    talentId: talent.id,
    currency: 'GBP',
    lines: [{ description: 'Tips', amount: '1.00' }],
  };
  await addPayments(
    server.context.db,
    { kind: 'admin', agency },
    Array(1001).fill(draft),
  );

  const { rows } = await download(agency);

  expect(rows).toHaveLength(1001);
  expect(new Set(rows.map(row => row.paymentId)).size).toBe(1001);
});

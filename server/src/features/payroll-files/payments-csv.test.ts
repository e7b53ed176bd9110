import { agencyEndpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  approvedExpense,
  byId,
  JULY,
  JUNE,
  payByHand,
  runPay,
  setHours,
  workShift,
} from '../../../test/paperwork';
import {
  linesFor,
  paymentsFile as download,
  storePayment,
} from '../../../test/payroll';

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

it('gives every payment of a large run once, in order of name', async ({
  server,
  agency,
}) => {
  const names = ['Álvarez', 'de Souza', 'Okafor', 'Zhang'];
  for (const lastName of [...names].reverse()) {
    const talent = await agency.addTalent({ lastName });
    await Promise.all(
      Array.from({ length: 60 }, () =>
        storePayment(server, talent, [{ amount: '1.00' }]),
      ),
    );
  }

  const { rows } = await download(agency);

  expect(rows.map(row => row.lastName)).toEqual(
    names.flatMap(name => Array(60).fill(name)),
  );
  expect(new Set(rows.map(row => row.paymentId)).size).toBe(240);
});

it('keeps a line break in its cell', async ({ agency, talent }) => {
  await payByHand(agency, talent, [
    { description: 'Bonus\nfor June' },
    { description: 'Tips\rfor May' },
  ]);

  const { text } = await download(agency);

  expect(text).toContain(',"Bonus\nfor June",');
  expect(text).toContain(',"Tips\rfor May",');
});

it('adds what payroll needs after the columns that it always had', async ({
  server,
  agency,
}) => {
  const talent = await agency.addTalent({ payrollRef: 'E-0042' });
  const { id: eventId } = await agency.call(agencyEndpoints.createEvent, {
    body: { name: 'Summer fair', client: 'Acme' },
  });
  const shift = await agency.addShift({
    eventId,
    callTime: '2127-06-13T23:30:00.000Z',
    endTime: '2127-06-14T09:30:00.000Z',
  });
  await storePayment(
    server,
    talent,
    linesFor(shift, ['overtime', 'Overtime', '10.00', '6.725', '67.25']),
  );

  const [header, row] = (await download(agency)).text.split('\r\n');

  expect(header).toBe(
    '\uFEFFlastName,firstName,email,periodStart,periodEnd,payDate,status,paidOn,kind,description,hours,amount,gross,currency,paymentId,talentId,shiftId,expenseId,payrollRef,workDate,role,client,element,rate',
  );
  expect(row).toMatch(/,E-0042,2127-06-14,Waiter,Acme,overtime,6\.725$/);
});

it('gives a difference in hours for a correction that was stored as a new total', async ({
  server,
  agency,
  talent,
}) => {
  const { id: shiftId } = await agency.addShift({ payRate: '12.00' });
  const colleague = await agency.addTalent({ lastName: 'Zhang' });
  for (const [person, hours, amount, correction] of [
    [talent, '8.00', '96.00', false],
    [colleague, '3.00', '36.00', false],
    [talent, '7.50', '-6.00', true],
    [talent, '9.00', '18.00', true],
  ]) {
    await storePayment(server, person, [
      { shiftId, hours, amount, correction },
    ]);
  }

  expect((await download(agency)).rows).toMatchObject(
    ['8.00', '-0.50', '1.50', '3.00'].map(hours => ({
      hours,
      element: 'basic',
      rate: '12.00',
    })),
  );
});

it('has hours that add up to 7.50 once 8.00 is corrected to that', async ({
  agency,
  talent,
}) => {
  const { attendance } = await workShift(agency, talent, {
    payRate: '12.00',
    endTime: '2021-06-14T17:00:00.000Z',
  });
  await runPay(agency);
  await setHours(agency, attendance, '7.50');
  await runPay(agency, JULY);

  expect((await download(agency)).rows).toMatchObject([
    { kind: 'shift', hours: '8.00', rate: '12.00', amount: '96.00' },
    { kind: 'correction', hours: '-0.50', rate: '12.00', amount: '-6.00' },
  ]);
});

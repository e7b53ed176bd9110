import { addDays, agencyEndpoints as api } from '@callmark/contract';
import { expect } from 'vitest';
import { addEvent } from '../../../test/events';
import { it } from '../../../test/fixtures';
import { codesOf, JUNE, reviewOf, toldAbout } from '../../../test/paperwork';
import { payrollFile } from '../../../test/payroll';
import {
  adjust,
  decide,
  setRules,
  timesOf,
  work,
} from '../../../test/timesheets';

const preview = (agency, query = {}) =>
  agency.call(api.previewPay, { query: { ...JUNE, ...query } });
const run = (agency, body = {}) =>
  agency.call(api.runPay, { body: { ...JUNE, ...body } });
const periods = async (agency, query = {}) =>
  (await agency.call(api.browsePayPeriods, { query })).items;
const payByHand = (agency, talent, fields = {}) =>
  agency.call(api.createPayment, {
    body: {
      ...JUNE,
      talentId: talent.id,
      lines: [{ description: 'Advance', amount: '5.00' }],
      ...fields,
    },
  });
const claim = async (agency, talent, fields = {}) =>
  reviewOf('Expense')(
    agency,
    await talent.addExpense({ date: '2021-06-14', ...fields }),
  );

it('previews by name exactly what the run then pays', async ({
  agency,
  talent,
}) => {
  await setRules(agency, {
    premiums: [{ name: 'Night', percent: 25, from: '22:00', to: '06:00' }],
  });
  const ada = await agency.addTalent({ firstName: 'Ada' });
  const night = await work(agency, talent, '20:00-04:00');
  await work(agency, ada, '09:00-12:00', { day: '2021-05-20' });
  await work(agency, ada, '09:00-12:00', { clocked: null, title: 'Set-up' });
  const fare = await claim(agency, talent);
  await claim(agency, ada, { currency: 'EUR', amount: '9.00' });
  await adjust(agency, talent, '-10.00');

  expect(await preview(agency)).toMatchObject({
    totals: {
      hours: '8.00',
      wages: '104.00',
      expenses: '12.50',
      gross: '116.50',
    },
    payees: [
      { person: { firstName: 'Maya' }, gross: '116.50', corrected: false },
    ],
    held: [
      {
        person: { firstName: 'Ada' },
        code: 'missing_check_in',
        shiftTitle: 'Set-up',
      },
      { code: 'other_currency', amount: '9.00', currency: 'EUR' },
    ],
    heldCount: 2,
    earlier: { count: 1, amount: '36.00' },
  });
  const { digest, payees, earlier } = await preview(agency, {
    includeEarlier: true,
  });
  expect(earlier.amount).toBe('36.00');
  expect(
    await preview(agency, { includeEarlier: true, limit: 1 }),
  ).toMatchObject({
    payees: [payees[0]],
    payeeCount: 2,
    totals: { gross: '152.50' },
    digest,
  });
  const { lines } = await agency.call(api.previewPersonsPay, {
    params: talent,
    query: JUNE,
  });
  expect(lines.map(({ kind }) => kind)).toEqual([
    'basic',
    'premium',
    'adjustment',
    'expense',
  ]);

  await run(agency, { includeEarlier: true, digest });
  const { items } = await agency.call(api.browsePayments, {
    query: { ...JUNE, sort: 'name' },
  });
  expect(items).toMatchObject(
    payees.map(({ person, gross, expenses }) => ({ person, gross, expenses })),
  );
  expect(items.map(({ gross }) => gross)).toEqual(['36.00', '116.50']);
  expect(
    (await agency.call(api.getPaymentDetail, { params: items[1] })).lines,
  ).toEqual(lines);
  const onPayment = {
    person: { id: talent.id },
    paymentId: items[1].id,
    paymentStatus: 'pending',
  };
  expect((await agency.call(api.browseAdjustments)).items).toMatchObject([
    onPayment,
  ]);
  expect((await agency.call(api.browseExpenses)).items).toMatchObject([
    { paymentId: null },
    onPayment,
  ]);
  expect(
    await agency.call(api.getExpenseDetail, { params: fare }),
  ).toMatchObject({ expense: onPayment, similar: null });

  await decide(agency, night, timesOf('20:30-04:00'));
  expect((await preview(agency)).payees).toMatchObject([
    { hours: '-0.50', gross: '-6.00', corrected: true },
  ]);
});

it('does not call someone who is still at work held', async ({
  agency,
  talent,
}) => {
  await talent.checkIn((await agency.addBooking(talent)).shift);
  expect(await preview(agency, { periodEnd: '2199-01-01' })).toMatchObject({
    held: [],
    heldCount: 0,
    working: 1,
  });
});

it('refuses a run whose preview has gone stale, and lets one of two clerks through', async ({
  agency,
  talent,
}) => {
  const job = await work(agency, talent, '09:00-17:00');
  const stale = await preview(agency);
  await decide(agency, job, timesOf('09:00-18:00'));
  await expect(run(agency, { digest: stale.digest })).rejects.toMatchObject({
    code: 'changed',
  });
  expect(await periods(agency)).toEqual([]);

  const { digest } = await preview(agency);
  await work(agency, talent, '09:00-17:00', {
    day: '2021-06-16',
    clocked: null,
  });
  expect(
    await codesOf([run(agency, { digest }), run(agency, { digest })]),
  ).toEqual(['changed', 'ok']);
  expect(await periods(agency)).toMatchObject([
    { pending: { count: 1, amount: '108.00' } },
  ]);
});

it('marks paid, or deletes, only the pending payments that were seen', async ({
  agency,
  talent,
}) => {
  await work(agency, talent, '09:00-17:00');
  await claim(agency, talent);
  await adjust(agency, talent, '1.00');
  const before = await preview(agency);
  await run(agency);
  const [{ digest: stale }] = await periods(agency);
  await payByHand(agency, talent);
  const others = [
    await payByHand(agency, talent, { currency: 'EUR' }),
    await payByHand(agency, talent, { periodStart: '2021-05-01' }),
  ];
  const act = async (endpoint, digest) =>
    agency.call(endpoint, { body: { ...JUNE, digest } });

  for (const endpoint of [api.markPeriodPaid, api.deletePendingOfPeriod]) {
    await expect(act(endpoint, stale)).rejects.toMatchObject({
      code: 'changed',
    });
  }
  expect(
    await act(api.deletePendingOfPeriod, (await periods(agency))[0].digest),
  ).toEqual({ count: 2 });
  expect(await preview(agency)).toEqual(before);

  const [payment] = (await run(agency)).items;
  const { rows } = await payrollFile(agency, {
    periodStart: JUNE.periodStart,
    currency: 'GBP',
  });
  expect(rows).toHaveLength(3);
  const [{ digest }] = await periods(agency);
  expect(await act(api.markPeriodPaid, digest)).toEqual({ count: 1 });
  expect(await act(api.markPeriodPaid, digest)).toEqual({ count: 0 });
  expect(await act(api.deletePendingOfPeriod, digest)).toEqual({ count: 0 });
  expect(await toldAbout(talent, payment)).toHaveLength(1);
  expect((await periods(agency))[0]).toEqual({
    ...JUNE,
    currency: 'GBP',
    paid: { count: 1, amount: '109.50' },
    pending: { count: 0, amount: '0.00' },
    digest: null,
  });
  expect(await periods(agency, { status: 'pending' })).toMatchObject(
    others.map(({ periodStart, currency }) => ({ periodStart, currency })),
  );
});

it('pages through periods, latest first', async ({ agency, talent }) => {
  const days = Array.from({ length: 14 }, (_, back) =>
    addDays('2021-06-30', -back),
  );
  await Promise.all(
    days.map(periodEnd => payByHand(agency, talent, { periodEnd })),
  );
  const { items, next } = await agency.call(api.browsePayPeriods);
  const all = [...items, ...(await periods(agency, { cursor: next }))];
  expect(all.map(({ periodEnd }) => periodEnd)).toEqual(days);
});

it('adds up hours and cost by week, client and event', async ({
  agency,
  talent,
}) => {
  const gala = await addEvent(agency, { name: 'Gala', client: 'Acme' });
  const fair = await addEvent(agency, { name: 'Fair', client: 'ACME' });
  const { shiftId } = await work(agency, talent, '09:00-17:00', {
    eventId: gala.id,
  });
  // Sunday night in London, and then just after midnight on Tuesday.
  await work(agency, talent, '23:00-01:00', {
    eventId: fair.id,
    day: '2021-06-20',
    arrival: { lat: 52 },
  });
  await work(agency, talent, '00:15-01:15', { day: '2021-06-22' });
  await claim(agency, talent, { shiftId });
  await claim(agency, talent, { currency: 'EUR' });
  await talent.addExpense({ date: '2021-06-15' });
  await adjust(agency, talent, '4.00', { shiftId });
  await adjust(agency, talent, '3.00', { date: '2021-06-21' });

  const costs = async by =>
    (await agency.call(api.getCosts, { query: { ...JUNE, by } })).rows.map(
      row =>
        [
          row.eventName ?? row.key,
          row.timesheets,
          row.hours,
          row.wages,
          row.held,
          row.expenses,
          row.total,
        ].join(' '),
    );
  expect(await costs('week')).toEqual([
    '2021-06-14 2 10.00 100.00 24.00 12.50 136.50',
    '2021-06-21 1 1.00 15.00 0.00 0.00 15.00',
  ]);
  expect(await costs('client')).toEqual([
    'acme 2 10.00 100.00 24.00 12.50 136.50',
    ' 1 1.00 15.00 0.00 0.00 15.00',
  ]);
  expect(await costs('event')).toEqual([
    'Gala 1 8.00 100.00 0.00 12.50 112.50',
    'Fair 1 2.00 0.00 24.00 0.00 24.00',
    ' 1 1.00 15.00 0.00 0.00 15.00',
  ]);
  await setRules(agency, {
    overtime: { weekStartsOn: 0, weeklyAfterHours: 40 },
  });
  expect(await costs('week')).toEqual([
    '2021-06-13 1 8.00 100.00 0.00 12.50 112.50',
    '2021-06-20 2 3.00 15.00 24.00 0.00 39.00',
  ]);
});

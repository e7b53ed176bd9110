import { agencyEndpoints } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  approvedExpense,
  byId,
  codesOf,
  JULY,
  JUNE,
  payByHand,
  queryHours,
  reviewOf,
  runPay,
  setHours,
  shiftOn,
  toldAbout,
  workShift,
} from '../../../test/paperwork';

const NOTHING = { items: [], skipped: [] };
const reviewQuery = reviewOf('HoursQuery');

it('makes one pending payment a person, from hours and approved expenses', async ({
  server,
  agency,
  talent,
}) => {
  const colleague = await agency.addTalent();
  const { shift } = await workShift(agency, talent);
  await workShift(agency, colleague, { payUnit: 'shift', payRate: '120' });
  const expense = await approvedExpense(agency, talent);
  await talent.addExpense({ date: '2021-06-14' });
  expect(await runPay(await server.addAgency())).toEqual(NOTHING);

  const { items } = await runPay(agency, { ...JUNE, payDate: '2021-07-05' });

  expect(items.sort((a, b) => a.gross - b.gross)).toMatchObject([
    {
      ...JUNE,
      talentId: talent.id,
      gross: '102.00',
      status: 'pending',
      payDate: '2021-07-05',
      lines: [
        {
          shiftId: shift.id,
          description: 'Gallery opening, Mon 14 Jun',
          hours: '7.33',
          amount: '89.50',
          correction: false,
        },
        {
          expenseId: expense.id,
          description: 'Travel expense, Mon 14 Jun',
          amount: '12.50',
        },
      ],
    },
    { talentId: colleague.id, gross: '120.00' },
  ]);
  expect(await runPay(agency)).toEqual(NOTHING);
});

it('pays more people than one batch holds, each once and with their text whole', async ({
  server: { context },
  agency,
}) => {
  const description = 'null \u001e "a\\b"\n🎪';
  await context.db.execute(sql`
    with crew as (
      insert into talent (agency_id, first_name, last_name, email, status)
      select ${agency.id}, 'Crew', n, 'crew' || n || '@example.test', 'active' from generate_series(1, 501) n
      returning *)
    insert into adjustments (agency_id, talent_id, date, description, amount)
    select agency_id, id, '2021-06-14', ${description}, last_name::int from crew`);

  const { items } = await runPay(agency);

  expect(items.map(({ gross }) => Number(gross)).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 501 }, (_, index) => index + 1),
  );
  for (const payment of [items[0], items[500]]) {
    expect(payment.lines).toMatchObject([{ description }]);
    expect(
      await agency.call(agencyEndpoints.getPayment, byId(payment)),
    ).toEqual(payment);
  }
  expect(await runPay(agency)).toEqual(NOTHING);
});

it('dates a shift by its call time on the agency’s clocks', async ({
  agency,
  talent,
}) => {
  const fromMidnight = day =>
    workShift(agency, talent, {
      callTime: `${day}T00:00:00+01:00`,
      endTime: `${day}T04:00:00+01:00`,
    });
  const first = await fromMidnight('2021-06-01');
  await fromMidnight('2021-07-01');
  await workShift(agency, talent, shiftOn('2021-05-31'));
  const last = await approvedExpense(agency, talent, { date: '2021-06-30' });
  await approvedExpense(agency, talent, { date: '2021-07-01' });

  expect((await runPay(agency)).items).toMatchObject([
    { lines: [{ shiftId: first.shift.id }, { expenseId: last.id }] },
  ]);
});

it('skips and names what needs a decision, and pays it once that is made', async ({
  agency,
  talent,
}) => {
  async function clock(day, out, arrival = {}) {
    const { shift } = await agency.addBooking(talent, shiftOn(day));
    const attendance = await talent.checkIn(shift, {
      at: shift.callTime,
      ...arrival,
    });
    return out ? talent.checkOut(shift, { at: `${day}T${out}Z` }) : attendance;
  }
  const unfinished = await clock('2021-06-01', null);
  const far = await clock('2021-06-02', '16:20:00', { lat: 51.5045 });
  const long = await clock('2021-06-03', '16:50:01');
  const justInside = await clock('2021-06-04', '16:50:00');
  const query = await queryHours(
    talent,
    (await workShift(agency, talent)).shift,
  );
  const abroad = await approvedExpense(agency, talent, { currency: 'EUR' });
  const saying = words => expect.stringContaining(words);

  expect(await runPay(agency)).toMatchObject({
    items: [{ lines: [{ shiftId: justInside.shiftId, hours: '7.83' }] }],
    skipped: [
      {
        shiftId: unfinished.shiftId,
        code: 'missing_check_out',
        reason: saying('no check-out'),
      },
      { shiftId: far.shiftId, code: 'flagged', reason: saying('flagged') },
      {
        shiftId: long.shiftId,
        code: 'overrun',
        reason: saying('half an hour'),
      },
      { shiftId: query.shiftId, code: 'open_query', reason: saying('query') },
      { expenseId: abroad.id, code: 'other_currency', talentId: talent.id },
    ],
  });

  await Promise.all(
    [unfinished, far, long].map(record => setHours(agency, record, '5')),
  );
  await reviewQuery(agency, query, 'rejected');
  const [{ lines }] = (await runPay(agency)).items;
  expect(lines.map(line => line.amount)).toEqual([
    '61.05',
    '61.05',
    '61.05',
    '89.50',
  ]);
});

it('names in every later run what an earlier period still owes', async ({
  agency,
  talent,
}) => {
  await workShift(agency, talent, shiftOn('2021-06-01'));
  const { shift } = await agency.addBooking(talent, shiftOn('2021-06-02'));
  const unfinished = await talent.checkIn(shift, { at: shift.callTime });
  await runPay(agency);
  const syncedLate = await workShift(agency, talent, shiftOn('2021-06-30'));
  const approvedLate = await approvedExpense(agency, talent);
  const code = 'earlier_period';

  expect(await runPay(agency, JULY)).toMatchObject({
    items: [],
    skipped: [
      { shiftId: shift.id, date: '2021-06-02', code: 'missing_check_out' },
      { shiftId: syncedLate.shift.id, date: '2021-06-30', code },
      { expenseId: approvedLate.id, date: '2021-06-14', code },
    ],
  });

  await setHours(agency, unfinished, '5');
  expect(await runPay(agency, JULY)).toMatchObject({
    items: [],
    skipped: [{ code }, { code }, { code }],
  });
  expect((await runPay(agency)).items).toMatchObject([{ gross: '163.05' }]);
  expect(await runPay(agency, JULY)).toEqual(NOTHING);
});

it('pays an approved query for a shift with no check-in', async ({
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, shiftOn('2021-06-14'));
  expect(await runPay(agency)).toMatchObject({
    items: [],
    skipped: [{ code: 'missing_check_in' }],
  });

  await reviewQuery(agency, await queryHours(talent, shift, { breakMin: 20 }));

  expect((await runPay(agency)).items).toMatchObject([{ gross: '85.47' }]);
});

it('puts the difference on the next run when paid hours are corrected', async ({
  agency,
  talent,
}) => {
  const { attendance } = await workShift(agency, talent);
  await agency.call(
    agencyEndpoints.markPaid,
    byId((await runPay(agency)).items[0]),
  );

  await setHours(agency, attendance, '8');

  expect((await runPay(agency, JULY)).items).toMatchObject([
    {
      lines: [
        {
          description: 'Gallery opening, Mon 14 Jun (correction)',
          hours: '0.67',
          amount: '8.18',
          correction: true,
        },
      ],
    },
  ]);
  expect(await runPay(agency, JUNE)).toEqual(NOTHING);
});

it('makes a negative payment when hours are cut, and does not call that being paid', async ({
  agency,
  talent,
}) => {
  const { attendance } = await workShift(agency, talent);
  await runPay(agency);
  await setHours(agency, attendance, '7');

  const [payment] = (await runPay(agency, JULY)).items;
  await agency.call(agencyEndpoints.markPaid, byId(payment));

  expect(payment.gross).toBe('-4.03');
  expect(await toldAbout(talent, payment)).toMatchObject([
    { title: 'Pay adjusted', body: expect.stringContaining('-£4.03') },
  ]);
});

it('holds a short amount paid by hand until the hours are next decided', async ({
  agency,
  talent,
}) => {
  const { shift } = await workShift(agency, talent);
  await payByHand(agency, talent, [{ shiftId: shift.id, amount: '80.00' }]);
  expect(await runPay(agency)).toMatchObject({
    items: [],
    skipped: [{ code: 'part_paid' }],
  });

  await reviewQuery(agency, await queryHours(talent, shift));

  expect((await runPay(agency, JULY)).items).toMatchObject([{ gross: '9.50' }]);
});

it('takes back no overtime that was paid by hand when the hours are decided', async ({
  agency,
  talent,
}) => {
  const { shift, attendance } = await workShift(agency, talent);
  await payByHand(agency, talent, [{ shiftId: shift.id, amount: '119.50' }]);

  await setHours(agency, attendance, '7.33');
  expect(await runPay(agency, JULY)).toEqual(NOTHING);
  await setHours(agency, attendance, '8');
  expect((await runPay(agency, JULY)).items).toMatchObject([{ gross: '8.18' }]);
  expect(await runPay(agency)).toEqual(NOTHING);
});

it('pays nothing twice when runs and manual payments race', async ({
  agency,
  talent,
}) => {
  for (const day of ['2021-06-01', '2021-06-02', '2021-06-03', '2021-06-04']) {
    const { shift } = await workShift(agency, talent, shiftOn(day));
    const expense = await approvedExpense(agency, talent);

    const codes = await codesOf([
      payByHand(agency, talent, [{ shiftId: shift.id, amount: '89.50' }]),
      payByHand(agency, talent, [{ expenseId: expense.id }]),
      runPay(agency),
      runPay(agency),
      runPay(agency, { ...JUNE, periodEnd: JULY.periodEnd }),
    ]);
    expect(['ok', 'wrong_state']).toEqual(expect.arrayContaining(codes));
  }

  const { items } = await agency.call(agencyEndpoints.listPayments);
  const amounts = items.flatMap(({ lines }) => lines.map(line => line.amount));
  expect(amounts.sort()).toEqual([
    ...Array(4).fill('12.50'),
    ...Array(4).fill('89.50'),
  ]);
});

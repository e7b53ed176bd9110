import { agencyEndpoints } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import {
  byId,
  reviewOf,
  runPay,
  shiftOn,
  workShift,
} from '../../../test/paperwork';
import { paymentsFile } from '../../../test/payroll';
import { notifications } from '../notifications/tables';
import { payments } from '../payments/tables';
import { erasedNameSweep } from './pay-records';

const NAMED = { firstName: 'Maya', lastName: 'Okafor', payrollRef: 'E-0042' };
const NAMELESS = { firstName: '', lastName: '', payrollRef: null };

const erase = (agency, talent) =>
  agency.call(agencyEndpoints.eraseTalent, byId(talent));

it('pays by name someone who was erased while owed wages, held hours and an expense', async ({
  server,
  agency,
}) => {
  const talent = await agency.addTalent(NAMED);
  await workShift(agency, talent);
  const { shift } = await agency.addBooking(talent, shiftOn('2021-06-15'));
  await talent.checkIn(shift, {
    at: shift.callTime,
    lat: 51.6,
    note: 'At the car park',
  });
  await talent.checkOut(shift, { at: shift.endTime });
  const expense = await talent.addExpense({
    date: '2021-06-14',
    note: 'Taxi home',
  });

  const { settlement, ...profile } = await erase(agency, talent);

  expect(profile).toMatchObject({ ...NAMED, status: 'erased', email: '' });
  expect(settlement.undecided).toMatchObject([
    {
      code: 'flagged',
      shiftId: shift.id,
      clockedHours: '7.33',
      amount: '89.50',
    },
    { code: 'unreviewed_claim', id: expense.id, amount: '12.50' },
  ]);
  expect(await erase(agency, talent)).toEqual({ ...profile, settlement });
  expect(
    await agency.call(agencyEndpoints.listAttendance, {
      query: { shiftId: shift.id },
    }),
  ).toMatchObject({
    items: [
      {
        checkInAt: shift.callTime,
        checkInLat: null,
        checkInPhotoKey: '',
        checkInNote: '',
      },
    ],
  });

  await agency.call(agencyEndpoints.approveTimesheets, {
    body: { ids: [settlement.undecided[0].id] },
  });
  expect(await reviewOf('Expense')(agency, expense)).toMatchObject({
    receiptKey: '',
    note: '',
  });
  const [payment] = (await runPay(agency)).items;
  await agency.call(agencyEndpoints.markPaid, byId(payment));

  expect((await paymentsFile(agency)).rows).toMatchObject(
    ['89.50', '89.50', '12.50'].map(amount => ({
      ...NAMED,
      amount,
      status: 'paid',
    })),
  );
  expect(
    await server.context.db.$count(
      notifications,
      eq(notifications.talentId, talent.id),
    ),
  ).toBe(0);
});

it('removes the name once all is paid and the years have passed, and changes no sum', async ({
  server,
  agency,
}) => {
  const talent = await agency.addTalent(NAMED);
  const { shift } = await workShift(agency, talent, shiftOn('2001-06-14'));
  await agency.call(agencyEndpoints.addAdjustment, {
    body: {
      talentId: talent.id,
      shiftId: shift.id,
      date: '2001-06-14',
      description: 'Bonus for Maya',
      amount: '5.00',
    },
  });
  await erase(agency, talent);
  const swept = async () => {
    await erasedNameSweep.run(server.context);
    return agency.call(agencyEndpoints.getTalent, byId(talent));
  };
  const run = () =>
    runPay(agency, { periodStart: '2001-06-01', periodEnd: '2001-06-30' });
  const paidAgo = interval =>
    server.context.db
      .update(payments)
      .set({ paidAt: sql`now() - ${interval}::interval` })
      .where(eq(payments.talentId, talent.id));

  expect(await swept()).toMatchObject(NAMED);
  const [payment] = (await run()).items;
  expect(await swept()).toMatchObject(NAMED);
  await agency.call(agencyEndpoints.markPaid, byId(payment));
  await paidAgo('5 years 11 months');
  expect(await swept()).toMatchObject(NAMED);
  await paidAgo('6 years 1 day');
  expect(await swept()).toMatchObject(NAMELESS);

  const kept = [
    await agency.call(agencyEndpoints.listPayments),
    await agency.call(agencyEndpoints.listTimesheets),
    await agency.call(agencyEndpoints.listAdjustments),
  ].flatMap(page => page.items);
  expect(kept).toMatchObject([
    { gross: '94.50' },
    { total: '94.50', status: 'settled' },
    { amount: '5.00' },
  ]);
  expect(JSON.stringify(kept)).not.toContain('Maya');
  expect(await run()).toMatchObject({ items: [], skipped: [] });
});

it('keeps no name for someone who never worked', async ({ agency }) => {
  const talent = await agency.addTalent(NAMED);
  await agency.addBooking(talent);
  await reviewOf('Expense')(agency, await talent.addExpense(), 'rejected');

  expect(await erase(agency, talent)).toMatchObject(NAMELESS);
  for (const list of ['listApplications', 'listExpenses']) {
    expect((await agency.call(agencyEndpoints[list])).items).toEqual([]);
  }
});

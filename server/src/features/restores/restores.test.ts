import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { inboxOf } from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { eventually } from '../../../test/mail';
import { causeOrOk } from '../../../test/outcomes';
import { JUNE, runPay, workShift } from '../../../test/paperwork';
import { actOutRestore } from '../../../test/restores';
import { connectPhone } from '../../../test/socket';
import { adjust, grossOf } from '../../../test/timesheets';

const restoreOf = async agency =>
  (await agency.call(agencyEndpoints.getRestore)).restore;

const confirm = (agency, { id }) =>
  agency.call(agencyEndpoints.confirmRestore, { params: { id } });

it('ends marks and tells phones, though no connection was lost', async ({
  server,
  talent,
}) => {
  const phone = await connectPhone(talent);
  const query = { updatedSince: (await talent.call(endpoints.sync)).asOf };
  await actOutRestore(server);

  expect(await causeOrOk(talent.call(endpoints.sync, { query }))).toBe(
    'resync',
  );
  await eventually(() => phone.changes() > 0);
});

it('stops each agency until it has confirmed the latest restore itself', async ({
  server,
  agency,
}) => {
  const other = await server.addAgency();
  await actOutRestore(server);
  const first = await restoreOf(agency);
  await actOutRestore(server);
  const second = await restoreOf(agency);

  expect(await restoreOf(await server.addAgency())).toBeNull();
  expect(second.backupAt).toBe(first.backupAt);
  expect(await causeOrOk(confirm(agency, first))).toBe('restored_again');
  expect(await causeOrOk(runPay(agency))).toBe('restore_unconfirmed');
  expect(await causeOrOk(runPay(agency, { ...JUNE, dryRun: true }))).toBe('ok');

  await Promise.all([confirm(agency, second), confirm(agency, second)]);
  expect(await causeOrOk(runPay(agency))).toBe('ok');
  expect(await causeOrOk(runPay(other))).toBe('restore_unconfirmed');
  const trail = await agency.call(agencyEndpoints.listAudit, {
    query: { action: 'agency.restore_confirmed' },
  });
  expect(trail.items).toHaveLength(1);
});

it('records as paid only what the lost run paid, and tells nobody', async ({
  agency,
  talent,
}) => {
  const leftOut = await agency.addTalent();
  await workShift(agency, talent);
  await workShift(agency, leftOut);
  await adjust(agency, talent, '10.00', { date: JUNE.periodEnd });
  await adjust(agency, talent, '5.00', { date: '2026-12-01' });
  const body = {
    ...JUNE,
    payDate: JUNE.periodEnd,
    exceptTalentIds: [leftOut.id],
  };
  const record = (fields = {}) =>
    agency.call(agencyEndpoints.recordPaidPeriod, {
      body: { ...body, ...fields },
    });

  expect(grossOf(await record({ dryRun: true }))).toBe('99.50');
  expect((await record()).items).toMatchObject([
    { talentId: talent.id, status: 'paid', gross: '99.50' },
  ]);
  expect((await record()).items).toEqual([]);
  expect((await inboxOf(talent)).map(({ kind }) => kind)).not.toContain(
    'payment_paid',
  );
  expect(grossOf(await runPay(agency))).toBe('94.50');
});

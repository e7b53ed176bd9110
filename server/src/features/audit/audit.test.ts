import { addDays, agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { signInStaff } from '../../../test/staff';

const page = (agency, query) =>
  agency.call(agencyEndpoints.listAudit, { query });
const actions = async (agency, query) =>
  (await page(agency, query)).items.map(({ action }) => action);

it('names who acted and on what, newest first, under each filter', async ({
  agency,
  talent,
}) => {
  const booker = await signInStaff(agency, 'booker');
  const shift = await agency.addShift();
  await booker.call(agencyEndpoints.book, {
    params: await talent.apply(shift),
  });
  await agency.call(agencyEndpoints.deactivateStaff, { params: booker });

  expect((await page(agency, { staffId: booker.id })).items).toMatchObject([
    {
      action: 'application.booked',
      actor: 'staff',
      staffName: 'Dana Whitlock',
      talentName: 'Maya Okafor',
      shiftTitle: shift.title,
      shiftCallTime: shift.callTime,
    },
  ]);
  const newest = await page(agency, { limit: 1 });
  expect(newest.items).toMatchObject([
    {
      action: 'staff.deactivated',
      actor: 'agency',
      staffId: null,
      recordName: 'Dana Whitlock',
      changes: { status: { from: 'active', to: 'deactivated' } },
    },
  ]);

  const today = dayOf(newest.items[0].createdAt, agency.timezone);
  for (const [query, expected] of [
    [{ limit: 1, cursor: newest.next }, ['application.booked']],
    [{ actor: 'staff' }, ['application.booked']],
    [{ kind: 'staff' }, ['staff.deactivated', 'staff.added']],
    [{ action: 'staff.added' }, ['staff.added']],
    [{ limit: 1, from: today, to: today }, ['staff.deactivated']],
    [{ from: addDays(today, 1) }, []],
    [{ to: addDays(today, -2) }, []],
  ]) {
    expect(await actions(agency, query)).toEqual(expected);
  }
});

it('records who at the agency opened a document', async ({
  agency,
  talent,
}) => {
  const [booker, payroll] = [
    await signInStaff(agency, 'booker'),
    await signInStaff(agency, 'payroll'),
  ];
  const { key } = await talent.upload(pdf());
  const { id } = await talent.call(endpoints.createDocument, {
    body: { type: 'id', label: 'Passport', fileKey: key },
  });
  const { receiptKey } = await talent.addExpense();
  await talent.call(endpoints.getMedia, { params: { key } });
  await payroll.send(agencyEndpoints.getMedia, { params: { key } });
  await payroll.call(agencyEndpoints.getMedia, { params: { key: receiptKey } });
  await booker.call(agencyEndpoints.getMedia, { params: { key } });

  expect(
    (await page(agency, { action: 'document.opened' })).items,
  ).toMatchObject([
    {
      recordId: id,
      recordName: 'Passport',
      staffId: booker.id,
      talentId: talent.id,
    },
  ]);
});

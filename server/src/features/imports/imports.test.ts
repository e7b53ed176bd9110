import { agencyEndpoints, endpoints } from '@callmark/contract';
import { describe, expect } from 'vitest';
import { inMinutes, type TestAgency } from '../../../test/actors';
import { it } from '../../../test/fixtures';
import type { TestServer } from '../../../test/harness';
import { byId } from '../../../test/paperwork';
import { peopleRows, sheetOf, shiftRows } from '../../../test/sheets';
import type { ImportJob } from './import-rows';
import { importShifts } from './import-shifts';
import { importTalent } from './import-talent';

const addPeople = (
  { context }: TestServer,
  agency: TestAgency,
  rows: object[],
  options?: Partial<ImportJob>,
) =>
  context.db.transaction(tx =>
    importTalent(tx, { agency, bytes: sheetOf(rows), ...options }, 'by_hand'),
  );

const addShifts = (
  { context }: TestServer,
  agency: TestAgency,
  rows: object[],
) =>
  context.db.transaction(tx =>
    importShifts(tx, { agency, bytes: sheetOf(rows) }),
  );

const peopleOf = async (agency: TestAgency) =>
  (await agency.call(agencyEndpoints.listTalent)).items;
const shiftsOf = async (agency: TestAgency) =>
  (await agency.call(agencyEndpoints.listShifts)).items;

describe('importing talent', () => {
  it('issues codes that a second run leaves working', async ({
    server,
    agency,
  }) => {
    const { invitations } = await addPeople(server, agency, peopleRows(2));
    expect(await addPeople(server, agency, peopleRows(3))).toMatchObject({
      added: 1,
      alreadyThere: 2,
      notUpdated: [],
      invitations: [{ email: 'maya2@example.test' }],
    });
    const { email, inviteCode: code } = invitations[0]!;
    const session = await server.guest.call(endpoints.setPassword, {
      body: { email, code, password: 'a long enough phrase' },
    });
    expect(session.agency?.id).toBe(agency.id);
  });

  it('adds nobody on a dry run, or when one row has a fault', async ({
    server,
    agency,
  }) => {
    const rows = peopleRows(2);
    expect(
      await addPeople(server, agency, rows, { dryRun: true }),
    ).toMatchObject({ dryRun: true, added: 2, invitations: [] });
    await expect(
      addPeople(server, agency, [...rows, { firstName: 'Ada' }]),
    ).rejects.toThrow('2 faults. Nothing was imported.');
    expect(await peopleOf(agency)).toEqual([]);
  });

  it('neither changes nor lets back in someone who was deactivated', async ({
    server,
    agency,
    talent,
  }) => {
    const before = await agency.call(
      agencyEndpoints.deactivateTalent,
      byId(talent),
    );
    const row = {
      firstName: 'May',
      lastName: before.lastName,
      email: before.email,
    };
    expect(await addPeople(server, agency, [row])).toMatchObject({
      added: 0,
      notUpdated: [{ line: 2, fields: ['firstName'] }],
    });
    expect(await peopleOf(agency)).toEqual([before]);
  });
});

describe('importing shifts', () => {
  it('publishes them, in the audit trail too', async ({
    server,
    agency,
    talent,
  }) => {
    const rows = shiftRows(1);
    await addShifts(server, agency, rows);
    expect((await talent.call(endpoints.listShifts)).items).toMatchObject(rows);
    expect((await agency.call(agencyEndpoints.listAudit)).items).toMatchObject([
      { action: 'shift.published', actor: 'admin' },
    ]);
  });

  it('brings back none that was since moved or cancelled', async ({
    server,
    agency,
  }) => {
    const rows = shiftRows(2);
    await addShifts(server, agency, rows);
    const [moved, cancelled] = await shiftsOf(agency);
    await agency.call(agencyEndpoints.editShift, {
      ...byId(moved!),
      body: { callTime: inMinutes(90) },
    });
    await agency.call(agencyEndpoints.cancelShift, byId(cancelled!));
    expect(await addShifts(server, agency, rows)).toMatchObject({
      added: 0,
      alreadyThere: 2,
      notUpdated: [{ fields: ['callTime'] }],
    });
  });

  it("knows one published through the API, but not another agency's", async ({
    server,
    agency,
  }) => {
    const rows = shiftRows(2);
    await addShifts(server, await server.addAgency(), rows);
    await agency.addShift(rows[0]);
    expect(await addShifts(server, agency, rows)).toMatchObject({
      added: 1,
      alreadyThere: 1,
    });
  });

  it('adds each once when run twice at the same time', async ({
    server,
    agency,
  }) => {
    const rows = shiftRows(20);
    await Promise.all([
      addShifts(server, agency, rows),
      addShifts(server, agency, rows),
    ]);
    expect(await shiftsOf(agency)).toHaveLength(20);
  });

  it("takes only the agency's own forms", async ({ server, agency }) => {
    const { id } = await agency.call(agencyEndpoints.createForm, {
      body: {
        name: 'Report',
        fields: [{ key: 'sold', label: 'Sold', type: 'number' }],
      },
    });
    const rows = shiftRows(1, { formIds: id });
    await expect(
      addShifts(server, await server.addAgency(), rows),
    ).rejects.toThrow(/Line 2, column L \(formIds\)/);
    await addShifts(server, agency, rows);
    expect(await shiftsOf(agency)).toMatchObject([{ formIds: [id] }]);
  });
});

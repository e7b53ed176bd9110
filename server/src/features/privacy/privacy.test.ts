import { readdir } from 'node:fs/promises';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { addCareer } from '../../../test/career';
import { dumpDatabase } from '../../../test/dump';
import { it, jobsDone, runDelayedJobs } from '../../../test/mail';
import { outcomeOf } from '../../../test/outcomes';
import { rateLimits } from '../accounts/tables';
import { matchIdentity } from '../sso/identities';
import { timeOff } from '../time-off/tables';

const erase = (agency, { id }) =>
  agency.call(agencyEndpoints.eraseTalent, { params: { id } });

async function tablesWith(server, traces) {
  return Object.entries(await dumpDatabase(server))
    .filter(([, text]) => traces.some(trace => text.includes(trace)))
    .map(([name]) => name);
}

async function filesOf({ context }, { id }) {
  const paths = await readdir(context.settings.MEDIA_DIR, { recursive: true });
  return paths.filter(path => path.includes(id));
}

function insertTimeOff({ context }, { session }, count) {
  const { id: talentId, agencyId, postcode: reason } = session.profile;
  const row = {
    talentId,
    agencyId,
    reason,
    startDate: '2190-05-01',
    endDate: '2190-05-01',
  };
  return context.db.insert(timeOff).values(Array(count).fill(row));
}

it("exports every kind of one's own records, past a list's first page", async ({
  server,
  agency,
}) => {
  const { talent, photo } = await addCareer(agency);
  await insertTimeOff(server, talent, 600);

  const {
    exportedAt,
    agency: employer,
    profile,
    ...lists
  } = await talent.call(endpoints.exportData);
  expect([employer.id, profile.id]).toEqual([agency.id, talent.id]);
  expect(exportedAt > profile.updatedAt).toBe(true);
  expect(Object.keys(lists).filter(name => lists[name].length === 0)).toEqual(
    [],
  );
  expect(lists.timeOff).toHaveLength(601);
  expect(lists.files).toContainEqual(photo);
});

it("shows a deletion request on the person's earlier profile too, but at no other agency", async ({
  server,
  agency,
  talent,
}) => {
  const { email } = talent.login;
  const other = await server.addAgency();
  const elsewhere = await other.addTalent({ email });
  for (const [owner, { id }] of [
    [agency, talent],
    [other, elsewhere],
  ]) {
    await owner.call(agencyEndpoints.deactivateTalent, { params: { id } });
  }
  const returned = await agency.addTalent();
  await agency.call(agencyEndpoints.editTalent, {
    params: { id: returned.id },
    body: { email },
  });
  const { asOf } = await agency.call(agencyEndpoints.listTalent);
  await returned.call(endpoints.requestDeletion);

  const query = { deletionRequested: true, updatedSince: asOf };
  const whoAsked = async owner =>
    (await owner.call(agencyEndpoints.listTalent, { query })).items
      .map(({ id }) => id)
      .sort();
  expect(await whoAsked(agency)).toEqual([talent.id, returned.id].sort());
  expect(await whoAsked(other)).toEqual([]);
});

it('leaves nothing of an erased person but their pay records, in any table, the mail or the files', async ({
  server,
  agency,
}) => {
  const { db } = server.context;
  const { talent, name, trace, traces } = await addCareer(agency);
  const { email } = talent.login;
  await matchIdentity(db, agency.id, {
    issuer: 'https://sso.example.test',
    subject: trace,
    verifiedEmail: email,
  });
  await outcomeOf(
    server.guest.call(endpoints.login, { body: { email, password: 'a slip' } }),
  );
  await server.guest.call(endpoints.requestPasswordCode, { body: { email } });
  const mailed = await server.mailTo(email);

  // A new table of people's records must be filled by `addCareer`, or this proves nothing of it.
  await server.context.pool.query(
    'insert into waiting_invitations values ($1)',
    [talent.id],
  );
  const owned = await db.execute(
    "select table_name from information_schema.columns where column_name = 'talent_id' and table_name <> all('{closed_sessions,sso_grants,tombstones}')",
  );
  expect(await tablesWith(server, [talent.id])).toEqual(
    expect.arrayContaining(owned.rows.map(row => row.table_name)),
  );
  expect(await filesOf(server, talent)).not.toEqual([]);

  expect(await erase(agency, talent)).toMatchObject({
    status: 'erased',
    bankLast4: '',
  });
  expect(await tablesWith(server, [trace])).toEqual([]);
  expect(await filesOf(server, talent)).toEqual([]);
  expect(await outcomeOf(talent.call(endpoints.getProfile))).toBe(
    'unauthenticated',
  );
  expect(
    await outcomeOf(server.guest.call(endpoints.login, { body: talent.login })),
  ).toBe('bad_credentials');

  // A request that was under way lands, and a quarter of an hour passes.
  await insertTimeOff(server, talent, 1);
  await db.update(rateLimits).set({ expire: Date.now() });
  await runDelayedJobs(server);
  expect(
    await tablesWith(
      server,
      traces.filter(each => each !== name),
    ),
  ).toEqual([]);
  expect(await tablesWith(server, [name])).toEqual([
    'adjustments',
    'payments',
    'talent',
    'timesheets',
  ]);
  expect(await tablesWith(server, [talent.id])).toEqual([
    'adjustments',
    'applications',
    'attendance',
    'audit_entries',
    'closed_sessions',
    'expenses',
    'hours_queries',
    'payments',
    'refused_attendance',
    'talent',
    'timesheet_queue',
    'timesheets',
  ]);
  expect(await db.$count(rateLimits)).toBe(0);
  expect(await server.mailTo(email)).toEqual(mailed);
});

it("touches neither a colleague nor the same email's account elsewhere", async ({
  server,
  agency,
}) => {
  const [{ talent }, colleague] = [
    await addCareer(agency),
    await addCareer(agency),
  ];
  const elsewhere = await (
    await server.addAgency()
  ).addTalent({ email: talent.login.email });
  const theirs = async () => ({
    records: {
      ...(await colleague.talent.call(endpoints.exportData)),
      exportedAt: null,
      shifts: null,
    },
    files: await filesOf(server, colleague.talent),
    account: await elsewhere.call(endpoints.getProfile),
  });
  const before = await theirs();
  await erase(agency, talent);
  await jobsDone(server);
  expect(await theirs()).toEqual(before);
});

it("keeps payments, and tells the agency's console what to forget", async ({
  agency,
}) => {
  const { talent, records } = await addCareer(agency);
  const { asOf } = await agency.call(agencyEndpoints.listDocuments);
  await erase(agency, talent);

  expect((await agency.call(agencyEndpoints.listPayments)).items).toEqual([
    records.payment,
  ]);
  expect(
    await agency.call(agencyEndpoints.listDocuments, {
      query: { updatedSince: asOf },
    }),
  ).toMatchObject({ removed: [records.document.id] });
});

it('lets the person, or the agency for them, withdraw a deletion request until it is carried out', async ({
  agency,
  talent,
}) => {
  const params = { id: talent.id };
  const dismiss = () =>
    agency.call(agencyEndpoints.dismissDeletionRequest, { params });
  for (const withdraw of [
    () => talent.call(endpoints.withdrawDeletionRequest),
    dismiss,
  ]) {
    const { updatedAt: seen } = await talent.call(endpoints.requestDeletion);
    await withdraw();
    await withdraw();

    expect(
      await outcomeOf(
        agency.call(agencyEndpoints.eraseTalent, { params, body: { seen } }),
      ),
    ).toBe('changed');
    expect(await talent.call(endpoints.getProfile)).toMatchObject({
      deletionRequestedAt: null,
    });
  }
  await erase(agency, talent);
  expect(await outcomeOf(dismiss())).toBe('wrong_state');
});

import {
  DOCUMENT_STATUSES,
  endpoints,
  EXPENSE_STATUSES,
  outcomeOf,
  PAYMENT_STATUSES,
  type Session,
  staffEndpoints,
  TIME_OFF_STATUSES,
  TIMESHEET_STATUSES,
  TO_DO_KINDS,
  whyNotCheckIn,
} from '@callmark/contract';
import { agencyClient, readAllPages } from '@callmark/contract/client';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { actAsTalent } from '../../server/test/actors';
import { startTestServer, type TestServer } from '../../server/test/harness';
import { COLLEAGUES, LEAD, PASSWORD, type Sample, STAFF } from './people';
import { addSampleData, refreshSampleData } from './sample-data';
import { publishForNow } from './shift-now';

let server: TestServer;
let sample: Sample;

beforeAll(async () => {
  server = await startTestServer();
  sample = await addSampleData(server.context);
});
afterAll(() => server.close());

const signIn = ({ email }: { email: string }) =>
  server.guest.call(endpoints.login, { body: { email, password: PASSWORD } });

async function openApp() {
  const lead = actAsTalent(server.url, (await signIn(LEAD)) as Session);
  const synced = await lead.call(endpoints.sync);
  const shiftOf = ({ shiftId }: { shiftId: string }) =>
    synced.shifts.items.find(({ id }) => id === shiftId)!;
  return { ...synced, lead, shiftOf };
}

function letDaysPass(days: number) {
  return server.context.pool.query(`
    update shifts set call_time = call_time - interval '${days} days', end_time = end_time - interval '${days} days';
    update time_off set start_date = start_date - ${days}, end_date = end_date - ${days}`);
}

const statuses = ({ items }: { items: { status: string }[] }) =>
  new Set(items.map(({ status }) => status));

it('gives the first login a record in every state', async () => {
  const app = await openApp();
  const outcomes = app.applications.items.map(each =>
    outcomeOf(each, app.shiftOf(each), Date.now()),
  );

  expect(new Set(outcomes)).toEqual(
    new Set([
      'applied',
      'booked',
      'declined',
      'withdrawn',
      'cancelled',
      'filled',
    ]),
  );
  expect(statuses(app.expenses)).toEqual(new Set(EXPENSE_STATUSES));
  expect(statuses(app.documents)).toEqual(new Set(DOCUMENT_STATUSES));
  expect(statuses(app.payments)).toEqual(new Set(PAYMENT_STATUSES));
  expect(statuses(app.timeOff)).toEqual(new Set(TIME_OFF_STATUSES));
  expect(app.attendance.items.filter(({ flagged }) => flagged)).toHaveLength(1);
  expect(app.attendance.items.filter(({ hours }) => !hours)).toHaveLength(1);
});

it('has a login with no agency, and one with two', async () => {
  expect(await signIn(COLLEAGUES.unlinked)).toMatchObject({
    agency: null,
    profile: null,
  });
  await expect(signIn(COLLEAGUES.twoAgencies)).rejects.toMatchObject({
    code: 'choose_agency',
  });
});

it('has a console login for each role', async () => {
  for (const [role, { email }] of Object.entries(STAFF)) {
    expect(
      await server.guest.call(staffEndpoints.login, {
        body: { email, password: PASSWORD },
      }),
    ).toMatchObject({ staff: { role } });
  }
});

it('gives the console a crew, their work and a trail that names the staff', async () => {
  const agency = agencyClient(server.url, sample.apiKey);
  const sheets = await readAllPages(agency.listTimesheets);
  const trail = await readAllPages(agency.listAudit);

  expect(await readAllPages(agency.listTalent)).toHaveLength(119);
  const { counts } = await agency.getToDoCounts({});
  expect(TO_DO_KINDS.filter(kind => !counts[kind])).toEqual([]);
  expect(statuses({ items: sheets })).toEqual(new Set(TIMESHEET_STATUSES));
  expect(new Set(sheets.map(({ holdReason }) => holdReason))).toEqual(
    new Set([
      null,
      'flagged',
      'missing_check_in',
      'missing_check_out',
      'open_query',
      'overrun',
      'left_early',
    ]),
  );
  expect(new Set(trail.map(({ staffName }) => staffName))).toEqual(
    new Set([null, ...Object.values(STAFF).map(({ name }) => name)]),
  );
});

it('leaves only one shift for the tour to mean', async () => {
  const { id, title } = await publishForNow(
    agencyClient(server.url, sample.apiKey),
    sample.leadId,
  );
  const { shifts } = await openApp();
  expect(
    shifts.items.filter(
      shift => shift.title === title && shift.status === 'open',
    ),
  ).toMatchObject([{ id }]);
});

it('has a shift to check in to, and room for another, at every start', async () => {
  const agency = agencyClient(server.url, sample.apiKey);
  // The fifth start falls in her approved time off.
  for (const days of [0, 0, 1, 2, 8, 1, 40]) {
    await letDaysPass(days);
    await refreshSampleData(server.context, sample);

    const app = await openApp();
    const attended = app.attendance.items.map(({ shiftId }) => shiftId);
    const due = app.applications.items
      .filter(
        ({ status, shiftId }) =>
          status === 'booked' && !attended.includes(shiftId),
      )
      .map(app.shiftOf)
      .find(
        shift =>
          !whyNotCheckIn(
            { shift, agency: app.agency, booked: true },
            Date.now(),
          ),
      );
    expect(await app.lead.checkIn(due!)).toMatchObject({ flagged: false });

    const another = await publishForNow(agency, sample.leadId);
    await agency.book({ params: await app.lead.apply(another) });
    expect(await app.lead.checkIn(another)).toMatchObject({ flagged: false });
  }
});

import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect, onTestFinished } from 'vitest';
import { actAsAgency } from '../../server/test/actors';
import { createThrowawayDatabase } from '../../server/test/database';
import { SMALL_POOL, startTestServer } from '../../server/test/harness';
import { causeOrOk } from '../../server/test/outcomes';
import { runPay } from '../../server/test/paperwork';
import {
  approve,
  decide,
  timesheetsOf,
  timesOf,
} from '../../server/test/timesheets';
import { FOLDER, it, load, upgrade } from './first-release';
import answers from './first-release/answers.json';

it('answers with every record as the first release did', async ({
  upgraded: { agency, signIn },
}) => {
  expect(await agency.call(agencyEndpoints.getAgency)).toMatchObject({
    ...answers.agency,
    country: 'GB',
  });
  for (const [path, items] of Object.entries(answers.lists)) {
    const endpoint = Object.values(agencyEndpoints).find(
      each => each.method === 'GET' && each.path === path,
    );
    expect(await agency.call(endpoint), path).toMatchObject({ items });
  }
  for (const [email, items] of Object.entries(answers.inboxes)) {
    const talent = await signIn(email);
    expect(await talent.call(endpoints.listNotifications)).toMatchObject({
      items,
    });
  }
});

it('serves every file, byte for byte', async ({ upgraded: { agency } }) => {
  const names = await readdir(`${FOLDER}/media`, { recursive: true });
  const paths = names.filter(name => name.includes('.'));
  expect(paths).toHaveLength(18);

  for (const path of paths) {
    const response = await agency.send(agencyEndpoints.getMedia, {
      params: { key: basename(path) },
    });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      await readFile(`${FOLDER}/media/${path}`),
    );
  }
});

const SUMMER = { periodStart: '2026-06-01', periodEnd: '2026-07-31' };

it('corrects nothing that the first release paid, and holds what it held or paid in part', async ({
  upgraded: { agency },
}) => {
  const { items, skipped } = await runPay(agency, SUMMER);

  expect(items).toEqual([]);
  expect(skipped.map(({ date, code }) => [date, code])).toEqual([
    ['2026-06-12', 'part_paid'],
    ['2026-06-17', 'flagged'],
    ['2026-06-18', 'missing_check_out'],
    ['2026-06-19', 'open_query'],
  ]);
  expect(
    await timesheetsOf(agency, {
      holdReason: 'missing_check_in',
      to: '2026-12-31',
    }),
  ).toEqual([]);
});

it('corrects that work once it is next decided', async ({
  upgraded: { agency },
}) => {
  const on = day => timesheetsOf(agency, { from: day, to: day });
  const [lunch, dinner] = await on('2026-06-03');
  const [withBonus] = await on('2026-06-11');
  const [partPaid] = await on('2026-06-12');

  await decide(agency, lunch, timesOf('13:00-19:00', '2026-06-03'));
  await decide(agency, dinner, timesOf('19:00-00:00', '2026-06-03'));
  await decide(agency, withBonus, timesOf('10:00-14:05', '2026-06-11'));
  await approve(agency, partPaid);

  const { items } = await runPay(agency, SUMMER);
  expect(
    items.flatMap(({ lines }) => lines.map(line => [line.hours, line.amount])),
  ).toEqual([
    ['-0.42', '-5.04'],
    ['-0.42', '-5.04'],
    ['0.08', '0.98'],
    ['8.00', '98.68'],
  ]);
});

it('gives each piece of work one timesheet when two processes start together', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(() => database.drop());
  await load(database.url, 'in place');
  const env = { DATABASE_URL: database.url, ...SMALL_POOL };
  const servers = await Promise.all([1, 2].map(() => startTestServer({ env })));
  servers.forEach(server => onTestFinished(server.close));

  const sheets = await timesheetsOf(actAsAgency(servers[0].url, answers), {
    to: '2026-12-31',
  });

  expect(sheets.map(({ status }) => status).sort()).toEqual([
    ...Array(4).fill('held'),
    ...Array(10).fill('settled'),
  ]);
});

const CHANGE_A_BOOKING = `update applications set status = status where id = (select id from applications limit 1)`;
const MAKE_A_PAYMENT = `update payments set created_at = (select max(updated_at) from applications) + interval '1 second'
  where id = (select id from payments limit 1)`;

it.for([
  ['at once', []],
  ['after the first release has served from it', [CHANGE_A_BOOKING]],
] as const)(
  'stops pay runs when a restored backup is upgraded %s',
  async ([, since]) => {
    const { agency, close } = await upgrade('from a backup', ...since);
    onTestFinished(close);

    expect(await causeOrOk(runPay(agency, SUMMER))).toBe('restore_unconfirmed');
    const { restore } = await agency.call(agencyEndpoints.getRestore);
    expect(restore.backupAt).toMatch(/^2027-01-07T23:4/);
    await agency.call(agencyEndpoints.confirmRestore, { params: restore });
    expect(await causeOrOk(runPay(agency, SUMMER))).toBe('ok');
  },
);

it.for([
  ['that was compacted', 'in place', ['vacuum (full, freeze)']],
  [
    'that has paid since its restore',
    'from a backup',
    [CHANGE_A_BOOKING, MAKE_A_PAYMENT],
  ],
] as const)('keeps pay runs going in a database %s', async ([, as, since]) => {
  const { agency, close } = await upgrade(as, ...since);
  onTestFinished(close);

  expect(await causeOrOk(runPay(agency, SUMMER))).toBe('ok');
});

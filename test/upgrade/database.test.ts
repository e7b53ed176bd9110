import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { runPay } from '../../server/test/paperwork';
import { FOLDER, it } from './first-release';
import answers from './first-release/answers.json';

it('answers with every record as the first release did', async ({
  upgraded: { agency, signIn },
}) => {
  expect(await agency.call(agencyEndpoints.getAgency)).toMatchObject(
    answers.agency,
  );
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

it('corrects nothing that the first release paid, and still holds what it held', async ({
  upgraded: { agency },
}) => {
  const { items, skipped } = await runPay(agency, {
    periodStart: '2026-06-01',
    periodEnd: '2026-07-31',
  });

  expect(items).toEqual([]);
  expect(skipped.map(({ date, code }) => [date, code])).toEqual([
    ['2026-06-17', 'flagged'],
    ['2026-06-18', 'missing_check_out'],
    ['2026-06-19', 'open_query'],
  ]);
});

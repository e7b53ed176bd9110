import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures';
import { byId, reviewOf } from '../../../test/paperwork';

const request = (talent, fields = {}) =>
  talent.call(endpoints.requestTimeOff, {
    body: { startDate: '2127-03-01', endDate: '2127-03-01', ...fields },
  });
const remove = (talent, timeOff) =>
  talent.call(endpoints.deleteTimeOff, byId(timeOff));

it('takes a single day, once', async ({ agency, talent }) => {
  const id = randomUUID();
  const [timeOff, repeat] = await Promise.all([
    request(talent, { id }),
    request(talent, { id }),
  ]);

  expect(timeOff).toMatchObject({
    startDate: '2127-03-01',
    status: 'requested',
  });
  expect((await agency.call(agencyEndpoints.listTimeOff)).items).toEqual([
    repeat,
  ]);
});

it('refuses an end before the start', async ({ talent }) => {
  await expect(
    request(talent, { endDate: '2127-02-28' }),
  ).rejects.toMatchObject({
    fields: { endDate: expect.stringContaining('before the start') },
  });
});

it('lets only its owner delete a request, and only until it is reviewed', async ({
  agency,
  talent,
}) => {
  const waiting = await request(talent);
  const approved = await reviewOf('TimeOff')(agency, await request(talent));

  await expect(remove(await agency.addTalent(), waiting)).rejects.toMatchObject(
    { code: 'not_found' },
  );
  await expect(remove(talent, approved)).rejects.toMatchObject({
    code: 'wrong_state',
  });
  await remove(talent, waiting);

  expect((await talent.call(endpoints.listTimeOff)).items).toEqual([approved]);
});

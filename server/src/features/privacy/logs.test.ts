import { endpoints } from '@callmark/contract';
import { expect, it, onTestFinished } from 'vitest';
import { addCareer } from '../../../test/career';
import { startTestServer } from '../../../test/harness';
import { eventually } from '../../../test/mail';

it('logs each request by its id, with no personal field or secret, even when it fails', async () => {
  const lines = [];
  const server = await startTestServer({
    env: { LOG_LEVEL: 'trace' },
    logDestination: { write: line => lines.push(line) },
  });
  onTestFinished(server.close);
  const agency = await server.addAgency();
  const { talent, trace, traces, photo } = await addCareer(agency);
  const { accessToken, refreshToken } = talent.session;
  const { url: feed } = await talent.call(endpoints.createCalendarFeed);

  await fetch(feed);
  await fetch(`${server.url}/${trace}?email=${trace}`);
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    body: `{${trace}`,
  });
  await talent.send(endpoints.getMedia, { params: photo });
  await talent.call(endpoints.login, { body: talent.login });
  await talent.call(endpoints.refresh, { body: { refreshToken } });
  await server.context.db.execute(
    "alter table talent add check (postcode <> 'N1')",
  );
  const failed = await talent.send(endpoints.editProfile, {
    body: { lastName: trace, postcode: 'N1' },
  });
  expect(failed.status).toBe(500);

  const itsLines = () =>
    lines
      .map(line => JSON.parse(line))
      .filter(({ reqId }) => reqId === failed.headers.get('x-request-id'));
  await eventually(() => itsLines().length === 2);
  expect(itsLines()).toMatchObject([
    { err: { code: '23514' } },
    { res: { method: 'PATCH', route: '/me', status: 500 } },
  ]);
  const secrets = [
    talent.login.password,
    accessToken,
    refreshToken,
    agency.token,
    feed.split('/').at(-1),
    '$argon2',
  ];
  expect(
    [...traces, ...secrets].filter(value => lines.join().includes(value)),
  ).toEqual([]);
});

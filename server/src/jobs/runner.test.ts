import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../test/database';
import { freePort, startTestServer } from '../../test/harness';
import { eventually } from '../../test/mail';
import { outcomeOf } from '../../test/outcomes';

/** A new database behind a cable that can be pulled. */
async function databaseOnCable() {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const url = new URL(database.url);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const relay = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  const port = await freePort();
  url.host = `127.0.0.1:${port}`;
  const plug = () => once(relay.listen(port, '127.0.0.1'), 'listening');
  function pull() {
    relay.close();
    sockets.forEach(socket => socket.destroy());
  }
  await plug();
  onTestFinished(pull);
  return { url: url.href, plug, pull };
}

it('says that it is unavailable while the database is, and then runs jobs again', async () => {
  const cable = await databaseOnCable();
  const sent = [];
  const server = await startTestServer({
    env: { DATABASE_URL: cable.url, LOG_LEVEL: 'silent' },
    mailer: {
      async send({ to }) {
        if (sent.push(to) === 1) {
          cable.pull();
        }
      },
    },
  });
  onTestFinished(server.close);
  const agency = await server.addAgency();
  const invite = email =>
    outcomeOf(
      agency.call(agencyEndpoints.addTalent, {
        body: { firstName: 'Sam', lastName: 'Reid', email },
      }),
    );

  await invite('before@example.test');
  await eventually(() => sent.length > 0);
  const body = {
    email: 'sam@example.test',
    password: 'any',
    refreshToken: 'any',
  };
  for (const endpoint of [endpoints.login, endpoints.refresh]) {
    expect(await outcomeOf(server.guest.call(endpoint, { body }))).toBe(
      'unavailable',
    );
  }

  await cable.plug();
  expect(await invite('after@example.test')).toBe('ok');
  await eventually(() => sent.includes('after@example.test'));
});

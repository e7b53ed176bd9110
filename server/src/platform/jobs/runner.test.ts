import { setImmediate as nextTurn } from 'node:timers/promises';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../../test/database';
import { startTestServer } from '../../../test/harness';
import { eventually } from '../../../test/mail';
import { outcomeOf } from '../../../test/outcomes';
import { startRelay } from '../../../test/relay';
import { TASKS } from '../../features';
import { migrate } from '../../migrate';
import { connect } from '../db/database';
import { createLogger } from '../http/logging';
import { startJobs } from './runner';
import { guardPool } from './runner-guards';

it('says that it is unavailable while the database is, and then runs jobs again', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const relay = await startRelay(database.url);
  const sent = [];
  const server = await startTestServer({
    env: { DATABASE_URL: relay.url, LOG_LEVEL: 'silent' },
    mailer: {
      async send({ to }) {
        if (sent.push(to) === 1) {
          relay.become('cut');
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

  relay.become('up');
  expect(await invite('after@example.test')).toBe('ok');
  await eventually(() => sent.includes('after@example.test'));
});

it('stops without an unhandled error when the database goes while it starts to listen', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const relay = await startRelay(database.url);
  const { db, pool } = connect(relay.url);
  await migrate(pool);
  await Promise.all([1, 2, 3, 4].map(() => pool.query('select')));

  const jobs = await startJobs(
    { db, pool, log: createLogger('silent') },
    TASKS,
  );
  relay.become('silent');
  await nextTurn();
  const stopped = jobs.stop();
  await nextTurn();
  relay.become('cut');

  await stopped;
  await pool.end();
  expect(pool.totalCount).toBe(0);
});

it('gives no connection back to the pool once it has stopped answering', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const { pool } = connect(database.url);
  onTestFinished(() => pool.end());
  async function keptAfter(query) {
    const client = await guardPool(pool).connect();
    await expect(client.query(query)).rejects.toThrow();
    client.release();
    return pool.totalCount;
  }

  expect(await keptAfter('select 1 / 0')).toBe(1);
  expect(
    await keptAfter({ text: 'select pg_sleep(60)', query_timeout: 1 }),
  ).toBe(0);
});

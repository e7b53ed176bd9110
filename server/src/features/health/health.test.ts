import { endpoints } from '@callmark/contract';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../../test/database';
import { startTestServer } from '../../../test/harness';
import { startRelay } from '../../../test/relay';

it.each(['cut', 'silent'])(
  'is unavailable while the way to the database is %s, and no longer',
  async state => {
    const database = await createThrowawayDatabase();
    const relay = await startRelay(database.url);
    const server = await startTestServer({
      env: { DATABASE_URL: relay.url, LOG_LEVEL: 'silent' },
    });
    onTestFinished(() => server.close().then(database.drop));
    const health = () => server.guest.call(endpoints.health);

    expect(await health()).toEqual({ status: 'ok' });
    relay.become(state);
    await expect(health()).rejects.toMatchObject({
      status: 503,
      code: 'unavailable',
    });
    relay.become('cut');
    relay.become('up');
    await expect.poll(health).toEqual({ status: 'ok' });
  },
);

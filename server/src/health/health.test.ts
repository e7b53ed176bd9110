import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { endpoints } from '@callmark/contract';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../test/database';
import { startTestServer } from '../../test/harness';

/** A network between the server and its database, which can fall silent or be cut. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const ends = new Set<Socket>();
  let state = 'up';
  function pass(from: Socket, to: Socket) {
    ends.add(from);
    from
      .on('data', data =>
        state === 'cut' ? from.destroy() : state === 'up' && to.write(data),
      )
      .on('error', () => {})
      .on('close', () => to.destroy());
  }
  const relay = createServer(near => {
    const far = connect(target);
    pass(near, far);
    pass(far, near);
  }).listen(0, '127.0.0.1');
  await once(relay.unref(), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    become(next: string) {
      state = next;
      if (next !== 'silent') {
        ends.forEach(end => end.destroy());
      }
    },
  };
}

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
    relay.become('up');
    await expect.poll(health, { timeout: 30_000 }).toEqual({ status: 'ok' });
  },
);

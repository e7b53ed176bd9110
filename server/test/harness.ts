import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { NewAgency } from '@callmark/contract';
import { createAgency } from '../src/features/agencies/create-agency';
import { readSettings } from '../src/platform/settings';
import { type ServerOverrides, startServer } from '../src/server';
import { actAsAgency, unique } from './actors';
import { createClient } from './client';
import { createThrowawayDatabase } from './database';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** For a server that runs beside another, so that a file keeps to its share of PostgreSQL's connections. */
export const SMALL_POOL = { DATABASE_POOL_SIZE: '8' };

interface Options extends ServerOverrides {
  /** Give another server's `shared` to run a second one on its database and files. */
  env?: Record<string, string>;
  /** Reads an invitation's code from the mail, where the server has any. */
  mailedCode?: (email: string) => Promise<string>;
}

/** The real server, on a database and a media folder that `close` removes. */
export async function startTestServer({
  env = {},
  mailedCode,
  ...overrides
}: Options = {}) {
  const database = env.DATABASE_URL ? null : await createThrowawayDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'callmark-media-'));
  const port = env.PORT ?? String(await freePort());
  const settings = readSettings({
    DATABASE_URL: database?.url,
    MEDIA_DIR: mediaDir,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: port,
    LOG_LEVEL: 'error',
    ...env,
  });
  const { context, close } = await startServer(settings, overrides);
  const url = settings.PUBLIC_URL;

  return {
    url,
    context,
    shared: {
      DATABASE_URL: settings.DATABASE_URL,
      MEDIA_DIR: settings.MEDIA_DIR,
      ...SMALL_POOL,
    },
    guest: createClient(url),
    async addAgency(fields: Partial<NewAgency> = {}) {
      const made = await createAgency(context.db, {
        name: 'Northlight Events',
        slug: `agency-${unique()}`,
        timezone: 'Europe/London',
        currency: 'GBP',
        ...fields,
      });
      return actAsAgency(url, made, mailedCode);
    },
    async close() {
      await close();
      await database?.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, vi } from 'vitest';
import { createAgency } from '../../src/features/agencies/create-agency';
import { incomingFolder } from '../../src/features/media/disk';
import { migrate } from '../../src/migrate';
import { connect } from '../../src/platform/db/database';
import {
  actAsAgency,
  type TestAgency,
  type TestTalent,
  unique,
} from '../actors';
import { createThrowawayDatabase } from '../database';
import { freePort } from '../harness';
import { eventually } from '../mail';
import { startRelay } from '../relay';
import { startProcess } from './server-process';

// A test may start the server three times.
vi.setConfig({ testTimeout: 180_000 });

/** The server as a process of its own, with a relay on the way to its database. */
async function openSite() {
  const database = await createThrowawayDatabase();
  const { db, pool } = connect(database.url);
  pool.options.application_name = 'test';
  await migrate(pool);
  const relay = await startRelay(database.url);
  const port = await freePort();
  const env = {
    DATABASE_URL: relay.url,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'callmark-media-')),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: port,
  };
  const rows = async (query: string) => (await pool.query(query)).rows;
  const backends = `pg_stat_activity where datname = current_database()
    and backend_type = 'client backend' and application_name <> 'test'`;

  /** Holds the server up at these tables until `during` has ended. */
  const holding =
    (mode: string) =>
    <Value>(tables: string, during: () => Promise<Value>) =>
      db.transaction(async tx => {
        await tx.execute(`lock table ${tables} in ${mode} mode`);
        return during();
      });

  const site = {
    url: env.PUBLIC_URL,
    server: await startProcess(env),
    relay,
    rows,
    halfReceived: () => readdir(incomingFolder(env.MEDIA_DIR)),
    dropConnections: () =>
      rows(`select pg_terminate_backend(pid) from ${backends}`),

    async restart(settings = {}, fileBlocks?: string) {
      await site.server.end('SIGKILL');
      site.server = await startProcess({ ...env, ...settings }, fileBlocks);
    },

    async addAgency() {
      const made = await createAgency(db, {
        name: 'Northlight Events',
        slug: `agency-${unique()}`,
        timezone: 'Europe/London',
        currency: 'GBP',
      });
      return actAsAgency(env.PUBLIC_URL, made);
    },

    holdingWrites: holding('share'),
    holdingReads: holding('access exclusive'),
    untilHeld: (count: number) =>
      eventually(async () => {
        const held = `select from ${backends} and wait_event_type = 'Lock'`;
        return (await rows(held)).length === count;
      }),

    async close() {
      await site.server.end('SIGKILL');
      relay.become('cut');
      await pool.end();
      await database.drop();
      await rm(env.MEDIA_DIR, { recursive: true });
    },
  };
  return site;
}

/** One site a file; a new agency and person for each test that names them. */
export const it = test.extend<{
  site: Awaited<ReturnType<typeof openSite>>;
  agency: TestAgency;
  talent: TestTalent;
}>({
  site: [
    async ({}, provide) => {
      const site = await openSite();
      await provide(site);
      await site.close();
    },
    { scope: 'file' },
  ],
  agency: async ({ site }, provide) => provide(await site.addAgency()),
  talent: async ({ agency }, provide) => provide(await agency.addTalent()),
});

import { cp, readFile } from 'node:fs/promises';
import { endpoints, type Session } from '@callmark/contract';
import { test } from 'vitest';
import { connect } from '../../server/src/platform/db/database';
import { actAsAgency, actAsTalent } from '../../server/test/actors';
import { createThrowawayDatabase } from '../../server/test/database';
import { startTestServer } from '../../server/test/harness';
import { type RunningApp, startApp } from '../running-app';
import answers from './first-release/answers.json';
import phone from './first-release/phone.json';

// Release 1.0.0 wrote everything in first-release/: a database with its media,
// what its API answered, and Maya's phone. Never edit or regenerate those files.

export const FOLDER = 'test/upgrade/first-release';

export async function restore(url: string) {
  const { pool } = connect(url);
  await pool.query(await readFile(`${FOLDER}/database.sql`, 'utf8'));
  // The upgrade happens on the day of the capture, whenever the test runs.
  await pool.query(`
    update public.sessions set expires_at = now() + interval '90 days';
    update public.token_pairs set access_expires_at = now() + interval '15 minutes';
  `);
  await pool.end();
}

async function upgrade() {
  const database = await createThrowawayDatabase();
  await restore(database.url);
  const server = await startTestServer({ env: { DATABASE_URL: database.url } });
  await cp(`${FOLDER}/media`, server.shared.MEDIA_DIR, { recursive: true });

  return {
    server,
    agency: actAsAgency(server.url, answers),
    async signIn(email: string) {
      const session = await server.guest.call(endpoints.login, {
        body: { email, password: answers.password },
      });
      return actAsTalent(server.url, session as Session);
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

/** `upgraded` is today's server on the old database. `app` is today's app on the old phone, with no signal. */
export const it = test.extend<{
  upgraded: Awaited<ReturnType<typeof upgrade>>;
  app: RunningApp;
}>({
  upgraded: async ({}, provide) => {
    const upgraded = await upgrade();
    await provide(upgraded);
    await upgraded.close();
  },
  app: async ({ upgraded }, provide) => {
    const app = await startApp(upgraded.server.url);
    await app.relaunch(() => {
      app.phone.online = false;
      app.phone.vault = phone.vault;
      app.phone.storage.clear();
      for (const [key, value] of Object.entries(phone.storage)) {
        app.phone.storage.set(key, value);
      }
      for (const [name, base64] of Object.entries(phone.files)) {
        app.phone.keptFiles.set(name, Buffer.from(base64, 'base64'));
      }
    });
    await provide(app);
    app.stop();
    await app.idle();
  },
});

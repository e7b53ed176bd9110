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

/** Makes each row's stamp agree with its writer again, as in the database that the dump was taken from. */
const RESTAMP = `do $$
  declare stamped regclass;
  begin
    for stamped in select tgrelid from pg_trigger where tgname = 'stamp' loop
      execute format('alter table %s disable trigger stamp', stamped);
      execute format('update %s set xid = pg_current_xact_id()', stamped);
      execute format('alter table %s enable trigger stamp', stamped);
    end loop;
  end $$`;

export async function load(url: string, as: 'in place' | 'from a backup') {
  const { pool } = connect(url);
  await pool.query(await readFile(`${FOLDER}/database.sql`, 'utf8'));
  if (as === 'in place') {
    await pool.query(RESTAMP);
  }
  // The upgrade happens on the day of the capture, whenever the test runs.
  await pool.query(`
    update public.sessions set expires_at = now() + interval '90 days';
    update public.token_pairs set access_expires_at = now() + interval '15 minutes';
  `);
  await pool.end();
}

/** The statements stand for what release 1.0.0 did after the capture. */
export async function upgrade(
  as: Parameters<typeof load>[1],
  ...statements: string[]
) {
  const database = await createThrowawayDatabase();
  await load(database.url, as);
  const { pool } = connect(database.url);
  for (const statement of statements) {
    await pool.query(statement);
  }
  await pool.end();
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
    const upgraded = await upgrade('in place');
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

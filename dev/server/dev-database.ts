import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { connect } from '../../server/src/platform/db/database';
import type { Sample } from '../sample/people';
import { CannotStart } from './cannot-start';
import type { DevSettings } from './dev-settings';

/** Only a database with this comment is ever dropped. */
const OURS = 'Callmark sample data';

async function query(
  url: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResultRow[]> {
  const { pool } = connect(url);
  try {
    return (await pool.query(text, values)).rows;
  } finally {
    await pool.end();
  }
}

function samplePath({ folder }: DevSettings): string {
  return join(folder, 'sample.json');
}

export async function keepSample(
  settings: DevSettings,
  sample: Sample,
): Promise<void> {
  await mkdir(settings.folder, { recursive: true });
  await writeFile(samplePath(settings), JSON.stringify(sample));
}

/** Null unless the folder and the database belong together, and the first test login still has an account. */
async function keptSample(settings: DevSettings): Promise<Sample | null> {
  const sample: Sample | null = JSON.parse(
    await readFile(samplePath(settings), 'utf8').catch(() => 'null'),
  );
  if (!sample) {
    return null;
  }
  const [lead] = await query(
    settings.server.DATABASE_URL,
    'select status from talent where id = $1',
    [sample.leadId],
  );
  return lead?.status === 'active' ? sample : null;
}

async function prepare(settings: DevSettings): Promise<Sample | null> {
  const { adminUrl, database, folder } = settings;
  const [existing] = await query(
    adminUrl,
    "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
    [database],
  );
  const sample = existing && (await keptSample(settings));
  if (sample) {
    return sample;
  }
  if (existing && existing.comment !== OURS) {
    throw new CannotStart(
      `The database ${database} was made by something else: drop it, or set DEV_DATABASE to another name.`,
    );
  }
  await query(adminUrl, `drop database if exists "${database}"`);
  await rm(folder, { recursive: true, force: true });
  await query(adminUrl, `create database "${database}"`);
  await query(adminUrl, `comment on database "${database}" is '${OURS}'`);
  return null;
}

function advice(error: unknown, { adminUrl, database }: DevSettings): string {
  const IN_USE = '55006';
  const { host } = new URL(adminUrl);
  if (error instanceof pg.DatabaseError && error.code === IN_USE) {
    return `The database ${database} is in use: stop what is using it, or set DEV_DATABASE to another name.`;
  }
  // pg reports a missing password itself, as a plain error.
  return error instanceof pg.DatabaseError || /password/.test(String(error))
    ? `PostgreSQL at ${host} refused (${(error as Error).message}): set DATABASE_URL to postgres://USER:PASSWORD@${host}, with a user who may create databases.`
    : `PostgreSQL is not answering at ${host}: start it, or set DATABASE_URL to its address.`;
}

/** Returns the sample of an earlier start, or with null and an empty database. */
export async function prepareDatabase(
  settings: DevSettings,
): Promise<Sample | null> {
  try {
    return await prepare(settings);
  } catch (error) {
    throw error instanceof CannotStart
      ? error
      : new CannotStart(advice(error, settings));
  }
}

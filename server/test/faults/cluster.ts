import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { freePort } from '../harness';
import { createProgramFolder } from './programs';

/** A PostgreSQL of the caller's own, to stop, crash and restore. Its data is in the folder `data`. */
export async function startCluster(settings = '') {
  const { folder, shell } = await createProgramFolder();
  const port = await freePort();
  const server = `postgres://callmark@127.0.0.1:${port}`;
  const url = `${server}/callmark`;
  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;

  const start = () => shell('pg_ctl start -D data -l log');
  /** `immediate` is a crash: nothing more is written, and the next start recovers. */
  const stop = (mode: 'fast' | 'immediate' = 'fast') =>
    shell(`pg_ctl stop -D data -m ${mode}`);
  const administer = (...statements: string[]) =>
    shell(
      `psql ${adminUrl} ${statements.map(each => `-c "${each}"`).join(' ')}`,
    );

  /** The server's role has no privilege beyond owning its database. */
  async function create() {
    await shell(
      'rm -rf data && initdb data -U postgres -A trust -E UTF8 --no-sync',
    );
    await appendFile(
      join(folder, 'data/postgresql.conf'),
      `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\n${settings}\n`,
    );
    await start();
    await administer(
      'create role callmark login',
      'create database callmark owner callmark',
    );
  }
  await create();

  return {
    url,
    adminUrl,
    shell,
    administer,
    create,
    start,
    stop,
    async drop() {
      await stop('immediate').catch(() => {});
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

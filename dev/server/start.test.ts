import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../server/test/database';
import { freePort } from '../../server/test/harness';
import { prepareDatabase } from './dev-database';
import { readDevSettings } from './dev-settings';
import { requireFreePort } from './ports';

it('says what to do when PostgreSQL is down, and keeps its password out of it', async () => {
  const host = `127.0.0.1:${await freePort()}`;
  const settings = readDevSettings({
    DATABASE_URL: `postgres://me:secret@${host}`,
  });
  await expect(prepareDatabase(settings)).rejects.toMatchObject({
    message: `PostgreSQL is not answering at ${host}: start it, or set DATABASE_URL to its address.`,
  });
});

it('says what to do when a port is taken', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => {
    other.close();
  });
  await once(other, 'listening');
  const { port } = other.address() as AddressInfo;
  await expect(requireFreePort(port)).rejects.toThrow(
    `Port ${port} is taken: stop what is using it, or set PORT to another.`,
  );
});

it('leaves alone a database that it did not make', async () => {
  const { name, drop } = await createThrowawayDatabase();
  onTestFinished(drop);
  const settings = readDevSettings({ ...process.env, DEV_DATABASE: name });
  await expect(prepareDatabase(settings)).rejects.toThrow(
    'was made by something else',
  );
});

it('takes only the server and the user from DATABASE_URL', () => {
  const { server } = readDevSettings({
    DATABASE_URL: 'postgres://me@localhost:5433/payroll?sslmode=disable',
  });
  expect(server.DATABASE_URL).toBe(
    'postgres://me@localhost:5433/callmark_dev?sslmode=disable',
  );
});

it('names a setting that it cannot read', () => {
  expect(() => readDevSettings({ PORT: 'eighty' })).toThrow(
    'PORT must be a port number.',
  );
});

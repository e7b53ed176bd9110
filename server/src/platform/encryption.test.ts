import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { loseKeys } from '../../test/keys';
import { decrypt, encrypt, ensureKey } from './encryption';

const it = test.extend<{ folder: string }>({
  async folder({}, provide) {
    const parent = await mkdtemp(join(tmpdir(), 'callmark-keys-'));
    await provide(join(parent, 'media'));
    await rm(parent, { recursive: true });
  },
});

it('reads back what several encrypted at once, before there was any key', async ({
  folder,
}) => {
  const secrets = ['a', 'contraseña 🔑', 'key-0123456789abcdef:a:b:c', 'a'];
  const stored = await Promise.all(secrets.map(each => encrypt(folder, each)));

  expect(new Set(stored).size).toBe(4);
  expect(await Promise.all(stored.map(each => decrypt(folder, each)))).toEqual(
    secrets,
  );
  const { mode } = await stat(join(folder, await ensureKey(folder)));
  expect(mode.toString(8)).toBe('100600');
});

it('names a lost key, and reads old and new secrets once it is back', async ({
  folder,
}) => {
  const old = await encrypt(folder, 'old');
  const name = await ensureKey(folder);
  const putBack = await loseKeys(folder);
  const later = await encrypt(folder, 'later');

  await expect(decrypt(folder, old)).rejects.toThrow(
    `the file ${name} in MEDIA_DIR`,
  );
  await putBack();
  expect(await decrypt(folder, old)).toBe('old');
  expect(await decrypt(folder, later)).toBe('later');
});

it('refuses a value that was altered', async ({ folder }) => {
  const stored = await encrypt(folder, 'secret');
  await expect(decrypt(folder, `${stored}AAAA`)).rejects.toThrow(
    'unable to authenticate',
  );
});

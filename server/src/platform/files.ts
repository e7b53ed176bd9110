import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Takes a file or a folder. */
export async function flush(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Nobody sees half of the file, only this user can read it, and it outlives a power cut. */
export async function replaceFile(
  path: string,
  content: string | Buffer,
): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  try {
    await writeFile(draft, content, { flush: true, mode: 0o600 });
    await rename(draft, path);
    await flush(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
}

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { pathOfFile } from './disk';
import { media } from './tables';

/**
 * What two uploads of the same picture share. It is worked out when first asked for, so
 * check-in photos cost nothing. A file that is missing from the disk matches only itself.
 */
export async function digestOf(
  tx: Database,
  mediaDir: string,
  key: string,
): Promise<string> {
  const file = found(await tx.select().from(media).where(eq(media.key, key)));
  if (file.sha256) {
    return file.sha256;
  }
  const content = await readFile(pathOfFile(mediaDir, file)).catch(
    (error: NodeJS.ErrnoException) =>
      error.code === 'ENOENT' ? key : Promise.reject(error),
  );
  const sha256 = createHash('sha256').update(content).digest('hex');
  await tx.update(media).set({ sha256 }).where(eq(media.key, key));
  return sha256;
}

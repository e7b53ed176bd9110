import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, toIso } from '@callmark/contract';
import { and, eq, gt, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import type { Task } from '../../platform/jobs/queue';
import { folderOf, incomingFolder, pathOfFile } from './disk';
import { media } from './tables';
import { isUnreferenced } from './uses';

const UNREFERENCED_MS = 30 * DAY_MS;
const KEYS_AT_A_TIME = 500;

/** What a process left behind when it died during an upload. */
async function sweepIncoming(mediaDir: string, now: number): Promise<void> {
  const folder = incomingFolder(mediaDir);
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // An upload under way may have moved on since the folder was read.
    const written = await stat(path).catch(() => null);
    if (written && written.mtimeMs < now - DAY_MS) {
      await rm(path, { force: true });
    }
  }
}

/** A page at a time, so that no statement or transaction outlasts the database's time limits. */
async function* keysWhere(
  db: Database,
  condition: SQL,
): AsyncGenerator<string[]> {
  let last: string | undefined = '';
  while (last !== undefined) {
    const page: { key: string }[] = await db
      .select({ key: media.key })
      .from(media)
      .where(and(gt(media.key, last), condition))
      .orderBy(media.key)
      .limit(KEYS_AT_A_TIME);
    yield page.map(({ key }) => key);
    last = page[KEYS_AT_A_TIME - 1]?.key;
  }
}

/** Removes the uploads that no record has named for 30 days, and counts them. */
export async function sweepUploads(
  db: Database,
  mediaDir: string,
  now: number = Date.now(),
): Promise<number> {
  const lastWanted = sql`coalesce(${media.releasedAt}, ${media.createdAt})`;
  const isOld = lt(lastWanted, toIso(now - UNREFERENCED_MS));
  let count = 0;
  for await (const keys of keysWhere(db, isOld)) {
    count += await db.transaction(async tx => {
      const swept = await tx
        .delete(media)
        .where(and(inArray(media.key, keys), isOld, ...isUnreferenced))
        .returning({ talentId: media.talentId, key: media.key });
      for (const file of swept) {
        await rm(pathOfFile(mediaDir, file), { force: true });
      }
      return swept.length;
    });
  }
  await sweepIncoming(mediaDir, now);
  return count;
}

/**
 * Call it last in the erasing transaction, once no record names the files. If
 * the disk refuses, the erasure fails as a whole and can be asked for again.
 */
export async function removeFilesOf(
  tx: Database,
  mediaDir: string,
  talentId: string,
): Promise<void> {
  await tx.delete(media).where(eq(media.talentId, talentId));
  await rm(folderOf(mediaDir, talentId), { recursive: true, force: true });
}

export const uploadSweep: Task = {
  name: 'sweep_uploads',
  cron: { times: '37 3 * * *', options: 'max=3&fill=1d' },
  async run({ db, settings, log }) {
    const count = await sweepUploads(db, settings.MEDIA_DIR);
    log.info({ count }, 'swept unreferenced uploads');
  },
};

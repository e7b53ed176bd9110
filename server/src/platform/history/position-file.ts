import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { unwrapped } from '../db/errors';
import { replaceFile } from '../files';
import type { Task } from '../jobs/queue';
import { found } from '../refusal';
import { hashSecret } from '../secrets';
import {
  CURRENT_POSITION,
  type CurrentPosition,
  IS_AS_WRITTEN,
  parseCurrentPosition,
  parsePosition,
} from './position';
import { locate, NEXT_BEAT, recordRun } from './runs';
import { databaseHistory } from './tables';

// The database's position is also kept in the media folder, so that a rolled-back
// disk is noticed without waiting for a phone to bring a mark from the lost time.

async function readPosition(db: Database): Promise<CurrentPosition> {
  const { value } = found(
    await db.select({ value: CURRENT_POSITION }).from(sql`(select) one_row`),
  );
  return (
    parseCurrentPosition(value) ?? recordRun(db).then(() => readPosition(db))
  );
}

/** Each history has its own, so a file from another database says nothing about this one. */
function pathFor({ settings }: Context, { secret }: CurrentPosition): string {
  return join(
    settings.MEDIA_DIR,
    `position-${hashSecret(secret).slice(0, 16)}`,
  );
}

/** Records a restore if the database is behind the position on file. */
export async function checkForRestore(context: Context): Promise<void> {
  const { db } = context;
  const before = await readPosition(db);
  const noted = parsePosition(
    await readFile(pathFor(context, before), 'utf8').catch(() => ''),
  );
  // Read again, since another process may just have written the file.
  const now = await readPosition(db);
  if (noted && now.secret === before.secret) {
    await locate(db, noted, now);
  }
}

/** Call it after committing something whose loss must never go unnoticed. It never rejects. */
export async function notePosition(context: Context): Promise<void> {
  const { db, log } = context;
  try {
    await checkForRestore(context);
    await db.update(databaseHistory).set(NEXT_BEAT).where(IS_AS_WRITTEN);
    const now = await readPosition(db);
    await replaceFile(pathFor(context, now), now.text);
  } catch (error) {
    log.warn(
      { err: unwrapped(error) },
      "the database's position was not noted",
    );
  }
}

export const positionNote: Task = {
  name: 'note_position',
  cron: { times: '* * * * *', options: 'max=1' },
  run: notePosition,
};

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { DAY_MS, isFileType, type Media, toIso } from '@callmark/contract';
import { and, eq, gt, sum } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { found, Refusal } from '../../platform/refusal';
import { limitConcurrency } from './concurrency';
import { moveIntoPlace } from './disk';
import { cleanImage } from './images';
import type { IncomingFile } from './receive';
import { media } from './tables';

/** So that one account cannot fill the disk on which everyone's check-ins depend. */
const MAX_BYTES_A_DAY = 2_000_000_000;

async function requireAllowance(db: Database, talentId: string): Promise<void> {
  const { bytes } = found(
    await db
      .select({ bytes: sum(media.size) })
      .from(media)
      .where(
        and(
          eq(media.talentId, talentId),
          gt(media.createdAt, toIso(Date.now() - DAY_MS)),
        ),
      ),
  );
  if (Number(bytes) >= MAX_BYTES_A_DAY) {
    throw new Refusal('too_many_uploads');
  }
}

async function clean(file: IncomingFile): Promise<Media> {
  if (file.size === 0) {
    throw new Refusal('file_empty');
  }
  const type = await limitConcurrency(() => fileTypeFromFile(file.path));
  if (!type || !isFileType(type.mime)) {
    throw new Refusal('wrong_type');
  }
  return {
    key: `${randomUUID()}.${type.ext}`,
    mimeType: type.mime,
    size:
      type.mime === 'application/pdf'
        ? file.size
        : await cleanImage(file, type.mime),
  };
}

/** Any upload may be a check-in's photo, so each uses the reserved connections. */
export async function keepUpload(
  { reserved: { db }, admission: { clockings }, settings }: Context,
  caller: TalentCaller,
  incoming: IncomingFile,
): Promise<Media> {
  try {
    await clockings.run(caller.agency.id, () =>
      requireAllowance(db, caller.talentId),
    );
    const file = await clean(incoming);
    const row = { ...file, ...ownerOf(caller) };
    // The row goes first: after a crash the sweep finds a row, but not a stray file.
    await clockings.run(caller.agency.id, () => db.insert(media).values(row));
    await limitConcurrency(
      moveIntoPlace,
      settings.MEDIA_DIR,
      incoming.path,
      row,
    );
    return file;
  } catch (error) {
    await rm(incoming.path, { force: true });
    throw error;
  }
}

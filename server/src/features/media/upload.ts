import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { isFileType, type Media } from '@callmark/contract';
import { and, eq, gt, sql, sum } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { rowIf } from '../../platform/db/row-if';
import { ownerOf } from '../../platform/db/scope';
import { Refusal, refuseIf } from '../../platform/refusal';
import { limitFlushing, limitReading } from './concurrency';
import { moveIntoPlace } from './disk';
import { encodeAfresh, stripImage } from './images';
import type { IncomingFile } from './receive';
import { media } from './tables';

/** So that one account cannot fill the disk on which everyone's check-ins depend. */
const MAX_BYTES_A_DAY = 2_000_000_000;

/** The size is null for a picture that has yet to be encoded. */
async function inspect(
  file: IncomingFile,
): Promise<Omit<Media, 'size'> & { size: number | null }> {
  refuseIf(file.size === 0 ? 'file_empty' : null);
  const bytes = await readFile(file.path);
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !isFileType(type.mime)) {
    throw new Refusal('wrong_type');
  }
  return {
    key: `${randomUUID()}.${type.ext}`,
    mimeType: type.mime,
    size:
      type.mime === 'application/pdf'
        ? file.size
        : await stripImage(file, type.mime, bytes),
  };
}

/**
 * Any upload may be a check-in's photo, so each uses the reserved connections. It also takes as
 * few steps as it can, since on a busy server every one waits for a turn of the event loop.
 */
export function createUploadKeeper({
  reserved: { db },
  admission: { clockings },
  settings,
}: Context): (caller: TalentCaller, incoming: IncomingFile) => Promise<Media> {
  const sentToday = db
    .select({ bytes: sum(media.size) })
    .from(media)
    .where(
      and(
        eq(media.talentId, sql.placeholder('talentId')),
        gt(media.createdAt, sql`now() - interval '24 hours'`),
      ),
    );
  const insertIfAllowed = db
    .insert(media)
    .select(
      rowIf(
        media,
        ['key', 'agencyId', 'talentId', 'mimeType', 'size'],
        sql`coalesce(${sentToday}, 0) < ${MAX_BYTES_A_DAY}`,
      ),
    )
    .returning({ key: media.key })
    .prepare('add_media');

  return async (caller, incoming) => {
    try {
      const { size, ...name } = await limitReading(inspect, incoming);
      const file = { ...name, size: size ?? (await encodeAfresh(incoming)) };
      const row = { ...file, ...ownerOf(caller) };
      // The row goes first: after a crash the sweep finds a row, but not a stray file.
      const [added] = await clockings.run(caller.agency.id, () =>
        insertIfAllowed.execute(row),
      );
      refuseIf(added ? null : 'too_many_uploads');
      await limitFlushing(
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
  };
}

import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { isFileType, type Media } from '@callmark/contract';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { TalentCaller } from '../http/caller';
import { Refusal } from '../http/refusal';
import { ownerOf } from '../talent/ownership';
import { moveIntoPlace } from './disk';
import { cleanImage } from './images';
import type { IncomingFile } from './receive';
import { media } from './tables';

/** sharp and fsync each hold one of libuv's four threads, which password hashing needs too. */
const inTurn = pLimit(3);

async function clean({ path, size }: IncomingFile): Promise<Media> {
  const type = await fileTypeFromFile(path);
  if (!type || !isFileType(type.mime)) {
    throw new Refusal('wrong_type');
  }
  const file = { key: `${randomUUID()}.${type.ext}`, mimeType: type.mime };
  if (type.mime === 'application/pdf') {
    return { ...file, size };
  }
  const image = await cleanImage(path);
  await writeFile(path, image);
  return { ...file, size: image.length };
}

export async function keepUpload(
  { db, settings }: Context,
  caller: TalentCaller,
  incoming: IncomingFile,
): Promise<Media> {
  try {
    const file = await inTurn(clean, incoming);
    const row = { ...file, ...ownerOf(caller) };
    // The row goes first: after a crash the sweep finds a row, but not a stray file.
    await db.insert(media).values(row);
    await inTurn(moveIntoPlace, settings.MEDIA_DIR, incoming.path, row);
    return file;
  } catch (error) {
    await rm(incoming.path, { force: true });
    throw error;
  }
}

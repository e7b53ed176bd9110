import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { isFileType, type Media } from '@callmark/contract';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '../context';
import type { TalentCaller } from '../http/caller';
import { Refusal } from '../http/refusal';
import { ownerOf } from '../talent/ownership';
import { moveIntoPlace } from './disk';
import { cleanImage } from './images';
import type { IncomingFile } from './receive';
import { media } from './tables';
import { briefly } from './turns';

async function clean(file: IncomingFile): Promise<Media> {
  const type = await briefly(() => fileTypeFromFile(file.path));
  if (!type || !isFileType(type.mime)) {
    throw new Refusal('wrong_type');
  }
  return {
    key: `${randomUUID()}.${type.ext}`,
    mimeType: type.mime,
    size: type.mime === 'application/pdf' ? file.size : await cleanImage(file),
  };
}

export async function keepUpload(
  { db, settings }: Context,
  caller: TalentCaller,
  incoming: IncomingFile,
): Promise<Media> {
  try {
    const file = await clean(incoming);
    const row = { ...file, ...ownerOf(caller) };
    // The row goes first: after a crash the sweep finds a row, but not a stray file.
    await db.insert(media).values(row);
    await briefly(moveIntoPlace, settings.MEDIA_DIR, incoming.path, row);
    return file;
  } catch (error) {
    await rm(incoming.path, { force: true });
    throw error;
  }
}

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '@callmark/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from '../../platform/refusal';
import { incomingFolder, isDiskFault } from './disk';

export type IncomingFile = Pick<Express.Multer.File, 'path' | 'size'>;

function noFile(): Refusal {
  return new Refusal('invalid', { faults: { file: 'file_required' } });
}

function refusalFor(error: unknown): Refusal {
  switch (error instanceof multer.MulterError && error.code) {
    case 'LIMIT_FILE_SIZE':
      return new Refusal('too_large');
    case 'LIMIT_UNEXPECTED_FILE':
      return noFile();
    default:
      return new Refusal('unreadable_body');
  }
}

/** Streams the part named `file` to disk, and keeps nothing of one that fails. */
export function createReceiver(
  mediaDir: string,
): (request: Request, response: Response) => Promise<IncomingFile> {
  const folder = incomingFolder(mediaDir);
  const names = new WeakMap<Request, string>();
  const readBody = promisify(
    multer({
      storage: multer.diskStorage({
        destination: folder,
        filename: (request, _file, done) =>
          done(null, String(names.get(request))),
      }),
      limits: {
        fileSize: LIMITS.fileBytes,
        files: 1,
        parts: 10,
        fieldSize: 1024,
        fieldNestingDepth: 0,
      },
    }).single('file'),
  );

  return async (request, response) => {
    const name = randomUUID();
    names.set(request, name);
    try {
      await readBody(request, response);
    } catch (error) {
      // multer leaves the file behind if the disk refuses it after all of it has arrived.
      await rm(join(folder, name), { force: true });
      throw isDiskFault(error) ? error : refusalFor(error);
    }
    if (!request.file) {
      throw noFile();
    }
    return request.file;
  };
}

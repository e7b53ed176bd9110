import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { LIMITS } from '@callmark/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from '../http/refusal';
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

/** Streams the part named `file` to disk. multer removes one that is cut off or refused. */
export function createReceiver(
  mediaDir: string,
): (request: Request, response: Response) => Promise<IncomingFile> {
  const readBody = promisify(
    multer({
      storage: multer.diskStorage({
        destination: incomingFolder(mediaDir),
        filename: (_request, _file, done) => done(null, randomUUID()),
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
    try {
      await readBody(request, response);
    } catch (error) {
      throw isDiskFault(error) ? error : refusalFor(error);
    }
    if (!request.file) {
      throw noFile();
    }
    return request.file;
  };
}

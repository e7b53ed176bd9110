import { promisify } from 'node:util';
import {
  faultsOf,
  type ImportOptions,
  importOptionsSchema,
  LIMITS,
} from '@callmark/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { Refusal } from '../../platform/refusal';

/** In memory, since a sheet often holds more than is imported, such as bank accounts. */
const readParts = promisify(
  multer({
    limits: {
      fileSize: LIMITS.importBytes,
      files: 1,
      fields: 1,
      fieldSize: 2 ** 19,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

async function readOptions(
  request: Request,
  response: Response,
): Promise<unknown> {
  try {
    await readParts(request, response);
    const { options = '{}', ...others } = request.body ?? {};
    // A stray `dryRun` part must be refused, not ignored.
    return Object.keys(others).length > 0 ? null : JSON.parse(options);
  } catch (error) {
    const isLarge =
      error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw new Refusal(isLarge ? 'sheet_too_large' : 'unreadable_body');
  }
}

export async function receiveSheet(
  request: Request,
  response: Response,
): Promise<{ bytes: Buffer; options: ImportOptions }> {
  const options = importOptionsSchema.safeParse(
    await readOptions(request, response),
  );
  if (options.error || !request.file) {
    throw new Refusal('invalid', {
      faults: options.error ? faultsOf(options.error) : { file: 'required' },
    });
  }
  return { bytes: request.file.buffer, options: options.data };
}

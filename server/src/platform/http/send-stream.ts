import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** A caller who hangs up halfway is no fault of the server's. */
export async function sendStream(
  source: AsyncIterable<string | Buffer>,
  response: Response,
): Promise<void> {
  await pipeline(source, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}

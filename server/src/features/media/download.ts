import { open } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { Response } from 'express';
import type { Caller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { inScope } from '../../platform/db/scope';
import { sendStream } from '../../platform/http/send-stream';
import { found } from '../../platform/refusal';
import { pathOfFile } from './disk';
import { media } from './tables';

/** Talent get their own files, and an agency those of its people. */
export async function sendFile(
  { db, settings }: Context,
  caller: Caller,
  key: string,
  response: Response,
): Promise<void> {
  const file = found(
    await db
      .select()
      .from(media)
      .where(and(eq(media.key, key), inScope(media, caller))),
  );
  const handle = await open(pathOfFile(settings.MEDIA_DIR, file));
  // A PDF can hold scripts, which must never run as this origin.
  response.attachment(file.key).set({
    'Content-Type': file.mimeType,
    'Content-Length': file.size,
    'Content-Security-Policy': "default-src 'none'; sandbox",
  });
  await sendStream(handle.createReadStream(), response);
}

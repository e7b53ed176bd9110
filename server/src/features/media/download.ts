import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { and, eq, or } from 'drizzle-orm';
import type { Response } from 'express';
import { type Caller, rightsOf } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { sendStream } from '../../platform/http/send-stream';
import { found, refuseIf } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { documents } from '../documents/tables';
import { pathOfFile } from './disk';
import { thumbnailOf } from './images';
import { media } from './tables';
import { mayOpen } from './uses';

async function auditIfDocument(
  db: Database,
  caller: Caller,
  { talentId, key }: typeof media.$inferSelect,
): Promise<void> {
  const opened = await db
    .select({ recordId: documents.id })
    .from(documents)
    .where(and(eq(documents.talentId, talentId), eq(documents.fileKey, key)));
  await audit(
    db,
    caller,
    opened.map(({ recordId }) => ({
      action: 'document.opened',
      recordId,
      talentId,
      after: {},
    })),
  );
}

export async function sendFile(
  { db, settings }: Context,
  caller: Caller,
  { key, size }: { key: string; size?: 'thumbnail' },
  response: Response,
): Promise<void> {
  const { file, allowed } = found(
    await db
      .select({ file: media, allowed: mayOpen(caller) })
      .from(media)
      .where(
        and(
          eq(media.key, key),
          eq(media.agencyId, caller.agency.id),
          or(inScope(media, caller), mayOpen(caller)),
        ),
      ),
  );
  refuseIf(allowed ? null : 'forbidden');
  if (rightsOf(caller).onlyTalentId === null) {
    await auditIfDocument(db, caller, file);
  }
  const path = pathOfFile(settings.MEDIA_DIR, file);
  const small =
    size && file.mimeType !== 'application/pdf'
      ? await thumbnailOf(path)
      : null;
  const bytes = small
    ? Readable.from(small)
    : (await open(path)).createReadStream();
  // A PDF can hold scripts, which must never run as this origin.
  response.attachment(file.key).set({
    'Content-Type': file.mimeType,
    'Content-Length': small?.length ?? file.size,
    'Content-Security-Policy': "default-src 'none'; sandbox",
  });
  await sendStream(bytes, response);
}

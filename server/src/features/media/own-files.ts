import type { FileType } from '@callmark/contract';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { media } from './tables';

/**
 * Refuses unless each key names a file that the caller uploaded, and gives
 * their types. A `photo` must be an image; a `file` may be a PDF too.
 */
export async function requireOwnFiles(
  db: Database,
  caller: TalentCaller,
  keys: readonly (string | null | undefined)[],
  kind: 'photo' | 'file',
): Promise<{ key: string; mimeType: FileType }[]> {
  const named = [...new Set(keys)].filter(key => typeof key === 'string');
  if (named.length === 0) {
    return [];
  }
  const files = await db
    .select({ key: media.key, mimeType: media.mimeType })
    .from(media)
    .where(and(eq(media.talentId, caller.talentId), inArray(media.key, named)));
  if (files.length < named.length) {
    throw new Refusal('unknown_media');
  }
  if (
    kind === 'photo' &&
    files.some(file => file.mimeType === 'application/pdf')
  ) {
    throw new Refusal('not_a_photo');
  }
  return files;
}

/** In a prepared statement: whether `photoKey` is a photo of `talentId`'s, which spares the trip of `requireOwnFiles`. */
export const IS_OWN_PHOTO: SQL<boolean> = sql`exists (select from ${media} where ${and(
  eq(media.talentId, sql.placeholder('talentId')),
  eq(media.key, sql.placeholder('photoKey')),
  ne(media.mimeType, 'application/pdf'),
)})`;

/** A record has stopped naming the file, so its 30 days until the sweep begin now. */
export async function releaseFile(tx: Database, key: string): Promise<void> {
  await tx.update(media).set({ releasedAt: NOW }).where(eq(media.key, key));
}

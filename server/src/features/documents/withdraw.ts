import { type TalentDocument, whyNotDeleteDocument } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { refuseIf } from '../../platform/refusal';
import { releaseFile } from '../media/own-files';
import { lockPerson } from '../talent/lock';
import { documentJsonToday } from './records';
import { documents } from './tables';

export async function lockOwnDocument(
  tx: Database,
  caller: TalentCaller,
  id: string,
): Promise<TalentDocument> {
  await lockPerson(tx, caller.talentId);
  const json = documentJsonToday(caller.agency);
  return lockRecord(tx, { table: documents, json }, caller, id);
}

/** Whatever replaced the document now replaces the one before it. */
export async function removeDocument(
  tx: Database,
  { id, talentId, replacesId, fileKey }: TalentDocument,
): Promise<void> {
  await tx
    .update(documents)
    .set({ replacesId })
    .where(and(eq(documents.talentId, talentId), eq(documents.replacesId, id)));
  await tx.delete(documents).where(eq(documents.id, id));
  await releaseFile(tx, fileKey);
}

export function withdrawDocument(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    const document = await lockOwnDocument(tx, caller, id);
    refuseIf(whyNotDeleteDocument(document));
    await removeDocument(tx, document);
  });
}

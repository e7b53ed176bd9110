import {
  type BodyOf,
  type Day,
  dayOf,
  type endpoints,
  type TalentDocument,
  whyNotDeleteDocument,
  whyNotReplace,
} from '@callmark/contract';
import { and, eq, max } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf } from '../../platform/db/scope';
import { createRecord, readRecord } from '../../platform/lists/records';
import { found, refuseIf } from '../../platform/refusal';
import { applications } from '../applications/tables';
import { requireOwnFiles } from '../media/own-files';
import { qualificationList } from '../qualifications/records';
import { shifts } from '../shifts/tables';
import { documentJsonToday } from './records';
import { documents } from './tables';
import { lockOwnDocument, removeDocument } from './withdraw';

async function lastBookedDay(
  tx: Database,
  { talentId, agency }: TalentCaller,
): Promise<Day | null> {
  const { endTime } = found(
    await tx
      .select({ endTime: max(shifts.endTime) })
      .from(applications)
      .innerJoin(shifts, eq(shifts.id, applications.shiftId))
      .where(
        and(
          eq(applications.talentId, talentId),
          eq(applications.status, 'booked'),
        ),
      ),
  );
  return endTime && dayOf(endTime, agency.timezone);
}

type NewDocument = BodyOf<typeof endpoints.createDocument>;

/**
 * A reviewed document stays as it is, so a valid one stays valid while its
 * renewal waits. An unreviewed one is being corrected, and goes.
 */
async function replacing(
  tx: Database,
  caller: TalentCaller,
  replacesId: string,
  document: NewDocument,
): Promise<NewDocument> {
  const old = await lockOwnDocument(tx, caller, replacesId);
  if (!whyNotDeleteDocument(old)) {
    await removeDocument(tx, old);
    return { ...document, replacesId: old.replacesId };
  }
  const today = dayOf(Date.now(), caller.agency.timezone);
  refuseIf(whyNotReplace(old, today, await lastBookedDay(tx, caller)));
  const qualificationId = document.qualificationId ?? old.qualificationId;
  return { ...document, qualificationId };
}

export function addDocument(
  db: Database,
  caller: TalentCaller,
  sent: NewDocument,
): Promise<TalentDocument> {
  const kind = { table: documents, json: documentJsonToday(caller.agency) };
  return createRecord(db, kind, caller, sent.id, async tx => {
    if (sent.qualificationId) {
      await readRecord(tx, qualificationList, caller, sent.qualificationId);
    }
    const document = sent.replacesId
      ? await replacing(tx, caller, sent.replacesId, sent)
      : sent;
    const { mimeType } = found(
      await requireOwnFiles(tx, caller, [document.fileKey], 'file'),
    );
    return tx
      .insert(documents)
      .values({ ...document, ...ownerOf(caller), mimeType })
      .returning({ record: kind.json });
  });
}

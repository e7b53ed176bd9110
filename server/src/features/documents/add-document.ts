import {
  type BodyOf,
  type Day,
  dayOf,
  type endpoints,
  type TalentDocument,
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
import { shifts } from '../shifts/tables';
import { documentJsonToday } from './records';
import { documents } from './tables';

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

/** A replacement leaves the old document as it is, so a valid one stays valid meanwhile. */
export function addDocument(
  db: Database,
  caller: TalentCaller,
  document: BodyOf<typeof endpoints.createDocument>,
): Promise<TalentDocument> {
  const kind = { table: documents, json: documentJsonToday(caller.agency) };
  return createRecord(db, kind, caller, document.id, async tx => {
    if (document.replacesId) {
      refuseIf(
        whyNotReplace(
          await readRecord(tx, kind, caller, document.replacesId),
          dayOf(Date.now(), caller.agency.timezone),
          await lastBookedDay(tx, caller),
        ),
      );
    }
    const { mimeType } = found(
      await requireOwnFiles(tx, caller, [document.fileKey], 'file'),
    );
    return tx
      .insert(documents)
      .values({ ...document, ...ownerOf(caller), mimeType })
      .returning({ record: kind.json });
  });
}

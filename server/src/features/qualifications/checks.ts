import type {
  agencyEndpoints,
  BodyOf,
  QualificationCheck,
} from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import {
  createRecord,
  lockRecord,
  readRecord,
} from '../../platform/lists/records';
import { found, refuseField, refuseIf } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { lockPerson } from '../talent/lock';
import { talentList } from '../talent/records';
import { qualificationCheckJson, qualificationCheckList } from './records';
import { qualificationChecks as checks, qualifications } from './tables';

/**
 * For people whom the caller has locked. Each replaces the person's earlier
 * check of that qualification, so that a mistyped expiry can be corrected.
 */
export async function recordChecks(
  tx: Database,
  caller: AgencyCaller,
  wanted: readonly Omit<typeof checks.$inferInsert, 'agencyId'>[],
): Promise<{ record: QualificationCheck }[]> {
  if (wanted.length === 0) {
    return [];
  }
  const rows = await tx
    .insert(checks)
    .values(wanted.map(check => ({ ...check, agencyId: caller.agency.id })))
    .returning({ record: qualificationCheckJson });
  const isMade = isAnyId(
    checks.id,
    rows.map(({ record }) => record.id),
  );
  const subject = sql`${checks.talentId}, ${checks.qualificationId}`;
  await tx
    .delete(checks)
    .where(
      sql`not (${isMade}) and (${subject}) in (select ${subject} from ${checks} where ${isMade})`,
    );
  await audit(
    tx,
    caller,
    rows.map(({ record: { id, talentId, qualificationId, expiresOn } }) => ({
      action: 'qualification_check.recorded',
      recordId: id,
      talentId,
      after: { qualificationId, expiresOn },
    })),
  );
  return rows;
}

export function recordCheck(
  db: Database,
  caller: AgencyCaller,
  talentId: string,
  { id, ...fields }: BodyOf<typeof agencyEndpoints.recordQualificationCheck>,
): Promise<QualificationCheck> {
  return createRecord(db, qualificationCheckList, caller, id, async tx => {
    const { status } = await lockRecord(tx, talentList, caller, talentId);
    refuseIf(status === 'erased' ? 'talent_erased' : null);
    const known = await tx.$count(
      qualifications,
      scopedRow(qualifications, caller, fields.qualificationId),
    );
    refuseField('qualificationId', known ? null : 'unknown_record');

    return recordChecks(tx, caller, [{ ...fields, id, talentId }]);
  });
}

export function deleteCheck(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    const before = await readRecord(tx, qualificationCheckList, caller, id);
    await lockPerson(tx, before.talentId);
    found(await tx.delete(checks).where(eq(checks.id, id)).returning());
    await audit(tx, caller, [
      {
        action: 'qualification_check.deleted',
        recordId: id,
        talentId: before.talentId,
        before,
        after: { qualificationId: null, expiresOn: null },
      },
    ]);
  });
}

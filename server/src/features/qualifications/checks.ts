import type {
  agencyEndpoints,
  BodyOf,
  QualificationCheck,
} from '@callmark/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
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

/** It replaces the person's earlier check of that qualification, so that a mistyped expiry can be corrected. */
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

    const made = await tx
      .insert(checks)
      .values({ ...fields, id, talentId, agencyId: caller.agency.id })
      .returning({ record: qualificationCheckJson });
    const recordId = found(made).record.id;
    await tx
      .delete(checks)
      .where(
        and(
          eq(checks.talentId, talentId),
          eq(checks.qualificationId, fields.qualificationId),
          ne(checks.id, recordId),
        ),
      );
    await audit(tx, caller, [
      {
        action: 'qualification_check.recorded',
        recordId,
        talentId,
        after: fields,
      },
    ]);
    return made;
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

import { isDeepStrictEqual } from 'node:util';
import type {
  agencyEndpoints,
  BodyOf,
  Qualification,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { brokenConstraint } from '../../platform/db/errors';
import { createRecord, lockRecord } from '../../platform/lists/records';
import { found, Refusal, refuseIfChanged } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { qualificationJson, qualificationList } from './records';
import { qualifications } from './tables';

function refuseTakenName(error: unknown): never {
  throw brokenConstraint(error) === 'qualifications_one_name'
    ? new Refusal('duplicate', { faults: { name: 'taken' } })
    : error;
}

export function createQualification(
  db: Database,
  caller: AgencyCaller,
  { id, ...fields }: BodyOf<typeof agencyEndpoints.createQualification>,
): Promise<Qualification> {
  return createRecord(db, qualificationList, caller, id, async tx => {
    const made = await tx
      .insert(qualifications)
      .values({ ...fields, id, agencyId: caller.agency.id })
      .returning({ record: qualificationJson })
      .catch(refuseTakenName);
    const recordId = found(made).record.id;
    await audit(tx, caller, [
      { action: 'qualification.added', recordId, after: fields },
    ]);
    return made;
  });
}

export function editQualification(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { seen, ...edits }: BodyOf<typeof agencyEndpoints.editQualification>,
): Promise<Qualification> {
  return db.transaction(async tx => {
    const before = await lockRecord(tx, qualificationList, caller, id);
    if (isDeepStrictEqual(before, { ...before, ...edits })) {
      return before;
    }
    refuseIfChanged(before, seen);
    const saved = await tx
      .update(qualifications)
      .set(edits)
      .where(eq(qualifications.id, id))
      .returning({ record: qualificationJson })
      .catch(refuseTakenName);
    await audit(tx, caller, [
      { action: 'qualification.edited', recordId: id, before, after: edits },
    ]);
    return found(saved).record;
  });
}

import type { NewShift, Shift } from '@callmark/contract';
import { audit } from '../audit/audit';
import { createOnce } from '../db/create-once';
import type { Database } from '../db/database';
import type { AgencyCaller } from '../http/caller';
import { found } from '../http/refusal';
import { requireOwnForms } from './own-forms';
import { findShift } from './read';
import { shiftJson } from './records';
import { shifts } from './tables';

export function publishShift(
  db: Database,
  caller: AgencyCaller,
  { id, ...fields }: NewShift,
): Promise<Shift> {
  const agencyId = caller.agency.id;
  const publish = async (tx: Database): Promise<Shift> => {
    await requireOwnForms(tx, caller, fields.formIds);
    const { record } = found(
      await tx
        .insert(shifts)
        .values({ ...fields, id, agencyId })
        .returning({ record: shiftJson }),
    );
    await audit(tx, { agencyId, actor: 'agency' }, [
      {
        action: 'shift.published',
        recordId: record.id,
        shiftId: record.id,
        after: fields,
      },
    ]);
    return record;
  };
  return createOnce(
    id,
    () => db.transaction(publish),
    stored => findShift(db, caller, stored),
  );
}

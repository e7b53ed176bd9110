import type { Agency, agencyEndpoints, BodyOf } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { found, refuseIfChanged } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { agencyJson } from './records';
import { agencies } from './tables';

export function editAgency(
  db: Database,
  caller: AgencyCaller,
  { seen, ...after }: BodyOf<typeof agencyEndpoints.editAgency>,
): Promise<Agency> {
  const own = eq(agencies.id, caller.agency.id);
  return db.transaction(async tx => {
    const { before } = found(
      await tx
        .select({ before: agencyJson })
        .from(agencies)
        .where(own)
        .for('no key update'),
    );
    refuseIfChanged(before, seen);
    const rows = await tx
      .update(agencies)
      .set({ ...after, updatedAt: NOW })
      .where(own)
      .returning({ record: agencyJson });
    await audit(tx, caller, [
      { action: 'agency.edited', recordId: before.id, before, after },
    ]);
    return found(rows).record;
  });
}

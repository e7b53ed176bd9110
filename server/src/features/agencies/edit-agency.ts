import type { Agency, agencyEndpoints, BodyOf } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { found, refuseIfChanged } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { timesheetQueue, timesheets } from '../timesheets/tables';
import { agencyJson } from './records';
import { agencies } from './tables';

/** The zone decides a timesheet's day, week and premiums. */
async function queueUnpaidWork(tx: Database, agencyId: string): Promise<void> {
  await tx.execute(sql`
    insert into ${timesheetQueue} (agency_id, talent_id, shift_id)
    select ${timesheets.agencyId}, ${timesheets.talentId}, ${timesheets.shiftId} from ${timesheets}
    where ${timesheets.agencyId} = ${agencyId} and not ${timesheets.onPayment}`);
}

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
    if (after.timezone && after.timezone !== before.timezone) {
      await queueUnpaidWork(tx, before.id);
    }
    await audit(tx, caller, [
      { action: 'agency.edited', recordId: before.id, before, after },
    ]);
    return found(rows).record;
  });
}

import type { agencyEndpoints, BodyOf, PayRun } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { catchUpTimesheets } from '../timesheets/catch-up';
import type { Outstanding } from './outstanding';
import { makeRun } from './pay-run';
import { markPaid } from './pending';

/** Makes again, as already paid, a run that a restore lost. People were told the first time. */
export async function recordPaidPeriod(
  db: Database,
  caller: AgencyCaller,
  request: BodyOf<typeof agencyEndpoints.recordPaidPeriod>,
): Promise<PayRun> {
  const leftOut = new Set(request.exceptTalentIds);
  // A run takes the adjustments dated up to the day on which it is made.
  const wasPaid = ({ talentId, date }: Outstanding): boolean =>
    !leftOut.has(talentId) &&
    (date <= request.periodEnd || date <= request.payDate);
  await catchUpTimesheets(db, { agencyId: caller.agency.id });

  return db.transaction(async tx => {
    const { paymentIds, answer, skipped } = await makeRun(
      tx,
      caller,
      request,
      wasPaid,
    );
    if (request.dryRun) {
      return (await answer.unzip()).parse();
    }
    const paid = await markPaid(tx, caller, paymentIds, { tell: false });
    return { items: paid.items, skipped };
  });
}

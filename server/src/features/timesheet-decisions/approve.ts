import { isDeepStrictEqual } from 'node:util';
import {
  type agencyEndpoints,
  type BodyOf,
  type Cause,
  type Timesheet,
  whyNotApprove,
  withApproval,
} from '@callmark/contract';
import { and } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import type { BulkOutcome } from '../../platform/http/bulk';
import { audit } from '../audit/audit';
import { refreshTimesheets } from '../timesheets/refresh';
import { readTimesheets } from '../timesheets/records';
import type { Priced } from '../timesheets/save';
import { timesheets } from '../timesheets/tables';
import type { Work } from '../timesheets/work';
import { saveDecisions } from './save-decisions';
import { timesheetChange } from './trail';

/** Accepts each timesheet as it stands. Approving one again changes nothing. */
export function approveTimesheets(
  db: Database,
  caller: AgencyCaller,
  { ids, minimum, seen }: BodyOf<typeof agencyEndpoints.approveTimesheets>,
): Promise<BulkOutcome<Timesheet>> {
  const named = and(isAnyId(timesheets.id, ids), inScope(timesheets, caller));
  return db.transaction(async tx => {
    const readById = async (): Promise<Map<string, Timesheet>> =>
      new Map((await readTimesheets(tx, named)).map(each => [each.id, each]));
    const { talentId, shiftId } = timesheets;
    const placements = await tx
      .select({ talentId, shiftId })
      .from(timesheets)
      .where(named);
    const current = await refreshTimesheets(tx, caller.agency, placements);
    const pricedById = new Map(
      current.map(each => [each.work.stored?.id, each]),
    );
    const records = await readById();

    const causes = new Map<string, Cause>();
    const approvals: { id: string; before: Priced; work: Work }[] = [];
    for (const id of ids) {
      const before = records.has(id) && pricedById.get(id);
      const cause = before ? whyNotApprove(before.sheet) : 'not_found';
      const work = before && withApproval(before, minimum);
      if (cause) {
        causes.set(id, cause);
      } else if (before && work && !isDeepStrictEqual(work, before.work)) {
        if (seen[id] && seen[id] !== records.get(id)?.updatedAt) {
          causes.set(id, 'changed');
        } else {
          approvals.push({ id, before, work });
        }
      }
    }

    const saved = await saveDecisions(
      tx,
      caller,
      approvals.map(({ work }) => work),
    );
    await audit(
      tx,
      caller,
      approvals.map(({ id, before }, index) =>
        timesheetChange('approved', id, before, saved[index] ?? before),
      ),
    );
    const approved = await readById();
    return {
      items: ids.flatMap(id => (!causes.has(id) && approved.get(id)) || []),
      skipped: Array.from(causes, ([id, cause]) => ({ id, cause })),
    };
  });
}

import {
  type BodyOf,
  type endpoints,
  hoursBetween,
  type HoursQuery,
  queriedEndFault,
  whyNotQueryHours,
} from '@callmark/contract';
import { isNotNull } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { isOneOf } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { createRecord } from '../../platform/lists/records';
import { found, Refusal, refuseField, refuseIf } from '../../platform/refusal';
import { applications } from '../applications/tables';
import { hasApplication } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { hoursQueryJson, hoursQueryList } from './records';
import { hoursQueries } from './tables';
import { workRecordJson } from './work-record';

export function queryHours(
  db: Database,
  caller: TalentCaller,
  query: BodyOf<typeof endpoints.queryHours>,
): Promise<HoursQuery> {
  return createRecord(db, hoursQueryList, caller, query.id, async tx => {
    const { work, booked } = found(
      await tx
        .select({
          work: workRecordJson(caller.talentId),
          booked: hasApplication(
            caller.talentId,
            isNotNull(applications.bookedAt),
          ),
        })
        .from(shifts)
        .where(scopedRow(shifts, caller, query.shiftId)),
    );
    const now = Date.now();
    refuseIf(whyNotQueryHours({ ...work, booked }, now));
    refuseField('endAt', queriedEndFault(query.endAt, work.shift, now));

    const hours = hoursBetween(query.startAt, query.endAt, query.breakMin);
    const added = await tx
      .insert(hoursQueries)
      .values({ ...query, ...ownerOf(caller), hours })
      .onConflictDoNothing({
        target: [hoursQueries.talentId, hoursQueries.shiftId],
        where: isOneOf(hoursQueries.status, ['open']),
      })
      .returning({ record: hoursQueryJson });
    if (added.length === 0) {
      throw new Refusal('query_open');
    }
    return added;
  });
}

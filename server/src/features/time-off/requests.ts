import {
  type BodyOf,
  type endpoints,
  type TimeOff,
  whyNotDeleteTimeOff,
  whyNotRequestTimeOff,
} from '@callmark/contract';
import { and, eq, gte } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope, ownerOf } from '../../platform/db/scope';
import { createRecord, lockRecord } from '../../platform/lists/records';
import { refuseIf } from '../../platform/refusal';
import { lockPerson } from '../talent/lock';
import { timeOffJson, timeOffList } from './records';
import { timeOff } from './tables';

export function requestTimeOff(
  db: Database,
  caller: TalentCaller,
  days: BodyOf<typeof endpoints.requestTimeOff>,
): Promise<TimeOff> {
  return createRecord(db, timeOffList, caller, days.id, async tx => {
    await lockPerson(tx, caller.talentId);
    const others = await tx
      .select()
      .from(timeOff)
      .where(
        and(inScope(timeOff, caller), gte(timeOff.endDate, days.startDate)),
      );
    refuseIf(whyNotRequestTimeOff(days, others));
    return tx
      .insert(timeOff)
      .values({ ...days, ...ownerOf(caller) })
      .returning({ record: timeOffJson });
  });
}

export function deleteTimeOff(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    refuseIf(
      whyNotDeleteTimeOff(await lockRecord(tx, timeOffList, caller, id)),
    );
    await tx.delete(timeOff).where(eq(timeOff.id, id));
  });
}

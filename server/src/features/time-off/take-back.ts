import {
  dayOf,
  type Review,
  type TimeOff,
  whyNotTakeBack,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller, TalentCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { lockRecord } from '../../platform/lists/records';
import { found, refuseIf, refuseIfChanged } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { notify } from '../notifications/notify';
import { timeOffJson, timeOffList } from './records';
import { timeOff } from './tables';

/** The days go on blocking bookings until the agency agrees. */
export function requestTakeBack(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<TimeOff> {
  return db.transaction(async tx => {
    const days = await lockRecord(tx, timeOffList, caller, id);
    if (days.takeBackRequestedAt) {
      return days;
    }
    refuseIf(whyNotTakeBack(days, dayOf(Date.now(), caller.agency.timezone)));
    return found(
      await tx
        .update(timeOff)
        .set({ takeBackRequestedAt: NOW })
        .where(eq(timeOff.id, id))
        .returning({ record: timeOffJson }),
    ).record;
  });
}

/** Agreeing deletes the time off. Refusing again changes nothing and tells nobody. */
export function answerTakeBack(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { status: verdict, reviewerNote: note, seen }: Review,
): Promise<void> {
  return db.transaction(async tx => {
    const days = await lockRecord(tx, timeOffList, caller, id);
    const agreed = verdict === 'approved';
    if (!days.takeBackRequestedAt) {
      return refuseIf(agreed ? 'no_take_back' : null);
    }
    refuseIfChanged(days, seen);
    const write = agreed
      ? tx.delete(timeOff)
      : tx.update(timeOff).set({ takeBackRequestedAt: null });
    await write.where(eq(timeOff.id, id));

    const { talentId, startDate, endDate } = days;
    const subject = { recordId: id, talentId, shiftId: null };
    await notify(tx, caller.agency, [
      {
        ...subject,
        details: {
          kind: 'time_off_reviewed',
          takeBack: true,
          verdict,
          note,
          startDate,
          endDate,
        },
      },
    ]);
    await audit(tx, caller, [
      {
        ...subject,
        action: `time_off.take_back_${verdict}`,
        before: days,
        after: agreed ? { startDate: null, endDate: null } : {},
      },
    ]);
  });
}

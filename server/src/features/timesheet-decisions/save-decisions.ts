import {
  intervalOf,
  lastDecisionOn,
  type PaidSpan,
  sharedMs,
  toIso,
  toMs,
} from '@callmark/contract';
import { and, eq, gt, isNotNull, lt, ne, or, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { found, refuseIf } from '../../platform/refusal';
import { markNoShow, restoreBooking } from '../applications/no-show';
import { attendance } from '../attendance/tables';
import { isAnyPlacement } from '../shifts/placements';
import { shifts } from '../shifts/tables';
import { type Priced, saveWork } from '../timesheets/save';
import { timesheets } from '../timesheets/tables';
import type { Work } from '../timesheets/work';
import { partAtMove } from './moved-shift';

/**
 * Work that was paid before there were timesheets counts as decided. Where two such spans,
 * or two decisions, overlap already, neither stands in the way of putting the other right.
 */
async function refuseOverlap(
  tx: Database,
  work: Work,
  span: PaidSpan,
): Promise<void> {
  const others = await tx
    .select()
    .from(timesheets)
    .where(
      and(
        eq(timesheets.talentId, work.talentId),
        ne(timesheets.shiftId, work.shiftId),
        gt(timesheets.reachTo, toIso(span.start)),
        lt(timesheets.reachFrom, toIso(span.end)),
      ),
    );
  const taken = others
    .filter(({ holdReason }) => holdReason !== 'overlap')
    .flatMap(({ decisions, carriedOver, startAt, endAt }) => {
      if (!carriedOver) {
        return decisions.at(-1)?.span ?? [];
      }
      return startAt && endAt && !work.carriedOver
        ? { start: toMs(startAt), end: toMs(endAt) }
        : [];
    });
  refuseIf(
    taken.some(other => sharedMs(other, span)) ? 'overlaps_timesheet' : null,
  );
}

/**
 * Stores what the agency has decided, whose people must be locked. A flagged or reviewed attendance
 * record then shows the decided hours too, so that it waits in no queue with stale ones.
 */
export async function saveDecisions(
  tx: Database,
  { agency }: AgencyCaller,
  decided: readonly Work[],
): Promise<Priced[]> {
  const priced = await saveWork(tx, agency, decided);
  const hours = sql`case when ${timesheets.decidedBy} is not null then ${timesheets.hours} end`;
  const answered = sql`(${timesheets.decidedBy} is not null or (${timesheets.accepted} -> 'flags')::int > 0)`;
  await tx
    .update(attendance)
    .set({
      reviewedHours: hours,
      reviewedAt: sql`case when ${answered} then clock_timestamp() end`,
    })
    .from(timesheets)
    .where(
      and(
        isAnyPlacement(attendance, decided),
        eq(timesheets.shiftId, attendance.shiftId),
        eq(timesheets.talentId, attendance.talentId),
        or(attendance.flagged, isNotNull(attendance.reviewedAt)),
        sql`(${attendance.reviewedHours}, ${attendance.reviewedAt} is not null) is distinct from (${hours}, ${answered})`,
      ),
    );
  return priced;
}

/** Stores new paid times, or a no-show, and makes the person's booking agree. */
export async function saveNewTimes(
  tx: Database,
  caller: AgencyCaller,
  before: Work,
  after: Work,
): Promise<Priced> {
  const span = lastDecisionOn(after)?.span;
  if (span) {
    await refuseOverlap(tx, before, span);
  }
  const parts = await partAtMove(tx, caller, before, after);
  const priced = await saveDecisions(tx, caller, parts);
  if (!span) {
    await markNoShow(tx, caller, after);
  }
  for (const work of parts) {
    const worked = lastDecisionOn(work)?.span;
    if (worked && !work.booked && sharedMs(worked, intervalOf(work.shift))) {
      await restoreBooking(tx, caller, work);
    }
  }
  if (!before.everBooked && !before.stored) {
    // The person's phone may never have had the shift, and fetches only what has changed.
    await tx
      .update(shifts)
      .set({ updatedAt: NOW })
      .where(eq(shifts.id, after.shiftId));
  }
  return found(priced);
}

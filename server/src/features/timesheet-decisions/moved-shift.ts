import {
  figuresOf,
  hasBegun,
  type HoursDecision,
  lastDecisionOn,
  type PaidSpan,
  wasBeforeMove,
} from '@callmark/contract';
import { and, lte } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { found } from '../../platform/refusal';
import { hoursQueries } from '../hours-queries/tables';
import { storeShifts } from '../publishing/add-shifts';
import { copyOf } from '../scheduling/copy-of';
import { isAnyPlacement } from '../shifts/placements';
import { shiftList } from '../shifts/records';
import { lockWork } from '../timesheets/refresh';
import type { Work } from '../timesheets/work';

/** Makes a copy of the shift for this person alone, at the times that they worked, with their queries about those. */
async function addEarlierShift(
  tx: Database,
  caller: AgencyCaller,
  work: Work,
  span: PaidSpan,
): Promise<Work> {
  const { agency } = caller;
  const shift = await readRecord(tx, shiftList, caller, work.shiftId);
  const { startAt, endAt, breakMin } = figuresOf(span);
  const copy = {
    ...copyOf(shift, 0, agency.timezone),
    id: undefined,
    callTime: startAt,
    endTime: endAt,
    breakMin,
    spots: 1,
    formIds: [],
    qualificationIds: [],
    venueId: null,
    reference: null,
  };
  const shiftId = found(await storeShifts(tx, caller, [copy]));
  await tx
    .update(hoursQueries)
    .set({ shiftId })
    .where(
      and(
        isAnyPlacement(hoursQueries, [work]),
        lte(hoursQueries.endAt, shift.callTime),
      ),
    );
  return (await lockWork(tx, agency, { ...work, shiftId })).work;
}

/**
 * A timesheet has one span. So once someone has worked a shift both before it was moved and on its new
 * date, the earlier hours get a shift of their own. The work that holds the new decision comes first.
 */
export async function partAtMove(
  tx: Database,
  caller: AgencyCaller,
  before: Work,
  decided: Work,
): Promise<Work[]> {
  const isEarlier = (decision: HoursDecision | undefined): boolean =>
    wasBeforeMove(decided, decision?.span);
  const all = [...new Set([...before.decisions, ...decided.decisions])];
  const earlier = all.filter(isEarlier);
  const later = all.filter(decision => !isEarlier(decision));
  const span = earlier.at(-1)?.span;
  // Until the new date comes, a no-show can only be about the old one.
  const hasLaterWork =
    decided.attendance !== null ||
    later.some(each => each.span ?? hasBegun(decided.shift, Date.now()));
  if (!span || !hasLaterWork) {
    return [decided];
  }

  const added = await addEarlierShift(tx, caller, decided, span);
  const { queries } = (await lockWork(tx, caller.agency, decided)).work;
  const parts = [
    { ...added, decisions: earlier },
    { ...decided, decisions: later, queries },
  ];
  return isEarlier(lastDecisionOn(decided)) ? parts : parts.reverse();
}

import { HOUR_MS, type Timesheet, toMs } from '@callmark/contract';
import { isClocking, type OutboxEntry } from '../../redux/types/outbox';

/** A decision further than this from an attempt is about another day's work, as after a postponement. */
const SAME_WORK_MS = 12 * HOUR_MS;

/** A refused check-in or check-out needs no more attention once the agency has set the hours that it was for. */
export function isSuperseded(
  entry: OutboxEntry,
  timesheets: readonly Timesheet[],
): boolean {
  const at = toMs(entry.createdAt);
  return (
    isClocking(entry) &&
    entry.refusal !== null &&
    timesheets.some(
      ({ shiftId, decidedBy, status, startAt, endAt, updatedAt }) =>
        shiftId === entry.shiftId &&
        decidedBy !== null &&
        status !== 'held' &&
        toMs(updatedAt) > at &&
        startAt !== null &&
        endAt !== null &&
        at > toMs(startAt) - SAME_WORK_MS &&
        at < toMs(endAt) + SAME_WORK_MS,
    )
  );
}

import type { Cause } from '../../refusals';
import type { Timesheet, TimesheetLine } from '../../schemas/timesheet';
import { toMs } from '../agency-time';
import { msIn } from '../decimals';
import { estimatePay } from './estimate';
import { coveredBy, paidByHand } from './owed';
import type { PayPolicy } from './policy';
import { spanWithBreak } from './span';
import type { PricedWork } from './timesheets';
import {
  earliestCheckIn,
  type HoursDecision,
  type PaidSpan,
  type WorkFacts,
} from './work';

/** A decision answers everything that is on record when it is made. */
export function withDecision<Work extends WorkFacts>(
  work: Work,
  decided: Pick<HoursDecision, 'by' | 'span' | 'queryId'>,
  minimum = work.accepted.minimum,
): Work {
  const decision = {
    ...decided,
    checkIn: earliestCheckIn(work),
    checkedOut: Boolean(work.attendance?.checkOutAt),
  };
  return {
    ...work,
    // Only a query's approval can be taken back, so only it keeps what it replaces.
    decisions: decided.queryId ? [...work.decisions, decision] : [decision],
    accepted: { ...work.accepted, minimum, byHand: paidByHand(work) },
    carriedOver: false,
  };
}

export function withoutQuery<Work extends WorkFacts>(
  work: Work,
  queryId: string,
): Work {
  const decisions = work.decisions.filter(each => each.queryId !== queryId);
  return decisions.length === work.decisions.length
    ? work
    : { ...work, decisions, carriedOver: false };
}

/** Bare hours have no break. They run from the start, or from a check-in that came after the whole paid span. */
export function spanOfHours(
  { work, sheet }: PricedWork,
  hours: string,
): PaidSpan {
  const { startAt, endAt, checkInAt } = sheet;
  const cameLater = checkInAt && endAt && checkInAt > endAt;
  const start = toMs(
    cameLater ? checkInAt : (startAt ?? checkInAt ?? work.shift.callTime),
  );
  return spanWithBreak(start, start + msIn(hours), 0);
}

export function whyNotApprove({
  holdReason,
}: Pick<Timesheet, 'holdReason'>): Cause | null {
  switch (holdReason) {
    case 'open_query':
      return 'needs_answer';
    case 'missing_check_in':
    case 'missing_check_out':
    case 'overlap':
    case 'conflict':
      return 'needs_times';
    default:
      return null;
  }
}

/** Accepts the span as it stands. Before check-out there is none, so it clears only the flag. */
export function withApproval<Work extends WorkFacts>(
  { work, span, sheet }: PricedWork<Work>,
  minimum: boolean,
): Work {
  const flags = work.attendance?.flagReasons.length ?? 0;
  if (work.attendance && !sheet.hours) {
    return { ...work, accepted: { ...work.accepted, flags } };
  }
  const approved = {
    ...work,
    accepted: { flags, minimum, byHand: paidByHand(work) },
  };
  const undecided = !sheet.decidedBy || sheet.holdReason === 'overrun';
  return span && undecided && !work.carriedOver
    ? withDecision(approved, { by: 'approval', span })
    : approved;
}

/** What a sum written by hand for the shift stands for: its lines or, with no hours yet, the planned ones. */
export function wagesCoveredBy(
  sum: string,
  { work, sheet }: PricedWork,
  policy: PayPolicy,
): TimesheetLine[] {
  const known =
    sheet.hours ?? sheet.lines.some(({ kind }) => kind === 'cancellation');
  return coveredBy(
    sum,
    (known ? sheet : estimatePay(work.shift, policy)).lines,
  );
}

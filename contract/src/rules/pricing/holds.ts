import type { Timesheet, TimesheetLine } from '../../schemas/timesheet';
import { toMs } from '../agency-time';
import { toHundredths } from '../decimals';
import { hasEnded } from '../shifts';
import { intervalOf } from './intervals';
import { hoursOf } from './lines';
import { paidByHand, paidLinesOf } from './owed';
import { TOLERANCE_MS } from './span';
import {
  earliestCheckIn,
  lastDecisionOn,
  type PaidSpan,
  type WorkFacts,
} from './work';
import type { WorkedTime } from './worked-time';

type Hold = Timesheet['holdReason'];

/** Whether something was clocked that the stored record, or the last decision, cannot be squared with. */
function hasConflict(work: WorkFacts): boolean {
  const { attendance } = work;
  if (!attendance) {
    return false;
  }
  const decision = lastDecisionOn(work);
  const checkIn = toMs(attendance.checkInAt);
  const earliest = earliestCheckIn(work);
  if (earliest !== checkIn && earliest !== decision?.checkIn) {
    return true;
  }
  if (!decision) {
    return false;
  }
  const clockedSince =
    decision.checkIn === null ||
    (attendance.checkOutAt !== null && !decision.checkedOut);
  return clockedSince && (!decision.span || checkIn > decision.span.end);
}

export function endedEarly(
  { shift, cancellation }: WorkFacts,
  span: PaidSpan,
): boolean {
  const end = Math.min(toMs(shift.endTime), toMs(cancellation?.at ?? Infinity));
  return end - span.end > TOLERANCE_MS;
}

function whyUndecidedIsHeld(
  work: WorkFacts,
  span: PaidSpan | null,
  lines: readonly TimesheetLine[],
  now: number,
): Hold {
  const { shift, attendance } = work;
  if (!attendance) {
    return work.booked && hasEnded(shift, now) ? 'missing_check_in' : null;
  }
  if (!span && hasEnded(shift, now)) {
    return 'missing_check_out';
  }
  if (attendance.flagReasons.length > work.accepted.flags) {
    return 'flagged';
  }
  if (!span) {
    return null;
  }
  const planned = intervalOf(shift);
  if (span.end - span.start - (planned.end - planned.start) > TOLERANCE_MS) {
    return 'overrun';
  }
  const toppedUp = lines.some(({ kind }) => kind === 'minimum');
  return toppedUp && endedEarly(work, span) ? 'left_early' : null;
}

/** Why somebody must look at the times before they are paid. */
export function whyTimeIsHeld(
  { work, clocked, contested }: WorkedTime,
  span: PaidSpan | null,
  lines: readonly TimesheetLine[],
  now: number,
): Hold {
  if (work.queries.some(({ status }) => status === 'open')) {
    return 'open_query';
  }
  if (work.carriedOver && (span || paidByHand(work) === null)) {
    return null;
  }
  if (hasConflict(work)) {
    return 'conflict';
  }
  if (contested) {
    return 'overlap';
  }
  if (lastDecisionOn(work)) {
    return clocked && 'overrun';
  }
  return whyUndecidedIsHeld(work, span, lines, now);
}

/** Paying by hand does not answer these. */
const DISPUTES: Hold[] = ['open_query', 'conflict', 'overlap'];

/** Hand-written lines that pay the work in full end its hold, and ones that fall short begin one. */
export function holdAfterHandPayment(
  work: WorkFacts,
  sheet: Pick<Timesheet, 'holdReason' | 'hours' | 'total' | 'owed'>,
): Hold {
  const { holdReason: hold } = sheet;
  const byHand = paidByHand(work);
  if (byHand === null || DISPUTES.includes(hold)) {
    return hold;
  }
  const owed = toHundredths(sheet.owed);
  if (hold) {
    const paidInFull =
      sheet.hours === null
        ? toHundredths(hoursOf(paidLinesOf(work), 'basic')) > 0
        : owed === 0;
    return paidInFull ? null : hold;
  }
  const short = owed > 0 && toHundredths(byHand) < toHundredths(sheet.total);
  return short && byHand !== work.accepted.byHand ? 'part_paid' : null;
}

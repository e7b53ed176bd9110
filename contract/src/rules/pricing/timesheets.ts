import type { Timesheet, TimesheetLine } from '../../schemas/timesheet';
import type { Day } from '../agency-time';
import { decimalPlacesOf } from '../currencies';
import { toHundredths } from '../decimals';
import { hasEnded } from '../shifts';
import { wasCancelledLate } from './cancellation';
import { type Draft, draftsOf } from './draft';
import { holdAfterHandPayment } from './holds';
import { hoursOf, totalOf, withHolidayPay } from './lines';
import { type CountedWork, overtimeLines } from './overtime';
import { paidAheadOf, paidLinesOf, unpaidLines } from './owed';
import {
  type OvertimeRule,
  overtimeWeekOf,
  type PayPolicy,
  rulesForShift,
} from './policy';
import { lastDecisionOn, type PaidSpan, type WorkFacts } from './work';

export interface PricedWork<Work extends WorkFacts = WorkFacts> {
  work: Work;
  span: PaidSpan | null;
  sheet: Omit<
    Timesheet,
    'id' | 'talentId' | 'shiftId' | 'createdAt' | 'updatedAt' | 'note'
  >;
  /** What the next pay run carries. Their amounts add up to `owed`. */
  owedLines: TimesheetLine[];
}

export function needsTimesheet(
  work: WorkFacts,
  policy: PayPolicy,
  now: number,
): boolean {
  const { shift, queries, decisions, adjustments } = work;
  return (
    work.attendance !== null ||
    queries.length + decisions.length + adjustments.length > 0 ||
    work.paymentLines.some(({ element }) => element) ||
    (work.booked && hasEnded(shift, now)) ||
    (work.cancellation !== null &&
      wasCancelledLate(work, rulesForShift(shift, policy)))
  );
}

/** Held work counts with what is already paid on it, so that a query takes nothing back. */
function countedOf(draft: Draft<WorkFacts>): CountedWork {
  const { workDate: day, holdReason, times } = draft;
  if (!holdReason && (times.hours || draft.lines.length > 0)) {
    return { day, lines: draft.lines };
  }
  const paid = paidLinesOf(draft.work);
  return { day, lines: toHundredths(hoursOf(paid, 'basic')) > 0 ? paid : [] };
}

function overtimeOf(
  drafts: readonly Draft<WorkFacts>[],
  { ruleSets, currency }: PayPolicy,
): Map<WorkFacts, TimesheetLine[]> {
  const weeks = new Map<Day, { rule: OvertimeRule; own: Draft<WorkFacts>[] }>();
  for (const draft of drafts) {
    const week = overtimeWeekOf(ruleSets, draft.workDate);
    if (week) {
      const own = [...(weeks.get(week.first)?.own ?? []), draft];
      weeks.set(week.first, { rule: week.rule, own });
    }
  }
  const places = decimalPlacesOf(currency);
  return new Map(
    Array.from(weeks.values()).flatMap(({ rule, own }) => {
      const lines = overtimeLines(own.map(countedOf), rule, places);
      return own.map(({ work }, index) => [work, lines[index] ?? []] as const);
    }),
  );
}

function statusOf(
  { holdReason, times }: Draft<WorkFacts>,
  owed: string,
  running: boolean,
): Timesheet['status'] {
  if (holdReason) {
    return 'held';
  }
  if (running && times.startAt && !times.endAt) {
    return 'working';
  }
  return toHundredths(owed) === 0 ? 'settled' : 'ready';
}

function finish<Work extends WorkFacts>(
  drafts: readonly Draft<Work>[],
  policy: PayPolicy,
  now: number,
): PricedWork<Work>[] {
  const overtime = overtimeOf(drafts, policy);
  return drafts.map(draft => {
    const { work, workDate, holdReason, span, times, tariff } = draft;
    const onTop = (span && !work.carriedOver && overtime.get(work)) || [];
    const lines = withHolidayPay([...draft.lines, ...onTop], tariff);
    const paid = times.hours ? paidLinesOf(work) : paidAheadOf(work, lines);
    const owedLines = unpaidLines(lines, paid, tariff.places);
    const owed = totalOf(owedLines);
    const sheet = {
      ...times,
      workDate,
      status: statusOf(draft, owed, !hasEnded(work.shift, now)),
      holdReason,
      checkInAt: work.attendance?.checkInAt ?? null,
      checkOutAt: work.attendance?.checkOutAt ?? null,
      attempts: work.attempts,
      decidedBy: lastDecisionOn(work)?.by ?? null,
      lines,
      total: totalOf(lines),
      owed,
    };
    return { work, span, sheet, owedLines };
  });
}

/**
 * Prices one person's work, and gives it in order of call time. A result is right
 * if its whole overtime week is among `works`, with all that overlaps any of that.
 */
export function priceTimesheets<Work extends WorkFacts>(
  works: readonly Work[],
  policy: PayPolicy,
  now: number,
): PricedWork<Work>[] {
  const drafts = draftsOf(works, policy, now);
  const priced = finish(drafts, policy, now);
  // Only the totals show whether a hand-written sum falls short, and a hold in turn changes the week's overtime.
  const holds = priced.map(({ work, sheet }) =>
    holdAfterHandPayment(work, sheet),
  );
  if (drafts.every((draft, index) => draft.holdReason === holds[index])) {
    return priced;
  }
  const held = drafts.map((draft, index) => ({
    ...draft,
    holdReason: holds[index] ?? null,
  }));
  return finish(held, policy, now);
}

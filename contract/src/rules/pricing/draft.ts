import type { Timesheet, TimesheetLine } from '../../schemas/timesheet';
import { dayOf, toIso, toMs } from '../agency-time';
import { decimalPlacesOf } from '../currencies';
import { cancellationLines } from './cancellation';
import { endedEarly, whyTimeIsHeld } from './holds';
import { plainLine, type Tariff, workedLines } from './lines';
import { NO_RULES, type PayPolicy, rulesOn } from './policy';
import { figuresOf, payStartsAt } from './span';
import { lastDecisionOn, type PaidSpan, type WorkFacts } from './work';
import { paidSpanOf, resolveOverlaps, workedTimeOf } from './worked-time';

type Times = Pick<Timesheet, 'startAt' | 'endAt' | 'breakMin' | 'hours'>;

/** A timesheet before its week is looked at: it lacks overtime, and the holiday pay that follows from that. */
export interface Draft<Work extends WorkFacts> extends Pick<
  Timesheet,
  'workDate' | 'holdReason' | 'lines'
> {
  work: Work;
  tariff: Tariff;
  span: PaidSpan | null;
  times: Times;
}

function timesWithoutSpan(work: WorkFacts, { rules }: Tariff): Times {
  const { shift, attendance } = work;
  const none = { startAt: null, endAt: null, breakMin: 0, hours: null };
  if (lastDecisionOn(work)) {
    return { ...none, hours: '0.00' };
  }
  const start = attendance && payStartsAt(shift, rules, attendance.checkInAt);
  return { ...none, startAt: start === null ? null : toIso(start) };
}

function linesOf(
  work: WorkFacts,
  span: PaidSpan | null,
  hours: string | null,
  tariff: Tariff,
): TimesheetLine[] {
  const forfeited = !work.accepted.minimum && span && endedEarly(work, span);
  const worked = (span ? workedLines(work.shift, span, tariff) : []).filter(
    ({ kind }) => kind !== 'minimum' || !forfeited,
  );
  return [
    ...worked,
    ...cancellationLines(work, hours, worked, tariff),
    ...work.adjustments.map(({ description, amount }) =>
      plainLine({ kind: 'adjustment', name: description }, amount),
    ),
  ];
}

const byCallTime = (a: WorkFacts, b: WorkFacts): number =>
  toMs(a.shift.callTime) - toMs(b.shift.callTime) ||
  (a.shiftId < b.shiftId ? -1 : 1);

/** One person's work, in order of call time. */
export function draftsOf<Work extends WorkFacts>(
  works: readonly Work[],
  { ruleSets, timezone: zone, currency }: PayPolicy,
  now: number,
): Draft<Work>[] {
  const places = decimalPlacesOf(currency);
  const ordered = [...works].sort(byCallTime).map(work => {
    const workDate = dayOf(work.shift.callTime, zone);
    const tariff: Tariff = work.carriedOver
      ? { rules: NO_RULES, zone, places: 2 }
      : { rules: rulesOn(ruleSets, workDate), zone, places };
    return { work, workDate, tariff, worked: workedTimeOf(work, tariff.rules) };
  });
  resolveOverlaps(ordered.map(({ worked }) => worked));

  return ordered.map(({ work, workDate, tariff, worked }) => {
    const span = paidSpanOf(worked);
    const times = span ? figuresOf(span) : timesWithoutSpan(work, tariff);
    const lines = linesOf(work, span, times.hours, tariff);
    const holdReason = whyTimeIsHeld(worked, span, lines, now);
    return { work, workDate, tariff, span, times, lines, holdReason };
  });
}

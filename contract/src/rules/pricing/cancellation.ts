import type { TimesheetLine } from '../../schemas/timesheet';
import { toMs } from '../agency-time';
import {
  hoursBetween,
  msIn,
  ratioOf,
  subtractDecimals,
  toHundredths,
} from '../decimals';
import { intervalOf, sharedMs } from './intervals';
import { hourlyLine, hoursOf, plainLine, type Tariff, totalOf } from './lines';
import type { RuleSet } from './policy';
import { lastDecisionOn, planOf, type ShiftPlan, type WorkFacts } from './work';

const LABEL = { kind: 'cancellation', name: 'Cancellation pay' } as const;

/** Cancelling a booking after its shift has ended only tidies the record, and costs the person no work. */
export function wasCancelledLate(
  { cancellation }: WorkFacts,
  { cancellation: rule }: RuleSet,
): boolean {
  if (!cancellation || !rule) {
    return false;
  }
  const { start, end } = intervalOf(cancellation);
  const at = toMs(cancellation.at);
  return start - at <= msIn(rule.withinHours) && at < end;
}

/** The shift as it was planned, if the agency took some or all of it from this person. */
function lostPlan(
  work: WorkFacts,
  rules: RuleSet,
  hours: string | null,
): ShiftPlan | null {
  const { shift, attendance } = work;
  if (lastDecisionOn(work)?.by === 'no_show' || (attendance && !hours)) {
    return null;
  }
  if (wasCancelledLate(work, rules)) {
    return work.cancellation;
  }
  const plan = planOf(work);
  const endedEarly = toMs(plan.endTime) > toMs(shift.endTime);
  return endedEarly && toHundredths(hours ?? '0') > 0 ? plan : null;
}

/** Tops what was `worked`, if anything, up to the sum that the rule promises. */
export function cancellationLines(
  work: WorkFacts,
  paidHours: string | null,
  worked: readonly TimesheetLine[],
  { rules, places }: Tariff,
): TimesheetLine[] {
  const rule = rules.cancellation;
  const plan = rule && lostPlan(work, rules, paidHours);
  if (!rule || !plan) {
    return [];
  }
  const planned = hoursBetween(plan.callTime, plan.endTime, plan.breakMin);
  const hours = msIn(rule.hours) < msIn(planned) ? rule.hours : planned;
  const start = toMs(plan.callTime);
  const promised = { start, end: start + msIn(hours) };
  if (
    msIn(hours) <= 0 ||
    work.rebookings.some(other => sharedMs(intervalOf(other), promised))
  ) {
    return [];
  }

  const { payRate, payUnit } = { ...work.shift, ...plan };
  const divisors = payUnit === 'shift' ? [planned] : [];
  const sum = ratioOf([hours, payRate], divisors, places);
  const amount = subtractDecimals(sum, totalOf(worked));
  if (toHundredths(amount) <= 0) {
    return [];
  }
  const line = hourlyLine(
    LABEL,
    subtractDecimals(hours, hoursOf(worked, 'basic', 'minimum')),
    { factors: [payRate], divisors },
    places,
  );
  // After a premium, what is left to pay is no whole number of hours.
  return [line.amount === amount ? line : plainLine(LABEL, amount)];
}

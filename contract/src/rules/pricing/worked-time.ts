import { toMs } from '../agency-time';
import {
  clampInterval,
  type Interval,
  intervalOf,
  sharedMs,
} from './intervals';
import type { RuleSet } from './policy';
import {
  clockedInterval,
  clockedSpan,
  extendedTo,
  spanWithBreak,
  TOLERANCE_MS,
} from './span';
import { lastDecisionOn, type PaidSpan, planOf, type WorkFacts } from './work';

/** The time that counts as worked on one shift. */
export interface WorkedTime {
  work: WorkFacts;
  decided: PaidSpan | null;
  /** Time that is only clocked, and so gives way. After a decision, it is what a late check-out adds. */
  clocked: Interval | null;
  /** It shares time with another shift, and no rule says whose that is. */
  contested: boolean;
}

export function workedTimeOf(work: WorkFacts, rules: RuleSet): WorkedTime {
  const decision = lastDecisionOn(work);
  const decided = decision?.span ?? null;
  const time = { work, decided, clocked: null, contested: false };
  const { checkInAt, checkOutAt } = work.attendance ?? {};
  if (!checkInAt || !checkOutAt) {
    return time;
  }
  if (work.carriedOver) {
    return decision
      ? time
      : { ...time, decided: spanWithBreak(checkInAt, checkOutAt, 0) };
  }
  if (!decision) {
    const clocked = clockedInterval(work.shift, rules, checkInAt, checkOutAt);
    return { ...time, clocked };
  }
  const runsOn =
    decided &&
    !decision.checkedOut &&
    toMs(checkInAt) <= decided.end &&
    toMs(checkOutAt) - decided.end > TOLERANCE_MS;
  return runsOn
    ? { ...time, clocked: { start: decided.end, end: toMs(checkOutAt) } }
    : time;
}

/** What is left of clocked time beside a decided span. Work on both sides of it is left for the agency to divide. */
function yielded(
  clocked: Interval,
  decided: Interval,
  planned: Interval,
): Interval {
  const taken = clampInterval(decided, clocked);
  const before = { start: clocked.start, end: taken.start };
  const after = { start: taken.end, end: clocked.end };
  if (decided.start <= clocked.start) {
    return after;
  }
  if (decided.end >= clocked.end) {
    return before;
  }
  const [worked, alsoWorked] = [before, after].filter(side =>
    sharedMs(side, planned),
  );
  return alsoWorked ? clocked : (worked ?? { ...before, end: before.start });
}

function giveWay(time: WorkedTime, { decided }: WorkedTime): void {
  if (time.clocked && decided && sharedMs(time.clocked, decided)) {
    const planned = intervalOf(time.work.shift);
    time.clocked = yielded(time.clocked, decided, planned);
  }
}

function divide(earlier: WorkedTime, later: WorkedTime): void {
  const [first, second] = [earlier.clocked, later.clocked];
  if (!first || !second || !sharedMs(first, second)) {
    return;
  }
  const call = toMs(later.work.shift.callTime);
  const { start, end } = clampInterval(first, second);
  if (
    call > toMs(earlier.work.shift.callTime) &&
    start <= call &&
    call <= end
  ) {
    earlier.clocked = { start: first.start, end: call };
    later.clocked = { start: call, end: second.end };
  }
}

function contest(time: WorkedTime, other: WorkedTime): void {
  const share = (a: Interval | null, b: Interval | null): boolean =>
    a !== null && b !== null && sharedMs(a, b) > 0;
  time.contested ||=
    share(time.clocked, other.clocked) ||
    share(time.clocked, other.decided) ||
    (share(time.decided, other.decided) && !other.work.carriedOver);
}

/** Trims one person's times, given in order of call time, so that no minute is on two shifts unless they are `contested`. */
export function resolveOverlaps(times: readonly WorkedTime[]): void {
  const eachPair = (
    step: (earlier: WorkedTime, later: WorkedTime) => void,
  ): void =>
    times.forEach((earlier, index) =>
      times.slice(index + 1).forEach(later => step(earlier, later)),
    );
  eachPair((a, b) => {
    giveWay(a, b);
    giveWay(b, a);
  });
  eachPair(divide);
  eachPair((a, b) => {
    contest(a, b);
    contest(b, a);
  });
}

export function paidSpanOf({
  work,
  decided,
  clocked,
}: WorkedTime): PaidSpan | null {
  if (!decided) {
    return clocked && clockedSpan(clocked, planOf(work));
  }
  return clocked?.start === decided.end
    ? extendedTo(decided, clocked.end)
    : decided;
}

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
import { lastDecisionOn, type PaidSpan, type WorkFacts } from './work';

/** The time that one shift lays claim to. */
export interface Claim {
  work: WorkFacts;
  decided: PaidSpan | null;
  /** Time that is only clocked, and so gives way. After a decision, it is what a late check-out adds. */
  clocked: Interval | null;
  /** It shares time with another shift, and no rule says whose that is. */
  contested: boolean;
}

export function claimOf(work: WorkFacts, rules: RuleSet): Claim {
  const decision = lastDecisionOn(work);
  const decided = decision?.span ?? null;
  const claim = { work, decided, clocked: null, contested: false };
  const { checkInAt, checkOutAt } = work.attendance ?? {};
  if (!checkInAt || !checkOutAt) {
    return claim;
  }
  if (work.carriedOver) {
    return decision
      ? claim
      : { ...claim, decided: spanWithBreak(checkInAt, checkOutAt, 0) };
  }
  if (!decision) {
    const clocked = clockedInterval(work.shift, rules, checkInAt, checkOutAt);
    return { ...claim, clocked };
  }
  const runsOn =
    decided &&
    !decision.checkedOut &&
    toMs(checkInAt) <= decided.end &&
    toMs(checkOutAt) - decided.end > TOLERANCE_MS;
  return runsOn
    ? { ...claim, clocked: { start: decided.end, end: toMs(checkOutAt) } }
    : claim;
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

function giveWay(claim: Claim, { decided }: Claim): void {
  if (claim.clocked && decided && sharedMs(claim.clocked, decided)) {
    const planned = intervalOf(claim.work.shift);
    claim.clocked = yielded(claim.clocked, decided, planned);
  }
}

function divide(earlier: Claim, later: Claim): void {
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

function contest(claim: Claim, other: Claim): void {
  const share = (a: Interval | null, b: Interval | null): boolean =>
    a !== null && b !== null && sharedMs(a, b) > 0;
  claim.contested ||=
    share(claim.clocked, other.clocked) ||
    share(claim.clocked, other.decided) ||
    (share(claim.decided, other.decided) && !other.work.carriedOver);
}

/** Trims one person's claims, given in order of call time, so that no minute is in two unless they are `contested`. */
export function settleClaims(claims: readonly Claim[]): void {
  const eachPair = (step: (earlier: Claim, later: Claim) => void): void =>
    claims.forEach((earlier, index) =>
      claims.slice(index + 1).forEach(later => step(earlier, later)),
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

export function paidSpanOf({ work, decided, clocked }: Claim): PaidSpan | null {
  if (!decided) {
    return clocked && clockedSpan(clocked, work.shift);
  }
  return clocked?.start === decided.end
    ? extendedTo(decided, clocked.end)
    : decided;
}

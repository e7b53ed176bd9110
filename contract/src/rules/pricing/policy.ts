import type { Agency } from '../../schemas/agency';
import type { PayRules } from '../../schemas/pay-rules';
import type { Shift } from '../../schemas/shift';
import { addDays, type Day, dayOf, weekdayOf } from '../agency-time';

export type RuleSet = Omit<
  PayRules,
  'id' | 'agencyId' | 'createdAt' | 'updatedAt'
>;

/** All that pricing needs to know of an agency. The sets may be in any order. */
export interface PayPolicy extends Pick<Agency, 'timezone' | 'currency'> {
  ruleSets: readonly RuleSet[];
}

/** Pays hours × rate, or the flat fee. */
export const NO_RULES: RuleSet = {
  effectiveFrom: '',
  paidFrom: 'check_in',
  minimumHours: null,
  premiums: [],
  overtime: null,
  cancellation: null,
  holidayPayPercent: null,
  mileage: null,
};

export function rulesOn(ruleSets: readonly RuleSet[], day: Day): RuleSet {
  return ruleSets.reduce(
    (latest, set) =>
      set.effectiveFrom <= day && set.effectiveFrom > latest.effectiveFrom
        ? set
        : latest,
    NO_RULES,
  );
}

export function rulesForShift(
  shift: Pick<Shift, 'callTime'>,
  policy: PayPolicy,
): RuleSet {
  return rulesOn(policy.ruleSets, dayOf(shift.callTime, policy.timezone));
}

export type OvertimeRule = NonNullable<RuleSet['overtime']>;

interface OvertimeWeek {
  rule: OvertimeRule;
  first: Day;
  last: Day;
}

function startOfWeek(day: Day, weekday: number): Day {
  return addDays(day, -((weekdayOf(day) + 7 - weekday) % 7));
}

/** Weeks of pay start as those of overtime do, or else on Monday. */
export function startOfPayWeek(ruleSets: readonly RuleSet[], day: Day): Day {
  return startOfWeek(day, rulesOn(ruleSets, day).overtime?.weekStartsOn ?? 1);
}

function wholeWeekOf(
  ruleSets: readonly RuleSet[],
  day: Day,
): OvertimeWeek | null {
  let earliest: (OvertimeWeek & { from: Day }) | null = null;
  for (const set of ruleSets) {
    const { overtime: rule, effectiveFrom: from } = set;
    if (rule && (!earliest || from < earliest.from)) {
      const first = startOfWeek(day, rule.weekStartsOn);
      const last = addDays(first, 6);
      if (from > first ? from <= last : rulesOn(ruleSets, first) === set) {
        earliest = { rule, first, last, from };
      }
    }
  }
  return earliest;
}

/**
 * A day's week, under the first set of that week that has overtime. When a new set
 * starts weeks on another day, the old week runs to its end and the new one is short.
 */
export function overtimeWeekOf(
  ruleSets: readonly RuleSet[],
  day: Day,
): OvertimeWeek | null {
  const week = wholeWeekOf(ruleSets, day);
  if (!week) {
    return null;
  }
  const nearestOwnDay = (from: Day, step: number): Day =>
    wholeWeekOf(ruleSets, from)?.rule === week.rule
      ? from
      : nearestOwnDay(addDays(from, step), step);
  return {
    rule: week.rule,
    first: nearestOwnDay(week.first, 1),
    last: nearestOwnDay(week.last, -1),
  };
}

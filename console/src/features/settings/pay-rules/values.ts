import {
  type newPayRulesSchema,
  NO_RULES,
  type RuleSet,
} from '@callmark/contract';
import type * as z from 'zod';

export const OVERTIME_LIMITS = [
  'weeklyAfterHours',
  'dailyAfterHours',
  'doubleAfterHours',
] as const;

export interface PremiumValues {
  name: string;
  percent: string;
  from: string;
  to: string;
  weekdays: string[];
  dates: string[];
}

/** A set of rules as it is typed. A rule whose fields are all blank is off. */
export interface RuleValues {
  effectiveFrom: string | null;
  paidFrom: RuleSet['paidFrom'];
  minimumHours: string;
  premiums: PremiumValues[];
  overtime: {
    weekStartsOn: string;
    weeklyAfterHours: string;
    dailyAfterHours: string;
    doubleAfterHours: string;
    seventhDay: boolean;
  };
  cancellation: { withinHours: string; hours: string };
  holidayPayPercent: string;
  mileage: { rate: string; unit: 'mi' | 'km' };
}

/** `40.00` as `40`. */
function asTyped(decimal: string | null | undefined): string {
  return decimal ? String(Number(decimal)) : '';
}

function orNull(typed: string): string | null {
  return typed.trim() || null;
}

export function toValues(rules: Partial<RuleSet>): RuleValues {
  const {
    effectiveFrom,
    paidFrom,
    minimumHours,
    premiums,
    overtime,
    cancellation,
    holidayPayPercent,
    mileage,
  } = { ...NO_RULES, ...rules };
  return {
    effectiveFrom,
    paidFrom,
    minimumHours: asTyped(minimumHours),
    premiums: premiums.map(({ name, percent, from, to, weekdays, dates }) => ({
      name,
      percent: asTyped(percent),
      from: from ?? '',
      to: to ?? '',
      weekdays: weekdays.map(String),
      dates,
    })),
    overtime: {
      weekStartsOn: String(overtime?.weekStartsOn ?? 1),
      weeklyAfterHours: asTyped(overtime?.weeklyAfterHours),
      dailyAfterHours: asTyped(overtime?.dailyAfterHours),
      doubleAfterHours: asTyped(overtime?.doubleAfterHours),
      seventhDay: overtime?.seventhDay ?? false,
    },
    cancellation: {
      withinHours: asTyped(cancellation?.withinHours),
      hours: asTyped(cancellation?.hours),
    },
    holidayPayPercent: asTyped(holidayPayPercent),
    mileage: mileage ?? { rate: '', unit: 'km' },
  };
}

export function toBody({
  overtime,
  cancellation,
  mileage,
  ...values
}: RuleValues): z.input<typeof newPayRulesSchema> {
  const limits = {
    weeklyAfterHours: orNull(overtime.weeklyAfterHours),
    dailyAfterHours: orNull(overtime.dailyAfterHours),
    doubleAfterHours: orNull(overtime.doubleAfterHours),
    seventhDay: overtime.seventhDay,
  };
  return {
    effectiveFrom: values.effectiveFrom ?? '',
    paidFrom: values.paidFrom,
    minimumHours: orNull(values.minimumHours),
    premiums: values.premiums.map(premium => ({
      ...premium,
      from: orNull(premium.from),
      to: orNull(premium.to),
      weekdays: premium.weekdays.map(Number),
    })),
    overtime: Object.values(limits).some(Boolean)
      ? { ...limits, weekStartsOn: Number(overtime.weekStartsOn) }
      : null,
    cancellation: Object.values(cancellation).some(orNull)
      ? cancellation
      : null,
    holidayPayPercent: orNull(values.holidayPayPercent),
    mileage: orNull(mileage.rate) ? mileage : null,
  };
}

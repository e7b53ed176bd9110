import {
  type Agency,
  type Day,
  dayOf,
  startOfPayWeek,
} from '@callmark/contract';
import { readLocalStorageValue, useLocalStorage } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { api, queryClient } from '../../../api';
import { useFormat } from '../../../lib/format';
import { wholeListOptions } from '../../../lib/list';
import { useSession } from '../../../lib/session';
import { type Period, type Preset, presetsOn } from './periods';

const PAY_RULES = wholeListOptions(
  api.listPayRules,
  {},
  { dependsOn: ['payRules'] },
);
const FIRST_PRESET: Preset = 'lastWeek';

const keyOf = (agency: Agency, name: string): string =>
  `payroll.${agency.id}.${name}`;

/** A choice that this browser keeps for the next visit to this agency. */
export function useRemembered<Value>(
  name: string,
  defaultValue: Value,
): [value: Value, remember: (value: Value) => void, forget: () => void] {
  return useLocalStorage<Value>({
    key: keyOf(useSession().agency, name),
    defaultValue,
    getInitialValueInEffect: false,
  });
}

interface UsualPeriod {
  /** The kind that was last chosen, and at first last week. */
  period: Period;
  presets: Record<Preset, Period>;
  choose: (preset: Preset) => void;
  weekStart: Day;
  /** False until the pay rules have said when a week starts. */
  isKnown: boolean;
}

export function useUsualPeriod(): UsualPeriod {
  const today = useFormat().today();
  const rules = useQuery(PAY_RULES);
  const [preset, choose] = useRemembered('period', FIRST_PRESET);
  const weekStart = startOfPayWeek(rules.data ?? [], today);
  const presets = presetsOn(today, weekStart);
  return {
    period: presets[preset],
    presets,
    choose,
    weekStart,
    isKnown: !rules.isPending,
  };
}

export async function fetchWeekStart(agency: Agency): Promise<Day> {
  const rules = await queryClient.fetchQuery(PAY_RULES);
  return startOfPayWeek(rules, dayOf(Date.now(), agency.timezone));
}

/** The usual period, outside React. */
export async function fetchUsualPeriod(agency: Agency): Promise<Period> {
  const weekStart = await fetchWeekStart(agency);
  const today = dayOf(Date.now(), agency.timezone);
  const preset = readLocalStorageValue({
    key: keyOf(agency, 'period'),
    defaultValue: FIRST_PRESET,
  });
  return presetsOn(today, weekStart)[preset];
}

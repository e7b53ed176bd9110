import { type Day, startOfPayWeek } from '@callmark/contract';
import { useLocalStorage } from '@mantine/hooks';
import { api } from '../../../api';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { useSession } from '../../../lib/session';
import { type Period, type Preset, presetsOn } from './periods';

/** A choice that this browser keeps for the next visit to this agency. */
export function useRemembered<Value>(
  name: string,
  defaultValue: Value,
): [value: Value, remember: (value: Value) => void, forget: () => void] {
  return useLocalStorage<Value>({
    key: `payroll.${useSession().agency.id}.${name}`,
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
  const rules = useAll(api.listPayRules, {}, { dependsOn: ['payRules'] });
  const [preset, choose] = useRemembered<Preset>('period', 'lastWeek');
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

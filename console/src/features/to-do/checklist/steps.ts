import type { ToDoCounts } from '@callmark/contract';
import { useLocalStorage } from '@mantine/hooks';
import { api } from '../../../api';
import { useCan, useSession } from '../../../lib/session';

type StepName = keyof ToDoCounts['setUp'];

const STEPS = [
  ['payRules', api.setPayRules],
  ['people', api.addTalent],
  ['venues', api.createVenue],
  ['shifts', api.publishShifts],
] as const;

export interface ChecklistState {
  steps: { name: StepName; isDone: boolean }[];
  hide: () => void;
}

/** The steps of setting up that this role may take, until all are done or the reader hides them. */
export function useChecklist(
  setUp: ToDoCounts['setUp'] | undefined,
): ChecklistState | undefined {
  const can = useCan();
  const [isHidden, setHidden] = useLocalStorage({
    key: `checklist-hidden-${useSession().staff.id}`,
    defaultValue: false,
    getInitialValueInEffect: false,
  });
  const steps = STEPS.filter(([, endpoint]) => can(endpoint)).map(([name]) => ({
    name,
    isDone: setUp?.[name] ?? true,
  }));
  return isHidden || steps.every(({ isDone }) => isDone)
    ? undefined
    : { steps, hide: () => setHidden(true) };
}

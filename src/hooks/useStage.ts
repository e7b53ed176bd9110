import type { Shift } from '@callmark/contract';
import { selectStageOf, type Stage } from '../redux/selectors/stage';
import { useSelectorNow } from './useNow';

export function useStage(shift: Shift): Stage {
  return useSelectorNow((state, now) => selectStageOf(state)(shift, now));
}

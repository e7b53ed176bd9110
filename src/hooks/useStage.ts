import type { Shift } from '@callmark/contract';
import { selectStageOf, type Stage } from '../redux/selectors/stage';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

export function useStage(shift: Shift): Stage {
  const now = useNow();
  return useAppSelector(state => selectStageOf(state)(shift, now));
}

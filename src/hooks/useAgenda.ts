import type { Shift } from '@callmark/contract';
import { useMemo } from 'react';
import { selectNextShift, selectShiftsAhead } from '../redux/selectors/agenda';
import { selectStageOf, type Stage } from '../redux/selectors/stage';
import { useSelectorNow } from './useNow';

export interface Agenda {
  next: { shift: Shift; stage: Stage } | undefined;
  rest: readonly Shift[];
}

export function useAgenda(): Agenda {
  const shift = useSelectorNow(selectNextShift);
  const stage = useSelectorNow(
    (state, now) => shift && selectStageOf(state)(shift, now),
  );
  const ahead = useSelectorNow(selectShiftsAhead);
  return useMemo(
    () => ({
      next: shift && stage && { shift, stage },
      rest: ahead.filter(each => each !== shift),
    }),
    [shift, stage, ahead],
  );
}

import type { Shift } from '@callmark/contract';
import {
  selectNextShift,
  selectShiftsAhead,
  selectUnfinishedShifts,
} from '../redux/selectors/agenda';
import { selectStageOf, type Stage } from '../redux/selectors/stage';
import { useSelectorNow } from './useNow';

interface Agenda {
  next: { shift: Shift; stage: Stage } | undefined;
  rest: readonly Shift[];
  unfinished: readonly Shift[];
}

export function useAgenda(): Agenda {
  const shift = useSelectorNow(selectNextShift);
  const stage = useSelectorNow(
    (state, now) => shift && selectStageOf(state)(shift, now),
  );
  return {
    next: shift && stage && { shift, stage },
    rest: useSelectorNow(selectShiftsAhead).filter(each => each !== shift),
    unfinished: useSelectorNow(selectUnfinishedShifts),
  };
}

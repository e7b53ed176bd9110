import { hasEnded, type Shift } from '@callmark/contract';
import { useMemo } from 'react';
import { selectAppliedShifts } from '../redux/selectors/shifts';
import {
  isOnAgenda,
  selectStageOf,
  type Stage,
} from '../redux/selectors/stage';
import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

interface Agenda {
  /** The shift that matters most just now. */
  next: { shift: Shift; stage: Stage } | undefined;
  rest: Shift[];
  unfinished: Shift[];
}

export function useAgenda(): Agenda {
  const now = useNow();
  const shifts = useAppSelector(selectAppliedShifts);
  const stageOf = useAppSelector(selectStageOf);
  return useMemo(() => {
    const all = shifts.map(shift => ({ shift, stage: stageOf(shift, now) }));
    const ahead = all.filter(({ stage }) => isOnAgenda(stage));
    // A shift that has run over gives way to another's check-in.
    const next =
      ahead.find(
        ({ shift, stage }) => stage === 'working' && !hasEnded(shift, now),
      ) ??
      ahead.find(({ stage }) => stage === 'due') ??
      ahead[0];
    return {
      next,
      rest: ahead.filter(each => each !== next).map(({ shift }) => shift),
      unfinished: all
        .filter(({ stage }) => stage === 'unfinished')
        .map(({ shift }) => shift),
    };
  }, [shifts, stageOf, now]);
}

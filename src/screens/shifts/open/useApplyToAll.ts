import type { Shift } from '@callmark/contract';
import { use, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { type Action, useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSelectorNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { selectSituation } from '../../../redux/selectors/hints';
import { selectMove } from '../../../redux/selectors/moves';
import type { RootState } from '../../../redux/store/store';
import { RefusalError, UnreachableError } from '../../../services/api/errors';
import { useApply } from '../parts/useApply';
import { KeepListedContext } from '../parts/useApplying';

interface Failure {
  shift: Shift;
  reason: string;
  situation: string;
}

interface ApplyToAll extends Action {
  /** How many of the shifts can still be applied for. */
  remaining: number;
  /** Each lasts for as long as its cause. */
  failures: Failure[];
}

/** Applies for each shift by itself, so that one which is refused stops no other. */
export function useApplyToAll(shifts: readonly Shift[]): ApplyToAll {
  const { store, clock } = useServices();
  const keepListed = use(KeepListedContext);
  const wording = useWording();
  const apply = useApply();
  const [failed, setFailed] = useState<Failure[]>([]);
  const selectRemaining = (state: RootState, now: number): Shift[] =>
    shifts.filter(shift => selectMove(state, shift, now) === 'apply');

  function reasonFor(error: unknown): string {
    if (error instanceof RefusalError || error instanceof UnreachableError) {
      return wording.failure(error);
    }
    throw error;
  }

  const action = useAction(async () => {
    const wanted = selectRemaining(store.getState(), clock.now());
    keepListed(shifts);
    setFailed([]);
    const reasons = await Promise.all(
      wanted.map(shift => apply(shift).then(() => null, reasonFor)),
    );
    setFailed(
      wanted.flatMap((shift, index) => {
        const reason = reasons[index];
        return reason
          ? {
              shift,
              reason,
              situation: selectSituation(store.getState(), shift.id),
            }
          : [];
      }),
    );
  });

  return {
    ...action,
    remaining: useSelectorNow(
      (state, now) => selectRemaining(state, now).length,
    ),
    failures: useAppSelector(
      state =>
        failed.filter(
          ({ shift, situation }) =>
            selectSituation(state, shift.id) === situation,
        ),
      shallowEqual,
    ),
  };
}

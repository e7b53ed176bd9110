import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectOutbox } from '../../redux/selectors/outbox';
import { type EntryOf, isClocking } from '../../redux/types/outbox';

/** A shift's check-ins and check-outs that are still in the outbox. */
export function useUnsentClockings(
  shiftId: string,
): EntryOf<'check_in' | 'check_out'>[] {
  return useAppSelector(
    state =>
      selectOutbox(state)
        .filter(isClocking)
        .filter(entry => entry.shiftId === shiftId),
    shallowEqual,
  );
}

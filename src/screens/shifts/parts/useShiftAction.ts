import { type Action, useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectSituation } from '../../../redux/selectors/hints';

/** An action on a shift. Its error goes once the shift, the application or a clash has changed. */
export function useShiftAction(
  shiftId: string,
  act: () => Promise<unknown>,
): Action {
  return useAction(
    act,
    useAppSelector(state => selectSituation(state, shiftId)),
  );
}

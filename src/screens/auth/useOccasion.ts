import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasOtherAgency } from '../../redux/selectors/agencies';
import {
  selectEndedSession,
  selectUnlockNeedsPassword,
} from '../../redux/selectors/session';

/** Why the sign-in screen is showing. */
export function useOccasion(): 'first' | 'adding' | 'ended' | 'locked' {
  return useAppSelector(state => {
    if (selectUnlockNeedsPassword(state)) {
      return 'locked';
    }
    if (selectEndedSession(state)) {
      return 'ended';
    }
    return selectHasOtherAgency(state) ? 'adding' : 'first';
  });
}

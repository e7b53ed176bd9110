import {
  type Shift,
  shiftStatusAt,
  whyNotBook,
  wordRefusal,
} from '@callmark/contract';
import { type Action, useAction } from '../../../hooks/useAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { useSelectorNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { selectIsOnline } from '../../../redux/selectors/connection';
import {
  selectApplicationByShift,
  selectCommitments,
} from '../../../redux/selectors/shifts';
import { RefusalError } from '../../../services/api/errors';

/** Withdraw appears where Apply was, so the button stays busy until a double tap is over. */
const DOUBLE_TAP_MS = 350;

interface Applying extends Action {
  /** What `run` does. Null when there is nothing to apply for or withdraw from. */
  move: 'apply' | 'withdraw' | null;
  online: boolean;
}

export function useApplying(
  shift: Shift,
  onRefused?: (shiftId: string) => void,
): Applying {
  const { bookings, store, clock } = useServices();
  const { language } = useFormat();
  const status = useSelectorNow((_, now) => shiftStatusAt(shift, now));
  const online = useAppSelector(selectIsOnline);
  const application = useAppSelector(
    state => selectApplicationByShift(state)[shift.id],
  );
  const waiting = application?.status === 'applied' && status !== 'completed';
  const open = application?.status !== 'booked' && status === 'open';

  async function apply(): Promise<void> {
    // Read at the tap, so that a change to one booking redraws no other card.
    const commitments = selectCommitments(store.getState());
    const cause = whyNotBook(shift, commitments, clock.now());
    if (cause) {
      throw new RefusalError(wordRefusal(cause, language));
    }
    await bookings.apply(shift.id);
  }

  const action = useAction(async () => {
    try {
      await Promise.all([
        waiting ? bookings.withdraw(application.id) : apply(),
        new Promise<void>(resolve => clock.after(DOUBLE_TAP_MS, resolve)),
      ]);
    } catch (error) {
      onRefused?.(shift.id);
      throw error;
    }
  });

  const offer = open ? 'apply' : null;
  return { ...action, online, move: waiting ? 'withdraw' : offer };
}

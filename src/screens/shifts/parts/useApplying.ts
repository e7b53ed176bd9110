import type { Shift } from '@callmark/contract';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../hooks/useAction';
import { useSelectorNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { type Move, selectMove } from '../../../redux/selectors/moves';
import { selectOpenOffer } from '../../../redux/selectors/offers';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';
import type { Clock } from '../../../services/clock';
import { DOUBLE_TAP_MS } from '../../../themes/metrics';
import { useApply } from './useApply';
import { useShiftAction } from './useShiftAction';

/** Asks the list around a card to keep these shifts where they are, so that what came of a tap can be read. */
export const KeepListedContext = createContext<
  (shifts: readonly Shift[]) => void
>(() => {});

/** Another button appears where this one was, so it stays busy until a double tap is over. */
function outlastDoubleTap(clock: Clock): Promise<void> {
  return new Promise(resolve => clock.after(DOUBLE_TAP_MS, resolve));
}

export function useMove(shift: Shift): Move | null {
  return useSelectorNow((state, now) => selectMove(state, shift, now));
}

/** `move` is what `run` does. */
export function useApplying(shift: Shift): Action & { move: Move | null } {
  const { bookings, store, clock } = useServices();
  const keepListed = use(KeepListedContext);
  const apply = useApply();
  const move = useMove(shift);
  const action = useShiftAction(shift.id, () => {
    const application = selectApplicationByShift(store.getState())[shift.id];
    keepListed([shift]);
    return Promise.all([
      application && move === 'withdraw'
        ? bookings.withdraw(application.id)
        : apply(shift),
      outlastDoubleTap(clock),
    ]);
  });
  return { ...action, move };
}

export function useDeclining(shift: Shift): Action {
  const { t } = useTranslation();
  const { bookings, store, clock } = useServices();
  const toast = useToast();
  return useShiftAction(shift.id, async () => {
    await outlastDoubleTap(clock);
    const offer = selectOpenOffer(store.getState(), shift, clock.now());
    if (offer) {
      await bookings.declineOffer(offer.id);
      toast(t('shifts.decline.done'));
    }
  });
}

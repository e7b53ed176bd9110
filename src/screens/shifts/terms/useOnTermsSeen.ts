import { changesBetween, type Shift } from '@callmark/contract';
import { createContext, use } from 'react';
import { useServices } from '../../../hooks/useServices';
import { selectShift } from '../../../redux/selectors/shifts';
import { isRefusal } from '../../../services/api/errors';

/** An answer that binds the person to a shift's terms. */
export interface Agreement {
  kind: 'apply' | 'accept';
  /** The shift as it was on screen. */
  seen: Shift;
  send: (shift: Shift) => Promise<unknown>;
}

export const AskAgainContext = createContext<(stale: Agreement) => void>(
  () => {},
);

/** Sends an agreement. If the terms have changed meanwhile, the person sees what differs and is asked again. */
export function useOnTermsSeen(): (agreement: Agreement) => Promise<void> {
  const { store } = useServices();
  const askAgain = use(AskAgainContext);
  return async agreement => {
    const { seen, send } = agreement;
    try {
      await send(seen);
    } catch (error) {
      const current = selectShift(store.getState(), seen.id) ?? seen;
      if (
        !isRefusal(error, 'changed') ||
        current.termsVersion === seen.termsVersion
      ) {
        throw error;
      }
      if (changesBetween(seen, current).length > 0) {
        askAgain(agreement);
      } else {
        // The agency changed the terms and then changed them back.
        await send(current);
      }
    }
  };
}

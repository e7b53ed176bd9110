import { MINUTE_MS } from '@callmark/contract';
import {
  sessionLocked,
  unlockFellBack,
  unlockSet,
} from '../../redux/reducers/session';
import {
  selectSessionStatus,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import { singleFlight } from '../../utils/concurrency';
import type { Context } from '../context';
import type { SessionManager } from './session-manager';

const MAX_FAILED_PROMPTS = 3;
const LOCK_AFTER_MS = 5 * MINUTE_MS;

export interface Unlock {
  /** Shows the system's prompt. It needs no network, and never rejects. */
  prompt: () => Promise<'unlocked' | 'try_again' | 'use_password'>;
  /** Goes to the password screen without showing the prompt. */
  fallBack: () => void;
  /** Also answers the offer. Rejects when the choice could not be saved. */
  setEnabled: (enabled: boolean) => Promise<void>;
  declineOffer: () => void;
}

interface Lock extends Unlock {
  onBackground: () => void;
  onForeground: () => void;
}

export function createUnlock(
  { store, clock }: Context,
  sessionManager: SessionManager,
): Lock {
  let failedPrompts = 0;
  let leftAt: number | null = null;

  function fallBack(): void {
    store.dispatch(unlockFellBack());
  }

  return {
    fallBack,
    setEnabled: sessionManager.setGated,

    prompt: singleFlight(async () => {
      const outcome = await sessionManager.resume().catch(() => 'empty');
      if (outcome === 'opened') {
        return 'unlocked';
      }
      if (outcome === 'failed' && ++failedPrompts < MAX_FAILED_PROMPTS) {
        return 'try_again';
      }
      fallBack();
      return 'use_password';
    }),

    declineOffer() {
      const enabled = selectUnlockEnabled(store.getState());
      store.dispatch(unlockSet({ enabled }));
    },

    onBackground() {
      leftAt ??= clock.now();
    },

    onForeground() {
      const state = store.getState();
      const awayMs = leftAt === null ? 0 : clock.now() - leftAt;
      leftAt = null;
      // Turning the phone's clock back must not keep it open.
      const longAway = awayMs >= LOCK_AFTER_MS || awayMs < 0;
      const open = selectSessionStatus(state) === 'signed_in';
      if (longAway && open && selectUnlockEnabled(state)) {
        failedPrompts = 0;
        store.dispatch(sessionLocked());
      }
      void sessionManager.readBiometry();
    },
  };
}

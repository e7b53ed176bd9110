import { MINUTE_MS } from '@callmark/contract';
import type { VaultOutcome } from '../../device/vault';
import {
  sessionLocked,
  type SessionStatus,
  signInShown,
  unlockFellBack,
  unlockSet,
} from '../../redux/reducers/session';
import {
  selectEndedSession,
  selectSessionStatus,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import { singleFlight } from '../../utils/concurrency';
import type { Context } from '../context';
import type { Occupant, Slots } from '../slots/slots';
import { openVault } from './open-vault';
import type { SessionManager } from './session-manager';

const MAX_FAILED_PROMPTS = 3;
const LOCK_AFTER_MS = 5 * MINUTE_MS;

export interface Unlock {
  /** Shows the system's prompt, which unlocks both agencies. It needs no network, and never rejects. */
  prompt: () => Promise<'unlocked' | 'try_again' | 'use_password'>;
  /** Goes to the password screen without showing the prompt. */
  fallBack: () => void;
  /** For both agencies. It also answers the offer. Rejects when the choice could not be saved. */
  setEnabled: (enabled: boolean) => Promise<void>;
  declineOffer: () => void;
}

interface Lock extends Unlock {
  onBackground: () => void;
  onForeground: () => void;
}

export function createUnlock(
  context: Context,
  sessionManager: SessionManager,
  slots: Slots,
): Lock {
  const { store, clock } = context;
  let failedPrompts = 0;
  let leftAt: number | null = null;

  function fallBack(): void {
    store.dispatch(unlockFellBack());
  }

  /** The other agency if it has this status, and then this one. */
  function bothThatAre(status: SessionStatus): Occupant[] {
    const others = slots
      .all()
      .filter(
        each =>
          each.store !== store &&
          selectSessionStatus(each.store.getState()) === status,
      );
    return [...others, ...slots.all().filter(each => each.store === store)];
  }

  async function resumeBoth(): Promise<VaultOutcome | undefined> {
    await slots.start();
    const locked = bothThatAre('locked');
    const reading = openVault(
      context,
      locked.map(({ slot }) => slot),
    );
    const outcomes = await Promise.all(
      locked.map(each => each.sessionManager.resume(reading)),
    );
    return outcomes.at(-1);
  }

  return {
    fallBack,

    async setEnabled(enabled) {
      // This agency's is last, so that its switch moves only once both have.
      for (const each of bothThatAre('signed_in')) {
        await each.sessionManager.setGated(enabled);
      }
    },

    prompt: singleFlight(async () => {
      const outcome = await resumeBoth().catch(() => 'empty');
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
      const status = selectSessionStatus(state);
      if (longAway && status === 'closed' && selectEndedSession(state)?.gated) {
        store.dispatch(signInShown());
      }
      if (longAway && status === 'signed_in' && selectUnlockEnabled(state)) {
        failedPrompts = 0;
        store.dispatch(sessionLocked());
      }
      void sessionManager.readBiometry();
    },
  };
}

import type { Session } from '@callmark/contract';
import pLimit from 'p-limit';
import type { Tokens, VaultOutcome, VaultReading } from '../../device/vault';
import { accountOpened } from '../../redux/reducers/cache';
import { preferencesChanged } from '../../redux/reducers/preferences';
import {
  biometryRead,
  foundClosed,
  sessionEnded,
  sessionLocked,
  sessionOpened,
  signInShown,
  unlockSet,
} from '../../redux/reducers/session';
import {
  selectHasOtherAgency,
  selectOtherAgency,
  selectSlot,
} from '../../redux/selectors/agencies';
import {
  selectBiometry,
  selectProfile,
  selectSessionStatus,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import type { Account } from '../../redux/types/cache';
import type { EndedSession } from '../../redux/types/session';
import type { Context } from '../context';
import { describeEnding } from './ended-session';
import { openVault } from './open-vault';
import type { SessionStorage } from './session-storage';
import { isCurrentUser, requireAccount } from './signed-in';

/** How the rest of the app follows the session. */
interface SessionHooks {
  /** Reads this person's unsent work, before any screen shows. */
  load: (userId: string) => Promise<unknown>;
  /** The server can now be called. */
  onOpened: () => void;
  onEnded: () => Promise<unknown>;
  /** The phone has left a session that the server still has, and that this token ends. */
  onAbandoned: (token: string) => Promise<void>;
}

/** Moves one slot's store, tokens and API client from one session to the next. */
export interface SessionManager {
  restore: () => Promise<void>;
  begin: (session: Session) => Promise<void>;
  /** Resumes the session if this reading of the vault opens it. */
  resume: (reading: Promise<VaultReading>) => Promise<VaultOutcome>;
  /** Takes what to say of it, unless the person asked. */
  end: (ended?: EndedSession | null) => Promise<void>;
  setGated: (gated: boolean) => Promise<void>;
  readBiometry: () => Promise<void>;
}

export function createSessionManager(
  context: Context,
  storage: SessionStorage,
  hooks: SessionHooks,
): SessionManager {
  const { device, store, api, flush, report } = context;
  const serially = pLimit(1);
  /** The latest tokens. The API client goes on with the older refresh token until these are saved. */
  let newest: Tokens | null = null;

  const isGated = (): boolean => selectUnlockEnabled(store.getState());

  async function remember(gated: boolean): Promise<void> {
    if (newest) {
      await storage.save({ ...requireAccount(store), gated }, newest);
    }
  }

  function keep(tokens: Tokens): Promise<boolean> {
    newest = tokens;
    // A session that cannot be saved still serves until the app closes.
    return serially(() => remember(isGated())).then(
      () => true,
      error => {
        report(error);
        return false;
      },
    );
  }

  async function load(account: Account): Promise<void> {
    store.dispatch(accountOpened(account));
    await hooks.load(account.profile.id);
  }

  function open(tokens: Tokens): void {
    newest = tokens;
    api.open(tokens, {
      onRotated: keep,
      onExpired({ cause }) {
        const why = cause === 'account_closed' ? 'closed' : 'expired';
        void forget(describeEnding(store.getState(), why));
      },
    });
    hooks.onOpened();
  }

  function close(): void {
    newest = null;
    api.close();
  }

  async function forget(ended: EndedSession | null): Promise<void> {
    const watching =
      selectSessionStatus(store.getState()) === 'signed_in' &&
      !device.lifecycle.isInBackground();
    close();
    // With nobody signed in, a picked language belongs to whoever signs in next.
    if (selectProfile(store.getState())) {
      store.dispatch(preferencesChanged({ language: 'system' }));
    }
    store.dispatch(sessionEnded(ended));
    if (ended?.cause === 'closed' && (watching || !ended.gated)) {
      store.dispatch(foundClosed());
    }
    await Promise.all(
      [storage.clear(ended), hooks.onEnded(), flush()].map(step =>
        step.catch(report),
      ),
    );
  }

  /** While a session's own tokens are behind the prompt, only this can end it. */
  async function readBackgroundToken(): Promise<string | null | void> {
    const userId = selectProfile(store.getState())?.id;
    return userId && device.backgroundTokens.read(userId).catch(report);
  }

  async function end(ended: EndedSession | null = null): Promise<void> {
    const token = newest?.refreshToken ?? (await readBackgroundToken());
    await forget(ended);
    if (token) {
      await hooks.onAbandoned(token);
    }
  }

  async function resume(opening: Promise<VaultReading>): Promise<VaultOutcome> {
    const userId = requireAccount(store).profile.id;
    const reading = await opening;
    if (!isCurrentUser(store, userId)) {
      return 'empty';
    }
    if (reading.outcome !== 'opened') {
      return reading.outcome;
    }
    const tokens = reading.tokens[selectSlot(store.getState())];
    if (!tokens) {
      await end(describeEnding(store.getState(), 'expired'));
      return 'empty';
    }
    if (!newest) {
      storage.noteOpened(tokens);
      open(tokens);
    }
    store.dispatch(sessionOpened());
    return 'opened';
  }

  async function readBiometry(): Promise<void> {
    store.dispatch(
      biometryRead(await device.vault.biometry().catch(() => null)),
    );
  }

  /** Saves a new session's tokens. A second agency follows the choice of lock that was made for the first. */
  async function keepWithLock(tokens: Tokens): Promise<void> {
    const state = store.getState();
    const enrolled = selectBiometry(state) !== null;
    const enabled = isGated() || Boolean(selectOtherAgency(state)?.locks);
    const offered = !enabled && enrolled && !selectHasOtherAgency(state);
    store.dispatch(unlockSet({ enabled, offered }));
    // iOS hides the enrolment during a lockout, so only the vault's refusal shows that it has gone.
    if (!(await keep(tokens)) && enabled && !enrolled) {
      store.dispatch(unlockSet({ enabled: false, offered: true }));
      await keep(tokens);
    }
  }

  return {
    resume,
    end,
    readBiometry,

    async restore() {
      const [label] = await Promise.all([
        storage.read().catch(report),
        readBiometry(),
      ]);
      if (label === null) {
        // This also clears tokens that the Keychain kept through an uninstall.
        return forget(await storage.readEnded());
      }
      if (!label) {
        // The tokens and the cache stay, since the next launch may do better.
        store.dispatch(signInShown());
        return;
      }
      await load(label);
      store.dispatch(unlockSet({ enabled: label.gated }));
      const outcome = label.gated
        ? null
        : await resume(openVault(context, [selectSlot(store.getState())]));
      if (outcome !== 'opened' && outcome !== 'empty') {
        store.dispatch(sessionLocked());
      }
    },

    async begin({
      agency,
      profile,
      accessToken,
      refreshToken,
      backgroundToken,
    }) {
      const before = selectProfile(store.getState());
      const replaced =
        before?.id === profile.id &&
        (newest?.refreshToken ?? (await readBackgroundToken()));
      if (before && before.id !== profile.id) {
        await end();
      }
      close();
      await Promise.all([load({ agency, profile }), readBiometry()]);

      const tokens = { accessToken, refreshToken };
      await keepWithLock(tokens);
      if (isCurrentUser(store, profile.id)) {
        open(tokens);
        store.dispatch(sessionOpened());
      }
      if (replaced) {
        await hooks.onAbandoned(replaced);
      }
      // The lock may be turned on later, with no signal to fetch one.
      if (backgroundToken && isCurrentUser(store, profile.id)) {
        await device.backgroundTokens
          .save(profile.id, backgroundToken)
          .catch(report);
      }
    },

    setGated: gated =>
      serially(async () => {
        await remember(gated).catch(async error => {
          // Half of it may have been written.
          await remember(isGated()).catch(report);
          throw error;
        });
        store.dispatch(unlockSet({ enabled: gated && newest !== null }));
      }),
  };
}

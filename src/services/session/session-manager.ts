import { endpoints, type Session } from '@callmark/contract';
import pLimit from 'p-limit';
import type { Tokens, VaultReading } from '../../device/vault';
import { translatorFor } from '../../i18n/i18n';
import { accountOpened } from '../../redux/reducers/cache';
import {
  biometryRead,
  sessionEnded,
  sessionLocked,
  sessionOpened,
  sessionUnreadable,
  unlockSet,
} from '../../redux/reducers/session';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  selectBiometry,
  selectProfile,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import type { Account } from '../../redux/types/cache';
import { isFinalRefusal } from '../api/errors';
import type { Context } from '../context';
import { isCurrentUser, requireAccount } from './signed-in';
import { createTokenStore } from './token-store';

/** How the rest of the app follows the session. */
interface SessionHooks {
  /** Reads this person's unsent work, before any screen shows. */
  load: (userId: string) => Promise<unknown>;
  /** The server can now be called. */
  onOpened: () => void;
  onEnded: () => Promise<unknown>;
}

/** Moves the store, the vault and the API client from one session to the next. */
export interface SessionManager {
  restore: () => Promise<void>;
  begin: (session: Session) => Promise<void>;
  /** Opens the vault, which prompts when it is gated, and resumes the session. */
  resume: () => Promise<VaultReading['outcome']>;
  end: (how: { expired: boolean }) => Promise<void>;
  setGated: (gated: boolean) => Promise<void>;
  readBiometry: () => Promise<void>;
  /** Ends, on the server, the sessions that were left with no signal. */
  sendLogouts: () => void;
}

export function createSessionManager(
  { device, store, api, flush, report }: Context,
  hooks: SessionHooks,
): SessionManager {
  const tokenStore = createTokenStore(device);
  const serially = pLimit(1);
  const abandoned = new Set<string>();
  /** The latest tokens. The API client goes on with the older refresh token until these are saved. */
  let newest: Tokens | null = null;

  const isGated = (): boolean => selectUnlockEnabled(store.getState());

  async function remember(gated: boolean): Promise<void> {
    if (newest) {
      await tokenStore.save({ ...requireAccount(store), gated }, newest);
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
    device.crashReports.identify(account.profile.id);
    await hooks.load(account.profile.id);
  }

  function open(tokens: Tokens): void {
    newest = tokens;
    api.open(tokens, {
      onRotated: keep,
      onExpired() {
        newest = null;
        void end({ expired: true });
      },
    });
    hooks.onOpened();
  }

  function sendLogouts(): void {
    for (const refreshToken of abandoned) {
      api.call(endpoints.logout, { body: { refreshToken } }).then(
        () => abandoned.delete(refreshToken),
        error => isFinalRefusal(error) && abandoned.delete(refreshToken),
      );
    }
  }

  function close(): void {
    if (newest) {
      abandoned.add(newest.refreshToken);
    }
    newest = null;
    api.close();
    sendLogouts();
  }

  async function end(how: { expired: boolean }): Promise<void> {
    close();
    store.dispatch(sessionEnded(how));
    device.crashReports.identify(null);
    await Promise.all(
      [tokenStore.clear(), hooks.onEnded(), flush()].map(step =>
        step.catch(report),
      ),
    );
  }

  async function resume(): Promise<VaultReading['outcome']> {
    const userId = requireAccount(store).profile.id;
    const t = translatorFor(selectLanguage(store.getState()));
    const reading = await device.vault
      .open({
        title: t('unlockPrompt.title'),
        cancel: t('unlockPrompt.cancel'),
      })
      .catch((error): VaultReading => {
        report(error);
        return { outcome: 'failed' };
      });
    if (!isCurrentUser(store, userId)) {
      return 'empty';
    }
    if (reading.outcome === 'opened') {
      if (!newest) {
        open(reading.tokens);
      }
      store.dispatch(sessionOpened());
    } else if (reading.outcome === 'empty') {
      await end({ expired: true });
    }
    return reading.outcome;
  }

  async function readBiometry(): Promise<void> {
    store.dispatch(
      biometryRead(await device.vault.biometry().catch(() => null)),
    );
  }

  return {
    resume,
    end,
    readBiometry,
    sendLogouts,

    async restore() {
      const [label] = await Promise.all([
        tokenStore.read().catch(report),
        readBiometry(),
      ]);
      if (label === null) {
        // This also clears tokens that the Keychain kept through an uninstall.
        return end({ expired: false });
      }
      if (!label) {
        // The tokens and the cache stay, since the next launch may do better.
        store.dispatch(sessionUnreadable());
        return;
      }
      await load(label);
      store.dispatch(unlockSet({ enabled: label.gated }));
      const outcome = label.gated ? null : await resume();
      if (outcome !== 'opened' && outcome !== 'empty') {
        store.dispatch(sessionLocked());
      }
    },

    async begin({ agency, profile, accessToken, refreshToken }) {
      const before = selectProfile(store.getState());
      if (before?.id === profile.id) {
        close();
      } else if (before) {
        await end({ expired: false });
      }
      await Promise.all([load({ agency, profile }), readBiometry()]);

      const enrolled = selectBiometry(store.getState()) !== null;
      const enabled = enrolled && isGated();
      // iOS hides the enrolment during a lockout, so the offer waits for its return.
      const offered = !enabled && (enrolled || isGated());
      store.dispatch(unlockSet({ enabled, offered }));
      const tokens = { accessToken, refreshToken };
      await keep(tokens);
      if (isCurrentUser(store, profile.id)) {
        open(tokens);
        store.dispatch(sessionOpened());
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

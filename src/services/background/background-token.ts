import { endpoints } from '@callmark/contract';
import pLimit from 'p-limit';
import {
  selectProfile,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import { coalesce } from '../../utils/concurrency';
import type { Context } from '../context';
import { isCurrentUser } from '../session/signed-in';

/** The second credential, for when the session's own tokens are behind the biometric prompt. */
interface BackgroundToken {
  /** Fetches one for the open session if the lock is on, in case none was kept from its sign-in. */
  update: () => Promise<void>;
  /** A token ends with its session, so each session that opens gets a new one. */
  outdate: () => void;
  /** Lets the API use it, unless the app can send already. */
  open: (userId: string) => Promise<void>;
  forget: (userId: string) => Promise<void>;
}

export function createBackgroundToken({
  api,
  device,
  store,
  report,
}: Context): BackgroundToken {
  const { backgroundTokens } = device;
  const serially = pLimit(1);
  let sessionsOpened = 0;
  /** The session that the stored token was last updated for. */
  let settled: number | null = null;

  function forget(userId: string): Promise<void> {
    settled = null;
    return serially(() => backgroundTokens.clear(userId));
  }

  return {
    forget,

    outdate() {
      sessionsOpened += 1;
    },

    update: coalesce(async () => {
      const state = store.getState();
      const userId = selectProfile(state)?.id;
      const locks = selectUnlockEnabled(state);
      const wanted = sessionsOpened;
      if (!userId || !locks || !api.tokens() || settled === wanted) {
        return;
      }
      const { token } = await api.call(endpoints.createBackgroundToken, {});
      await serially(() => backgroundTokens.save(userId, token));
      settled = wanted;
    }),

    async open(userId) {
      if (api.canSendOutbox()) {
        return;
      }
      const token = await serially(() => backgroundTokens.read(userId));
      if (token && isCurrentUser(store, userId) && !api.canSendOutbox()) {
        // The session itself ends at the next unlock, which learns why.
        api.openLocked(token, () => forget(userId).catch(report));
      }
    },
  };
}

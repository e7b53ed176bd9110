import { endpoints } from '@callmark/contract';
import { selectUnreadNews } from '../../redux/selectors/inbox';
import {
  selectProfile,
  selectUnlockEnabled,
} from '../../redux/selectors/session';
import type { RootState } from '../../redux/store/store';
import type { Context } from '../context';
import type { OutboxSender } from '../outbox/outbox-sender';
import type { Sync } from '../sync/sync';
import { watch } from '../watch';
import { createAnnouncer } from './announcer';
import { createBackgroundToken } from './background-token';

/** What the app does for one account while it is not on the screen. */
interface Background {
  /**
   * Sends unsent work, announces news and plans reminders. It uses the same sender
   * and sync as the screens do, so it may overlap with them. Never rejects.
   */
  run: () => Promise<void>;
  onSessionOpened: () => void;
  onRefused: () => void;
  /** Gets ready for a run. Call it after each sync. */
  prepare: () => Promise<void>;
  /** Follows news, the lock and signing out. Returns a function that stops it. */
  follow: () => () => void;
}

interface Parts {
  sender: OutboxSender;
  sync: Sync;
  updateReminders: () => Promise<void>;
}

const selectUserId = (state: RootState): string | undefined =>
  selectProfile(state)?.id;

export function createBackground(
  context: Context,
  { sender, sync, updateReminders }: Parts,
): Background {
  const { api, store, flush, report } = context;
  const announcer = createAnnouncer(context);
  const token = createBackgroundToken(context);
  let refusalShown = Promise.resolve();

  async function fetchNews(): Promise<void> {
    if (api.tokens()) {
      await sync.refresh();
      await announcer.announce();
    } else {
      await announcer.announce((await api.call(endpoints.getNews, {})).ids);
    }
  }

  return {
    onSessionOpened: token.outdate,

    onRefused() {
      refusalShown = announcer.announceRefusal();
    },

    async run() {
      const userId = selectUserId(store.getState());
      if (!userId) {
        return;
      }
      await token.open(userId).catch(report);
      // Android stops timers in the background, so nothing here may wait for one.
      sender.retryAll();
      await Promise.all([
        sender.reconcile().catch(report),
        fetchNews().catch(report).then(updateReminders),
      ]);
      await sender.settled();
      await Promise.all([updateReminders(), flush(), refusalShown]);
    },

    async prepare() {
      await Promise.all([token.update(), announcer.announce()]);
    },

    follow() {
      let userId = selectUserId(store.getState());
      const subscriptions = [
        watch(store, selectUnreadNews, () => announcer.announce()),
        watch(store, selectUnlockEnabled, () => token.update().catch(report)),
        watch(store, selectUserId, next => {
          if (userId) {
            token.forget(userId).catch(report);
            announcer.forget(userId).catch(report);
          }
          userId = next;
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

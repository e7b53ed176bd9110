import { DAY_MS, NEWS, toMs } from '@callmark/contract';
import pLimit from 'p-limit';
import type { LocalNotification } from '../../device/local-notifications';
import { translatorFor } from '../../i18n/i18n';
import { selectIsShown, selectSlot } from '../../redux/selectors/agencies';
import { selectNotificationPermission } from '../../redux/selectors/alerts';
import { selectUnreadNews } from '../../redux/selectors/inbox';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectProfile } from '../../redux/selectors/session';
import type { Context } from '../context';
import { isCurrentUser, requireAccount } from '../session/signed-in';
import { notificationsFor } from './news-notifications';
import { refusalNotification } from './refusal-notification';

const IDS_KEPT = 5 * NEWS.count;

/** Shows each piece of news once as a local notification, unless its agency was on the screen when it came. */
interface Announcer {
  /** Takes ids, the newest first. By default they are those of the unread news in the cache. */
  announce: (ids?: string[]) => Promise<void>;
  /** Says that work was refused, if the app is in the background. */
  announceRefusal: () => Promise<void>;
  forget: (userId: string) => Promise<void>;
}

function keyOf(userId: string): string {
  return `announced/${userId}`;
}

export function createAnnouncer({
  device,
  store,
  clock,
  report,
}: Context): Announcer {
  const serially = pLimit(1);
  /** By person. It also serves while the phone is too full to store them. */
  const announced = new Map<string, string[]>();

  function cachedIds(): string[] {
    const since = clock.now() - NEWS.days * DAY_MS;
    return selectUnreadNews(store.getState())
      .filter(({ createdAt }) => toMs(createdAt) > since)
      .map(({ id }) => id);
  }

  async function readAnnounced(userId: string): Promise<string[]> {
    if (!announced.has(userId)) {
      const text = await device.storage.getItem(keyOf(userId));
      announced.set(userId, text?.split('\n') ?? []);
    }
    return announced.get(userId) ?? [];
  }

  async function show(notifications: LocalNotification[]): Promise<void> {
    const state = store.getState();
    if (selectNotificationPermission(state) !== 'granted') {
      return;
    }
    const channel = translatorFor(selectLanguage(state))('inbox.news.channel');
    for (const each of notifications) {
      await device.notifications.show(selectSlot(state), each, channel);
    }
  }

  return {
    announce(ids = cachedIds()) {
      const userId = selectProfile(store.getState())?.id;
      const unseen =
        device.lifecycle.isInBackground() || !selectIsShown(store.getState());
      return serially(async () => {
        if (!userId || ids.length === 0) {
          return;
        }
        const before = await readAnnounced(userId);
        const fresh = ids.filter(id => !before.includes(id)).reverse();
        if (fresh.length === 0 || !isCurrentUser(store, userId)) {
          return;
        }
        // Shown before it is noted, since news that is repeated does less harm than news that is lost.
        if (unseen) {
          const account = requireAccount(store);
          await show(
            notificationsFor(fresh, store.getState(), account, clock.now()),
          );
        }
        const after = [...before, ...fresh].slice(-IDS_KEPT);
        announced.set(userId, after);
        await device.storage.setItem(keyOf(userId), after.join('\n'));
      }).catch(report);
    },

    async announceRefusal() {
      if (device.lifecycle.isInBackground()) {
        const notification = refusalNotification(store.getState(), clock.now());
        await show([notification]).catch(report);
      }
    },

    forget: userId =>
      serially(() => {
        announced.delete(userId);
        return device.storage.removeItem(keyOf(userId));
      }),
  };
}

import {
  callsForSync,
  endpoints,
  LIMITS,
  type RealtimeEvent,
} from '@callmark/contract';
import type { Tapped } from '../../device/local-notifications';
import { createRelay, type Subscribe } from '../../device/subscription';
import { bannerSet } from '../../redux/reducers/banner';
import {
  notificationsRead,
  readsSent,
  recordAnswered,
} from '../../redux/reducers/cache';
import { selectIsOnline } from '../../redux/selectors/connection';
import { coalesce } from '../../utils/concurrency';
import type { Context } from '../context';
import { isCurrentUser } from '../session/signed-in';
import type { Sync } from '../sync/sync';

export interface Inbox {
  /** Takes effect at once. The server hears when it can. */
  markRead: (ids: string[]) => void;
  dismissBanner: () => void;
  /** Each of this agency's notifications that is tapped. The last waits for a listener. */
  onTap: Subscribe<Tapped>;
}

interface InboxService extends Inbox {
  /** The socket and the push gateway both end here. */
  receive: (event: RealtimeEvent) => void;
  sendReads: () => Promise<void>;
  takeTap: (tapped: Tapped) => void;
}

export function createInbox(
  { store, api, report }: Context,
  sync: Sync,
): InboxService {
  const received = new Set<string>();
  const taps = createRelay<Tapped>();

  const sendReads = coalesce(async () => {
    while (selectIsOnline(store.getState())) {
      const ids = store.getState().cache.unsentReads.slice(0, LIMITS.pageSize);
      if (ids.length === 0) {
        return;
      }
      await api.call(endpoints.readNotifications, { body: { ids } });
      store.dispatch(readsSent(ids));
    }
  });

  return {
    sendReads,
    onTap: taps.subscribe,
    takeTap: taps.send,

    markRead(ids) {
      store.dispatch(notificationsRead(ids));
      sendReads().catch(report);
    },

    dismissBanner() {
      store.dispatch(bannerSet(null));
    },

    receive(event) {
      const record = event.notification;
      if (received.has(record.id) || !isCurrentUser(store, record.talentId)) {
        return;
      }
      received.add(record.id);
      store.dispatch(recordAnswered({ list: 'notifications', record }));
      if (callsForSync(event)) {
        void sync.refresh();
      }
    },
  };
}

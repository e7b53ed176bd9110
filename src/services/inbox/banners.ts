import { NEWS } from '@callmark/contract';
import { bannerSet } from '../../redux/reducers/banner';
import { selectIsShown } from '../../redux/selectors/agencies';
import { selectLastSyncedAt } from '../../redux/selectors/connection';
import { selectInbox, selectUnreadIds } from '../../redux/selectors/inbox';
import { selectNotificationsById } from '../../redux/selectors/records';
import { selectSessionStatus } from '../../redux/selectors/session';
import type { Context } from '../context';

/**
 * Raises a banner for unread notifications as they reach the cache, by socket, push or any
 * sync but the first. It waits until the person can see it. Returns a function that stops it.
 */
export function raiseBanners({ store, device }: Context): () => void {
  const arrived = new Set<string>();
  let latest = store.getState();

  function raise(): void {
    const unread = selectInbox(latest).filter(
      ({ id, read }) => arrived.has(id) && !read,
    );
    arrived.clear();
    // A cancelled shift matters more than a later word about new ones.
    const notification =
      unread.find(({ kind }) => NEWS.kinds.includes(kind)) ?? unread[0];
    if (notification) {
      store.dispatch(bannerSet({ notification, others: unread.length - 1 }));
    }
  }

  return store.subscribe(() => {
    const known = selectNotificationsById(latest);
    const hadSynced = selectLastSyncedAt(latest) !== null;
    latest = store.getState();
    if (hadSynced && known !== selectNotificationsById(latest)) {
      selectUnreadIds(latest)
        .filter(id => !known[id])
        .forEach(id => arrived.add(id));
    }
    if (
      arrived.size > 0 &&
      selectSessionStatus(latest) === 'signed_in' &&
      selectIsShown(latest) &&
      !device.lifecycle.isInBackground()
    ) {
      raise();
    }
  });
}

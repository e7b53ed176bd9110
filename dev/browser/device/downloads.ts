import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import type { Downloads } from '../../../src/device/files';
import { toDataUri } from '../../../src/utils/data-uri';
import { requireRoom } from './storage';

export function downloadsOf(userId: string): Downloads {
  const store = createStore(`callmark-downloads-${userId}`, 'files');
  return {
    list: async () =>
      (await entries<string, string>(store)).map(([key, uri]) => ({
        key,
        size: uri.length,
      })),
    find: async key => (await get<string>(key, store)) ?? null,
    async write(key, file) {
      requireRoom();
      await set(key, toDataUri(file), store);
    },
    remove: key => del(key, store),
    clear: () => clear(store),
  };
}

import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/device/storage';
import { readWorld } from '../world';

const store = createStore('callmark-storage', 'values');

export class NoRoomError extends Error {}

export function requireRoom(): void {
  if (readWorld().storageFull) {
    throw new NoRoomError('No space left on device');
  }
}

export const storage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  async setItem(key, value) {
    requireRoom();
    await set(key, value, store);
  },
  removeItem: key => del(key, store),
  getAllKeys: () => keys<string>(store),
};

import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/device/storage';

const store = createStore('callmark-storage', 'values');

export const storage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => del(key, store),
  getAllKeys: () => keys<string>(store),
};

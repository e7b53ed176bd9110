import type { Slot } from '../../device/slots';
import type { KeyValueStorage } from '../../device/storage';

const PREFIXES: Record<Slot, string> = { first: '', second: 'second/' };

/** Where a slot keeps its session, cache and preferences. Unsent work is kept by person, whichever slot they use. */
export function storageOf(
  slot: Slot,
  storage: KeyValueStorage,
): KeyValueStorage {
  const prefix = PREFIXES[slot];
  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: key => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

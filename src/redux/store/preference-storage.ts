import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../../device/storage';

/**
 * redux-persist answers a failed read by saving its initial state. After one,
 * this saves nothing, so the next launch finds the person's choices intact.
 */
export function createPreferenceStorage(storage: KeyValueStorage): Storage {
  let wasRead = false;
  return {
    async getItem(key: string): Promise<unknown> {
      const text = await storage.getItem(key);
      wasRead = true;
      return text && JSON.parse(text);
    },
    async setItem(key: string, state: unknown) {
      if (wasRead) {
        // After a failure, the next change writes everything again.
        await storage.setItem(key, JSON.stringify(state)).catch(() => {});
      }
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
}

import * as z from 'zod';
import type { KeyValueStorage } from '../../device/storage';
import {
  type AnyDraft,
  anyDraftSchema,
  type OutboxEntry,
  outboxEntrySchema,
} from '../../redux/types/outbox';

const VERSION = 1;
/** At three bytes a character, the most that Android is sure to read back. */
const MAX_VALUE_LENGTH = 650_000;

interface Reading<Item> {
  items: Item[];
  /** Storage failed, so another reading may find more. */
  failed: boolean;
  /** Something is there that this release cannot understand. */
  unparsable: boolean;
}

/**
 * Stores outbox entries and drafts, which exist nowhere else. Each item has a key of its own, so no write
 * can harm another item, even one that could not be read.
 */
interface ItemStore<Item> {
  /** One person's items, or everybody's. Never rejects. */
  read: (userId?: string) => Promise<Reading<Item>>;
  put: (userId: string, id: string, item: Item) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
}

function createItemStore<Item>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Item>,
): ItemStore<Item> {
  const envelope = z.object({ version: z.literal(VERSION), item: schema });

  function parse(text: string): Item[] {
    try {
      return [envelope.parse(JSON.parse(text)).item];
    } catch {
      return [];
    }
  }

  return {
    async read(userId) {
      const prefix = userId ? `${name}/${userId}/` : `${name}/`;
      let failed = false;
      const noteFailure = (): null => {
        failed = true;
        return null;
      };
      const keys = (await storage.getAllKeys().catch(noteFailure)) ?? [];
      const values = await Promise.all(
        keys
          .filter(key => key.startsWith(prefix))
          .map(key => storage.getItem(key).catch(noteFailure)),
      );
      const texts = values.filter(text => text !== null);
      const items = texts.flatMap(parse);
      return { items, failed, unparsable: items.length < texts.length };
    },

    async put(userId, id, item) {
      const text = JSON.stringify({ version: VERSION, item });
      if (text.length > MAX_VALUE_LENGTH || parse(text).length === 0) {
        throw new Error(`This ${name} item could not be read back.`);
      }
      await storage.setItem(`${name}/${userId}/${id}`, text);
    },

    remove: (userId, id) => storage.removeItem(`${name}/${userId}/${id}`),
  };
}

export const outboxItemStore = (
  storage: KeyValueStorage,
): ItemStore<OutboxEntry> =>
  createItemStore(storage, 'outbox', outboxEntrySchema);

export const draftItemStore = (storage: KeyValueStorage): ItemStore<AnyDraft> =>
  createItemStore(storage, 'draft', anyDraftSchema);

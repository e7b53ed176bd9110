import type { SyncedRecords } from '@callmark/contract';
import { recordAnswered, recordDeleted } from '../../redux/reducers/cache';
import type { OwnList, OwnRecord } from '../../redux/types/cache';
import { isFinalRefusal, isRefusal } from '../api/errors';
import type { Context } from '../context';
import { requireAccount } from '../session/signed-in';
import type { Sync } from '../sync/sync';

/** Puts the server's answers about one list into the cache. */
interface CacheWriter<Item> {
  change: (answer: Promise<Item>) => Promise<Item>;
  /** Asking again after a lost reply uses the same id, so it makes one record. */
  create: <Body extends object>(
    body: Body,
    send: (body: Body & { id: string }) => Promise<Item>,
  ) => Promise<Item>;
  remove: (id: string, answer: Promise<void>) => Promise<void>;
}

export function createCacheWriter<List extends OwnList>(
  { store, device }: Context,
  sync: Sync,
  list: List,
): CacheWriter<SyncedRecords[List]> {
  type Item = SyncedRecords[List];
  const unanswered = new Map<string, string>();

  /** The app checks the same rules first, so a refusal means a stale cache. */
  function catchUp(error: unknown): never {
    if (isFinalRefusal(error)) {
      void sync.refresh();
    }
    throw error;
  }

  async function change(answer: Promise<Item>): Promise<Item> {
    const record = await answer.catch(catchUp);
    store.dispatch(recordAnswered({ list, record } as OwnRecord));
    return record;
  }

  function idFor(request: string): string {
    const { cache } = store.getState();
    const last = unanswered.get(request);
    const made = last && cache[list][last];
    // Once the record has moved on, say by being withdrawn, a new one is meant.
    const movedOn = made && made.updatedAt > made.createdAt;
    return !last || movedOn || cache.deleted[last] ? device.newId() : last;
  }

  return {
    change,

    async create(body, send) {
      const request = JSON.stringify([requireAccount(store).profile.id, body]);
      const id = idFor(request);
      unanswered.set(request, id);
      const record = await change(send({ ...body, id }));
      unanswered.delete(request);
      return record;
    },

    async remove(id, answer) {
      await answer.catch(
        error => isRefusal(error, 'not_found') || catchUp(error),
      );
      store.dispatch(recordDeleted({ list, id }));
    },
  };
}

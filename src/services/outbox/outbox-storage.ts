import pLimit from 'p-limit';
import { entriesPut, entryRemoved } from '../../redux/reducers/outbox';
import { selectOutboxEntry } from '../../redux/selectors/outbox';
import { filesOf, type OutboxEntry } from '../../redux/types/outbox';
import type { Context } from '../context';
import { isCurrentUser } from '../session/signed-in';
import { outboxItemStore } from '../storage/item-store';
import { releaseFiles } from '../storage/kept-files';

const MAX_FAILED_READS = 10;

type Progress = Partial<Pick<OutboxEntry, 'mediaKeys' | 'refusal'>>;

/** Keeps the outbox on disk and in the store in step, one change at a time. */
export interface OutboxStorage {
  load: (userId: string) => Promise<void>;
  /** Reads again, if the last reading failed. */
  retryLoad: (userId: string) => Promise<void>;
  /** Storage failed on reading, so an entry that should go first may be missing. After ten failures, sending goes on without it. */
  mayHaveUnreadEntries: () => boolean;
  /** Adds the entry to the store only after storage has confirmed it and its files. */
  put: (userId: string, entry: OutboxEntry) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
  /** Saves uploaded keys or a refusal. A failed write loses nothing, because sending again would get them again. */
  saveProgress: (
    userId: string,
    entry: OutboxEntry,
    progress: Progress,
  ) => Promise<void>;
  /** Removes an entry that the server has accepted, once its record is stored in the cache. */
  removeAccepted: (userId: string, entry: OutboxEntry) => Promise<void>;
  /** Removes the files of an entry that was never stored, and any stored entry that it replaced. */
  removeSentDirectly: (userId: string, entry: OutboxEntry) => Promise<void>;
}

export function createOutboxStorage(context: Context): OutboxStorage {
  const { device, store, flush, report } = context;
  const itemStore = outboxItemStore(device.storage);
  const serially = pLimit(1);
  let failedReads = 0;

  const currentEntry = (id: string): OutboxEntry | undefined =>
    selectOutboxEntry(store.getState(), id);

  /** The person has edited the entry since it was sent, so the result of that send no longer applies. */
  const isRevised = ({ id, revision }: OutboxEntry): boolean =>
    (currentEntry(id)?.revision ?? revision) !== revision;

  async function release(userId: string, entry?: OutboxEntry): Promise<void> {
    if (entry && isCurrentUser(store, userId)) {
      await releaseFiles(context, filesOf(entry));
    }
  }

  function show(userId: string, entries: OutboxEntry[]): void {
    if (isCurrentUser(store, userId)) {
      store.dispatch(entriesPut(entries));
    }
  }

  const load: OutboxStorage['load'] = userId =>
    serially(async () => {
      const { items, failed, unparsable } = await itemStore.read(userId);
      failedReads = failed ? failedReads + 1 : 0;
      show(
        userId,
        items.filter(entry => !currentEntry(entry.id)),
      );
      if (unparsable) {
        report(new Error('An outbox entry could not be understood.'));
      }
    });

  return {
    load,
    retryLoad: async userId => (failedReads > 0 ? load(userId) : undefined),
    mayHaveUnreadEntries: () =>
      failedReads > 0 && failedReads < MAX_FAILED_READS,

    put: (userId, entry) =>
      serially(async () => {
        const replaced = currentEntry(entry.id);
        await Promise.all(filesOf(entry).map(device.files.ensureStored));
        await itemStore.put(userId, entry.id, entry);
        show(userId, [entry]);
        await release(userId, replaced);
      }),

    remove: (userId, id) =>
      serially(async () => {
        const entry = currentEntry(id);
        await itemStore.remove(userId, id);
        store.dispatch(entryRemoved(id));
        await release(userId, entry);
      }),

    saveProgress: (userId, sent, progress) =>
      serially(async () => {
        const before = currentEntry(sent.id);
        if (before && !isRevised(sent)) {
          const entry = { ...before, ...progress };
          await itemStore.put(userId, entry.id, entry).catch(report);
          show(userId, [entry]);
        }
      }),

    removeAccepted: (userId, entry) =>
      serially(async () => {
        if (isRevised(entry)) {
          return;
        }
        const { id } = entry;
        store.dispatch(entryRemoved(id));
        // Until the record is on disk, a relaunch with no signal needs the entry.
        if (await flush()) {
          await itemStore.remove(userId, id);
          await release(userId, entry);
        }
      }).catch(report),

    removeSentDirectly: (userId, entry) =>
      serially(async () => {
        const replaced = currentEntry(entry.id);
        store.dispatch(entryRemoved(entry.id));
        if (entry.revision > 0) {
          await itemStore.remove(userId, entry.id);
        }
        await release(userId, replaced);
        await release(userId, entry);
      }).catch(report),
  };
}

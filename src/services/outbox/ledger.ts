import { entriesPut, entryRemoved } from '../../redux/reducers/outbox';
import { selectOutboxEntry } from '../../redux/selectors/outbox';
import { filesOf, type OutboxEntry } from '../../redux/types/outbox';
import { createTurns } from '../../utils/turns';
import type { Context } from '../context';
import { isCurrentUser } from '../session/signed-in';
import { releaseFiles } from '../storage/kept-files';
import { outboxShelf } from '../storage/shelf';

const PATIENCE_READINGS = 10;

type Progress = Partial<Pick<OutboxEntry, 'mediaKeys' | 'refusal'>>;

/** Keeps the outbox on disk and in the store in step, one change at a time. */
export interface Ledger {
  load: (userId: string) => Promise<void>;
  /** Reads again, if the last reading failed. */
  loadRest: (userId: string) => Promise<void>;
  /** An entry that should go first may be unread. The doubt ends after a few readings. */
  isInDoubt: () => boolean;
  /** The store hears only once storage has confirmed. */
  put: (userId: string, entry: OutboxEntry) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
  /** For what sending again would find out again, so a failed write is no loss. */
  note: (
    userId: string,
    entry: OutboxEntry,
    progress: Progress,
  ) => Promise<void>;
  /** Lets go of an entry whose record is in the cache. */
  settle: (userId: string, entry: OutboxEntry) => Promise<void>;
}

export function createLedger(context: Context): Ledger {
  const { device, store, flush, report } = context;
  const shelf = outboxShelf(device.storage);
  const inTurn = createTurns();
  let failedReadings = 0;

  const held = (id: string): OutboxEntry | undefined =>
    selectOutboxEntry(store.getState(), id);

  /** What became of an entry says nothing about a later revision of it. */
  const isRevised = ({ id, revision }: OutboxEntry): boolean =>
    (held(id)?.revision ?? revision) !== revision;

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

  const load: Ledger['load'] = userId =>
    inTurn(async () => {
      const { items, failed, unintelligible } = await shelf.read(userId);
      failedReadings = failed ? failedReadings + 1 : 0;
      show(
        userId,
        items.filter(entry => !held(entry.id)),
      );
      if (unintelligible) {
        report(new Error('An outbox entry could not be understood.'));
      }
    });

  return {
    load,
    loadRest: async userId => (failedReadings > 0 ? load(userId) : undefined),
    isInDoubt: () => failedReadings > 0 && failedReadings < PATIENCE_READINGS,

    put: (userId, entry) =>
      inTurn(async () => {
        const replaced = held(entry.id);
        await shelf.put(userId, entry.id, entry);
        show(userId, [entry]);
        await release(userId, replaced);
      }),

    remove: (userId, id) =>
      inTurn(async () => {
        const entry = held(id);
        await shelf.remove(userId, id);
        store.dispatch(entryRemoved(id));
        await release(userId, entry);
      }),

    note: (userId, sent, progress) =>
      inTurn(async () => {
        const before = held(sent.id);
        if (before && !isRevised(sent)) {
          const entry = { ...before, ...progress };
          await shelf.put(userId, entry.id, entry).catch(report);
          show(userId, [entry]);
        }
      }),

    settle: (userId, entry) =>
      inTurn(async () => {
        if (isRevised(entry)) {
          return;
        }
        const { id } = entry;
        store.dispatch(entryRemoved(id));
        // Until the record is on disk, a relaunch with no signal needs the entry.
        if (await flush()) {
          await shelf.remove(userId, id);
          await release(userId, entry);
        }
      }).catch(report),
  };
}

import { MINUTE_MS } from '@callmark/contract';
import { markRefused } from '../../redux/reducers/cache';
import { syncBegan, syncEnded } from '../../redux/reducers/connection';
import type { CacheState } from '../../redux/types/cache';
import { coalesce } from '../../utils/concurrency';
import { RefusalError, UnreachableError } from '../api/errors';
import { backoffMs, createTimer } from '../clock';
import type { Context } from '../context';
import { readFirstPages, readPendingPage } from './pages';

export interface Sync {
  /** Resolves after a sync that began no earlier than this call. Never rejects. */
  refresh: () => Promise<void>;
}

function callsForFullSync(error: unknown): boolean {
  return (
    error instanceof RefusalError &&
    (error.refusal.code === 'resync' || error.refusal.cause === 'bad_cursor')
  );
}

export function createSync(
  context: Context,
  onSynced: () => void,
): Sync & { stop: () => void } {
  const { api, store, clock, flush, report } = context;
  const retry = createTimer(clock);
  const comeBack = createTimer(clock);
  let failures = 0;
  let changesWanted = false;
  /** The server has no room for a full sync until then. Changes may still be read. */
  let comeBackAt = 0;

  const cache = (): CacheState => store.getState().cache;
  /** Judged by the clock, since Android stops timers in the background. */
  const isTurnedAway = (): boolean => clock.now() < comeBackAt;

  async function readPages(): Promise<void> {
    const isDue = cache().asOf ? changesWanted : !isTurnedAway();
    changesWanted = false;
    if (isDue) {
      await readFirstPages(context);
    }
    let [page] = cache().pendingPages;
    while (page && !isTurnedAway()) {
      await readPendingPage(context, page);
      // News must not wait for the last page. The run that reads it goes on from here.
      [page] = changesWanted ? [] : cache().pendingPages;
    }
  }

  function startAfreshIfTold(error: unknown): Promise<void> {
    if (!callsForFullSync(error)) {
      throw error;
    }
    store.dispatch(markRefused());
    return readPages();
  }

  function comeBackIfTold(error: unknown): void {
    if (!(error instanceof RefusalError && error.retryAfterS)) {
      throw error;
    }
    const waitMs = (error.retryAfterS + clock.random()) * 1000;
    comeBackAt = clock.now() + waitMs;
    comeBack.set(waitMs, () => {
      comeBackAt = 0;
      void run();
    });
  }

  const run = coalesce(async () => {
    if (!api.tokens()) {
      return;
    }
    // A run that only comes back for pages also does what a failed one left undone.
    changesWanted ||= failures > 0;
    retry.cancel();
    store.dispatch(syncBegan());
    try {
      await readPages().catch(startAfreshIfTold).catch(comeBackIfTold);
      store.dispatch(syncEnded({ failed: false }));
      failures = 0;
      void flush();
      onSynced();
    } catch (error) {
      report(error);
      const failed =
        !(error instanceof UnreachableError) && api.tokens() !== null;
      store.dispatch(syncEnded({ failed }));
      if (failed) {
        retry.set(backoffMs(clock, ++failures, MINUTE_MS), refresh);
      }
    }
  });

  function refresh(): Promise<void> {
    changesWanted = true;
    return run();
  }

  return {
    refresh,
    stop() {
      retry.cancel();
      comeBack.cancel();
      comeBackAt = 0;
    },
  };
}

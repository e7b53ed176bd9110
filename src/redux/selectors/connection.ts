import type { RootState } from '../store/store';

export const selectIsOnline = (state: RootState): boolean =>
  state.connection.online;

export const selectLastSyncedAt = (state: RootState): number | null =>
  state.cache.lastSyncedAt;

/** A first sync is still bringing the person's own records, so one that is absent may be on its way. */
export const selectIsHistoryLoading = ({ cache }: RootState): boolean =>
  cache.lastSyncedAt === null &&
  cache.pendingPages.some(({ query }) => query.scope !== 'shared');

export const selectIsSyncing = (state: RootState): boolean =>
  state.connection.syncing;

/** The server answered the latest sync with an error. */
export const selectSyncFailed = (state: RootState): boolean =>
  state.connection.syncFailed;

/** As of the server's latest answer. */
export const selectIsClockWrong = (state: RootState): boolean =>
  state.connection.clockWrong;

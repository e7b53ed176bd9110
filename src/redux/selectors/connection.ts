import type { RootState } from '../store/store';

export const selectIsOnline = (state: RootState): boolean =>
  state.connection.online;

export const selectLastSyncedAt = (state: RootState): number | null =>
  state.cache.lastSyncedAt;

export const selectIsSyncing = (state: RootState): boolean =>
  state.connection.syncing;

/** The server answered the latest sync with an error. */
export const selectSyncFailed = (state: RootState): boolean =>
  state.connection.syncFailed;

/** As of the server's latest answer. */
export const selectIsClockWrong = (state: RootState): boolean =>
  state.connection.clockWrong;

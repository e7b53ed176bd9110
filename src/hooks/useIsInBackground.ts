import { useSyncExternalStore } from 'react';
import { useDevice } from './useDevice';

/** Screens stay mounted and focused in the background, where a sync can still change them. */
export function useIsInBackground(): boolean {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isInBackground);
}

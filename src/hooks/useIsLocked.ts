import { createContext, use } from 'react';

export const LockedContext = createContext(false);

/** True behind the lock. Whatever draws in a window of its own, as a modal does, must then hide itself. */
export function useIsLocked(): boolean {
  return use(LockedContext);
}

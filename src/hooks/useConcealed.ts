import { createContext, use } from 'react';

export const ConcealedContext = createContext(false);

/** True behind the lock. Whatever draws in a window of its own, as a modal does, must then hide itself. */
export function useConcealed(): boolean {
  return use(ConcealedContext);
}

import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { SLOTS } from '../../device/slots';

function haveSameMembers(a: unknown[], b: unknown[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** Its list keeps its identity until its members change, so nothing is calculated or drawn again. */
export const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  // Each slot's store has a list of its own.
  memoizeOptions: {
    resultEqualityCheck: haveSameMembers,
    maxSize: SLOTS.length,
  },
  // The default would remember every `now` that it was given.
  argsMemoize: lruMemoize,
});

export const selectNow = (_state: unknown, now: number): number => now;

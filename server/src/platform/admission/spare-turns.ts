import { setImmediate } from 'node:timers/promises';

// Node accepts one connection in each turn of its event loop. When thousands of phones
// come back at once and their calls make the turns long, the system's queue of new
// connections grows to seconds, and a check-in waits in it with the rest.

/** So that a steady stream of connections slows other work, and never stops it. */
const MAX_WAIT_MS = 20;

export interface SpareTurns {
  noteConnection: () => void;
  /** Resolves after a turn of the event loop in which no connection was waiting. */
  next: () => Promise<void>;
}

export function watchSpareTurns(): SpareTurns {
  /** In this turn or the last. */
  let accepted = 0;
  return {
    async noteConnection() {
      accepted++;
      await setImmediate();
      await setImmediate();
      accepted--;
    },
    async next() {
      const deadline = performance.now() + MAX_WAIT_MS;
      do {
        await setImmediate();
      } while (accepted > 0 && performance.now() < deadline);
    },
  };
}

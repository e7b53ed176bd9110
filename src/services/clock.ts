export interface Clock {
  now: () => number;
  /** Returns a function that cancels it. */
  after: (ms: number, task: () => void) => () => void;
  /** From 0 up to 1, for jitter. */
  random: () => number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timeout = setTimeout(task, ms);
    return () => clearTimeout(timeout);
  },
  random: () => Math.random(),
};

/** Holds one pending task: setting it again replaces the last. */
export interface Timer {
  set: (ms: number, task: () => void) => void;
  cancel: () => void;
}

export function createTimer(clock: Clock): Timer {
  let cancel: (() => void) | undefined;
  return {
    set(ms, task) {
      cancel?.();
      cancel = clock.after(ms, task);
    },
    cancel: () => cancel?.(),
  };
}

const FIRST_WAIT_MS = 1000;

/** Doubles with each failure. Jitter keeps a crowd from coming back in step. */
export function backoffMs(
  clock: Clock,
  failures: number,
  longestMs = Infinity,
): number {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), longestMs);
  return Math.round((ceiling * (1 + clock.random())) / 2);
}

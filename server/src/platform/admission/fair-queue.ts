import { Refusal } from '../refusal';

/** The same as the time that a statement may wait for a lock. */
const MAX_WAIT_MS = 25_000;

export interface FairQueue {
  /** Does the work in its turn, or refuses it as `unavailable` after a long wait. */
  run: <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;
  waiting: (key: string) => number;
  /** How many keys have work running or waiting. */
  busyKeys: () => number;
  /** How many tasks are running or waiting. */
  size: () => number;
}

interface Line {
  running: number;
  waiting: Set<() => void>;
}

/** Runs `atOnce` tasks at most, and `perKey` of any one key. Keys take turns at the free places. */
export function createFairQueue(limits: {
  atOnce: number;
  perKey: number;
}): FairQueue {
  const lines = new Map<string, Line>();
  let running = 0;

  const hasRoom = (line: Line): boolean =>
    running < limits.atOnce && line.running < limits.perKey;

  function count(line: Line, change: 1 | -1): void {
    running += change;
    line.running += change;
  }

  function forgetIfIdle(key: string, line: Line): void {
    if (line.running === 0 && line.waiting.size === 0) {
      lines.delete(key);
    }
  }

  function startNext(): void {
    for (const [key, line] of lines) {
      const [start] = line.waiting;
      if (start && hasRoom(line)) {
        // To the back of the map, behind the other keys.
        lines.delete(key);
        lines.set(key, line);
        return start();
      }
    }
  }

  function waitForTurn(key: string, line: Line): Promise<void> {
    return new Promise((resolve, reject) => {
      const deadline = setTimeout(() => {
        line.waiting.delete(start);
        forgetIfIdle(key, line);
        reject(new Refusal('unavailable'));
      }, MAX_WAIT_MS);
      function start(): void {
        clearTimeout(deadline);
        line.waiting.delete(start);
        count(line, 1);
        resolve();
      }
      line.waiting.add(start);
    });
  }

  return {
    async run(key, work) {
      const line = lines.get(key) ?? { running: 0, waiting: new Set() };
      lines.set(key, line);
      if (hasRoom(line)) {
        count(line, 1);
      } else {
        await waitForTurn(key, line);
      }
      try {
        return await work();
      } finally {
        count(line, -1);
        forgetIfIdle(key, line);
        startNext();
      }
    },
    waiting: key => lines.get(key)?.waiting.size ?? 0,
    busyKeys: () => lines.size,
    size: () =>
      [...lines.values()].reduce(
        (sum, line) => sum + line.waiting.size,
        running,
      ),
  };
}

export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order given. A failure stops none of the others. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** One run at a time. Calls made during a run share the one that follows it. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = createTurns();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task();
    }));
}

/** Calls made during a run share that run. */
export function share<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  return () =>
    (running ??= task().finally(() => {
      running = null;
    }));
}

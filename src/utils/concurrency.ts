import pLimit from 'p-limit';

/** One run at a time. Calls made during a run share the one that follows it. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const serially = pLimit(1);
  let next: Promise<void> | null = null;
  return () =>
    (next ??= serially(() => {
      next = null;
      return task();
    }));
}

/** Calls made during a run share that run. */
export function singleFlight<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  return () =>
    (running ??= task().finally(() => {
      running = null;
    }));
}

import type { Runner } from 'graphile-worker';
import type pg from 'pg';

// What graphile-worker 0.17 gets wrong when it loses the database.

const LAST_OUTCOMES_MS = 2000;

/**
 * Once a runner has failed to record the outcomes of several jobs,
 * its workers stop but neither `promise` nor `stop()` ever settles.
 */
export function endOf({ events, promise }: Runner): Promise<void> {
  let deadline: NodeJS.Timeout | undefined;
  const workersGone = new Promise<void>(resolve => {
    function allowLastOutcomes(): void {
      deadline = setTimeout(resolve, LAST_OUTCOMES_MS);
    }
    events.once('pool:gracefulShutdown:complete', allowLastOutcomes);
    events.once('pool:gracefulShutdown:error', allowLastOutcomes);
  });
  return Promise.race([promise, workersGone]).finally(() =>
    clearTimeout(deadline),
  );
}

/** One that has stopped already refuses. */
export function askToStop(runner: Runner | null): void {
  runner?.stop().catch(() => {});
}

/** A runner whose first query failed answers every search for work with that same error. */
export function stopIfStuck(runner: Runner): void {
  let last: unknown;
  runner.events.on('worker:getJob:error', ({ error }) => {
    if (error === last) {
      askToStop(runner);
    }
    last = error;
  });
}

/**
 * A runner that stops as its `LISTEN` fails releases that connection twice, and
 * the pool's protest would end the process.
 */
export function releasingOnce(pool: pg.Pool): pg.Pool {
  function connect(use?: Parameters<pg.Pool['connect']>[0]): unknown {
    if (!use) {
      return pool.connect();
    }
    let released = false;
    return pool.connect((error, client, release) =>
      use(error, client, (fault?: Error) => {
        if (!released) {
          released = true;
          release?.(fault);
        }
      }),
    );
  }
  return new Proxy(pool, {
    get: (target, name) =>
      name === 'connect' ? connect : Reflect.get(target, name),
  });
}

import type { Runner } from 'graphile-worker';
import type pg from 'pg';
import { isOutage } from '../db/errors';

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

function overriding<Target extends object>(
  target: Target,
  methods: object,
): Target {
  return new Proxy(target, {
    get: (_, name) =>
      Reflect.get(Object.hasOwn(methods, name) ? methods : target, name),
  });
}

/** A runner gives back a connection that has fallen silent, and the next request to take it would wait in vain. */
function discardingIfLost(client: pg.PoolClient): pg.PoolClient {
  let lost = false;
  return overriding(client, {
    query: (query: string | pg.QueryConfig, values?: unknown[]) =>
      client.query(query, values).catch((error: unknown) => {
        lost ||= isOutage(error);
        throw error;
      }),
    release: () => client.release(lost),
  });
}

type UseConnection = Parameters<pg.Pool['connect']>[0];

/**
 * A runner that stops as its `LISTEN` fails releases that connection twice, and
 * the pool's protest would end the process.
 */
function releasingOnce(use: UseConnection): UseConnection {
  let released = false;
  return (error, client, release) =>
    use(error, client, (fault?: Error) => {
      if (!released) {
        released = true;
        release?.(fault);
      }
    });
}

/** A runner connects with a callback to listen, and with a promise for everything else. */
export function guardPool(pool: pg.Pool): pg.Pool {
  return overriding(pool, {
    connect: (use?: UseConnection) =>
      use
        ? pool.connect(releasingOnce(use))
        : pool.connect().then(discardingIfLost),
  });
}

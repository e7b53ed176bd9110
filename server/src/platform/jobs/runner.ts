import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context';
import { unwrapped } from '../db/errors';
import { CAN_WAIT, freeAbandonedJobs, type Task } from './queue';
import { askToStop, endOf, guardPool, stopIfStuck } from './runner-guards';

const LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

const RESTART_MS = 2000;
const FREEING_MS = 30_000;

export interface Jobs {
  stop: () => Promise<void>;
}

function startRunner(
  context: Context,
  tasks: readonly Task<never>[],
  options: Pick<RunnerOptions, 'concurrency' | 'forbiddenFlags'>,
): Promise<Runner> {
  const handlers = tasks.map(task => [
    task.name,
    (payload: unknown) =>
      task.run(context, payload as never).catch((error: unknown) => {
        // The queue stores and logs what a task throws.
        throw unwrapped(error);
      }),
  ]);

  return run({
    pgPool: guardPool(context.pool),
    ...options,
    pollInterval: 5000,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.log[LEVELS[level]](message),
    ),
    // Unbatched, a failure to record a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    crontab: tasks
      .flatMap(({ name, cron }) =>
        cron ? `${cron.times} ${name} ?${cron.options}` : [],
      )
      .join('\n'),
    taskList: Object.fromEntries(handlers),
  });
}

/** A runner gives up if it loses the database during a job, so another follows it. */
async function keepRunning(
  { log }: Context,
  start: () => Promise<Runner>,
): Promise<Jobs> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let runner: Runner | null = await start();

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        if (!runner) {
          await sleep(RESTART_MS, null, { signal });
          runner = await start();
        }
        if (signal.aborted) {
          askToStop(runner);
        }
        stopIfStuck(runner);
        await endOf(runner);
      } catch (err) {
        log.warn({ err: unwrapped(err) }, 'jobs were interrupted');
      }
      askToStop(runner);
      runner = null;
    }
  }
  const running = runUntilStopped();

  return {
    async stop() {
      stopping.abort();
      askToStop(runner);
      await running;
    },
  };
}

function keepFreeing({ db, log }: Context): Jobs {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function freeUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await freeAbandonedJobs(db).catch((error: unknown) =>
        log.warn({ err: unwrapped(error) }, 'jobs could not be freed'),
      );
      await sleep(FREEING_MS, null, { signal }).catch(() => {});
    }
  }
  const running = freeUntilStopped();

  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}

/**
 * Every process runs jobs, and PostgreSQL gives each job to one of them. Two workers
 * take only urgent ones, which would otherwise wait for a sweep or a slow mail to end.
 */
export async function startJobs(
  context: Context,
  tasks: readonly Task<never>[],
): Promise<Jobs> {
  const parts = [keepFreeing(context)];
  async function stop(): Promise<void> {
    await Promise.all(parts.map(part => part.stop()));
  }
  const queued = tasks.filter(task => !task.cron);
  const urgentOnly = { concurrency: 2, forbiddenFlags: [CAN_WAIT] };
  try {
    for (const start of [
      () => startRunner(context, tasks, { concurrency: 4 }),
      () => startRunner(context, queued, urgentOnly),
    ]) {
      parts.push(await keepRunning(context, start));
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

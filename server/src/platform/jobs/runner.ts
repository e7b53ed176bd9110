import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Context } from '../context';
import { unwrapped } from '../db/errors';
import { freeAbandonedJobs, type Task } from './queue';
import { askToStop, endOf, releasingOnce, stopIfStuck } from './runner-guards';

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
    pgPool: releasingOnce(context.pool),
    concurrency: 4,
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

/**
 * Every process runs jobs, and PostgreSQL gives each job to one of them. A
 * runner gives up if it loses the database during a job, so another follows it.
 */
export async function startJobs(
  context: Context,
  tasks: readonly Task<never>[],
): Promise<Jobs> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let runner: Runner | null = await startRunner(context, tasks);

  async function keepRunning(): Promise<void> {
    while (!signal.aborted) {
      try {
        if (!runner) {
          await sleep(RESTART_MS, null, { signal });
          runner = await startRunner(context, tasks);
        }
        if (signal.aborted) {
          askToStop(runner);
        }
        stopIfStuck(runner);
        await endOf(runner);
      } catch (err) {
        context.log.warn({ err }, 'jobs were interrupted');
      }
      askToStop(runner);
      runner = null;
    }
  }

  async function keepFreeing(): Promise<void> {
    while (!signal.aborted) {
      await freeAbandonedJobs(context.db).catch((error: unknown) =>
        context.log.warn({ err: unwrapped(error) }, 'jobs could not be freed'),
      );
      await sleep(FREEING_MS, null, { signal });
    }
  }
  const running = Promise.allSettled([keepRunning(), keepFreeing()]);

  return {
    async stop() {
      stopping.abort();
      askToStop(runner);
      await running;
    },
  };
}

import { Logger, run, type Runner, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { unwrapped } from '../db/errors';
import { mailCode } from '../mail/code-mail';
import { mailNotice } from '../mail/notice-mail';
import { sweepUploads } from '../media/removal';
import { finishErasure } from '../privacy/erase';
import { sweep } from './sweep';

const LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

/** A worker exits if the database goes away during its job, and would take the rest with it. */
const replaceLostWorkers: GraphileConfig.Plugin = {
  name: 'ReplaceLostWorkers',
  worker: {
    middleware: {
      poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker(),
    },
  },
};

/** Every process runs jobs, on its own pool. PostgreSQL gives each job to one of them. */
export function startJobs(context: Context): Promise<Runner> {
  function task<Payload>(
    work: (context: Context, payload: Payload) => Promise<void>,
  ): Task {
    return payload =>
      work(context, payload as Payload).catch((error: unknown) => {
        // The queue stores and logs what a task throws.
        throw unwrapped(error);
      });
  }

  return run({
    pgPool: context.pool,
    concurrency: 4,
    pollInterval: 5000,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.log[LEVELS[level]](message),
    ),
    preset: { plugins: [replaceLostWorkers] },
    crontab: [
      '17 * * * * sweep ?max=3',
      '37 3 * * * sweep_uploads ?max=3&fill=1d',
    ].join('\n'),
    taskList: {
      mail_code: task(mailCode),
      mail_notice: task(mailNotice),
      finish_erasure: task(finishErasure),
      sweep: task(sweep),
      sweep_uploads: task(async ({ db, settings, log }) => {
        const count = await sweepUploads(db, settings.MEDIA_DIR);
        log.info({ count }, 'swept unnamed uploads');
      }),
    },
  });
}

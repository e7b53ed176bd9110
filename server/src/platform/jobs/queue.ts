import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { batchesOf } from '../db/batches';
import type { Database } from '../db/database';

/**
 * A kind of background work. Its payload holds ids only, so that the queue holds nothing
 * personal. Jobs outlive a release, so a payload that changes shape needs a new name.
 */
export interface Task<Payload = void> {
  name: string;
  run: (context: Context, payload: Payload) => Promise<void>;
  /** For a task that runs by the clock: a crontab's five time fields, and graphile-worker's options. */
  cron?: { times: string; options: string };
}

interface Job<Payload> {
  /** The person whom the job is about, or the agency if it is about everyone. */
  personId: string;
  payload: Payload;
  /** Replaces a waiting job of the same task, person and topic. */
  topic?: string;
  delayMs?: number;
}

const PLACES = 10_000;

/** Lower goes first. A job with no urgency has priority 0, as those that run by the clock do. */
const FIRST_PRIORITY = {
  /** Somebody is watching their inbox for it. */
  awaited: -2 * PLACES,
  urgent: -PLACES,
  routine: 1,
  bulk: 1 + PLACES,
};

/** The runner that is kept free for urgent jobs takes none with this flag. */
export const CAN_WAIT = 'can wait';

interface Line {
  urgency: keyof typeof FIRST_PRIORITY;
  agencyId: string;
}

/** An agency's next job ranks behind its own backlog, and so ahead of the bulk of anyone else's. */
async function placeIn(
  tx: Database,
  line: Line | undefined,
): Promise<{ flags: string[]; priorityOf: (index: number) => number }> {
  if (!line) {
    return { flags: [CAN_WAIT], priorityOf: () => 0 };
  }
  const first = FIRST_PRIORITY[line.urgency];
  const name = `${line.urgency} ${line.agencyId}`;
  const backlog = await tx.$count(
    sql`(select from graphile_worker.jobs where flags ? ${name} limit ${PLACES}) waiting`,
  );
  return {
    flags: first < 0 ? [name] : [name, CAN_WAIT],
    priorityOf: index => first + Math.min(backlog + index, PLACES - 1),
  };
}

/** Call it in the transaction that makes the work necessary. */
export async function queue<Payload>(
  tx: Database,
  { name }: Task<Payload>,
  jobs: readonly Job<NoInfer<Payload>>[],
  line?: Line,
): Promise<void> {
  if (jobs.length === 0) {
    return;
  }
  const { flags, priorityOf } = await placeIn(tx, line);
  const specs = jobs.map(
    ({ personId, payload, topic = '', delayMs = 0 }, index) => ({
      payload,
      flags,
      priority: priorityOf(index),
      key: `${personId}/${name}/${topic}`,
      delay: `${delayMs} ms`,
    }),
  );
  for (const batch of batchesOf(specs)) {
    await tx.execute(sql`
      select count(*) from graphile_worker.add_jobs(array(
        select (${name}::text, payload, null, now() + delay, null, key, priority, flags)::graphile_worker.job_spec
        from json_to_recordset(${JSON.stringify(batch)}::json)
          as spec(payload json, delay interval, key text, priority int, flags text[])))`);
  }
}

export async function dropJobsOf(
  tx: Database,
  personId: string,
): Promise<void> {
  await tx.execute(
    sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where starts_with(key, ${personId})`,
  );
}

/**
 * graphile-worker waits four hours before it retries the job of a process that died.
 * This retries after two minutes, except for sweeps, which can take that long.
 */
export async function freeAbandonedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - interval '2 minutes'
        and not starts_with(task_identifier, 'sweep')))`);
}

export async function dropFailedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts))`);
}

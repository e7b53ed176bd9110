import { sql } from 'drizzle-orm';
import { batchesOf } from '../db/batches';
import type { Database } from '../db/database';

/**
 * What each task is given: ids only, so that the queue holds nothing personal.
 * Jobs outlive a release, so a payload that changes shape takes a new task name.
 */
export interface Payloads {
  mail_code: { talentId: string; purpose: 'invitation' | 'reset' };
  mail_notice: { talentId: string; notificationId: string; urgent: boolean };
  finish_erasure: { talentId: string };
}

interface Job<Payload> {
  payload: Payload;
  /** Replaces a waiting job of the same task, person and topic. */
  topic?: string;
  delayMs?: number;
  /** Lower goes first. */
  priority?: number;
}

/** Call it in the transaction that makes the work necessary. */
export async function queue<Task extends keyof Payloads>(
  tx: Database,
  task: Task,
  jobs: readonly Job<Payloads[Task]>[],
): Promise<void> {
  for (const batch of batchesOf(jobs)) {
    const specs = batch.map(
      ({ payload, topic = '', delayMs = 0, priority }) => ({
        payload,
        priority,
        key: `${payload.talentId}/${task}/${topic}`,
        delay: `${delayMs} ms`,
      }),
    );
    await tx.execute(sql`
      select count(*) from graphile_worker.add_jobs(array(
        select (${task}::text, payload, null, now() + delay, null, key, priority, null)::graphile_worker.job_spec
        from json_to_recordset(${JSON.stringify(specs)}::json)
          as spec(payload json, delay interval, key text, priority int)))`);
  }
}

export async function dropJobsOf(
  tx: Database,
  talentId: string,
): Promise<void> {
  await tx.execute(
    sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where starts_with(key, ${talentId})`,
  );
}

/**
 * The queue itself waits four hours for a process that died with a job in hand.
 * Only a sweep can rightly take two minutes, and a sweep can wait.
 */
export async function freeAbandonedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - interval '2 minutes'
        and not starts_with(task_identifier, 'sweep')))`);
}

export async function dropSpentJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts))`);
}

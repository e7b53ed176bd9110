import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { TestServer } from './harness';

/** A call's `status` if it succeeds, or its refusal's code. */
export const outcome = (call: Promise<object>) =>
  call.then(
    record => ('status' in record ? record.status : 'accepted'),
    error => error.code ?? Promise.reject(error),
  );

/**
 * Starts each call once the one before is held up at its first write to
 * `table`, or behind another's lock. Then lets them all go, and gives their outcomes.
 */
export async function interleave(
  { context: { db } }: TestServer,
  table: string,
  calls: (() => Promise<object>)[],
) {
  const waiting = () =>
    db.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() and wait_event_type = 'Lock'`,
    );
  const outcomes: Promise<unknown>[] = [];
  await db.transaction(async tx => {
    await tx.execute(sql`lock table ${sql.identifier(table)} in share mode`);
    for (const call of calls) {
      outcomes.push(outcome(call()));
      await expect.poll(waiting, { interval: 10 }).toBe(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

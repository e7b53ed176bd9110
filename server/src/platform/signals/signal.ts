import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

export const SIGNAL_CHANNEL = 'callmark';

/** What one process tells all the others. A payload holds 8,000 bytes, so ids only. */
export type Signal =
  | { type: 'notified'; talentId: string; notificationId: string }
  | { type: 'session_ended'; talentId: string; sessionId: string };

/**
 * Delivered when the transaction commits. NOTIFY takes a database-wide lock at
 * commit, so check-ins, check-outs and applications that book nobody send none.
 */
export async function signal(
  tx: Database,
  signals: readonly Signal[],
): Promise<void> {
  if (signals.length > 0) {
    await tx.execute(
      sql`select pg_notify(${SIGNAL_CHANNEL}, value::text) from json_array_elements(${JSON.stringify(signals)}::json)`,
    );
  }
}

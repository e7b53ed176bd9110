import { LIMITS, type StaffAccount } from '@callmark/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { hashSecret, newSecret } from '../../platform/secrets';
import { readStaffAccount } from './records';
import { staffSessions } from './tables';

export interface StaffSession {
  /** For the cookie alone. No answer's body holds it. */
  token: string;
  account: StaffAccount;
}

export async function startStaffSession(
  tx: Database,
  staffId: string,
): Promise<StaffSession> {
  const token = newSecret('cms');
  await tx.insert(staffSessions).values({
    staffId,
    tokenHash: hashSecret(token),
    expiresAt: sql`now() + make_interval(days => ${LIMITS.staffSessionDays})`,
  });
  return { token, account: await readStaffAccount(tx, staffId) };
}

export async function endStaffSession(
  db: Database,
  token: string,
): Promise<void> {
  await db
    .delete(staffSessions)
    .where(eq(staffSessions.tokenHash, hashSecret(token)));
}

export async function endStaffSessionsOf(
  tx: Database,
  staffId: string,
  sparedSessionId?: string,
): Promise<void> {
  await tx
    .delete(staffSessions)
    .where(
      and(
        eq(staffSessions.staffId, staffId),
        sparedSessionId ? ne(staffSessions.id, sparedSessionId) : undefined,
      ),
    );
}

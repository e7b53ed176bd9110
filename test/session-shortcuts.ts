import { and, eq, inArray } from 'drizzle-orm';
import { startSession } from '../server/src/features/accounts/sessions';
import { sessions, tokenPairs } from '../server/src/features/accounts/tables';
import { talent } from '../server/src/features/talent/tables';
import type { TestServer } from '../server/test/harness';

// Changes to sessions that would take too long through the API.

const LONG_AGO = '2000-01-01T00:00:00.000Z';

export async function expireAccessTokens(
  { context: { db } }: TestServer,
  talentId: string,
) {
  const theirs = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.talentId, talentId));
  await db
    .update(tokenPairs)
    .set({ accessExpiresAt: LONG_AGO })
    .where(inArray(tokenPairs.sessionId, theirs));
}

export async function expireSessions(
  { context: { db } }: TestServer,
  talentId: string,
) {
  await db.delete(sessions).where(eq(sessions.talentId, talentId));
}

export async function openSession(
  { context: { db } }: TestServer,
  talentId: string,
) {
  await db
    .update(talent)
    .set({ status: 'active' })
    .where(and(eq(talent.id, talentId), eq(talent.status, 'invited')));
  return startSession(db, talentId);
}

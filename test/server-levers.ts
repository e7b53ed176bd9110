import { eq, inArray } from 'drizzle-orm';
import { sessions, tokenPairs } from '../server/src/accounts/tables';
import type { TestServer } from '../server/test/harness';

// What only time would do to a real server.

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

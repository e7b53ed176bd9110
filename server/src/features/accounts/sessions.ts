import type { Cause, Session } from '@callmark/contract';
import { and, eq, gt, inArray, ne, not, type SQL, sql } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { found, Refusal } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { signal } from '../../platform/signals/signal';
import { readAccount } from '../talent/profiles';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { issueBackgroundToken } from './background-tokens';
import {
  backgroundTokens,
  closedSessions,
  sessions,
  tokenPairs,
} from './tables';

const ACCESS_EXPIRY = sql`now() + interval '15 minutes'`;
const IDLE_EXPIRY = sql`now() + interval '90 days'`;

async function issueTokens(
  tx: Database,
  session: { id: string; talentId: string },
  parentHash: string | null,
): Promise<Session> {
  const accessToken = newSecret('cma');
  const refreshToken = newSecret('cmr');
  await tx.insert(tokenPairs).values({
    sessionId: session.id,
    parentHash,
    accessHash: hashSecret(accessToken),
    refreshHash: hashSecret(refreshToken),
    accessExpiresAt: ACCESS_EXPIRY,
  });
  const account = await readAccount(tx, session.talentId);
  return { accessToken, refreshToken, ...account };
}

function hasRefreshToken(db: Database, refreshHash: string): SQL {
  return inArray(
    sessions.id,
    db
      .select({ id: tokenPairs.sessionId })
      .from(tokenPairs)
      .where(eq(tokenPairs.refreshHash, refreshHash)),
  );
}

export async function startSession(
  tx: Database,
  talentId: string,
): Promise<Session> {
  const started = await tx
    .insert(sessions)
    .values({ talentId, expiresAt: IDLE_EXPIRY })
    .returning();
  const session = found(started);
  return {
    ...(await issueTokens(tx, session, null)),
    backgroundToken: await issueBackgroundToken(tx, session.id),
  };
}

async function whyEnded(tx: Database, refreshHash: string): Promise<Cause> {
  const [closed] = await tx
    .select({ id: talent.id })
    .from(closedSessions)
    .innerJoin(talent, eq(talent.id, closedSessions.talentId))
    .where(and(eq(closedSessions.refreshHash, refreshHash), not(hasAccess)));
  return closed ? 'account_closed' : 'unauthenticated';
}

/**
 * A refresh token works again if its reply was lost. Using one ends its parent
 * and its siblings, so only it and its own successors remain.
 */
export function refreshSession(
  db: Database,
  refreshToken: string,
): Promise<Session> {
  const hash = hashSecret(refreshToken);
  return db.transaction(async tx => {
    const [session] = await tx
      .update(sessions)
      .set({ expiresAt: IDLE_EXPIRY })
      .where(and(hasRefreshToken(tx, hash), gt(sessions.expiresAt, NOW)))
      .returning();
    // A sibling may have been used while this call waited for the session's row.
    if (
      !session ||
      !(await tx.$count(tokenPairs, eq(tokenPairs.refreshHash, hash)))
    ) {
      throw new Refusal(await whyEnded(tx, hash));
    }
    await tx
      .delete(tokenPairs)
      .where(
        and(
          eq(tokenPairs.sessionId, session.id),
          ne(tokenPairs.refreshHash, hash),
          sql`${tokenPairs.parentHash} is distinct from ${hash}`,
        ),
      );
    return issueTokens(tx, session, hash);
  });
}

async function endWhere(tx: Database, which: SQL | undefined): Promise<void> {
  const ended = await tx
    .delete(sessions)
    .where(which)
    .returning({ talentId: sessions.talentId, sessionId: sessions.id });
  await signal(
    tx,
    ended.map(ids => ({ type: 'session_ended', ...ids })),
  );
}

/** Takes a refresh token or, from a phone that cannot get past its biometric lock, a background token. */
export function endSession(db: Database, token: string): Promise<void> {
  const hash = hashSecret(token);
  const withBackgroundToken = db
    .select({ id: backgroundTokens.sessionId })
    .from(backgroundTokens)
    .where(eq(backgroundTokens.hash, hash));
  const withEither = db
    .select({ id: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(eq(tokenPairs.refreshHash, hash))
    .unionAll(withBackgroundToken);
  return db.transaction(tx => endWhere(tx, inArray(sessions.id, withEither)));
}

export function endSessionsOf(
  tx: Database,
  talentId: string,
  sparedSessionId?: string,
): Promise<void> {
  return endWhere(
    tx,
    and(
      eq(sessions.talentId, talentId),
      sparedSessionId ? ne(sessions.id, sparedSessionId) : undefined,
    ),
  );
}

export function endSessionsOfAll(
  tx: Database,
  talentIds: readonly string[],
): Promise<void> {
  return endWhere(tx, isAnyId(sessions.talentId, talentIds));
}

/** Call it before ending the sessions of someone who is being deactivated. */
export async function noteSessionsClosed(
  tx: Database,
  talentId: string,
): Promise<void> {
  await tx.insert(closedSessions).select(
    tx
      .select({
        refreshHash: tokenPairs.refreshHash,
        talentId: sessions.talentId,
        expiresAt: sessions.expiresAt,
      })
      .from(tokenPairs)
      .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
      .where(eq(sessions.talentId, talentId)),
  );
}

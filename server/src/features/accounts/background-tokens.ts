import { desc, eq, inArray } from 'drizzle-orm';
import {
  BACKGROUND_TOKEN_PREFIX,
  type TalentCaller,
} from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { brokenConstraint } from '../../platform/db/errors';
import { Refusal } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { backgroundTokens } from './tables';

/** More than one, so that a request which arrives late or twice does not end the token that the phone holds. */
const KEPT = 5;

export async function issueBackgroundToken(
  db: Database,
  sessionId: string,
): Promise<string> {
  const token = newSecret(BACKGROUND_TOKEN_PREFIX);
  await db
    .insert(backgroundTokens)
    .values({ hash: hashSecret(token), sessionId });
  return token;
}

export async function createBackgroundToken(
  db: Database,
  { sessionId }: TalentCaller,
): Promise<{ token: string }> {
  const token = await issueBackgroundToken(db, sessionId).catch(error => {
    // The session ended during this call.
    throw brokenConstraint(error) ? new Refusal('unauthenticated') : error;
  });
  const oldest = db
    .select({ hash: backgroundTokens.hash })
    .from(backgroundTokens)
    .where(eq(backgroundTokens.sessionId, sessionId))
    .orderBy(desc(backgroundTokens.createdAt))
    .offset(KEPT);
  await db
    .delete(backgroundTokens)
    .where(inArray(backgroundTokens.hash, oldest));
  return { token };
}

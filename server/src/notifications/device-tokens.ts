import { and, eq, ne } from 'drizzle-orm';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { brokenConstraint } from '../db/errors';
import type { TalentCaller } from '../http/caller';
import { Refusal } from '../http/refusal';
import { deviceTokens } from './tables';

/** A session has one token, which is deleted with it. A token belongs to the session that registered it last. */
export async function registerDeviceToken(
  db: Database,
  { sessionId }: TalentCaller,
  device: { token: string; platform: string },
): Promise<void> {
  await db
    .delete(deviceTokens)
    .where(
      and(
        eq(deviceTokens.token, device.token),
        ne(deviceTokens.sessionId, sessionId),
      ),
    );
  try {
    await db
      .insert(deviceTokens)
      .values({ ...device, sessionId })
      .onConflictDoUpdate({
        target: deviceTokens.sessionId,
        set: { ...device, updatedAt: NOW },
      });
  } catch (error) {
    // The session ended during this call.
    throw brokenConstraint(error) ? new Refusal('unauthenticated') : error;
  }
}

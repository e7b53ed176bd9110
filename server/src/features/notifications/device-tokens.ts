import { and, eq, ne } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { brokenConstraint } from '../../platform/db/errors';
import { Refusal } from '../../platform/refusal';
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

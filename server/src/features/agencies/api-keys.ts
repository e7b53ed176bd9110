import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { agencies, apiKeys } from './tables';

export async function issueApiKey(
  db: Database,
  agencyId: string,
): Promise<string> {
  const apiKey = newSecret('cmk');
  await db.insert(apiKeys).values({ agencyId, hash: hashSecret(apiKey) });
  return apiKey;
}

/** Earlier keys work through the grace period, or less if they were already due to end. */
export function rotateApiKey(
  db: Database,
  agencyId: string,
  graceHours: number,
): Promise<{ apiKey: string; earlierKeysEndBy: string }> {
  return db.transaction(async tx => {
    const { end } = found(
      await tx
        .select({
          end: sql`date_trunc('second', now()) + ${graceHours} * interval '1 hour'`.mapWith(
            apiKeys.createdAt,
          ),
        })
        .from(agencies)
        .where(eq(agencies.id, agencyId))
        .for('no key update'),
    );
    await tx
      .update(apiKeys)
      .set({ expiresAt: sql`least(${apiKeys.expiresAt}, ${end})` })
      .where(eq(apiKeys.agencyId, agencyId));
    return { apiKey: await issueApiKey(tx, agencyId), earlierKeysEndBy: end };
  });
}

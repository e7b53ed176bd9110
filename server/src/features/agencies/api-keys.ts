import type { ApiKey, IssuedApiKey } from '@callmark/contract';
import { and, eq, gt, isNull, max, or, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { found } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { audit } from '../audit/audit';
import { agencies, apiKeys } from './tables';

export async function issueApiKey(
  db: Database,
  agencyId: string,
): Promise<string> {
  const apiKey = newSecret('cmk');
  await db.insert(apiKeys).values({ agencyId, hash: hashSecret(apiKey) });
  return apiKey;
}

export async function describeApiKey(
  db: Database,
  agencyId: string,
): Promise<ApiKey> {
  return found(
    await db
      .select({
        createdAt: sql`${max(apiKeys.createdAt)}`.mapWith(apiKeys.createdAt),
        earlierKeysEndBy: max(apiKeys.expiresAt),
      })
      .from(apiKeys)
      .where(
        and(
          eq(apiKeys.agencyId, agencyId),
          or(isNull(apiKeys.expiresAt), gt(apiKeys.expiresAt, NOW)),
        ),
      ),
  );
}

/** Earlier keys work through the grace period, or less if they were already due to end. */
export function rotateApiKey(
  db: Database,
  caller: AgencyCaller,
  graceHours: number,
): Promise<IssuedApiKey> {
  const agencyId = caller.agency.id;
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
    const apiKey = await issueApiKey(tx, agencyId);
    const { createdAt } = await describeApiKey(tx, agencyId);
    await audit(tx, caller, [
      { action: 'api_key.replaced', recordId: agencyId, after: { graceHours } },
    ]);
    return { apiKey, createdAt, earlierKeysEndBy: end };
  });
}

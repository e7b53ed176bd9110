import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { agencyRulesJson } from '../agencies/records';
import { agencies, apiKeys } from '../agencies/tables';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import type { Authenticators } from '../http/caller';
import { talent } from '../talent/tables';
import { hashSecret } from './secrets';
import { sessions, tokenPairs } from './tables';

/** Every call asks the database, so an ended session ends in all processes at once. */
export function createAuthenticators(db: Database): Authenticators {
  const hash = sql.placeholder('hash');
  const byAccessToken = db
    .select({
      agency: agencyRulesJson,
      talentId: talent.id,
      sessionId: sessions.id,
    })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(talent, eq(talent.id, sessions.talentId))
    .innerJoin(agencies, eq(agencies.id, talent.agencyId))
    .where(
      and(
        eq(tokenPairs.accessHash, hash),
        gt(tokenPairs.accessExpiresAt, NOW),
        eq(talent.status, 'active'),
      ),
    )
    .prepare('talent_by_token');
  const byApiKey = db
    .select({ agency: agencyRulesJson })
    .from(apiKeys)
    .innerJoin(agencies, eq(agencies.id, apiKeys.agencyId))
    .where(
      and(
        eq(apiKeys.hash, hash),
        or(isNull(apiKeys.expiresAt), gt(apiKeys.expiresAt, NOW)),
      ),
    )
    .prepare('agency_by_key');

  return {
    talent: async token =>
      (await byAccessToken.execute({ hash: hashSecret(token) }))[0],
    agency: async key => (await byApiKey.execute({ hash: hashSecret(key) }))[0],
  };
}

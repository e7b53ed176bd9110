import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { agencyRulesJson } from '../agencies/records';
import { agencies, apiKeys } from '../agencies/tables';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { createLookup } from '../db/lookup';
import type {
  AgencyCaller,
  Authenticators,
  TalentCaller,
} from '../http/caller';
import { talent } from '../talent/tables';
import { hashSecret } from './secrets';
import { sessions, tokenPairs } from './tables';

const TALENT_CALLER = sql<TalentCaller>`json_build_object(
  'agency', ${agencyRulesJson}, 'talentId', ${talent.id}, 'sessionId', ${sessions.id})`;
const AGENCY_CALLER = sql<AgencyCaller>`json_build_object('agency', ${agencyRulesJson})`;

/** Every call asks the database, so an ended session ends in all processes at once. */
export function createAuthenticators(db: Database): Authenticators {
  const byAccessToken = createLookup(
    db,
    'talent_by_token',
    { hash: 'text' },
    ({ hash }) =>
      db
        .select({ value: TALENT_CALLER })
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
        ),
  );
  const byApiKey = createLookup(
    db,
    'agency_by_key',
    { hash: 'text' },
    ({ hash }) =>
      db
        .select({ value: AGENCY_CALLER })
        .from(apiKeys)
        .innerJoin(agencies, eq(agencies.id, apiKeys.agencyId))
        .where(
          and(
            eq(apiKeys.hash, hash),
            or(isNull(apiKeys.expiresAt), gt(apiKeys.expiresAt, NOW)),
          ),
        ),
  );

  return {
    talent: token => byAccessToken({ hash: hashSecret(token) }),
    agency: key => byApiKey({ hash: hashSecret(key) }),
  };
}

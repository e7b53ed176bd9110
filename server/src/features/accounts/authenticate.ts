import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Authenticators } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { constant, jsonObject } from '../../platform/db/json';
import { createLookup } from '../../platform/db/lookup';
import { hashSecret } from '../../platform/secrets';
import { agencyRulesJson } from '../agencies/records';
import { agencies, apiKeys } from '../agencies/tables';
import { mustAddAuthenticator, staff, staffSessions } from '../staff/tables';
import { talent } from '../talent/tables';
import { backgroundTokens, sessions, tokenPairs } from './tables';

const TALENT = {
  kind: constant('talent'),
  agency: agencyRulesJson,
  talentId: talent.id,
  sessionId: sessions.id,
};
const TALENT_CALLER = jsonObject(TALENT);
const LOCKED_CALLER = jsonObject({ ...TALENT, token: constant('background') });
const STAFF_CALLER = jsonObject({
  kind: constant('staff'),
  agency: agencyRulesJson,
  staffId: staff.id,
  sessionId: staffSessions.id,
  role: staff.role,
  eventIds: staff.eventIds,
  mustAddAuthenticator,
});
const API_KEY_CALLER = jsonObject({
  kind: constant('api_key'),
  agency: agencyRulesJson,
});

/** Every call asks the database, so an ended session or a new role applies in all processes at once. */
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
  const byBackgroundToken = createLookup(
    db,
    'talent_by_background_token',
    { hash: 'text' },
    ({ hash }) =>
      db
        .select({ value: LOCKED_CALLER })
        .from(backgroundTokens)
        .innerJoin(sessions, eq(sessions.id, backgroundTokens.sessionId))
        .innerJoin(talent, eq(talent.id, sessions.talentId))
        .innerJoin(agencies, eq(agencies.id, talent.agencyId))
        .where(
          and(
            eq(backgroundTokens.hash, hash),
            gt(sessions.expiresAt, NOW),
            eq(talent.status, 'active'),
          ),
        ),
  );
  const byStaffCookie = createLookup(
    db,
    'staff_by_cookie',
    { hash: 'text' },
    ({ hash }) =>
      db
        .select({ value: STAFF_CALLER })
        .from(staffSessions)
        .innerJoin(staff, eq(staff.id, staffSessions.staffId))
        .innerJoin(agencies, eq(agencies.id, staff.agencyId))
        .where(
          and(
            eq(staffSessions.tokenHash, hash),
            gt(staffSessions.expiresAt, NOW),
            eq(staff.status, 'active'),
          ),
        ),
  );
  const byApiKey = createLookup(
    db,
    'agency_by_key',
    { hash: 'text' },
    ({ hash }) =>
      db
        .select({ value: API_KEY_CALLER })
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
    background: token => byBackgroundToken({ hash: hashSecret(token) }),
    staff: token => byStaffCookie({ hash: hashSecret(token) }),
    agency: key => byApiKey({ hash: hashSecret(key) }),
  };
}

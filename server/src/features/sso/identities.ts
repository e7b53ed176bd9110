import { and, desc, eq, ne, or } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { hasEmail } from '../accounts/accounts';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import type { VouchedEmail } from './claims';
import { type ssoGrants, ssoIdentities } from './tables';

/** Whom an agency's provider vouches for. */
export type Identity = { issuer: string; subject: string } & VouchedEmail;

/** The agency's person, or why nobody matched. */
export type Match = Pick<
  typeof ssoGrants.$inferInsert,
  'talentId' | 'mismatch'
>;

/**
 * The first sign-in matches by verified email; after it, another subject that comes with
 * the same email is a stranger. A deactivated person is matched, so as to be told, but not linked.
 */
export async function matchIdentity(
  tx: Database,
  agencyId: string,
  identity: Identity,
): Promise<Match> {
  const { issuer, subject } = identity;
  const [known] = await tx
    .select({ talentId: ssoIdentities.talentId })
    .from(ssoIdentities)
    .where(
      and(
        eq(ssoIdentities.agencyId, agencyId),
        eq(ssoIdentities.issuer, issuer),
        eq(ssoIdentities.subject, subject),
      ),
    );
  if (known) {
    return known;
  }
  if (identity.verifiedEmail === null) {
    return { mismatch: identity.why };
  }
  const [person] = await tx
    .select({ talentId: talent.id, hasAccess })
    .from(talent)
    .where(
      and(
        eq(talent.agencyId, agencyId),
        hasEmail('talent', identity.verifiedEmail),
      ),
    )
    .orderBy(desc(hasAccess), desc(talent.createdAt))
    .limit(1)
    .for('share');
  if (!person) {
    return { mismatch: 'not_invited' };
  }
  const { talentId } = person;
  if (!person.hasAccess) {
    return { talentId };
  }
  const [linked] = await tx
    .insert(ssoIdentities)
    .values({ talentId, agencyId, issuer, subject })
    .onConflictDoUpdate({
      target: ssoIdentities.talentId,
      set: { issuer, subject },
      setWhere: or(
        ne(ssoIdentities.issuer, issuer),
        eq(ssoIdentities.subject, subject),
      ),
    })
    .returning({ talentId: ssoIdentities.talentId });
  return linked ?? { mismatch: 'sso_other_account' };
}

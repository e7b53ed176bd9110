import { and, eq, ne, or } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { ssoIdentities } from './tables';

/** Whom an agency's provider vouches for. */
export interface Identity {
  issuer: string;
  subject: string;
  verifiedEmail: string | null;
}

/**
 * The agency's person with this identity. The first sign-in matches by verified
 * email; after it, another subject that comes with the same email is a stranger.
 */
export async function matchIdentity(
  tx: Database,
  agencyId: string,
  { issuer, subject, verifiedEmail }: Identity,
): Promise<string | null> {
  const [known] = await tx
    .select()
    .from(ssoIdentities)
    .where(
      and(
        eq(ssoIdentities.agencyId, agencyId),
        eq(ssoIdentities.issuer, issuer),
        eq(ssoIdentities.subject, subject),
      ),
    );
  if (known || !verifiedEmail) {
    return known?.talentId ?? null;
  }
  const [person] = await tx
    .select({ id: talent.id })
    .from(talent)
    .where(
      and(
        eq(talent.agencyId, agencyId),
        eq(talent.email, verifiedEmail),
        hasAccess,
      ),
    )
    .for('share');
  if (!person) {
    return null;
  }
  const [linked] = await tx
    .insert(ssoIdentities)
    .values({ talentId: person.id, agencyId, issuer, subject })
    .onConflictDoUpdate({
      target: ssoIdentities.talentId,
      set: { issuer, subject },
      setWhere: or(
        ne(ssoIdentities.issuer, issuer),
        eq(ssoIdentities.subject, subject),
      ),
    })
    .returning();
  return linked?.talentId ?? null;
}

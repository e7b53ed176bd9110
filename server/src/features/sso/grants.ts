import type { BodyOf, endpoints, SignInResult } from '@callmark/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { calculatePKCECodeChallenge } from 'openid-client';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { NOT_INVITED, startSession } from '../accounts/sessions';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { ssoGrants } from './tables';

export async function issueGrant(
  tx: Database,
  talentId: string | null,
  appChallenge: string,
): Promise<string> {
  const code = newSecret('cmg');
  await tx.insert(ssoGrants).values({
    talentId,
    appChallenge,
    codeHash: hashSecret(code),
    expiresAt: sql`now() + interval '2 minutes'`,
  });
  return code;
}

/** Any try uses the code up, and only the app that began the sign-in has the verifier. */
export async function redeemGrant(
  db: Database,
  { code, code_verifier }: BodyOf<typeof endpoints.ssoToken>,
): Promise<SignInResult> {
  const [grant] = await db
    .delete(ssoGrants)
    .where(
      and(
        eq(ssoGrants.codeHash, hashSecret(code)),
        gt(ssoGrants.expiresAt, NOW),
      ),
    )
    .returning();
  if (
    grant?.appChallenge !== (await calculatePKCECodeChallenge(code_verifier))
  ) {
    throw new Refusal('sso_failed');
  }
  const { talentId } = grant;
  if (!talentId) {
    return NOT_INVITED;
  }
  return db.transaction(async tx => {
    const { rowCount } = await tx
      .update(talent)
      .set({ status: 'active' })
      .where(and(eq(talent.id, talentId), hasAccess));
    return rowCount ? startSession(tx, talentId) : NOT_INVITED;
  });
}

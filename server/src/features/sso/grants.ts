import type { BodyOf, endpoints, SignInResult } from '@callmark/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { calculatePKCECodeChallenge } from 'openid-client';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { Refusal, refuseIf } from '../../platform/refusal';
import { hashSecret, newSecret } from '../../platform/secrets';
import { startSession } from '../accounts/sessions';
import { NOT_INVITED, talentAccounts } from '../accounts/talent-accounts';
import { readAccount } from '../talent/profiles';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import type { Match } from './identities';
import { ssoGrants } from './tables';

export async function issueGrant(
  tx: Database,
  match: Match,
  appChallenge: string,
): Promise<string> {
  const code = newSecret('cmg');
  await tx.insert(ssoGrants).values({
    ...match,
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
  const { talentId, mismatch } = grant;
  if (!talentId) {
    refuseIf(mismatch === 'not_invited' ? null : mismatch);
    return NOT_INVITED;
  }
  return db.transaction(async tx => {
    const { rowCount } = await tx
      .update(talent)
      .set({ status: 'active' })
      .where(and(eq(talent.id, talentId), hasAccess));
    if (rowCount) {
      return startSession(tx, talentId);
    }
    const { agency } = await readAccount(tx, talentId);
    return talentAccounts.answerClosed(talentId, agency.name);
  });
}

import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { talent } from '../talent/tables';
import { hashSecret } from './secrets';
import { passwordCodes } from './tables';

/** No letter or digit that can be taken for another. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const LENGTH = 8;

export async function issueInvitation(
  tx: Database,
  talentId: string,
): Promise<string> {
  const code = Array.from(
    { length: LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  await tx.insert(passwordCodes).values({
    talentId,
    hash: hashSecret(code),
    expiresAt: sql`now() + interval '14 days'`,
  });
  return code;
}

/** Uses a code up, and answers with the person whose it was. */
export async function redeemCode(
  tx: Database,
  email: string,
  code: string,
): Promise<string> {
  const accounts = tx
    .select({ id: talent.id })
    .from(talent)
    .where(eq(talent.email, email));
  const [redeemed] = await tx
    .delete(passwordCodes)
    .where(
      and(
        inArray(passwordCodes.talentId, accounts),
        eq(passwordCodes.hash, hashSecret(code)),
        gt(passwordCodes.expiresAt, NOW),
      ),
    )
    .returning();
  if (!redeemed) {
    throw new Refusal('bad_code');
  }
  return redeemed.talentId;
}

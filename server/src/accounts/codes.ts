import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { batchesOf } from '../db/batches';
import { NOW } from '../db/columns';
import type { Database } from '../db/database';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { hashSecret } from './secrets';
import { passwordCodes } from './tables';

/** No letter or digit that can be taken for another. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const LENGTH = 8;
const WRONG_GUESSES = 5;

export const INVITATION_DAYS = 14;
export const RESET_MINUTES = 30;

const EXPIRY = {
  invitation: sql`now() + make_interval(days => ${INVITATION_DAYS})`,
  reset: sql`now() + make_interval(mins => ${RESET_MINUTES})`,
};
export type CodePurpose = keyof typeof EXPIRY;

function newCode(): string {
  return Array.from(
    { length: LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
}

/** A code works only with the address that it was issued for. */
function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}

export async function issueCodes<Person extends { id: string; email: string }>(
  tx: Database,
  people: readonly Person[],
  purpose: CodePurpose,
): Promise<{ person: Person; code: string }[]> {
  const issued = people.map(person => ({ person, code: newCode() }));
  for (const batch of batchesOf(issued)) {
    await tx.insert(passwordCodes).values(
      batch.map(({ person, code }) => ({
        talentId: person.id,
        hash: hashCode(person.email, code),
        expiresAt: EXPIRY[purpose],
      })),
    );
  }
  return issued;
}

/** The account that a code opens. A wrong guess counts against each of the email's codes. */
export function guessCode(
  db: Database,
  email: string,
  code: string,
): Promise<{ talentId: string; agencyId: string } | undefined> {
  return db.transaction(async tx => {
    const live = await tx
      .select({
        hash: passwordCodes.hash,
        talentId: talent.id,
        agencyId: talent.agencyId,
      })
      .from(passwordCodes)
      .innerJoin(talent, eq(talent.id, passwordCodes.talentId))
      .where(
        and(
          eq(talent.email, email),
          hasAccess,
          gt(passwordCodes.expiresAt, NOW),
          lt(passwordCodes.guesses, WRONG_GUESSES),
        ),
      )
      .orderBy(passwordCodes.hash)
      .for('update', { of: passwordCodes });
    const match = live.find(({ hash }) => hash === hashCode(email, code));
    if (!match) {
      const hashes = live.map(({ hash }) => hash);
      await tx
        .update(passwordCodes)
        .set({ guesses: sql`${passwordCodes.guesses} + 1` })
        .where(inArray(passwordCodes.hash, hashes));
    }
    return match;
  });
}

/**
 * Anybody can guess wrongly at an email's codes, and only an agency can renew
 * an invitation, so its guesses come back. A reset code's never do.
 */
export async function restoreInvitationGuesses(db: Database): Promise<void> {
  const outlastsAnyReset = gt(passwordCodes.expiresAt, EXPIRY.reset);
  await db
    .update(passwordCodes)
    .set({ guesses: 0 })
    .where(and(gt(passwordCodes.guesses, 0), outlastsAnyReset));
}

/** Answers whether the code was still there to be ended. */
export async function endCode(
  tx: Database,
  email: string,
  code: string,
): Promise<boolean> {
  const { rowCount } = await tx
    .delete(passwordCodes)
    .where(eq(passwordCodes.hash, hashCode(email, code)));
  return rowCount === 1;
}

export async function endCodesOf(
  tx: Database,
  talentId: string,
): Promise<void> {
  await tx.delete(passwordCodes).where(eq(passwordCodes.talentId, talentId));
}

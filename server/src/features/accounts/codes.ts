import { randomInt } from 'node:crypto';
import { LIMITS } from '@callmark/contract';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { batchesOf } from '../../platform/db/batches';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { hashSecret } from '../../platform/secrets';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { passwordCodes } from './tables';

/** No letter or digit that can be taken for another. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const LENGTH = 8;
const WRONG_GUESSES = 5;

const EXPIRY = {
  invitation: sql`now() + make_interval(days => ${LIMITS.invitationDays})`,
  reset: sql`now() + make_interval(mins => ${LIMITS.resetCodeMinutes})`,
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
 * Resets the count of wrong guesses on invitations. A stranger could otherwise use up
 * an invitation, which only the agency can renew. A reset code's count is never reset.
 */
export async function restoreInvitationGuesses(db: Database): Promise<void> {
  const outlastsAnyReset = gt(passwordCodes.expiresAt, EXPIRY.reset);
  await db
    .update(passwordCodes)
    .set({ guesses: 0 })
    .where(and(gt(passwordCodes.guesses, 0), outlastsAnyReset));
}

/** Returns whether the code was still there to be ended. */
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

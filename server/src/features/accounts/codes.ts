import { randomInt } from 'node:crypto';
import { LIMITS } from '@callmark/contract';
import { and, eq, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import { isAnyId } from '../../platform/db/any-id';
import { batchesOf } from '../../platform/db/batches';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { hashSecret } from '../../platform/secrets';
import { ACCOUNT_TABLES, type AccountKind, hasEmail, isOpen } from './accounts';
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

const OWNER = { talent: 'talentId', staff: 'staffId' } as const;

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
  kind: AccountKind,
  people: readonly Person[],
  purpose: CodePurpose,
): Promise<{ person: Person; code: string }[]> {
  const issued = people.map(person => ({ person, code: newCode() }));
  for (const batch of batchesOf(issued)) {
    const ids = batch.map(({ person }) => person.id);
    const hashes = batch.map(({ person, code }) =>
      hashCode(person.email, code),
    );
    await tx.execute(sql`
      insert into ${passwordCodes} (${sql.identifier(`${kind}_id`)}, hash, expires_at)
      select unnest(${sql.param(ids)}::uuid[]), unnest(${sql.param(hashes)}::text[]), ${EXPIRY[purpose]}`);
  }
  return issued;
}

interface RightCode {
  hash: string;
  accountId: string;
  agencyId: string;
}

/** Finds the code and its account. A wrong guess counts against each of the email's codes. */
export function guessCode(
  db: Database,
  kind: AccountKind,
  email: string,
  code: string,
): Promise<RightCode | undefined> {
  const table = ACCOUNT_TABLES[kind];
  return db.transaction(async tx => {
    const live = await tx
      .select({
        hash: passwordCodes.hash,
        accountId: table.id,
        agencyId: table.agencyId,
        email: table.email,
      })
      .from(passwordCodes)
      .innerJoin(table, eq(table.id, passwordCodes[OWNER[kind]]))
      .where(
        and(
          hasEmail(kind, email),
          isOpen(kind),
          gt(passwordCodes.expiresAt, NOW),
          lt(passwordCodes.guesses, WRONG_GUESSES),
        ),
      )
      .orderBy(passwordCodes.hash)
      .for('update', { of: passwordCodes });
    const match = live.find(each => each.hash === hashCode(each.email, code));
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

export async function endCodesOf(
  tx: Database,
  kind: AccountKind,
  accountIds: string[],
  sparedHash?: string,
): Promise<void> {
  await tx
    .delete(passwordCodes)
    .where(
      and(
        isAnyId(passwordCodes[OWNER[kind]], accountIds),
        sparedHash ? ne(passwordCodes.hash, sparedHash) : undefined,
      ),
    );
}

/** Marks the code used and ends the account's others. Returns the state that it was in. Lock the account first. */
export async function spendCode(
  tx: Database,
  kind: AccountKind,
  { hash, accountId }: RightCode,
): Promise<'unused' | 'used' | 'ended'> {
  // In the order in which a guess locks them, so that the two cannot deadlock.
  const codes = await tx
    .select()
    .from(passwordCodes)
    .where(eq(passwordCodes[OWNER[kind]], accountId))
    .orderBy(passwordCodes.hash)
    .for('update');
  const code = codes.find(each => each.hash === hash);
  if (!code || code.used) {
    return code ? 'used' : 'ended';
  }
  await tx
    .update(passwordCodes)
    .set({ used: true, expiresAt: EXPIRY.reset })
    .where(eq(passwordCodes.hash, hash));
  await endCodesOf(tx, kind, [accountId], hash);
  return 'unused';
}

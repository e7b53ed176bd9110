import type { BodyOf, staffEndpoints } from '@callmark/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { found, Refusal } from '../../platform/refusal';
import { ACCOUNT_TABLES, type AccountKind, type Accounts } from './accounts';
import { endCodesOf, guessCode, spendCode } from './codes';
import { minimumDelay } from './minimum-delay';
import type { RateLimits } from './rate-limits';

async function isPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  return passwordHash !== null && verify(passwordHash, password);
}

/**
 * Accepts an invitation, or resets a forgotten password. A code sets one password.
 * Sent again with that same password, as after a lost reply, it only signs in.
 */
export async function setPassword<Result>(
  db: Database,
  limits: RateLimits,
  accounts: Accounts<Result>,
  { email, code, password, totp }: BodyOf<typeof staffEndpoints.setPassword>,
): Promise<Result> {
  const { kind } = accounts;
  const table = ACCOUNT_TABLES[kind];
  const delay = minimumDelay();
  const rightCode = await guessCode(db, kind, email, code);
  if (!rightCode) {
    await delay;
    throw new Refusal('bad_code');
  }
  const { accountId, agencyId } = rightCode;
  await accounts.checkSecondFactor?.(accountId, totp);
  await limits.countNewPassword(email, agencyId);
  const passwordHash = await hash(password);

  const { result, state } = await db.transaction(async tx => {
    const own = eq(table.id, accountId);
    const current = found(
      await tx
        .select({ hash: table.passwordHash })
        .from(table)
        .where(own)
        .for('no key update'),
    );
    const was = await spendCode(tx, kind, rightCode);
    if (was === 'unused') {
      await tx.update(table).set({ passwordHash, status: 'active' }).where(own);
      await accounts.endSessions(tx, accountId);
      await accounts.afterReset?.(tx, accountId);
    } else if (was === 'ended' || !(await isPassword(current.hash, password))) {
      throw new Refusal('bad_code');
    }
    return { state: was, result: await accounts.startSession(tx, accountId) };
  });
  if (state === 'unused') {
    await limits.forgiveGuesses(email, accountId);
  }
  return result;
}

/** Refuses, and counts a wrong guess, unless the account has one of these passwords. */
export async function requirePassword(
  db: Database,
  limits: RateLimits,
  kind: AccountKind,
  accountId: string,
  passwords: string[],
): Promise<{ email: string; agencyId: string; passwordHash: string }> {
  const table = ACCOUNT_TABLES[kind];
  const { email, agencyId, passwordHash } = found(
    await db
      .select({
        email: table.email,
        agencyId: table.agencyId,
        passwordHash: table.passwordHash,
      })
      .from(table)
      .where(eq(table.id, accountId)),
  );
  const opened = await limits.guessPassword(
    email,
    [{ id: accountId }],
    async own => {
      for (const password of passwords) {
        if (await isPassword(passwordHash, password)) {
          return own;
        }
      }
      return [];
    },
  );
  if (opened.length === 0 || passwordHash === null) {
    throw new Refusal('wrong_password');
  }
  return { email, agencyId, passwordHash };
}

export async function changePassword(
  db: Database,
  limits: RateLimits,
  accounts: Accounts<unknown>,
  { accountId, sessionId }: { accountId: string; sessionId: string },
  { current, password }: BodyOf<typeof staffEndpoints.changePassword>,
): Promise<void> {
  const { kind } = accounts;
  const table = ACCOUNT_TABLES[kind];
  // After a lost reply, the new password is already the current one.
  const { email, agencyId, passwordHash } = await requirePassword(
    db,
    limits,
    kind,
    accountId,
    [current, password],
  );
  await limits.countNewPassword(email, agencyId);
  const newHash = await hash(password);
  await db.transaction(async tx => {
    const { rowCount } = await tx
      .update(table)
      .set({ passwordHash: newHash })
      .where(
        and(eq(table.id, accountId), eq(table.passwordHash, passwordHash)),
      );
    if (rowCount === 0) {
      throw new Refusal('wrong_password');
    }
    await endCodesOf(tx, kind, [accountId]);
    await accounts.endSessions(tx, accountId, sessionId);
  });
}

import { type Cause, MINUTE_MS } from '@callmark/contract';
import { lte } from 'drizzle-orm';
import type pg from 'pg';
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { hashSecret } from '../../platform/secrets';
import { type AccountKind, asciiSpelling } from './accounts';
import { rateLimits } from './tables';

export const LIMIT_WINDOW_MS = 15 * MINUTE_MS;
const WRONG_PASSWORDS = 10;
const WRONG_AUTHENTICATOR_CODES = 10;
const NEW_PASSWORDS = 10;
const CODE_REQUESTS = 5;

/** These count by email and not by IP address, which a whole venue may share. */
export interface RateLimits {
  /** Runs `check`, which answers with those of the accounts that a password opens. If it opens none, that counts as a wrong guess. */
  guessPassword: <Account extends { id: string }>(
    email: string,
    accounts: Account[],
    check: (accounts: Account[]) => Promise<Account[]>,
  ) => Promise<Account[]>;
  /**
   * Starts one account's count of wrong passwords afresh. The email's other accounts keep theirs,
   * or an agency that is handed its own codes could guess without end at another's account.
   */
  forgiveGuesses: (email: string, accountId: string) => Promise<void>;
  /**
   * Signing in tries a password on all of an email's accounts. Without this limit, someone could
   * set one account's password to each guess in turn, and so try it on the others uncounted.
   */
  countNewPassword: (email: string, agencyId: string) => Promise<void>;
  countCodeRequest: (email: string) => Promise<void>;
  /** Counts a code for which `check` answers false. No reset clears this count. */
  guessAuthenticatorCode: (
    accountId: string,
    check: () => Promise<boolean>,
  ) => Promise<boolean>;
}

function secondsLeft({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / 1000));
}

function refuseFrom(
  points: number,
  count: RateLimiterRes | null,
  cause: Cause = 'too_many',
): void {
  if (count && count.consumedPoints >= points) {
    throw new Refusal(cause, { retryAfterS: secondsLeft(count) });
  }
}

export function createRateLimits(pool: pg.Pool, kind: AccountKind): RateLimits {
  const counter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: WRONG_PASSWORDS,
    duration: LIMIT_WINDOW_MS / 1000,
  });
  const keyOf = (...parts: string[]): string =>
    hashSecret([kind, ...parts].join(' '));
  const guessKey = (email: string): string =>
    keyOf('guess', asciiSpelling(email));

  /** Given the email's count of wrong guesses, returns the accounts that have guesses left. Past the limit, it refuses if none has. */
  async function withGuessesLeft<Account extends { id: string }>(
    accounts: Account[],
    count: RateLimiterRes | null,
    ownCost = 0,
  ): Promise<Account[]> {
    const excess = (count?.consumedPoints ?? 0) - ownCost - WRONG_PASSWORDS;
    if (excess < 0) {
      return accounts;
    }
    const forgiven = await Promise.all(
      accounts.map(({ id }) => counter.get(keyOf('forgiven', id))),
    );
    const left = accounts.filter(
      (_, index) => excess < (forgiven[index]?.consumedPoints ?? 0),
    );
    if (left.length === 0) {
      refuseFrom(WRONG_PASSWORDS, count);
    }
    return left;
  }

  return {
    async guessPassword(email, accounts, check) {
      const before = await counter.get(guessKey(email));
      const tried = await withGuessesLeft(accounts, before);
      const opened = await check(tried);
      // Every guess updates the counter's row, so parallel guesses are counted one by one.
      // Any that comes after the tenth wrong one is refused, even if it was right.
      const cost = opened.length === 0 ? 1 : 0;
      const after = await counter.penalty(guessKey(email), cost);
      const left = await withGuessesLeft(tried, after, cost);
      return opened.filter(account => left.includes(account));
    },
    async forgiveGuesses(email, accountId) {
      const count = await counter.get(guessKey(email));
      if (count?.consumedPoints) {
        const key = keyOf('forgiven', accountId);
        await counter.set(key, count.consumedPoints, secondsLeft(count));
      }
    },
    async countNewPassword(email, agencyId) {
      const key = keyOf('set', asciiSpelling(email), agencyId);
      refuseFrom(NEW_PASSWORDS + 1, await counter.penalty(key));
    },
    async countCodeRequest(email) {
      const count = await counter.penalty(keyOf('code', asciiSpelling(email)));
      refuseFrom(CODE_REQUESTS + 1, count, 'too_many_codes');
    },
    async guessAuthenticatorCode(accountId, check) {
      const key = keyOf('authenticator', accountId);
      refuseFrom(WRONG_AUTHENTICATOR_CODES + 1, await counter.penalty(key));
      const right = await check();
      if (right) {
        await counter.reward(key);
      }
      return right;
    },
  };
}

export async function deleteExpiredRateLimits(db: Database): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
}

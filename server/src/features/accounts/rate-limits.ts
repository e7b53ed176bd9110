import { MINUTE_MS } from '@callmark/contract';
import { lte } from 'drizzle-orm';
import type pg from 'pg';
import {
  RateLimiterPostgres,
  type RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { hashSecret } from '../../platform/secrets';
import { rateLimits } from './tables';

export const LIMIT_WINDOW_MS = 15 * MINUTE_MS;
const WRONG_PASSWORDS = 10;
const NEW_PASSWORDS = 10;
const CODE_REQUESTS = 5;

/** These count by email and not by IP address, which a whole venue may share. */
export interface RateLimits {
  /** Runs `check`, which answers with the accounts that a password opens. None counts as wrong. */
  guessPassword: <Account>(
    email: string,
    check: () => Promise<Account[]>,
  ) => Promise<Account[]>;
  /**
   * Signing in tries a password on all of an email's accounts. Without this limit, someone could
   * set one account's password to each guess in turn, and so try it on the others uncounted.
   */
  countNewPassword: (email: string, agencyId: string) => Promise<void>;
  mayRequestCode: (email: string) => Promise<boolean>;
}

function refuseFrom(points: number, count: RateLimiterRes | null): void {
  if (count && count.consumedPoints >= points) {
    throw new Refusal('too_many', {
      retryAfterS: Math.ceil(count.msBeforeNext / 1000),
    });
  }
}

function keyOf(...parts: string[]): string {
  return hashSecret(parts.join(' '));
}

export function createRateLimits(pool: pg.Pool): RateLimits {
  const counter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: WRONG_PASSWORDS,
    duration: LIMIT_WINDOW_MS / 1000,
  });

  return {
    async guessPassword(email, check) {
      const key = keyOf('guess', email);
      refuseFrom(WRONG_PASSWORDS, await counter.get(key));
      const opened = await check();
      // Every guess updates the counter's row, so parallel guesses are counted one by one.
      // Any that comes after the tenth wrong one is refused, even if it was right.
      const cost = opened.length === 0 ? 1 : 0;
      refuseFrom(WRONG_PASSWORDS + cost, await counter.penalty(key, cost));
      return opened;
    },
    async countNewPassword(email, agencyId) {
      const count = await counter.penalty(keyOf('set', email, agencyId));
      refuseFrom(NEW_PASSWORDS + 1, count);
    },
    async mayRequestCode(email) {
      const count = await counter.penalty(keyOf('code', email));
      return count.consumedPoints <= CODE_REQUESTS;
    },
  };
}

export async function deleteExpiredRateLimits(db: Database): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
}

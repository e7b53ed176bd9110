import type { BodyOf, endpoints, SignInResult } from '@callmark/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { agencies } from '../agencies/tables';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { minimumDelay } from './minimum-delay';
import type { RateLimits } from './rate-limits';
import { NOT_INVITED, startSession } from './sessions';

type Credentials = BodyOf<typeof endpoints.login>;

interface Account {
  id: string;
  active: boolean;
  passwordHash: string;
  agency: { slug: string; name: string };
}

async function accountsOpenedBy(
  db: Database,
  { email, password, agency }: Credentials,
): Promise<Account[]> {
  const accounts = await db
    .selectDistinctOn([agencies.slug], {
      id: talent.id,
      active: hasAccess,
      passwordHash: sql<string>`${talent.passwordHash}`,
      agency: { slug: agencies.slug, name: agencies.name },
    })
    .from(talent)
    .innerJoin(agencies, eq(agencies.id, talent.agencyId))
    .where(
      and(
        eq(talent.email, email),
        isNotNull(talent.passwordHash),
        agency ? eq(agencies.slug, agency) : undefined,
      ),
    )
    .orderBy(agencies.slug, desc(hasAccess), desc(talent.createdAt));
  if (accounts.length === 0) {
    // Hash anyway. On a busy server that takes longer than the minimum delay, so skipping it would reveal that there is no account.
    await hash(password);
  }
  const matches = await Promise.all(
    accounts.map(({ passwordHash }) => verify(passwordHash, password)),
  );
  return accounts.filter((_, index) => matches[index]);
}

/** The password may have been ended while it was being checked. */
function startSessionIfUnchanged(
  db: Database,
  account: Account,
): Promise<SignInResult> {
  return db.transaction(async tx => {
    const [unchanged] = await tx
      .select({ active: hasAccess })
      .from(talent)
      .where(
        and(
          eq(talent.id, account.id),
          eq(talent.passwordHash, account.passwordHash),
        ),
      )
      .for('share');
    if (!unchanged) {
      throw new Refusal('bad_credentials');
    }
    return unchanged.active ? startSession(tx, account.id) : NOT_INVITED;
  });
}

export async function signIn(
  db: Database,
  limits: RateLimits,
  credentials: Credentials,
): Promise<SignInResult> {
  const delay = minimumDelay();
  const opened = await limits.guessPassword(credentials.email, () =>
    accountsOpenedBy(db, credentials),
  );
  if (opened.length === 0) {
    await delay;
    throw new Refusal('bad_credentials');
  }
  const choices = opened.filter(({ active }) => active);
  if (choices.length > 1) {
    throw new Refusal('choose_agency', {
      agencies: choices.map(({ agency }) => agency),
    });
  }
  return choices[0] ? startSessionIfUnchanged(db, choices[0]) : NOT_INVITED;
}

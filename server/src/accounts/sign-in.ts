import type { BodyOf, endpoints, SignInResult } from '@callmark/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { agencies } from '../agencies/tables';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { evenTime } from './even-time';
import type { Limits } from './limits';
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
    // On a busy server, hashing outlasts the even time.
    await hash(password);
  }
  const matches = await Promise.all(
    accounts.map(({ passwordHash }) => verify(passwordHash, password)),
  );
  return accounts.filter((_, index) => matches[index]);
}

/** The password may have been ended while it was being checked. */
function enter(db: Database, account: Account): Promise<SignInResult> {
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
  limits: Limits,
  credentials: Credentials,
): Promise<SignInResult> {
  const evened = evenTime();
  const opened = await limits.guessPassword(credentials.email, () =>
    accountsOpenedBy(db, credentials),
  );
  if (opened.length === 0) {
    await evened;
    throw new Refusal('bad_credentials');
  }
  const choices = opened.filter(({ active }) => active);
  if (choices.length > 1) {
    throw new Refusal('choose_agency', {
      agencies: choices.map(({ agency }) => agency),
    });
  }
  return choices[0] ? enter(db, choices[0]) : NOT_INVITED;
}

import type { BodyOf, staffEndpoints } from '@callmark/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { agencies } from '../agencies/tables';
import {
  ACCOUNT_TABLES,
  type AccountKind,
  type Accounts,
  hasEmail,
  isOpen,
} from './accounts';
import { minimumDelay } from './minimum-delay';
import type { RateLimits } from './rate-limits';

type Credentials = BodyOf<typeof staffEndpoints.login>;

interface Account {
  id: string;
  open: boolean;
  passwordHash: string;
  agency: { slug: string; name: string };
}

function accountsNamedBy(
  db: Database,
  kind: AccountKind,
  { email, agency }: Credentials,
): Promise<Account[]> {
  const table = ACCOUNT_TABLES[kind];
  return db
    .selectDistinctOn([agencies.slug], {
      id: table.id,
      open: isOpen(kind),
      passwordHash: sql<string>`${table.passwordHash}`,
      agency: { slug: agencies.slug, name: agencies.name },
    })
    .from(table)
    .innerJoin(agencies, eq(agencies.id, table.agencyId))
    .where(
      and(
        hasEmail(kind, email),
        isNotNull(table.passwordHash),
        agency ? eq(agencies.slug, agency) : undefined,
      ),
    )
    .orderBy(agencies.slug, desc(isOpen(kind)), desc(table.createdAt));
}

async function openedBy(
  password: string,
  accounts: Account[],
): Promise<Account[]> {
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
function startSessionIfUnchanged<Result>(
  db: Database,
  accounts: Accounts<Result>,
  { id, passwordHash, agency }: Account,
): Promise<Result> {
  const table = ACCOUNT_TABLES[accounts.kind];
  return db.transaction(async tx => {
    const [unchanged] = await tx
      .select({ open: isOpen(accounts.kind) })
      .from(table)
      .where(and(eq(table.id, id), eq(table.passwordHash, passwordHash)))
      .for('share');
    if (!unchanged) {
      throw new Refusal('bad_credentials');
    }
    return unchanged.open
      ? accounts.startSession(tx, id)
      : accounts.answerClosed(id, agency.name);
  });
}

export async function signIn<Result>(
  db: Database,
  limits: RateLimits,
  accounts: Accounts<Result>,
  credentials: Credentials,
): Promise<Result> {
  const delay = minimumDelay();
  const opened = await limits.guessPassword(
    credentials.email,
    await accountsNamedBy(db, accounts.kind, credentials),
    named => openedBy(credentials.password, named),
  );
  const choices = opened.filter(({ open }) => open);
  if (choices.length > 1) {
    throw new Refusal('choose_agency', {
      agencies: choices.map(({ agency }) => agency),
    });
  }
  const account = choices[0] ?? opened[0];
  if (!account) {
    await delay;
    throw new Refusal('bad_credentials');
  }
  if (!account.open) {
    return accounts.answerClosed(account.id, account.agency.name);
  }
  await accounts.checkSecondFactor?.(account.id, credentials.totp);
  return startSessionIfUnchanged(db, accounts, account);
}

import type { BodyOf, endpoints, SignInResult } from '@callmark/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { agencies } from '../agencies/tables';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { talent } from '../talent/tables';
import { redeemCode } from './codes';
import { startSession } from './sessions';

export async function signIn(
  db: Database,
  { email, password, agency }: BodyOf<typeof endpoints.login>,
): Promise<SignInResult> {
  const accounts = await db
    .select({
      id: talent.id,
      status: talent.status,
      passwordHash: talent.passwordHash,
      slug: agencies.slug,
      name: agencies.name,
    })
    .from(talent)
    .innerJoin(agencies, eq(agencies.id, talent.agencyId))
    .where(
      and(
        eq(talent.email, email),
        agency ? eq(agencies.slug, agency) : undefined,
      ),
    );
  const matches = await Promise.all(
    accounts.map(
      ({ passwordHash }) => passwordHash && verify(passwordHash, password),
    ),
  );
  const opened = accounts.filter((_, index) => matches[index]);
  if (opened.length === 0) {
    throw new Refusal('bad_credentials');
  }
  const active = opened.filter(({ status }) => status === 'active');
  if (active.length > 1) {
    throw new Refusal('choose_agency', {
      agencies: active.map(({ slug, name }) => ({ slug, name })),
    });
  }
  const [account] = active;
  return account
    ? db.transaction(tx => startSession(tx, account.id))
    : { agency: null, profile: null };
}

export async function setPassword(
  db: Database,
  { email, code, password }: BodyOf<typeof endpoints.setPassword>,
): Promise<SignInResult> {
  const passwordHash = await hash(password);
  return db.transaction(async tx => {
    const talentId = await redeemCode(tx, email, code);
    await tx
      .update(talent)
      .set({ passwordHash, status: 'active' })
      .where(eq(talent.id, talentId));
    return startSession(tx, talentId);
  });
}

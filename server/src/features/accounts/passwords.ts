import type { BodyOf, endpoints, Session } from '@callmark/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { found, Refusal } from '../../platform/refusal';
import { talent } from '../talent/tables';
import { endCode, endCodesOf, guessCode } from './codes';
import { minimumDelay } from './minimum-delay';
import type { RateLimits } from './rate-limits';
import { endSessionsOf, startSession } from './sessions';

/** Accepts an invitation, or resets a forgotten password. */
export async function setPassword(
  db: Database,
  limits: RateLimits,
  { email, code, password }: BodyOf<typeof endpoints.setPassword>,
): Promise<Session> {
  const delay = minimumDelay();
  const account = await guessCode(db, email, code);
  if (!account) {
    await delay;
    throw new Refusal('bad_code');
  }
  const { talentId, agencyId } = account;
  await limits.countNewPassword(email, agencyId);
  const passwordHash = await hash(password);
  return db.transaction(async tx => {
    await tx
      .update(talent)
      .set({ passwordHash, status: 'active' })
      .where(eq(talent.id, talentId));
    if (!(await endCode(tx, email, code))) {
      throw new Refusal('bad_code');
    }
    await endCodesOf(tx, talentId);
    await endSessionsOf(tx, talentId);
    return startSession(tx, talentId);
  });
}

export async function changePassword(
  db: Database,
  limits: RateLimits,
  { talentId, sessionId, agency }: TalentCaller,
  { current, password }: BodyOf<typeof endpoints.changePassword>,
): Promise<void> {
  const own = eq(talent.id, talentId);
  const { email, passwordHash } = found(
    await db.select().from(talent).where(own),
  );
  const [confirmedHash] = await limits.guessPassword(email, async () =>
    passwordHash && (await verify(passwordHash, current)) ? [passwordHash] : [],
  );
  if (!confirmedHash) {
    throw new Refusal('wrong_password');
  }
  await limits.countNewPassword(email, agency.id);
  const newHash = await hash(password);
  await db.transaction(async tx => {
    const { rowCount } = await tx
      .update(talent)
      .set({ passwordHash: newHash })
      .where(and(own, eq(talent.passwordHash, confirmedHash)));
    if (rowCount === 0) {
      throw new Refusal('wrong_password');
    }
    await endCodesOf(tx, talentId);
    await endSessionsOf(tx, talentId, sessionId);
  });
}

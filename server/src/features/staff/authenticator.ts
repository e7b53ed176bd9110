import type { ReplyOf, StaffAccount, staffEndpoints } from '@callmark/contract';
import { and, eq, lt, sql } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { StaffCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { decrypt, encrypt } from '../../platform/encryption';
import { Refusal, refuseIf } from '../../platform/refusal';
import type { RateLimits } from '../accounts/rate-limits';
import { audit } from '../audit/audit';
import { readStaffAccount, updateStaff } from './records';
import { endStaffSessionsOf } from './sessions';
import { staffAuthenticators, staffSessions } from './tables';

/** The step in which the app shows this code. One step either side of now allows for its clock. */
function stepOf(secret: string, token: string): number | null {
  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  const offset = totp.validate({ token, timestamp, window: 1 });
  return offset === null ? null : totp.counter({ timestamp }) + offset;
}

function decryptOrRefuse(
  { settings, log }: Context,
  stored: string,
): Promise<string> {
  return decrypt(settings.MEDIA_DIR, stored).catch((err: unknown) => {
    log.error({ err }, 'an authenticator could not be checked');
    throw new Refusal('authenticator_unreadable');
  });
}

async function storedSecretOf(
  db: Database,
  staffId: string,
): Promise<string | undefined> {
  const [authenticator] = await db
    .select()
    .from(staffAuthenticators)
    .where(eq(staffAuthenticators.staffId, staffId));
  return authenticator?.secret;
}

/** Refuses someone who has an authenticator, unless they give a code of its that has not been used. */
export async function checkAuthenticator(
  context: Context,
  limits: RateLimits,
  staffId: string,
  code: string | undefined,
): Promise<void> {
  const { db } = context;
  const stored = await storedSecretOf(db, staffId);
  if (!stored) {
    return;
  }
  const secret = await decryptOrRefuse(context, stored);
  if (!code) {
    throw new Refusal('totp_required');
  }
  const right = await limits.guessAuthenticatorCode(staffId, async () => {
    const step = stepOf(secret, code);
    if (step === null) {
      return false;
    }
    const { rowCount } = await db
      .update(staffAuthenticators)
      .set({ lastStep: step })
      .where(
        and(
          eq(staffAuthenticators.staffId, staffId),
          lt(staffAuthenticators.lastStep, step),
        ),
      );
    return rowCount === 1;
  });
  refuseIf(right ? null : 'bad_totp');
}

export async function startAuthenticator(
  context: Context,
  { staffId, sessionId }: StaffCaller,
): Promise<ReplyOf<typeof staffEndpoints.startAuthenticator>> {
  const { db, settings } = context;
  const { staff, agency } = await readStaffAccount(db, staffId);
  refuseIf(staff.hasAuthenticator ? 'authenticator_exists' : null);
  const fresh = await encrypt(settings.MEDIA_DIR, new Secret().base32);
  const [session] = await db
    .update(staffSessions)
    .set({
      authenticatorSecret: sql`coalesce(${staffSessions.authenticatorSecret}, ${fresh})`,
    })
    .where(eq(staffSessions.id, sessionId))
    .returning();
  if (!session?.authenticatorSecret) {
    throw new Refusal('unauthenticated');
  }
  const secret = await decryptOrRefuse(context, session.authenticatorSecret);
  // An app replaces an entry of the same name, and one email may work for several agencies.
  const label = `${staff.email} (${agency.slug})`;
  return {
    secret,
    uri: new TOTP({ issuer: 'Callmark', label, secret }).toString(),
  };
}

export function confirmAuthenticator(
  context: Context,
  caller: StaffCaller,
  code: string,
): Promise<StaffAccount> {
  const { staffId, sessionId } = caller;
  return context.db.transaction(async tx => {
    await updateStaff(tx, staffId);
    const [session] = await tx
      .select()
      .from(staffSessions)
      .where(eq(staffSessions.id, sessionId));
    const secret = session?.authenticatorSecret;
    if (!secret) {
      throw new Refusal(
        session ? 'authenticator_not_started' : 'unauthenticated',
      );
    }
    const lastStep = stepOf(await decryptOrRefuse(context, secret), code);
    if (lastStep === null) {
      throw new Refusal('invalid', { faults: { totp: 'wrong_totp' } });
    }
    // A repeat after a lost reply finds it there already.
    if (!(await storedSecretOf(tx, staffId))) {
      await tx
        .insert(staffAuthenticators)
        .values({ staffId, secret, lastStep });
      await endStaffSessionsOf(tx, staffId, sessionId);
      await audit(tx, caller, [
        { action: 'staff.authenticator_added', recordId: staffId, after: {} },
      ]);
    }
    return readStaffAccount(tx, staffId);
  });
}

/** Returns whether they had one. */
export async function deleteAuthenticator(
  tx: Database,
  staffId: string,
): Promise<boolean> {
  await tx
    .update(staffSessions)
    .set({ authenticatorSecret: null })
    .where(eq(staffSessions.staffId, staffId));
  const { rowCount } = await tx
    .delete(staffAuthenticators)
    .where(eq(staffAuthenticators.staffId, staffId));
  return rowCount === 1;
}

export function removeAuthenticator(
  db: Database,
  caller: StaffCaller,
): Promise<StaffAccount> {
  const { staffId } = caller;
  return db.transaction(async tx => {
    await updateStaff(tx, staffId);
    if (await deleteAuthenticator(tx, staffId)) {
      await audit(tx, caller, [
        { action: 'staff.authenticator_removed', recordId: staffId, after: {} },
      ]);
    }
    return readStaffAccount(tx, staffId);
  });
}

import { lte } from 'drizzle-orm';
import { restoreInvitationGuesses } from '../accounts/codes';
import { forgetLapsedLimits } from '../accounts/limits';
import { passwordCodes, sessions } from '../accounts/tables';
import { apiKeys } from '../agencies/tables';
import type { Context } from '../context';
import { NOW } from '../db/columns';
import { ssoAttempts, ssoGrants } from '../sso/tables';
import { dropSpentJobs } from './queue';

const EXPIRING = [sessions, passwordCodes, apiKeys, ssoAttempts, ssoGrants];

/** Hourly: deletes what no longer works anyway, and counts that have served their time. */
export async function sweep({ db }: Context): Promise<void> {
  for (const table of EXPIRING) {
    await db.delete(table).where(lte(table.expiresAt, NOW));
  }
  await forgetLapsedLimits(db);
  await restoreInvitationGuesses(db);
  await dropSpentJobs(db);
}

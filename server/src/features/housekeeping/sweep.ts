import { lte } from 'drizzle-orm';
import { NOW } from '../../platform/db/columns';
import { dropFailedJobs, type Task } from '../../platform/jobs/queue';
import { restoreInvitationGuesses } from '../accounts/codes';
import { deleteExpiredRateLimits } from '../accounts/rate-limits';
import { closedSessions, passwordCodes, sessions } from '../accounts/tables';
import { apiKeys } from '../agencies/tables';
import { ssoAttempts, ssoGrants } from '../sso/tables';
import { staffSessions } from '../staff/tables';

const EXPIRING = [
  sessions,
  closedSessions,
  staffSessions,
  passwordCodes,
  apiKeys,
  ssoAttempts,
  ssoGrants,
];

/** Deletes expired credentials, old counts of attempts, and jobs that have failed for good. */
export const sweep: Task = {
  name: 'sweep',
  cron: { times: '17 * * * *', options: 'max=3' },
  async run({ db }) {
    for (const table of EXPIRING) {
      await db.delete(table).where(lte(table.expiresAt, NOW));
    }
    await deleteExpiredRateLimits(db);
    await restoreInvitationGuesses(db);
    await dropFailedJobs(db);
  },
};

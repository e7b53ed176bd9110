import { and } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { ACCOUNT_TABLES, type AccountKind, hasEmail, isOpen } from './accounts';
import { queueCodeMail } from './code-mail';
import { minimumDelay } from './minimum-delay';
import type { RateLimits } from './rate-limits';

/** Each of the email's accounts gets a mail of its own, which names its agency. */
export async function requestReset(
  { db, mailer }: Context,
  limits: RateLimits,
  kind: AccountKind,
  email: string,
): Promise<void> {
  const table = ACCOUNT_TABLES[kind];
  const delay = minimumDelay();
  await limits.countCodeRequest(email);
  if (mailer) {
    const accounts = await db
      .select({ id: table.id })
      .from(table)
      .where(and(hasEmail(kind, email), isOpen(kind)));
    await queueCodeMail(db, kind, accounts, 'reset');
  }
  await delay;
}

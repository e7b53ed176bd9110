import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { queueCodeMail } from './code-mail';
import { minimumDelay } from './minimum-delay';
import type { RateLimits } from './rate-limits';

/** Each of the email's accounts gets a mail of its own, which names its agency. */
export async function requestReset(
  { db, mailer }: Context,
  limits: RateLimits,
  email: string,
): Promise<void> {
  const delay = minimumDelay();
  if (mailer && (await limits.mayRequestCode(email))) {
    const accounts = await db
      .select({ id: talent.id })
      .from(talent)
      .where(and(eq(talent.email, email), hasAccess));
    await queueCodeMail(db, accounts, 'reset');
  }
  await delay;
}

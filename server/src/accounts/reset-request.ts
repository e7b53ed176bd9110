import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { queueCodeMail } from '../mail/code-mail';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { evenTime } from './even-time';
import type { Limits } from './limits';

/** Each of the email's accounts gets a mail of its own, which names its agency. */
export async function requestReset(
  { db, mailer }: Context,
  limits: Limits,
  email: string,
): Promise<void> {
  const evened = evenTime();
  if (mailer && (await limits.mayRequestCode(email))) {
    const accounts = await db
      .select({ id: talent.id })
      .from(talent)
      .where(and(eq(talent.email, email), hasAccess));
    await queueCodeMail(db, accounts, 'reset');
  }
  await evened;
}

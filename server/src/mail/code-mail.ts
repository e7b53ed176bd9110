import { and, eq } from 'drizzle-orm';
import { type CodePurpose, endCode, issueCodes } from '../accounts/codes';
import { agencies } from '../agencies/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { type Payloads, queue } from '../jobs/queue';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { mailTo, recipientColumns } from './recipient';
import { MAIL_WORDING } from './wording';

export function queueCodeMail(
  tx: Database,
  people: readonly { id: string }[],
  purpose: CodePurpose,
): Promise<void> {
  // An import's invitations must not hold up mail that someone is waiting for.
  const priority = purpose === 'invitation' && people.length > 1 ? 1 : 0;
  return queue(
    tx,
    'mail_code',
    people.map(({ id }) => ({
      payload: { talentId: id, purpose },
      topic: purpose,
      priority,
    })),
  );
}

/** The code is made only now, so that it never waits anywhere in readable form. */
export async function mailCode(
  { db, mailer }: Context,
  { talentId, purpose }: Payloads['mail_code'],
): Promise<void> {
  if (!mailer) {
    throw new Error('A code is waiting to be mailed, but SMTP_URL is not set');
  }
  const stillWanted =
    purpose === 'invitation' ? eq(talent.status, 'invited') : hasAccess;
  const [issued] = await db.transaction(async tx => {
    const people = await tx
      .select({ id: talent.id, ...recipientColumns })
      .from(talent)
      .innerJoin(agencies, eq(agencies.id, talent.agencyId))
      .where(and(eq(talent.id, talentId), stillWanted))
      .for('share', { of: talent });
    return issueCodes(tx, people, purpose);
  });
  if (!issued) {
    return;
  }
  const { person, code } = issued;
  const letter = MAIL_WORDING[person.language][purpose](
    person.agencyName,
    code,
  );
  try {
    await mailer.send(mailTo(person, letter));
  } catch (error) {
    await endCode(db, person.email, code);
    throw error;
  }
}

import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { queue, type Task } from '../../platform/jobs/queue';
import { agencies } from '../agencies/tables';
import { mailTo, recipientColumns } from '../mail/recipient';
import { MAIL_WORDING } from '../mail/wording';
import { hasAccess } from '../talent/records';
import { talent } from '../talent/tables';
import { type CodePurpose, endCode, issueCodes } from './codes';

interface CodeMail {
  talentId: string;
  purpose: CodePurpose;
}

export function queueCodeMail(
  tx: Database,
  people: readonly { id: string }[],
  purpose: CodePurpose,
): Promise<void> {
  // An import's invitations must not hold up mail that someone is waiting for.
  const priority = purpose === 'invitation' && people.length > 1 ? 1 : 0;
  return queue(
    tx,
    mailCode,
    people.map(({ id }) => ({
      personId: id,
      payload: { talentId: id, purpose },
      topic: purpose,
      priority,
    })),
  );
}

/** The code is made only now, so that it never waits anywhere in readable form. */
async function sendCode(
  { db, mailer }: Context,
  { talentId, purpose }: CodeMail,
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
  const content = MAIL_WORDING[person.language][purpose](
    person.agencyName,
    code,
  );
  try {
    await mailer.send(mailTo(person, content));
  } catch (error) {
    await endCode(db, person.email, code);
    throw error;
  }
}

export const mailCode: Task<CodeMail> = { name: 'mail_code', run: sendCode };

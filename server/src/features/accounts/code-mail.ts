import { endpoints, groupBy } from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import { queue, type Task } from '../../platform/jobs/queue';
import { agencies } from '../agencies/tables';
import { mailTo, recipientColumns } from '../mail/recipient';
import { staff } from '../staff/tables';
import { talent } from '../talent/tables';
import { ACCOUNT_TABLES, type AccountKind, isOpen } from './accounts';
import { wordCodeMail } from './code-wording';
import { type CodePurpose, issueCodes } from './codes';

type CodeMail = ({ talentId: string } | { staffId: string }) & {
  purpose: CodePurpose;
};

const GREETED_BY = { talent: talent.firstName, staff: staff.name };
const INVITATION_PATHS = {
  talent: endpoints.invitationPage.path,
  staff: '/console/invitation',
};

export async function queueCodeMail(
  tx: Database,
  kind: AccountKind,
  people: readonly { id: string }[],
  purpose: CodePurpose,
): Promise<void> {
  const table = ACCOUNT_TABLES[kind];
  const ids = people.map(({ id }) => id);
  const accounts = await tx
    .select({ id: table.id, agencyId: table.agencyId })
    .from(table)
    .where(isAnyId(table.id, ids));
  // An import's invitations must not delay an invitation sent to one person.
  const ofInvitations = people.length > 1 ? 'bulk' : 'routine';
  const urgency = purpose === 'reset' ? 'awaited' : ofInvitations;
  for (const [agencyId, own] of groupBy(accounts, each => each.agencyId)) {
    const jobs = own.map(({ id }) => ({
      personId: id,
      payload:
        kind === 'staff' ? { staffId: id, purpose } : { talentId: id, purpose },
      topic: purpose,
    }));
    await queue(tx, mailCode, jobs, { urgency, agencyId });
  }
}

/**
 * The code is made only now, so that it never waits anywhere in readable form. It stays
 * valid if sending fails, since a mail server that never answered may still deliver it.
 */
async function sendCode(
  { db, mailer, settings }: Context,
  kind: AccountKind,
  id: string,
  purpose: CodePurpose,
): Promise<void> {
  if (!mailer) {
    throw new Error('A code is waiting to be mailed, but SMTP_URL is not set');
  }
  const table = ACCOUNT_TABLES[kind];
  const stillWanted =
    purpose === 'invitation' ? eq(table.status, 'invited') : isOpen(kind);
  const [issued] = await db.transaction(async tx => {
    const people = await tx
      .select({
        ...recipientColumns,
        id: table.id,
        status: table.status,
        email: table.email,
        language: table.language,
        firstName: GREETED_BY[kind],
      })
      .from(table)
      .innerJoin(agencies, eq(agencies.id, table.agencyId))
      .where(and(eq(table.id, id), stillWanted))
      .for('share', { of: table });
    return issueCodes(tx, kind, people, purpose);
  });
  if (!issued) {
    return;
  }
  const { person, code } = issued;
  // A browser sends no fragment, so the code reaches no log.
  const fragment = new URLSearchParams({ email: person.email, code });
  const invitationLink =
    person.status === 'invited'
      ? `${settings.PUBLIC_URL}${INVITATION_PATHS[kind]}#${fragment}`
      : null;
  await mailer.send(
    mailTo(
      person,
      wordCodeMail({ ...person, kind, purpose, code, invitationLink }),
    ),
  );
}

export const mailCode: Task<CodeMail> = {
  name: 'mail_code',
  run: (context, job) =>
    'staffId' in job
      ? sendCode(context, 'staff', job.staffId, job.purpose)
      : sendCode(context, 'talent', job.talentId, job.purpose),
};

import { isAnyId } from '../../platform/db/any-id';
import type { Database } from '../../platform/db/database';
import type { AccountKind } from './accounts';
import { queueCodeMail } from './code-mail';
import { endCodesOf, issueCodes } from './codes';
import { waitingInvitations } from './tables';

/** With no mail set up, the agency gets each code and hands it on. Talent may also be left until it is ready for them. */
export type Delivery = 'by_mail' | 'by_hand' | 'later';

interface Invitee {
  id: string;
  email: string;
  status: string;
}

export type Invited<Person> = Person & { inviteCode?: string };

async function noteWaiting(
  tx: Database,
  people: readonly Invitee[],
  isWaiting: boolean,
): Promise<void> {
  const ids = people.map(({ id }) => id);
  await tx
    .delete(waitingInvitations)
    .where(isAnyId(waitingInvitations.talentId, ids));
  if (isWaiting && ids.length > 0) {
    await tx
      .insert(waitingInvitations)
      .values(ids.map(talentId => ({ talentId })));
  }
}

export async function invite<Person extends Invitee>(
  tx: Database,
  kind: AccountKind,
  people: Person[],
  delivery: Delivery,
): Promise<Invited<Person>[]> {
  if (kind === 'talent') {
    await noteWaiting(tx, people, delivery === 'later');
  }
  if (delivery === 'later') {
    return people;
  }
  if (delivery === 'by_mail') {
    await queueCodeMail(tx, kind, people, 'invitation');
    return people;
  }
  const issued = await issueCodes(tx, kind, people, 'invitation');
  return issued.map(({ person, code }) => ({ ...person, inviteCode: code }));
}

/** Answers a repeat of the call that added someone. The first answer was lost, and any code with it. */
export async function repeatInvitation<Person extends Invitee>(
  tx: Database,
  kind: AccountKind,
  person: Person,
  delivery: Delivery,
): Promise<Invited<Person>> {
  const [withCode] =
    delivery === 'by_hand' && person.status === 'invited'
      ? await invite(tx, kind, [person], delivery)
      : [];
  return withCode ?? person;
}

/** Ends the codes that went to an earlier address. An unanswered invitation is mailed to the new one. */
export async function followNewEmails(
  tx: Database,
  kind: AccountKind,
  people: readonly Invitee[],
  delivery: Delivery,
): Promise<void> {
  if (people.length === 0) {
    return;
  }
  const ids = people.map(({ id }) => id);
  await endCodesOf(tx, kind, ids);
  if (delivery === 'by_mail') {
    const rows = await tx
      .select()
      .from(waitingInvitations)
      .where(isAnyId(waitingInvitations.talentId, ids));
    const waiting = new Set(rows.map(({ talentId }) => talentId));
    const unanswered = people.filter(
      ({ id, status }) => status === 'invited' && !waiting.has(id),
    );
    await invite(tx, kind, unanswered, delivery);
  }
}

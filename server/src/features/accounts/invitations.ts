import type { Database } from '../../platform/db/database';
import type { AccountKind } from './accounts';
import { queueCodeMail } from './code-mail';
import { endCodesOf, issueCodes } from './codes';

/** With no mail set up, the agency gets each code and hands it on. */
export type Delivery = 'by_mail' | 'by_hand';

interface Invitee {
  id: string;
  email: string;
  status: string;
}

export type Invited<Person> = Person & { inviteCode?: string };

export async function invite<Person extends Invitee>(
  tx: Database,
  kind: AccountKind,
  people: Person[],
  delivery: Delivery,
): Promise<Invited<Person>[]> {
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

/** Ends the codes that went to an earlier address. A waiting invitation is mailed to the new one. */
export async function followNewEmail(
  tx: Database,
  kind: AccountKind,
  person: Invitee,
  delivery: Delivery,
): Promise<void> {
  await endCodesOf(tx, kind, person.id);
  if (person.status === 'invited' && delivery === 'by_mail') {
    await invite(tx, kind, [person], delivery);
  }
}

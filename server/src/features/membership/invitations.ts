import type { NewTalent, Profile } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { found, Refusal } from '../../platform/refusal';
import { queueCodeMail } from '../accounts/code-mail';
import { issueCodes } from '../accounts/codes';
import { profileJson, talentList } from '../talent/records';
import { talent } from '../talent/tables';

/** With no mail set up, the agency gets each code and hands it on. */
export type Delivery = 'by_mail' | 'by_hand';

export type InvitedProfile = Profile & { inviteCode?: string };

export async function invite(
  tx: Database,
  people: Profile[],
  delivery: Delivery,
): Promise<InvitedProfile[]> {
  if (delivery === 'by_mail') {
    await queueCodeMail(tx, people, 'invitation');
    return people;
  }
  const issued = await issueCodes(tx, people, 'invitation');
  return issued.map(({ person, code }) => ({ ...person, inviteCode: code }));
}

/** Adds and invites any number of people, leaving out those whose id or email is taken. */
export async function addPeople(
  tx: Database,
  agencyId: string,
  people: readonly NewTalent[],
  delivery: Delivery,
): Promise<InvitedProfile[]> {
  const added: Profile[] = [];
  for (const batch of batchesOf(people)) {
    const rows = await tx
      .insert(talent)
      .values(batch.map(person => ({ ...person, agencyId })))
      .onConflictDoNothing()
      .returning({ record: profileJson });
    added.push(...rows.map(({ record }) => record));
  }
  return invite(tx, added, delivery);
}

export function addPerson(
  db: Database,
  caller: AgencyCaller,
  person: NewTalent,
  delivery: Delivery,
): Promise<InvitedProfile> {
  return db.transaction(async tx => {
    const [added] = await addPeople(tx, caller.agency.id, [person], delivery);
    if (added) {
      return added;
    }
    if (!person.id || !(await tx.$count(talent, eq(talent.id, person.id)))) {
      throw new Refusal('email_taken');
    }
    const record = await readRecord(tx, talentList, caller, person.id);
    // A repeat means that the first answer was lost, and its code with it.
    return delivery === 'by_hand' && record.status === 'invited'
      ? found(await invite(tx, [record], delivery))
      : record;
  });
}

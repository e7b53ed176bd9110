import type { NewTalent, Profile } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import { createOnce } from '../../platform/db/create-once';
import type { Database } from '../../platform/db/database';
import { scopedRow } from '../../platform/db/scope';
import { found } from '../../platform/refusal';
import { queueCodeMail } from '../accounts/code-mail';
import { issueCodes } from '../accounts/codes';
import { refuseTaken } from '../talent/profiles';
import { profileJson } from '../talent/records';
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

/** Adds and invites any number of people, leaving out those whose id, email or payroll reference is taken. */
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
  async function add(tx: Database): Promise<InvitedProfile> {
    const rows = await tx
      .insert(talent)
      .values({ ...person, agencyId: caller.agency.id })
      .returning({ record: profileJson })
      .catch(refuseTaken);
    return found(await invite(tx, [found(rows).record], delivery));
  }

  async function findAgain(id: string): Promise<{ record: InvitedProfile }[]> {
    const rows = await db
      .select({ record: profileJson })
      .from(talent)
      .where(scopedRow(talent, caller, id));
    const stored = rows[0]?.record;
    // A repeat means that the first answer was lost, and its code with it.
    if (delivery === 'by_hand' && stored?.status === 'invited') {
      const again = await db.transaction(tx => invite(tx, [stored], delivery));
      return [{ record: found(again) }];
    }
    return rows;
  }

  return createOnce(person.id, () => db.transaction(add), findAgain);
}
